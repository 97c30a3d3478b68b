import { Cancelled, type Content } from '@/engine/protocol';
import { bytesToImport, titleOf } from '@/flame/formats/file-source';
import { Refusal } from '@/flame/refusal';
import type { PickedFile } from '@/services/picker';
import { writeFailureReason } from '@/services/records';

export async function contentOf(file: PickedFile): Promise<Content> {
  return { content: await bytesToImport(file), title: titleOf(file.name) };
}

/** Puts what failed before the reason, which speaks only of "it". */
export async function naming<Result>(failure: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Cancelled ? error : new Refusal(`${failure} ${writeFailureReason(error)}`);
  }
}

/** Few enough records that handling them never stalls the screen. */
const BATCH = 16;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, i) => items.slice(i * BATCH, (i + 1) * BATCH));
}
