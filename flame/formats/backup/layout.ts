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

/** The fields of an audio track that point at its files. */
export const AUDIO_FILES = ['uri', 'envelopeUri'] as const;

export const audioName = (animationId: string, field: (typeof AUDIO_FILES)[number]): string =>
  `audio/${animationId}/${field === 'uri' ? 'sound' : 'envelope'}`;
