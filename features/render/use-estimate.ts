import { useEffect, useState } from 'react';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { useDevice } from '../gpu';
import { withSubFlames } from '../library/store';

/** The preview goes first, and a run of edits asks once. */
const DELAY_MS = 400;

async function estimate(fractal: Fractal, signal: AbortSignal): Promise<number> {
  const request = { fractal: withSubFlames(fractal), embedDocument: false };
  return (await engine.call('estimateStill', request, { signal })).seconds;
}

/** Seconds that this render would take on the CPU, once a trial has shown it. A trial needs an idle engine. */
export function useEstimate(fractal: Fractal, engineIsIdle: boolean): number | undefined {
  const [result, setResult] = useState<{ fractal: Fractal; seconds: number }>();
  const seconds = result?.fractal === fractal ? result.seconds : undefined;
  const wanted = useDevice(fractal.render.device) === 'cpu' && engineIsIdle && seconds === undefined;

  useEffect(() => {
    if (!wanted) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      // Whatever stops the trial also stops the render, which says why.
      estimate(fractal, controller.signal).then(
        (found) => setResult({ fractal, seconds: found }),
        () => {},
      );
    }, DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [fractal, wanted]);

  return seconds;
}
