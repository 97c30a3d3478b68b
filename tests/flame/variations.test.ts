import { newVariation } from '@/flame/defaults';
import { seededRandom } from '@/flame/seeded-random';
import { FLAM3_VARIATIONS, VARIATION_NAMES, VARIATIONS } from '@/flame/variations';

const { PI, SQRT1_2, sqrt, hypot, cos, sin } = Math;
const affine = { a: 0.8, b: 0.2, c: 0.5, d: -0.3, e: 0.7, f: 0.4 };

/** `draws` are the random values in order, or a source of them. A flat variation's z is undefined. */
function apply(name, [x, y, z = 0], { amount = 1, draws = [], ...params } = {}) {
  const left = Array.isArray(draws) && [...draws];
  const random = left ? () => left.shift() : draws;
  const point = VARIATIONS[name].formula(
    { x, y, z, amount, affine, random },
    newVariation(name, amount, params).params,
  );
  return point.z === undefined ? [point.x, point.y] : [point.x, point.y, point.z];
}

const close = (point) => point.map((value) => expect.closeTo(value, 6));

function samples(count, reach = 2) {
  const random = seededRandom(7);
  return Array.from({ length: count }, () => [0, 1, 2].map(() => random.between(-reach, reach)));
}

test("the table has all of flam3's variations, and each starts inside its sliders' ranges", () => {
  expect(new Set(FLAM3_VARIATIONS).size).toBe(99);
  expect(VARIATION_NAMES).toEqual(expect.arrayContaining([...FLAM3_VARIATIONS]));
  const parameters = Object.values(VARIATIONS).flatMap(({ params }) => Object.values(params));
  expect(parameters.filter(({ initial, min, max }) => initial < min || initial > max)).toEqual([]);
});

test.each(VARIATION_NAMES)('%s is finite, and says whether z moves x and y', (name) => {
  const moved = samples(40).filter(([x, y, z]) => {
    const [here, higher] = [z, z + 1].map((depth) =>
      apply(name, [x, y, depth], { amount: 0.7, draws: seededRandom(3).next }),
    );
    expect(here.every(Number.isFinite)).toBe(true);
    return here[0] !== higher[0] || here[1] !== higher[1];
  });
  expect(moved.length > 0).toBe(VARIATIONS[name].readsDepth);
});

