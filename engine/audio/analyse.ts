import type { InputAudioTrack } from 'mediabunny';
import { LOUDNESS_RATE, packLoudness } from '@/flame/animation';
import { Refusal } from '@/flame/refusal';
import { LIMITS } from '@/flame/schema';
import type { VideoMethods } from '../protocol';
import type { ReadRange } from '../video/spool';
import { decodeAudio } from './decode';
import { UNREADABLE, withAudioTrack } from './input';

type Analysis = VideoMethods['analyseAudio']['result'];

/** Sound past the longest sequence is never heard, so it is not decoded. */
const LONGEST = LIMITS.sequenceSeconds.max;

async function measure(track: InputAudioTrack): Promise<Analysis> {
  const energy = new Float32Array(LONGEST * LOUDNESS_RATE + 1);
  let channel = new Float32Array(0);
  let durationSec = 0;
  for await (const sample of decodeAudio(track, LONGEST)) {
    const { numberOfFrames, numberOfChannels, sampleRate, timestamp } = sample;
    const [first, perReading] = [Math.round(timestamp * sampleRate), sampleRate / LOUDNESS_RATE];
    if (channel.length < numberOfFrames) channel = new Float32Array(numberOfFrames);
    for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
      for (let i = 0; i < numberOfFrames; i++) energy[Math.floor((first + i) / perReading)] += channel[i] * channel[i];
    }
    durationSec = Math.min(LONGEST, (first + numberOfFrames) / sampleRate);
    sample.close();
  }
  if (durationSec === 0) throw new Refusal(UNREADABLE);
  const amplitudes = energy.slice(0, Math.ceil(durationSec * LOUDNESS_RATE)).map(Math.sqrt);
  return { durationSec, loudness: packLoudness(amplitudes) };
}

export async function analyseAudio(read: ReadRange, size: number): Promise<Analysis> {
  try {
    return await withAudioTrack(read, size, measure);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(UNREADABLE, { cause: error });
  }
}
