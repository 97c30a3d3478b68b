import { newTransform } from '../defaults';
import { rotation, scaling, toDimension } from '../matrix';
import { Refusal } from '../refusal';
import { clamp, LIMITS, type Dimension, type Layer, type Transform } from '../schema';
import { dimensionOf } from './affine';
import { addTransforms } from './transforms';
import { findLinks } from './xaos';

export interface Symmetry {
  /** Copies around the origin; 1 means none. */
  folds: number;
  /** Left to right. */
  mirror: boolean;
}

/** The transforms that make a flame symmetric. They leave colour alone, and stay still in a loop. */
export function symmetryTransforms({ folds, mirror }: Symmetry, dimension: Dimension, weight: number): Transform[] {
  const { max } = LIMITS.transforms;
  if (!Number.isInteger(folds) || folds < 1 || folds > max) throw new Refusal(`Symmetry takes 1 to ${max} folds.`);
  const turns = Array.from({ length: folds - 1 }, (_, index) => rotation((360 * (index + 1)) / folds));
  return [...(mirror ? [scaling(-1, 1)] : []), ...turns].map((matrix) =>
    newTransform(dimension, { weight, colorSpeed: 0, rotates: false, affine: toDimension(matrix, dimension) }),
  );
}

/** Each added transform weighs as much as the old ones together, so that the copies are about equally bright. */
export function addSymmetry(layer: Layer, symmetry: Symmetry): Layer {
  const followers = findLinks(layer).map(({ to }) => to);
  const total = layer.transforms.reduce((sum, { weight }, index) => sum + (followers.includes(index) ? 0 : weight), 0);
  const added = (from: Layer, part: Symmetry, weight: number): Layer =>
    addTransforms(from, symmetryTransforms(part, dimensionOf(layer.placement), clamp(weight, LIMITS.weight)));
  const turned = added(layer, { ...symmetry, mirror: false }, total);
  return symmetry.mirror ? added(turned, { folds: 1, mirror: true }, total * symmetry.folds) : turned;
}
