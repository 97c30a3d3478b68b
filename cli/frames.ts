import { drawFrames } from '@/engine/frames';
import { EMPTINESS_MESSAGES } from '@/engine/protocol';
import type { Renderer } from '@/engine/renderer';
import { pngEncoder } from '@/engine/video/encoders';
import type { SpooledFrame } from '@/engine/video/spool';
import { loopAt, loopMoves, PLAIN_LOOP } from '@/flame/animation';
import { interpolate } from '@/flame/interpolation';
import { Refusal } from '@/flame/refusal';
import type { Fractal } from '@/flame/schema';
import { writeWhole } from './output';
import { notify, progressPrinter } from './report';

const FRAME_NUMBER = /%(0\d{1,2})?d/;

export interface FramesOrder {
  from: Fractal;
  /** Makes it a morph, whose last frame is this. Without it, the frames are a rotate loop. */
  to?: Fractal;
  count: number;
  /** A path with `%d` or `%04d` for the frame's number. */
  pattern: string;
}

export async function writeFrames(renderer: Renderer, { from, to, count, pattern }: FramesOrder): Promise<void> {
  if (!FRAME_NUMBER.test(pattern) || !/\.png$/i.test(pattern)) {
    throw new Refusal(`With --loop, --out must look like frame-%04d.png, not "${pattern}".`);
  }
  if (!to && !loopMoves(from, PLAIN_LOOP)) notify('No transform of this fractal rotates, so every frame is the same.');

  const printProgress = progressPrinter();
  async function write(frames: SpooledFrame[]): Promise<void> {
    for (const { frame, data } of frames) {
      const path = pattern.replace(FRAME_NUMBER, (_, digits = 0) => String(frame).padStart(Number(digits), '0'));
      await writeWhole(path, (append) => append(data));
      printProgress((frame + 1) / count);
    }
  }

  const frameAt = (index: number) => ({
    fractal: to ? interpolate(from, to, index / (count - 1)) : loopAt(from, PLAIN_LOOP, index / count),
  });
  const run = { ...from.render, first: 0, end: count, frameAt };
  const encoder = pngEncoder(renderer);
  let warned = false;
  for await (const { frame, image } of drawFrames(renderer, run, new AbortController().signal)) {
    if (image.emptiness && !warned) notify(`Frame ${frame}: ${EMPTINESS_MESSAGES[image.emptiness]}`);
    warned ||= image.emptiness !== null;
    await write(await encoder.encode(image, frame));
  }
  await write(await encoder.flush());
}
