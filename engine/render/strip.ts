import { pixelsPerUnit, planeToPixels, type Size } from '@/flame/camera';
import { multiply, scaling, translation } from '@/flame/matrix';
import type { Camera, RenderSettings } from '@/flame/schema';
import { gutterOf } from '../worker/filters';
import type { Filters, Tone, Walk } from '../worker/protocol';
import type { Leaf } from './scene';

/** The rows of a picture that one histogram covers: often all of them. */
export interface Strip {
  picture: Size;
  top: number;
  height: number;
  filters: Filters;
}

export const wholeStrip = (picture: Size, filters: Filters): Strip => ({
  picture,
  top: 0,
  height: picture.height,
  filters,
});

export function filtersOf({
  supersample,
  filterRadius,
  densityRadius,
  densityMinimum,
  densityCurve,
}: RenderSettings): Filters {
  return { supersample, filterRadius, densityRadius, densityMinimum, densityCurve };
}

export function toneOf({ brightness, gamma, gammaThreshold, vibrancy, highlightPower }: RenderSettings): Tone {
  return { brightness, gamma, gammaThreshold, vibrancy, highlightPower };
}

/** The strip's size in bins, gutter included, and its first row among the whole picture's bins. */
export function binsOf({ picture, top, height, filters }: Strip): Size & { top: number } {
  const [{ supersample }, gutter] = [filters, gutterOf(filters)];
  return {
    width: picture.width * supersample + 2 * gutter,
    height: height * supersample + 2 * gutter,
    top: top * supersample,
  };
}

/** A leaf as seen by a camera, at one moment. */
export interface Shot {
  leaf: Leaf;
  camera: Camera;
}

/** The shot's walk, with a view that leads to the whole picture's bins. */
export function walkOf({ leaf, camera }: Shot, { picture, filters }: Strip): Walk {
  const gutter = gutterOf(filters);
  const toBins = multiply(
    translation(gutter, gutter),
    multiply(scaling(filters.supersample), planeToPixels(camera, picture)),
  );
  const [a, b, c, d, e, f] = toBins;
  const { transforms, finalTransform, spatial } = leaf;
  return { transforms, finalTransform, spatial, view: multiply([a, b, c, 0, d, e, f, 0, 0, 0, 1, 0], leaf.view) };
}

/** Bins in one square unit of the leaf's own plane. */
export const binsPerArea = ({ leaf, camera }: Shot, { picture, filters }: Strip): number =>
  (pixelsPerUnit(camera, picture) * filters.supersample) ** 2 * leaf.areaScale;

/** Past this many bins from the origin, neighbouring float32 values are over a quarter of a bin apart. */
const FLOAT32_REACH = 2 ** 21;

export function needsFloat64(shot: Shot, strip: Strip): boolean {
  const { view } = walkOf(shot, strip);
  return Math.max(...view.slice(0, 8).map(Math.abs)) > FLOAT32_REACH;
}
