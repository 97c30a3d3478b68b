import type { Engine, GpuAnswer, GpuCommand, GpuEvent } from '@/engine/protocol';
import { newId } from '@/flame/defaults';

/** A context of the app's own, which the engine draws on by command. */
export interface LentGpu {
  obey(command: GpuCommand): Promise<GpuAnswer>;
  close(): Promise<void>;
}

export interface GpuSessionOptions {
  /** Without it, the engine uses its own contexts. */
  lent?: LentGpu;
  /** Told why the job went over to the CPU. */
  onNotice(notice: string): void;
  /** Asked when the GPU fails part-way. False fails the job. */
  offerCpu(problem: string): Promise<boolean>;
}

/** Holds a session open for `work`, which names it as the `gpu` of its request. */
export async function inGpuSession<Result>(
  engine: Engine,
  { lent, onNotice, offerCpu }: GpuSessionOptions,
  work: (session: string) => Promise<Result>,
): Promise<Result> {
  const session = newId();
  const ending = new AbortController();
  function onEvent(event: GpuEvent): Promise<GpuAnswer | boolean> | void {
    if ('notice' in event) return onNotice(event.notice);
    return 'interruption' in event ? offerCpu(event.interruption) : lent?.obey(event);
  }
  // It ends by being cancelled, or with the host, which fails the work too.
  engine.call('holdGpuSession', { session, lent: Boolean(lent) }, { onEvent, signal: ending.signal }).catch(() => {});
  try {
    return await work(session);
  } finally {
    ending.abort();
    await lent?.close();
  }
}
