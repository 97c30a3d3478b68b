import { parseColor } from '@/flame/color';
import { blankFractal, DEFAULT_CAMERA, newVariation } from '@/flame/defaults';
import { engineForTests, meanDifference, never, withoutWasm, withRender } from '../support/engine';
import { dotAt, fractalOf, layerOf, pixelAt, solidPalette, squareAt, swirlLayer } from '../support/flames';

const { renderer } = engineForTests();
const plain = engineForTests(withoutWasm);

const draw = (fractal, settings = {}, { size = 48, quality = 300 } = {}) =>
  renderer.image({ fractal: withRender(fractal, settings), width: size, height: size, quality }, never);

const SHARP = { densityRadius: 0, filterRadius: 0, highlightPower: -1, gammaThreshold: 0 };
const expectPixel = (actual, expected, tolerance) =>
  expect(actual.map((value, i) => (Math.abs(value - expected[i]) <= tolerance ? expected[i] : value))).toEqual(
    expected,
  );

describe('tone', () => {
  // A square of side 2 has a density of 1/4, so its level is brightness · 268/256 · ln(1 + 1/4).
  const level = (brightness) => brightness * (268 / 256) * Math.log(1.25);
  const even = fractalOf([layerOf([squareAt(0, 0, 2)])], { palette: solidPalette('#ff8040') });
  const centre = async (settings) =>
    pixelAt(await draw(even, { ...SHARP, ...settings }, { size: 16, quality: 40_000 }), 8, 8);
  const channels = [1, 128 / 255, 64 / 255];

  test('with full vibrancy, gamma acts on the density', async () => {
    expectPixel(await centre({ brightness: 2, gamma: 2 }), [...channels.map((c) => 256 * c * level(2) ** 0.5), 255], 2);
  });

  test('with no vibrancy, gamma acts on each channel', async () => {
    expectPixel(
      await centre({ brightness: 2, gamma: 2, vibrancy: 0 }),
      [...channels.map((c) => 256 * (c * level(2)) ** 0.5), 255],
      2,
    );
  });

  test('on transparency, alpha is the tone-mapped density and the colour is straight', async () => {
    expectPixel(
      await centre({ brightness: 1, gamma: 1, background: 'transparent' }),
      [255, 128, 64, 256 * level(1)],
      4,
    );
  });

  test('highlight power keeps the hue that clipping would shift', async () => {
    expectPixel(await centre({ brightness: 8, gamma: 1, highlightPower: 0 }), [255, 128, 64, 255], 1);
    expectPixel(
      await centre({ brightness: 8, gamma: 1 }),
      [255, ...channels.slice(1).map((c) => 256 * c * level(8)), 255],
      4,
    );
  });

  test.each([0.5, 0.004])('a transform of opacity %f counts for that much', async (opacity) => {
    const faint = fractalOf([layerOf([squareAt(0, 0, 2, { opacity })])], { palette: solidPalette('#ffffff') });
    const brightness = 2 / opacity;
    const [red] = pixelAt(await draw(faint, { ...SHARP, brightness, gamma: 1 }, { size: 16, quality: 100_000 }), 8, 8);
    expect(Math.abs(red - 256 * brightness * (268 / 256) * Math.log1p(opacity / 4))).toBeLessThan(6);
  });
});

test('a bin with 80 million hits keeps its colour and its count', async () => {
  const dot = fractalOf([layerOf([dotAt(0.01, 0.01)])], { palette: solidPalette('#c86432') });
  const image = await draw(dot, { ...SHARP, brightness: 0.1, gamma: 1 }, { size: 128, quality: 5000 });
  const level = 0.1 * (268 / 256) * Math.log(1 + 64 ** 2);
  expectPixel(pixelAt(image, 64, 64), [...[200, 100, 50].map((c) => Math.floor((256 * level * c) / 255)), 255], 0);
});

test.each(['#ffffff', '#000000', '#3366cc'])(
  'a transparent picture over %s equals the opaque one',
  async (background) => {
    const fractal = fractalOf([
      swirlLayer(),
      swirlLayer({ blend: 'screen', opacity: 0.6, placement: [0, 1, 0, 1, 0, 0] }),
    ]);
    const { pixels } = await draw(fractal, { vibrancy: 0.5, background: 'transparent' });
    const opaque = await draw(fractal, { vibrancy: 0.5, background });
    const under = parseColor(background);
    const worst = pixels.reduce((most, value, i) => {
      const alpha = pixels[i | 3] / 255;
      return Math.max(
        most,
        Math.abs((i % 4 === 3 ? 255 : value * alpha + under[i % 4] * (1 - alpha)) - opaque.pixels[i]),
      );
    }, 0);
    expect(worst).toBeLessThanOrEqual(1);
  },
);

