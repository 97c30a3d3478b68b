/** What a backup holds, and under which names. Purchases, settings, thumbnails and exports are not in it. */
import { FORMAT_VERSION, type Animation, type Fractal, type Script } from '../../schema';

export interface Library {
  fractals: readonly Fractal[];
  scripts: readonly Script[];
  animations: readonly Animation[];
}

export type RecordKind = keyof Library;

export const RECORD_KINDS: readonly RecordKind[] = ['fractals', 'scripts', 'animations'];

export const MANIFEST_NAME = 'backup.json';
export const MANIFEST = { app: 'Fractal Art Creator', version: FORMAT_VERSION };

export const recordName = (kind: RecordKind, id: string): string => `${kind}/${id}.json`;

export const kindOfEntry = (name: string): RecordKind | undefined =>
  RECORD_KINDS.find((kind) => new RegExp(`^${kind}/[\\w-]+\\.json$`).test(name));

/** In a backup, each of these files has its path as its name. */
export const audioPaths = ({ audio }: Animation): string[] => (audio ? [audio.uri, audio.envelopeUri] : []);
