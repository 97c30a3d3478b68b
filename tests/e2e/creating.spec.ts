import { blankFractal } from '@/flame/defaults';
import { fractalOf, swirlLayer } from '../support/flames';
import {
  button,
  chooseFromMenu,
  expect,
  expectAccessible,
  openInEditor,
  openLibrary,
  openTab,
  savedRecords,
  setNumber,
  test,
} from './support';

const gasket = { ...blankFractal(), name: 'Plain Gasket' };
const swirl = fractalOf([swirlLayer()], { name: 'Soft Swirl' });

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const picturesOf = (page, noun) => page.getByRole('radiogroup', { name: `${noun} pictures` });
const consoleOf = (scope) => scope.getByRole('group', { name: 'Console' });
const savedLayers = async (page) => (await savedRecords(page)).find(({ id }) => id === gasket.id).layers;

async function readyPictures(page, noun) {
  await expect(picturesOf(page, noun)).toHaveAttribute('aria-busy', 'false');
  return picturesOf(page, noun)
    .locator('img')
    .evaluateAll((images) => images.map(({ src }) => src));
}

async function writeScript(page, source) {
  await openTab(page, 'Script');
  await chooseFromMenu(page, 'New script', 'Changes the open fractal');
  const sheet = page.getByRole('dialog', { name: 'Script 1' });
  await sheet.getByRole('textbox', { name: 'Code' }).fill(source);
  return sheet;
}

test('a chosen style opens in the Editor, and can be 3D', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Choose a style').tap();
  await expect(button(page, 'Grand Julian').locator('img')).toBeVisible();
  await expectAccessible(page);
  await button(page, '3D Spire').tap();
  await expect(page.getByRole('tab', { name: '3D Modeller' })).toBeVisible();
  expect(await savedRecords(page)).toMatchObject([{ dimension: '3D' }]);
});

test('a variant is adopted as one undo step, and the nine stay until more are asked for', async ({ page }) => {
  await openInEditor(page, gasket);
  await openTab(page, 'Variants');
  const nine = await readyPictures(page, 'Variant');
  expect(new Set(nine).size).toBe(9);
  await expectAccessible(page);

  await radio(page, 'Variant 5').tap();
  await expect(radio(page, 'Variant 5')).toBeChecked();
  await expect.poll(() => savedLayers(page)).not.toEqual(gasket.layers);
  await button(page, 'Undo').tap();
  await expect(radio(page, 'Variant 5')).not.toBeChecked();
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(await readyPictures(page, 'Variant')).toEqual(nine);

  await button(page, 'Nine more').tap();
  await expect.poll(() => readyPictures(page, 'Variant')).not.toEqual(nine);

  await radio(page, 'Super variants').tap();
  await setNumber(page, 'Strength', 0);
  await expect.poll(async () => new Set(await readyPictures(page, 'Variant')).size).toBe(1);
});

test('acceptance 4: a child saved from interpolate mode at t = 0.5 lists both parents', async ({ page }) => {
  await openInEditor(page, gasket, [swirl]);
  await openTab(page, 'Breeder');
  await expect(button(page, 'Parent A: Plain Gasket')).toBeVisible();
  await expect(button(page, 'Parent B: Soft Swirl')).toBeVisible();
  await radio(page, 'Interpolate').tap();
  await setNumber(page, 'From A to B', 0.5);
  await expect(radio(page, 'Child 1')).toHaveText('0.50');
  expect(new Set(await readyPictures(page, 'Child')).size).toBe(6);
  await expectAccessible(page);

  await button(page, 'Save child').tap();
  await button(page, 'Open child').tap();
  const child = (await savedRecords(page)).find(({ name }) => name === 'Plain Swirl');
  expect(child.parentIds).toEqual([gasket.id, swirl.id]);
  expect(child.layers[0].transforms.map(({ color }) => color)).toEqual([0, 0.75, 0.75]);

  await chooseFromMenu(page, 'More for this fractal', 'Details');
  await expect(page.getByRole('group', { name: 'Parents' })).toContainText(/Plain Gasket.*Soft Swirl/);
  await expectAccessible(page);
});

test('acceptance 5: an endless loop stops after 10 s with an error, and the fractal is unchanged', async ({ page }) => {
  await openInEditor(page, gasket);
  const sheet = await writeScript(page, 'layer.transforms[0].weight = 9;\nprint("looping");\nwhile (true) {}');
  const started = Date.now();
  await button(sheet, 'Run').tap();
  await expect(consoleOf(sheet)).toContainText('looping');

  // The interface stays live meanwhile.
  await button(sheet, 'Close').tap();
  await expect(sheet).toHaveCount(0);
  await expect(consoleOf(page)).toContainText('The script was stopped after 10 seconds.');
  expect(Date.now() - started).toBeGreaterThanOrEqual(10_000);
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(await savedLayers(page)).toEqual(gasket.layers);
});

test('a script shows its error line, stops at the memory limit, and applies as one undo step', async ({ page }) => {
  await openInEditor(page, gasket);
  const sheet = await writeScript(page, 'layer.duplicate();\nlayer.opacity = 7;');
  const run = async (source) => {
    await sheet.getByRole('textbox', { name: 'Code' }).fill(source);
    await button(sheet, 'Run').tap();
  };
  await button(sheet, 'Run').tap();
  await expect(consoleOf(sheet)).toContainText('Line 2: opacity');
  await expectAccessible(page);
  await run('const dive = () => 1 + dive();\ndive();');
  await expect(consoleOf(sheet)).toContainText('Line 1: Calls or brackets are nested too deeply.');
  await run('const all = [];\nfor (;;) all.push(all.length);');
  await expect(consoleOf(sheet)).toContainText('more than 50 MB');

  await run('layer.duplicate();\nlayer.duplicate();');
  await expect(consoleOf(sheet)).toContainText('Applied');
  await button(sheet, 'Close').tap();
  await expect.poll(() => savedLayers(page)).toHaveLength(3);
  await expectAccessible(page);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test("the Library's Script button leads to the bundled scripts, and typing in one makes a copy", async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Script').tap();
  await button(page, 'Double spiral').tap();
  const code = page.getByRole('textbox', { name: 'Code' });
  await code.press('Control+End');
  await code.pressSequentially('fractal.name = "Mine";');
  await button(page.getByRole('dialog', { name: 'Double spiral copy' }), 'Close').tap();
  await expect
    .poll(() => savedRecords(page, 'scripts'))
    .toMatchObject([{ bundled: false, source: expect.stringMatching(/\nfractal.name = "Mine";$/) }]);

  await button(page, 'Run Double spiral copy').tap();
  await expect(page.getByRole('heading', { name: 'Mine' })).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
});

test('splicing shows three layers of each parent whole on a phone', async ({ page }) => {
  const parent = (id) => ({ ...fractalOf([swirlLayer(), swirlLayer(), swirlLayer()]), id, name: id });
  await openInEditor(page, parent('first'), [parent('second')]);
  await openTab(page, 'Breeder');
  await radio(page, 'Splice').tap();
  const picks = page.getByRole('group', { name: /^Layers of/ }).getByRole('checkbox');
  await expect(picks).toHaveCount(6);
  for (const pick of await picks.all()) await expect(pick).toBeInViewport({ ratio: 1 });
});
