export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number;
  between(min: number, max: number): number;
  /** Both ends included. */
  whole(min: number, max: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** A 32-bit seed for another source. */
  seed(): number;
}

function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return (bits ^ (bits >>> 15)) >>> 0;
}

/** SplitMix32. Several seeds name one of many independent streams, such as (seed, layer, chunk). */
export function seededRandom(...seeds: number[]): Random {
  let state = seeds.reduce((mixed, part) => scramble(mixed + 0x9e3779b9) ^ scramble(part), 0);
  const seed = (): number => scramble((state = (state + 0x9e3779b9) | 0));
  const next = (): number => seed() / 2 ** 32;
  const whole = (min: number, max: number): number => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    whole,
    seed,
    between: (min, max) => min + next() * (max - min),
    chance: (probability) => next() < probability,
    pick: (items) => items[whole(0, items.length - 1)],
  };
}
