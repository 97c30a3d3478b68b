import type { BreedingMode, Child, Parents } from '@/flame/breeding';
import type { Size } from '@/flame/camera';
import type { Mutation } from '@/flame/mutation';
import type { StyleId } from '@/flame/random';
import type { Camera, Fractal, Layer } from '@/flame/schema';
import type { Method } from './channel';
import type { PngUri } from './render';

export const VARIANT_COUNT = 9;
export const CHILD_COUNT = 6;

/** The size is that of each tile's picture. */
export interface VariantsRequest extends Size {
  fractal: Fractal;
  layerId: string;
  mutation: Mutation;
  seed: number;
}

/** `uri` shows the whole fractal with `layer` in the place of the original. */
export interface Variant {
  layer: Layer;
  uri: PngUri;
}

export interface BreedRequest extends Size {
  parents: Parents;
  mode: BreedingMode;
  seed: number;
}

export interface PicturedChild extends Child {
  uri: PngUri;
}

export interface CreateMethods {
  /** Framed and exposed. A seed gives the same picture at any thread count. Without a style it is a 2D one. */
  random: Method<{ seed: number; style?: StyleId }, { fractal: Fractal; style: StyleId }>;
  /** The camera, panned and zoomed so that the visible layers fit a picture of this size. Refuses if they draw nothing. */
  fit: Method<Size & { fractal: Fractal }, { camera: Camera }>;
  /** The fractal, framed and exposed as a random one is. One that draws nothing comes back as it was. */
  frameAndExpose: Method<{ fractal: Fractal }, { camera: Camera; brightness: number }>;
  /** Nine, unless fewer could be found that draw something. Refuses if none could. */
  variants: Method<VariantsRequest, Variant[]>;
  /** Six, on the same terms. Their sub-flames stay embedded. */
  breed: Method<BreedRequest, PicturedChild[]>;
}
