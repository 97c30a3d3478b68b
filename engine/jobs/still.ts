import { documentChunk } from '@/flame/formats';
import { PngWriter, PRINT_RESOLUTION } from '../png/writer';
import {
  DEFAULT_MEMORY_BUDGET,
  type Emptiness,
  type Handlers,
  type RenderMethods,
  type StillRequest,
} from '../protocol';
import { emptinessOfAll } from '../render/composite';
import { CPU } from '../render/cpu-histogram';
import { encodeBands } from '../render/encode';
import { drawStrips, planStrips } from '../render/picture';
import { PRIORITY } from '../render/pool';
import { sceneOf, shownLeaves } from '../render/scene';
import type { ImageRequest } from '../renderer';
import type { JobContext } from './context';
import { progressReporter } from './progress';

/** Compressing a pixel takes about as long as this many samples. */
const SAMPLES_PER_ENCODED_PIXEL = 8;
/** After a larger picture the workers are replaced, to give their memory back. */
const MOST_KEPT_BINS = 2 ** 22;

export function imageRequestOf({ fractal }: StillRequest): ImageRequest {
  const { width, height, quality } = fractal.render;
  return { fractal, width, height, quality };
}

export const stillJob =
  ({ keeper, gpuSessions }: JobContext): Handlers<RenderMethods>['still'] =>
  (request, { emit, signal }) =>
    keeper.use(async (pool) => {
      const image = imageRequestOf(request);
      const { fractal, width, height, quality } = image;
      const team = { pool, workers: pool.workers, priority: PRIORITY.export };
      const { open, binBytes } = (await gpuSessions.get(request.gpu ?? '')?.(image)) ?? CPU;
      const strips = planStrips(image, pool.workers.length, request.memoryBudget ?? DEFAULT_MEMORY_BUDGET, binBytes);
      const samplesPerPixel = quality * strips.length * shownLeaves(sceneOf(fractal)).length;
      const progress = progressReporter(width * height * (samplesPerPixel + SAMPLES_PER_ENCODED_PIXEL), (share) =>
        emit({ progress: share }),
      );
      const write = (bytes: Uint8Array): Promise<void> => emit({ progress: progress.share(), bytes });
      const hasAlpha = fractal.render.background === 'transparent';
      const writer = new PngWriter();
      const parts: (Emptiness | null)[] = [];
      try {
        const document = request.embedDocument ? [documentChunk(fractal)] : [];
        await write(writer.start(image, hasAlpha, [PRINT_RESOLUTION, ...document]));
        const rendering = { team, strips, signal, open, onSamples: progress.add };
        for await (const { pixels, emptiness } of drawStrips(image, rendering)) {
          for await (const band of encodeBands(team, pixels, width, hasAlpha)) {
            await progress.add((band.length / (hasAlpha ? 4 : 3)) * SAMPLES_PER_ENCODED_PIXEL);
            await write(writer.add(band));
          }
          parts.push(emptiness);
        }
        await emit({ progress: 1, bytes: writer.end() });
        return { emptiness: emptinessOfAll(parts) };
      } finally {
        if (width * height * fractal.render.supersample ** 2 > MOST_KEPT_BINS) keeper.retire();
      }
    });
