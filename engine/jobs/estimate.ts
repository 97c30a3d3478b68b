import { DEFAULT_MEMORY_BUDGET, type Handlers, type RenderMethods } from '../protocol';
import { openCpuHistogram } from '../render/cpu-histogram';
import { develop } from '../render/develop';
import { encodePng } from '../render/encode';
import { planStrips } from '../render/picture';
import { PRIORITY } from '../render/pool';
import { sceneOf, shownLeaves } from '../render/scene';
import { toneOf, wholeStrip } from '../render/strip';
import type { JobContext } from './context';
import { imageRequestOf } from './still';

const TRIAL_SAMPLES = 2 ** 24;
const MOST_TRIAL_BINS = 2 ** 18;
const LEAST_TRIAL_PIXELS = 32 * 32;
/** A sample that misses the strip is iterated but not added, which takes about this share of the time. */
const MISSED_SAMPLE_COST = 0.65;

async function secondsOf(work: () => Promise<unknown>): Promise<number> {
  const started = performance.now();
  await work();
  return (performance.now() - started) / 1000;
}

/** Times each stage on a small picture at the real quality, since density estimation's cost depends on it. */
export const estimateJob =
  ({ keeper }: JobContext): Handlers<RenderMethods>['estimateStill'] =>
  (request, { signal }) =>
    keeper.use(async (pool) => {
      const image = imageRequestOf(request);
      const { fractal, width, height, quality } = image;
      const team = { pool, workers: pool.workers, priority: PRIORITY.image };
      const strips = planStrips(image, pool.workers.length, request.memoryBudget ?? DEFAULT_MEMORY_BUDGET);
      const { filters } = strips[0];
      const leaves = shownLeaves(sceneOf(fractal));
      const wanted =
        Math.min(TRIAL_SAMPLES / quality, MOST_TRIAL_BINS / filters.supersample ** 2) / Math.max(1, leaves.length);
      const scale = Math.min(1, Math.sqrt(Math.max(wanted, LEAST_TRIAL_PIXELS) / (width * height)));
      const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
      const area = size.width * size.height;
      const pixels = new Uint8Array(4 * area);

      let seconds = 0;
      for (const leaf of leaves) {
        const histogram = await openCpuHistogram(team, wholeStrip(size, filters), [{ leaf, camera: fractal.camera }]);
        try {
          const sampling = { samples: quality * area, seeds: [], signal };
          seconds +=
            (await secondsOf(() => histogram.accumulate(sampling, team.priority))) *
            (1 + (strips.length - 1) * MISSED_SAMPLE_COST);
          seconds += await secondsOf(() => develop(team, histogram, toneOf(fractal.render), signal, pixels));
        } finally {
          histogram.close();
        }
      }
      seconds += await secondsOf(() => encodePng(team, { ...size, pixels }));
      return { seconds: (seconds * width * height) / area };
    });
