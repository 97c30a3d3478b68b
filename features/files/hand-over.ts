import { showMenu, showSuccess } from '@/components';
import { otherWaysOut } from '@/features/jobs/delivery';
import { nameOf } from '@/services/files/media-type';
import { sharing } from '@/services/sharing';

/** Downloads a file in a browser. A phone offers Files as well as sharing, since Android's share sheet cannot save. */
export async function handOver(path: string): Promise<void> {
  if (sharing.hasShareSheet) return void showMenu(nameOf(path), otherWaysOut(path));
  await sharing.share(path);
  showSuccess(`Downloaded ${nameOf(path)}`);
}
