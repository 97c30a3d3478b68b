import { Refusal } from '../../refusal';
import { animationSchema, fractalSchema, parseRecord, scriptSchema } from '../../schema';
import type { Animation, Fractal, Script } from '../../schema';
import { parseJson } from '../document';
import { textOf } from '../text';
import { kindOfEntry, type Library } from './layout';

export interface BackupFile {
  name: string;
  bytes: Uint8Array;
}

export interface BackupRecords extends Library {
  /** One line for each record that could not be read. */
  problems: string[];
}

export function readBackupRecords(files: readonly BackupFile[]): BackupRecords {
  const read = { fractals: [] as Fractal[], scripts: [] as Script[], animations: [] as Animation[] };
  const problems: string[] = [];
  for (const { name, bytes } of files) {
    try {
      const [kind, record] = [kindOfEntry(name), parseJson(textOf(bytes))];
      if (kind === 'fractals') read.fractals.push(parseRecord(fractalSchema, record));
      if (kind === 'scripts') read.scripts.push(parseRecord(scriptSchema, record));
      if (kind === 'animations') read.animations.push(parseRecord(animationSchema, record));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      problems.push(`${name} was left out: ${error.message}`);
    }
  }
  return { ...read, problems };
}
