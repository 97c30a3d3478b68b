import type * as z from 'zod';
import { newId } from '@/flame/defaults';
import { withSuffix } from '@/flame/edits';
import { Refusal } from '@/flame/refusal';
import { isFromNewerRelease, parseRecord } from '@/flame/schema';
import { reportFinding } from './reports';
import type { Shelf, StoredRecord } from './types';

/** `<id>.<generation>.json`. The generation follows the time of the edit, so a listing alone gives the order. */
const NAME = /^([\w-]+)\.(\d{15})\.json$/;
const nameFor = (id: string, generation: number): string => `${id}.${String(generation).padStart(15, '0')}.json`;
const generationOf = (name = ''): number => Number(NAME.exec(name)?.[2] ?? 0);

/** The one before the newest stays, in case a power cut leaves the newest torn. */
const GENERATIONS_KEPT = 2;

/** A record's generations, newest first. */
export type Listing = [id: string, names: string[]];

export interface Kind<Record> {
  /** What messages call one record. */
  noun: string;
  schema: z.ZodType<Record>;
}

/** Reads and writes records as generations on a shelf. A generation is never written over. Calls must not overlap. */
export function openArchive<Record extends StoredRecord>(shelf: Shelf, { noun, schema }: Kind<Record>) {
  const known = new Map<string, string[]>();
  /** Generations that cannot be opened, and have been reported. */
  const passedOver = new Set<string>();
  const baseOf = (id: string): string => known.get(id)?.[0] ?? '';

  function decode(text: string): Record | 'damaged' | 'newer' {
    try {
      const json: unknown = JSON.parse(text);
      return isFromNewerRelease(json) ? 'newer' : parseRecord(schema, json);
    } catch {
      return 'damaged';
    }
  }

  /** Most recently edited first. */
  async function list(): Promise<Listing[]> {
    const found = (await shelf.names()).flatMap((name) => {
      const [, id, generation] = NAME.exec(name) ?? [];
      return id ? [{ id, name, generation: Number(generation) }] : [];
    });
    const byId = new Map<string, string[]>();
    for (const { id, name } of found.sort((a, b) => b.generation - a.generation)) {
      byId.set(id, [...(byId.get(id) ?? []), name]);
    }
    return [...byId];
  }

  async function setAside(name: string): Promise<void> {
    // If it cannot be moved it stays where it is, and is reported again at the next launch.
    await shelf.setAside(name).catch(() => passedOver.add(name));
  }

  async function newestSound([id, names]: Listing, text: string | undefined): Promise<Record | undefined> {
    if (text === undefined || passedOver.has(names[0])) return undefined;
    const record = decode(text);
    if (record === 'newer') {
      passedOver.add(names[0]);
      reportFinding(`A ${noun} saved by a newer version of the app was left untouched. Update to open it.`);
      return undefined;
    }
    if (record !== 'damaged' && record.id === id) {
      known.set(id, names);
      return record;
    }
    const [damaged, ...older] = names;
    await setAside(damaged);
    const earlier = await newestSound([id, older], (await shelf.read(older.slice(0, 1)))[0]);
    reportFinding(
      earlier
        ? `The last save of "${earlier.name}" was damaged and has been set aside. The one before it is shown.`
        : `A damaged ${noun} could not be opened and has been set aside.`,
    );
    return earlier;
  }

  async function read(listings: Listing[]): Promise<Record[]> {
    const texts = await shelf.read(listings.map(([, names]) => names[0]));
    const records = await Promise.all(listings.map((listing, index) => newestSound(listing, texts[index])));
    return records.filter((record) => record !== undefined);
  }

  /** If another tab saved this record meanwhile, that version becomes a record of its own, which is returned. */
  async function write(record: Record): Promise<Record[]> {
    const { id } = record;
    const text = JSON.stringify(parseRecord(schema, record));
    const names = known.get(id) ?? [];
    const name = nameFor(id, Math.max(generationOf(names[0]) + 1, Date.parse(record.updatedAt)));
    const rival = await shelf.add({ name, text }, id, baseOf(id));
    if (!rival) {
      known.set(id, [name, ...names].slice(0, GENERATIONS_KEPT));
      // The save has happened; a generation that stays behind only takes room.
      for (const old of names.slice(GENERATIONS_KEPT - 1)) await shelf.remove(old).catch(() => {});
      return [];
    }

    const theirs = decode(rival.text);
    if (theirs === 'newer') throw new Refusal('A newer version of the app has changed it in another tab.');
    const copies: Record[] = [];
    if (theirs === 'damaged') await setAside(rival.name);
    else if (rival.text !== text) {
      copies.push({ ...theirs, id: newId(), name: withSuffix(theirs.name, ' (other tab)') });
      await write(copies[0]);
      reportFinding(`"${record.name}" was also changed in another tab. That version is now "${copies[0].name}".`);
    }
    known.set(id, [rival.name, ...names]);
    return [...copies, ...(await write(record))];
  }

  async function remove(id: string): Promise<void> {
    const [, names = []] = (await list()).find(([listed]) => listed === id) ?? [];
    if (names[0] > baseOf(id))
      throw new Refusal(`This ${noun} was just changed in another tab, so it was not deleted.`);
    // Oldest first, so that a cut-off delete never brings an old version back.
    for (const name of names.reverse()) await shelf.remove(name);
    known.delete(id);
  }

  return {
    list,
    read,
    write,
    remove,
    decode,
    baseOf,
    rebase: (id: string, base: string): void => void known.set(id, base ? [base] : []),
  };
}
