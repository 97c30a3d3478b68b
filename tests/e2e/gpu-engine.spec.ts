import { expect, test } from '@playwright/test';
import { FIRST_CHECKPOINT } from '@/engine/protocol';
import { DEFAULT_CAMERA, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { VARIATION_NAMES, VARIATIONS } from '@/flame/variations';
import { inGpuSession } from '@/services/gpu/session';
import { withRender } from '../support/engine';
import { dotAt, fractalOf, layerOf, squareAt, swirlLayer } from '../support/flames';
import { phoneEngine } from '../support/phone-bridge';
import { PHONE_GL } from '../support/phone-gl';
import { smallAnimation, swirlingFractal } from '../support/video';
import { decodePngs, lendGpu, renderOnCpu, renderOnGpu } from './support/gpu';

const SIZE = {
  width: 48,
  height: 32,
  quality: 100,
  background: 'transparent',
  densityRadius: 0,
  brightness: 2,
  gamma: 2,
};
const small = (layers, fields = {}, render = {}) => withRender(fractalOf(layers, fields), { ...SIZE, ...render });
const SWIRL = small([swirlLayer()]);

let phone;
const setFaults = async (faults) => (await phone.page()).evaluate((next) => Object.assign(glFaults, next), faults);
const glLog = async () => (await phone.page()).evaluate(() => window.glLog);

test.beforeAll(async ({ browser }) => {
  phone = phoneEngine(browser, { beforeLoad: PHONE_GL });
  await phone.engine.call('configure', { threads: 2 });
});

test.afterEach(async () => {
  const { refused } = await glLog();
  await (await phone.page()).evaluate(() => resetGl());
  expect(refused).toEqual([]);
});

test.afterAll(() => phone.close());

/** The mean difference of premultiplied bytes, in an area of two pictures. */
function difference(a, b, { x, y, width, height } = { x: 0, y: 0, ...SIZE }) {
  const shown = (picture, at) => (at % 4 === 3 ? picture[at] : (picture[at] * picture[at | 3]) / 255);
  let sum = 0;
  for (let row = y; row < y + height; row++) {
    const start = 4 * (row * SIZE.width + x);
    for (let at = start; at < start + 4 * width; at++) sum += Math.abs(shown(a, at) - shown(b, at));
  }
  return sum / (4 * width * height);
}

/** The GPU's picture may differ from the CPU's by little more than two of the CPU's seeds do. */
async function expectLikeCpu(picture, fractal, areas = { picture: undefined }) {
  const [cpu, reseeded] = await renderOnCpu(phone.engine, [fractal, withRender(fractal, { seed: 99 })]);
  for (const [name, area] of Object.entries(areas)) {
    const allowed = 1.5 * difference(cpu, reseeded, area) + 0.6;
    expect.soft(difference(cpu, picture, area), name).toBeLessThan(allowed);
    expect.soft(difference(cpu, Buffer.alloc(cpu.length), area), `${name} shows`).toBeGreaterThan(allowed);
  }
}

async function expectGpuLikeCpu(fractal, options = {}, areas = undefined) {
  const { pictures, notices, offers } = await renderOnGpu(phone.engine, [fractal], options);
  expect([...notices, ...offers]).toEqual([]);
  await expectLikeCpu(pictures[0], fractal, areas);
}

test('every variation that runs on the GPU draws what the CPU draws', async () => {
  const names = VARIATION_NAMES.filter((name) => VARIATIONS[name].runsOnGpu);
  const groups = Array.from({ length: Math.ceil(names.length / 6) }, (_, i) => names.slice(6 * i, 6 * i + 6));
  // Six to a picture, each in a cell of its own. The post matrix shears z into y, so that depth shows too.
  const inCell = (name, cell) =>
    newTransform('3D', {
      color: cell / 5,
      affine: [0.05, 0.02, 0, 0.3, -0.02, 0.05, 0, -0.2, 0.05, 0.05, 0, 0.3],
      variations: [
        { ...newVariation('square', 2), stage: 'pre' },
        { ...newVariation(name, 0.9), stage: 'main' },
        newVariation('linear3D', 0.3),
      ],
      post: [0.3, 0, 0, (cell % 3) - 1, 0, 0.3, 0.2, Math.floor(cell / 3) - 0.5, 0, 0, 0, 0],
    });
  const fractals = groups.map((group) =>
    small([newLayer('3D', { transforms: group.map(inCell) })], { dimension: '3D' }, { quality: 50 }),
  );

  const { pictures, notices } = await renderOnGpu(phone.engine, fractals);
  expect(notices).toEqual([]);
  for (const [index, group] of groups.entries()) {
    const cellOf = (cell) => ({ x: 16 * (cell % 3), y: 16 * Math.floor(cell / 3), width: 16, height: 16 });
    await expectLikeCpu(
      pictures[index],
      fractals[index],
      Object.fromEntries(group.map((name, i) => [name, cellOf(i)])),
    );
  }
});

test('xaos, opacity, stages, a final transform, lost walkers, layers and perspective match the CPU', async () => {
  const [first, second, third] = swirlLayer().transforms;
  const intricate = layerOf(
    [
      { ...first, xaos: [0.2, 3, 1, 1] },
      { ...second, opacity: 0.3, variations: [...second.variations, { ...newVariation('sinusoidal'), stage: 'post' }] },
      { ...third, opacity: 0.01 },
      { weight: 0.3, affine: [1, 0, 1e12, 0, 1, 0] },
    ],
    { finalTransform: newTransform('2D', { opacity: 0.6, color: 1, affine: [0, -1, 0.3, 1, 0, 0] }) },
  );
  await expectGpuLikeCpu(small([intricate, swirlLayer({ blend: 'add', opacity: 0.5 })], {}, { supersample: 2 }));

  const transforms = [newTransform('3D', { variations: [newVariation('blur3D', 0.5)] })];
  const camera = { ...DEFAULT_CAMERA, scale: 0.5, yaw: 30, pitch: 50, perspective: 0.8, distance: 1.5 };
  await expectGpuLikeCpu(small([newLayer('3D', { transforms })], { dimension: '3D', camera }));
});

test('at the highest quality, a bin that takes half of all hits keeps its brightness and colour', async () => {
  const layer = layerOf([dotAt(0.06, 0.06, { color: 0.7, colorSpeed: 1 }), squareAt(0, 0, 1.5)]);
  // Dim enough that the hot bin stays below white.
  const render = { width: 16, height: 16, quality: 5000, brightness: 0.1, gamma: 1, filterRadius: 0 };
  const fractal = small([layer], {}, { ...render, background: '#000000' });
  const [cpu] = await renderOnCpu(phone.engine, [fractal]);
  const { pictures, notices } = await renderOnGpu(phone.engine, [fractal]);

  expect(notices).toEqual([]);
  const hot = 4 * (16 * 8 + 8);
  expect(cpu[hot]).toBeGreaterThan(60);
  expect(cpu[hot]).toBeLessThan(250);
  expect(Math.max(...cpu.map((value, at) => Math.abs(value - pictures[0][at])))).toBeLessThanOrEqual(2);
});

test('strips join up, and one seed gives one picture', async () => {
  await expectGpuLikeCpu(SWIRL, { request: { memoryBudget: 1 } });
  const { pictures } = await renderOnGpu(phone.engine, [SWIRL, SWIRL]);
  expect(pictures[0].equals(pictures[1])).toBe(true);
});

test("a video's frames, with motion blur, match the CPU's", async () => {
  const { width, height } = SIZE;
  const animation = { ...smallAnimation(swirlingFractal(), 1, { output: 'frames', motionBlur: 1 }), quality: 100 };
  async function lastFrames(gpu = undefined) {
    const files = [];
    const plan = { width, height, container: 'zip', codec: 'png' };
    const onEvent = ({ bytes }) => void files.push(bytes.subarray(Buffer.from(bytes).indexOf('PNG') - 1));
    const from = { ...FIRST_CHECKPOINT, frame: 22 };
    await phone.engine.call('encodeVideo', { animation, loudness: null, plan, from, gpu }, { onEvent });
    return decodePngs(files);
  }
  const cpu = await lastFrames();
  const notices = [];
  const gpu = await inGpuSession(phone.engine, { onNotice: (notice) => notices.push(notice) }, lastFrames);

  expect(notices).toEqual([]);
  expect(gpu[0].equals(cpu[0])).toBe(false);
  for (const frame of [0, 1]) expect(difference(gpu[frame], cpu[frame])).toBeLessThan(difference(cpu[0], cpu[1]) / 3);
});

test('a job is split over distinct GPUs, and one GPU is listed once', async () => {
  expect(await phone.engine.call('probeGpus', { lent: false })).toEqual([{ name: 'Test GPU', isUsable: true }]);
  await setFaults({ twoGpus: true });
  await renderOnGpu(phone.engine, [small([swirlLayer()], {}, { quality: 1 })]);
  const before = (await glLog()).plots;
  await expectGpuLikeCpu(SWIRL);
  const after = (await glLog()).plots;
  for (const name of ['high-performance', 'low-power']) expect(after[name]).toBeGreaterThan(2 * before[name]);
});

test("the app's own context draws across the strings-only bridge", async ({ browser }) => {
  await setFaults({ absent: true });
  await expectGpuLikeCpu(SWIRL, { lent: await lendGpu(browser) });
});

test('a fractal that asks for the GPU gets none without a session', async () => {
  await renderOnCpu(phone.engine, [withRender(SWIRL, { device: 'gpu' })]);
  expect((await glLog()).plots).toEqual({});
});

test('a picture that is truly empty is not blamed on the GPU', async () => {
  const { notices } = await renderOnGpu(phone.engine, [small([layerOf([dotAt(50, 50)])])]);
  expect(notices).toEqual([]);
});

const CRACKLE = small([layerOf([{ variations: [newVariation('crackle')] }])]);
const DEEP_ZOOM = small([layerOf([squareAt(0, 0, 1e-6)])], { camera: { ...DEFAULT_CAMERA, scale: 5e5 } });

// The probe's shader has no sine, so a fault that is tied to its `roundEven` gets past the probe.
const FALLBACKS = [
  ['there is no WebGL2', SWIRL, { absent: true }, 'No usable GPU was found'],
  ['the GPU fails the probe', SWIRL, { noBlending: true }, 'No usable GPU was found'],
  ['a variation is unsupported', CRACKLE, {}, 'The crackle variation does not run on the GPU'],
  ['the zoom is past float32', DEEP_ZOOM, {}, 'This zoom is too deep for the GPU'],
  ['a shader does not compile', SWIRL, { rewrite: [/roundEven/, 'unknown'] }, 'a shader did not compile'],
  [
    'the GPU draws nothing',
    SWIRL,
    { rewrite: [/(roundEven[^]*)nextChoices =/, '$1 hit.x = -1.0; nextChoices ='] },
    'The GPU drew a blank picture',
  ],
];

for (const [when, fractal, faults, reason] of FALLBACKS) {
  test(`the CPU takes over with a notice when ${when}`, async () => {
    await setFaults(faults);
    const { pictures, notices, offers } = await renderOnGpu(phone.engine, [fractal, fractal]);
    expect(notices).toEqual([expect.stringContaining(reason)]);
    expect(offers).toEqual([]);
    await expectLikeCpu(pictures[0], fractal);
  });
}

test('a GPU that is lost part-way offers the CPU, and fails the job only if that is declined', async () => {
  const long = withRender(SWIRL, { quality: 400 });
  const loseSoon = async () => setFaults({ lostAfterPlots: ((await glLog()).plots['Test GPU'] ?? 0) + 28 });

  await loseSoon();
  const { pictures, offers } = await renderOnGpu(phone.engine, [long]);
  expect(offers).toEqual(['The GPU failed (the context was lost).']);
  await expectLikeCpu(pictures[0], long);

  await loseSoon();
  await expect(renderOnGpu(phone.engine, [long], { retries: false })).rejects.toThrow('Choose the CPU');
});
