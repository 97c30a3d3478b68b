import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { blankFractal, DEFAULT_CAMERA, DEFAULT_RENDER, newVariation } from '@/flame/defaults';
import { addLinkedTransform, convertTo3D } from '@/flame/edits';
import { fractalOf, layerOf, solidPalette, squareAt, swirlLayer } from '../support/flames';
import {
  button,
  chooseFromMenu,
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
import {
  cellsOf,
  choose,
  expectShown,
  frameBox,
  pagePoint,
  preview,
  shownCells,
  twoFingerDrag,
} from './support/preview';

test.use({ viewport: { width: 360, height: 640 } });

const named = (name, fields = {}) => ({ ...blankFractal(), name, ...fields });
const valueOf = async (page, name) => Number(await numberField(page, name).inputValue());
const valuesOf = (page, names) => Promise.all(names.map((name) => valueOf(page, name)));
const about = (values, digits = 1) => values.map((value) => expect.closeTo(value, digits));
const AFFINE = ['X x', 'Y x', 'O x', 'X y', 'Y y', 'O y'].map((name) => `Affine ${name}`);

test('acceptance 2: dragging a handle updates the preview, and undo restores the coefficients', async ({ page }) => {
  const camera = { ...DEFAULT_CAMERA, centerX: 0.2, centerY: -0.1, scale: 0.45, rotate: 30 };
  await openInEditor(page, named('Tilted', { camera }));
  const before = await shownCells(page);
  await openTab(page, 'Transforms');
  await choose(page, 'Shape');
  await touchDrag(page, await pagePoint(page, camera, [0.5, -0.4375]), await pagePoint(page, camera, [0.8, -0.2375]));
  await expect.poll(() => valuesOf(page, AFFINE)).toEqual(about([0.8, 0, 0, 0.2, 0.5, -0.4375]));
  await openTab(page, 'Edit');
  await expectShown(page, before).toBeGreaterThan(3);

  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
  await expectShown(page, before).toBeLessThan(0.5);
  await openTab(page, 'Transforms');
  expect(await valuesOf(page, AFFINE)).toEqual([0.5, 0, 0, 0, 0.5, -0.4375]);

  await page.keyboard.press('Control+Shift+Z');
  await expect.poll(async () => (await savedRecords(page))[0].layers[0].transforms[0].affine[0]).toBeCloseTo(0.8, 1);
  await page.touchscreen.tap(...Object.values(await pagePoint(page, camera, [-0.4, 0.55])));
  await expect(page.getByRole('radio', { name: /^Transform 2/ })).toBeChecked();
});

test('acceptance 3: the last transform of a layer cannot be deleted', async ({ page }) => {
  await openInEditor(page, fractalOf([layerOf([squareAt(0, 0, 1)])]));
  await openTab(page, 'Transforms');
  await chooseFromMenu(page, 'More for this transform', 'Delete transform');
  await expect(toast(page)).toHaveText('A layer needs at least 1 transform.');
  await expect(page.getByRole('radio', { name: /^Transform 1/ })).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('acceptance 6: dragging a vertex changes the matrix fields, and 2D has no modeller', async ({ page }) => {
  const flat = named('Flat');
  await openInEditor(page, flat);
  const picture = await shownCells(page);
  await expect(page.getByRole('tab', { name: '3D Modeller' })).toHaveCount(0);
  await chooseFromMenu(page, 'More for this fractal', 'Convert to 3D');
  await expect(page.getByRole('heading', { name: 'Flat 3D' })).toBeVisible();
  await expectShown(page, picture).toBeLessThan(0.5);

  await openTab(page, '3D Modeller');
  await choose(page, 'X–Z');
  // From there, x runs to the right and z runs up.
  const vertexAt = (x, z) => pagePoint(page, flat.camera, [x, -z]);
  const Z_AXIS = ['Matrix Z x', 'Matrix Z y', 'Matrix Z z'];
  await touchDrag(page, await vertexAt(0, 1), await vertexAt(-0.4, 0.7));
  await expect.poll(() => valuesOf(page, Z_AXIS)).toEqual(about([-0.4, 0, 0.7]));
  await setNumber(page, 'Matrix Z z', '−0,8');
  await touchDrag(page, await vertexAt(-0.4, -0.8), await vertexAt(-0.8, -0.6));
  await expect.poll(() => valuesOf(page, Z_AXIS)).toEqual(about([-0.8, 0, -0.6]));

  await button(page, 'Back').last().tap();
  await expect(page.getByRole('tab', { name: 'Transforms' })).toBeVisible();
  await expect(page.getByRole('tab', { name: '3D Modeller' })).toHaveCount(0);
});

test('acceptance 8: a sub-flame that leads back to itself is refused', async ({ page }) => {
  await openInEditor(page, named('A'), [named('B')]);
  await chooseFromMenu(page, 'Add layer', 'Sub-flame');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveAccessibleName('B');
  await choose(page, 'B');
  await openTab(page, 'Transforms');
  await button(page, 'Open the source').tap();
  await expect(page.getByRole('heading', { name: 'B', exact: true })).toBeVisible();
  await chooseFromMenu(page, 'Add layer', 'Sub-flame');
  await choose(page, 'A');
  await expect(toast(page)).toHaveText('That would make a cycle: "B" → "A" → "B".');
  await expect(button(page, 'Undo')).toBeDisabled();
});

test("the preview steps back to a selected triangle's handles, only while they are out of reach", async ({ page }) => {
  const fractal = named('Far');
  fractal.layers[0].transforms[1].affine = [0.5, 0, 2, 0, 0.5, 0];
  await openInEditor(page, fractal);
  await openTab(page, 'Transforms');
  const steppedBack = page.getByRole('switch', { name: 'Step back to all handles' });
  await expect(steppedBack).not.toBeChecked();
  await choose(page, /^Transform 2/);
  await expect(steppedBack).toBeChecked();
  await choose(page, /^Transform 1/);
  await expect(steppedBack).not.toBeChecked();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test("the selected transform's chip stays wholly in view", async ({ page }) => {
  const fractal = named('Many');
  const [layer] = fractal.layers;
  layer.transforms = Array.from({ length: 8 }, (_, index) => ({ ...layer.transforms[0], id: `t${index}` }));
  await openInEditor(page, fractal);
  await openTab(page, 'Transforms');
  await choose(page, /^Transform 2/);
  await expect(preview(page)).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('radio', { name: /^Transform 2/ })).toBeInViewport({ ratio: 0.99 });
});

test('pinching, twisting, panning and the wheel move the camera, each in one step', async ({ page }) => {
  await openInEditor(page, named('View'));
  await choose(page, 'View');
  const camera = () => valuesOf(page, ['Zoom', 'Rotation', 'Centre x', 'Centre y']);
  const { x, y, width } = await frameBox(page);
  const at = (across, down) => ({ x: x + width / 2 + across, y: y + width / 2 + down });
  async function expectOneStep(check) {
    await expect(button(page, 'Undo')).toBeEnabled();
    check(await camera());
    await button(page, 'Undo').tap();
    await expect.poll(camera).toEqual([0.35, 0, 0, 0]);
  }

  await touchDrag(page, at(0, 0), at(-0.35 * width, 0));
  await expectOneStep((values) => expect(values).toEqual(about([0.35, 0, 1, 0])));
  await twoFingerDrag(page, [at(-40, 0), at(-100, 0)], [at(40, 0), at(100, 0)]);
  await expectOneStep((values) => expect(values).toEqual(about([0.875, 0, 0, 0])));
  await twoFingerDrag(page, [at(-80, 0), at(0, -80)], [at(80, 0), at(0, 80)]);
  await expectOneStep(([, rotation]) => expect(rotation).toBeGreaterThan(60));
  await page.mouse.move(at(0, 0).x, at(0, 0).y);
  await page.mouse.wheel(0, -100);
  await expectOneStep(([zoom]) => expect(zoom).toBeGreaterThan(0.36));
});

test('an empty picture says why, and offers to find the fractal', async ({ page }) => {
  await openInEditor(page, named('Lost', { camera: { ...DEFAULT_CAMERA, centerX: 500 } }));
  await expect(page.getByText('the fractal lies outside the frame')).toBeVisible();
  await button(page, 'Find it').tap();
  await expect(page.getByText('the fractal lies outside the frame')).toHaveCount(0);
  await expect.poll(async () => Math.max(...(await shownCells(page)))).toBeGreaterThan(60);
});

test('the preview comes back after the engine dies and after WebGL is lost', async ({ page }) => {
  await page.addInitScript(() => {
    window.Worker = class extends Worker {
      constructor(url, options) {
        super(url, options);
        if (options?.name === 'engine') window.killEngine = () => this.dispatchEvent(new Event('error'));
      }
    };
  });
  await openInEditor(page, named('Sturdy'));
  const before = await shownCells(page);
  await choose(page, 'View');
  await setNumber(page, 'Preview quality', 1000);
  await setNumber(page, 'Rotation', 180);
  await page.evaluate(() => killEngine());
  await setNumber(page, 'Preview quality', 100);
  await page.locator('canvas').evaluate((canvas) => {
    const context = canvas.getContext('webgl2').getExtension('WEBGL_lose_context');
    canvas.addEventListener('webglcontextlost', () => setTimeout(() => context.restoreContext()));
    context.loseContext();
  });
  await choose(page, 'Colour');
  await button(page, 'Reverse').tap();
  const turned = before.map((_, index) => before[before.length - 3 - 3 * Math.floor(index / 3) + (index % 3)]);
  await expectShown(page, turned).toBeGreaterThan(2);
  await button(page, 'Undo').tap();
  await expectShown(page, turned).toBeLessThan(1);
});

test('the gradient’s stops are added and dragged by touch, and the sheet slides', async ({ page }) => {
  await openInEditor(page, named('Stops'));
  await choose(page, 'Colour');
  const { x, y, width } = await page.getByRole('img', { name: 'Gradient with 4 stops' }).boundingBox();
  const along = (share) => ({ x: x + 9 + share * (width - 18), y: y + 22 });
  await page.touchscreen.tap(along(0.18).x, along(0.18).y);
  await expect(page.getByText('Stop 2 of 5')).toBeVisible();
  await touchDrag(page, along(0.18), along(0.85));
  await expect(page.getByText('Stop 4 of 5')).toBeVisible();
  expect(await valueOf(page, 'Position')).toBeCloseTo(0.85, 1);
  await button(page, 'Undo').tap();
  await expect
    .poll(async () => (await savedRecords(page))[0].palette.stops.map(({ pos }) => pos))
    .toEqual(about([0, 0.18, 0.35, 0.7, 1]));

  const half = await preview(page).boundingBox();
  const grabber = { x: 40, y: half.y + half.height + 10 };
  await touchDrag(page, grabber, { ...grabber, y: grabber.y + 220 });
  await expect.poll(async () => (await preview(page).boundingBox()).height).toBeGreaterThan(500);
  await openTab(page, 'Transforms');
  await expect.poll(() => preview(page).boundingBox()).toEqual(half);
});

test('the preview blends layers as the engine does in an export', async ({ page }) => {
  const patch = (x, y, color, blend) =>
    layerOf([squareAt(x, y, 1.1)], { name: blend, blend, opacity: 0.8, palette: solidPalette(color) });
  const layers = [
    patch(-0.35, -0.35, '#c08040', 'normal'),
    patch(0.35, -0.35, '#5060b0', 'add'),
    patch(-0.35, 0.35, '#b04090', 'screen'),
    patch(0.35, 0.35, '#40b060', 'multiply'),
  ];
  const fractal = fractalOf(layers, { render: { ...DEFAULT_RENDER, background: '#203040' } });
  const [input, output] = ['in.json', 'out.png'].map((name) => test.info().outputPath(name));
  writeFileSync(input, JSON.stringify(fractal));
  execFileSync(process.execPath, ['build/node/cli.cjs', input, '--out', output, '--size', '235x235'], {
    stdio: 'pipe',
  });
  await openInEditor(page, fractal);

  // The squares overlap in nine patches. These cells lie well inside them.
  const PLACES = [3, 7, 12];
  const inPatch = (_, index) => [Math.floor(index / 48), Math.floor(index / 3) % 16].every((at) => PLACES.includes(at));
  const exported = cellsOf(readFileSync(output)).filter(inPatch);
  const errors = async () => (await shownCells(page)).filter(inPatch).map((value, i) => Math.abs(value - exported[i]));
  await expect.poll(async () => Math.max(...(await errors()))).toBeLessThan(2);
});

test('every part of the Editor is accessible, in the two themes by turns', async ({ page }) => {
  const layer = swirlLayer({ name: 'Swirl' });
  layer.transforms[0].variations.push(newVariation('julian', 0.1));
  await openInEditor(page, convertTo3D(fractalOf([swirlLayer(), addLinkedTransform(layer, layer.transforms[1].id)])));
  await expect(preview(page)).toBeVisible();
  const toggle = (name) => page.getByRole('switch', { name }).tap();
  const stops = [
    () => toggle('Move, scale and rotate'),
    () => choose(page, 'Colour').then(() => toggle('Edit stops')),
    () => choose(page, 'Light'),
    () => choose(page, 'View'),
    () => openTab(page, '3D Modeller'),
    () => openTab(page, 'Transforms'),
    () => choose(page, 'Shape'),
    () => choose(page, 'Weight'),
    () => choose(page, 'Variations').then(() => button(page, 'Add variation').tap()),
  ];
  for (const [index, go] of stops.entries()) {
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
    await go();
    await expectAccessible(page);
  }
});
