import { FileMode, Paths } from 'expo-file-system';
import { entryAt, fileAt, namesIn, readRange, startDraft, writeWhole } from './device';
import type { Files, FileWriter } from './types';

export * from './types';

async function open(path: string): Promise<FileWriter> {
  const { draft, publish, discard } = startDraft(path);
  const handle = draft.open(FileMode.ReadWrite);
  let length = 0;
  let closed = false;

  function release(): void {
    if (!closed) handle.close();
    closed = true;
  }

  return {
    async write(bytes, position = length) {
      handle.offset = position;
      handle.writeBytes(bytes);
      length = Math.max(length, position + bytes.length);
    },
    async close() {
      release();
      publish();
    },
    async abort() {
      release();
      discard();
    },
  };
}

export const files: Files = {
  open,
  write: async (path, content) => writeWhole(path, content),
  writeBase64: async (path, base64) => writeWhole(path, base64, { encoding: 'base64' }),
  read: async (path, start, end) => readRange(fileAt(path), start, end),
  size: async (path) => entryAt(path)?.size ?? 0,
  uri: async (path) => entryAt(path)?.uri,
  list: async (folder) => namesIn(folder),
  remove: async (path) => entryAt(path)?.delete(),
  freeBytes: async () => Paths.availableDiskSpace,
};
