import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { fileAt, readRange, withFolder } from '../files/device';
import type { PickFile } from './types';

export * from './types';

export const pickFile: PickFile = async (type) => {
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
