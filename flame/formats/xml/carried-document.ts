/**
 * Where .flame cannot hold all of a fractal, the export carries the whole document in a comment, which other programs
 * skip. A checksum ties it to the flames after it, so that an edit to their text is never overruled.
 */
import CRC32 from 'crc-32';
import { strFromU8, strToU8 } from 'fflate';
import type { Fractal } from '../../schema';
import { DOCUMENT_KEYWORD, inflateText, packDocument, readJson } from '../document';
import type { FlameSpan } from './spans';

/** Line ends, indentation and comments change nothing, so they do not count. */
const checksum = (parts: string[]): string =>
  (CRC32.str(parts.join('').replace(/\s|<!--[^]*?(-->|$)/g, '')) >>> 0).toString(16);

export function documentComment(fractal: Fractal, flames: FlameSpan[]): string {
  const packed = btoa(strFromU8(packDocument(fractal), true)).replace(/.{1,96}/g, '\n$&');
  return `<!-- ${DOCUMENT_KEYWORD} ${flames.length} ${checksum([packed, ...flames.map(({ xml }) => xml)])}${packed}\n-->`;
}

const ownComment = ({ comments }: FlameSpan): string =>
  comments.find((comment) => comment.trimStart().startsWith(DOCUMENT_KEYWORD)) ?? '';

export const carriesDocument = (span: FlameSpan): boolean => ownComment(span) !== '';

/** The document before `spans[index]`, and how many flames it stands for, unless they have changed since. */
export function carriedDocument(spans: FlameSpan[], index: number): { count: number; read(): Fractal } | undefined {
  const [, count, sum, packed] = /^\s*\S+\s+(\d{1,3})\s+(\w+)\s([\w+/=\s]+)$/.exec(ownComment(spans[index])) ?? [];
  if (!packed || Number(count) < 1) return undefined;
  const flames = spans.slice(index, index + Number(count));
  if (sum !== checksum([packed, ...flames.map(({ xml }) => xml)])) return undefined;
  return { count: flames.length, read: () => readJson(inflateText(strToU8(atob(packed.replace(/\s/g, '')), true))) };
}
