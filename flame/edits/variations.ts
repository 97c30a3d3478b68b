import { newVariation } from '../defaults';
import { Refusal } from '../refusal';
import { LIMITS, variationSchema, type Transform, type Variation } from '../schema';
import { variationNamed } from '../variations';
import { checked } from './checked';
import { moved, replaced, without } from './lists';

function variationAt({ variations }: Transform, index: number): Variation {
  if (!variations[index]) throw new Refusal('That variation no longer exists.');
  return variations[index];
}

export function requireVariationRoom({ variations }: Transform): void {
  const { max } = LIMITS.variations;
  if (variations.length >= max) throw new Refusal(`A transform holds at most ${max} variations.`);
}

export function addVariation(transform: Transform, name: string, amount = 1): Transform {
  requireVariationRoom(transform);
  const variation = checked(variationSchema, newVariation(name, amount));
  return { ...transform, variations: [...transform.variations, variation] };
}

/** `params` are merged into those that the variation has. */
export function updateVariation(
  transform: Transform,
  index: number,
  fields: Partial<Omit<Variation, 'name'>>,
): Transform {
  const old = variationAt(transform, index);
  const known = Object.keys(variationNamed(old.name).params);
  const unknown = Object.keys(fields.params ?? {}).find((key) => !known.includes(key));
  if (unknown) throw new Refusal(`The variation "${old.name}" has no parameter called "${unknown}".`);
  const variation = checked(variationSchema, { ...old, ...fields, params: { ...old.params, ...fields.params } });
  return { ...transform, variations: replaced(transform.variations, index, variation) };
}

/** Swaps in another variation at the same amount. */
export function replaceVariation(transform: Transform, index: number, name: string): Transform {
  const old = variationAt(transform, index);
  if (old.name === name) return transform;
  return { ...transform, variations: replaced(transform.variations, index, newVariation(name, old.amount)) };
}

export function deleteVariation(transform: Transform, index: number): Transform {
  variationAt(transform, index);
  return { ...transform, variations: without(transform.variations, index) };
}

/** Order matters among pre and post variations. */
export function moveVariation(transform: Transform, index: number, to: number): Transform {
  variationAt(transform, index);
  return { ...transform, variations: moved(transform.variations, index, to) };
}
