import { create } from 'zustand';
import { letScreenDraw } from '../foreground';
import { openArchive, type Kind, type Listing } from './archive';
import { reportFailure } from './reports';
import { openShelf } from './shelf';
import type { StoredRecord } from './types';

const AUTOSAVE_MS = 2000;
const RETRY_MS = 15_000;
/** Records read or written in one go: a screenful first, and then few enough that the screen never stalls. */
const BATCH = 24;

export type SaveStatus = 'saved' | 'unsaved' | 'failed';

export interface CollectionState<Record> {
  records: ReadonlyMap<string, Record>;
  /** While `partial`, the newest records are there and the rest are on their way. */
  phase: 'opening' | 'partial' | 'loaded' | 'failed';
  pending: ReadonlyMap<string, Exclude<SaveStatus, 'saved'>>;
}

/** Ties go by id, so that the order is the same at every launch. */
const byNewest = (a: StoredRecord, b: StoredRecord): number => (a.updatedAt + a.id < b.updatedAt + b.id ? 1 : -1);

const withEntries = <Value>(map: ReadonlyMap<string, Value>, entries: [string, Value][]) =>
  entries.reduce((copy, [id, value]) => copy.set(id, value), new Map(map));

const withRecords = <Record extends StoredRecord>(map: ReadonlyMap<string, Record>, records: Record[]) =>
  records.reduce((copy, record) => copy.set(record.id, record), new Map(map));

function without<Value>(map: ReadonlyMap<string, Value>, ids: string[]): ReadonlyMap<string, Value> {
  const copy = new Map(map);
  ids.forEach((id) => copy.delete(id));
  return copy;
}

