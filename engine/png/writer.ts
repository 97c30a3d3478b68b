import type { Size } from '@/flame/camera';
import { concatBytes } from '../bytes';
import type { PngBand } from './band';
import { pngChunk } from './chunk';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);
const EMPTY_LAST_BLOCK = [0x03, 0x00];
const COLOR_TYPE = { rgb: 2, rgba: 6 };
const ADLER_MODULUS = 65521;

const bigEndian = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

const PIXELS_PER_METRE = bigEndian(Math.round(300 / 0.0254));
const UNIT_IS_METRE = 1;

/** Says 300 dots an inch. Without it, programs assume 72 or 96, and print an A4 picture three or four times too large. */
export const PRINT_RESOLUTION = {
  type: 'pHYs',
  data: Uint8Array.from([...PIXELS_PER_METRE, ...PIXELS_PER_METRE, UNIT_IS_METRE]),
};

/** Frames bands, given from top to bottom, as one PNG file. */
export class PngWriter {
  private sum = 1;
  private sumOfSums = 0;

  start(
    { width, height }: Size,
    hasAlpha: boolean,
    extraChunks: { type: string; data: Uint8Array }[] = [],
  ): Uint8Array {
    const header = [...bigEndian(width), ...bigEndian(height), 8, hasAlpha ? COLOR_TYPE.rgba : COLOR_TYPE.rgb, 0, 0, 0];
    return concatBytes([
      SIGNATURE,
      pngChunk('IHDR', Uint8Array.from(header)),
      ...extraChunks.map(({ type, data }) => pngChunk(type, data)),
      pngChunk('IDAT', ZLIB_HEADER),
    ]);
  }

  add({ chunk, checksum, length }: PngBand): Uint8Array {
    // The band's Adler-32 began at 1; in the whole stream it begins at the sum so far.
    const head = this.sum - 1 + ADLER_MODULUS;
    this.sumOfSums = (this.sumOfSums + (checksum >>> 16) + head * length) % ADLER_MODULUS;
    this.sum = (head + (checksum & 0xffff)) % ADLER_MODULUS;
    return new Uint8Array(chunk);
  }

  end(): Uint8Array {
    const trailer = Uint8Array.from([...EMPTY_LAST_BLOCK, ...bigEndian((this.sumOfSums << 16) | this.sum)]);
    return concatBytes([pngChunk('IDAT', trailer), pngChunk('IEND', new Uint8Array(0))]);
  }
}
