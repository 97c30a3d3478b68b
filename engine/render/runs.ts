import { clamp } from '@/flame/schema';
import { MAX_RECORDS } from '../kernels/layout';

/** Gives walkers a life of about 8,000 steps, near flam3's 10,000. */
const LONGEST_RUN = 2 ** 23;
const SHORTEST_SPLIT_RUN = 2 ** 20;
/** Small runs take fewer walkers, so that warming up stays a small part of their lives. */
const SHORTEST_LIFE = 1000;
const MIN_RECORDS = 16;

export interface RunSize {
  records: number;
  steps: number;
}

export function sizeOfRun(samples: number): RunSize {
  const records = clamp(Math.round(samples / 4 / SHORTEST_LIFE), { min: MIN_RECORDS, max: MAX_RECORDS });
  return { records, steps: Math.ceil(samples / 4 / records) };
}

/** Cuts samples into runs for workers to take as they come free. The last are short, so that all end together. */
export function* planRuns(samples: number, workers: number): Generator<RunSize> {
  const shortest = Math.min(SHORTEST_SPLIT_RUN, Math.ceil(samples / workers));
  for (let left = samples; left > 0;) {
    const fairShare = workers > 1 ? left / (2 * workers) : left;
    const size = sizeOfRun(Math.min(LONGEST_RUN, left, Math.max(shortest, fairShare)));
    left -= 4 * size.records * size.steps;
    yield size;
  }
}
