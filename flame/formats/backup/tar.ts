/**
 * The part of the ustar format that a backup needs. Its entries are neither compressed nor checksummed, so an hour of
 * audio is copied in and out in pieces without any work on the app's thread.
 */
import { Refusal } from '../../refusal';
import type { FileSource } from '../file-source';

const BLOCK = 512;
const FIELD = { name: 0, mode: 100, size: 124, time: 136, checksum: 148, type: 156, magic: 257 };
const PLAIN_FILE = '0';

export const ARCHIVE_END = new Uint8Array(2 * BLOCK);

/** Follows an entry's content. */
export const paddingAfter = (size: number): Uint8Array => new Uint8Array((BLOCK - (size % BLOCK)) % BLOCK);

/** The checksum's own field counts as spaces. */
function checksumOf(header: Uint8Array): number {
  return header.reduce((sum, byte, at) => sum + (at >= FIELD.checksum && at < FIELD.type ? 32 : byte), 0);
}

/** `name` is ASCII, of up to 99 characters. */
export function entryHeader(name: string, size: number): Uint8Array {
  const header = new Uint8Array(BLOCK);
  const put = (at: number, text: string): void =>
    header.set(
      [...text].map((letter) => letter.charCodeAt(0)),
      at,
    );
  const octal = (value: number, digits: number): string => value.toString(8).padStart(digits, '0');
  put(FIELD.name, name);
  put(FIELD.mode, octal(0o644, 7));
  put(FIELD.size, octal(size, 11));
  put(FIELD.time, octal(Math.floor(Date.now() / 1000), 11));
  put(FIELD.type, PLAIN_FILE);
  put(FIELD.magic, 'ustar\x0000');
  put(FIELD.checksum, octal(checksumOf(header), 7));
  return header;
}

const textAt = (header: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...header.subarray(at, at + length)).split('\0')[0];

export const isTar = (start: Uint8Array): boolean => textAt(start, FIELD.magic, 5) === 'ustar';

export const startsAsTar = async (archive: FileSource): Promise<boolean> => isTar(await archive.read(0, BLOCK));

/** The archive's files by name. Refuses one that is not whole. */
export async function listEntries(archive: FileSource): Promise<Map<string, FileSource>> {
  const entries = new Map<string, FileSource>();
  for (let at = 0; at + BLOCK <= archive.size;) {
    const header = await archive.read(at, at + BLOCK);
    if (header.every((byte) => byte === 0)) return entries;
    const size = parseInt(textAt(header, FIELD.size, 12), 8);
    if (parseInt(textAt(header, FIELD.checksum, 8), 8) !== checksumOf(header) || !(size >= 0)) {
      throw new Refusal('The backup is damaged.');
    }
    const first = at + BLOCK;
    if (textAt(header, FIELD.type, 1) === PLAIN_FILE) {
      const read = (start: number, end: number) => archive.read(first + start, first + Math.min(end, size));
      entries.set(textAt(header, FIELD.name, 100).replace(/^\.\//, ''), { size, read });
    }
    at = first + size + paddingAfter(size).length;
  }
  throw new Refusal('The backup is cut short.');
}
