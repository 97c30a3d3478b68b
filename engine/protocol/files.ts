import type { BackupFile, BackupRecords, Imported, ImportedPalette, Note } from '@/flame/formats';
import type { Fractal } from '@/flame/schema';
import type { Method } from './channel';

export interface Content {
  /** A file's bytes, or pasted text. */
  content: Uint8Array | string;
  /** Names whatever in it has no name. */
  title: string;
}

/** Files are read and written in the engine's host, since a large one would stall the app's thread. */
export interface FileMethods {
  /** Finds the fractals in a file, and keeps it under the name `pack` until `closePack`. */
  openPack: Method<Content & { pack: string }, { count: number }>;
  /** Fails with `HostLost` if the host was restarted since `openPack`. A bad flame gives its problem. */
  readPack: Method<{ pack: string; indexes: number[] }, (Imported | { problem: string })[]>;
  closePack: Method<{ pack: string }, void>;
  readPalettes: Method<Content, ImportedPalette[]>;
  writeFlame: Method<{ fractal: Fractal }, { text: string; report: Note[] }>;
  writeJson: Method<{ fractal: Fractal }, { text: string }>;
  readBackupRecords: Method<{ files: BackupFile[] }, BackupRecords>;
}
