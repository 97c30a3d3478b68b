import { blankFractal, DEFAULT_CAMERA, newFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { engineForTests, never } from '../support/engine';
import { dotAt, fractalOf, layerOf } from '../support/flames';

const { renderer } = engineForTests();

async function pointsOf(fractal, count = 200_000) {
  const flat = await renderer.points(fractal, count, never);
  return Array.from({ length: flat.length / 2 }, (_, i) => [flat[2 * i], flat[2 * i + 1]]);
}

/** The share of points at each of x = 0, 1, 2 and so on. */
async function sharesOf(layer, count) {
  const points = await renderer.points(fractalOf([layer]), count ?? 400_000, never);
  const shares = layer.transforms.map(() => 0);
  for (let i = 0; i < points.length; i += 2) shares[Math.round(points[i])] += 2 / points.length;
  return shares;
}

const expectNear = (actual, expected, tolerance) =>
  expected.forEach((value, i) => expect(Math.abs(actual[i] - value)).toBeLessThan(tolerance));

test('transforms are chosen by weight', async () => {
  expectNear(await sharesOf(layerOf([1, 3, 6].map((weight, x) => dotAt(x, 0, { weight })))), [0.1, 0.3, 0.6], 0.006);
});

test('a weight of one in 20,000 is not lost', async () => {
  const [, rare] = await sharesOf(layerOf([dotAt(0, 0, { weight: 1 }), dotAt(1, 0, { weight: 5e-5 })]), 8_000_000);
  expect(Math.abs(rare / 5e-5 - 1)).toBeLessThan(0.35);
});

test("xaos gives the Markov chain's stationary shares", async () => {
  // 0 always leads to 1; 1 leads to 0 or 2 as 1 to 3; 2 leads to 0. Solved by hand: 4/11, 4/11, 3/11.
  const rows = [
    [0, 1, 0],
    [1, 0, 3],
    [1, 0, 0],
  ];
  expectNear(await sharesOf(layerOf(rows.map((xaos, x) => dotAt(x, 0, { xaos })))), [4 / 11, 4 / 11, 3 / 11], 0.005);
});

test('a xaos row of zeros falls back to the weights', async () => {
  expectNear(await sharesOf(layerOf([dotAt(0, 0, { xaos: [0, 0] }), dotAt(1, 0, { xaos: [0, 0] })])), [0.5, 0.5], 0.01);
});

test('a transform with opacity 0 moves points but plots none', async () => {
  expect(await sharesOf(layerOf([dotAt(0, 0, { opacity: 0 }), dotAt(1, 0)]))).toEqual([0, expect.closeTo(1)]);
});

test('walkers do not merge: nearly every point of a Sierpiński triangle is new', async () => {
  const points = await pointsOf(blankFractal(), 50_000);
  expect(new Set(points.map(String)).size / points.length).toBeGreaterThan(0.995);
});

test('the steps run in order: affine, pre, the sum, post, post affine, final, placement', async () => {
  const at = (stage, name, amount) => ({ ...newVariation(name, amount), stage });
  const variations = [
    at('post', 'linear', 10),
    at('main', 'spherical', 25),
    at('pre', 'linear', 2),
    at('main', 'linear', 1),
  ];
  const layer = layerOf([dotAt(1.5, 2, { variations, post: [1, 0, 1, 0, 1, 0] })], {
    finalTransform: newTransform('2D', { affine: [0, 1, 0, 1, 0, 0] }),
    placement: [0.5, 0, 0, 0, 1, 100],
  });
  // (1.5, 2) → (3, 4) → (3, 4) + (3, 4) → (60, 80) → (61, 80) → (80, 61) → (40, 161)
  expectNear((await pointsOf(fractalOf([layer]), 100))[0], [40, 161], 1e-3);
});

describe('in 3D', () => {
  const dot = newLayer('3D', { transforms: [newTransform('3D', { affine: [0, 0, 0, 1, 0, 0, 0, 2, 0, 0, 0, 3] })] });
  const seen = async (camera) =>
    (await pointsOf(newFractal({ dimension: '3D', layers: [dot], camera: { ...DEFAULT_CAMERA, ...camera } }), 100))[0];

  test.each([
    [{}, [1, 2]],
    [{ yaw: 90 }, [-2, 1]],
    [{ pitch: 90 }, [1, -3]],
    [{ perspective: 1, distance: 6 }, [2, 4]],
  ])('the camera %j projects (1, 2, 3) to %j', async (camera, expected) =>
    expectNear(await seen(camera), expected, 1e-5),
  );

  test('a point behind the camera is not drawn', async () => {
    expect(await seen({ perspective: 1, distance: 2 })).toBeUndefined();
  });

  test('a 3D sub-flame in a flat fractal is drawn through its own camera, then placed', async () => {
    const embedded = newFractal({
      dimension: '3D',
      layers: [dot],
      camera: { ...DEFAULT_CAMERA, perspective: 1, distance: 6 },
    });
    const subFlameRef = { fractalId: embedded.id, matrix: [2, 0, 10, 0, 1, 0], embedded };
    expectNear((await pointsOf(fractalOf([layerOf([], { subFlameRef })]), 100))[0], [14, 4], 1e-4);
  });
});
