import { CACHE_FOLDER, files } from './files';
import { fileNameFor } from './files/media-type';
import { sharing } from './sharing';

/** Hands a small file to the share sheet, or downloads it in a browser. */
export async function shareContent(title: string, extension: string, content: string | Uint8Array): Promise<void> {
  const path = `${CACHE_FOLDER}/outbox/${fileNameFor(title, extension)}`;
  await files.write(path, content);
  await sharing.share(path);
}
