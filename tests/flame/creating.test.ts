import fc from 'fast-check';
import { proposeChild } from '@/flame/breeding';
import { blankFractal, newFractal, newVariation } from '@/flame/defaults';
import * as edits from '@/flame/edits';
import { applyFlat } from '@/flame/matrix';
import { mutateLayer } from '@/flame/mutation';
import { proposeFractal, STYLE_IDS, styleForSeed, STYLES } from '@/flame/random';
import { Refusal } from '@/flame/refusal';
import { fractalSchema } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';
import { embedSubFlames } from '@/flame/sub-flames';
import { VARIATION_NAMES } from '@/flame/variations';
import { fractalOf, layerOf } from '../support/flames';
import { editRuns, toEdit } from '../support/random-edits';

const withSubFlame = (fractal, source) => embedSubFlames(edits.addSubFlame(fractal, source), () => source);

/** A random style after a run of edits, which bring layers, xaos, links and finals; at times with a sub-flame. */
const anyFractal = fc.tuple(fc.constantFrom(...STYLE_IDS), fc.nat(), editRuns).map(([style, seed, run]) => {
  const edited = run.reduce(
    (fractal, draw) => {
      try {
        return toEdit(draw)(fractal);
      } catch {
        return fractal;
      }
    },
    proposeFractal(style, seededRandom(seed)),
  );
  return seed % 3 === 0 ? withSubFlame(edited, blankFractal()) : edited;
});
const unit = fc.oneof(
  fc.constantFrom(0, 1),
  fc.nat(100).map((n) => n / 100),
);
const expectValid = (fractal) => expect(fractalSchema.safeParse(fractal).error?.issues).toBeUndefined();
const allLayerIds = (parents) => parents.map(({ layers }) => layers.map(({ id }) => id));
const first = (parents, mode) => proposeChild(parents, mode, 0, seededRandom(1));

describe('random proposals', () => {
  test.each(STYLE_IDS)('%s is valid, named in words and of its dimension', (style) => {
    for (let seed = 0; seed < 12; seed++) {
      const fractal = proposeFractal(style, seededRandom(seed));
      expectValid(fractal);
      expect(fractal.name).toMatch(/^[A-Z][a-z]+( [A-Za-z]+)+$/);
      expect(fractal.dimension).toBe(STYLES[style].dimension);
    }
  });

  test('chance reaches at least 12 styles, and never a 3D one', () => {
    const reached = new Set(Array.from({ length: 500 }, (_, seed) => styleForSeed(seed)));
    expect(reached.size).toBeGreaterThanOrEqual(12);
    expect([...reached].filter((style) => STYLES[style].dimension === '3D')).toEqual([]);
  });
});

