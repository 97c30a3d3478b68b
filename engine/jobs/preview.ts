import { View } from '../preview/view';
import type { Handlers, RenderMethods } from '../protocol';
import type { JobContext } from './context';

interface Session {
  view?: View;
  /** Aborted by the next request. */
  latest?: AbortController;
  /** Settles when the requests so far have ended. */
  turn: Promise<unknown>;
}

export function previewJobs({
  keeper,
  platform,
}: JobContext): Pick<Handlers<RenderMethods>, 'preview' | 'closePreview'> {
  const sessions = new Map<string, Session>();

  /** Ends the request before, and runs `work` once it has. */
  function takeOver(name: string, work: (session: Session, replaced: AbortController) => Promise<void>): Promise<void> {
    const session = sessions.get(name) ?? { turn: Promise.resolve() };
    sessions.set(name, session);
    session.latest?.abort();
    const replaced = (session.latest = new AbortController());
    const done = session.turn.then(() => work(session, replaced));
    session.turn = done.catch(() => {});
    return done;
  }

  return {
    preview: (request, { emit, signal }) =>
      takeOver(request.view, async (session, replaced) => {
        if (replaced.signal.aborted || signal.aborted) return;
        signal.addEventListener('abort', () => replaced.abort());
        if (!request.draft) keeper.retireIfWorn();
        await keeper.use(async (pool) => {
          if (session.view?.pool !== pool) session.view = new View(pool, platform.carriesBytes);
          const { view } = session;
          try {
            for await (const frame of view.frames(request, signal, replaced.signal)) {
              await emit(frame).catch((error: unknown) => {
                view.forgetShown();
                throw error;
              });
            }
          } catch (error) {
            if (error !== replaced.signal.reason) throw error;
          }
        });
      }),
    closePreview: ({ view: name }) =>
      takeOver(name, async (session, replaced) => {
        session.view?.close();
        session.view = undefined;
        if (!replaced.signal.aborted) sessions.delete(name);
      }),
  };
}
