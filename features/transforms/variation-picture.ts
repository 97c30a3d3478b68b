import { useMemo } from 'react';
import { useSmallPicture } from '@/features/editor/use-small-picture';
import { DEFAULT_CAMERA, DEFAULT_RENDER, newFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { inThreeDimensions, setCamera } from '@/flame/edits';
import type { Fractal, Transform, Variation } from '@/flame/schema';
import { variationNamed } from '@/flame/variations';

const LINES = 7;
const PICTURE = { width: 192, height: 192, quality: 12 };

/** Some variations take their shape from the affine's offset, so there is one, and the grid starts as far back. */
const [X, Y] = [0.6, 0.5];
const AFFINE = [1, 0, X, 0, 1, Y];

/** A grid over the square from −1 to 1. Each line is the `square` variation squashed flat, in a colour of its own. */
const GRID: Transform[] = Array.from({ length: LINES }, (_, index) => index / (LINES - 1)).flatMap((share) => {
  const at = 2 * share - 1;
  const line = (color: number, post: number[]): Transform =>
    newTransform('2D', { color, colorSpeed: 1, post, variations: [newVariation('square')] });
  return [line(share / 2, [2, 0, -X, 0, 0.03, at - Y]), line(0.5 + share / 2, [0.03, 0, at - X, 0, 2, -Y])];
});

/** Such a variation only lifts points out of the plane, so it is shown on top of `linear` and from the side. */
function movesOnlyDepth({ name, params }: Variation): boolean {
  const [a, b, c, d, e, f] = AFFINE;
  const input = { x: 0.3, y: 0.4, z: 0.5, amount: 1, affine: { a, b, c, d, e, f }, random: () => 0.7 };
  const { x, y, z } = variationNamed(name).formula(input, params);
  return x === 0 && y === 0 && !!z;
}

/** The grid as one variation bends it. */
function variationSample(name: string): Fractal {
  const variation = newVariation(name);
  const inDepth = movesOnlyDepth(variation);
  const variations = variation.stage === 'main' && !inDepth ? [variation] : [variation, newVariation('linear')];
  const finalTransform = newTransform('2D', { colorSpeed: 0, variations, affine: AFFINE });
  const flat = newFractal({
    layers: [newLayer('2D', { transforms: GRID, finalTransform })],
    camera: { ...DEFAULT_CAMERA, scale: 0.3 },
    render: { ...DEFAULT_RENDER, gamma: 3, brightness: 8, densityRadius: 0 },
  });
  return inDepth ? setCamera(inThreeDimensions(flat), { yaw: 30, pitch: 60, centerZ: 0.4 }) : flat;
}

export function useVariationPicture(name: string): string | undefined {
  return useSmallPicture(
    useMemo(() => variationSample(name), [name]),
    PICTURE,
  );
}
