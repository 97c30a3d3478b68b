import { nodePlatform } from '@/engine/hosts/node/platform';
import { Cancelled, HostLost } from '@/engine/protocol';
import { planStrips } from '@/engine/render/picture';
import { PNG } from 'pngjs';
import { BUILD_FOLDER, engineForTests, meanDifference, never, renderPng, withRender } from '../support/engine';
import { fractalOf, swirlLayer } from '../support/flames';

const workers = [];
const { engine, renderer } = engineForTests({
  cores: 3,
  startWorker(...args) {
    workers.push(nodePlatform(BUILD_FOLDER).startWorker(...args));
    return workers.at(-1);
  },
});

const layered = fractalOf([swirlLayer(), swirlLayer({ blend: 'add', opacity: 0.5, placement: [-1, 0, 0, 0, 1, 0] })]);
const small = withRender(layered, { width: 333, height: 301, quality: 10 });
const endless = withRender(layered, { width: 2000, height: 2000, quality: 5000 });
const delay = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

test.each(['#102030', 'transparent'])('a PNG on %s decodes to the pixels that were drawn', async (background) => {
  const image = await renderer.image(
    { fractal: withRender(layered, { background }), width: 401, height: 397, quality: 5 },
    never,
  );
  const decoded = PNG.sync.read(Buffer.from(await renderer.png(image)));
  expect([decoded.width, decoded.height, decoded.alpha]).toEqual([401, 397, background === 'transparent']);
  expect(decoded.data.equals(image.pixels)).toBe(true);
});

test('a PNG prints at 300 dots an inch', async () => {
  const png = await renderPng(engine, small);
  const at = png.indexOf('pHYs') + 4;
  expect([png.readUInt32BE(at), png.readUInt32BE(at + 4), png[at + 8]]).toEqual([11811, 11811, 1]);
});

test('the same seed gives the same bytes, however the workers are disturbed, and another seed does not', async () => {
  const fractal = withRender(small, { quality: 100 });
  const first = await renderPng(engine, fractal);
  const disturbances = Array.from({ length: 5 }, () =>
    engine.call('thumbnail', { fractal, width: 64, height: 64, quality: 200 }),
  );
  expect((await renderPng(engine, fractal)).equals(first)).toBe(true);
  await Promise.all(disturbances);
  expect((await renderPng(engine, withRender(fractal, { seed: 2 }))).equals(first)).toBe(false);
});

test('several workers draw what one does, up to noise', async () => {
  const fractal = withRender(small, { width: 200, height: 200, quality: 400 });
  const alone = await renderer.image({ fractal, ...fractal.render }, never);
  expect(meanDifference(PNG.sync.read(await renderPng(engine, fractal)).data, alone.pixels)).toBeLessThan(1.5);
});

test.each([{}, { supersample: 2, filterRadius: 1.5 }, { supersample: 3, densityRadius: 0 }])(
  'strips leave no seam: with %j they give the very pixels of one piece',
  async (settings) => {
    const fractal = withRender(small, settings);
    const memoryBudget = 2 ** 21;
    expect(planStrips({ fractal, ...fractal.render }, 3, memoryBudget).length).toBeGreaterThan(3);
    const [whole, inStrips] = [await renderPng(engine, fractal), await renderPng(engine, fractal, { memoryBudget })];
    expect(PNG.sync.read(inStrips).data.equals(PNG.sync.read(whole).data)).toBe(true);
  },
);

test('progress rises to 1', async () => {
  const shares = [];
  const onEvent = ({ progress }) => void shares.push(progress);
  await engine.call('still', { fractal: withRender(small, { quality: 200 }), embedDocument: false }, { onEvent });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
});

/** Starts a job that would take minutes, and resolves once it is iterating. */
async function startEndless(onProgress = () => {}) {
  const controller = new AbortController();
  let job;
  await new Promise((started) => {
    const onEvent = ({ progress }) => (progress > 0 ? (started(), onProgress(progress)) : undefined);
    job = engine.call('still', { fractal: endless, embedDocument: false }, { onEvent, signal: controller.signal });
  });
  return { job, cancel: () => controller.abort() };
}

test('a thumbnail overtakes an export, which then cancels', async () => {
  const { job, cancel } = await startEndless();
  expect((await engine.call('thumbnail', { fractal: small, width: 32, height: 32, quality: 20 })).uri).toMatch(
    /^data:image\/png/,
  );
  cancel();
  await expect(job).rejects.toBeInstanceOf(Cancelled);
});

test('an unanswered event pauses the job, and its answer resumes it', async () => {
  const shares = [];
  let resume;
  const { job, cancel } = await startEndless((share) =>
    shares.push(share) === 1 ? new Promise((resolve) => (resume = resolve)) : undefined,
  );
  await delay(400);
  expect(shares).toHaveLength(1);
  resume();
  while (shares.length < 3) await delay(20);
  cancel();
  await expect(job).rejects.toBeInstanceOf(Cancelled);
});

test('a dead worker fails the job as a lost host, and the next job gets new workers', async () => {
  const { job } = await startEndless();
  workers.at(-1).terminate();
  await expect(job).rejects.toBeInstanceOf(HostLost);
  expect(PNG.sync.read(await renderPng(engine, small)).width).toBe(333);
});
