import { changed } from '@/flame/animation';
import { setCamera, setRender } from '@/flame/edits';
import { difference, framesOf, probe, smallAnimation, stepsOf, swirlingFractal } from '../support/video';
import * as app from './support';
import { openAnimation, playhead, reopenAnimation, savedAnimations, shownPicture } from './support/animations';
import { choose } from './support/preview';

const { button, downloadOf, expect, expectAccessible, setNumber, test } = app;
const swirl = { ...swirlingFractal(), name: 'Swirl' };
const exportVideo = (page) => downloadOf(page, () => button(page, 'Export video').tap());
const expectShown = (page, picture) =>
  expect.poll(async () => difference(picture, await shownPicture(page))).toBeLessThan(3);

test('a loop is set up from the Editor, exported as the preview shows it, watched and listed', async ({ page }) => {
  await app.openInEditor(page, setRender(swirl, { background: 'transparent' }));
  await button(page, 'Animate').tap();
  await setNumber(page, 'Duration', 1);
  await setNumber(page, 'Quality', 10);
  for (const option of ['360p', 'Portrait', '24 fps']) await choose(page, option);
  await button(page.getByRole('group', { name: 'Transform 2' }), /^Reverse/).tap();
  await button(page.getByRole('group', { name: 'Palette' }), 'More turns').tap();
  await button(page, /Colour under the fractal/).tap();
  await page.getByRole('textbox', { name: /hex/i }).fill('#302010');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^About \d+ s · 24 frames · up to/)).toBeVisible();
  await expectAccessible(page);

  const { name, path } = await exportVideo(page);
  expect(name).toMatch(/^Swirl.*\.mp4$/);
  expect(probe(path).video).toMatchObject({
    codec_name: 'h264',
    width: 360,
    height: 640,
    avg_frame_rate: '24/1',
    nb_read_packets: '24',
  });
  const frames = framesOf(path, 8);
  expect(difference(frames[0].subarray(0, 3), [0x30, 0x20, 0x10])).toBeLessThan(1.5);
  const steps = stepsOf(framesOf(path, 32));
  expect(steps[23]).toBeLessThan(1.1 * Math.max(steps[22], steps[0]));

  const track = await playhead(page).boundingBox();
  await app.touchDrag(page, { x: track.x + 8, y: track.y + 22 }, { x: track.x + track.width / 3, y: track.y + 22 });
  const frame = Number(await playhead(page).getAttribute('aria-valuenow'));
  expect(difference(frames[frame], frames[0])).toBeGreaterThan(6);
  await expectShown(page, frames[frame]);

  await button(page, 'Watch').tap();
  await expect.poll(() => page.locator('video').evaluate((video) => video.duration)).toBe(1);
  await expect
    .poll(() => savedAnimations(page))
    .toMatchObject([{ status: 'done', progress: 1, outputUri: expect.stringContaining(name) }]);

  await page.reload();
  await choose(page, 'Animations');
  await expectAccessible(page);
  await app.chooseFromMenu(page, 'Actions for Swirl', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Whirl');
  await button(page, 'Rename').tap();
  await app.chooseFromMenu(page, 'Actions for Whirl', 'Delete');
  await button(page, 'Delete').tap();
  await expect.poll(() => savedAnimations(page)).toEqual([]);
  await expect(button(page, 'Open Swirl')).toBeVisible();
});

test('an animation that was only looked at is not kept, and a changed one is', async ({ page }) => {
  const savedCount = async () => (await savedAnimations(page)).length;
  await app.openInEditor(page, swirl);
  await button(page, 'Animate').tap();
  await expect.poll(savedCount).toBe(1);
  await button(page, 'Back').last().tap();
  await expect.poll(savedCount).toBe(0);

  await button(page, 'Animate').tap();
  await setNumber(page, 'Duration', 2);
  await button(page, 'Back').last().tap();
  await button(page, 'Animate').tap();
  await expect(app.numberField(page, 'Duration')).toHaveValue('2');
});

