import fc from 'fast-check';
import { planeToPixels } from '@/flame/camera';
import { samplePalette } from '@/flame/color';
import { blankFractal, newFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { convertTo3D } from '@/flame/edits';
import {
  interpolate,
  interpolateAlike,
  interpolateDocument,
  interpolateMatrix,
  interpolatePalette,
} from '@/flame/interpolation';
import { applyFlat, flatDeterminant, identity, multiply, rotation, scaling, toSpatial } from '@/flame/matrix';
import { PALETTES } from '@/flame/palettes';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord } from '@/flame/schema';
import { editRuns, toEdit } from '../support/random-edits';

const SEEDED = { seed: 11, numRuns: 200 };
const near = (values, digits = 6) => values.map((value) => expect.closeTo(value, digits));
const steps = (count) => Array.from({ length: count + 1 }, (_, index) => index / count);
const distance = (a, b) => Math.hypot(...a.map((value, i) => value - b[i]));

const entry = fc.oneof(
  fc.constantFrom(0, 1, -1),
  fc.integer({ min: -200, max: 200 }).map((n) => n / 100),
);
const matrixOf = (length) => fc.array(entry, { minLength: length, maxLength: length });
const matrixPairs = fc.constantFrom(6, 12).chain((length) => fc.tuple(matrixOf(length), matrixOf(length)));
const share = fc.integer({ min: 1, max: 99 }).map((n) => n / 100);

function determinant(matrix) {
  const [a, b, c, , d, e, f, , g, h, i] = toSpatial(matrix);
  return a * e * i + b * f * g + c * d * h - c * e * g - b * d * i - a * f * h;
}

function largestFlatStretch([a, b, , d, e]) {
  return (Math.hypot(a + e, d - b) + Math.hypot(a - e, d + b)) / 2;
}

