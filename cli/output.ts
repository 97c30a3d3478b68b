import { closeSync, openSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { Refusal } from '@/flame/refusal';
import { reasonOf } from './report';

/** Writes beside the file and renames at the end, so that a failed or interrupted run leaves the path as it was. */
export async function writeWhole(
  path: string,
  fill: (append: (data: Uint8Array | string) => void) => unknown,
): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  const discard = (): void => rmSync(partial, { force: true });
  const writing = <Result>(action: () => Result): Result => {
    try {
      return action();
    } catch (error) {
      throw new Refusal(`Cannot write ${path}: ${reasonOf(error)}.`);
    }
  };

  const file = writing(() => openSync(partial, 'wx'));
  process.once('exit', discard);
  try {
    await fill((data) => writing(() => writeFileSync(file, data)));
  } finally {
    closeSync(file);
  }
  writing(() => renameSync(partial, path));
  process.off('exit', discard);
}
