import { Refusal } from '../refusal';

const MOST_MEGABYTES = 50;
export const MOST_FILE_BYTES = MOST_MEGABYTES * 2 ** 20;

export function checkFileSize(bytes: number): void {
  if (bytes > MOST_FILE_BYTES) throw new Refusal(`It is over ${MOST_MEGABYTES} MB. Split it into smaller files.`);
}

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The fractal comes before the pixels, so a PNG of any size opens from this much of its start. */
export const PNG_START_BYTES = 8 * 2 ** 20;

export const isPng = (bytes: Uint8Array): boolean => PNG_SIGNATURE.every((byte, index) => bytes[index] === byte);

export interface FileSource {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** As much of a file as the importers need. One that is too large is refused unread. */
export async function bytesToImport(file: FileSource): Promise<Uint8Array> {
  if (file.size > PNG_START_BYTES && isPng(await file.read(0, PNG_SIGNATURE.length))) {
    return file.read(0, PNG_START_BYTES);
  }
  checkFileSize(file.size);
  return file.read(0, MOST_FILE_BYTES + 1);
}

/** A file's name without its extension, for whatever in it has no name. */
export const titleOf = (fileName: string): string => fileName.replace(/\.\w+$/, '');
