import { newId } from '@/flame/defaults';
import { files } from '@/services/files';
import { animations } from './store';

export const AUDIO_FOLDER = 'audio';

const audioFolderOf = (animationId: string): string => `${AUDIO_FOLDER}/${animationId}`;

/** A fresh path for a copy of the named file. It keeps the extension, which a phone's player goes by. */
export const newAudioPath = (animationId: string, name: string): string =>
  `${audioFolderOf(animationId)}/${newId()}${/\.\w{1,5}$/.exec(name)?.[0] ?? ''}`;

/** Removes what was imported for an animation and no record uses. A replaced track waits for this, so that undo works. */
export async function removeUnusedAudio(animationId: string): Promise<void> {
  await animations.load();
  const used = animations.all().flatMap(({ audio }) => (audio ? [audio.uri, audio.envelopeUri] : []));
  const folder = audioFolderOf(animationId);
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  const unused = paths.filter((path) => !used.includes(path));
  await Promise.all((unused.length === paths.length ? [folder] : unused).map(files.remove));
}
