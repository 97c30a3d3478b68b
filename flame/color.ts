import type { Palette } from './schema';

/** Red, green, blue and alpha, each from 0 to 255. */
export type Rgba = [number, number, number, number];

/** Reads `#rrggbb` or `#rrggbbaa`. */
export function parseColor(hex: string): Rgba {
  const channel = (index: number): number => parseInt(hex.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16);
  return [channel(0), channel(1), channel(2), channel(3)];
}

/** Writes one pair of hex digits for each channel given. */
export function formatColor(channels: readonly number[]): string {
  const pair = (value: number): string =>
    Math.round(Math.min(255, Math.max(0, value)))
      .toString(16)
      .padStart(2, '0');
  return `#${channels.map(pair).join('')}`;
}

/** The palette's colours at positions that do not decrease. Beyond the end stops, their colours hold. */
export function samplePalette({ stops, mode }: Palette, positions: readonly number[]): Rgba[] {
  const colors = stops.map(({ rgba }) => parseColor(rgba));
  let index = 0;
  return positions.map((position) => {
    while (index + 1 < stops.length && stops[index + 1].pos <= position) index++;
    const [from, to] = [colors[index], colors[index + 1]];
    if (mode === 'stepped' || !to || position <= stops[index].pos) return from;
    const t = (position - stops[index].pos) / (stops[index + 1].pos - stops[index].pos);
    const mix = (channel: number): number => from[channel] + (to[channel] - from[channel]) * t;
    return [mix(0), mix(1), mix(2), mix(3)];
  });
}