describe('values worked out on paper', () => {
  const bell = [1, 0.75, 0.5, 0.25]; // Sums to 2.5, so the bell curve gives 0.5.
  test.each([
    ['linear3D', [1, 2, 3], { amount: 2 }, [2, 4, 6]],
    ['flatten', [1, 2, 3], { amount: 5 }, [1, 2, 0]],
    ['hemisphere', [2, 2], { amount: 3 }, [2, 2, 1]],
    ['spherical3D', [1, 2, 2], { amount: 18 }, [2, 4, 4]],
    // With z halved the point is (3, 0, 4), 5 from the origin. Its square root lies √5 away, on the second branch.
    ['julia3D', [3, 0, 8], { power: 2, draws: [0.6] }, [-3 / sqrt(5), 0, 4 / sqrt(5)]],
    ['julia3D', [0, 2, 0], { power: -1, draws: [0] }, [0, -0.5, 0]],
    // √(4i) = √2 + √2·i, and z is scaled by the derivative 1/4.
    ['julia3Dz', [0, 4, 8], { power: 2, draws: [0.1] }, [sqrt(2), sqrt(2), 2]],
    ['blur3D', [9, 9, 9], { amount: 4, draws: [...bell, 1 / 3, 0.25] }, [0, sqrt(3), 1]],
    ['zblur', [1, 2, 3], { amount: 4, draws: bell }, [0, 0, 2]],
    ['zscale', [1, 2, 3], { amount: 4 }, [0, 0, 12]],
    ['ztranslate', [1, 2, 3], { amount: 4 }, [0, 0, 4]],
    ['zcone', [3, 4, 9], { amount: 2 }, [0, 0, 10]],
    ['rotate_x', [1, 2, 3], { amount: 1 }, [1, 3, -2]],
    ['rotate_y', [1, 2, 3], { amount: 1 }, [-3, 2, 1]],
    // acos(2·¼ − 1) is two thirds of π.
    ['sineblur', [9, 9], { amount: 3, power: 2, draws: [0.5, 0.25] }, [0, 2]],
    ['blur_circle', [9, 9], { amount: 4, draws: [0.25, 0.5] }, [-2, 0]],
    ['blur_linear', [1, 2], { length: 4, angle: PI / 2, draws: [0.25] }, [1, 3]],
    ['blur_zoom', [3, 2], { length: 1, x: 1, y: 0, draws: [0.5] }, [4, 3]],
    ['blur_pixelize', [0.7, -0.1], { size: 0.5, scale: 1, draws: [0.5, 0] }, [0.75, -0.5]],
    ['crop', [0.5, -0.5], { amount: 2, draws: [0.9, 0.9] }, [1, -1]],
    ['crop', [5, -5], { scatter_area: 0.5, draws: [0.5, 1] }, [0.75, -0.5]],
    ['crop', [0.5, 5], { zero: 1, draws: [0, 0] }, [0, 0]],
    ['circlecrop', [1.3, 0.4], { x: 1, amount: 2, draws: [0.5] }, [1.6, 0.8]],
    ['circlecrop', [4, 4], { x: 1, zero: 0, scatter_area: 1, draws: [0.5] }, [1.75, 1]],
    ['circlecrop', [4, 4], { x: 1, zero: 1, draws: [0.5] }, [0, 0]],
    // The cell around (2, 0): shrunk by 0.4, then for 60% of points pushed out by 0.4 · 0.25 on the longer side.
    ['boarders2', [2.4, -0.2], { c: 0.4, left: 0.25, right: 0.5, draws: [0.61] }, [2.16, -0.08]],
    ['boarders2', [2.4, -0.2], { c: 0.4, left: 0.25, right: 0.5, draws: [0.59] }, [2.26, -0.13]],
    // At 30°, 1 / cos 60° is 2.
    ['epispiral', [sqrt(3), 1], { n: 2, holes: 0.5 }, [0.75 * sqrt(3), 0.75]],
    ['epispiral', [sqrt(3), 1], { n: 2, holes: 0, thickness: 1, draws: [0.25] }, [sqrt(3) / 4, 0.25]],
    ['epispiral_wf', [1, sqrt(3)], { waves: 2 }, [0.5, sqrt(3) / 2]],
    // √(3 + 4i) = 2 + i.
    ['glynnia', [3, 4], { draws: [0.9] }, [2, -1]],
    ['glynnia', [3, 4], { draws: [0.1] }, [0.4, 0.2]],
    ['glynnia', [0.03, 0.04], { draws: [0.9] }, [-0.2, -0.1]],
    ['glynnia', [0.03, 0.04], { draws: [0.1] }, [-4, 2]],
    ['unpolar', [PI / 6, Math.log(4)], { amount: 2 * PI }, [2, 2 * sqrt(3)]],
    ['log_apo', [0, 1000], { base: 10 }, [3, PI / 2]],
    ['julian2', [1, 1], { power: 2, a: 2, b: 0, e: 1, c: 1, d: 2, f: 1, draws: [0] }, [2, 1]],
    ['twoface', [2, 0], {}, [0.5, 0]],
    ['twoface', [-2, 1], {}, [-2, 1]],
    ['bi_linear', [1, 2], { amount: 3 }, [6, 3]],
    ['tile_log', [0.25, 1], { spread: 2, draws: [1 - Math.exp(-1.5), 0.9] }, [-2.75, 1]],
    // Half way to the rim of the cell around (1, 1), a gain of 1 swells by 1.25 / 1.0625.
    ['bwraps', [1.5, 1], { cellsize: 2 }, [1 + 10 / 17, 1]],
    ['bwraps', [2 - 1e-9, 1], { cellsize: 2, outer_twist: PI / 2 }, [1, 0]],
    ['bwraps', [1.9, 1.9], { cellsize: 2, inner_twist: 1 }, [1.9, 1.9]],
    ['bwraps', [0.3, 0.2], { cellsize: 0 }, [0.3, 0.2]],
    // Unscattered cells are unit squares. The spot (0.75, 0) is half way to the edge of the one around (1, 0).
    ['crackle', [9, 9], { cellsize: 2, distort: 0, power: 2, scale: 0.8, draws: [0.75, 0.75, 0.5, 0] }, [0.9, 0]],
    // Squares with five at a corner: cosh of the inradius is cos 36° / sin 45°, and its tanh is the distance.
    ['hypertile', [0, 0], { p: 4, q: 5, n: 1 }, [0, -Math.tanh(Math.acosh(cos(PI / 5) / SQRT1_2))]],
  ])('%s of %j with %j', (name, point, settings, expected) => {
    expect(apply(name, point, settings)).toEqual(close(expected));
  });
});

