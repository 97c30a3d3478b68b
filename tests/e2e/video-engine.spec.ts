import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { changed, envelopeOf, frameAt, updateKeyframe } from '@/flame/animation';
import { setCamera, setRender } from '@/flame/edits';
import { phoneEngine } from '../support/phone-bridge';
import * as video from '../support/video';

const { difference, exportTo, framesOf, probe, smallAnimation, stepsOf } = video;
const fractal = video.swirlingFractal();

// All of these drive the phone's engine page, with only strings between it and the app's own export code.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  folder: async ({}, provide) => {
    const folder = video.scratchFolder();
    await provide(folder);
    rmSync(folder, { recursive: true });
  },
  startPhone: async ({ browser }, provide) => {
    const started = [];
    await provide((beforeLoad) => started[started.push(phoneEngine(browser, { beforeLoad })) - 1]);
    await Promise.all(started.map((phone) => phone.close()));
  },
});

/** One frame as the still renderer's PNG file shows it. */
async function asPng(engine, folder, animation, frame) {
  const { width, height, quality } = animation;
  const still = setRender(frameAt(animation, frame).fractal, { width, height, quality });
  const parts = [];
  await engine.call('still', { fractal: still }, { onEvent: ({ bytes }) => void (bytes && parts.push(bytes)) });
  writeFileSync(join(folder, 'still.png'), Buffer.concat(parts));
  return framesOf(join(folder, 'still.png'), 8)[0];
}

test('a loop is H.264 of the right shape and colours, and its seam is an ordinary step', async ({
  startPhone,
  folder,
}) => {
  const { engine, traffic } = startPhone();
  const loop = smallAnimation(setRender(fractal, { background: '#204a30' }), 3, { width: 320, height: 180, fps: 30 });
  const { path, plan } = await exportTo(folder, engine, loop);

  expect(plan.notice).toBeNull();
  expect(probe(path).video).toMatchObject({
    ...{ codec_name: 'h264', pix_fmt: 'yuv420p', color_space: 'bt709', color_range: 'tv' },
    ...{ width: 320, height: 180, avg_frame_rate: '30/1', nb_read_packets: '90', duration: '3.000000' },
  });
  const coarse = framesOf(path, 8);
  for (const frame of [0, 37, 89])
    expect(difference(coarse[frame], await asPng(engine, folder, loop, frame))).toBeLessThan(1.5);
  const steps = stepsOf(framesOf(path, 32));
  expect(steps[89]).toBeLessThan(1.1 * Math.max(steps[88], steps[0]));
  expect(steps[89]).toBeGreaterThan(0.8 * Math.min(steps[88], steps[0]));
  expect(traffic.requests).toEqual(['https://localhost/']);
});

test('identical keyframes give a still video', async ({ startPhone, folder }) => {
  const still = smallAnimation(fractal, 3, { motion: 'round-trip', width: 320, height: 180, fps: 30 });
  const { path } = await exportTo(folder, startPhone().engine, still);
  const frames = framesOf(path, 180);
  const exposures = frames.map(video.mean);
  expect(Math.max(...exposures) - Math.min(...exposures)).toBeLessThan(0.2);
  expect(Math.max(...stepsOf(frames))).toBeLessThan(1);
});

test('a morph survives a lost encoder and a lost host, and goes on from a key frame', async ({
  startPhone,
  folder,
}) => {
  const phone = startPhone(`
    const { encode } = VideoEncoder.prototype;
    VideoEncoder.prototype.encode = function (frame, options) {
      encode.call(this, frame, options);
      if (frame.timestamp === 2_500_000 && !window.lost) (window.lost = true), this.close();
    };`);
  const end = setCamera(fractal, { scale: 0.6, rotate: 80 });
  const morph = video.onFirstClip(smallAnimation(fractal, 5, { motion: 'morph' }), (clip) =>
    updateKeyframe(clip, 1, { fractalSnapshot: end }),
  );
  const reported = [];
  const { path } = await exportTo(folder, phone.engine, morph, (_, frame) => {
    if (frame === 120 && !reported.includes(120)) phone.kill();
    if (frame) reported.push(frame);
  });

  expect(reported.filter((frame, index) => frame <= reported[index - 1])).toEqual([49, 97]);
  const frames = framesOf(path, 8);
  expect(frames).toHaveLength(120);
  for (const frame of [0, 62, 100, 119]) {
    expect(difference(frames[frame], await asPng(phone.engine, folder, morph, frame))).toBeLessThan(1.5);
  }
});

