import type { ImageRequest } from '../renderer';
import type { Parcel, Rectangle, Tiling } from '../worker/protocol';
import type { Team } from './pool';
import type { Shot, Strip } from './strip';

export interface Sampling {
  samples: number;
  /** With the shots, these fix every hit. */
  seeds: number[];
  /** Stops early, and keeps the samples taken so far. */
  signal: AbortSignal;
  /** Told of samples as they are taken. Work waits for it. */
  onSamples?(count: number): void | Promise<void>;
}

/** One leaf's hits in one strip, wherever they are made and kept. */
export interface Histogram {
  readonly strip: Strip;
  /** Moments that share the samples equally. The middle one gives the palette and the exposure. */
  readonly shots: Shot[];
  readonly tiling: Tiling;
  /** Samples taken; those of them that landed in it; and those that flew off or were NaN. */
  readonly counts: { samples: number; plotted: number; lost: number };
  accumulate(sampling: Sampling, priority: number): Promise<void>;
  /** For each of the tiling's owners, its bins of the area, row by row, as floats: red, green, blue and hits. */
  read(area: Rectangle, priority: number): Promise<Parcel[][]>;
  close(): void;
}

export type OpenHistogram = (team: Team, strip: Strip, shots: Shot[]) => Promise<Histogram>;

/** The CPU or the GPUs. */
export interface HistogramSource {
  open: OpenHistogram;
  /** The memory that each bin takes there. */
  binBytes: number;
}

export type ChooseSource = (request: ImageRequest) => Promise<HistogramSource>;

export const middleOf = <Item>(items: Item[]): Item => items[items.length >> 1];
