import { newAnimation } from '@/flame/animation';
import { blankFractal } from '@/flame/defaults';
import { addSubFlame } from '@/flame/edits';
import { artOf, flameText, xform } from '../support/flame-text';
import {
  asEntries,
  button,
  chooseFromMenu,
  downloadOf,
  expect,
  expectAccessible,
  openInEditor,
  openLibrary,
  openTab,
  recordStore,
  savedRecords,
  test,
  tiles,
  toast,
} from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pick(page, opener, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.tap()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const names = async (page) => (await savedRecords(page)).map(({ name }) => name).sort();

test('a pack shows its flames, imports the chosen ones and reports what they lost', async ({ page }) => {
  const pack = [
    flameText({ name: 'Plain' }),
    flameText({ name: 'Broken', head: 'center="left"' }),
    flameText({ name: 'Exotic', body: xform('blur="1" synth="1"') }),
    flameText({ name: 'Unwanted' }),
  ];
  await openLibrary(page);
  await pick(page, button(page, 'Import'), 'diary.txt', 'Dear diary');
  await expect(toast(page)).toContainText('Cannot import diary.txt. No flame was found.');

  await pick(page, button(page, 'Import'), 'Autumn.flame', `\ufeff<Flames>${pack.join('')}</Flames>`);
  await expect(page.getByRole('checkbox').locator('img')).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Flame 2, unreadable').tap();
  await expect(toast(page)).toContainText('center="left"');
  await page.getByRole('checkbox', { name: 'Plain' }).tap();
  await page.getByRole('checkbox', { name: 'Exotic, imports in part' }).tap();
  await button(page, 'Import 2 flames').tap();

  await expect(page.getByRole('group', { name: 'Exotic' })).toContainText('left out: synth');
  await expectAccessible(page);
  await button(page, 'Done').tap();
  await expect(tiles(page)).toHaveText([/Plain/, /Exotic/]);
  expect(await names(page)).toEqual(['Exotic', 'Plain']);
});

test('a copied export pastes back as a new fractal, sub-flame included', async ({ page }) => {
  const source = { ...blankFractal(), name: 'Source' };
  const outer = addSubFlame({ ...blankFractal(), name: 'Outer/../one' }, source);
  await openLibrary(page, [outer, source]);
  await chooseFromMenu(page, `Actions for ${outer.name}`, /Export/);
  await expect(page.getByRole('group', { name: 'In other programs' })).toContainText('has no layers');
  await expectAccessible(page);
  await button(page, 'Copy').tap();
  await expect(toast(page)).toHaveText('Copied');

  await chooseFromMenu(page, 'New', /Paste/);
  await expect(button(page, 'Undo')).toBeVisible();
  const pasted = (await savedRecords(page)).find(({ id }) => ![outer.id, source.id].includes(id));
  expect(artOf(pasted.layers[1].subFlameRef.embedded)).toEqual(artOf(source));

  await chooseFromMenu(page, 'More for this fractal', /Export/);
  await page.getByRole('radio', { name: 'JSON' }).tap();
  const { name, bytes } = await downloadOf(page, () => button(page, 'Download').tap());
  expect([name, artOf(JSON.parse(String(bytes)))]).toEqual(['Outer-one.json', artOf(pasted)]);
});

test('a rendered PNG opens again', async ({ page }) => {
  const blank = blankFractal();
  const fractal = { ...blank, name: 'Étoile 渦', render: { ...blank.render, width: 32, height: 32, quality: 10 } };
  await openInEditor(page, fractal);
  await openTab(page, 'Render');
  const png = await downloadOf(page, () => button(page, /^Render/).tap());

  await page.goto('/');
  await button(page, 'New').tap();
  await pick(page, page.getByRole('menuitem', { name: /Import/ }), png.name, png.bytes);
  await expect.poll(async () => (await savedRecords(page)).map(artOf)).toEqual([artOf(fractal), artOf(fractal)]);
});

test('a gradient file colours the open fractal', async ({ page }) => {
  await openInEditor(page, blankFractal());
  await page.getByRole('radio', { name: 'Colour' }).tap();
  await button(page, 'Browse').tap();
  const gradients = ['Red', 'Green'].map((name, i) => `${name} {\ngradient:\n index=0 color=${255 << (8 * i)}\n}\n`);
  await pick(page, button(page, 'Import'), 'mine.ugr', gradients.join(''));
  await page.getByRole('radio', { name: 'Green', exact: true }).tap();
  await expect.poll(async () => (await savedRecords(page))[0].palette.stops[0].rgba).toBe('#00ff00ff');
});

test('a backup restores beside later changes, and references follow the copy', async ({ page }) => {
  const source = { ...blankFractal(), name: 'Source' };
  const user = addSubFlame({ ...blankFractal(), name: 'User' }, source);
  const script = {
    version: 1,
    id: 's',
    name: 'Mine',
    source: '// é',
    kind: 'create',
    bundled: false,
    updatedAt: user.updatedAt,
  };
  await openLibrary(page, [source, user], {
    ...asEntries('scripts', [script]),
    ...asEntries('animations', [newAnimation(source)]),
  });
  await openTab(page, 'Settings');
  const backup = await downloadOf(page, () => button(page, /^Back up the library/).tap());

  await page.goto('/metadata.json');
  await recordStore(page, asEntries('fractals', [{ ...source, name: 'Changed', updatedAt: new Date().toISOString() }]));
  await page.goto('/');
  await openTab(page, 'Settings');
  await pick(page, button(page, /^Restore a backup/), backup.name, backup.bytes);
  await expect(toast(page)).toHaveText('Restored 2 fractals. The library already had 2 items.');

  const saved = await savedRecords(page);
  const sourcesOfUsers = saved
    .filter(({ name }) => name === 'User')
    .map(({ layers }) => saved.find(({ id }) => id === layers[1].subFlameRef.fractalId).name);
  expect(sourcesOfUsers.sort()).toEqual(['Changed', 'Source']);
});
