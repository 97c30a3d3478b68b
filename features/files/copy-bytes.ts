import { Cancelled } from '@/engine/protocol';
import type { FileSource } from '@/flame/formats/file-source';
import { files, type FileWriter } from '@/services/files';
import { letScreenDraw } from '@/services/foreground';

const PIECE_BYTES = 2 ** 20;

/** Lets the screen draw and take a tap on Cancel. */
export async function breathe(signal: AbortSignal): Promise<void> {
  await letScreenDraw();
  if (signal.aborted) throw new Cancelled();
}

export async function copyBytes(source: FileSource, target: FileWriter, signal: AbortSignal): Promise<void> {
  for (let start = 0; start < source.size; start += PIECE_BYTES) {
    await breathe(signal);
    await target.write(await source.read(start, start + PIECE_BYTES));
  }
}

/** The file appears whole or not at all. */
export async function writeWhole(path: string, fill: (writer: FileWriter) => Promise<void>): Promise<void> {
  const writer = await files.open(path);
  try {
    await fill(writer);
    await writer.close();
  } finally {
    await writer.abort();
  }
}
