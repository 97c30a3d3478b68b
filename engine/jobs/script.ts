import {
  connect,
  SCRIPT_LIMITS,
  type AnswerMessage,
  type CallMessage,
  type Handlers,
  type ScriptMethods,
} from '../protocol';
import { OUT_OF_TIME } from '../script/failures';
import type { JobContext } from './context';

/** For the worker's start-up, and for the interpreter to stop the script by itself. */
const GRACE_MS = 500;

/** Each run gets a worker of its own. Ending it is the only way to stop a slow built-in or to get its memory back. */
export const scriptJob =
  ({ platform }: JobContext): Handlers<ScriptMethods>['script'] =>
  async (request, { emit, signal }) => {
    const worker = platform.startWorker<CallMessage, AnswerMessage>('script-worker', (reason) =>
      sandbox.close(new Error(reason)),
    );
    const sandbox = connect<ScriptMethods>(worker);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await Promise.race([
        sandbox.call('script', request, { onEvent: emit, signal }),
        new Promise<typeof OUT_OF_TIME>((resolve) => {
          timer = setTimeout(() => resolve(OUT_OF_TIME), SCRIPT_LIMITS.seconds * 1000 + GRACE_MS);
        }),
      ]);
    } finally {
      clearTimeout(timer);
      worker.terminate();
    }
  };
