import { newVariation } from '@/flame/defaults';
import { withRender } from '../support/engine';
import { fractalOf, layerOf, swirlLayer } from '../support/flames';
import {
  button,
  downloadOf,
  expect,
  expectAccessible,
  openInEditor,
  openLibrary,
  openTab,
  savedRecords,
  setNumber,
  test,
  toast,
} from './support';
import { decodePngs } from './support/gpu';

// These need the export that is built with TEST_STORE=1.

const DAY = 86_400_000;
const UNAVAILABLE = 'Store unavailable, try later';
const tiny = (layer, render = {}) =>
  withRender(fractalOf([layer], { name: 'Tiny' }), { width: 32, height: 24, quality: 50, ...render });

const card = (page, name) => page.getByRole('group', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const rendered = async (page) => (await downloadOf(page, () => button(page, /^Render/).tap())).bytes;
const pixelsOf = (png) => decodePngs([png])[0];

/** Moves the page's date by whole days from now on, also after a reload. */
async function shiftClock(page, days) {
  const shift = (by) => {
    window.realNow ??= Date.now;
    Date.now = () => realNow() + by;
  };
  await page.evaluate(shift, days * DAY);
  await page.addInitScript(shift, days * DAY);
}

test('acceptance 9: the trial makes the GPU selectable, and its end goes back to the CPU', async ({ page }) => {
  await openInEditor(page, tiny(swirlLayer(), { device: 'gpu' }));
  await openTab(page, 'Render');
  await expect(radio(page, 'CPU')).toBeChecked();
  const onCpu = pixelsOf(await rendered(page));

  await radio(page, 'GPU').tap();
  await button(page, 'Start GPU trial').tap();
  await expect(card(page, 'GPU rendering')).toContainText('On trial until');
  await button(page, 'Back').last().tap();
  await radio(page, 'CPU').tap();
  await radio(page, 'GPU').tap();
  await expect(radio(page, 'GPU')).toBeChecked();
  // One seed always gives the CPU the same pixels, so other pixels are the GPU's.
  const onGpu = pixelsOf(await rendered(page));
  expect(onGpu.equals(onCpu)).toBe(false);
  expect(onGpu.reduce((sum, value, at) => sum + Math.abs(value - onCpu[at]), 0) / onGpu.length).toBeLessThan(3);

  await shiftClock(page, 7);
  expect(pixelsOf(await rendered(page)).equals(onCpu)).toBe(true);
  await expect(radio(page, 'CPU')).toBeChecked();

  await shiftClock(page, 0);
  await page.goto('/');
  await openTab(page, 'Store');
  await expect(card(page, 'GPU rendering')).toContainText('Trial ended');
  await expect(button(page, 'Start GPU trial')).toHaveCount(0);
});

test('acceptance 10: an unsupported variation renders on the CPU with a notice', async ({ page }) => {
  await openInEditor(page, tiny(layerOf([{ variations: [newVariation('crackle')] }]), { device: 'gpu' }));
  await openTab(page, 'Render');
  await radio(page, 'GPU').tap();
  await button(card(page, 'GPU rendering'), 'Buy for $4.99').tap();
  await button(page, 'Back').last().tap();
  await expect(radio(page, 'GPU')).toBeChecked();

  const pixels = pixelsOf(await rendered(page));
  await expect(toast(page)).toHaveText('The crackle variation does not run on the GPU, so the CPU renders this.');
  expect(new Set(pixels).size).toBeGreaterThan(10);
});

test("expo-gl's context serves where the engine has none, and losing it offers the CPU", async ({ page }) => {
  await page.addInitScript(() => {
    // As in Safari 16, whose Workers have no WebGL.
    window.Blob = class extends Blob {
      constructor(parts, options) {
        super(options?.type === 'text/javascript' ? ['self.OffscreenCanvas = undefined;', ...parts] : parts, options);
      }
    };
    const { beginTransformFeedback } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.beginTransformFeedback = function (mode) {
      // Well past the probe and the warm-up.
      if ((this.steps = (this.steps ?? 0) + 1) === 500) this.getExtension('WEBGL_lose_context').loseContext();
      beginTransformFeedback.call(this, mode);
    };
  });
  await openInEditor(page, tiny(swirlLayer(), { device: 'gpu', quality: 300 }));
  await openTab(page, 'Render');
  await radio(page, 'GPU').tap();
  await button(page, 'Start GPU trial').tap();
  await button(page, 'Back').last().tap();

  await button(page, /^Render/).tap();
  await expect(page.getByText('The GPU failed (the context was lost).')).toBeVisible();
  const { bytes } = await downloadOf(page, () => button(page, 'Retry on the CPU').tap());
  expect(new Set(pixelsOf(bytes)).size).toBeGreaterThan(10);
});

test('the Store shows each answer that a store can give', async ({ page }) => {
  await openLibrary(page);
  await openTab(page, 'Store');
  const sequencer = card(page, 'Sequencer');
  const buyAs = async (behaviour) => {
    await radio(page, behaviour).tap();
    await button(sequencer, /^Buy/).tap();
  };
  await expect(page.getByText('This build charges nothing')).toBeVisible();
  await expect(button(sequencer, 'Buy for $6.99')).toBeEnabled();
  await expectAccessible(page);

  for (const behaviour of ['Unreachable', 'Cancelled', 'Refused']) {
    await buyAs(behaviour);
    await expect(page.getByRole('status').filter({ hasText: UNAVAILABLE })).toHaveCount(+(behaviour !== 'Cancelled'));
    await expect(sequencer).toContainText('Not owned');
  }

  await buyAs('Pending');
  await expect(sequencer).toContainText('Waiting for approval');
  await button(page, 'Approve payments').tap();
  await expect(sequencer).toContainText('Owned');
  await button(page, 'Refund purchases').tap();
  await expect(sequencer).toContainText('Not owned');

  await buyAs('Slow');
  await expect(page.getByRole('progressbar', { name: 'Waiting for the store' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Buy|Restore)/, disabled: true })).toHaveCount(3);
  await expect(sequencer).toContainText('Owned');

  await radio(page, 'Unreachable').tap();
  await page.reload();
  await openTab(page, 'Store');
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(sequencer).toContainText('Owned');

  // As on a new phone.
  await page.evaluate(() => localStorage.removeItem('entitlements.local'));
  await page.reload();
  await openTab(page, 'Store');
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(sequencer).toContainText('Not owned');
  await radio(page, 'Working').tap();
  await button(page, 'Restore').tap();
  await expect(sequencer).toContainText('Owned');
});

