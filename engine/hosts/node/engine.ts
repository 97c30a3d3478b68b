import { createContext, engineHandlers } from '../../jobs';
import type { JobContext } from '../../jobs/context';
import type { Platform } from '../../platform';
import { connect, serve, type AnswerMessage, type CallMessage, type Engine, type EngineMethods } from '../../protocol';

export interface LocalEngine {
  engine: Engine;
  context: JobContext;
  /** Ends the workers, which would keep the process alive. */
  stop(): void;
}

/** The engine on this thread, with its workers. */
export function startLocalEngine(platform: Platform): LocalEngine {
  const context = createContext(platform);
  let toEngine: (message: CallMessage) => void;
  let toClient: (message: AnswerMessage) => void;
  serve({ send: (message) => toClient(message), listen: (receive) => (toEngine = receive) }, engineHandlers(context));
  const engine = connect<EngineMethods>({
    send: (message) => toEngine(message),
    listen: (receive) => (toClient = receive),
  });
  return { engine, context, stop: () => context.keeper.retire() };
}