test('curl3D is an inversion, a shift and another inversion', () => {
  const invert = (point) => point.map((value) => value / hypot(...point) ** 2);
  for (const point of samples(20)) {
    const shifted = invert(point).map((value, axis) => value + [0.3, 0.5, 0.2][axis]);
    expect(apply('curl3D', point, { cx: 0.3, cy: -0.5, cz: 0.2 })).toEqual(close(invert(shifted)));
  }
});

test.each(['hypertile1', 'hypertile2'])('%s moves the hyperbolic plane rigidly onto each neighbouring tile', (name) => {
  const distance = ([ax, ay], [bx, by]) =>
    Math.acosh(1 + (2 * hypot(ax - bx, ay - by) ** 2) / ((1 - ax * ax - ay * ay) * (1 - bx * bx - by * by)));
  const inradius = Math.acosh(cos(PI / 7) / sin(PI / 3));
  const directions = new Set();
  const random = seededRandom(1);
  for (const [x, y] of samples(30, 0.6)) {
    const draws = [random.next()];
    const [center, moved] = [
      [0, 0],
      [x, y],
    ].map((point) => apply(name, point, { p: 3, q: 7, draws }));
    expect(distance([0, 0], center)).toBeCloseTo(2 * inradius, 6);
    expect(distance(center, moved)).toBeCloseTo(distance([0, 0], [x, y]), 6);
    directions.add(Math.round((Math.atan2(center[1], center[0]) * 180) / PI) + 0);
  }
  expect(directions).toEqual(new Set([0, 120, -120]));
});

test('hexes reshapes each cell of a honeycomb, as a search through all centres finds', () => {
  const steps = Array.from({ length: 21 }, (_, index) => index - 10);
  const centers = steps.flatMap((i) => steps.map((j) => [0.75 * (i - j), (sqrt(3) / 4) * (i + j)]));
  for (const [x, y] of samples(50)) {
    const [own, ...others] = centers.toSorted((a, b) => hypot(a[0] - x, a[1] - y) - hypot(b[0] - x, b[1] - y));
    const [u, v] = [x - own[0], y - own[1]];
    const towards = ([a, b]) => (2 * (u * (a - own[0]) + v * (b - own[1]))) / hypot(a - own[0], b - own[1]) ** 2;
    const stretch = 0.9 * Math.max(...others.map(towards));
    // A sixth of a turn maps a hexagon onto itself.
    const expected = [
      own[0] + stretch * (u * cos(PI / 3) + v * sin(PI / 3)),
      own[1] + stretch * (v * cos(PI / 3) - u * sin(PI / 3)),
    ];
    expect(apply('hexes', [x, y], { cellsize: 0.5, power: 2, scale: 0.9, rotate: 1 / 6 })).toEqual(close(expected));
  }
});

test('crackle keeps every point within a cell of a site that distortion moved', () => {
  const at = (scale, seed) =>
    apply('crackle', [0, 0], { distort: 0.6, power: 1, scale, draws: seededRandom(seed).next });
  const seeds = Array.from({ length: 300 }, (_, seed) => seed);
  const sites = [...new Map(seeds.map((seed) => [String(at(0, seed)), at(0, seed)])).values()];
  expect(sites.filter(([x]) => (2 * x) % 1 !== 0).length).toBeGreaterThan(10);
  for (const seed of seeds) {
    const [[x, y], site] = [at(1, seed), at(0, seed)];
    expect(hypot(site[0] - x, site[1] - y)).toBe(Math.min(...sites.map(([a, b]) => hypot(a - x, b - y))));
  }
});
