import { brightest, combine, loadChannels, mapColors, pack, type Channels } from './channels';
import { int, laneBits, spreadFields, storeInts, type Int, type Reals } from './intrinsics';
import { BIN_BYTES, SETTINGS, TONE_SETTINGS } from './layout';

const WHITE = 255 / 256;

/** A colour past white keeps its hue and, as `power` grows, fades to white. At −1 it is left to clip. */
function limitHighlights(color: Channels, power: Reals): Channels {
  const excess = WHITE / brightest(color);
  const saturation = Math.pow(excess, power);
  return mapColors(color, (value) => {
    const atWhite = value * excess;
    const limited = power >= 0 ? WHITE - (WHITE - atWhite) * saturation : atWhite - power * (value - atWhite);
    return excess < 1 ? limited : value;
  });
}

/** From filtered log densities to premultiplied RGBA bytes, by flam3's gamma and vibrancy. */
export function toneMap(bins: Int, pixels: Int, length: Int): void {
  const { inverseGamma, threshold, thresholdSlope, vibrancy, highlightPower } = spreadFields(SETTINGS, TONE_SETTINGS);
  for (let index = int(0); index < length; index += 4) {
    const linear = loadChannels(bins + index * BIN_BYTES);
    const density = linear.alpha;
    const curved = Math.pow(density, inverseGamma);
    // Below the threshold the curve eases into a line, which keeps lone hits from turning into bright noise.
    const share = density / threshold;
    const coverage = density < threshold ? (1 - share) * density * thresholdSlope + share * curved : curved;
    const scale = density > 0 ? (vibrancy * coverage) / density : 0;

    let { red, green, blue } = mapColors(linear, (value) => value * scale);
    if (laneBits(Math.max(red, green, blue) > WHITE && highlightPower > -1)) {
      const limited = limitHighlights({ red, green, blue, alpha: 0 }, highlightPower);
      red = limited.red;
      green = limited.green;
      blue = limited.blue;
    }
    if (laneBits(vibrancy < 1)) {
      const muted = mapColors(linear, (value) => (1 - vibrancy) * Math.pow(value, inverseGamma));
      red += muted.red;
      green += muted.green;
      blue += muted.blue;
    }
    // No colour may exceed its alpha, or a transparent PNG could not hold it.
    const color = { red, green, blue, alpha: Math.max(coverage, red, green, blue) };
    storeInts(pixels + index * 4, pack(combine(color, color, (value) => Math.floor(256 * value))));
  }
}
