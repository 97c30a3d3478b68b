/** What a flame does with z, which older programs treat differently from this app. */
import { newVariation } from '../../defaults';
import { allTransforms } from '../../edits/transforms';
import { toFlat, toSpatial, type Matrix } from '../../matrix';
import { clamp, LIMITS, type Layer, type Variation } from '../../schema';
import { variationNamed } from '../../variations';

export const isFlatMatrix = (matrix: Matrix): boolean =>
  toSpatial(toFlat(matrix)).every((value, index) => value === toSpatial(matrix)[index]);

export const hasFlatMatrices = (layer: Layer): boolean =>
  allTransforms(layer).every(({ affine, post }) => isFlatMatrix(affine) && (!post || isFlatMatrix(post)));

export const readsDepth = (layer: Layer): boolean =>
  allTransforms(layer).some(({ variations }) => variations.some(({ name }) => variationNamed(name).readsDepth));

function isFlatVariation({ name, params }: Variation): boolean {
  const affine = { a: 1, b: 0, c: 0, d: 0, e: 1, f: 0 };
  return (
    variationNamed(name).formula({ x: 1, y: 1, z: 1, amount: 1, affine, random: () => 0.5 }, params).z === undefined
  );
}

/** Takes back the z that flat variations pass on here, for a flame from a program in which they do not. */
export function withoutCarriedDepth(variations: Variation[]): Variation[] {
  if (variations.some(({ name }) => name === 'flatten')) return variations;
  if (variations.every(isFlatVariation)) return [...variations, newVariation('flatten')];
  const carriers = variations.filter((variation) => variation.stage === 'main' && isFlatVariation(variation));
  const carried = carriers.reduce((sum, { amount }) => sum + amount, 0);
  if (carried === 0) return variations;
  const own = variations.find(({ name, stage }) => name === 'zscale' && stage === 'main');
  const amount = clamp((own?.amount ?? 0) - carried, LIMITS.number);
  return [...variations.filter((variation) => variation !== own), newVariation('zscale', amount)];
}
