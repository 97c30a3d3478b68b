import { Machine } from '@/engine/machine';
import { nodePlatform } from '@/engine/hosts/node/platform';
import { aliasTable } from '@/engine/worker/alias-table';
import { Walker } from '@/engine/worker/walker';
import { newTransform, newVariation } from '@/flame/defaults';
import { seededRandom } from '@/flame/seeded-random';
import { VARIATION_NAMES, VARIATIONS } from '@/flame/variations';
import fc from 'fast-check';
import { BUILD_FOLDER } from '../support/engine';

const platform = nodePlatform(BUILD_FOLDER);
let wasm, javascript;
beforeAll(async () => {
  wasm = new Walker(new Machine({ wasm: await platform.compileWasmKernels() }));
  javascript = new Walker(new Machine({ javascript: platform.javascriptKernels() }));
});

/** Where the compiled variation sends a point. The view adds z/2 to x, so that depth is checked too. */
function compiled(walker, variation, [x, y, z]) {
  const transform = newTransform('3D', { affine: [0, 0, 0, x, 0, 0, 0, y, 0, 0, 0, z], variations: [variation] });
  const walk = {
    transforms: [transform],
    finalTransform: null,
    spatial: true,
    view: [1, 0, 0.5, 0, 0, 1, 0, 0, 0, 0, 0, 1],
  };
  const inking = { colors: 256, transforms: [{ row: 0, chance: 1 }] };
  return [...walker.trace({ walk, inking, records: 1, seeds: [7] }, 1)];
}

const isNear = (actual, expected, tolerance) =>
  actual.length === expected.length &&
  actual.every((value, i) => Math.abs(value - expected[i]) <= tolerance * (1 + Math.abs(expected[i])));

describe.each(VARIATION_NAMES)('%s', (name) => {
  const random = seededRandom(VARIATION_NAMES.indexOf(name));
  const points = Array.from({ length: 6 }, () => [0, 0, 0].map(() => random.between(-1.5, 1.5)));
  const variation = { ...newVariation(name, 0.8), stage: 'main' };

  test('compiles to what its source computes, in both back ends', () => {
    for (const point of points) {
      const [x, y, z] = point;
      let usesRandom = false;
      const input = {
        x,
        y,
        z,
        amount: 0.8,
        affine: { a: 0, b: 0, c: x, d: 0, e: 0, f: y },
        random: () => Number((usesRandom = true)) / 2,
      };
      const result = VARIATIONS[name].formula(input, variation.params);
      const precise = compiled(javascript, variation, point);
      const expected = [result.x + (result.z ?? 0.8 * z) / 2, result.y];
      if (!usesRandom && expected.every(Number.isFinite))
        expect(isNear(precise.slice(0, 2), expected, 1e-6)).toBe(true);
      // The back ends draw the same random numbers.
      const fast = compiled(wasm, variation, point);
      if (!isNear(fast, precise, 2e-4)) expect(fast).toEqual(precise);
    }
  });
});

test('an alias table gives each index exactly its weight', () => {
  const weights = fc.array(fc.oneof(fc.constant(0), fc.double({ min: 1e-9, max: 1e3, noNaN: true })), {
    minLength: 1,
    maxLength: 32,
  });
  fc.assert(
    fc.property(
      weights.filter((list) => list.some(Boolean)),
      (list) => {
        const chances = Array(32).fill(0);
        aliasTable(list, 32).forEach(({ share, alias }, index) => {
          chances[index] += Math.min(share, 1) / 32;
          chances[alias] += (1 - Math.min(share, 1)) / 32;
        });
        const total = list.reduce((sum, weight) => sum + weight);
        chances.forEach((chance, index) => expect(chance).toBeCloseTo((list[index] ?? 0) / total, 12));
      },
    ),
    { seed: 1 },
  );
});
