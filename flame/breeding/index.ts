import { newFractal } from '../defaults';
import { allTransforms, inThreeDimensions, moveTransform, withSuffix } from '../edits';
import { interpolateDocument } from '../interpolation';
import { fractalBetween } from '../interpolation/fractals';
import { mutateLayer } from '../mutation';
import { clamp, fractalSchema, LIMITS, type Fractal, type Layer } from '../schema';
import type { Random } from '../seeded-random';
import { alternateTransforms, mixTransforms } from './crossover';
import { spliceLayers, transplant } from './splice';

export type BreedingMode =
  | { kind: 'alternate' }
  | { kind: 'interpolate'; t: number }
  /** The ids of the layers picked from each parent. */
  | { kind: 'splice'; layerIds: [string[], string[]] }
  | { kind: 'mix' };

export type Parents = [Fractal, Fractal];

export interface Child {
  fractal: Fractal;
  /** How far it lies from A to B, in interpolate mode. */
  t?: number;
  /** What was left out to keep within the limits, for the user. */
  notes: string[];
}

/** From this proposal on, children are also mutated, since parents that are much alike have few distinct ones. */
const FIRST_MUTATED = 16;

/** A hidden layer is no part of the picture that the user chose to breed. */
const canCross = (layer: Layer): boolean => layer.visible && !layer.subFlameRef;

function childName([a, b]: Parents): string {
  const [first, second] = [a, b].map(({ name }) => name.trim().split(/\s+/));
  const name = [...(first.length > 1 ? first.slice(0, -1) : first), second[second.length - 1]].join(' ');
  return name === a.name || name === b.name ? withSuffix(name, ' II') : withSuffix(name, '');
}

/** Each of the host's layers is crossed with one of the guest's. Layers that cannot be crossed come along whole. */
function crossLayers(host: Fractal, guest: Fractal, cross: (own: Layer, mate: Layer) => Layer): Layer[] {
  const mates = host.layers.some(canCross) ? guest.layers.filter(canCross) : [];
  const crossed = host.layers.map((layer, index) =>
    canCross(layer) && mates.length > 0 ? cross(layer, { ...mates[index % mates.length] }) : layer,
  );
  const whole = guest.layers.filter((layer) => !mates.includes(layer));
  return [...crossed, ...transplant(whole, guest, host)];
}

/** Transforms are matched by index, so another order is another way from A to B. */
function reordered(fractal: Fractal, random: Random): Fractal {
  const reorder = (layer: Layer): Layer =>
    layer.transforms.reduce(
      (from, { id }) => moveTransform(from, id, random.whole(0, layer.transforms.length - 1)),
      layer,
    );
  return { ...fractal, layers: fractal.layers.map(reorder) };
}

function interpolated([a, b]: Parents, asked: number, index: number, random: Random): Child {
  const reach = Math.min(0.5, 0.15 + 0.02 * index);
  const near = random.between(Math.max(0.02, asked - reach), Math.min(0.98, asked + reach));
  const t = index === 0 ? asked : Math.round(near * 100) / 100;
  const to = index % 2 === 1 ? reordered(b, random) : b;
  const { max } = LIMITS.variations;
  const untrimmed = t > 0 && t < 1 ? fractalBetween(a, to, t, 'nearer').layers.flatMap(allTransforms) : [];
  const trimmed = untrimmed.some(({ variations }) => variations.length > max);
  const notes = trimmed ? [`Its variations were trimmed to the strongest ${max} on each transform.`] : [];
  return { fractal: interpolateDocument(a, to, t), t, notes };
}

function conceive(parents: Parents, mode: BreedingMode, index: number, random: Random): Child {
  if (mode.kind === 'interpolate') return interpolated(parents, clamp(mode.t, LIMITS.unit), index, random);
  const offered = parents.map((parent, side) =>
    mode.kind === 'splice'
      ? { ...parent, layers: parent.layers.filter(({ id }) => mode.layerIds[side].includes(id)) }
      : parent,
  );
  const [host, guest] = index % 2 === 0 ? offered : offered.reverse();
  const varied = index < 2 ? undefined : random;
  if (mode.kind === 'splice') return { fractal: { ...host, layers: spliceLayers(host, guest, varied) }, notes: [] };
  const layers = crossLayers(host, guest, (own, mate) =>
    mode.kind === 'mix' ? mixTransforms(own, mate, random) : alternateTransforms(own, mate, varied),
  );
  const palette = random.pick([host, guest, guest]).palette;
  return { fractal: { ...host, layers, palette }, notes: [] };
}

/** Only its count of layers, with sub-flames expanded, can put a child of valid parents past a limit. */
function withinLayerLimits(child: Child): Child {
  let { fractal } = child;
  while (fractal.layers.length > 1 && !fractalSchema.safeParse(fractal).success) {
    fractal = { ...fractal, layers: fractal.layers.slice(0, -1) };
  }
  if (fractal === child.fractal) return child;
  return {
    ...child,
    fractal,
    notes: [...child.notes, 'Its top layers were left out, to keep within the limit on layers.'],
  };
}

/**
 * Proposal number `index`, for the engine to judge. Number 0 is the plainest reading of the mode. It is a new fractal
 * that lists both parents, and is 3D if either is.
 */
export function proposeChild(given: Parents, mode: BreedingMode, index: number, random: Random): Child {
  const spatial = given.find(({ dimension }) => dimension === '3D');
  const parents = given.map((parent) => (spatial ? inThreeDimensions(parent) : parent)) as Parents;
  const child = conceive(parents, mode, index, random);
  const { dimension, layers, camera, palette, render } = child.fractal;
  const strength = index < FIRST_MUTATED ? 0 : index / (4 * FIRST_MUTATED);
  const fractal = newFractal({
    name: childName(parents),
    parentIds: parents.map(({ id }) => id),
    layers: layers.map((layer) => (canCross(layer) ? mutateLayer(layer, { strength }, random) : layer)),
    dimension,
    camera,
    palette,
    render,
  });
  return withinLayerLimits({ ...child, fractal });
}