test('each setting takes effect, and lasts', async ({ page }) => {
  await openLibrary(page, [tiny(swirlLayer())]);
  await openTab(page, 'Store');
  await button(page, 'Start GPU trial').tap();
  await openTab(page, 'Settings');
  await radio(page, 'Dark').tap();
  await radio(page, 'GPU').tap();
  await setNumber(page, 'CPU threads', 1);

  await page.reload();
  await expect(page.getByTestId('library-tile').locator('img').first()).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(245, 245, 245)');
  await expect(page.getByText(/SwiftShader|ANGLE/)).toBeVisible();
  await expectAccessible(page);

  await expect(button(page, /^Clear render cache/)).toContainText(/[1-9]\d* kB/);
  await button(page, /^Clear render cache/).tap();
  await expect(toast(page)).toHaveText('Render cache cleared');

  await button(page, 'Device check').tap();
  for (const finding of [/on 1 of \d+ cores/, /SIMD is on/, /MB a second/, /was drawn by/, /MP4 at/]) {
    await expect(page.getByText(finding)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Close').tap();

  await button(page, 'Open-source licences').tap();
  await button(page, /^@babel\/code-frame/).tap();
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await button(page, 'New').tap();
  await page.getByRole('menuitem', { name: 'Blank' }).tap();
  await expect
    .poll(async () => (await savedRecords(page)).map(({ render }) => render.device).sort())
    .toEqual(['cpu', 'gpu']);
});
