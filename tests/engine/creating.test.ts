import { appraise, flawOf } from '@/engine/create/appraisal';
import { runTrial } from '@/engine/create/trial';
import { blankFractal, newVariation } from '@/flame/defaults';
import { updateLayer } from '@/flame/edits';
import { interpolateDocument } from '@/flame/interpolation';
import { STYLE_IDS } from '@/flame/random';
import { fractalSchema } from '@/flame/schema';
import { engineForTests, meanDifference, never, withRender } from '../support/engine';
import { dotAt, fractalOf, layerOf, pixelAt, squareAt } from '../support/flames';

const { engine, renderer } = engineForTests();
const single = engineForTests({ cores: 1 });

const TILE = { width: 48, height: 48 };
const random = async (seed, style?) => (await engine.call('random', { seed, style })).fractal;
const draw = (fractal, side = 48) => renderer.image({ fractal, width: side, height: side, quality: 30 }, never);
const meanLight = ({ pixels }) =>
  pixels.reduce((sum, value, i) => sum + (i % 4 < 3 ? value : 0), 0) / (0.75 * pixels.length);

/** Sampling noise alone gives a difference of about 1.5 at this size and quality. */
async function expectLitAndDistinct(fractals) {
  const images = await Promise.all(fractals.map((fractal) => draw(fractal)));
  images.forEach((image, index) => {
    expect(meanLight(image)).toBeGreaterThan(3);
    for (const other of images.slice(0, index)) expect(meanDifference(image.pixels, other.pixels)).toBeGreaterThan(3);
  });
}

describe('Random', () => {
  test.each(STYLE_IDS)('%s fills its frame, is well exposed and leaves the corners empty', async (style) => {
    const fractal = await random(STYLE_IDS.indexOf(style) + 100, style);
    expect(fractalSchema.safeParse(fractal).success).toBe(true);
    const side = 128;
    const image = await draw(withRender(fractal, { background: 'transparent' }), side);
    const corners = [0, side - 1].flatMap((x) => [0, side - 1].map((y) => pixelAt(image, x, y)[3]));
    expect(corners).toEqual([0, 0, 0, 0]);
    const alphas = image.pixels.filter((_, index) => index % 4 === 3);
    expect(alphas.filter((alpha) => alpha > 64).length / alphas.length).toBeGreaterThan(0.1);
    expect(alphas.filter((alpha) => alpha === 255).length / alphas.length).toBeLessThan(0.2);
  });

  test('a seed gives the same picture at any thread count, and other seeds give others', async () => {
    const { fractal } = await single.engine.call('random', { seed: 7 });
    expect((await draw(await random(7))).pixels).toEqual((await draw(fractal)).pixels);
    await expectLitAndDistinct(await Promise.all([7, 8, 9].map((seed) => random(seed))));
  });

  test.each(['spire', 'cluster'])('%s has real depth: from the side it is no line', async (style) => {
    const fractal = await random(1, style);
    const { appraisal } = await runTrial(
      { renderer, signal: never },
      { ...fractal, camera: { ...fractal.camera, pitch: 90 } },
    );
    expect(appraisal.roundness).toBeGreaterThan(0.4);
  });

  test.each([
    [undefined, [dotAt(1, 1)]],
    ['point', [dotAt(0, 0), dotAt(1, 1), dotAt(1, 0)]],
    ['line', [{ ...squareAt(0, 0, 1), post: [1, 0, 0, 0, 0.05, 0] }]],
    ['fog', [{ variations: [newVariation('blur_circle')] }]],
    [null, blankFractal().layers[0].transforms],
  ])('a trial finds the flaw: %s', async (flaw, transforms) => {
    expect((await runTrial({ renderer, signal: never }, fractalOf([layerOf(transforms)])))?.flaw).toBe(flaw);
  });

  test('an empty picture is blank, and a faint one with glaring spots is blown out', () => {
    const picture = (alphaAt) => ({
      width: 64,
      height: 64,
      pixels: new Uint8Array(4 * 64 * 64).map((_, i) => (i % 4 < 3 ? 255 : alphaAt(i >> 2))),
    });
    expect(flawOf(appraise(picture(() => 0)))).toBe('blank');
    expect(flawOf(appraise(picture((at) => (at % 21 === 0 ? 255 : 30))))).toBe('blown out');
  });
});

