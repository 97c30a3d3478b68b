import type { Transform } from '@/flame/schema';

export interface AliasSlot {
  /** The chance of the slot's own index; otherwise `alias` wins. */
  share: number;
  alias: number;
}

/** Vose's table: pick a slot evenly, then its own index or its alias. Slots past the weights never pick themselves. */
export function aliasTable(weights: readonly number[], slots: number): AliasSlot[] {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  const heaviest = weights.indexOf(Math.max(...weights));
  const table = Array.from({ length: slots }, (_, i) => ({
    share: ((weights[i] ?? 0) / total) * slots,
    alias: heaviest,
  }));
  const indexes = [...table.keys()];
  const [small, large] = [indexes.filter((i) => table[i].share < 1), indexes.filter((i) => table[i].share >= 1)];
  while (small.length > 0 && large.length > 0) {
    const [short, donor] = [table[small.pop()!], large.pop()!];
    short.alias = donor;
    table[donor].share -= 1 - short.share;
    (table[donor].share < 1 ? small : large).push(donor);
  }
  return table;
}

/** The weights of the transforms that follow this one. Undefined where they are the plain ones, or would all be 0. */
export function followersOf({ xaos }: Transform, weights: readonly number[]): number[] | undefined {
  const followers = xaos && weights.map((weight, next) => weight * (xaos[next] ?? 1));
  return followers?.some(Boolean) ? followers : undefined;
}
