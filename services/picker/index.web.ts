import { getDocumentAsync } from 'expo-document-picker';
import { putBlob, readBlob } from '../files/blobs';
import type { PickFile } from './types';

export * from './types';

export const pickFile: PickFile = async (type) => {
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  const { file } = asset;
  URL.revokeObjectURL(asset.uri);
  return {
    name: file.name,
    size: file.size,
    read: (start, end) => readBlob(file, start, end),
    keep: (path) => putBlob(path, file),
  };
};
