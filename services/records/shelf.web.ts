import { createStore, del, get, getMany, promisifyRequest, set } from 'idb-keyval';
import { newId } from '@/flame/defaults';
import { startingWith } from '../files/blobs';
import type { Generation, Shelf, Stashed } from './types';

const store = createStore('fractal-art-records', 'records');
let askedToPersist = false;

/** Without this a browser may clear the library when space runs low. Asked for once there is something to lose. */
function askToPersist(): void {
  if (!askedToPersist) void navigator.storage?.persist();
  askedToPersist = true;
}

/** A closing page cannot wait for IndexedDB, but localStorage is written at once. */
function guard(prefix: string, unsaved: () => Stashed[]): Stashed[] {
  const ownKey = prefix + newId();
  addEventListener('pagehide', () => {
    const records = unsaved();
    if (records.length > 0) localStorage.setItem(ownKey, JSON.stringify(records));
  });
  addEventListener('pageshow', () => localStorage.removeItem(ownKey));

  const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  return keys.flatMap((key) => {
    const text = localStorage.getItem(key) ?? '[]';
    localStorage.removeItem(key);
    return JSON.parse(text) as Stashed[];
  });
}

export function openShelf(folder: string): Shelf {
  const keyOf = (name: string): string => `${folder}/${name}`;
  const nameOf = (key: IDBValidKey): string => String(key).slice(folder.length + 1);

  return {
    names: () =>
      store('readonly', async (records) =>
        (await promisifyRequest(records.getAllKeys(startingWith(keyOf(''))))).map(nameOf),
      ),
    read: (names) => getMany<string>(names.map(keyOf), store),
    // One transaction looks and writes, so no other tab can come between the two.
    add: ({ name, text }, id, base) =>
      store('readwrite', async (records): Promise<Generation | undefined> => {
        const newest = await promisifyRequest(records.openCursor(startingWith(keyOf(`${id}.`)), 'prev'));
        if (newest && nameOf(newest.key) > base) return { name: nameOf(newest.key), text: newest.value };
        records.add(text, keyOf(name));
        await promisifyRequest(records.transaction);
        askToPersist();
      }),
    remove: (name) => del(keyOf(name), store),
    async setAside(name) {
      await set(`damaged/${folder}/${Date.now()}-${name}`, await get(keyOf(name), store), store);
      await del(keyOf(name), store);
    },
    guard: (unsaved) => guard(`unsaved/${folder}/`, unsaved),
  };
}
