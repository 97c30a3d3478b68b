import { addressOf, getBlob, pathsUnder, putBlob, readBlob, removeBlobs } from './blobs';
import { mediaTypeOf } from './media-type';
import type { Files, FileWriter } from './types';

export * from './types';

const blobOf = (path: string, parts: (Blob | Uint8Array | string)[]): Blob =>
  new Blob(parts as BlobPart[], { type: mediaTypeOf(path) });

/** Each piece becomes a blob at once, which the browser is free to page out to disk. */
async function open(path: string): Promise<FileWriter> {
  let parts: Blob[] = [];
  let length = 0;
  return {
    async write(bytes, position = length) {
      const piece = blobOf(path, [bytes]);
      if (position === length) parts.push(piece);
      else {
        const whole = blobOf(path, parts);
        const gap = blobOf(path, [new Uint8Array(Math.max(0, position - length))]);
        parts = [whole.slice(0, position), gap, piece, whole.slice(position + piece.size)];
      }
      length = Math.max(length, position + piece.size);
    },
    close: () => putBlob(path, blobOf(path, parts.splice(0))),
    abort: async () => void parts.splice(0),
  };
}

const andUnder = async (path: string): Promise<string[]> => [path, ...(await pathsUnder(path))];

export const files: Files = {
  open,
  write: (path, content) => putBlob(path, blobOf(path, [content])),
  writeBase64: (path, base64) =>
    files.write(
      path,
      Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)),
    ),
  async read(path, start, end) {
    const blob = await getBlob(path);
    if (!blob) throw new Error(`The file ${path} is missing.`);
    return readBlob(blob, start, end);
  },
  async size(path) {
    const blobs = await Promise.all((await andUnder(path)).map(getBlob));
    return blobs.reduce((sum, blob) => sum + (blob?.size ?? 0), 0);
  },
  uri: addressOf,
  list: async (folder) => [
    ...new Set((await pathsUnder(folder)).map((path) => path.slice(folder.length + 1).split('/')[0])),
  ],
  remove: async (path) => removeBlobs(await andUnder(path)),
  async freeBytes() {
    // Plain http has no storage manager; a write that does not fit then fails with its own message.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
