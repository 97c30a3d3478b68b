import { newVariation } from '../defaults';
import { allTransforms, rotateMatrix, scaleMatrix, translateMatrix } from '../edits';
import { Refusal } from '../refusal';
import { clamp, LIMITS, type Layer, type Transform, type Variation } from '../schema';
import { seededRandom, type Random } from '../seeded-random';
import { variationNamed, type Parameter } from '../variations';

/** Variants change one variation. Super variants change every variation and matrix, by a strength from 0 to 1. */
export type Mutation = { variation: string } | { strength: number };

const swing = (random: Random, reach: number): number => random.between(-reach, reach);
const inLimits = (value: number): number => clamp(value, LIMITS.number);

/** Stays within the parameter's range, or no further outside it than it was. */
function mutateParameter(value: number, { min, max, whole }: Parameter, strength: number, random: Random): number {
  const reach = Math.min((max - min) / 4, Math.max(Math.abs(value), (max - min) / 10));
  const step = swing(random, strength * reach);
  // Rounded by chance, so that a gentle mutation sometimes moves a whole number too.
  const next = value + (whole ? Math.floor(step + random.next()) : step);
  // Whole numbers are powers and counts, which formulas divide by.
  if (whole && next === 0) return value;
  return clamp(next, { min: Math.min(min, value), max: Math.max(max, value) });
}

function mutateVariation(variation: Variation, strength: number, random: Random): Variation {
  const params = Object.entries(variationNamed(variation.name).params).map(([key, parameter]) => [
    key,
    mutateParameter(variation.params[key] ?? parameter.initial, parameter, strength, random),
  ]);
  const amount = inLimits(variation.amount + swing(random, strength * 0.5 * (Math.abs(variation.amount) || 1)));
  return { ...variation, amount, params: Object.fromEntries(params) };
}

function mutateMatrix(matrix: number[], strength: number, random: Random): number[] {
  const turned = scaleMatrix(
    rotateMatrix(matrix, swing(random, 60 * strength)),
    Math.exp(swing(random, 0.25 * strength)),
  );
  const moved = translateMatrix(
    turned,
    [0, 1, 2].map(() => swing(random, 0.3 * strength)),
  );
  const size = Math.max(...turned.map(Math.abs));
  return moved.map((value) => inLimits(value + swing(random, 0.08 * strength * Math.min(1, size))));
}

function mapTransforms(layer: Layer, edit: (transform: Transform) => Transform): Layer {
  return {
    ...layer,
    transforms: layer.transforms.map(edit),
    finalTransform: layer.finalTransform && edit(layer.finalTransform),
  };
}

/** How often a transform is chosen, as a share of all. A final transform has none. */
function shareOf(transform: Transform, { transforms }: Layer): number {
  return transforms.includes(transform)
    ? transform.weight / transforms.reduce((sum, { weight }) => sum + weight, 0)
    : 0;
}

/** A transform that runs many times in a row, as a spiral's does, multiplies any change, so it gets less of one. */
const restraint = (transform: Transform, layer: Layer): number =>
  clamp(2.5 * (1 - shareOf(transform, layer)), { min: 0.15, max: 1 });

function mutateEverything(layer: Layer, strength: number, random: Random): Layer {
  if (strength === 0) return layer;
  return mapTransforms(layer, (transform) => {
    const own = strength * restraint(transform, layer);
    return {
      ...transform,
      affine: mutateMatrix(transform.affine, own, random),
      ...(transform.post && { post: mutateMatrix(transform.post, own / 2, random) }),
      variations: transform.variations.map((variation) => mutateVariation(variation, own / 2, random)),
    };
  });
}

function introduceVariation(layer: Layer, name: string, boldness: number, random: Random): Layer {
  const withRoom = layer.transforms.filter(({ variations }) => variations.length < LIMITS.variations.max);
  if (withRoom.length === 0) throw new Refusal(`Every transform already holds ${LIMITS.variations.max} variations.`);
  const certain = random.pick(withRoom);
  return mapTransforms(layer, (transform) => {
    if (transform !== certain && !(withRoom.includes(transform) && random.chance(0.25))) return transform;
    const amount = random.pick([-1, 1, 1]) * random.between(0.08, 0.4) * boldness * restraint(transform, layer);
    const added = { ...mutateVariation(newVariation(name), 1, random), amount };
    return { ...transform, variations: [...transform.variations, added] };
  });
}

function mutateOneVariation(layer: Layer, name: string, boldness: number, random: Random): Layer {
  if (!variationsUsed(layer).includes(name)) return introduceVariation(layer, name, boldness, random);
  // Mostly all its uses change alike, which keeps a symmetric flame symmetric.
  const sharedSeed = random.chance(0.7) ? random.seed() : undefined;
  return mapTransforms(layer, (transform) => {
    const own = sharedSeed === undefined ? random : seededRandom(sharedSeed);
    const mutated = (variation: Variation): Variation =>
      variation.name === name ? mutateVariation(variation, boldness * restraint(transform, layer), own) : variation;
    return { ...transform, variations: transform.variations.map(mutated) };
  });
}

/** Those that act on the most points come first. */
export function variationsUsed(layer: Layer): string[] {
  const shares = new Map<string, number>();
  for (const transform of allTransforms(layer)) {
    for (const { name } of transform.variations) shares.set(name, (shares.get(name) ?? 0) + shareOf(transform, layer));
  }
  return [...shares].sort((a, b) => b[1] - a[1]).map(([name]) => name);
}

/**
 * One proposal, for the engine to judge. A variation that the layer lacks is added to it. `boldness` scales the change
 * to one variation; a super variant keeps to its strength.
 */
export function mutateLayer(layer: Layer, mutation: Mutation, random: Random, boldness = 1): Layer {
  if (layer.subFlameRef) throw new Refusal('A sub-flame layer has no transforms of its own. Open its source.');
  return 'strength' in mutation
    ? mutateEverything(layer, clamp(mutation.strength, LIMITS.unit), random)
    : mutateOneVariation(layer, mutation.variation, boldness, random);
}
