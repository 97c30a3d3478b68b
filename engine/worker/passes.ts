import { toFlat, toSpatial } from '@/flame/matrix';
import type { Stage, Transform, Variation } from '@/flame/schema';
import { VARIATION_NAMES, VARIATIONS, type VariationDefinition } from '@/flame/variations';
import { FIRST_VARIATION_INDEX, MATRIX_MAP_INDEX } from '../kernels/layout';

/** One run of a map kernel over a transform's list. */
export interface Pass {
  kernel: number;
  fromOutput: boolean;
  toOutput: boolean;
  keep: boolean;
  numbers: number[];
}

/** A flat variation leaves z out of its result, whatever it is given. */
function isFlat({ formula, params }: VariationDefinition): boolean {
  const input = { x: 1, y: 1, z: 1, amount: 1, affine: { a: 1, b: 0, c: 0, d: 0, e: 1, f: 0 }, random: () => 0 };
  return formula(input, Object.fromEntries(Object.keys(params).map((key) => [key, 1]))).z === undefined;
}

/** What follows a transform's affine: pre variations, the sum of the main ones, post variations, the post affine. */
export function passesOf({ variations, affine, post }: Transform, spatial: boolean): Pass[] {
  const at = (stage: Stage): Variation[] => variations.filter((one) => one.stage === stage && one.amount !== 0);
  const pass = ({ name, amount, params, stage }: Variation, keep: boolean): Pass => ({
    kernel: FIRST_VARIATION_INDEX + VARIATION_NAMES.indexOf(name),
    fromOutput: stage === 'post',
    toOutput: stage !== 'pre',
    keep,
    numbers: [
      amount,
      ...toFlat(affine),
      ...Object.entries(VARIATIONS[name].params).map(([key, { initial }]) => params[key] ?? initial),
    ],
  });
  const inPlace = (stage: Stage): Pass[] => at(stage).map((one) => pass(one, VARIATIONS[one.name].displaces));

  const passes = inPlace('pre');
  const main = at('main');
  const beginsSum = spatial || main.length === 0;
  if (beginsSum) {
    const flatAmount = main.reduce((sum, { name, amount }) => sum + (isFlat(VARIATIONS[name]) ? amount : 0), 0);
    passes.push({
      kernel: MATRIX_MAP_INDEX.beginSum,
      fromOutput: false,
      toOutput: true,
      keep: false,
      numbers: [flatAmount],
    });
  }
  passes.push(...main.map((one, index) => pass(one, beginsSum || index > 0)), ...inPlace('post'));
  if (post) {
    const kernel = spatial ? MATRIX_MAP_INDEX.spatialMatrix : MATRIX_MAP_INDEX.flatMatrix;
    passes.push({ kernel, fromOutput: true, toOutput: true, keep: false, numbers: toSpatial(post) });
  }
  return passes;
}
