import { ADTS, CustomSource, FLAC, Input, MP3, MP4, OGG, QTFF, WAVE, type InputAudioTrack } from 'mediabunny';
import { Refusal } from '@/flame/refusal';
import type { ReadRange } from '../video/spool';

export const UNREADABLE = 'That file could not be read as audio. Use an MP3, M4A, WAV, FLAC or Ogg file.';

/** Opens the audio of a file that only the app can reach, for as long as `work` runs. */
export async function withAudioTrack<Result>(
  read: ReadRange,
  size: number,
  work: (track: InputAudioTrack) => Promise<Result>,
): Promise<Result> {
  const source = new CustomSource({
    getSize: () => size,
    read,
    prefetchProfile: 'fileSystem',
    // A read ahead fails when the job is cancelled, and nothing waits for it.
    handleUnhandledError: () => {},
  });
  const input = new Input({ source, formats: [MP4, QTFF, WAVE, OGG, FLAC, MP3, ADTS] });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Refusal(UNREADABLE);
    return await work(track);
  } finally {
    input.dispose();
  }
}
