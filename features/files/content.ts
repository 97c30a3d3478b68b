import type { Content } from '@/engine/protocol';
import { bytesToImport, titleOf } from '@/flame/formats/file-source';
import { Refusal } from '@/flame/refusal';
import type { PickedFile } from '@/services/picker';

export async function contentOf(file: PickedFile): Promise<Content> {
  return { content: await bytesToImport(file), title: titleOf(file.name) };
}

/** The readers speak of "it". This puts what they were reading before their reason. */
export async function naming<Result>(failure: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof Refusal ? new Refusal(`${failure} ${error.message}`) : error;
  }
}

export const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Few enough records that handling them never stalls the screen. */
const BATCH = 16;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, i) => items.slice(i * BATCH, (i + 1) * BATCH));
}
