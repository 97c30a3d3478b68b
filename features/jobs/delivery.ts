import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import { confirm, showError, showMenu, showNotice, showSuccess, type MenuAction } from '@/components';
import { sharing } from '@/services/sharing';
import { deleteJob, outputPath, type Job } from './store';

const fitsInPhotos = ({ fileName }: Job): boolean => /\.(png|mp4)$/.test(fileName);

export function otherWaysOut(path: string): MenuAction[] {
  return [
    { label: 'Share', icon: Share, run: () => sharing.share(path) },
    {
      label: 'Save to Files',
      icon: FolderDown,
      run: async () => (await sharing.saveToFiles(path)) && showSuccess('Saved to Files'),
    },
  ];
}

/** To the photo library, or as a download. Where that cannot be, it offers the other ways, and the file stays here. */
async function deliver(job: Job): Promise<void> {
  if (!sharing.hasShareSheet) return sharing.share(outputPath(job)).then(() => showSuccess(`Downloaded "${job.name}"`));
  if (!fitsInPhotos(job)) return void showMenu(`"${job.name}" is ready`, otherWaysOut(outputPath(job)));
  const saved = await sharing.saveToPhotos(outputPath(job)).catch(() => undefined);
  if (saved) return showSuccess('Saved to Photos');
  void showMenu(saved === false ? 'No access to Photos' : 'Photos could not save it', otherWaysOut(outputPath(job)));
}

export async function saveExport(job: Job): Promise<unknown> {
  if (!sharing.hasShareSheet || !fitsInPhotos(job)) return deliver(job);
  return showMenu(job.name, [
    { label: 'Save to Photos', icon: ImageDown, run: () => deliver(job) },
    ...otherWaysOut(outputPath(job)),
  ]);
}

/** Tells the user how a job ended, on whatever screen they are. */
export async function announce(job: Job): Promise<void> {
  if (job.state === 'failed') showError(`"${job.name}" was not rendered. ${job.error}`);
  if (job.state !== 'done') return;
  await deliver(job).catch(showError);
  if (job.notice) showNotice(job.notice);
}

/** True if it was deleted. */
export async function askToDeleteExport(job: Job): Promise<boolean> {
  const message = 'Copies that you have saved or shared stay where they are.';
  const agreed = await confirm({ title: 'Delete this export?', message, action: 'Delete', destructive: true });
  if (agreed) await deleteJob(job.id);
  return agreed;
}