describe('layers', () => {
  // So bright that each square is opaque, in exactly its palette's colour.
  const SOLID = { ...SHARP, brightness: 1000, highlightPower: 0 };
  const square = (rgb, fields) => layerOf([squareAt(0, 0, 1)], { palette: solidPalette(rgb), ...fields });
  const [under, over] = [
    [255, 128, 0],
    [51, 102, 255],
  ];

  test.each([
    ['normal', (s) => s],
    ['multiply', (s, b) => (s * b) / 255],
    ['screen', (s, b) => s + b - (s * b) / 255],
  ])('%s at half opacity follows the W3C formula', async (blend, mix) => {
    const image = await draw(fractalOf([square('#ff8000'), square('#3366ff', { blend, opacity: 0.5 })]), SOLID);
    expectPixel(pixelAt(image, 24, 24), [...under.map((b, i) => (b + mix(over[i], b)) / 2), 255], 1.5);
  });

  test('add sums and clips', async () => {
    const image = await draw(fractalOf([square('#ff8000'), square('#3366ff', { blend: 'add', opacity: 0.5 })]), SOLID);
    expectPixel(pixelAt(image, 24, 24), [255, 128 + 51, 127.5, 255], 1.5);
  });

  test("a sub-flame's layers blend with each other before its opacity applies", async () => {
    const embedded = fractalOf([square('#ff8000'), square('#3366ff'), square('#00ff00', { visible: false })]);
    const group = layerOf([], {
      opacity: 0.5,
      subFlameRef: { fractalId: embedded.id, matrix: [1, 0, 0, 0, 1, 0], embedded },
    });
    expectPixel(pixelAt(await draw(fractalOf([group]), SOLID), 24, 24), [...over.map((s) => s / 2), 255], 1.5);
  });

  test('a layer scaled by its placement looks as it does under that much zoom', async () => {
    const placed = await draw(fractalOf([swirlLayer({ placement: [0.5, 0, 0, 0, 0.5, 0] })]));
    const zoomed = await draw(fractalOf([swirlLayer()], { camera: { ...DEFAULT_CAMERA, scale: 0.25 } }));
    expect(meanDifference(placed.pixels, zoomed.pixels)).toBeLessThan(0.05);
  });
});

test('size, quality and supersampling change neither framing nor exposure', async () => {
  const quarters = ({ pixels, width }) => {
    const sums = Array(16).fill(0);
    pixels.forEach((value, i) => {
      const [x, y] = [(i >> 2) % width, Math.floor((i >> 2) / width)];
      sums[8 * Number(2 * y >= width) + 4 * Number(2 * x >= width) + (i % 4)] += (4 * value) / width ** 2;
    });
    return sums;
  };
  const fractal = fractalOf([swirlLayer()], { camera: { ...DEFAULT_CAMERA, scale: 1.2 } });
  const reference = quarters(await draw(fractal, {}, { size: 96, quality: 1000 }));
  expectPixel(quarters(await draw(fractal, {}, { size: 256, quality: 50 })), reference, 4);
  expectPixel(quarters(await draw(fractal, { supersample: 3 }, { size: 96, quality: 400 })), reference, 4);
});

test('moments share the samples', async () => {
  const at = (x) => withRender(fractalOf([layerOf([squareAt(x, 0, 0.5)])]), SHARP);
  const blurred = await renderer.image(
    { fractal: at(0), moments: [at(-0.5), at(0.5)], width: 16, height: 16, quality: 9000 },
    never,
  );
  const both = await draw(fractalOf([layerOf([squareAt(-0.5, 0, 0.5), squareAt(0.5, 0, 0.5)])]), SHARP, {
    size: 16,
    quality: 9000,
  });
  expect(meanDifference(blurred.pixels, both.pixels)).toBeLessThan(0.2);
});

test('plain JavaScript draws the same picture as WebAssembly', async () => {
  const fractal = withRender(fractalOf([swirlLayer(), swirlLayer({ blend: 'multiply' })]), {
    supersample: 2,
    vibrancy: 0.7,
  });
  const request = { fractal, width: 40, height: 30, quality: 200 };
  const [fast, precise] = await Promise.all([renderer.image(request, never), plain.renderer.image(request, never)]);
  expect(meanDifference(fast.pixels, precise.pixels)).toBeLessThan(0.2);
  expect(await plain.engine.call('configure', {})).toMatchObject({ simd: false });
});

test('at ten million times zoom, where float32 would leave gaps, a square is still whole', async () => {
  const camera = { ...DEFAULT_CAMERA, centerX: 3, centerY: 3, scale: 1e7 };
  const { pixels } = await draw(fractalOf([layerOf([squareAt(3, 3, 1e-7)])], { camera }), {
    ...SHARP,
    background: 'transparent',
  });
  expect(pixels.every((value, i) => i % 4 < 3 || value > 0)).toBe(true);
});

test.each([
  ['hidden', fractalOf([swirlLayer({ visible: false })])],
  ['hidden', fractalOf([layerOf([squareAt(0, 0, 1, { opacity: 0 })])])],
  ['diverges', fractalOf([layerOf([dotAt(1e9, 0, { variations: [newVariation('linear', 1e9)] })])])],
  [
    'diverges',
    fractalOf([layerOf([dotAt(1e3, 0, { variations: [newVariation('exp', 1), newVariation('exp', -1)] })])]),
  ],
  ['outside', fractalOf([layerOf([squareAt(50, 0, 1)])])],
  ['point', fractalOf([layerOf([{ affine: [0.5, 0, 0, 0, 0.5, 0] }])])],
  ['dark', withRender(blankFractal(), { brightness: 0 })],
  [null, blankFractal()],
])('an empty picture says why: %s', async (reason, fractal) => {
  expect((await draw(fractal)).emptiness).toBe(reason);
});
