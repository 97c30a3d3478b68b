import { formatColor, parseColor } from '../color';
import { Refusal } from '../refusal';
import type { Palette } from '../schema';
import { SWATCHES } from './swatches';

export interface NamedPalette {
  name: string;
  palette: Palette;
}

/** A smooth palette through two or more `#rrggbb` or `#rrggbbaa` colours at even steps. */
export function evenPalette(colors: readonly string[]): Palette {
  const stops = colors.map((color, index) => ({
    pos: index / (colors.length - 1),
    rgba: formatColor(parseColor(color)),
  }));
  return { mode: 'smooth', stops };
}

export const PALETTES: readonly NamedPalette[] = Object.entries(SWATCHES).map(([name, colors]) => ({
  name,
  palette: evenPalette(colors.split(' ').map((digits) => `#${digits}`)),
}));

export function paletteNamed(name: string): Palette {
  const found = PALETTES.find((entry) => entry.name.toLowerCase() === name.toLowerCase());
  if (!found) throw new Refusal(`There is no palette called "${name}".`);
  return found.palette;
}
