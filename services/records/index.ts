import { onActiveChange } from '../foreground';
import { openCollection, type Collection } from './collection';
import type { StoredRecord } from './types';

export type { SaveStatus } from './collection';
export { dismissFinding, useRecordReports, writeFailureReason } from './reports';

const collections: Pick<Collection<StoredRecord>, 'flush' | 'refresh'>[] = [];

/** Call it once for each kind of record, at the top of a module. It starts loading at once. */
export function createCollection<Record extends StoredRecord>(
  kind: Parameters<typeof openCollection<Record>>[0],
): Collection<Record> {
  const collection = openCollection(kind);
  collections.push(collection);
  // A failure shows as the collection's phase.
  collection.load().catch(() => {});
  return collection;
}

export async function saveAllNow(): Promise<void> {
  await Promise.all(collections.map((collection) => collection.flush({ quiet: true })));
}

/** Only for when no editor is open, since it may replace any record that has no unsaved changes. */
export async function refreshAll(): Promise<void> {
  await Promise.allSettled(collections.map((collection) => collection.refresh()));
}

onActiveChange((active) => active || void saveAllNow());
