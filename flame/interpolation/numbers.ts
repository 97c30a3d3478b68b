import { clamp } from '../schema';

/** Exactly `from` when the two are equal, so that a value that does not change never flickers. */
export const mix = (from: number, to: number, t: number): number => from + (to - from) * t;

export const mixLists = (from: readonly number[], to: readonly number[], t: number): number[] =>
  from.map((value, index) => mix(value, to[index], t));

/** Equal ratios in equal times, which is how zoom and distance are seen. Both values are above 0. */
export const mixGeometric = (from: number, to: number, t: number): number => from * (to / from) ** t;

/** The short way round. */
export function mixDegrees(from: number, to: number, t: number): number {
  const turn = (to - from) % 360;
  return from + (Math.abs(turn) > 180 ? turn - 360 * Math.sign(turn) : turn) * t;
}

export const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

const COMPARABLE_TOTALS = { min: 1 / 3, max: 3 };

/**
 * Mixes relative weights. Where one side's total dwarfs the other's, a plain mix would hand it every share within the
 * first frames, so the excess is taken out and put back geometrically.
 */
export function mixShares(from: readonly number[], to: readonly number[], t: number): number[] {
  const ratio = sum(to) / sum(from);
  const excess = ratio > 0 && ratio < Infinity ? ratio / clamp(ratio, COMPARABLE_TOTALS) : 1;
  return from.map((value, index) => mix(value, to[index] / excess, t) * excess ** t);
}

/** Mixes the named numeric fields. */
export function mixFields<Key extends string>(
  from: Record<NoInfer<Key>, number>,
  to: Record<NoInfer<Key>, number>,
  t: number,
  keys: readonly Key[],
): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, mix(from[key], to[key], t)])) as Record<Key, number>;
}