const refusing = (condition) => `
  const { configure } = VideoEncoder.prototype;
  VideoEncoder.prototype.configure = function (config) {
    configure.call(this, ${condition} ? { ...config, codec: 'none' } : config);
  };`;

test('an encoder that refuses the size or the codec gives a smaller video or WebM, with a notice', async ({
  startPhone,
  folder,
}) => {
  const animation = smallAnimation(fractal, 1, { width: 120, height: 120 });
  const aligned = await exportTo(folder, startPhone(refusing('config.width % 16')).engine, animation);
  expect(aligned.plan.notice).toContain('112 × 112');
  expect(probe(aligned.path).video).toMatchObject({ codec_name: 'h264', width: 112, nb_read_packets: '24' });

  const { engine } = startPhone(refusing("config.codec.startsWith('avc')"));
  const sequence = await video.pulsingSequence(engine, video.writeClickTrack(join(folder, 'clicks.wav'), 2), 2);
  const webm = await exportTo(folder, engine, sequence);
  expect(webm.plan.notice).toContain('WebM');
  expect(probe(webm.path)).toMatchObject({ video: { codec_name: 'vp9' }, audio: { codec_name: 'opus' } });
});

test('PNG frames keep the transparency, and stand in where nothing encodes video', async ({ startPhone, folder }) => {
  const { engine } = startPhone('delete window.VideoEncoder');
  const clear = smallAnimation(setRender(fractal, { background: 'transparent' }), 1, { output: 'frames' });
  const { path, plan } = await exportTo(folder, engine, clear);
  const entries = unzipSync(readFileSync(path));
  expect(plan.notice).toBeNull();
  expect(Object.keys(entries)).toEqual(Array.from({ length: 24 }, (_, i) => `frame-${String(i).padStart(4, '0')}.png`));
  writeFileSync(join(folder, 'last.png'), entries['frame-0023.png']);
  const alphas = video.alphasOf(join(folder, 'last.png'));
  expect([alphas[0], Math.max(...alphas) > 128]).toEqual([0, true]);

  const fallback = await engine.call('planVideo', { animation: changed(clear, { output: 'video' }) });
  expect(fallback).toMatchObject({ container: 'zip', notice: expect.stringContaining('cannot encode video') });
});

for (const [format, device, beforeLoad] of [
  ['wav', 'encoded', ''],
  ['m4a', 'copied', ''],
  ['mp3', 'decoded without AudioDecoder', 'delete window.AudioDecoder'],
]) {
  test(`the picture pulses within a frame of each click, with ${format} sound ${device}`, async ({
    startPhone,
    folder,
  }) => {
    const { engine } = startPhone(beforeLoad);
    const clickTrack = video.writeClickTrack(join(folder, `clicks.${format}`), 4);
    const { path } = await exportTo(folder, engine, await video.pulsingSequence(engine, clickTrack, 3, { fps: 60 }));

    const { audio } = probe(path);
    expect(audio.codec_name).toBe('aac');
    expect(Math.abs(audio.duration - 3)).toBeLessThan(0.05);
    const [clicks, pulses] = [video.clicksIn(path), video.pulsesIn(path, 60)];
    expect([clicks.length, pulses.length]).toEqual([3, 3]);
    clicks.forEach((click, index) => expect(Math.abs(click - pulses[index])).toBeLessThan(1 / 60));
  });
}

test('all five formats give the envelope of their clicks, with and without AudioDecoder', async ({
  startPhone,
  folder,
}) => {
  const phones = [startPhone(), startPhone('delete window.AudioDecoder')];
  for (const format of ['mp3', 'm4a', 'wav', 'flac', 'ogg']) {
    const clickTrack = video.writeClickTrack(join(folder, `clicks.${format}`), 23);
    for (const { engine } of phones) {
      const { durationSec, loudness } = await video.analyse(engine, clickTrack);
      const { at, frames } = envelopeOf(loudness, 24);
      const loud = Array.from({ length: frames }, (_, frame) => frame).filter((frame) => at(frame, 0) > 0.5);
      expect(durationSec, format).toBeCloseTo(23, 0);
      expect(loud, format).toEqual(Array.from({ length: 23 }, (_, second) => 24 * second + 12));
    }
  }
  writeFileSync(join(folder, 'notes.mp3'), 'These are words, not sound.');
  await expect(video.analyse(phones[0].engine, join(folder, 'notes.mp3'))).rejects.toThrow(
    'could not be read as audio',
  );
});
