import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { addClip, bind, newSequence } from '@/flame/animation';
import * as video from '../support/video';
import * as app from './support';
import { openAnimation, playhead, reopenAnimation, savedAnimations } from './support/animations';
import { choose } from './support/preview';

const { button, expect, expectAccessible, numberField, setNumber, test, toast } = app;
const swirl = { ...video.swirlingFractal(), name: 'Swirl' };
const sequenceOf = (seconds) =>
  newSequence(video.smallAnimation(swirl, seconds, { width: 64, height: 64, quality: 10 }));
const weightBinding = { path: 'layers[0].transforms[2].weight', min: 0.2, max: 1, source: 'audio' };

let folder;
test.beforeAll(() => (folder = video.scratchFolder()));
test.afterAll(() => rmSync(folder, { recursive: true }));

const ownSequencer = (page) =>
  page.addInitScript(() => {
    const state = { behaviour: 'working', holdings: { gpu: 'none', sequencer: 'owned' } };
    localStorage['test-store'] = JSON.stringify({ state, version: 0 });
  });

async function importAudio(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import audio').tap()]);
  await chooser.setFiles(file);
}

async function bindParameter(page, search, min, max) {
  await button(page, 'Bind a parameter').tap();
  await page.getByLabel('Search parameters').fill(search);
  await page.getByRole('dialog').getByRole('button', { name: /\d$/ }).first().tap();
  await setNumber(page, 'Max', max);
  await setNumber(page, 'Min', min);
}

test('acceptance 11: a weight bound from 0.2 to 1 follows the smoothed envelope in the preview', async ({ page }) => {
  await ownSequencer(page);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call((window.sound = this));
    };
  });
  await openAnimation(page, sequenceOf(3));
  await choose(page, 'Audio');
  await importAudio(page, { name: 'notes.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('Only words.') });
  await expect(toast(page)).toContainText('could not be read as audio');
  await expect(button(page, 'Undo')).toBeDisabled();

  // Silent but for a steady tone in the second second, which a half-second average turns into two straight ramps.
  await importAudio(page, video.writeSound(join(folder, 'tone.flac'), 'sin(2*PI*1200*t)*between(t,1,2)', 3));
  await setNumber(page, 'Smoothing', 0.5);
  await bindParameter(page, 'transform 3 weight', 0.2, 1);
  await setNumber(page, 'Min', -1);
  await expect(toast(page)).toContainText('Weight must be above 0');
  await expect(numberField(page, 'Min')).toHaveValue('0.2');
  await expectAccessible(page);

  await button(page, 'Play').tap();
  const seen = await page.evaluate(async () => {
    const textOf = (id) => document.querySelector(`[data-testid=${id}]`).textContent;
    const samples = [];
    while (document.querySelector('[aria-label=Pause]')) {
      await new Promise((resume) => setTimeout(resume, 40));
      samples.push([
        Number(textOf('clock').slice(2, 6)),
        Number(textOf('bound-values').slice(7)),
        window.sound?.currentTime,
      ]);
    }
    return samples;
  });
  const expectedAt = (time) => 0.2 + 0.8 * Math.max(0, Math.min(1, (time - 0.75) / 0.5, (2.25 - time) / 0.5));
  const weights = seen.map(([, weight]) => weight);
  expect([Math.min(...weights), Math.max(...weights)]).toEqual([0.2, 1]);
  // The clock shows tenths, which is 0.16 of weight on a ramp.
  for (const [time, weight] of seen) expect(Math.abs(weight - expectedAt(time + 0.07))).toBeLessThan(0.13);
  const lags = seen.map(([time, , heard]) => Math.abs(heard - time)).sort((a, b) => a - b);
  expect(lags[lags.length >> 1]).toBeLessThan(0.25);

  const track = await playhead(page).boundingBox();
  await page.touchscreen.tap(track.x + 7 + ((track.width - 14) * 24) / 71, track.y + 22);
  await expect(playhead(page)).toHaveAttribute('aria-valuenow', '24');
  await expect(page.getByTestId('bound-values')).toHaveText(`Weight ${expectedAt(24.5 / 24).toFixed(2)}`);
});

test('acceptance 12: without the add-on the Sequencer is the Store, and an earlier sequence is read-only', async ({
  page,
}) => {
  await app.openLibrary(page, [swirl], app.asEntries('animations', [sequenceOf(2)]));
  await reopenAnimation(page, 'Swirl sequence');
  await expect(page.getByText(/^Read-only/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Export|^Add|^Undo/ })).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Export' })).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Back').tap();

  await choose(page, 'Fractals');
  await button(page, 'Open Swirl').tap();
  await button(page, 'Animate').tap();
  await button(page, 'Sequencer').tap();
  await expect(page.getByRole('heading', { name: /^Store/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Export/ })).toHaveCount(0);

  await button(page.getByRole('group', { name: 'Sequencer' }), /^Buy/).tap();
  await choose(page, 'Export');
  await expect(button(page, 'Export video')).toBeEnabled();
});

