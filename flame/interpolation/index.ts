import { clamp, LIMITS, type Fractal, type Layer, type Transform, type Variation } from '../schema';
import { fractalBetween } from './fractals';

export { interpolateMatrix } from './matrices';
export { interpolatePalette } from './palettes';

/**
 * The fractal a share `t` of the way from one to the other, for drawing. The ends are the keyframes themselves. In
 * between it may pass the document's limits, with up to twice the layers and variations. It is 3D if either end is.
 */
export function interpolate(from: Fractal, to: Fractal, t: number): Fractal {
  if (t <= 0) return from;
  return t >= 1 ? to : fractalBetween(from, to, t, 'cross-fade');
}

/**
 * Like `interpolate`, but within the document's limits, so that it can be saved and edited: what would cross-fade is
 * taken from the nearer end. It keeps the id and name of `from`, or at t = 1 those of `to`.
 */
export function interpolateDocument(from: Fractal, to: Fractal, t: number): Fractal {
  if (t <= 0) return from;
  return t >= 1 ? to : withinLimits(fractalBetween(from, to, t, 'nearer'));
}

/** Several steps of one morph, all with the same layers and transforms, even at the ends: what motion blur needs. */
export const interpolateAlike = (from: Fractal, to: Fractal, steps: number[]): Fractal[] =>
  steps.map((t) => fractalBetween(from, to, t, 'cross-fade'));

function strongest(variations: Variation[]): Variation[] {
  const kept = [...variations].sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount)).slice(0, LIMITS.variations.max);
  return variations.filter((variation) => kept.includes(variation));
}

function transformWithinLimits(transform: Transform): Transform {
  return { ...transform, weight: clamp(transform.weight, LIMITS.weight), variations: strongest(transform.variations) };
}

function layerWithinLimits(layer: Layer): Layer {
  const { transforms, finalTransform, subFlameRef: ref } = layer;
  return {
    ...layer,
    transforms: transforms.map(transformWithinLimits),
    finalTransform: finalTransform && transformWithinLimits(finalTransform),
    subFlameRef: ref?.embedded ? { ...ref, embedded: withinLimits(ref.embedded) } : ref,
  };
}

const withinLimits = (fractal: Fractal): Fractal => ({ ...fractal, layers: fractal.layers.map(layerWithinLimits) });
