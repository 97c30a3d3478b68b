import { loadInts, storeInts, toReals, type Ints, type Reals } from './intrinsics';
import { RANDOM_COUNTERS, RANDOM_STEPS } from './layout';

/** A hashed counter in each lane: unlike a shift register's, its next value does not wait for this one. */
export function randomBits(): Ints {
  const counter = loadInts(RANDOM_COUNTERS) + loadInts(RANDOM_STEPS);
  storeInts(RANDOM_COUNTERS, counter);
  const once = (counter ^ (counter >>> 16)) * 0x21f0aaad;
  return (once ^ (once >>> 15)) * 0x735a2d97;
}

export const randomUnit = (): Reals => toReals(randomBits() >>> 8) / 2 ** 24;
