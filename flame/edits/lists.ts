import { Refusal } from '../refusal';
import { clamp } from '../schema';

export function indexOfId(items: readonly { id: string }[], id: string, noun: string): number {
  const index = items.findIndex((item) => item.id === id);
  if (index < 0) throw new Refusal(`That ${noun} no longer exists.`);
  return index;
}

export const replaced = <Item>(items: readonly Item[], index: number, item: Item): Item[] =>
  items.map((old, i) => (i === index ? item : old));

export const without = <Item>(items: readonly Item[], index: number): Item[] => items.filter((_, i) => i !== index);

export function inserted<Item>(items: readonly Item[], index: number, ...added: Item[]): Item[] {
  return [...items.slice(0, index), ...added, ...items.slice(index)];
}

/** A place beyond either end means that end. */
export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  return inserted(without(items, from), clamp(to, { min: 0, max: items.length - 1 }), items[from]);
}
