import { execFileSync } from 'node:child_process';
import { blankFractal } from '@/flame/defaults';
import {
  button,
  downloadOf,
  expect,
  expectAccessible,
  numberField,
  openInEditor,
  openTab,
  savedRecords,
  setNumber,
  test,
  toast,
  touchDrag,
} from './support';

async function openRenderTab(page, settings) {
  const blank = blankFractal();
  await openInEditor(page, { ...blank, name: 'Gasket', render: { ...blank.render, ...settings } });
  await openTab(page, 'Render');
}

const SLOW = { width: 2048, height: 2048, quality: 5000 };
const decoded = (path) =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 'rawvideo', '-pix_fmt', 'rgba', '-']);
const states = async (page) => (await savedRecords(page, 'jobs')).map(({ state }) => state).sort();
const progress = (page) => page.getByRole('progressbar', { name: 'Rendering Gasket' });

const storedFiles = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('fractal-art-files'));
    const paths = await done(database.transaction('files').objectStore('files').getAllKeys());
    return paths.filter((path) => path.startsWith('exports/'));
  });

test('acceptance 7: a PNG with a transparent background has corners of alpha 0', async ({ page }) => {
  const [width, height] = [160, 120];
  await openRenderTab(page, { quality: 20 });
  await setNumber(page, 'Width', width);
  await setNumber(page, 'Height', height);
  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  await expect(button(page, 'Render PNG')).toContainText(/about \d+ s/);
  await expectAccessible(page);
  const png = await downloadOf(page, () => button(page, 'Render PNG').tap());

  expect(png.name).toMatch(/^Gasket-.*\.png$/);
  const alphas = decoded(png.path).filter((_, index) => index % 4 === 3);
  expect(alphas).toHaveLength(width * height);
  expect([0, width - 1, width * (height - 1), width * height - 1].map((pixel) => alphas[pixel])).toEqual([0, 0, 0, 0]);
  expect(alphas.filter((alpha) => alpha > 128).length).toBeGreaterThan(500);

  await test.step('it can be viewed, downloaded again and deleted after a restart', async () => {
    await page.reload();
    await button(page, 'Exports').tap();
    await expect(button(page, 'Open Gasket')).toContainText('PNG 160 × 120');
    await expectAccessible(page);
    await button(page, 'Open Gasket').tap();
    const picture = page.getByRole('img', { name: 'Gasket' });
    await expect.poll(async () => Math.round((await picture.boundingBox()).width)).toBe(390);
    await page.mouse.dblclick(195, 400);
    await expect.poll(async () => Math.round((await picture.boundingBox()).width)).toBe(3 * 390);
    await expectAccessible(page);
    expect((await downloadOf(page, () => button(page, 'Download').tap())).bytes).toEqual(png.bytes);
    await button(page, 'Delete export').tap();
    await button(page, 'Delete').tap();
    await expect(page.getByText('No exports yet')).toBeVisible();
    expect(await storedFiles(page)).toEqual([]);
  });
});

test('numbers are dragged, finely dragged, stepped and typed, and checked on commit', async ({ page }) => {
  await openRenderTab(page, { width: 1000, height: 1000 });
  const width = numberField(page, 'Width');
  const box = await width.boundingBox();
  const at = (dx, dy = 0) => ({ x: box.x + box.width / 2 + dx, y: box.y + box.height / 2 + dy });

  await touchDrag(page, at(0), at(60));
  const dragged = Number(await width.inputValue());
  expect(dragged).toBeGreaterThan(1150);
  await button(page, 'Undo').tap();
  await expect(width).toHaveValue('1000');
  await touchDrag(page, at(0), at(30), at(30, -100), at(130, -100));
  expect(Number(await width.inputValue()) - 1000).toBeLessThan(dragged - 1000);

  await page.touchscreen.tap(at(0).x, at(0).y);
  await expect(width).toBeFocused();
  await width.fill('');
  await page.keyboard.type('1,024');
  await button(page, 'Swap width and height').tap();
  await expect(numberField(page, 'Height')).toHaveValue('1024');

  await setNumber(page, 'Width', 9000);
  await expect(toast(page)).toHaveText('Width is at most 8192.');
  await setNumber(page, 'Width', 'wide');
  await expect(toast(page)).toContainText('Width needs a number');
  await expect(width).toHaveValue('8192');

  await setNumber(page, 'Gamma', '2,5');
  await page.getByRole('slider', { name: 'Gamma' }).press('ArrowRight');
  await expect(numberField(page, 'Gamma')).toHaveValue('2.6');

  await page.getByRole('radio', { name: 'A4 print' }).tap();
  await expect(width).toHaveValue('3508');
  await button(page, 'Swap width and height').tap();
  await page.getByRole('radio', { name: '4K' }).tap();
  await expect(width).toHaveValue('2160');
});

test('a render goes on after leaving the Editor, is cancelled cleanly, and fails if the app is closed', async ({
  page,
}) => {
  await openRenderTab(page, SLOW);
  await button(page, 'Render PNG').tap();
  await button(page, 'Queue another render').tap();
  await expect.poll(() => states(page)).toEqual(['queued', 'running']);
  await button(page, 'Cancel').tap();
  await expect.poll(() => states(page)).toEqual(['cancelled', 'running']);

  await button(page, 'Back').tap();
  await button(page, 'Exports').tap();
  await expect(progress(page)).toBeVisible();
  await expect(page.getByText(/\d+% · .* left/)).toBeVisible();

  await page.reload();
  await button(page, 'Exports').tap();
  await expect(page.getByText('Failed. The app was closed before this finished.')).toBeVisible();
  await expect.poll(() => states(page)).toEqual(['failed']);
  expect(await storedFiles(page)).toEqual([]);
});

test('a second tab leaves a running render alone, also when its id starts with a dash', async ({ page, context }) => {
  await openRenderTab(page, SLOW);
  await page.evaluate(() => {
    const DASH = 8; // Its place in nanoid's alphabet.
    crypto.getRandomValues = (bytes) => bytes.fill(DASH);
  });
  await button(page, 'Render PNG').tap();
  await expect.poll(() => savedRecords(page, 'jobs')).toMatchObject([{ id: '-'.repeat(12), state: 'running' }]);

  const other = await context.newPage();
  await other.goto('/');
  await expect(button(other, 'Open Gasket')).toBeVisible();
  expect(await other.evaluate(async () => (await navigator.locks.query()).held.length)).toBe(1);
  expect(await states(other)).toEqual(['running']);
});

test('a render whose engine dies starts again and finishes', async ({ page }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    window.budgets = [];
    Worker.prototype.postMessage = function (message) {
      postMessage.call(this, message);
      if (message.method !== 'still' || window.budgets.push(message.request.memoryBudget / 2 ** 20) > 1) return;
      this.terminate();
      this.dispatchEvent(new Event('error'));
    };
  });
  await openRenderTab(page, { width: 64, height: 48, quality: 10 });
  const png = await downloadOf(page, () => button(page, 'Render PNG').tap());
  expect(decoded(png.path)).toHaveLength(64 * 48 * 4);
  expect(await page.evaluate(() => window.budgets)).toEqual([300, 150]);
});
