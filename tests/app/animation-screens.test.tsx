import './support/styles';
import { render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { PNG } from 'pngjs';
import { Root } from '@/app/root';
import { animateFractal } from '@/features/animate/actions';
import { FrameCache } from '@/features/animate/preview/frame-cache';
import { animations } from '@/features/animate/store';
import { importAudio } from '@/features/sequencer/import-audio';
import { keepHolding } from '@/features/store/entitlements';
import { newAnimation, newSequence, packLoudness, resizeClip, SILENCE, updateClip } from '@/flame/animation';
import { blankFractal } from '@/flame/defaults';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { press, settle } from './support/screen';

const picture = new Uint8Array(PNG.sync.write(new PNG({ width: 2, height: 2 })));

/** Answers as the phone's host does, for a few frames, and leaves other calls waiting. */
async function answer(method, _request, options) {
  if (method === 'analyseAudio') return { durationSec: 2, loudness: packLoudness(new Float32Array(240).fill(1)) };
  if (method === 'previewAnimation') {
    let order = await options.onEvent(null);
    for (let count = 0; count < 4; count++) order = await options.onEvent({ order, file: picture });
  }
  return new Promise(() => {});
}

test('Animate and the Sequencer mount, play, edit their records and start the sound', async () => {
  jest.useFakeTimers();
  jest.spyOn(engine, 'call').mockImplementation(answer);
  const complaints = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...said) => /act\(/.test(said[0]) || complaints.push(said.join(' ').slice(0, 400)));
  }
  render(<Root />);
  await settle();
  void animateFractal(blankFractal());
  await settle();
  await settle();
  expect(screen.getByLabelText('Animation preview')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Drawing the preview')).toBeNull();
  await press('Pause');
  expect(screen.getByTestId('clock')).not.toHaveTextContent(/^0:00\.0/);
  await press('Morph');
  await press('60 fps');
  expect(animations.all()).toMatchObject([{ motion: 'round-trip', fps: 60 }]);

  await press('Sequencer');
  expect(animations.all()).toHaveLength(1);
  void keepHolding('sequencer', 'owned');
  await settle();
  await settle();
  const { id } = animations.all().find(({ mode }) => mode === 'sequence');
  expect(screen.getByLabelText('Add a keyframe')).toBeOnTheScreen();
  void importAudio(id, { name: 'Song.MP3', size: 3, keep: (path) => files.write(path, 'mp3') }, () => {});
  await press('Audio');
  expect(screen.getByLabelText('The audio curve, from 0 to 1')).toBeOnTheScreen();
  await press('Play');
  expect(createAudioPlayer).toHaveBeenLastCalledWith({ uri: expect.stringMatching(/\.MP3$/) });
  expect(createAudioPlayer.mock.results.at(-1).value.play).toHaveBeenCalledTimes(1);
  await press('Export');
  expect(screen.getByLabelText('Export video')).toBeOnTheScreen();
  expect(complaints).toEqual([]);
});

describe("the preview's cache", () => {
  const lasting = (animation, seconds) =>
    updateClip(animation, animation.clips[0].id, (clip) => resizeClip(clip, seconds));
  function fill(cache, playhead, most = Infinity) {
    const orders = [];
    for (let order; orders.length < most && (order = cache.nextOrder({ thrifty: false, ...playhead }));) {
      orders.push(order);
      cache.receive({ order, file: Uint8Array.of(orders.length) }, playhead.frame);
    }
    return orders;
  }

  test('draws every frame roughly, from just ahead of the playhead, before it sharpens any', () => {
    const cache = new FrameCache(lasting(newAnimation(blankFractal()), 1), SILENCE, 1e6);
    const orders = fill(cache, { frame: 27, lead: 2 });
    expect(orders.slice(0, 4).map(({ frame }) => frame)).toEqual([27, 29, 0, 1]);
    expect(orders.map(({ finish }) => finish)).toEqual([...Array(30).fill('rough'), ...Array(30).fill('sharp')]);
    expect(fill(cache, { frame: 5, lead: 0 })).toMatchObject([{ frame: 5, finish: 'final', width: 720 }]);
  });

  test('keeps only a minute of an hour', () => {
    const cache = new FrameCache(lasting(newSequence(newAnimation(blankFractal())), 3600), SILENCE, 1e6);
    expect(fill(cache, { frame: 0, lead: 1, thrifty: true })).toHaveLength(1800);
    fill(cache, { frame: 90_000, lead: 1, thrifty: true }, 100);
    expect([cache.pictureAt(900), cache.pictureAt(90_010)]).toEqual([undefined, expect.any(Uint8Array)]);
  });
});
