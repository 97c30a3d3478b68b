import { combine, mapColors, pack, unpack } from './channels';
import { int, ints, loadInts, spreadReal, storeInts, type Int, type Reals } from './intrinsics';
import { SETTINGS } from './layout';

/** A W3C compositing formula for premultiplied values from 0 to 255, with the two alphas from 0 to 1. */
type Formula = (source: Reals, backdrop: Reals, sourceAlpha: Reals, backdropAlpha: Reals) => Reals;

/** Blends `source` into `backdrop`, at the opacity in SETTINGS. */
const blendBy =
  (formula: Formula) =>
  (backdrop: Int, source: Int, bytes: Int): void => {
    const opacity = spreadReal(SETTINGS);
    for (let at = int(0); at < bytes; at += 16) {
      const [over, under] = [unpack(loadInts(source + at)), unpack(loadInts(backdrop + at))];
      const [overAlpha, underAlpha] = [(over.alpha * opacity) / 255, under.alpha / 255];
      storeInts(backdrop + at, pack(combine(over, under, (s, b) => formula(s * opacity, b, overAlpha, underAlpha))));
    }
  };

const sourceOver: Formula = (s, b, sa) => s + b * (1 - sa);

export const BLENDS = {
  normal: blendBy(sourceOver),
  add: blendBy((s, b) => s + b),
  screen: blendBy((s, b) => s + b - (s * b) / 255),
  multiply: blendBy((s, b, sa, ba) => s * (1 - ba) + b * (1 - sa) + (s * b) / 255),
};

/** Puts an opaque colour, given as RGBA bytes, under the pixels. */
export function underlay(pixels: Int, bytes: Int, color: Int): void {
  const under = unpack(ints(color));
  for (let at = int(0); at < bytes; at += 16) {
    const over = unpack(loadInts(pixels + at));
    storeInts(pixels + at, pack(combine(over, under, (s, b) => sourceOver(s, b, over.alpha / 255, 1))));
  }
}

export function unpremultiply(pixels: Int, bytes: Int): void {
  for (let at = int(0); at < bytes; at += 16) {
    const color = unpack(loadInts(pixels + at));
    const scale = 255 / Math.max(color.alpha, 1);
    storeInts(pixels + at, pack(mapColors(color, (value) => value * scale)));
  }
}
