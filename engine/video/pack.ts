import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  WebMOutputFormat,
  type StreamTargetChunk,
  type VideoCodec,
} from 'mediabunny';
import { withAudioTrack } from '../audio/input';
import { soundtrackOf, type Soundtrack } from '../audio/soundtrack';
import type { CallContext, PackRequest, VideoMethods } from '../protocol';
import { packFrames, type WriteAt } from './pack-frames';
import { CHUNK_BYTES, readSpool, type ReadRange, type SpooledFrame } from './spool';
import { COLOR_SPACE } from './yuv';

const CODEC_NAMES: Record<string, VideoCodec> = { avc1: 'avc', vp09: 'vp9', vp8: 'vp8' };

async function mux(
  { plan, fps, spool }: PackRequest,
  frames: AsyncIterable<SpooledFrame>,
  soundtrack: Soundtrack | null,
  write: WriteAt,
): Promise<void> {
  const sink = new WritableStream<StreamTargetChunk>({
    write: async ({ data, position }) => void (await write(data, position)),
  });
  const output = new Output({
    format: plan.container === 'mp4' ? new Mp4OutputFormat({ fastStart: false }) : new WebMOutputFormat(),
    target: new StreamTarget(sink, { chunked: true, chunkSize: CHUNK_BYTES }),
  });
  const video = new EncodedVideoPacketSource(CODEC_NAMES[plan.codec.split('.')[0]]);
  const decoderConfig: VideoDecoderConfig = {
    codec: spool.stream?.codec ?? plan.codec,
    codedWidth: plan.width,
    codedHeight: plan.height,
    colorSpace: COLOR_SPACE,
    ...(spool.stream?.description && { description: new Uint8Array(spool.stream.description) }),
  };
  output.addVideoTrack(video, { frameRate: fps });
  if (soundtrack) output.addAudioTrack(soundtrack.source);
  try {
    await output.start();
    for await (const { frame, key, data } of frames) {
      await video.add(new EncodedPacket(data, key ? 'key' : 'delta', frame / fps, 1 / fps), { decoderConfig });
      await soundtrack?.addUntil((frame + 1) / fps);
    }
    await output.finalize();
  } catch (error) {
    await output.cancel().catch(() => {});
    throw error;
  }
}

export async function packVideo(request: PackRequest, { emit }: CallContext<VideoMethods['packVideo']>): Promise<void> {
  const { plan, fps, spool, audioBytes } = request;
  let progress = 0;
  const reader =
    (file: 'spool' | 'audio'): ReadRange =>
    (start, end) => {
      if (file === 'spool') progress = start / spool.position;
      return emit({ read: file, start, end }) as Promise<Uint8Array>;
    };
  const write: WriteAt = (bytes, position) => emit({ position, bytes, progress });
  const frames = readSpool(reader('spool'), spool.position);

  if (plan.container === 'zip') return packFrames(frames, spool.frame, write);
  if (audioBytes === null) return mux(request, frames, null, write);
  const codec = plan.container === 'mp4' ? 'aac' : 'opus';
  return withAudioTrack(reader('audio'), audioBytes, async (track) =>
    mux(request, frames, await soundtrackOf(track, codec, spool.frame / fps), write),
  );
}
