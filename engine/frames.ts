import type { Frame } from '@/flame/animation';
import type { Size } from '@/flame/camera';
import type { RenderedImage, Renderer } from './renderer';

export interface FrameRun extends Size {
  quality: number;
  first: number;
  /** One past the last. */
  end: number;
  frameAt(index: number): Frame;
}

/** In order. More frames are in flight than there are workers, so none waits while the caller encodes. */
export async function* drawFrames(
  renderer: Renderer,
  { width, height, quality, first, end, frameAt }: FrameRun,
  signal: AbortSignal,
): AsyncGenerator<{ frame: number; image: RenderedImage }> {
  const inFlight: Promise<RenderedImage>[] = [];
  let next = first;
  for (let frame = first; frame < end; frame++) {
    while (next < end && inFlight.length < renderer.threads + 2) {
      const drawing = renderer.image({ ...frameAt(next++), width, height, quality }, signal);
      // A failure surfaces when its turn comes, and not at all if the run has ended by then.
      drawing.catch(() => {});
      inFlight.push(drawing);
    }
    yield { frame, image: await (inFlight.shift() as Promise<RenderedImage>) };
  }
}
