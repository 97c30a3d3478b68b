import { formatColor, samplePalette } from '../color';
import { LIMITS, type Palette } from '../schema';
import { mixLists } from './numbers';

const MOST_STOPS = LIMITS.paletteStops.max;
const EVEN_STEPS = Array.from({ length: MOST_STOPS }, (_, index) => index / MOST_STOPS);
const STEP_MIDDLES = EVEN_STEPS.map((position) => position + 0.5 / MOST_STOPS);

const hasHardEdge = ({ stops }: Palette): boolean => stops.some(({ pos }, i) => i > 0 && pos === stops[i - 1].pos);

const areEqual = (a: Palette, b: Palette): boolean =>
  a.mode === b.mode &&
  a.stops.length === b.stops.length &&
  a.stops.every(({ pos, rgba }, i) => pos === b.stops[i].pos && rgba === b.stops[i].rgba);

/** Mixes the colours at each position. The result has the stops of both where those describe it exactly. */
export function interpolatePalette(from: Palette, to: Palette, t: number): Palette {
  if (areEqual(from, to)) return from;
  const shared = [...new Set([...from.stops, ...to.stops].map(({ pos }) => pos))].sort((a, b) => a - b);
  const exact = from.mode === to.mode && shared.length <= MOST_STOPS && !hasHardEdge(from) && !hasHardEdge(to);
  const [fromColors, toColors] = [from, to].map((palette) => samplePalette(palette, exact ? shared : STEP_MIDDLES));
  return {
    mode: exact ? from.mode : 'stepped',
    stops: (exact ? shared : EVEN_STEPS).map((pos, i) => ({
      pos,
      rgba: formatColor(mixLists(fromColors[i], toColors[i], t)),
    })),
  };
}
