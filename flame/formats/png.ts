import CRC32 from 'crc-32';
import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from '../refusal';
import type { Fractal } from '../schema';
import { DOCUMENT_KEYWORD, inflateText, packDocument } from './document';
import { PNG_START_BYTES } from './file-source';

const SIGNATURE_LENGTH = 8;
/** flam3 and Fractorium store their .flame text under these. */
const FLAME_KEYWORDS = ['flam3_genome', 'ember_genome'];
const NO_FRACTAL = 'This PNG holds no fractal. It was left out, or removed by an app that saved the picture again.';

/** Belongs before the pixels, so that a reader needs only the start of a large file. */
export function documentChunk(fractal: Fractal): { type: string; data: Uint8Array } {
  // Compressed, by method 0, with no language and no translated keyword.
  const head = strToU8(`${DOCUMENT_KEYWORD}\0\x01\0\0\0`);
  const packed = packDocument(fractal);
  const data = new Uint8Array(head.length + packed.length);
  data.set(head);
  data.set(packed, head.length);
  return { type: 'iTXt', data };
}

/** Picture editors that keep a text chunk may write it again as any of the three types. */
function chunkText(type: string, body: Uint8Array): string {
  if (type === 'zTXt') return inflateText(body.subarray(1));
  if (type === 'tEXt') return strFromU8(body);
  const text = body.subarray(body.indexOf(0, body.indexOf(0, 2) + 1) + 1);
  return body[0] ? inflateText(text) : strFromU8(text);
}

/** The JSON or .flame text that a PNG carries. */
export function textInPng(png: Uint8Array): string {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  for (let at = SIGNATURE_LENGTH; at + 12 <= png.length;) {
    const end = at + 8 + view.getUint32(at);
    if (end + 4 > png.length) break;
    const type = strFromU8(png.subarray(at + 4, at + 8), true);
    if (type === 'IEND') throw new Refusal(NO_FRACTAL);
    if (['iTXt', 'zTXt', 'tEXt'].includes(type)) {
      const [keyword] = strFromU8(png.subarray(at + 8, Math.min(end, at + 88)), true).split('\0');
      if (keyword === DOCUMENT_KEYWORD || FLAME_KEYWORDS.includes(keyword)) {
        if (CRC32.buf(png.subarray(at + 4, end)) !== view.getInt32(end))
          throw new Refusal('The fractal inside it is damaged.');
        return chunkText(type, png.subarray(at + 9 + keyword.length, end));
      }
    }
    at = end + 4;
  }
  throw new Refusal(png.length < PNG_START_BYTES ? 'This PNG is cut short.' : NO_FRACTAL);
}
