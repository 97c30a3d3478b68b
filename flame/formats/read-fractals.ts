import { Refusal } from '../refusal';
import type { Fractal } from '../schema';
import { isTar } from './backup/tar';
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

/** Files that people take for flames, by how they start. */
const LOOKALIKES: [RegExp, string][] = [
  [/^PK\x03\x04/, 'It is a zip archive. Unpack it first.'],
  [/^\s*gradient:/m, "It holds palettes. Import it from a fractal's colours."],
  [/<IFS[\s>]/, "Chaotica's .chaos files cannot be read."],
  [/^.{4,6}(JFIF|Exif|ftyp)/s, 'It is a photo or a video. Only PNG files carry their fractal.'],
];

/**
 * The fractals in a .flame or .flam3 file, the app's JSON, a PNG that carries either, or pasted text. There is at
 * least one. `fallbackName` names those that have no name. The app's own documents keep their ids.
 */
export function readFractals(input: Uint8Array | string, fallbackName: string): PackEntry[] {
  if (typeof input !== 'string' && isTar(input)) throw new Refusal('It is a backup. Restore it in Settings.');
  const text = textOf(typeof input !== 'string' && isPng(input) ? textInPng(input) : input);
  const flames = /^\s*\{\s*"/.test(text) ? [] : readPack(text, fallbackName);
  if (flames.length > 0) return flames;
  const head = text.slice(0, 1000);
  const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(head));
  if (lookalike) throw new Refusal(lookalike[1]);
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
