import { useMemo } from 'react';
import { DEFAULT_CAMERA, DEFAULT_RENDER, newFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import type { Fractal, Transform } from '@/flame/schema';
import { useSmallPicture } from '@/features/editor/use-small-picture';

const LINES = 7;
const PICTURE = { width: 192, height: 192, quality: 12 };

/** A grid over the square from −1 to 1. Each line is the `square` variation squashed flat, in a colour of its own. */
const GRID: Transform[] = Array.from({ length: LINES }, (_, index) => index / (LINES - 1)).flatMap((share) => {
  const at = 2 * share - 1;
  const line = (color: number, post: number[]): Transform =>
    newTransform('2D', { color, colorSpeed: 1, post, variations: [newVariation('square')] });
  return [line(share / 2, [2, 0, 0, 0, 0.03, at]), line(0.5 + share / 2, [0.03, 0, at, 0, 2, 0])];
});

/** The grid as one variation bends it. Some variations read the affine's offset, so that is not quite zero. */
export function variationSample(name: string): Fractal {
  const variation = newVariation(name);
  const variations = variation.stage === 'main' ? [variation] : [variation, newVariation('linear')];
  const finalTransform = newTransform('2D', { colorSpeed: 0, variations, affine: [1, 0, 0.001, 0, 1, 0.001] });
  return newFractal({
    layers: [newLayer('2D', { transforms: GRID, finalTransform })],
    camera: { ...DEFAULT_CAMERA, scale: 0.3 },
    render: { ...DEFAULT_RENDER, gamma: 3, brightness: 8, densityRadius: 0 },
  });
}

export function useVariationPicture(name: string): string | undefined {
  return useSmallPicture(
    useMemo(() => variationSample(name), [name]),
    PICTURE,
  );
}
