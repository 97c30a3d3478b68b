/** One encoded frame. A spool file is a run of these, each behind a header of its length, frame and kind. */
export interface SpooledFrame {
  frame: number;
  /** Whether it decodes without the frames before it. */
  key: boolean;
  data: Uint8Array;
}

export type ReadRange = (start: number, end: number) => Promise<Uint8Array>;

const HEADER_BYTES = 9;

/** How much is read or written at a time. The app's thread handles each piece in one go. */
export const CHUNK_BYTES = 2 ** 19;

export function toRecord({ frame, key, data }: SpooledFrame): Uint8Array {
  const record = new Uint8Array(HEADER_BYTES + data.length);
  const header = new DataView(record.buffer);
  header.setUint32(0, data.length);
  header.setUint32(4, frame);
  header.setUint8(8, Number(key));
  record.set(data, HEADER_BYTES);
  return record;
}

export async function* readSpool(read: ReadRange, size: number): AsyncGenerator<SpooledFrame> {
  let chunk: Uint8Array = new Uint8Array(0);
  let position = 0;

  async function take(length: number): Promise<Uint8Array> {
    const taken = new Uint8Array(length);
    for (let filled = 0; filled < length;) {
      if (chunk.length === 0) {
        if (position < size) chunk = await read(position, Math.min(size, position + CHUNK_BYTES));
        if (chunk.length === 0) throw new Error('The rendered frames are incomplete. Export again.');
        position += chunk.length;
      }
      const part = chunk.subarray(0, length - filled);
      taken.set(part, filled);
      filled += part.length;
      chunk = chunk.subarray(part.length);
    }
    return taken;
  }

  while (position < size || chunk.length > 0) {
    const header = new DataView((await take(HEADER_BYTES)).buffer);
    yield { frame: header.getUint32(4), key: header.getUint8(8) === 1, data: await take(header.getUint32(0)) };
  }
}
