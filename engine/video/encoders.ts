import type { Size } from '@/flame/camera';
import type { FrameRate } from '@/flame/schema';
import { videoBitrate, type Checkpoint, type VideoPlan } from '../protocol';
import type { Renderer } from '../renderer';
import type { SpooledFrame } from './spool';
import { COLOR_SPACE, toI420 } from './yuv';

type Image = Size & { pixels: Uint8Array };

/** The system took the encoder away, as it may in the background. A new one can go on from the last key frame. */
export class EncoderLost extends Error {
  override name = 'EncoderLost';
}

export interface FrameEncoder {
  /** Resolves when there is room for another frame, with those that are finished. The first must be a key frame. */
  encode(image: Image, frame: number): Promise<SpooledFrame[]>;
  /** Resolves with all the rest. */
  flush(): Promise<SpooledFrame[]>;
  /** Known once a frame is finished. */
  stream(): Checkpoint['stream'];
  close(): void;
}

const KEY_FRAME_SECONDS = 2;
const QUEUED_FRAMES = 2;
/**
 * An encoder's rate control starts from a guess, and a first frame coarser than the last shows as a blink at a loop's
 * seam. So the first picture is encoded this many times beforehand, and the results are thrown away.
 */
const REHEARSALS = 8;

export function videoEncoder(plan: VideoPlan, fps: FrameRate): FrameEncoder {
  const { codec, width, height } = plan;
  const planes = new Uint8Array(width * height * 1.5);
  const finished: SpooledFrame[] = [];
  let stream: Checkpoint['stream'] = null;
  let firstFrame = Infinity;
  let failure = 'it was closed';
  let wake = (): void => {};

  const encoder = new VideoEncoder({
    output(chunk, { decoderConfig: config } = {}) {
      // Some Android encoders crop to a multiple of 16 and say so only here.
      if ((config?.codedWidth ?? width) < width || (config?.codedHeight ?? height) < height) {
        failure = 'it crops the picture';
        return stop();
      }
      if (config)
        stream = { codec: config.codec, description: config.description ? bytesOf(config.description) : null };
      const frame = Math.round((chunk.timestamp * fps) / 1e6) - REHEARSALS;
      if (frame < firstFrame) return;
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      finished.push({ frame, key: chunk.type === 'key', data });
    },
    error(error) {
      failure = error.message;
      stop();
    },
  });
  encoder.addEventListener('dequeue', () => wake());
  encoder.configure({ codec, width, height, framerate: fps, bitrate: videoBitrate(plan, fps), latencyMode: 'quality' });

  function stop(): void {
    if (encoder.state !== 'closed') encoder.close();
    wake();
  }

  function requireOpen(): void {
    if (encoder.state === 'closed') throw new EncoderLost(`The video encoder stopped: ${failure}`);
  }

  async function submit(frame: number, keyFrame: boolean): Promise<void> {
    requireOpen();
    const picture = new VideoFrame(planes, {
      format: 'I420',
      codedWidth: width,
      codedHeight: height,
      colorSpace: COLOR_SPACE,
      timestamp: Math.round(((frame + REHEARSALS) * 1e6) / fps),
      duration: Math.round(1e6 / fps),
    });
    encoder.encode(picture, { keyFrame });
    picture.close();
    while (encoder.state !== 'closed' && encoder.encodeQueueSize > QUEUED_FRAMES) {
      await new Promise<void>((resolve) => (wake = resolve));
    }
  }

  return {
    async encode(image, frame) {
      toI420(image, planes);
      if (frame < firstFrame) {
        firstFrame = frame;
        for (let before = REHEARSALS; before > 0; before--) await submit(frame - before, before % 2 === 0);
      }
      await submit(frame, (frame - firstFrame) % (KEY_FRAME_SECONDS * fps) === 0);
      requireOpen();
      return finished.splice(0);
    },
    async flush() {
      await encoder.flush().catch(stop);
      requireOpen();
      return finished.splice(0);
    },
    stream: () => stream,
    close: stop,
  };
}

const bytesOf = (source: AllowSharedBufferSource): number[] => [
  ...(ArrayBuffer.isView(source)
    ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
    : new Uint8Array(source)),
];

export function pngEncoder(renderer: Renderer): FrameEncoder {
  const waiting: Promise<SpooledFrame>[] = [];
  const leave = (count: number): Promise<SpooledFrame[]> =>
    Promise.all(waiting.splice(0, Math.max(0, waiting.length - count)));
  return {
    encode(image, frame) {
      const encoded = renderer.png(image).then((data) => ({ frame, key: true, data }));
      encoded.catch(() => {});
      waiting.push(encoded);
      return leave(renderer.threads - 1);
    },
    flush: () => leave(0),
    stream: () => ({ codec: 'png', description: null }),
    close() {},
  };
}
