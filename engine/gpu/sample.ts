import { clamp } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';
import { HIT_UNIT } from '../kernels/layout';
import type { GpuDevice, GpuRun } from '../protocol';
import type { Sampling } from '../render/histogram';
import type { Inking, Tiling, Walk } from '../worker/protocol';
import { asBytes, asFloats, LOST_BINS, READ_BINS } from './layout';
import { stepShader, type Formulas } from './step-shader';
import { tableOf } from './table';

const WALKERS = { min: 256, max: 2 ** 16 };
/** In steps. Each is a draw call, so a GPU does better than the CPU with more walkers and shorter lives. */
const LIFE = { min: 256, max: 8192 };
/** Runs for each of several GPUs to take as it comes free, since they differ in speed. */
const RUNS_PER_DEVICE = 4;
/** Hot bins are thinned in each batch, so their noise falls with the number of batches. */
const BATCH_HITS_PER_BIN = 4;
const FEWEST_BATCHES = 16;

/** What to draw into one histogram. The walks share the samples equally. */
export interface Subject {
  walks: Walk[];
  inking: Inking;
  colorTable: Int32Array;
  tiling: Tiling;
}

export interface Sampled {
  /** Red, green, blue and hits for each bin, row by row. */
  bins: Float32Array;
  samples: number;
  plotted: number;
  lost: number;
}

export function variationsOf(walks: Walk[]): Set<string> {
  const transforms = walks.flatMap(({ transforms, finalTransform }) => transforms.concat(finalTransform ?? []));
  return new Set(
    transforms.flatMap(({ variations }) => variations.flatMap(({ name, amount }) => (amount ? name : []))),
  );
}

function planRuns({ walks, inking, tiling }: Subject, sampling: Sampling, devices: number, shader: string): GpuRun[] {
  const random = seededRandom(...sampling.seeds);
  const largestBatch = Math.min(BATCH_HITS_PER_BIN * tiling.width * tiling.height, sampling.samples / FEWEST_BATCHES);
  const fewestRuns = Math.max(sampling.samples / WALKERS.max / LIFE.max, devices > 1 ? RUNS_PER_DEVICE * devices : 1);
  const runsEach = Math.ceil(fewestRuns / walks.length);
  const samples = sampling.samples / walks.length / runsEach;
  const walkers = clamp(Math.round(samples / LIFE.min), WALKERS);
  return walks.flatMap((walk) => {
    const run = { shader, table: asBytes(tableOf(walk, inking, tiling)), walkers, samples, largestBatch };
    return Array.from({ length: runsEach }, () => ({ ...run, seed: random.seed() >>> 8 }));
  });
}

/** Lets a cancel or a preview through. A timer would do, but a hidden page's are slowed. */
function nextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve)).finally(() => port1.close());
}

/** Splits the samples over the devices, and adds up their histograms. */
export async function sample(
  devices: GpuDevice[],
  formulas: Formulas,
  subject: Subject,
  sampling: Sampling,
): Promise<Sampled> {
  const runs = planRuns(subject, sampling, devices.length, stepShader(variationsOf(subject.walks), formulas));
  const count = subject.tiling.width * subject.tiling.height;
  const colorTable = asBytes(Float32Array.from(subject.colorTable, (value) => value / HIT_UNIT));
  const bins = new Float32Array(4 * (count + LOST_BINS));
  const failures: unknown[] = [];
  const goesOn = (): boolean => failures.length === 0 && !sampling.signal.aborted;
  let samples = 0;

  async function work(device: GpuDevice): Promise<void> {
    await device.open({ bins: count, colors: subject.inking.colors, colorTable });
    for (let run = runs.shift(); run && goesOn(); run = runs.shift()) {
      await device.start(run);
      for (let isDone = false; !isDone && goesOn(); await nextTask()) {
        const slice = await device.advance();
        samples += slice.samples;
        isDone = slice.isDone;
        await sampling.onSamples?.(slice.samples);
      }
    }
    for (let start = 0; start < count + LOST_BINS && goesOn(); start += READ_BINS) {
      const part = asFloats(await device.read({ start, count: Math.min(READ_BINS, count + LOST_BINS - start) }));
      for (let index = 0; index < part.length; index++) bins[4 * start + index] += part[index];
      await nextTask();
    }
  }

  const fail = (error: unknown): void => void failures.push(error);
  await Promise.all(devices.map((device) => work(device).catch(fail)));
  await Promise.all(devices.map((device) => device.close().catch(fail)));
  if (failures.length > 0) throw failures[0];
  sampling.signal.throwIfAborted();

  const hitsIn = (from: number, to: number): number => {
    let hits = 0;
    for (let bin = from; bin < to; bin++) hits += bins[4 * bin + 3];
    return hits;
  };
  return { bins, samples, plotted: hitsIn(0, count), lost: hitsIn(count, count + LOST_BINS) };
}
