import { BLENDED } from '@/engine/protocol';
import { CALLS_IN_A_WORKERS_LIFE } from '@/engine/render/pool-keeper';
import { PNG } from 'pngjs';
import { engineForTests, meanDifference, never, withRender } from '../support/engine';
import { fractalOf, swirlLayer } from '../support/flames';

const { engine, renderer, context } = engineForTests();
const phone = engineForTests({ carriesBytes: false });

const [lower, upper] = [swirlLayer(), swirlLayer({ blend: 'add', placement: [-1, 0, 0, 0, 1, 0] })];
const fractal = fractalOf([lower, upper]);
let view = 0;
beforeEach(() => view++);

async function preview(changes = {}, on = engine) {
  const frames = [];
  const request = {
    view: String(view),
    fractal,
    width: 96,
    height: 64,
    quality: 100,
    draft: false,
    blended: false,
    ...changes,
  };
  await on.call('preview', request, { onEvent: (frame) => void frames.push(frame) });
  return frames;
}
const keysOf = (frames) => [...new Set(frames.flatMap(({ pictures }) => Object.keys(pictures)))];

test('frames refine up to the quality asked for', async () => {
  const qualities = (await preview()).map(({ quality }) => quality);
  expect(qualities.length).toBeGreaterThan(2);
  expect(qualities).toEqual([...qualities].sort((a, b) => a - b));
  expect(qualities.at(-1)).toBeCloseTo(100, 0);
});

test('a large view starts small and ends at full size', async () => {
  const widths = (await preview({ width: 800, height: 600, quality: 10 })).map(
    ({ pictures }) => pictures[lower.id].width,
  );
  expect(widths[0]).toBeLessThan(500);
  expect(widths.at(-1)).toBe(800);
});

test('only an edited layer is drawn again, and opacity draws nothing', async () => {
  await preview();
  expect(keysOf(await preview({ fractal: { ...fractal, layers: [{ ...lower, opacity: 0.3 }, upper] } }))).toEqual([]);
  const edited = { ...fractal, layers: [lower, { ...upper, placement: [1, 0, 0.2, 0, 1, 0] }] };
  expect(keysOf(await preview({ fractal: edited, draft: true }))).toEqual([upper.id]);
});

test('a change of tone redraws from the samples that are there', async () => {
  const before = (await preview()).at(-1);
  const frames = await preview({ fractal: withRender(fractal, { brightness: 1 }) });
  expect(frames.map(({ quality }) => quality)).toEqual([before.quality]);
  const total = ({ pictures }) => pictures[lower.id].rgba.reduce((sum, value) => sum + value, 0);
  expect(total(frames[0])).toBeLessThan(0.85 * total(before));
});

test('a layer that was hidden is sent again with the samples that it had', async () => {
  await preview();
  await preview({ fractal: { ...fractal, layers: [lower, { ...upper, visible: false }] } });
  const frames = await preview();
  expect([frames.length, keysOf(frames)]).toEqual([1, [upper.id]]);
});

test('worn workers are replaced once the finger rests, and every layer is drawn again', async () => {
  await preview();
  const worn = context.keeper.start();
  worn.workers[0].calls = CALLS_IN_A_WORKERS_LIFE;
  await preview({ draft: true });
  expect(worn.isEnded).toBe(false);
  expect(keysOf(await preview())).toEqual([lower.id, upper.id]);
  expect(worn.isEnded).toBe(true);
});

test('of a burst of requests, the last is drawn and those waiting are dropped', async () => {
  const at = (centerX) => ({ ...fractal, camera: { ...fractal.camera, centerX } });
  const results = await Promise.all(
    [0, 0.1, 0.2, 50].map((x) => preview({ fractal: at(x), quality: 5000, width: 16, height: 16 })),
  );
  expect(results.slice(1, 3)).toEqual([[], []]);
  expect(results[3].at(-1).emptiness).toBe('outside');
});

test('the blended preview is the exported picture, as bytes and through the bridge', async () => {
  const exported = await renderer.image({ fractal, width: 96, height: 64, quality: 1000 }, never);
  const onBlack = (rgba) => rgba.map((value, i) => (i % 4 === 3 ? 255 : value));
  const { rgba } = (await preview({ blended: true, quality: 1000 })).at(-1).pictures[BLENDED];
  expect(meanDifference(onBlack(rgba), exported.pixels)).toBeLessThan(1);

  const { pngBase64 } = (await preview({ blended: true, quality: 1000 }, phone.engine)).at(-1).pictures[BLENDED];
  const straight = PNG.sync.read(Buffer.from(pngBase64, 'base64')).data;
  const premultiplied = straight.map((value, i) => Math.round((value * straight[i | 3]) / 255));
  expect(meanDifference(onBlack(premultiplied), exported.pixels)).toBeLessThan(1);
});
