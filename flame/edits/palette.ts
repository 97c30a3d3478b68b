import { formatColor, parseColor, samplePalette } from '../color';
import { hsvToRgb, rgbToHsv } from '../hsv';
import { Refusal } from '../refusal';
import { clamp, LIMITS, paletteSchema, type Fractal, type Layer, type Palette } from '../schema';
import { checked } from './checked';
import { updateLayer } from './layers';
import { inserted, replaced, without } from './lists';

type Stop = Palette['stops'][number];

export const paletteOf = (fractal: Fractal, layer: Layer): Palette => layer.palette ?? fractal.palette;

/** Edits the palette that the layer draws with: its own, or else the fractal's. */
export function updatePalette(fractal: Fractal, layerId: string, edit: (palette: Palette) => Palette): Fractal {
  const own = fractal.layers.find(({ id }) => id === layerId)?.palette;
  const palette = checked(paletteSchema, edit(own ?? fractal.palette));
  return own ? updateLayer(fractal, layerId, (layer) => ({ ...layer, palette })) : { ...fractal, palette };
}

export const colorAt = (palette: Palette, pos: number): string => formatColor(samplePalette(palette, [pos])[0]);

/** The index that a stop added at this position gets. */
export const stopIndexAt = (stops: readonly Stop[], pos: number): number =>
  stops.filter((stop) => stop.pos <= pos).length;

function withStop(palette: Palette, stops: readonly Stop[], stop: Stop): Palette {
  return { ...palette, stops: inserted(stops, stopIndexAt(stops, stop.pos), stop) };
}

function stopAt({ stops }: Palette, index: number): Stop {
  if (!stops[index]) throw new Refusal('That colour stop no longer exists.');
  return stops[index];
}

/** The new stop has the colour that is already there. */
export function addStop(palette: Palette, position: number): Palette {
  const { max } = LIMITS.paletteStops;
  if (palette.stops.length >= max) throw new Refusal(`A gradient holds at most ${max} stops.`);
  const pos = clamp(position, LIMITS.unit);
  return withStop(palette, palette.stops, { pos, rgba: colorAt(palette, pos) });
}

/** A stop may pass its neighbours. */
export function moveStop(palette: Palette, index: number, position: number): Palette {
  const stop = { ...stopAt(palette, index), pos: clamp(position, LIMITS.unit) };
  return stop.pos === palette.stops[index].pos ? palette : withStop(palette, without(palette.stops, index), stop);
}

/** Takes `#rrggbb` or `#rrggbbaa`. */
export function recolorStop(palette: Palette, index: number, color: string): Palette {
  const stop = { ...stopAt(palette, index), rgba: color.length === 7 ? `${color}ff` : color };
  return { ...palette, stops: replaced(palette.stops, index, stop) };
}

export function deleteStop(palette: Palette, index: number): Palette {
  stopAt(palette, index);
  const { min } = LIMITS.paletteStops;
  if (palette.stops.length <= min) throw new Refusal(`A gradient needs at least ${min} stops.`);
  return { ...palette, stops: without(palette.stops, index) };
}

export function reversePalette(palette: Palette): Palette {
  const { stops, mode } = palette;
  // A step's colour starts at its stop, so in reverse it starts where it used to end.
  const start = (index: number): number => (mode === 'smooth' ? stops[index].pos : (stops[index + 1]?.pos ?? 1));
  return { ...palette, stops: stops.map(({ rgba }, index) => ({ pos: 1 - start(index), rgba })).reverse() };
}

/** Slides the colours towards 1 by a share of the gradient's length. Those that leave come back in at 0. */
export function rotatePalette(palette: Palette, share: number): Palette {
  const shift = share - Math.floor(share);
  if (shift === 0 || shift === 1) return palette;
  const cut = 1 - shift;
  const { stops } = palette;
  const atCut = colorAt(palette, cut);
  const slid = (part: Stop[], by: number): Stop[] => part.map(({ pos, rgba }) => ({ pos: pos + by, rgba }));
  const rotated = withoutIdleStops(palette.mode, [
    { pos: 0, rgba: atCut },
    ...slid(stops.slice(stopIndexAt(stops, cut)), -cut).map((stop) => ({ ...stop, pos: Math.min(stop.pos, shift) })),
    { pos: shift, rgba: stops[stops.length - 1].rgba },
    { pos: shift, rgba: stops[0].rgba },
    ...slid(stops.slice(0, stopIndexAt(stops, cut)), shift).map((stop) => ({ ...stop, pos: Math.min(stop.pos, 1) })),
    { pos: 1, rgba: atCut },
  ]);
  return rotated.length <= LIMITS.paletteStops.max ? { ...palette, stops: rotated } : resampled(palette, cut);
}

/** Drops the inner stops that change no colour, so that rotating again and again does not pile them up. */
function withoutIdleStops(mode: Palette['mode'], stops: Stop[]): Stop[] {
  const kept = [stops[0]];
  stops.slice(1, -1).forEach((stop, index) => {
    const [before, after] = [kept[kept.length - 1], stops[index + 2]];
    const [expected] = samplePalette({ mode, stops: [before, after] }, [stop.pos]);
    const idle = parseColor(stop.rgba).every((channel, i) => Math.abs(channel - expected[i]) <= 1);
    const startsJump = mode === 'smooth' && after.pos === stop.pos && after.rgba !== stop.rgba;
    const repeats = before.pos === stop.pos && before.rgba === stop.rgba;
    if (!repeats && (!idle || startsJump)) kept.push(stop);
  });
  return [...kept, stops[stops.length - 1]];
}

/** The palette at the most stops that it may have, read round from `start`. */
function resampled(palette: Palette, start: number): Palette {
  const count = LIMITS.paletteStops.max;
  const stepped = palette.mode === 'stepped';
  const stops = Array.from({ length: count }, (_, index) => {
    const pos = index / (stepped ? count : count - 1);
    return { pos, rgba: colorAt(palette, (start + pos + (stepped ? 0.5 / count : 0)) % 1) };
  });
  return { ...palette, stops };
}

export function shiftHue(palette: Palette, degrees: number): Palette {
  const shifted = ({ pos, rgba }: Stop): Stop => {
    const channels = parseColor(rgba);
    const [hue, saturation, value] = rgbToHsv(channels);
    return { pos, rgba: formatColor([...hsvToRgb([hue + degrees, saturation, value]), channels[3]]) };
  };
  return { ...palette, stops: palette.stops.map(shifted) };
}
