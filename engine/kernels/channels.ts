import { loadFloats, shuffle, toInts, toReals, type Int, type Ints, type Reals } from './intrinsics';
import { BIN_BYTES } from './layout';

/** Four pixels, one in each lane. */
export interface Channels {
  red: Reals;
  green: Reals;
  blue: Reals;
  alpha: Reals;
}

/** From four consecutive bins. */
export function loadChannels(bins: Int): Channels {
  const bin = (index: number): Reals => loadFloats(bins + index * BIN_BYTES);
  const [a, b, c, d] = [bin(0), bin(1), bin(2), bin(3)];
  const [frontAB, frontCD] = [shuffle(a, b, 0, 4, 1, 5), shuffle(c, d, 0, 4, 1, 5)];
  const [backAB, backCD] = [shuffle(a, b, 2, 6, 3, 7), shuffle(c, d, 2, 6, 3, 7)];
  return {
    red: shuffle(frontAB, frontCD, 0, 1, 4, 5),
    green: shuffle(frontAB, frontCD, 2, 3, 6, 7),
    blue: shuffle(backAB, backCD, 0, 1, 4, 5),
    alpha: shuffle(backAB, backCD, 2, 3, 6, 7),
  };
}

/** From RGBA bytes to values from 0 to 255. */
export function unpack(pixels: Ints): Channels {
  const byte = (index: number): Reals => toReals((pixels >>> (8 * index)) & 255);
  return { red: byte(0), green: byte(1), blue: byte(2), alpha: byte(3) };
}

export function pack({ red, green, blue, alpha }: Channels): Ints {
  const byte = (value: Reals, index: number): Ints => toInts(Math.min(Math.max(0, value), 255)) << (8 * index);
  return byte(red, 0) | byte(green, 1) | byte(blue, 2) | byte(alpha, 3);
}

export const mapColors = ({ red, green, blue, alpha }: Channels, change: (value: Reals) => Reals): Channels => ({
  red: change(red),
  green: change(green),
  blue: change(blue),
  alpha,
});

export const combine = (a: Channels, b: Channels, join: (a: Reals, b: Reals) => Reals): Channels => ({
  red: join(a.red, b.red),
  green: join(a.green, b.green),
  blue: join(a.blue, b.blue),
  alpha: join(a.alpha, b.alpha),
});

export const brightest = ({ red, green, blue }: Channels): Reals => Math.max(red, green, blue);
