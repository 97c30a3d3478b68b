import { Cancelled, HostLost, PAGE_READY, serve, StringBridge } from '@/engine/protocol';
import { Refusal } from '@/flame/refusal';
import { PageLink } from '@/services/engine/page-link';
import { superviseEngine } from '@/services/engine/supervisor';

/** The app's phone-side client, joined by strings to pages that run `handlers`. */
function phoneWith(handlers) {
  const [pages, strings] = [[], []];
  const carry = (deliver) => (text) => {
    strings.push(text);
    // As through UTF-8, which would spoil half of a surrogate pair.
    void Promise.resolve().then(() => deliver(Buffer.from(text).toString()));
  };
  const engine = superviseEngine((onDeath) => {
    const page = { threads: undefined, answers: true };
    const bridge = new StringBridge(carry((text) => page.answers && page.link.receive(text)));
    page.link = new PageLink(
      carry((text) => bridge.receive(text)),
      onDeath,
      () => (page.isStopped = true),
    );
    serve(bridge, { configure: ({ threads }) => void (page.threads = threads ?? page.threads), ...handlers });
    pages.push(page);
    void Promise.resolve().then(() => page.link.receive(PAGE_READY));
    return page.link;
  });
  return { engine, pages, strings };
}

const hang = () => new Promise(() => {});

test('bytes and text of any length cross in pieces under 1 MB', async () => {
  const { engine, strings } = phoneWith({ echo: (request) => request });
  const bytes = new Uint8Array(2_000_000).fill(200, 5);
  for (const text of ['🔥'.repeat(500_000), `x${'🔥'.repeat(500_000)}`]) {
    const result = await engine.call('echo', { text, bytes });
    expect(result.text === text && Buffer.from(bytes).equals(result.bytes)).toBe(true);
  }
  expect(Math.max(...strings.map(({ length }) => length))).toBeLessThan(1_000_000);
});

test('events get replies, and a refusal stays a refusal', async () => {
  const { engine } = phoneWith({
    async ask(_, { emit }) {
      throw new Refusal(`No: ${await emit(20)}`);
    },
  });
  const failure = await engine.call('ask', {}, { onEvent: async (value) => value + 1 }).catch((error) => error);
  expect([failure instanceof Refusal, failure.message]).toEqual([true, 'No: 21']);
});

test('a cancel reaches the job', async () => {
  let onAbort;
  const aborted = new Promise((resolve) => (onAbort = resolve));
  const { engine } = phoneWith({ work: (_, { signal }) => (signal.addEventListener('abort', onAbort), hang()) });
  const controller = new AbortController();
  const job = engine.call('work', {}, { signal: controller.signal });
  controller.abort();
  await expect(job).rejects.toBeInstanceOf(Cancelled);
  await aborted;
});

test.each([
  ['dies', (link) => link.onDeath()],
  ['reloads', (link) => link.receive(PAGE_READY)],
])('when the page %s, calls fail as lost, and the next starts a page with the same threads', async (_, fault) => {
  const { engine, pages } = phoneWith({ work: hang, echo: (request) => request });
  await engine.call('configure', { threads: 3 });
  const job = engine.call('work', {});
  fault(pages[0].link);
  await expect(job).rejects.toBeInstanceOf(HostLost);
  expect(await engine.call('echo', 5)).toBe(5);
  expect(pages).toMatchObject([{ isStopped: true }, { threads: 3 }]);
});

test('a page that stopped answering in the background is replaced', async () => {
  jest.useFakeTimers();
  const { engine, pages } = phoneWith({});
  await engine.call('configure', {});
  await engine.checkAlive();
  jest.runAllTimers();
  expect(pages[0].isStopped).toBeUndefined();

  pages[0].answers = false;
  const check = engine.checkAlive();
  jest.runAllTimers();
  await check;
  expect(pages[0].isStopped).toBe(true);
  jest.useRealTimers();
});
