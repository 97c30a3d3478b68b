import { BIN_BYTES } from '../kernels/layout';
import type { ImageRequest } from '../renderer';
import { gutterOf } from '../worker/filters';
import { composite, countSheets, flatten, type Painter } from './composite';
import { TEAM_SLICE_SAMPLES } from './cpu-histogram';
import { develop, type Drawing } from './develop';
import type { OpenHistogram, Sampling } from './histogram';
import type { Team } from './pool';
import { allLeaves, sceneOf } from './scene';
import { binsOf, filtersOf, toneOf, wholeStrip, type Strip } from './strip';

const MEGABYTE = 2 ** 20;
/** Measured: a worker's inbox, working memory and garbage, of which more piles up over several strips. */
const WORKER_BYTES = { oneStrip: 20 * MEGABYTE, severalStrips: 32 * MEGABYTE };
const TRANSIT_BYTES = 16 * TEAM_SLICE_SAMPLES;
const LEAST_HISTOGRAM_SHARE = 0.3;

/** Cuts a picture into as few strips as fit the budget. Each strip needs every sample again. */
export function planStrips(
  { fractal, width, height }: ImageRequest,
  workers: number,
  budget: number,
  binBytes = BIN_BYTES,
): Strip[] {
  const whole = wholeStrip({ width, height }, filtersOf(fractal.render));
  const binRowBytes = binsOf(whole).width * binBytes;
  const rowBytes = binRowBytes * whole.filters.supersample + 4 * width * countSheets(sceneOf(fractal));
  const mostRows = (workerBytes: number): number => {
    const room = Math.max(budget - workers * workerBytes - TRANSIT_BYTES, budget * LEAST_HISTOGRAM_SHARE);
    return Math.max(16, Math.floor((room - 2 * gutterOf(whole.filters) * binRowBytes) / rowBytes));
  };
  if (mostRows(WORKER_BYTES.oneStrip) >= height) return [whole];
  const rows = Math.ceil(height / Math.ceil(height / mostRows(WORKER_BYTES.severalStrips)));
  return Array.from({ length: Math.ceil(height / rows) }, (_, index) => ({
    ...whole,
    top: index * rows,
    height: Math.min(rows, height - index * rows),
  }));
}

export interface Rendering extends Pick<Sampling, 'signal' | 'onSamples'> {
  team: Team;
  open: OpenHistogram;
  strips: Strip[];
}

/** Yields each strip with straight alpha, over the background. The next strip is drawn in the same pixels. */
export async function* drawStrips(request: ImageRequest, rendering: Rendering): AsyncGenerator<Drawing> {
  const { fractal, width, height, quality } = request;
  const { team, open, strips, signal, onSamples } = rendering;
  const machine = await team.pool.machine;
  const scene = sceneOf(fractal);
  const leaves = allLeaves(scene);
  const moments = (request.moments ?? []).map((moment) => ({
    leaves: allLeaves(sceneOf(moment)),
    camera: moment.camera,
  }));
  const sheets: Uint8Array[] = [];

  for (const strip of strips) {
    const painter: Painter = {
      machine,
      sheet: (depth) =>
        (sheets[depth] ??= new Uint8Array(4 * width * strips[0].height)).subarray(0, 4 * width * strip.height),
      async drawLeaf(leaf, depth) {
        const index = leaves.indexOf(leaf);
        const blurred = moments
          .filter((moment) => moment.leaves.length === leaves.length)
          .map((moment) => ({ leaf: moment.leaves[index], camera: moment.camera }));
        const histogram = await open(team, strip, blurred.length > 0 ? blurred : [{ leaf, camera: fractal.camera }]);
        try {
          const samples = quality * width * height;
          await histogram.accumulate(
            { samples, seeds: [fractal.render.seed, index], signal, onSamples },
            team.priority,
          );
          return await develop(team, histogram, toneOf(fractal.render), signal, painter.sheet(depth));
        } finally {
          histogram.close();
        }
      },
    };
    const drawing = await composite(scene, painter);
    flatten(machine, drawing.pixels, fractal.render.background);
    yield drawing;
  }
}
