import { Zip, ZipPassThrough } from 'fflate';
import { Refusal } from '@/flame/refusal';
import type { SpooledFrame } from './spool';

/** A plain ZIP file counts its files in 16 bits and its bytes in 32. The margin is for its directory. */
export const ZIP_LIMITS = { files: 0xffff, bytes: 2 ** 32 - 2 ** 24 };

export type WriteAt = (bytes: Uint8Array, position: number) => Promise<unknown>;

/** Stores `frame-0000.png` and onward in a ZIP file. */
export async function packFrames(frames: AsyncIterable<SpooledFrame>, count: number, write: WriteAt): Promise<void> {
  const digits = Math.max(4, String(count - 1).length);
  const ready: Uint8Array[] = [];
  let position = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });

  async function drain(): Promise<void> {
    for (const bytes of ready.splice(0)) {
      await write(bytes, position);
      position += bytes.length;
    }
  }

  for await (const { frame, data } of frames) {
    if (position + data.length > ZIP_LIMITS.bytes) throw new Refusal('These PNG frames do not fit in one ZIP file.');
    const entry = new ZipPassThrough(`frame-${String(frame).padStart(digits, '0')}.png`);
    zip.add(entry);
    entry.push(data, true);
    await drain();
  }
  zip.end();
  await drain();
}