describe('fit', () => {
  test('centres on the flame and fills the frame, also a turned, wide one', async () => {
    const fractal = fractalOf([layerOf([{ ...squareAt(0, 0, 1), post: [2, 0, 30, 0, 6, -7] }])]);
    fractal.camera = { ...fractal.camera, rotate: 90 };
    const { camera } = await engine.call('fit', { fractal, width: 300, height: 100 });
    expect([camera.centerX, camera.centerY]).toEqual([expect.closeTo(30, 1), expect.closeTo(-7, 1)]);
    expect(2 * camera.scale).toBeGreaterThan(0.75);
    expect(2 * camera.scale).toBeLessThan(0.9);
  });

  test('frames the core of a flame that thins out towards infinity', async () => {
    // Inverting an evenly filled unit disc leaves a share 1/r² of the points beyond r: 35% beyond 1.7, 2% beyond 7.
    const variations = [newVariation('blur_circle'), { ...newVariation('spherical'), stage: 'post' }];
    const { camera } = await engine.call('fit', { fractal: fractalOf([layerOf([{ variations }])]), ...TILE });
    expect(0.5 / camera.scale).toBeCloseTo(3, 0);
  });

  test('leaves out rare strays, and refuses a single point', async () => {
    const fractal = fractalOf([layerOf([squareAt(0, 0, 1), dotAt(500, 0, { weight: 0.001 })])]);
    expect((await engine.call('fit', { fractal, ...TILE })).camera.scale).toBeGreaterThan(0.7);
    await expect(engine.call('fit', { fractal: fractalOf([layerOf([dotAt(1, 2)])]), ...TILE })).rejects.toThrow(
      'nothing to fit',
    );
  });
});

describe('variants', () => {
  const variantsOf = (fractal, mutation) =>
    engine.call('variants', { fractal, layerId: fractal.layers[0].id, mutation, seed: 1, ...TILE });
  const adopted = (fractal, { layer }) => updateLayer(fractal, layer.id, () => layer);

  test.each([
    ['grandJulian', { variation: 'julian' }],
    ['spiral', { variation: 'linear' }],
    ['snowflake', { variation: 'swirl' }],
    ['layered', { strength: 0.4 }],
    ['spire', { strength: 0.4 }],
  ])('nine of %s by %j differ, and none is blank', async (style, mutation) => {
    const fractal = await random(1, style);
    const variants = await variantsOf(fractal, mutation);
    expect(variants).toHaveLength(9);
    await expectLitAndDistinct([fractal, ...variants.map((variant) => adopted(fractal, variant))]);
  });

  test('a tile is the whole layered fractal as it would be once adopted', async () => {
    const fractal = withRender(await random(2, 'layered'), { densityRadius: 0 });
    const [variant] = await variantsOf(fractal, { strength: 0.3 });
    const { uri } = await engine.call('thumbnail', { fractal: adopted(fractal, variant), ...TILE, quality: 16 });
    expect(variant.uri).toBe(uri);
  });

  test('at strength 0 all nine are the layer itself', async () => {
    const fractal = blankFractal();
    expect((await variantsOf(fractal, { strength: 0 })).map(({ layer }) => layer)).toEqual(
      Array(9).fill(fractal.layers[0]),
    );
  });

  test('a hidden layer, or one out of view, is refused with the reason', async () => {
    await expect(variantsOf(fractalOf([layerOf([{}], { visible: false })]), { strength: 1 })).rejects.toThrow('hidden');
    await expect(variantsOf(fractalOf([layerOf([squareAt(90, 0, 1)])]), { strength: 0.1 })).rejects.toThrow(
      'Fit the view',
    );
  });
});

describe('the breeder', () => {
  const breed = (parents, kind) => {
    const layerIds = parents.map(({ layers }) => layers.map(({ id }) => id));
    return engine.call('breed', { parents, mode: { kind, t: 0.5, layerIds }, seed: 1, ...TILE });
  };

  describe.each(['alternate', 'interpolate', 'splice', 'mix'])('%s', (kind) => {
    test.each([
      ['unlike parents', () => Promise.all([random(1, 'layered'), random(1, 'grandJulian')])],
      ['a 2D and a 3D parent', () => Promise.all([random(1, 'blossom'), random(1, 'spire')])],
      ['twins', async () => [blankFractal(), blankFractal()]],
    ])('gives six distinct children of %s', async (_, parents) => {
      const children = await breed(await parents(), kind);
      expect(children).toHaveLength(6);
      await expectLitAndDistinct(children.map(({ fractal }) => fractal));
    });
  });

  test('the first interpolated child is exactly t', async () => {
    const parents = await Promise.all([random(1, 'spiral'), random(1, 'snowflake')]);
    const [{ fractal, t }] = await breed(parents, 'interpolate');
    expect([t, fractal.layers]).toEqual([0.5, interpolateDocument(...parents, 0.5).layers]);
  });
});
