import { useEffect, useState } from 'react';

/** What `ask` resolves with, or the error that it fails with; neither until then. It asks again when `ask` changes. */
export function useAnswer<Value>(ask: () => Promise<Value>): { value?: Value; error?: unknown } {
  const [answer, setAnswer] = useState({});
  useEffect(() => {
    let isWanted = true;
    ask().then(
      (value) => isWanted && setAnswer({ value }),
      (error: unknown) => isWanted && setAnswer({ error }),
    );
    return () => void (isWanted = false);
  }, [ask]);
  return answer;
}
