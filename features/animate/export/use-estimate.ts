import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { estimateVideoBytes } from '@/engine/protocol';
import { useDevice } from '@/features/gpu';
import { formatBytes, formatDuration } from '@/features/jobs/format';
import { frameCount } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import { engine } from '@/services/engine';

/** What the time for one frame depends on. The length and the frame rate only multiply it. */
function workloadOf({ width, height, quality, motion, motionBlur, clips }: Animation): string {
  const layers = clips.map(({ keyframes }) => keyframes.map(({ fractalSnapshot }) => fractalSnapshot.layers));
  return JSON.stringify([width, height, quality, motion, motionBlur > 0, layers]);
}

/** The export's time and size in words. The trial that times it runs only while `mayRun`. */
export function useEstimate(animation: Animation, mayRun: boolean): string {
  const onCpu = useDevice(animation.device) === 'cpu';
  const workload = useMemo(() => workloadOf(animation), [animation]);
  const [timed, setTimed] = useState<{ workload: string; secondsPerFrame: number }>();
  const isCurrent = timed?.workload === workload;
  const trial = useEffectEvent((signal: AbortSignal) => engine.call('estimateVideo', { animation }, { signal }));

  useEffect(() => {
    if (!mayRun || !onCpu || isCurrent) return;
    const leaving = new AbortController();
    // Without a time the size still shows, and the preview says what is wrong.
    trial(leaving.signal).then(
      (result) => setTimed({ workload, ...result }),
      () => {},
    );
    return () => leaving.abort();
  }, [workload, mayRun, onCpu, isCurrent]);

  const frames = frameCount(animation);
  const time = isCurrent && onCpu ? `About ${formatDuration(timed.secondsPerFrame * frames)} · ` : '';
  return `${time}${frames} frames · up to ${formatBytes(estimateVideoBytes(animation, frames))}`;
}
