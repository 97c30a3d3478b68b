import { formatColor, samplePalette } from '../color';
import { LIMITS, type Palette } from '../schema';
import type { Report } from './report';

/** How many colours a flam3 palette has. Entry i lies at i / 256. */
export const PALETTE_ENTRIES = 256;
/** The longest list of colours that is read from a file. */
export const MOST_COLORS = 65_536;

/** A palette read at each of flam3's entries. A step is read in its middle. */
export function paletteEntries(palette: Palette): number[][] {
  const offset = palette.mode === 'stepped' ? 0.5 : 0;
  return samplePalette(
    palette,
    Array.from({ length: PALETTE_ENTRIES }, (_, i) => (i + offset) / PALETTE_ENTRIES),
  );
}

/** Takes RGB or RGBA. */
export const stopAt = (pos: number, [red, green, blue, alpha = 255]: readonly number[]): Palette['stops'][number] => ({
  pos,
  rgba: formatColor([red, green, blue, alpha]),
});

export const evenStops = (colors: readonly number[][]): Palette['stops'] =>
  colors.map((color, index) => stopAt(index / colors.length, color));

/** Brings a palette of one stop or more to a number that a document can hold. */
export function fittedPalette(palette: Palette, report: Report): Palette {
  const { stops } = palette;
  if (stops.length === 1) return { ...palette, stops: [0, 1].map((pos) => ({ ...stops[0], pos })) };
  if (stops.length <= LIMITS.paletteStops.max) return palette;
  report.add('clamped', `A palette of ${stops.length} colours was resampled to ${PALETTE_ENTRIES}`);
  return { ...palette, stops: evenStops(paletteEntries(palette)) };
}
