/** The compiler's entry. Nothing here runs as it stands: other code imports only its types, and layout.ts. */
import { BLENDS, underlay, unpremultiply } from './blend';
import { binsToFloats, classify, convolve, logScale, spread } from './density';
import { chainPages, closePages, scatter, warm } from './pages';
import { stepFlat, stepSpatial } from './step';
import { toneMap } from './tone';

export { VARIATIONS } from '@/flame/variations';
export { MATRIX_MAPS, variationMap } from './maps';
export { VECTOR_MATH } from './vector-math';

export const KERNELS = {
  stepFlat,
  stepSpatial,
  closePages,
  chainPages,
  scatter,
  warm,
  binsToFloats,
  logScale,
  classify,
  spread,
  convolve,
  toneMap,
  ...BLENDS,
  underlay,
  unpremultiply,
};

export type Kernels = typeof KERNELS;