/** One kind of record: all of them in memory, each saved on its own. */
export function openCollection<Record extends StoredRecord>({ folder, ...kind }: Kind<Record> & { folder: string }) {
  const shelf = openShelf(folder);
  const archive = openArchive(shelf, kind);
  const useStore = create<CollectionState<Record>>(() => ({
    records: new Map(),
    phase: 'opening',
    pending: new Map(),
  }));
  const { getState, setState } = useStore;
  let turn: Promise<unknown> = Promise.resolve();
  let loading: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let guarded = false;
  let sorted: { of: unknown; records: readonly Record[] } = { of: null, records: [] };

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = turn.then(task);
    turn = result.catch(() => {});
    return result;
  }

  function show(arrived: Record[]): void {
    if (arrived.length === 0) return;
    setState(({ records }) => ({ records: withRecords(records, arrived) }));
  }

  function newestFirst({ records }: CollectionState<Record>): readonly Record[] {
    if (sorted.of !== records) {
      sorted = { of: records, records: [...records.values()].sort(byNewest) };
    }
    return sorted.records;
  }

  /** Changes records at once, and saves them 2 seconds after the last change. `updatedAt` is left as given. */
  function stage(...changed: Record[]): void {
    setState(({ records, pending }) => ({
      records: withRecords(records, changed),
      pending: withEntries(
        pending,
        changed.map(({ id }) => [id, pending.get(id) ?? 'unsaved']),
      ),
    }));
    saveIn(AUTOSAVE_MS);
  }

  function saveIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => void flush({ quiet: true }), delay);
  }

  async function write(id: string, quiet: boolean): Promise<boolean> {
    const record = getState().records.get(id);
    if (!record) return true;
    try {
      show(await archive.write(record));
      if (getState().records.get(id) === record) setState(({ pending }) => ({ pending: without(pending, [id]) }));
      return true;
    } catch (error) {
      if (!quiet || getState().pending.get(id) !== 'failed') reportFailure(record.name, error);
      setState(({ pending }) => ({ pending: withEntries(pending, [[id, 'failed']]) }));
      saveIn(RETRY_MS);
      return false;
    }
  }

  /** Saves every change now. A failure is reported, unless `quiet` and it was before, and is tried again later. */
  function flush({ quiet = false } = {}): Promise<boolean> {
    clearTimeout(timer);
    return inTurn(async () => {
      let saved = true;
      for (const [index, id] of [...getState().pending.keys()].entries()) {
        // An import may bring thousands.
        if (index > 0 && index % BATCH === 0) await letScreenDraw();
        saved = (await write(id, quiet)) && saved;
      }
      return saved;
    });
  }

  function recoverStashed(): void {
    const unsaved = () =>
      [...getState().pending.keys()].map((id) => ({
        base: archive.baseOf(id),
        text: JSON.stringify(getState().records.get(id)),
      }));
    for (const { base, text } of guarded ? [] : shelf.guard(unsaved)) {
      const record = archive.decode(text);
      if (typeof record === 'string') continue;
      archive.rebase(record.id, base);
      stage(record);
    }
    guarded = true;
  }

  const isNews = ([id, names]: Listing): boolean => !getState().pending.has(id) && names[0] > archive.baseOf(id);

  async function readBatch(listings: Listing[]): Promise<void> {
    const wanted = listings.filter(isNews);
    const bases = new Map(wanted.map(([id]) => [id, archive.baseOf(id)]));
    const arrived = await archive.read(wanted);
    // One that was edited while it was being read keeps the edit, and meets the other version when it is saved.
    const edited = arrived.filter(({ id }) => getState().pending.has(id));
    edited.forEach(({ id }) => archive.rebase(id, bases.get(id) ?? ''));
    show(arrived.filter((record) => !edited.includes(record)));
  }

  async function readShelf(): Promise<void> {
    recoverStashed();
    const news = await inTurn(async () => {
      const listings = await archive.list();
      const listed = new Set(listings.map(([id]) => id));
      const { records, pending } = getState();
      const gone = [...records.keys()].filter((id) => !listed.has(id) && !pending.has(id));
      if (gone.length > 0) setState({ records: without(records, gone) });
      return listings.filter(isNews);
    });
    for (let start = 0; start < news.length; start += BATCH) {
      if (start > 0) await letScreenDraw();
      await inTurn(() => readBatch(news.slice(start, start + BATCH)));
      if (getState().phase !== 'loaded') setState({ phase: 'partial' });
    }
    setState({ phase: 'loaded' });
  }

  /** Resolves once every record is in memory. After a failure, calling it tries again. */
  function load(): Promise<void> {
    return (loading ??= readShelf().catch((error: unknown) => {
      loading = undefined;
      setState({ phase: 'failed' });
      throw error;
    }));
  }

  function remove(id: string): Promise<void> {
    const doomed = getState().records.get(id);
    return inTurn(async () => {
      await archive.remove(id);
      const { records, pending } = getState();
      const current = records.get(id);
      // A change that came after the delete was asked for is newer than that wish.
      if (current && current !== doomed) stage(current);
      else setState({ records: without(records, [id]), pending: without(pending, [id]) });
    });
  }

  const stamped = (record: Record): Record => ({ ...record, updatedAt: new Date().toISOString() });

  return {
    useStore,
    load,
    stage,
    flush,
    get: (id: string): Record | undefined => getState().records.get(id),
    /** Most recently edited first. */
    all: (): readonly Record[] => newestFirst(getState()),
    useAll: (): readonly Record[] => useStore(newestFirst),
    useRecord: (id: string | undefined): Record | undefined => useStore(({ records }) => records.get(id ?? '')),
    useSaveStatus: (id: string): SaveStatus => useStore(({ pending }) => pending.get(id) ?? 'saved'),
    /** Adds or changes a record, as edited now, and autosaves it. */
    edit: (record: Record): void => stage(stamped(record)),
    /** Like `edit`, but saves at once. False if that failed: the user has been told, and the record is kept for a retry. */
    async save(record: Record): Promise<boolean> {
      stage(stamped(record));
      await flush();
      return getState().pending.get(record.id) !== 'failed';
    },
    remove,
    /** Takes in what other tabs have saved or deleted. Records with unsaved changes keep them. */
    refresh: (): Promise<void> => load().then(readShelf),
  };
}

export type Collection<Record extends StoredRecord> = ReturnType<typeof openCollection<Record>>;