test('clips are moved, resized, added and deleted on the timeline, with undo, and are saved', async ({ page }) => {
  await ownSequencer(page);
  await openAnimation(page, addClip(sequenceOf(4), swirl), [swirl]);
  const places = async () => (await savedAnimations(page))[0].clips.map(({ start, duration }) => [start, duration]);
  const clip = (number) => page.getByRole('radio', { name: `Clip ${number}` });
  async function drag(target, seconds) {
    const shown = await clip(1).boundingBox();
    const { x, y, width } = await target.boundingBox();
    const from = { x: x + width / 2, y: y + 20 };
    const to = { ...from, x: from.x + (seconds * shown.width) / 4 };
    // Resting before the lift makes it no fling, after which Chromium would ignore the next tap.
    await app.touchDrag(page, from, to, { ...to, y: to.y + 1 }, to);
  }

  await button(page, 'Add a keyframe').tap();
  await choose(page, 'Swirl');
  await expectAccessible(page);
  await drag(clip(1), 3);
  await expect(numberField(page, 'Starts at')).toHaveValue('0');
  await drag(page.getByTestId('resize-clip'), -2);
  const shortened = Number(await numberField(page, 'Duration').inputValue());
  expect(shortened).toBeCloseTo(2, 0);
  await expect(numberField(page.getByRole('group', { name: 'Keyframe 2' }), 'Time')).toHaveValue(String(shortened));
  await button(page, 'Undo').tap();
  await expect(numberField(page, 'Duration')).toHaveValue('4');

  await clip(2).tap();
  await expect(playhead(page)).toHaveAttribute('aria-valuenow', '96');
  await drag(clip(2), 2);
  expect(Number(await numberField(page, 'Starts at').inputValue())).toBeCloseTo(6, 0);
  await setNumber(page, 'Starts at', 3);
  await expect(toast(page)).toHaveText('Clips cannot overlap.');
  await setNumber(page, 'Starts at', 5);
  await button(page, 'Add a clip').tap();
  await choose(page, 'Swirl');
  await clip(2).tap();
  await button(page, 'Delete the clip').tap();
  await expect.poll(places).toEqual([
    [0, 4],
    [11, 6],
  ]);

  const fitted = await clip(1).boundingBox();
  await playhead(page).tap({ position: { x: 2, y: 22 } });
  await button(page, 'Zoom in').tap();
  await expect.poll(async () => (await clip(1).boundingBox()).width / fitted.width).toBeCloseTo(2, 1);
  const empty = { x: fitted.x + 3 * fitted.width, y: fitted.y + 20 };
  await app.touchDrag(page, empty, { ...empty, x: empty.x - 80 });
  await expect.poll(async () => (await clip(1).boundingBox()).x).toBeLessThan(fitted.x - 40);
});

test('a lost binding is flagged and stops the export; a sequence reopens and exports in step with its clicks', async ({
  page,
}) => {
  await ownSequencer(page);
  const sequence = video.onFirstClip(sequenceOf(3), (clip) => bind(clip, weightBinding));
  sequence.clips[0].bindings[0] = { ...weightBinding, path: 'layers[0].transforms[7].weight' };
  await openAnimation(page, sequence);
  await choose(page, 'Export');
  await button(page, 'Export video').tap();
  await expect(toast(page)).toContainText('layers[0].transforms[7].weight is missing');

  await choose(page, 'Audio');
  await button(page.getByRole('group', { name: 'Missing parameter' }), 'Unbind').tap();
  await importAudio(page, video.writeClickTrack(join(folder, 'clicks.ogg'), 3));
  await setNumber(page, 'Smoothing', 0);
  await bindParameter(page, 'brightness', 0.02, 20);
  await expect.poll(async () => (await savedAnimations(page))[0].clips[0].bindings[0]?.min).toBe(0.02);

  await page.reload();
  await reopenAnimation(page, 'Swirl sequence');
  await choose(page, 'Export');
  await choose(page, '30 fps');
  const { path } = await app.downloadOf(page, () => button(page, 'Export video').tap());
  const [clicks, pulses] = [video.clicksIn(path), video.pulsesIn(path, 30)];
  expect([clicks.length, pulses.length]).toEqual([3, 3]);
  clicks.forEach((click, index) => expect(Math.abs(click - pulses[index])).toBeLessThan(1 / 30));
});
