import { blankFractal, newLayer } from '@/flame/defaults';
import {
  asEntries,
  button,
  chooseFromMenu,
  expect,
  expectAccessible,
  openInEditor,
  openLibrary,
  openTab,
  recordStore,
  savedRecords,
  setNumber,
  test,
  tiles,
  toast,
} from './support';

const named = (name, fields = {}) => ({ ...blankFractal(), name, ...fields });
const savedNames = async (page) => (await savedRecords(page)).map(({ name }) => name).sort();

async function rename(page, from, to) {
  await chooseFromMenu(page, `Actions for ${from}`, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(to);
  await button(page, 'Rename').tap();
}

async function setQuality(page, quality) {
  await openTab(page, 'Render');
  await setNumber(page, 'Quality', quality);
}

test('acceptance 1: a fresh install is empty, and Random makes a fractal that opens in the Editor', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('Create your first fractal')).toBeVisible();
  for (const name of ['Random', 'Script', 'Blank']) await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Random').tap();
  await expect(button(page, 'Undo')).toBeVisible();
  const [{ name }] = await savedRecords(page);
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await page.goBack();
  await expect(tiles(page)).toHaveText([`2D${name}Just now`]);
  await expect(tiles(page).locator('img')).toHaveJSProperty('naturalWidth', 400);

  await page.reload();
  await expect(tiles(page).locator('img')).toHaveAttribute('src', /^blob:/);
  await tiles(page).tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
});

test.describe('in the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('fractals are duplicated, renamed, searched and deleted', async ({ page }) => {
    const source = named('Ember coil');
    const subFlameRef = { fractalId: source.id, matrix: [1, 0, 0, 0, 1, 0] };
    await openLibrary(page, [source, named('Wreath', { layers: [newLayer('2D', { transforms: [], subFlameRef })] })]);
    await expectAccessible(page);

    await chooseFromMenu(page, 'Actions for Ember coil', 'Duplicate');
    await rename(page, 'Ember coil copy', '  ');
    await expect(page.getByText('Type a name.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).click();
    // The field selects its text a moment after it gets the focus, which would take a key typed sooner with it.
    await page.waitForFunction(() => document.activeElement.selectionStart < document.activeElement.selectionEnd);
    await page.keyboard.type('<b>Frost</b> ');
    await page.keyboard.press('Enter');
    await expect.poll(() => savedNames(page)).toEqual(['<b>Frost</b>', 'Ember coil', 'Wreath']);

    await page.getByRole('searchbox').fill('COIL em');
    await expect(tiles(page)).toHaveText([/Ember coil/]);
    await button(page, 'Clear search').tap();

    await chooseFromMenu(page, 'Actions for Ember coil', 'Delete');
    await expect(page.getByRole('dialog')).toContainText('It is a sub-flame of "Wreath"');
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(tiles(page)).toHaveCount(3);
    await chooseFromMenu(page, 'Actions for Ember coil', 'Delete');
    await button(page, 'Delete').tap();
    await expect.poll(() => savedNames(page)).toEqual(['<b>Frost</b>', 'Wreath']);
    const wreath = (await savedRecords(page)).find(({ name }) => name === 'Wreath');
    expect(wreath.layers[0].subFlameRef.embedded.layers).toEqual(source.layers);
  });
});

test('a damaged record is set aside, a newer one is left alone, and the rest load', async ({ page }) => {
  const newer = asEntries('fractals', [named('From the future', { version: 2 })]);
  await openLibrary(page, [named('Sound')], { ...newer, 'fractals/torn.000000000000001.json': '{"version":1,"na' });
  await expect(tiles(page)).toHaveText([/Sound/]);
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
  await button(page, 'Dismiss').tap();
  await expect(page.getByText(/damaged fractal .* set aside/)).toBeVisible();

  const stored = await recordStore(page);
  expect(stored).toMatchObject(newer);
  expect(Object.entries(stored).filter(([key]) => key.includes('torn'))).toEqual([
    [expect.stringMatching(/^damaged\/fractals\//), '{"version":1,"na'],
  ]);
});

test("two tabs do not overwrite each other's work", async ({ page, context }) => {
  await openInEditor(page, named('Shared'));
  const other = await context.newPage();
  await other.goto('/');
  await rename(other, 'Shared', 'Renamed elsewhere');
  await expect.poll(() => savedNames(other)).toEqual(['Renamed elsewhere']);
  await other.close();

  await setQuality(page, 77);
  await button(page, 'Back').tap();
  await expect(page.getByText('"Shared" was also changed in another tab')).toBeVisible();
  const saved = await savedRecords(page);
  expect(Object.fromEntries(saved.map(({ name, render }) => [name, render.quality]))).toEqual({
    Shared: 77,
    'Renamed elsewhere (other tab)': 200,
  });
});

test('an edit outlives a full disk and a reload before it is saved', async ({ page }) => {
  await openInEditor(page, named('Precious'));
  await page.evaluate(() => {
    IDBObjectStore.prototype.add = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await setQuality(page, 77);
  await expect(toast(page)).toContainText('"Precious" could not be saved. Storage is full');
  await expect(button(page, 'Not saved. Retry')).toBeVisible();
  expect((await savedRecords(page))[0].render.quality).toBe(200);

  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await page.reload();
  await expect.poll(async () => (await savedRecords(page)).map(({ render }) => render.quality)).toEqual([77]);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);

  await tiles(page).tap();
  await setQuality(page, 88);
  await page.reload();
  await expect.poll(async () => (await savedRecords(page)).map(({ render }) => render.quality)).toEqual([88]);
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the site starts and draws without a connection, once it has been loaded', async ({ page, context }) => {
    await openLibrary(page);
    await expect.poll(() => page.evaluate(async () => Boolean(await caches.match('canvaskit.wasm')))).toBe(true);
    await context.setOffline(true);
    await page.reload();
    await button(page, 'Blank').tap();
    await button(page, 'Back').tap();
    await expect(tiles(page).locator('img')).toHaveJSProperty('naturalWidth', 400);
  });
});
