import { allTransforms } from '@/flame/edits';
import type { Fractal, Layer, Transform } from '@/flame/schema';

export interface Selection {
  fractal: Fractal;
  layer: Layer;
  /** May be the final transform. A sub-flame layer has none. */
  transform: Transform | undefined;
}

export function selectionIn(fractal: Fractal, layer = fractal.layers[fractal.layers.length - 1]): Selection {
  return { fractal, layer, transform: layer.transforms[0] };
}

/** What was just added, or else the same item, or else the one that took its place. */
function follow<Item extends { id: string }>(chosen: Item | undefined, before: Item[], after: Item[]): Item {
  const added = after.length > before.length && after.find(({ id }) => !before.some((old) => old.id === id));
  const place = Math.min(chosen ? before.indexOf(chosen) : 0, after.length - 1);
  return added || (after.find(({ id }) => id === chosen?.id) ?? after[place]);
}

/** Carries a selection over to the next version of its fractal. */
export function carrySelection(old: Selection, fractal: Fractal): Selection {
  const layer = follow(old.layer, old.fractal.layers, fractal.layers);
  if (layer.id !== old.layer.id) return selectionIn(fractal, layer);
  return { fractal, layer, transform: follow(old.transform, allTransforms(old.layer), allTransforms(layer)) };
}
