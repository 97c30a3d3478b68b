import type { GpuRun } from '../../protocol';
import { BATCH_CAPACITY, ROUND_STEPS } from '../layout';

/** A bin with only a few hits in one batch still fits in the next. */
const FASTEST_GROWTH = 8;

export interface Batch {
  /** Walkers whose hits count. */
  plotting: number;
  rounds: number;
  /** Its samples over those of the batch before; 0 for the first. */
  growth: number;
}

/** The first batch fits in one bin. Each shows which bins are hot, so that the next can be larger. */
export function* planBatches(run: Pick<GpuRun, 'walkers' | 'samples' | 'largestBatch'>): Generator<Batch> {
  const fullRound = ROUND_STEPS * run.walkers;
  const largest = fullRound * Math.max(1, Math.floor(run.largestBatch / fullRound));
  for (let left = run.samples, before = 0; left > 0; left -= before) {
    const wanted = Math.min(left, largest, before * FASTEST_GROWTH || BATCH_CAPACITY);
    const rounds = Math.ceil(wanted / fullRound);
    const plotting = Math.ceil(wanted / rounds / ROUND_STEPS);
    const size = plotting * rounds * ROUND_STEPS;
    yield { plotting, rounds, growth: before && size / before };
    before = size;
  }
}
