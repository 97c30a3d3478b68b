import { EXACT_CLASSES } from '../kernels/layout';
import type { Filters } from './protocol';

// The filters have flam3's shapes and roundings, so that artists' files keep their sharpness and exposure.

/** In standard widths, where a Gaussian is cut off. */
const SUPPORT = 1.5;
const gaussianExponent = (distance: number): number => -2 * distance ** 2;

/** Weights along one axis, from bins to a pixel. */
export function spatialWeights({ filterRadius, supersample }: Filters): number[] {
  const width = 2 * SUPPORT * supersample * filterRadius;
  const taps = Math.floor(width) + 1 + ((Math.floor(width) + 1 + supersample) % 2);
  const spacing = width > 0 ? (2 * SUPPORT) / width : 0;
  const exponents = Array.from({ length: taps }, (_, tap) => gaussianExponent((tap - (taps - 1) / 2) * spacing));
  const weights = exponents.map((exponent) => Math.exp(exponent - Math.max(...exponents)));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}

export const estimatesDensity = ({ densityRadius, densityMinimum }: Filters): boolean => densityRadius > densityMinimum;

/** In bins, how far the blur of a lone hit reaches. */
export const blurReach = (filters: Filters): number =>
  estimatesDensity(filters) ? Math.ceil(filters.densityRadius * filters.supersample) : 0;

/** In bins, how far around a bin its density is counted. */
export const countReach = ({ supersample }: Filters): number => Math.floor(supersample / 2);

/** Bins on each side of a pixel that can affect it. */
export function gutterOf(filters: Filters): number {
  const filterReach = Math.max(0, (spatialWeights(filters).length - filters.supersample) / 2);
  return filterReach + blurReach(filters) + countReach(filters);
}

export interface BlurTap {
  column: number;
  row: number;
  weight: number;
}

function blurKernel(radius: number, reach: number): BlurTap[] {
  const taps: BlurTap[] = [];
  const extent = Math.min(Math.floor(radius), reach);
  let total = 0;
  for (let row = -extent; row <= extent; row++) {
    for (let column = -extent; column <= extent; column++) {
      const distance = Math.sqrt(row ** 2 + column ** 2) / radius;
      if (distance > 1) continue;
      const weight = Math.exp(gaussianExponent(SUPPORT * distance));
      total += weight;
      // Taps exactly on the rim count towards the total but are not drawn, which dims dense areas by 4%.
      if (Math.max(Math.abs(row), Math.abs(column)) < radius) taps.push({ column, row, weight });
    }
  }
  for (const tap of taps) tap.weight /= total;
  return taps;
}

/** One kernel for each class of density, from a lone hit's down to the narrowest. */
export function* blurKernels(filters: Filters): Generator<BlurTap[]> {
  const { densityRadius, densityMinimum, densityCurve, supersample } = filters;
  const [widest, narrowest] = [densityRadius * supersample + 1, densityMinimum * supersample + 1];
  for (let index = 0, radius = Infinity; radius > narrowest; index++) {
    const hits = 1 + (index < EXACT_CLASSES ? index : EXACT_CLASSES + (index - EXACT_CLASSES) ** (1 / densityCurve));
    radius = Math.max(narrowest, widest / hits ** densityCurve);
    yield blurKernel(radius, blurReach(filters));
  }
}
