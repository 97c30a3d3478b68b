import { newAudioPath } from '@/features/animate/audio-files';
import { changeAnimation } from '@/features/animate/store';
import { changed } from '@/flame/animation';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import type { PickedFile } from '@/services/picker';

/** Some systems know Ogg only as an application type. */
export const AUDIO_TYPES = ['audio/*', 'application/ogg'];

const FIRST_SMOOTHING = 0.1;

/** Decodes the file before anything is kept, so one that cannot be read changes nothing. */
export async function importAudio(id: string, file: PickedFile, onProgress: (share: number) => void): Promise<void> {
  let bytesRead = 0;
  const { durationSec, loudness } = await engine.call(
    'analyseAudio',
    { bytes: file.size },
    {
      onEvent({ start, end }) {
        onProgress(Math.min(1, (bytesRead += end - start) / file.size));
        return file.read(start, end);
      },
    },
  );
  const uri = newAudioPath(id, file.name);
  const envelopeUri = `${uri}-envelope`;
  try {
    await file.keep(uri);
    await files.write(envelopeUri, loudness);
    changeAnimation(id, (animation) => {
      const smoothing = animation.audio?.smoothing ?? FIRST_SMOOTHING;
      return changed(animation, { audio: { uri, name: file.name, durationSec, envelopeUri, smoothing } });
    });
  } catch (error) {
    await Promise.allSettled([uri, envelopeUri].map(files.remove));
    throw error;
  }
}
