import './support/quiet-console';
import { setAppState } from './support/app-state';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { ControlProviders } from '@/components';
import { Cancelled, HostLost } from '@/engine/protocol';
import { formatBytes, formatDuration } from '@/features/jobs/format';
import { cancelJob } from '@/features/jobs/queue';
import { jobFolder, jobs, outputPath, settleAbandonedJobs, useProgress } from '@/features/jobs/store';
import { addFractal, updateFractal } from '@/features/library/store';
import { startStill } from '@/features/render/still-job';
import { blankFractal, newLayer } from '@/flame/defaults';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { sharing } from '@/services/sharing';

jest.mock('@/services/engine', () => ({ engine: { call: jest.fn() } }));

/** Each `still` call that the engine has had, which the test then plays out step by step. */
let stills;

beforeEach(() => {
  stills = [];
  jest.clearAllMocks();
  jest.useFakeTimers({ advanceTimers: true });
  engine.call.mockImplementation(async (method, request, { signal, onEvent }) => {
    if (signal.aborted) throw new Cancelled();
    if (method === 'thumbnail') return { uri: 'data:image/png;base64,AAAA' };
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Cancelled()));
      const send = (progress, ...bytes) => onEvent({ progress, bytes: Uint8Array.from(bytes) }).catch(reject);
      stills.push({ request, send, end: (emptiness = null) => resolve({ emptiness }), fail: reject });
    });
  });
  render(<ControlProviders />);
});
afterEach(() => setAppState('active'));

const until = (check) => waitFor(check, { interval: 5, timeout: 10_000 });
const stillCall = (index) => until(() => stills[index] ?? expect(stills).toHaveLength(index + 1));
const reaches = (id, state) =>
  until(() => expect([jobs.get(id).state, useProgress.getState()[id]]).toEqual([state, undefined]));
const outputOf = async (id) => [...(await files.read(outputPath(jobs.get(id))))];
const sized = (width, height) => ({ ...blankFractal(), render: { ...blankFractal().render, width, height } });

async function finishedJob(fractal = blankFractal()) {
  const next = stills.length;
  const id = await startStill(fractal);
  const call = await stillCall(next);
  await call.send(1, 7, 8);
  call.end();
  await reaches(id, 'done');
  return id;
}

