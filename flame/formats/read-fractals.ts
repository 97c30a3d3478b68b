import { Refusal } from '../refusal';
import type { Fractal } from '../schema';
import { readJson } from './document';
import { isPng } from './file-source';
import { textInPng } from './png';
import type { Note } from './report';
import { textOf, unrecognized } from './text';
import { readPack } from './xml/read-pack';

export interface Imported {
  fractal: Fractal;
  /** What differs from the file. Empty when nothing does. */
  report: Note[];
}

/** Read only when asked for, so that a pack of thousands opens at once and a bad flame refuses alone. */
export interface PackEntry {
  read(): Imported;
}

/**
 * The fractals in a .flame or .flam3 file, the app's JSON, a PNG that carries either, or pasted text. There is at
 * least one. `fallbackName` names those that have no name. The app's own documents keep their ids.
 */
export function readFractals(input: Uint8Array | string, fallbackName: string): PackEntry[] {
  const text = textOf(typeof input !== 'string' && isPng(input) ? textInPng(input) : input);
  const flames = /^\s*\{\s*"/.test(text) ? [] : readPack(text, fallbackName);
  if (flames.length > 0) return flames;
  if (text.startsWith('PK\x03\x04')) {
    throw new Refusal('It is a zip archive. Unpack it first or, if it is a backup, restore it in Settings.');
  }
  if (/^\s*gradient:/m.test(text.slice(0, 1000)))
    throw new Refusal("It holds palettes. Import it from a fractal's colours.");
  if (/^\s*<IFS[\s>]/m.test(text.slice(0, 1000))) throw new Refusal("Chaotica's .chaos files cannot be read.");
  const start = text.search(/\{\s*"/);
  if (start < 0 || text.includes('\0')) {
    throw unrecognized(
      text,
      'No flame was found. The app reads .flame and .flam3 text, and its own JSON and PNG files.',
    );
  }
  const fractal = readJson(text.slice(start, text.lastIndexOf('}') + 1));
  return [{ read: () => ({ fractal, report: [] }) }];
}
