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
  let last: { content: string; drawing: Promise<RenderedImage> } | undefined;

  /** A held or still frame is drawn once. */
  function draw(frame: Frame): Promise<RenderedImage> {
    const content = JSON.stringify(frame.fractal);
    if (last?.content !== content || frame.moments) {
      last = { content, drawing: renderer.image({ ...frame, width, height, quality }, signal) };
      // A failure surfaces when its turn comes, and not at all if the run has ended by then.
      last.drawing.catch(() => {});
    }
    return last.drawing;
  }

  for (let frame = first; frame < end; frame++) {
    while (next < end && inFlight.length < renderer.threads + 2) inFlight.push(draw(frameAt(next++)));
    yield { frame, image: await (inFlight.shift() as Promise<RenderedImage>) };
  }
}
