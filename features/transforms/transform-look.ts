import { findLinks } from '@/flame/edits';
import type { Layer, Transform } from '@/flame/schema';

/** Light enough to carry a black letter, and far apart for neighbouring numbers. */
const COLORS = ['#ff7a70', '#ffd54a', '#6ee08a', '#5cd3f5', '#a79bff', '#ff8fd6', '#ffab5e', '#c4ec5f'];
const FINAL_COLOR = '#aab2bd';

/** The same on its chip and on its triangle. */
export function transformColor(layer: Layer, transform: Transform): string {
  const index = layer.transforms.indexOf(transform);
  return index < 0 ? FINAL_COLOR : COLORS[index % COLORS.length];
}

export function transformName(layer: Layer, transform: Transform): string {
  const index = layer.transforms.indexOf(transform);
  return index < 0 ? 'Final transform' : `Transform ${index + 1}`;
}

/** The variation that shapes it most. */
export function leadingVariation({ variations }: Transform): string {
  const main = variations.filter(({ stage }) => stage === 'main');
  const [leader] = [...(main.length > 0 ? main : variations)].sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
  if (!leader) return 'empty';
  return variations.length > 1 ? `${leader.name} +${variations.length - 1}` : leader.name;
}

export interface TransformSummary {
  id: string;
  name: string;
  /** Its number, or "Final". */
  tag: string;
  variation: string;
  color: string;
  /** It only ever follows one other transform. */
  linked: boolean;
}

export function summarize(layer: Layer): TransformSummary[] {
  const linked = findLinks(layer).map(({ to }) => to);
  const summary = (transform: Transform, index: number): TransformSummary => ({
    id: transform.id,
    name: transformName(layer, transform),
    tag: index < 0 ? 'Final' : String(index + 1),
    variation: leadingVariation(transform),
    color: transformColor(layer, transform),
    linked: linked.includes(index),
  });
  return [...layer.transforms.map(summary), ...(layer.finalTransform ? [summary(layer.finalTransform, -1)] : [])];
}
