import { Refusal } from '../refusal';
import { LIMITS } from '../schema';
import { withSuffix } from '../edits';
import type { Report } from './report';
import { checkFileSize } from './file-source';

export function textOf(input: Uint8Array | string): string {
  checkFileSize(input.length);
  const text = typeof input === 'string' ? input : new TextDecoder().decode(input);
  if (!text.trim()) throw new Refusal('It is empty.');
  return text;
}

/** The refusal for text in which nothing was recognised. */
export function unrecognized(text: string, expected: string): Refusal {
  const isBinary = text.slice(0, 1000).includes('\0');
  return new Refusal(isBinary ? `It is not UTF-8 text. ${expected}` : expected);
}

/** A name from a file, made fit for a document. */
export function fittedName(name: string | undefined, fallback: string, report: Report): string {
  const trimmed = name?.trim() || fallback.trim() || 'Untitled';
  if (trimmed.includes('\ufffd')) report.add('replaced', 'Letters in a name were not saved as UTF-8 and show as �');
  if (trimmed.length <= LIMITS.nameLength.max) return trimmed;
  report.add('clamped', `A name was shortened to ${LIMITS.nameLength.max} characters`);
  return withSuffix(trimmed, '…');
}