test('a finished PNG goes to Photos, with the screen kept awake until then', async () => {
  const id = await startStill(blankFractal());
  const call = await stillCall(0);
  await call.send(0.5, 1, 2);
  expect([activateKeepAwakeAsync, deactivateKeepAwake].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
  await call.send(1, 3);
  call.end();
  await screen.findByText('Saved to Photos');
  expect(await outputOf(id)).toEqual([1, 2, 3]);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(await files.uri(outputPath(jobs.get(id))));
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('jobs run one at a time, each with its sub-flames as they were at Start', async () => {
  const source = await addFractal(blankFractal());
  const subFlameRef = { fractalId: source.id, matrix: [1, 0, 0, 0, 1, 0] };
  const first = await startStill(blankFractal());
  const second = await startStill({ ...blankFractal(), layers: [newLayer('2D', { transforms: [], subFlameRef })] });
  const call = await stillCall(0);
  expect([first, second].map((id) => jobs.get(id).state)).toEqual(['running', 'queued']);

  updateFractal({ ...source, layers: [newLayer('2D')] });
  call.end();
  const next = await stillCall(1);
  expect(next.request.fractal.layers[0].subFlameRef.embedded.layers).toEqual(source.layers);
  next.end();
  await reaches(second, 'done');
});

test('cancelling leaves no file, and a cancelled job in the queue lets none overtake', async () => {
  const [first, second, third] = [
    await startStill(sized(16, 16)),
    await startStill(sized(32, 32)),
    await startStill(sized(64, 64)),
  ];
  await (await stillCall(0)).send(0.5, 1, 2);
  await cancelJob(second);
  expect([first, second, third].map((id) => jobs.get(id).state)).toEqual(['running', 'cancelled', 'queued']);
  await cancelJob(first);
  expect((await stillCall(1)).request.fractal.render.width).toBe(64);
  await cancelJob(third);
  for (const id of [first, second, third]) expect(await files.uri(jobFolder(id))).toBeUndefined();
  expect(Asset.create).not.toHaveBeenCalled();
});

test('rapid cancels and restarts leave the queue working', async () => {
  const ids = [];
  for (let round = 0; round < 12; round++) {
    ids.push(await startStill(blankFractal()));
    for (let tick = 0; tick < round * 8; tick++) await Promise.resolve();
    void cancelJob(ids.at(-1));
  }
  for (const id of ids) await reaches(id, 'cancelled');
  expect((await files.list('exports')).filter((id) => ids.includes(id))).toEqual([]);
  expect(await outputOf(await finishedJob())).toEqual([7, 8]);
});

test('the background pauses a job, and the time away does not count towards the time left', async () => {
  const id = await startStill(blankFractal());
  const call = await stillCall(0);
  await call.send(0.1);
  act(() => setAppState('background'));
  const replied = jest.fn();
  const held = call.send(0.2).then(replied);
  await act(() => jest.advanceTimersByTimeAsync(600_000));
  expect([replied.mock.calls.length, useProgress.getState()[id].paused]).toEqual([0, true]);

  act(() => setAppState('active'));
  await held;
  jest.advanceTimersByTime(30_000);
  await call.send(0.4);
  expect(useProgress.getState()[id].secondsLeft / 90).toBeCloseTo(1, 1);
  act(() => setAppState('background'));
  void call.send(0.5);
  await cancelJob(id);
  expect(jobs.get(id).state).toBe('cancelled');
});

test('after the engine dies the job starts again with half the memory, and a clean file', async () => {
  const id = await startStill(blankFractal());
  await (await stillCall(0)).send(0.5, 9, 9, 9);
  stills[0].fail(new HostLost());
  await (await stillCall(1)).send(1, 1);
  stills[1].end();
  await reaches(id, 'done');
  expect(stills.map(({ request }) => request.memoryBudget / 2 ** 20)).toEqual([300, 150]);
  expect(await outputOf(id)).toEqual([1]);
});

test('the third death fails the job, and one in the background does not count', async () => {
  const id = await startStill(blankFractal());
  await stillCall(0);
  act(() => setAppState('background'));
  stills[0].fail(new HostLost());
  await until(() => expect(useProgress.getState()[id].paused).toBe(true));
  act(() => setAppState('active'));
  for (const index of [1, 2, 3]) (await stillCall(index)).fail(new HostLost());
  await screen.findByText(/was not rendered. .*three times/);
  expect(stills.map(({ request }) => request.memoryBudget / 2 ** 20)).toEqual([300, 300, 150, 75]);
  expect([jobs.get(id).state, await files.uri(jobFolder(id))]).toEqual(['failed', undefined]);
});

test('low storage is refused beforehand with the space needed, counting the jobs ahead', async () => {
  const free = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(300e6);
  const id = await startStill(sized(8192, 8192));
  await expect(startStill(sized(8192, 8192))).rejects.toThrow('this needs 407 MB, and 300 MB is free');
  await cancelJob(id);
  free.mockRestore();
});

test('a disk that fills part-way fails the job with the reason, and leaves no file', async () => {
  const writeBytes = () => {
    throw new Error('ENOSPC (No space left on device)');
  };
  const open = jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close() {} });
  const id = await startStill(blankFractal());
  await (await stillCall(0)).send(0.5, 1);
  await screen.findByText(/was not rendered. Storage is full/);
  expect(await files.uri(jobFolder(id))).toBeUndefined();
  open.mockRestore();
});

test('without the photo permission it offers Share and Files', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const job = jobs.get(await finishedJob());
  await screen.findByText('No access to Photos');
  expect(screen.getByText('Save to Files')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Share'));
  expect(shareAsync).toHaveBeenCalledWith(await files.uri(outputPath(job)), { mimeType: 'image/png' });
  expect(Asset.create).not.toHaveBeenCalled();
  await until(() => expect(screen.queryByText('Share')).toBeNull());
});

test('if Photos fails the PNG is kept, and can be saved to Files', async () => {
  const chosen = new Directory(Paths.document, 'chosen');
  chosen.create();
  Directory.pickDirectoryAsync = async () => chosen;
  Asset.create.mockRejectedValueOnce(new Error('The library is unavailable'));
  const id = await finishedJob();
  await screen.findByText('Photos could not save it');
  fireEvent.press(screen.getByText('Save to Files'));
  await screen.findByText('Saved to Files');
  expect([await outputOf(id), [...(await files.read(`chosen/${jobs.get(id).fileName}`))]]).toEqual([
    [7, 8],
    [7, 8],
  ]);
  await expect(sharing.saveToFiles(outputPath(jobs.get(id)))).rejects.toThrow('That folder already has a file named');
});

test('at launch, a job that the last run left unfinished has failed, unless its file is whole', async () => {
  const done = jobs.get(await finishedJob());
  const [cut, queued, whole] = ['cut', 'queued', 'whole'].map((id) => ({
    ...done,
    id,
    state: id === 'queued' ? id : 'running',
  }));
  jobs.stage(cut, queued, whole);
  await files.write(`${outputPath(cut)}.part`, 'half');
  await files.write(outputPath(whole), 'whole');
  await settleAbandonedJobs();
  expect([cut, queued, whole, done].map(({ id }) => jobs.get(id).state)).toEqual(['failed', 'failed', 'done', 'done']);
  expect([jobs.get('cut').error, await files.uri(jobFolder('cut'))]).toEqual([
    'The app was closed before this finished.',
    undefined,
  ]);
});

test('sizes and times read as people say them', () => {
  expect([900, 2_340_000, 268e6, 3.6e9].map(formatBytes)).toEqual(['1 kB', '2.3 MB', '268 MB', '3.6 GB']);
  expect([0.1, 42, 59.5, 3590, 24_120].map(formatDuration)).toEqual(['1 s', '42 s', '1 min', '1 h', '6 h 42 min']);
});
