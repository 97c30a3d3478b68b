import { useEffect, useState } from 'react';
import { messageOf } from '@/components';

type Ask<Request, Result> = (request: Request, signal: AbortSignal) => Promise<Result>;

export interface EngineResult<Result> {
  /** While `busy`, this is still the answer to the request before. */
  result?: Result;
  error?: string;
  busy: boolean;
}

/** Asks the engine whenever `request` is a new object, and cancels what was asked before. `ask` must not change. */
export function useEngineResult<Request, Result>(request: Request, ask: Ask<Request, Result>): EngineResult<Result> {
  const [answer, setAnswer] = useState<{ request: Request; result?: Result; error?: string }>();
  const busy = answer?.request !== request;

  useEffect(() => {
    if (!busy) return;
    const controller = new AbortController();
    const settle = (outcome: { result?: Result; error?: string }): void => {
      if (!controller.signal.aborted) setAnswer({ request, ...outcome });
    };
    ask(request, controller.signal).then(
      (result) => settle({ result }),
      (error: unknown) => settle({ error: messageOf(error) }),
    );
    return () => controller.abort();
  }, [ask, busy, request]);

  return { result: answer?.result, error: busy ? undefined : answer?.error, busy };
}
