import { Refusal } from '@/flame/refusal';
import type { GpuDevice } from '../protocol';
import { CPU } from '../render/cpu-histogram';
import type { HistogramSource, Sampling } from '../render/histogram';
import { sceneOf, shownLeaves } from '../render/scene';
import { filtersOf, needsFloat64, wholeStrip } from '../render/strip';
import type { ImageRequest } from '../renderer';
import { GpuHistogram, type Sampler } from './gpu-histogram';
import { sample, variationsOf, type Sampled, type Subject } from './sample';
import type { Formulas } from './step-shader';

/** The batch, two sets of totals and heat, and the copy that is read back. */
const GPU_BIN_BYTES = 8 + 2 * (16 + 4) + 16;

export interface Audience {
  notify(notice: string): Promise<unknown>;
  /** Resolves with whether to try again on the CPU. */
  offerCpu(problem: string): Promise<boolean>;
}

/** One job's use of the GPUs. Once something stops it, the rest of the job is the CPU's. */
export class GpuSession implements Sampler {
  private isOnCpu = false;
  private hasDrawn = false;
  private declined?: Refusal;
  /** A video's frames overlap, but a device holds one histogram. */
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly devices: Promise<GpuDevice[]>,
    private readonly formulas: Formulas,
    private readonly audience: Audience,
  ) {}

  async sourceFor(request: ImageRequest): Promise<HistogramSource> {
    const obstacle = this.obstacleIn(request) ?? ((await this.devices).length === 0 && 'No usable GPU was found');
    if (obstacle) await this.giveUp(obstacle);
    if (this.isOnCpu) return CPU;
    return { binBytes: GPU_BIN_BYTES, open: async (...where) => new GpuHistogram(this, ...where) };
  }

  private obstacleIn({ fractal, moments = [], width, height }: ImageRequest): string | undefined {
    const shots = [fractal, ...moments].flatMap((moment) =>
      shownLeaves(sceneOf(moment)).map((leaf) => ({ leaf, camera: moment.camera })),
    );
    const missing = [...variationsOf(shots.map(({ leaf }) => leaf))].find((name) => !this.formulas[name]);
    if (missing) return `The ${missing} variation does not run on the GPU`;
    const strip = wholeStrip({ width, height }, filtersOf(fractal.render));
    if (shots.some((shot) => needsFloat64(shot, strip))) return 'This zoom is too deep for the GPU';
  }

  async giveUp(reason: string): Promise<void> {
    if (this.isOnCpu) return;
    this.isOnCpu = true;
    await this.audience.notify(`${reason}, so the CPU renders this.`);
  }

  sample(subject: Subject, sampling: Sampling): Promise<Sampled | null> {
    const sampled = this.turn.then(() => this.sampleNow(subject, sampling));
    this.turn = sampled.catch(() => {});
    return sampled;
  }

  private async sampleNow(subject: Subject, sampling: Sampling): Promise<Sampled | null> {
    if (this.declined) throw this.declined;
    if (this.isOnCpu) return null;
    const onSamples = (count: number): void | Promise<void> => {
      this.hasDrawn ||= count > 0;
      return sampling.onSamples?.(count);
    };
    try {
      return await sample(await this.devices, this.formulas, subject, { ...sampling, onSamples });
    } catch (error) {
      sampling.signal.throwIfAborted();
      const problem = `The GPU failed (${(error as Error).message})`;
      if (!this.hasDrawn) await this.giveUp(problem);
      else if (await this.audience.offerCpu(`${problem}.`)) this.isOnCpu = true;
      else throw (this.declined = new Refusal(`${problem}. Choose the CPU and render again.`));
      return null;
    }
  }
}
