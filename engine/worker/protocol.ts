import type { Matrix } from '@/flame/matrix';
import type { RenderSettings, Transform } from '@/flame/schema';
import type { KernelCode } from '../machine';
import type { PngBand } from '../png/band';
import type { Method } from '../protocol';

// In these messages a bare ArrayBuffer moves to the other side, and a typed array is copied.

/** Buffers of this size go round between the workers, so that a render leaves no garbage to wait for. */
export const PARCEL_BYTES = 2 ** 19;

export interface Parcel {
  buffer: ArrayBuffer;
  length: number;
}

/** A histogram's bins, row by row, are cut into tiles that are dealt out to its owners in turn. */
export interface Tiling {
  width: number;
  height: number;
  /** Its first row in the whole picture's bins. */
  top: number;
  tileShift: number;
  owners: number;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One layer's chaos game. */
export interface Walk {
  transforms: Transform[];
  finalTransform: Transform | null;
  /** 3×4, with rows that give x·w, y·w and w. */
  view: Matrix;
  /** Whether walkers carry z. */
  spatial: boolean;
}

/** How a walk's hits find their colours in a histogram's table. */
export interface Inking {
  /** Entries in each row of the table. */
  colors: number;
  /** For each transform: its row, and the chance that its points are plotted at all. */
  transforms: { row: number; chance: number }[];
}

/** Fresh walkers. A run's hits depend on these alone, not on how its steps are cut up. */
export interface Run {
  walk: Walk;
  inking: Inking;
  records: number;
  seeds: number[];
}

export type Tone = Pick<RenderSettings, 'brightness' | 'gamma' | 'gammaThreshold' | 'vibrancy' | 'highlightPower'>;
export type Filters = Pick<
  RenderSettings,
  'supersample' | 'filterRadius' | 'densityRadius' | 'densityMinimum' | 'densityCurve'
>;

export interface AdvanceRequest {
  id: number;
  /** Without it, the run before goes on. */
  run?: Run;
  steps: number;
  /** Pages of hits that other owners made for this one. */
  mail: Parcel[];
  spare: ArrayBuffer[];
}

export interface AdvanceResult {
  /** By owner. */
  mail: Parcel[][];
  spare: ArrayBuffer[];
  plotted: number;
  lost: number;
  milliseconds: number;
}

export interface DevelopRequest {
  tiling: Tiling;
  /** The bins under the block's pixels and their gutter. */
  area: Rectangle;
  /** What each owner read of `area`. */
  pieces: Parcel[][];
  /** Bins in a row of working memory. Blocks that share it share their blur kernels. */
  stride: number;
  filters: Filters;
  tone: Tone;
  /** Turns a bin's count into a density. */
  exposure: number;
}

export interface WorkerMethods {
  /** JavaScript code is added when a histogram first needs its precision. */
  load: Method<KernelCode, void>;
  open: Method<{ id: number; tiling: Tiling; owner: number; colorTable: Int32Array; precise: boolean }, void>;
  close: Method<{ id: number }, void>;
  advance: Method<AdvanceRequest, AdvanceResult>;
  /** This owner's bins of the area, in order, as four floats each: red, green, blue and hits. */
  read: Method<{ id: number; area: Rectangle; spare: ArrayBuffer[] }, { pieces: Parcel[]; spare: ArrayBuffer[] }>;
  /** Premultiplied RGBA. `lit` counts pixels that show something, up to a few hundred. */
  develop: Method<DevelopRequest, { pixels: Parcel; lit: number; spare: ArrayBuffer[] }>;
  /** x, y pairs. */
  trace: Method<{ run: Run; steps: number }, Float32Array>;
  encode: Method<{ pixels: Parcel; width: number; hasAlpha: boolean }, { band: PngBand; spare: ArrayBuffer[] }>;
}
