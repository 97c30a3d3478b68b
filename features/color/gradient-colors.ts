import { formatColor, samplePalette } from '@/flame/color';
import type { Palette } from '@/flame/schema';

/** Evenly spaced `#rrggbb` colours, as a gradient bar or a slider's track takes them. */
export function gradientColors(palette: Palette, count = 32): string[] {
  const positions = Array.from({ length: count }, (_, index) => index / (count - 1));
  return samplePalette(palette, positions).map((rgba) => formatColor(rgba.slice(0, 3)));
}
