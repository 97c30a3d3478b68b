import { envelopeOf, frameAt, frameCount, SILENCE, type Curve } from '@/flame/animation';
import { concatBytes } from '../bytes';
import { drawFrames } from '../frames';
import {
  FIRST_CHECKPOINT,
  type CallContext,
  type Checkpoint,
  type EncodeRequest,
  type VideoMethods,
} from '../protocol';
import type { Renderer } from '../renderer';
import { EncoderLost, pngEncoder, videoEncoder } from './encoders';
import { toRecord, type SpooledFrame } from './spool';

/** Encoders that may be lost in a row, with no key frame gained, before the export fails. */
const MOST_LOSSES = 3;
/** Small frames come faster than the phone's bridge can answer, so they cross it together. */
const SEND_MILLISECONDS = 100;

function curveOf({ animation: { audio, fps }, loudness }: EncodeRequest): Curve {
  if (!audio || !loudness) return SILENCE;
  const envelope = envelopeOf(loudness, fps);
  return (frame) => envelope.at(frame, audio.smoothing);
}

/** Renders and encodes from a checkpoint to the end, and returns the checkpoint after the last frame. */
export async function encodeVideo(
  renderer: Renderer,
  request: EncodeRequest,
  { emit, signal }: CallContext<VideoMethods['encodeVideo']>,
): Promise<Checkpoint> {
  const { animation, plan } = request;
  const curve = curveOf(request);
  const end = frameCount(animation);
  let checkpoint = request.from;

  async function withOneEncoder(): Promise<Checkpoint> {
    const encoder = plan.container === 'zip' ? pngEncoder(renderer) : videoEncoder(plan, animation.fps);
    let { frame: framesDone, position } = checkpoint;
    const unsent: Uint8Array[] = [];
    let sentAt = 0;

    async function send(): Promise<void> {
      const bytes = concatBytes(unsent.splice(0));
      await emit({ position: position - bytes.length, bytes, framesDone, checkpoint });
      sentAt = performance.now();
    }

    async function spool(frames: SpooledFrame[]): Promise<void> {
      for (const encoded of frames) {
        const stream = encoder.stream();
        if (checkpoint.stream && JSON.stringify(checkpoint.stream) !== JSON.stringify(stream)) {
          checkpoint = FIRST_CHECKPOINT;
          throw new EncoderLost('The video encoder keeps changing its format.');
        }
        if (encoded.key) checkpoint = { frame: framesDone, position, stream };
        const record = toRecord(encoded);
        unsent.push(record);
        position += record.length;
        framesDone++;
        if (encoded.key || framesDone === end || performance.now() - sentAt >= SEND_MILLISECONDS) await send();
      }
    }

    try {
      const run = { ...plan, quality: animation.quality, first: framesDone, end };
      const frames = drawFrames(renderer, { ...run, frameAt: (index) => frameAt(animation, index, curve) }, signal);
      for await (const { frame, image } of frames) await spool(await encoder.encode(image, frame));
      await spool(await encoder.flush());
    } finally {
      encoder.close();
    }
    if (framesDone !== end) throw new Error(`The video encoder returned ${framesDone} of ${end} frames.`);
    return { ...checkpoint, frame: end, position };
  }

  for (let losses = 1, furthest = checkpoint.frame; ; losses++) {
    try {
      return await withOneEncoder();
    } catch (error) {
      if (checkpoint.frame > furthest) [losses, furthest] = [1, checkpoint.frame];
      if (!(error instanceof EncoderLost) || losses >= MOST_LOSSES) throw error;
    }
  }
}
