import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { samplePalette } from '@/flame/color';
import { paletteNamed } from '@/flame/palettes';
import { difference } from '../support/video';
import { button, chooseFromMenu, downloadOf, expect, openLibrary, openTab, setNumber, test } from './support';
import { cellsOf, choose } from './support/preview';

test.use({ viewport: { width: 360, height: 640 } });

/** The example in docs/guide/editor.md with a linked transform, as a desktop editor would save it. */
function flameFile(rings = 12) {
  const entries = samplePalette(
    paletteNamed('Forge'),
    Array.from({ length: 256 }, (_, index) => (index + 0.5) / 256),
  );
  const colors = entries.map(
    (_, index) => `<color index="${index}" rgb="${entries[(index + 14) % 256].slice(0, 3).join(' ')}"/>`,
  );
  const half = Math.SQRT1_2;
  return `<flame size="224 224" center="0 0" scale="${0.3 * 224}" quality="200" filter="0.5" background="0 0 0"
      brightness="20" gamma="4" gamma_threshold="0.01" vibrancy="1" highlight_power="1">
    <xform weight="0.5" color="0" color_speed="0.5" bubble="0.3" pre_blur="1" coefs="1 0 0 1 0 0" chaos="1 1 1 0"/>
    <xform weight="8" color="0.5" color_speed="0.2" julian="1" julian_power="2" julian_dist="-1"
      coefs="${half} ${half} ${-half} ${half} 0 0.3" chaos="1 1 1 0"/>
    <xform weight="1" color="1" color_speed="0.5" julian="0.45" julian_power="${rings}" julian_dist="-1"
      coefs="1 0 0 1 0 0" opacity="0" chaos="0 0 0 1"/>
    <xform weight="0.5" color="1" color_speed="0" linear="1" coefs="1 0 0 1 0 0" chaos="1 1 1 0"/>
    ${colors.join('')}
  </flame>`;
}

function flam3Cells(flame) {
  const out = test.info().outputPath('flam3.png');
  execFileSync('flam3-render', { input: flame, env: { ...process.env, out, verbose: '0' }, stdio: 'pipe' });
  return cellsOf(readFileSync(out));
}

test('a grand julian built from Blank through the interface matches flam3’s picture of it', async ({ page }) => {
  async function pick(opener, name) {
    await button(page, opener).tap();
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('dialog').getByLabel(name, { exact: true }).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  async function setAll(values) {
    for (const [name, value] of Object.entries(values)) await setNumber(page, name, value);
  }
  const enter = (section, values) => choose(page, section).then(() => setAll(values));
  async function startTransform(number, variation, values) {
    await choose(page, new RegExp(`^Transform ${number}`));
    await choose(page, 'Shape');
    await button(page, 'Reset').tap();
    await choose(page, 'Variations');
    await pick('Replace linear', variation);
    await setAll(values);
  }

  await openLibrary(page);
  await button(page, 'Blank').tap();
  await choose(page, 'Colour');
  await pick('Browse', 'Forge');
  await setNumber(page, 'Rotate', -14);
  await enter('View', { Zoom: 0.3 });

  await openTab(page, 'Transforms');
  await startTransform(1, 'bubble', { Amount: '0,3' });
  await pick('Add variation', 'pre_blur');

  await startTransform(2, 'julian', { power: 2, dist: -1 });
  await enter('Shape', { 'Affine O y': 0.3 });
  for (let turn = 0; turn < 3; turn++) await button(page, 'Rotate 15° right').tap();
  await enter('Colour', { 'Colour speed': 0.2 });
  await enter('Weight', { Weight: 8 });

  await startTransform(3, 'julian', { Amount: 0.45, power: 12, dist: -1 });
  await enter('Weight', { Weight: 1 });
  await chooseFromMenu(page, 'Add to layer', 'Linked transform');

  await openTab(page, 'Render');
  await setAll({ Brightness: 20, Width: 224, Height: 224 });
  const made = cellsOf((await downloadOf(page, () => button(page, 'Render PNG').tap())).bytes);

  expect(difference(made, flam3Cells(flameFile()))).toBeLessThan(1.2);
  // One wrong parameter would show.
  expect(difference(made, flam3Cells(flameFile(6)))).toBeGreaterThan(4);
});
