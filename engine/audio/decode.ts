import {
  AudioSample,
  AudioSampleSink,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  type AudioCodec,
  type EncodedPacket,
  type InputAudioTrack,
  type OutputFormat,
} from 'mediabunny';
import { Refusal } from '@/flame/refusal';
import { UNREADABLE } from './input';

const SLICE_SECONDS = 10;
/** A decoder needs the packets before a slice to get its start right. */
const LEAD_IN_SECONDS = 0.5;

const SLICE_FORMATS: Partial<Record<AudioCodec, new () => OutputFormat>> = {
  aac: Mp4OutputFormat,
  mp3: Mp3OutputFormat,
  flac: FlacOutputFormat,
  vorbis: OggOutputFormat,
  opus: OggOutputFormat,
};

/** Wraps some packets as a small file of their own, and has Web Audio decode that. */
async function decodeSlice(track: InputAudioTrack, packets: EncodedPacket[]): Promise<AudioBuffer> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  const Format = codec && SLICE_FORMATS[codec];
  if (!Format || !decoderConfig) throw new Refusal(UNREADABLE);
  // A phone's engine runs on a page, which has Web Audio. A browser's runs in a Worker, which does not.
  if (typeof OfflineAudioContext === 'undefined')
    throw new Refusal('This browser cannot decode that audio. Use a WAV file.');
  const source = new EncodedAudioPacketSource(codec);
  const output = new Output({ format: new Format(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) {
    await source.add(packet.clone({ timestamp: packet.timestamp - packets[0].timestamp }), { decoderConfig });
  }
  await output.finalize();
  return new OfflineAudioContext(1, 1, decoderConfig.sampleRate).decodeAudioData(output.target.buffer as ArrayBuffer);
}

/** For iPhones before iOS 26, which have no AudioDecoder. Decoding the whole file would take 1.4 GB an hour. */
async function* decodeInSlices(track: InputAudioTrack): AsyncGenerator<AudioSample> {
  let packets: EncodedPacket[] = [];
  let decodedUntil = 0;
  const endOf = ({ timestamp, duration }: EncodedPacket): number => timestamp + duration;

  async function* slice(): AsyncGenerator<AudioSample> {
    const buffer = await decodeSlice(track, packets);
    const end = endOf(packets[packets.length - 1]);
    // Decoders drop differing amounts from a file's start, so a slice is placed by its end.
    yield* within(AudioSample.fromAudioBuffer(buffer, end - buffer.duration), decodedUntil, Infinity);
    decodedUntil = end;
    packets = packets.filter((packet) => endOf(packet) > end - LEAD_IN_SECONDS);
  }

  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
    if (endOf(packet) >= decodedUntil + SLICE_SECONDS) yield* slice();
  }
  if (packets.some((packet) => endOf(packet) > decodedUntil)) yield* slice();
}

async function* within(
  samples: AsyncIterable<AudioSample> | Iterable<AudioSample>,
  start: number,
  end: number,
): AsyncGenerator<AudioSample> {
  for await (const sample of samples) {
    const frameAt = (time: number): number => Math.round((time - sample.timestamp) * sample.sampleRate);
    const [first, last] = [Math.max(0, frameAt(start)), Math.min(sample.numberOfFrames, frameAt(end))];
    if (first === 0 && last === sample.numberOfFrames) {
      yield sample;
      continue;
    }
    const part = first < last ? sample.trim(first, last) : null;
    sample.close();
    if (part) yield part;
    if (last <= 0) return;
  }
}

/** The track's sound from 0 up to `end` seconds, a little at a time. The caller closes each sample. */
export async function* decodeAudio(track: InputAudioTrack, end: number): AsyncGenerator<AudioSample> {
  yield* within((await track.canDecode()) ? new AudioSampleSink(track).samples() : decodeInSlices(track), 0, end);
}
