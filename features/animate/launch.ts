import { jobs, useProgress } from '@/features/jobs/store';
import { files } from '@/services/files';
import { AUDIO_FOLDER, removeUnusedAudio } from './audio-files';
import { mirrorExports } from './export/status';
import { animations } from './store';

/** At launch: from now on each animation's status follows its exports, and audio that was replaced is removed. */
export async function startAnimations(): Promise<void> {
  await Promise.all([animations.load(), jobs.load()]);
  jobs.useStore.subscribe(mirrorExports);
  useProgress.subscribe(mirrorExports);
  mirrorExports();
  // A folder with no record in sight may belong to one that only a newer version can read.
  for (const id of await files.list(AUDIO_FOLDER)) if (animations.get(id)) await removeUnusedAudio(id);
}