test('a morph takes its end from the Library and the Editor, and neither side alters the other', async ({ page }) => {
  const other = { ...setCamera(swirlingFractal(), { scale: 0.7, rotate: 40 }), name: 'Close-up' };
  await openAnimation(page, smallAnimation(swirl, 2), [swirl, other]);
  await choose(page, 'Morph');
  await expect(button(page, 'Edit the end')).toBeVisible();
  await expectAccessible(page);
  await app.chooseFromMenu(page, 'End keyframe', 'Take from the Library');
  await choose(page, 'Close-up');
  await app.chooseFromMenu(page, 'End keyframe', /^Edit/);
  await choose(page, 'Light');
  await setNumber(page, 'Gamma', 2);
  await button(page, 'Done').tap();
  await button(page, 'Swap').tap();
  await page.getByRole('switch', { name: /There and back/ }).tap();

  const ends = async () =>
    (await savedAnimations(page))[0].clips[0].keyframes.map(({ fractalSnapshot }) => fractalSnapshot);
  const expected = [
    { camera: other.camera, render: { gamma: 2 } },
    { camera: swirl.camera, render: { gamma: 4 } },
  ];
  await expect.poll(ends).toMatchObject(expected);
  expect((await app.savedRecords(page)).map(({ render }) => render.gamma)).toEqual([4, 4]);

  await page.reload();
  await app.chooseFromMenu(page, 'Actions for Close-up', 'Delete');
  await button(page, 'Delete').tap();
  await expect(button(page, 'Open Close-up')).toHaveCount(0);
  await reopenAnimation(page, 'Swirl');
  const { path } = await exportVideo(page);
  expect(probe(path).video).toMatchObject({
    codec_name: 'h264',
    width: 128,
    avg_frame_rate: '24/1',
    nb_read_packets: '48',
  });
  const frames = framesOf(path, 8);
  await expectShown(page, frames[0]);
  expect(Math.max(...stepsOf(frames).slice(0, -1))).toBeLessThan(difference(frames[0], frames[47]) / 3);
});

test('the preview plays at true speed, and sharpens', async ({ page }) => {
  await openAnimation(page, smallAnimation(swirl, 60, { quality: 10 }));
  await expect(page.getByText(/^Sharpening/)).toBeVisible();
  const before = await shownPicture(page);
  const { played, taken } = await page.evaluate(async () => {
    const press = (name) => (document.querySelector(`[aria-label=${name}]`).click(), performance.now());
    const started = press('Play');
    while (performance.now() - started < 1500) await new Promise(requestAnimationFrame);
    const taken = (press('Pause') - started) / 1000;
    await new Promise(requestAnimationFrame);
    return { taken, played: document.querySelector('[aria-label=Playhead]').ariaValueNow / 24 };
  });
  expect(played / taken).toBeCloseTo(1, 0);
  await expect.poll(() => shownPicture(page)).not.toEqual(before);

  await setNumber(page, 'Duration', 1);
  await expect(page.getByText(/^Sharpening/)).toHaveCount(0);
  await button(page, 'Undo').tap();
  await expect(app.numberField(page, 'Duration')).toHaveValue('60');
});

test('an export shows its frame, pauses in the background, is cancelled, and fails if the app closes', async ({
  page,
}) => {
  const setHidden = (hidden) =>
    page.evaluate((hidden) => {
      Object.defineProperty(document, 'visibilityState', { value: hidden ? 'hidden' : 'visible', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);
  const statuses = async () => (await savedAnimations(page)).map(({ status }) => status);
  const stage = page.getByText(/^Frame \d+ of 3600$/);
  await openAnimation(page, smallAnimation(swirl, 60, { fps: 60, quality: 200 }));

  await button(page, 'Export video').tap();
  await expect(page.getByText(/\d+% · .* left/)).toBeVisible();
  await setHidden(true);
  await expect(page.getByText('Paused')).toBeVisible();
  const pausedAt = await stage.textContent();
  await setHidden(false);
  await expect(stage).not.toHaveText(pausedAt);
  await button(page, 'Cancel').tap();
  await expect.poll(statuses).toEqual(['draft']);

  await button(page, 'Export video').tap();
  await expect.poll(statuses).toEqual(['rendering']);
  await page.reload();
  await reopenAnimation(page, 'Swirl');
  await expect(page.getByText('Failed. The app was closed before this finished.')).toBeVisible();
  await expect.poll(statuses).toEqual(['failed']);
});

test('low storage refuses an export, and says how much it needs', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 5e6, usage: 0 })));
  await openAnimation(page, changed(smallAnimation(swirl, 10), { width: 1280, height: 720, fps: 30 }));
  await button(page, 'Export video').tap();
  await expect(app.toast(page)).toHaveText('Not enough storage: this needs 35 MB, and 5.0 MB is free.');
});
