import { Refusal } from '../refusal';

const MOST_MEGABYTES = 50;
export const MOST_FILE_BYTES = MOST_MEGABYTES * 2 ** 20;

export function checkFileSize(bytes: number): void {
  if (bytes > MOST_FILE_BYTES) throw new Refusal(`It is over ${MOST_MEGABYTES} MB. Split it into smaller files.`);
}
