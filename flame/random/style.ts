import type { Camera, Dimension, Layer } from '../schema';
import type { Random } from '../seeded-random';

/** A fractal's shape, before it has colours, a frame or an exposure. */
export interface Design {
  layers: Partial<Layer>[];
  camera?: Partial<Camera>;
}

export interface Style {
  name: string;
  dimension: Dimension;
  /** The last word of a generated name. */
  nouns: readonly string[];
  design(random: Random): Design;
}
