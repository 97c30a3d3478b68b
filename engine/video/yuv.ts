import type { Size } from '@/flame/camera';

/** BT.709 in limited range, which players assume of HD video, with the PNG's own sRGB curve. */
export const COLOR_SPACE = {
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
  matrix: 'bt709',
  fullRange: false,
} as const satisfies VideoColorSpaceInit;

const [RED, BLUE] = [0.2126, 0.0722];
const GREEN = 1 - RED - BLUE;
const fixed = (scale: number, weights: number[]): number[] => weights.map((w) => Math.round((w * scale * 65536) / 255));
const [YR, YG, YB] = fixed(219, [RED, GREEN, BLUE]);
const [UR, UG, UB] = fixed(112 / (1 - BLUE), [-RED, -GREEN, 1 - BLUE]);
const [VR, VG, VB] = fixed(112 / (1 - RED), [1 - RED, -GREEN, -BLUE]);

const luma = (pixel: number): number =>
  (YR * (pixel & 255) + YG * ((pixel >> 8) & 255) + YB * ((pixel >> 16) & 255) + 0x108000) >> 16;

/**
 * Opaque RGBA of even width and height, as I420 planes. Browsers would convert too, but each with a matrix of its
 * own choosing, which the file then does not always name.
 */
export function toI420({ pixels, width, height }: Size & { pixels: Uint8Array }, planes: Uint8Array): void {
  const area = width * height;
  const source = new Int32Array(pixels.buffer, pixels.byteOffset, area);
  let chroma = area;
  for (let row = 0; row < area; row += 2 * width) {
    for (let top = row; top < row + width; top += 2, chroma++) {
      const bottom = top + width;
      const a = source[top];
      const b = source[top + 1];
      const c = source[bottom];
      const d = source[bottom + 1];
      planes[top] = luma(a);
      planes[top + 1] = luma(b);
      planes[bottom] = luma(c);
      planes[bottom + 1] = luma(d);
      // Red and blue are summed side by side in one word.
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      const red = redBlue & 0xffff;
      const blue = redBlue >> 16;
      planes[chroma] = (UR * red + UG * green + UB * blue + 0x2020000) >> 18;
      planes[chroma + (area >> 2)] = (VR * red + VG * green + VB * blue + 0x2020000) >> 18;
    }
  }
}
