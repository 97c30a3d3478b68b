import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { fileAt, readRange, withFolder } from '../files/device';
import type { PickFile } from './types';

export * from './types';

let hasPicked = false;

/** The picker copies each file into the cache and never removes it. Copies from this run may still be in use. */
function removeEarlierCopies(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

export const pickFile: PickFile = async (type) => {
  if (!hasPicked) removeEarlierCopies();
  hasPicked = true;
  const [asset] = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    read: async (start, end) => readRange(file, start, end),
    keep: (path) => file.copy(withFolder(fileAt(path)), { overwrite: true }),
  };
};
