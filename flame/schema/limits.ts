/** Inclusive bounds. The schema, the importers and the controls all read them from here. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

const range = (min: number, max: number): Range => ({ min, max });

export const LIMITS = {
  nameLength: range(1, 200),
  layers: range(1, 32),
  /** Layers that draw, once every sub-flame is replaced by its own layers. */
  expandedLayers: range(1, 128),
  /** The outermost fractal is level 1. */
  nestingLevels: range(1, 4),
  transforms: range(1, 32),
  variations: range(0, 12),
  paletteStops: range(2, 256),

  unit: range(0, 1),
  /** Any coefficient, amount or parameter. */
  number: range(-1e9, 1e9),
  weight: range(1e-9, 1e9),
  xaos: range(0, 1e9),

  scale: range(1e-9, 1e12),
  distance: range(0.01, 1e6),

  pixels: range(16, 8192),
  quality: range(10, 5000),
  gamma: range(1, 5),
  brightness: range(0, 10_000),
  gammaThreshold: range(0, 100),
  highlightPower: range(-1, 100),
  supersample: range(1, 4),
  filterRadius: range(0, 4),
  densityRadius: range(0, 20),
  densityCurve: range(0.1, 2),
  seed: range(0, 2 ** 32 - 1),

  basicSeconds: range(1, 60),
  sequenceSeconds: range(1, 3600),
  scriptLength: range(0, 1_000_000),
} as const satisfies Record<string, Range>;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
