import type * as z from 'zod';
import { Refusal } from '../refusal';
import { FORMAT_VERSION } from './fields';

export function isFromNewerRelease(record: unknown): boolean {
  const version = (record as { version?: unknown } | null)?.version;
  return typeof version === 'number' && version > FORMAT_VERSION;
}

const pathText = (path: PropertyKey[]): string =>
  path.map((key, i) => (typeof key === 'number' ? `[${key}]` : `${i ? '.' : ''}${String(key)}`)).join('');

/** Checks a record against its schema, and refuses with the first field that is wrong. */
export function parseRecord<Record>(schema: z.ZodType<Record>, record: unknown): Record {
  if (isFromNewerRelease(record)) throw new Refusal('This was saved by a newer version of the app. Update to open it.');
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0];
  throw new Refusal(path.length > 0 ? `${pathText(path)}: ${message}` : message);
}
