import { EMPTINESS_MESSAGES } from '@/engine/protocol';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { onDevice } from '../gpu';
import { startJob } from '../jobs/queue';
import { withSubFlames } from '../library/store';
import { useRenderOptions } from './options';

/** Room for the document and for the framing of pixels that do not compress at all. */
const SPARE_BYTES = 2e6;

/** Queues a PNG of the fractal, and of its sub-flames, as they are now. */
export function startStill(open: Fractal): Promise<string> {
  const fractal = withSubFlames(open);
  const { width, height, background, device, supersample } = fractal.render;
  const { embedDocument } = useRenderOptions.getState();
  return startJob({
    type: 'still',
    name: fractal.name,
    sourceId: fractal.id,
    width,
    height,
    extension: 'png',
    bytesNeeded: width * height * (background === 'transparent' ? 4 : 3) + SPARE_BYTES,
    poster: fractal,
    async run({ signal, output, memoryBudget, report }) {
      const { result, notice } = await onDevice({ device, bins: width * height * supersample ** 2 }, (gpu) =>
        engine.call(
          'still',
          { fractal, embedDocument, memoryBudget, gpu },
          {
            signal,
            async onEvent({ progress, bytes }) {
              if (bytes) await output.write(bytes);
              await report(progress);
            },
          },
        ),
      );
      return result.emptiness ? EMPTINESS_MESSAGES[result.emptiness] : notice;
    },
  });
}
