import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

// Blobs in IndexedDB, and not OPFS, which is missing on plain http and cannot be written before Safari 26.
const store = createStore('fractal-art-files', 'files');
const addresses = new Map<string, string>();

function forgetAddress(path: string): void {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

export const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const getBlob = (path: string): Promise<Blob | undefined> => get<Blob>(path, store);

export async function putBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  forgetAddress(path);
}

export function pathsUnder(folder: string): Promise<string[]> {
  return store('readonly', (blobs) => promisifyRequest(blobs.getAllKeys(startingWith(`${folder}/`)))) as Promise<
    string[]
  >;
}

export async function removeBlobs(paths: string[]): Promise<void> {
  await delMany(paths, store);
  paths.forEach(forgetAddress);
}

export async function addressOf(path: string): Promise<string | undefined> {
  const blob = addresses.has(path) ? undefined : await getBlob(path);
  if (blob && !addresses.has(path)) addresses.set(path, URL.createObjectURL(blob));
  return addresses.get(path);
}

export async function readBlob(blob: Blob, start?: number, end?: number): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(start, end).arrayBuffer());
}
