import { newTransform, newVariation } from '../defaults';
import { multiply, radians, rotation, scaling, translation } from '../matrix';
import type { Transform, Variation } from '../schema';
import type { Random } from '../seeded-random';

export const GOLDEN_ANGLE = 137.507764;

/** Scales, turns, then moves. */
export const similarity = (scale: number, degrees = 0, x = 0, y = 0): number[] =>
  multiply(translation(x, y), multiply(rotation(degrees), scaling(scale)));

/** The matrices' product: the last one acts first. */
export const product = (...matrices: number[][]): number[] => matrices.reduce((outer, inner) => multiply(outer, inner));

export const polar = (length: number, degrees: number): [number, number] => [
  length * Math.cos(radians(degrees)),
  length * Math.sin(radians(degrees)),
];

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const eitherSign = (random: Random): number => random.pick([-1, 1]);

/** Linear, unless variations are given. */
export const transform = (fields: Partial<Transform>, ...variations: Variation[]): Transform =>
  newTransform('2D', { ...fields, ...(variations.length > 0 && { variations }) });

export const final = (fields: Partial<Transform>, ...variations: Variation[]): Transform =>
  transform({ colorSpeed: 0, rotates: false, ...fields }, ...variations);

export const afterwards = (variation: Variation): Variation => ({ ...variation, stage: 'post' });

export const julian = (amount: number, power: number, dist = 1): Variation =>
  newVariation('julian', amount, { power, dist });

/** The Möbius map that keeps the unit disc and moves its centre to x, y. */
export const discShift = (x: number, y: number): Variation =>
  newVariation('mobius', 1, { re_a: 1, im_a: 0, re_b: x, im_b: y, re_c: x, im_c: -y, re_d: 1, im_d: 0 });

/** A disc with a bright rim, whatever point comes in. */
export const pearl = (radius: number, random: Random): Variation[] => [
  newVariation('pre_blur', random.between(2, 5)),
  newVariation('bubble', radius),
];

/** Fills a circle: with a pearl, a rosette, or a glass bead that mirrors the whole flame. */
export function jewel(radius: number, random: Random, fields: Partial<Transform>): Transform {
  const [affine, variations] = random.pick<[number[], Variation[]]>([
    [scaling(0), pearl(radius, random)],
    [scaling(random.between(2, 4)), [newVariation('hemisphere', radius)]],
    [scaling(random.between(1.5, 3)), [newVariation('pre_blur', 0.15), newVariation('bubble', radius)]],
    [
      scaling(0),
      [newVariation('pre_blur'), newVariation('flower', radius, { petals: 2 * random.whole(2, 5), holes: 0 })],
    ],
  ]);
  return transform({ colorSpeed: 0.9, rotates: false, affine, ...fields }, ...variations);
}

/** Wraps a pattern that fills the plane onto a ball. `reach` is how much of the plane its face shows. */
export const globe = (reach: number): Transform => final({ affine: scaling(1 / reach) }, newVariation('hemisphere'));

/**
 * Repeats the flame round the unit circle, keeping its angles. After `affine`, x points outwards and neighbours lie
 * 2π apart in y.
 */
export const wreath = (copies: number, affine: number[]): Transform =>
  final({ affine }, newVariation('exp'), afterwards(julian(1, copies)));

/** The two ends of the palette, in either order. */
export function colorEnds(random: Random): [number, number] {
  const [low, high] = [random.between(0, 0.12), random.between(0.88, 1)];
  return random.chance(0.5) ? [low, high] : [high, low];
}
