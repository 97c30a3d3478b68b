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

export function videoEncoder(plan: VideoPlan, fps: FrameRate): FrameEncoder {
  const { codec, width, height } = plan;
  const planes = new Uint8Array(width * height * 1.5);
  const finished: SpooledFrame[] = [];
  let stream: Checkpoint['stream'] = null;
  let firstFrame: number | undefined;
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
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      finished.push({ frame: Math.round((chunk.timestamp * fps) / 1e6), key: chunk.type === 'key', data });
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

  return {
    async encode(image, frame) {
      requireOpen();
      toI420(image, planes);
      const picture = new VideoFrame(planes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        colorSpace: COLOR_SPACE,
        timestamp: Math.round((frame * 1e6) / fps),
        duration: Math.round(1e6 / fps),
      });
      firstFrame ??= frame;
      encoder.encode(picture, { keyFrame: (frame - firstFrame) % (KEY_FRAME_SECONDS * fps) === 0 });
      picture.close();
      while (encoder.state !== 'closed' && encoder.encodeQueueSize > QUEUED_FRAMES) {
        await new Promise<void>((resolve) => (wake = resolve));
      }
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
