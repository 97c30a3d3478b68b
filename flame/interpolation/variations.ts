import type { Variation } from '../schema';
import { variationNamed } from '../variations';
import { mix, mixFields } from './numbers';

export type Side = 'from' | 'to';

type Pair = Partial<Record<Side, Variation>>;

function paramsOf({ name, params }: Variation): Record<string, number> {
  const definitions = Object.entries(variationNamed(name).params);
  return Object.fromEntries(definitions.map(([key, { initial }]) => [key, params[key] ?? initial]));
}

const PROBES = [0.03, -0.4, 1.7];
const PROBE_AFFINE = { a: 1, b: 0, c: 0.5, d: 0, e: 1, f: 0.5 };

/** Whether it does nothing as its amount nears 0. One that replaces the point, or adds an offset of its own, does. */
function fadesByAmount(variation: Variation): boolean {
  if (variation.amount === 0) return true;
  const { formula, displaces } = variationNamed(variation.name);
  if (variation.stage !== 'main' && !displaces) return false;
  const params = paramsOf(variation);
  return PROBES.every((x) => {
    const point = formula({ x, y: 0.7 * x, z: 0, amount: 1e-9, affine: PROBE_AFFINE, random: () => 0.3 }, params);
    return !(Math.hypot(point.x, point.y) > 1e-4);
  });
}

function wholeParamsDiffer(from: Variation, to: Variation): boolean {
  const [a, b] = [paramsOf(from), paramsOf(to)];
  return Object.entries(variationNamed(from.name).params).some(([key, { whole }]) => whole && a[key] !== b[key]);
}

/** One with amount 0 is switched off, which for some is far from any other amount, so it matches only its like. */
const areAlike = (a: Variation, b: Variation): boolean =>
  a.name === b.name && a.stage === b.stage && (a.amount === 0) === (b.amount === 0);

/** Matches by name and stage, keeping each side's order within the stages where order matters. */
function pairUp(from: Variation[], to: Variation[]): Pair[] {
  const pairs: Pair[] = from.map((variation) => ({ from: variation }));
  const nextPlace = { pre: 0, main: 0, post: 0 };
  for (const variation of to) {
    const { stage } = variation;
    const first = stage === 'main' ? 0 : nextPlace[stage];
    let place = pairs.findIndex(
      (pair, index) => index >= first && !pair.to && pair.from && areAlike(pair.from, variation),
    );
    if (place < 0) pairs.splice((place = stage === 'main' ? pairs.length : first), 0, {});
    pairs[place].to = variation;
    nextPlace[stage] = place + 1;
  }
  return pairs;
}

/** Whether no path of numbers leads from one list to the other, so that the two sides must be cross-faded. */
export function variationsClash(from: Variation[], to: Variation[]): boolean {
  return pairUp(from, to).some((pair) =>
    pair.from && pair.to ? wholeParamsDiffer(pair.from, pair.to) : !fadesByAmount((pair.from ?? pair.to) as Variation),
  );
}

/** Amounts and parameters blend. What cannot blend is taken from `side`. */
export function interpolateVariations(from: Variation[], to: Variation[], t: number, side: Side): Variation[] {
  return pairUp(from, to).flatMap((pair) => {
    if (pair.from && pair.to) {
      const [a, b] = [paramsOf(pair.from), paramsOf(pair.to)];
      const params = mixFields(a, b, t, Object.keys(a));
      for (const [key, { whole }] of Object.entries(variationNamed(pair.from.name).params)) {
        if (whole) params[key] = (side === 'from' ? a : b)[key];
      }
      return { ...pair.from, amount: mix(pair.from.amount, pair.to.amount, t), params };
    }
    const lone = (pair.from ?? pair.to) as Variation;
    if (fadesByAmount(lone)) return { ...lone, amount: lone.amount * (pair.from ? 1 - t : t) };
    return pair[side] ?? [];
  });
}
