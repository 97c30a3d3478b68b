import { HostLost } from '@/engine/protocol';
import { openPreviewFeed } from '@/features/editor/preview/preview-feed';

const FRAME = { pictures: {}, quality: 1, emptiness: null };
const settle = () => jest.advanceTimersByTimeAsync(0);

function start() {
  const calls = [];
  const call = (method, request, options) =>
    new Promise((resolve, reject) => calls.push({ method, request, resolve, reject, ...options }));
  const listener = { onFrame: jest.fn(), onFinished: jest.fn(), onError: jest.fn() };
  const sent = () => calls.map(({ request }) => request.quality);
  return { feed: openPreviewFeed({ call }, listener), calls, sent, listener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the newest request replaces those that wait for a first frame', () => {
  const { feed, calls, sent } = start();
  [1, 2, 3].forEach((quality) => feed.show({ quality }));
  expect(sent()).toEqual([1]);
  calls[0].onEvent(FRAME);
  feed.show({ quality: 4 });
  calls[0].onEvent(FRAME);
  expect(sent()).toEqual([1, 3]);
});

test('a finger that rests gets a refined picture', async () => {
  const { feed, calls } = start();
  feed.show({ quality: 1, draft: true });
  calls[0].resolve();
  await jest.advanceTimersByTimeAsync(500);
  expect(calls.map(({ request }) => request.draft)).toEqual([true, false]);
});

test('a lost host is asked again, and reported the third time running', async () => {
  const { feed, calls, sent, listener } = start();
  feed.show({ quality: 1 });
  for (const index of [0, 1, 2]) {
    expect(listener.onError).not.toHaveBeenCalled();
    calls[index].reject(new HostLost());
    await settle();
  }
  expect(sent()).toEqual([1, 1, 1]);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('closing cancels the work and frees the view', () => {
  const { feed, calls } = start();
  feed.show({ quality: 1 });
  feed.close();
  expect(calls[0].signal.aborted).toBe(true);
  expect(calls[1]).toMatchObject({ method: 'closePreview', request: { view: calls[0].request.view } });
});
