import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSampleSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Quality,
  type AudioSource,
  type InputAudioTrack,
} from 'mediabunny';
import { AUDIO_BITRATE } from '../protocol';
import { decodeAudio } from './decode';

export interface Soundtrack {
  source: AudioSource;
  /** Adds the sound that starts before this time, so that it lies beside its pictures in the file. */
  addUntil(seconds: number): Promise<void>;
}

function paced<Piece extends { timestamp: number }>(
  source: AudioSource,
  pieces: AsyncIterator<Piece>,
  add: (piece: Piece) => Promise<void>,
): Soundtrack {
  let next: IteratorResult<Piece> | undefined;
  return {
    source,
    async addUntil(seconds) {
      for (next ??= await pieces.next(); !next.done && next.value.timestamp < seconds; next = await pieces.next()) {
        await add(next.value);
      }
    },
  };
}

/** The track's first `seconds`. AAC is copied as it is; anything else is encoded. */
export async function soundtrackOf(
  track: InputAudioTrack,
  codec: 'aac' | 'opus',
  seconds: number,
): Promise<Soundtrack> {
  const decoderConfig = await track.getDecoderConfig();
  if (codec === 'aac' && (await track.getCodec()) === 'aac' && decoderConfig) {
    const copied = new EncodedAudioPacketSource(codec);
    return paced(copied, new EncodedPacketSink(track).packets(), (packet) => copied.add(packet, { decoderConfig }));
  }
  // Used even where the platform has an AAC encoder: those delay the sound by up to 48 ms and do not say by how much.
  registerAacEncoder();
  const encoded = new AudioSampleSource({
    codec,
    quality: new Quality({ bitrate: AUDIO_BITRATE }),
    transform: {
      numberOfChannels: Math.min(2, await track.getNumberOfChannels()),
      sampleRate: codec === 'aac' && (await track.getSampleRate()) === 44_100 ? 44_100 : 48_000,
    },
  });
  return paced(encoded, decodeAudio(track, seconds), async (sample) => {
    await encoded.add(sample);
    sample.close();
  });
}
