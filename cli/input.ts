import { createReadStream, statSync } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { bytesToImport, readFractals, titleOf } from '@/flame/formats';
import { Refusal } from '@/flame/refusal';
import type { Fractal } from '@/flame/schema';
import { noteForLater, reasonOf } from './report';

/** Notes whatever the import had to change. */
export async function readInput(path: string, index: number): Promise<Fractal> {
  // A pipe cannot seek, so a start of 0 is left unsaid.
  const read = (start: number, end: number): Promise<Uint8Array> =>
    buffer(createReadStream(path, { start: start || undefined, end: end - 1 }));
  try {
    const entries = readFractals(await bytesToImport({ size: statSync(path).size, read }), titleOf(basename(path)));
    if (index >= entries.length) throw new Refusal(`--index ${index} is past its last flame, ${entries.length - 1}.`);
    const { fractal, report } = entries[index].read();
    report.forEach((note) => noteForLater(note.text));
    return fractal;
  } catch (error) {
    throw new Refusal(`Cannot read ${path}: ${reasonOf(error)}`);
  }
}