describe('mutation', () => {
  const mutation = fc.oneof(
    fc.record({ strength: unit }),
    fc.record({ variation: fc.constantFrom('linear', 'julian', ...VARIATION_NAMES) }),
  );

  test('every mutation is valid', () => {
    fc.assert(
      fc.property(anyFractal, mutation, fc.nat(), (fractal, how, seed) => {
        const { id } = fractal.layers[0];
        expectValid(
          edits.updateLayer(fractal, id, (layer) => mutateLayer(layer, how, seededRandom(seed), 1 + (seed % 4))),
        );
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  const [layer] = proposeFractal('grandJulian', seededRandom(3)).layers;
  const without = (name, { transforms }) =>
    transforms.map((transform) => ({
      ...transform,
      variations: transform.variations.filter((it) => it.name !== name),
    }));

  test.each(['julian', 'swirl'])('a variant of %s changes that variation and nothing else', (variation) => {
    const mutated = mutateLayer(layer, { variation }, seededRandom(1));
    expect(mutated).not.toEqual(layer);
    expect(without(variation, mutated)).toEqual(without(variation, layer));
  });

  test('a super variant changes every affine value and amount, and at strength 0 nothing', () => {
    const numbers = (of) =>
      edits.allTransforms(of).flatMap((it) => [...it.affine, ...it.variations.map(({ amount }) => amount)]);
    const [plain] = blankFractal().layers;
    const mutated = numbers(mutateLayer(plain, { strength: 0.5 }, seededRandom(1)));
    expect(numbers(plain).filter((value, index) => value === mutated[index])).toEqual([]);
    expect(mutateLayer(layer, { strength: 0 }, seededRandom(1))).toBe(layer);
  });

  test('a sub-flame layer is refused', () => {
    const { layers } = withSubFlame(blankFractal(), blankFractal());
    expect(() => mutateLayer(layers[1], { strength: 1 }, seededRandom(1))).toThrow(Refusal);
  });
});

describe('breeding', () => {
  test('every child is valid, lists both parents, and is 3D if either is', () => {
    const kind = fc.constantFrom('alternate', 'interpolate', 'splice', 'mix');
    fc.assert(
      fc.property(fc.tuple(anyFractal, anyFractal), kind, unit, fc.nat(40), (parents, kind, t, index) => {
        const { fractal, notes } = proposeChild(
          parents,
          { kind, t, layerIds: allLayerIds(parents) },
          index,
          seededRandom(index),
        );
        expectValid(fractal);
        expect(notes.join()).not.toContain('layers');
        expect(fractal.parentIds).toEqual(parents.map(({ id }) => id));
        expect(fractal.parentIds).not.toContain(fractal.id);
        expect(fractal.dimension).toBe(parents.some(({ dimension }) => dimension === '3D') ? '3D' : '2D');
      }),
      { seed: 1, numRuns: 80 },
    );
  });

  const colored = (...colors) => fractalOf([layerOf(colors.map((color) => ({ color })))]);
  const colorsOf = ({ fractal }) => fractal.layers[0].transforms.map(({ color }) => color);

  test('alternate takes transforms from A and B in turn', () => {
    expect(colorsOf(first([colored(0.1, 0.2, 0.3), colored(0.5, 0.6, 0.7, 0.8)], { kind: 'alternate' }))).toEqual([
      0.1, 0.6, 0.3, 0.8,
    ]);
  });

  test('a hidden layer lends no transforms', () => {
    const veiled = fractalOf([layerOf([{ color: 0.9 }], { visible: false }), layerOf([{ color: 0.5 }])]);
    expect(colorsOf(first([colored(0.1), veiled], { kind: 'alternate' }))).toEqual([0.1, 0.5]);
  });

  test('a linked pair is inherited whole', () => {
    const plain = colored(0.1, 0.2);
    const linked = { ...plain, layers: [edits.addLinkedTransform(plain.layers[0], plain.layers[0].transforms[0].id)] };
    const { fractal } = first([linked, colored(0.5, 0.6)], { kind: 'alternate' });
    expect(edits.xaosTable(fractal.layers[0])).toEqual([
      [0, 1, 0],
      [1, 0, 1],
      [1, 0, 1],
    ]);
  });

  test('the first interpolated child is exactly t, and at an end has no padding', () => {
    const parents = [colored(0), fractalOf([layerOf([{ color: 1, xaos: [1, 2] }, { color: 0.5 }])])];
    expect(colorsOf(first(parents, { kind: 'interpolate', t: 0.25 }))).toEqual([0.25, 0.125]);
    expect(first(parents, { kind: 'interpolate', t: 0 }).fractal.layers).toEqual(parents[0].layers);
  });

  test('a child says when its variations were trimmed to 12', () => {
    const using = (names) => fractalOf([layerOf([{ variations: names.map((name) => newVariation(name)) }])]);
    const [a, b] = [using(VARIATION_NAMES.slice(0, 8)), using(VARIATION_NAMES.slice(17, 25))];
    const { fractal, notes } = first([a, b], { kind: 'interpolate', t: 0.5 });
    expect(fractal.layers[0].transforms[0].variations).toHaveLength(12);
    expect(notes).toEqual([expect.stringContaining('trimmed')]);
    expect(first([a, a], { kind: 'interpolate', t: 0.5 }).notes).toEqual([]);
  });

  test("splice takes the picked layers, and B's keep their colours and their place in the frame", () => {
    const a = fractalOf([layerOf([{}], { name: 'a1' }), layerOf([{}], { name: 'a2' })]);
    const b = proposeFractal('layered', seededRandom(1));
    b.camera = { ...b.camera, rotate: 0, scale: 2, centerX: 3 };
    const { fractal } = first([a, b], { kind: 'splice', layerIds: [[a.layers[1].id], [b.layers[0].id]] });
    expect(fractal.layers.map(({ name }) => name)).toEqual(['a2', 'Wreath']);
    expect(fractal.layers[1].palette).toEqual(b.palette);
    // B's right edge is a quarter of a unit from its centre, and A's a whole unit from the origin.
    expect(applyFlat(fractal.layers[1].placement, 3.25, 0)).toEqual([expect.closeTo(1), expect.closeTo(0)]);
  });

  test('a splice of too many layers, or of none, is refused', () => {
    const thick = fractalOf(Array.from({ length: 17 }, () => layerOf([{}])));
    expect(() => first([thick, thick], { kind: 'splice', layerIds: allLayerIds([thick, thick]) })).toThrow(
      'at most 32 layers',
    );
    expect(() => first([thick, thick], { kind: 'splice', layerIds: [[], []] })).toThrow('at least one layer');
  });

  test('a child of parents at the limit of expanded layers keeps within it, and says so', () => {
    const source = fractalOf(Array.from({ length: 32 }, () => layerOf([{}])));
    const full = [1, 2, 3].reduce((fractal) => withSubFlame(fractal, source), newFractal());
    const { fractal, notes } = first([full, full], { kind: 'alternate' });
    expectValid(fractal);
    expect(notes).toEqual([expect.stringContaining('layers were left out')]);
  });
});
