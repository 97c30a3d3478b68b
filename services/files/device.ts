import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { CACHE_FOLDER } from './types';

// Resolved on each use: the container's path changes when iOS updates the app.
const rootOf = (path: string): Directory => (path.split('/')[0] === CACHE_FOLDER ? Paths.cache : Paths.document);

export const fileAt = (path: string): File => new File(rootOf(path), path);
const folderAt = (path: string): Directory => new Directory(rootOf(path), path);

export function entryAt(path: string): File | Directory | undefined {
  return [fileAt(path), folderAt(path)].find(({ exists }) => exists);
}

/** Lists natively, where `list()` would make an object for every entry. */
export function namesIn(path: string): string[] {
  const folder = folderAt(path);
  return folder.exists ? (folder.info().files ?? []) : [];
}

export function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A file that takes its real name only when it is whole, since writing in place is not atomic. */
export function startDraft(path: string) {
  const draft = withFolder(fileAt(`${path}.part`));
  draft.create({ overwrite: true });
  return {
    draft,
    publish: (): void => draft.moveSync(fileAt(path), { overwrite: true }),
    discard: (): void => entryAt(`${path}.part`)?.delete(),
  };
}

export function writeWhole(path: string, ...content: Parameters<File['write']>): void {
  const { draft, publish, discard } = startDraft(path);
  try {
    draft.write(...content);
    publish();
  } finally {
    discard();
  }
}

export function readRange(file: File, start = 0, end = file.size): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}
