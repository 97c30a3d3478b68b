import { CACHE_FOLDER, files } from './files';
import { fileNameFor } from './files/media-type';
import { sharing } from './sharing';

/** Where a file waits while it is handed out of the app. */
export const outboxPath = (title: string, extension: string): string =>
  `${CACHE_FOLDER}/outbox/${fileNameFor(title, extension)}`;

/** Hands a small file to the share sheet, or downloads it in a browser. */
export async function shareContent(title: string, extension: string, content: string | Uint8Array): Promise<void> {
  const path = outboxPath(title, extension);
  await files.write(path, content);
  await sharing.share(path);
}