describe('matrices', () => {
  const aboutX = (degrees) => {
    const [cos, , , sin] = rotation(degrees);
    return [1, 0, 0, 0, 0, cos, -sin, 0, 0, sin, cos, 0];
  };

  test.each([
    ['a quarter turn', rotation(0), rotation(90), rotation(45)],
    ['across 180°', rotation(170), rotation(-150), rotation(190)],
    ['a turn with growth', scaling(0.2), multiply(rotation(60), scaling(0.6)), multiply(rotation(30), scaling(0.4))],
    ['two mirrors', scaling(1, -1), [0, 1, 0, 1, 0, 0], multiply(rotation(45), scaling(1, -1))],
    ['into a mirror', rotation(30), multiply(rotation(30), scaling(-1, 1)), multiply(rotation(30), scaling(0, 1))],
    ['from nothing', scaling(0), rotation(120), multiply(rotation(120), scaling(0.5))],
    ['offsets', [1, 0, 2, 0, 1, 0], [0, -1, 4, 1, 0, -2], [...rotation(45).with(2, 3).with(5, -1)]],
    ['a turn about x', aboutX(160), aboutX(-140), aboutX(190)],
  ])('halfway through %s', (_, from, to, expected) => {
    expect(interpolateMatrix(from, to, 0.5)).toEqual(near(expected));
  });

  test.each([
    ['2D', identity('2D'), rotation(180)],
    ['3D', identity('3D'), aboutX(180)],
  ])('a half turn in %s keeps its size', (_, from, to) => {
    for (const t of steps(8)) expect(determinant(interpolateMatrix(from, to, t))).toBeCloseTo(1, 6);
  });

  test('the path starts and ends at the two matrices, and has no jump', () => {
    fc.assert(
      fc.property(matrixPairs, ([from, to]) => {
        const path = steps(20).map((t) => interpolateMatrix(from, to, t));
        expect(path[0]).toEqual(near(from));
        expect(path[20]).toEqual(near(to));
        const size = Math.hypot(...from) + Math.hypot(...to);
        path.slice(1).forEach((matrix, i) => expect(distance(matrix, path[i])).toBeLessThanOrEqual(size / 4));
      }),
      SEEDED,
    );
  });

  test('matrices of one handedness never go flat on the way', () => {
    fc.assert(
      fc.property(matrixPairs, share, ([from, to], t) => {
        const [a, b] = [determinant(from), determinant(to)];
        fc.pre(a * b > 1e-6);
        const between = determinant(interpolateMatrix(from, to, t)) * Math.sign(a);
        expect(between).toBeGreaterThan(Math.min(Math.abs(a), Math.abs(b)) * 0.999);
      }),
      SEEDED,
    );
  });

  test('a contraction stays one', () => {
    fc.assert(
      fc.property(matrixOf(6), matrixOf(6), share, (from, to, t) => {
        const limit = Math.max(largestFlatStretch(from), largestFlatStretch(to));
        expect(largestFlatStretch(interpolateMatrix(from, to, t))).toBeLessThan(limit + 1e-9);
      }),
      SEEDED,
    );
  });

  test('a reflection is crossed once, as a line and never as a point', () => {
    fc.assert(
      fc.property(matrixOf(6), matrixOf(6), (from, to) => {
        fc.pre(flatDeterminant(from) > 0.05 && flatDeterminant(to) < -0.05);
        const path = steps(41).map((t) => interpolateMatrix(from, to, t));
        const flips = path.slice(1).filter((matrix, i) => flatDeterminant(matrix) > 0 !== flatDeterminant(path[i]) > 0);
        expect(flips).toHaveLength(1);
        expect(Math.min(...path.map(largestFlatStretch))).toBeGreaterThan(0.01);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});

describe('fractals', () => {
  const fractalOf = (...layers) => newFractal({ layers });
  const layerOf = (transforms, fields = {}) =>
    newLayer('2D', { transforms: transforms.map((transform) => newTransform('2D', transform)), ...fields });
  const halfway = (from, to) => interpolate(fractalOf(from), fractalOf(to), 0.5).layers;

  function edited(start, run) {
    return run.reduce((fractal, step) => {
      try {
        return toEdit(step)(fractal);
      } catch (error) {
        if (error instanceof Refusal) return fractal;
        throw error;
      }
    }, start);
  }
  const fractals = fc
    .tuple(fc.constantFrom(blankFractal(), convertTo3D(blankFractal())), editRuns)
    .map(([start, run]) => edited(start, run));

  test('any two give exact ends, a valid document between, and the same parts at every moment', () => {
    const partsOf = ({ layers }) => layers.map(({ id, transforms }) => [id, transforms.map((t) => t.id)]);
    fc.assert(
      fc.property(fractals, fractals, share, (from, to, t) => {
        expect(interpolate(from, to, 0)).toBe(from);
        expect(interpolate(from, to, 1)).toBe(to);
        parseRecord(fractalSchema, interpolateDocument(from, to, t));
        const [start, between, end] = interpolateAlike(from, to, [0, t, 1]).map(partsOf);
        expect([start, end]).toEqual([between, between]);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  test('between identical keyframes not one number moves', () => {
    fc.assert(
      fc.property(fractals, share, (fractal, t) => {
        const copy = JSON.parse(JSON.stringify(fractal));
        expect(JSON.parse(JSON.stringify(interpolate(fractal, copy, t)))).toEqual(copy);
      }),
      { ...SEEDED, numRuns: 30 },
    );
  });

  test('a missing transform is padded with weight 0, and xaos with ones', () => {
    const [{ transforms }] = halfway(layerOf([{ weight: 1 }]), layerOf([{ weight: 1, xaos: [0, 2] }, { weight: 0.6 }]));
    expect(transforms.map(({ weight }) => weight)).toEqual([1, 0.3]);
    expect(transforms[0].xaos).toEqual([0.5, 1.5]);
  });

  test('weights on very different scales still change share gradually', () => {
    const [{ transforms }] = halfway(
      layerOf([{ weight: 1 }, { weight: 0.01 }]),
      layerOf([{ weight: 5 }, { weight: 500 }]),
    );
    expect(transforms[1].weight / transforms[0].weight).toBeLessThan(3);
  });

  test('a missing final is the identity', () => {
    const final = newTransform('2D', { affine: rotation(90), variations: [newVariation('spherical')] });
    const [{ finalTransform }] = halfway(layerOf([{}]), layerOf([{}], { finalTransform: final }));
    expect(finalTransform).toMatchObject({
      affine: near(rotation(45)),
      colorSpeed: 0.25,
      variations: [
        { name: 'linear', amount: 0.5 },
        { name: 'spherical', amount: 0.5 },
      ],
    });
  });

  test('a missing or hidden layer fades in by opacity', () => {
    const [base, extra] = [layerOf([{}]), layerOf([{ color: 0.3 }], { opacity: 0.8 })];
    for (const from of [fractalOf(base), fractalOf(base, { ...extra, visible: false })]) {
      expect(interpolate(from, fractalOf(base, extra), 0.25).layers).toEqual([base, { ...extra, opacity: 0.2 }]);
    }
  });

  const withVariation = (variation) =>
    layerOf([
      {
        variations:
          variation.stage === 'pre' ? [variation, newVariation('linear')] : [newVariation('linear'), variation],
      },
    ]);
  const subFlame = (source) =>
    layerOf([], { subFlameRef: { fractalId: source.id, matrix: identity('2D'), embedded: source } });

  test.each([
    [
      'whole parameters',
      withVariation(newVariation('julian')),
      withVariation(newVariation('julian', 1, { power: -3 })),
    ],
    ['a stage that replaces the point', layerOf([{}]), withVariation({ ...newVariation('swirl'), stage: 'pre' })],
    ['an offset that no amount scales', layerOf([{}]), withVariation(newVariation('lazysusan', 1, { x: 0.4 }))],
    [
      'such an offset switched off',
      withVariation(newVariation('lazysusan', 0, { x: 0.4 })),
      withVariation(newVariation('lazysusan', 1, { x: 0.4 })),
    ],
    ['blend modes', layerOf([{}]), layerOf([{}], { blend: 'add' })],
    ['sub-flames', subFlame(blankFractal()), subFlame(blankFractal())],
  ])('layers that differ in %s cross-fade', (_, from, to) => {
    const [leaving, coming] = interpolate(fractalOf(from), fractalOf(to), 0.25).layers;
    const essence = ({ blend, subFlameRef, transforms }) => [
      blend,
      subFlameRef,
      transforms[0]?.variations.filter(({ amount }) => amount),
    ];
    expect([leaving.opacity, coming.opacity]).toEqual([0.75, 0.25]);
    expect([leaving, coming].map(essence)).toEqual([from, to].map(essence));
    expect(interpolateDocument(fractalOf(from), fractalOf(to), 0.75).layers.map(essence)).toEqual([essence(to)]);
  });

  test('real parameters and blurs blend within one layer', () => {
    const from = layerOf([{ variations: [newVariation('julian', 1, { dist: 1 })] }]);
    const to = layerOf([{ variations: [newVariation('pre_blur', 2), newVariation('julian', 0.5, { dist: 2 })] }]);
    expect(halfway(from, to).map(({ transforms }) => transforms[0].variations)).toEqual([
      [newVariation('pre_blur', 1), newVariation('julian', 0.75, { dist: 1.5 })],
    ]);
  });

  test('zoom is geometric, and its target stays in view', () => {
    const wide = blankFractal();
    const close = { ...wide, camera: { ...wide.camera, centerX: 1, scale: wide.camera.scale * 10_000 } };
    expect(interpolate(wide, close, 0.5).camera.scale).toBeCloseTo(wide.camera.scale * 100, 6);
    for (const t of steps(20)) {
      const [x] = applyFlat(planeToPixels(interpolate(wide, close, t).camera, { width: 100, height: 100 }), 1, 0);
      expect(Math.abs(x - 50)).toBeLessThan(50);
    }
  });

  test('tone and background blend', () => {
    const from = blankFractal();
    const to = { ...from, render: { ...from.render, gamma: 2, brightness: 10, background: '#204060' } };
    expect(interpolate(from, to, 0.5).render).toMatchObject({ gamma: 3, brightness: 7, background: '#102030' });
  });
});

test('palettes mix the colour at every position', () => {
  const palettes = fc
    .tuple(fc.constantFrom(...PALETTES), fc.constantFrom('smooth', 'stepped'))
    .map(([{ palette }, mode]) => ({ ...palette, mode }));
  const positions = [3, 77, 130, 251].map((index) => (index + 0.5) / 256);
  fc.assert(
    fc.property(palettes, palettes, share, (from, to, t) => {
      const [a, b, mixed] = [from, to, interpolatePalette(from, to, t)].map((p) => samplePalette(p, positions).flat());
      mixed.forEach((value, i) => expect(Math.abs(value - (a[i] * (1 - t) + b[i] * t))).toBeLessThan(0.51));
    }),
    { ...SEEDED, numRuns: 50 },
  );
});
