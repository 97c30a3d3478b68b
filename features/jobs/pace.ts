import { isInForeground, onActiveChange, untilReturn } from '@/services/foreground';
import type { Progress } from './store';

/** The rate over a shorter time than this is mostly start-up. */
const SETTLING_MS = 1000;

/** Follows one try at a job: works out the time left, and holds the job while the app is in the background. */
export function startPace(signal: AbortSignal, show: (progress: Progress) => void) {
  let since: { time: number; share: number } | undefined;
  let wasAway = false;
  // A phone may suspend the app between two reports, so the time away is known only from here.
  const stop = onActiveChange(() => {
    since = undefined;
    wasAway ||= !isInForeground();
  });

  async function report(share: number): Promise<void> {
    if (!isInForeground() && !signal.aborted) {
      show({ share, paused: true });
      await untilReturn(signal);
    }
    const time = Date.now();
    if (!since || since.share === 0) since = { time, share };
    const [spent, done] = [time - since.time, share - since.share];
    const known = spent >= SETTLING_MS && done > 0;
    if (!signal.aborted) show({ share, secondsLeft: known ? ((spent / done) * (1 - share)) / 1000 : undefined });
  }

  return { report, stop, wasAway: (): boolean => wasAway };
}
