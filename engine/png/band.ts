import { buf as adler32 } from 'adler-32';
import { pngChunk } from './chunk';

/** Raw DEFLATE that ends in a sync flush, so that the results of several calls can follow one another. */
export type Deflate = (bytes: Uint8Array) => Uint8Array;

/** Some rows of a PNG, compressed without the rows before, so that workers can take a band each. */
export interface PngBand {
  /** A whole IDAT chunk. */
  chunk: ArrayBuffer;
  /** Adler-32 and length of the filtered rows. */
  checksum: number;
  length: number;
}

const FILTER = { sub: 1, average: 3 };
const [LOW_BITS, HIGH_BITS] = [0x7f7f7f7f, 0x80808080 | 0];

/** Kept between bands: garbage of this size would pile up faster than it is collected. */
let rows = new DataView(new ArrayBuffer(0));

/** Predicts each pixel by the mean of its left and upper neighbours, which suits a flame's fine noise best. */
function filterRows(rgba: Uint8Array, width: number, channels: number): Uint8Array {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const length = pixels.length * channels + pixels.length / width;
  // An RGB pixel is written as four bytes too, and the next one overwrites the fourth.
  if (rows.byteLength <= length) rows = new DataView(new ArrayBuffer(length + 1));
  const out = rows;
  for (let start = 0, end = 0; start < pixels.length; start += width) {
    out.setUint8(end++, start === 0 ? FILTER.sub : FILTER.average);
    for (let at = start, left = 0; at < start + width; at++, end += channels) {
      const pixel = pixels[at];
      const up = start === 0 ? left : pixels[at - width];
      // Four bytes at a time: their means rounded down, then their differences modulo 256.
      const mean = ((left & up) + (((left ^ up) >>> 1) & LOW_BITS)) | 0;
      out.setInt32(end, ((pixel | HIGH_BITS) - (mean & LOW_BITS)) ^ ((pixel ^ ~mean) & HIGH_BITS), true);
      left = pixel;
    }
  }
  return new Uint8Array(out.buffer, 0, length);
}

export function encodeBand(rgba: Uint8Array, width: number, hasAlpha: boolean, deflate: Deflate): PngBand {
  const filtered = filterRows(rgba, width, hasAlpha ? 4 : 3);
  return {
    chunk: pngChunk('IDAT', deflate(filtered)).buffer,
    checksum: adler32(filtered) >>> 0,
    length: filtered.length,
  };
}
