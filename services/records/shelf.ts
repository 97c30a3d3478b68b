import { fileAt, namesIn, withFolder, writeWhole } from '../files/device';
import type { Shelf } from './types';

export function openShelf(folder: string): Shelf {
  const pathOf = (name: string): string => `${folder}/${name}`;

  function read(name: string): Promise<string | undefined> {
    const file = fileAt(pathOf(name));
    // iOS throws on bytes that are not text, which is damage like any other.
    return file.text().catch(() => (file.exists ? '' : undefined));
  }

  return {
    names: async () => namesIn(folder),
    read: (names) => Promise.all(names.map(read)),
    add: async ({ name, text }) => void writeWhole(pathOf(name), text),
    remove: async (name) => fileAt(pathOf(name)).delete(),
    setAside: async (name) =>
      fileAt(pathOf(name)).moveSync(withFolder(fileAt(`damaged/${folder}/${Date.now()}-${name}`))),
    // A phone's writes finish as the app leaves the foreground.
    guard: () => [],
  };
}
