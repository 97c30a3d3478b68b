import { counted } from '@/components';
import { animations } from '@/features/animate/store';
import { fractals } from '@/features/library/store';
import { scripts } from '@/features/script/scripts';
import { RECORD_KINDS, type Library } from '@/flame/formats/backup/layout';

export const COLLECTIONS = { fractals, scripts, animations };

/** With what other tabs have saved, and with changes that are not saved yet. */
export async function wholeLibrary(): Promise<Library> {
  await Promise.all(RECORD_KINDS.map((kind) => COLLECTIONS[kind].refresh()));
  return { fractals: fractals.all(), scripts: scripts.all(), animations: animations.all() };
}

/** Such as "3 fractals, 1 script". Empty for an empty library. */
export function describeLibrary(library: Library): string {
  const kinds = RECORD_KINDS.filter((kind) => library[kind].length > 0);
  return kinds.map((kind) => counted(library[kind].length, kind.slice(0, -1))).join(', ');
}
