import { addressOf } from '../files/blobs';
import { nameOf } from '../files/media-type';
import type { Sharing } from './types';

async function download(path: string): Promise<boolean> {
  const href = await addressOf(path);
  if (!href) throw new Error(`The file ${nameOf(path)} is missing.`);
  Object.assign(document.createElement('a'), { href, download: nameOf(path) }).click();
  return true;
}

export const sharing: Sharing = {
  hasShareSheet: false,
  share: async (path) => void (await download(path)),
  saveToPhotos: download,
  saveToFiles: download,
};
