import fc from 'fast-check';
import { planeToPixels } from '@/flame/camera';
import { samplePalette } from '@/flame/color';
import { blankFractal, DEFAULT_CAMERA, DEFAULT_PALETTE, newTransform } from '@/flame/defaults';
import * as edits from '@/flame/edits';
import { applyFlat, toSpatial } from '@/flame/matrix';
import { PALETTES } from '@/flame/palettes';
import { Refusal } from '@/flame/refusal';
import { fractalSchema, parseRecord } from '@/flame/schema';
import { embedSubFlames } from '@/flame/sub-flames';
import { editRuns, toEdit } from '../support/random-edits';

const SEEDED = { seed: 7, numRuns: 60 };
const blankLayer = () => blankFractal().layers[0];
const repeat = (times, start, edit) => Array.from({ length: times }).reduce((value) => edit(value), start);
const near = (values) => values.map((value) => expect.closeTo(value, 8));
const decimal = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

function frozen(value) {
  if (typeof value === 'object' && value && !Object.isFrozen(value))
    Object.values(Object.freeze(value)).forEach(frozen);
  return value;
}

test.each([
  ['2D', blankFractal()],
  ['3D', edits.convertTo3D(blankFractal())],
])('any run of edits leaves a valid %s document, and changes none of its inputs', (_, start) => {
  const run = (steps) => {
    let fractal = start;
    for (const step of steps) {
      try {
        fractal = toEdit(step)(frozen(fractal));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      parseRecord(fractalSchema, fractal);
      expect(fractal.layers.flatMap(edits.xaosTable).every((row) => row.some((value) => value > 0))).toBe(true);
    }
  };
  fc.assert(fc.property(editRuns, run), SEEDED);
});

describe('limits', () => {
  test('a layer keeps 1 to 32 transforms', () => {
    const one = repeat(2, blankLayer(), (layer) => edits.deleteTransform(layer, layer.transforms[0].id));
    expect(() => edits.deleteTransform(one, one.transforms[0].id)).toThrow('at least 1 transform');
    const full = repeat(31, one, (layer) => edits.addTransform(layer));
    expect(() => edits.addTransform(full)).toThrow('at most 32 transforms');
    expect(() => edits.addSymmetry(blankLayer(), { folds: 30, mirror: true })).toThrow('at most 32 transforms');
  });

  test('a transform keeps at most 12 variations', () => {
    const full = repeat(11, newTransform('2D'), (transform) => edits.addVariation(transform, 'linear'));
    expect(() => edits.addVariation(full, 'linear')).toThrow('at most 12 variations');
  });

  test('a fractal keeps 1 to 32 layers', () => {
    const fractal = blankFractal();
    expect(() => edits.deleteLayer(fractal, fractal.layers[0].id)).toThrow('at least 1 layer');
    expect(() => repeat(32, fractal, edits.addBlankLayer)).toThrow('at most 32 layers');
  });

  test('the copy of a layer with the longest name is valid', () => {
    const blank = blankFractal();
    const fractal = { ...blank, layers: [{ ...blank.layers[0], name: '🔥'.repeat(100) }] };
    expect(edits.duplicateLayer(fractal, fractal.layers[0].id).layers[1].name).toBe(`${'🔥'.repeat(97)} copy`);
  });
});

describe('xaos', () => {
  const numbered = () => {
    const layer = blankLayer();
    const table = [0, 1, 2].map((from) => [2, 3, 4].map((to) => 10 * from + to));
    return edits.withXaos(layer, layer.transforms, table);
  };
  const idAt = (layer, index) => layer.transforms[index].id;

  test('rows and columns follow a transform that is moved, copied or deleted', () => {
    const layer = numbered();
    const tableAfter = (edit, ...rest) => edits.xaosTable(edit(layer, idAt(layer, 0), ...rest)).join(' ');
    expect(tableAfter(edits.moveTransform, 2)).toBe('13,14,12 23,24,22 3,4,2');
    expect(tableAfter(edits.duplicateTransform)).toBe('2,3,4,2 12,13,14,12 22,23,24,22 2,3,4,2');
    expect(tableAfter(edits.deleteTransform)).toBe('13,14 23,24');
  });

  test('a linked transform alone follows its source, and later transforms keep out of the link', () => {
    const layer = blankLayer();
    const linked = edits.addTransform(edits.addLinkedTransform(layer, idAt(layer, 1)));
    expect(edits.xaosTable(linked).join(' ')).toBe('1,1,1,0,1 0,0,0,1,0 1,1,1,0,1 1,1,1,0,1 1,1,1,0,1');
    expect(linked.transforms.map(({ opacity }) => opacity)).toEqual([1, 0, 1, 1, 1]);
    expect(edits.findLinks(linked)).toEqual([{ from: 1, to: 3 }]);
  });

  test('deleting either half of a link leaves the other in its place', () => {
    const layer = numbered();
    const linked = edits.addLinkedTransform(layer, idAt(layer, 2));
    expect(edits.deleteTransform(linked, idAt(linked, 3))).toEqual(layer);
    expect(edits.xaosTable(edits.deleteTransform(linked, idAt(linked, 2)))).toEqual(edits.xaosTable(layer));
  });
});

describe('matrices', () => {
  test('exact steps turn about the triangle’s own origin', () => {
    const matrix = [2, 0, 5, 0, 1, 7];
    expect(edits.rotateMatrix(matrix, 90)).toEqual(near([0, -1, 5, 2, 0, 7]));
    expect(edits.flipMatrix(matrix, 'horizontal')).toEqual(near([-2, 0, 5, 0, 1, 7]));
    expect(edits.scaleMatrix(toSpatial(matrix), 2)).toEqual([4, 0, 0, 5, 0, 2, 0, 7, 0, 0, 2, 0]);
  });

  test.each(['2D', '3D'])('moving one %s corner leaves the others', (dimension) => {
    const corners = edits.CORNERS[dimension];
    const numbers = (length) => fc.array(decimal(-3, 3), { minLength: length, maxLength: length });
    const axes = corners.length - 1;
    const check = (matrix, offset, corner) => {
      const after = edits.moveCorner(matrix, corner, offset);
      for (const other of corners) {
        const expected = edits.cornerPoint(matrix, other).map((v, axis) => v + (other === corner ? offset[axis] : 0));
        expect(edits.cornerPoint(after, other)).toEqual(near(expected));
      }
    };
    fc.assert(fc.property(numbers(axes * (axes + 1)), numbers(axes), fc.constantFrom(...corners), check), SEEDED);
  });

  test('four-fold mirror symmetry adds three quarter turns and a mirror', () => {
    const added = edits.addSymmetry(blankLayer(), { folds: 4, mirror: true }).transforms.slice(3);
    expect(added.flatMap(({ affine }) => applyFlat(affine, 2, 1))).toEqual([-1, 2, -2, -1, 1, -2, -2, 1]);
    expect(added.map(({ weight }) => weight)).toEqual([1.5, 1.5, 1.5, 6]);
  });

  test('converting to 3D makes a copy with identity z rows', () => {
    const flat = blankFractal();
    const spatial = edits.convertTo3D(flat);
    expect(spatial.id).not.toBe(flat.id);
    expect(spatial.layers[0].transforms[1].affine).toEqual([0.5, 0, 0, -0.5, 0, 0.5, 0, 0.4375, 0, 0, 1, 0]);
    expect(() => edits.copyLayers(flat, spatial, [spatial.layers[0].id])).toThrow('sub-flame');
  });
});

test('a moved camera shows each point where the fingers took it', () => {
  const size = { width: 300, height: 200 };
  const camera = { ...DEFAULT_CAMERA, centerX: 0.4, centerY: -1, rotate: 170 };
  const move = fc.record({
    zoom: decimal(0.2, 5),
    degrees: decimal(-200, 200),
    x: decimal(-99, 99),
    y: decimal(-99, 99),
  });
  const check = ({ zoom, degrees, x, y }) => {
    const [fromX, fromY] = applyFlat(planeToPixels(camera, size), 1, 2);
    const [length, angle] = [zoom * Math.hypot(fromX, fromY), Math.atan2(fromY, fromX) + (degrees * Math.PI) / 180];
    const moved = edits.moveCamera(camera, size, { zoom, degrees, x, y });
    const expected = [x + length * Math.cos(angle), y + length * Math.sin(angle)];
    expect(applyFlat(planeToPixels(moved, size), 1, 2)).toEqual(near(expected));
  };
  fc.assert(fc.property(move, check), SEEDED);
});

describe('palettes', () => {
  const positions = Array.from({ length: 97 }, (_, index) => (index + 0.37) / 97);
  const colors = (palette, at) => positions.flatMap((pos) => samplePalette(palette, [at(pos)])[0]);
  const difference = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));
  const palettes = fc
    .tuple(fc.constantFrom(...PALETTES), fc.constantFrom('smooth', 'stepped'))
    .map(([{ palette }, mode]) => ({ ...palette, mode }));

  test('rotating and reversing move every colour to where it belongs', () => {
    const check = (palette, share) => {
      const rotated = colors(edits.rotatePalette(palette, share), (pos) => pos);
      const reversed = colors(edits.reversePalette(palette), (pos) => pos);
      expect(
        difference(
          rotated,
          colors(palette, (pos) => (pos - share + 2) % 1),
        ),
      ).toBeLessThan(2.5);
      expect(
        difference(
          reversed,
          colors(palette, (pos) => 1 - pos),
        ),
      ).toBeLessThan(0.01);
    };
    fc.assert(fc.property(palettes, decimal(-1, 1), check), SEEDED);
  });

  test('rotating again and again does not pile up stops', () => {
    expect(repeat(50, DEFAULT_PALETTE, (palette) => edits.rotatePalette(palette, 0.13)).stops.length).toBeLessThan(9);
  });

  test('a full stepped palette rotates by whole entries', () => {
    const grey = (index) => `#${((index * 37) % 256).toString(16).padStart(2, '0').repeat(3)}ff`;
    const stops = Array.from({ length: 256 }, (_, index) => ({ pos: index / 256, rgba: grey(index) }));
    const rotated = edits.rotatePalette({ mode: 'stepped', stops }, -14 / 256);
    expect(rotated.stops).toEqual(stops.map(({ pos }, index) => ({ pos, rgba: grey((index + 14) % 256) })));
  });

  test('shifting the hue by a third turns red green, and keeps alpha', () => {
    const stops = [
      { pos: 0, rgba: '#ff000080' },
      { pos: 1, rgba: '#204060ff' },
    ];
    const shifted = edits.shiftHue({ mode: 'smooth', stops }, 120);
    expect(shifted.stops.map(({ rgba }) => rgba)).toEqual(['#00ff0080', '#602040ff']);
  });
});

describe('sub-flames', () => {
  const named = (name) => ({ ...blankFractal(), id: name, name });
  /** Each uses the next. */
  const chain = (names) =>
    [...names].map((name, i) => (names[i + 1] ? edits.addSubFlame(named(name), named(names[i + 1])) : named(name)));

  test('a reference that leads back to itself is refused', () => {
    const library = chain('ABC');
    const check = () => edits.checkSubFlames(edits.addSubFlame(library[2], library[0]), library);
    expect(check).toThrow('cycle: "C" → "A" → "B" → "C"');
  });

  test('levels are counted through the fractals that use this one', () => {
    const deepen = (library) => () =>
      edits.checkSubFlames(edits.addSubFlame(library.at(-1), named('Z')), [...library, named('Z')]);
    expect(deepen(chain('ABC'))).not.toThrow();
    expect(deepen(chain('ABCD'))).toThrow('at most 4 levels deep; "A"');
  });

  test('a user keeps its picture when its sources are deleted one by one', () => {
    const [a, b, c] = chain('ABC');
    const before = embedSubFlames(a, (id) => [b, c].find((fractal) => fractal.id === id));
    expect(embedSubFlames(edits.embedSource(edits.embedSource(a, b), c), () => undefined)).toEqual(before);
  });
});
