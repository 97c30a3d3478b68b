import type { Method } from './channel';

/** Floats travel as bytes, since the phone's bridge carries no other typed array. */
type Floats = Uint8Array;

/** Walkers that start afresh and take about `samples` samples. */
export interface GpuRun {
  /** The vertex shader that moves them. */
  shader: string;
  /** The flame's numbers, laid out as engine/gpu/layout.ts says. */
  table: Floats;
  walkers: number;
  samples: number;
  /** Samples that may be blended before they are added to the totals. */
  largestBatch: number;
  /** Below 2²⁴. */
  seed: number;
}

/** One WebGL2 context, which holds one histogram at a time. */
export interface GpuDevice {
  name(): Promise<string>;
  /** `colorTable` is what each kind of hit adds to a bin, from 0 to 1, in rows of `colors`. */
  open(request: { bins: number; colors: number; colorTable: Floats }): Promise<void>;
  start(run: GpuRun): Promise<void>;
  /** Waits for the slice of work before, whose samples it reports, and queues the next. */
  advance(): Promise<{ samples: number; isDone: boolean }>;
  /** Red, green, blue and hits, for at most READ_BINS bins. */
  read(request: { start: number; count: number }): Promise<Floats>;
  close(): Promise<void>;
}

/** A call of the GpuDevice that the app lends. */
export interface GpuCommand {
  command: keyof GpuDevice;
  request?: unknown;
}
export type GpuAnswer = { result?: unknown } | { error: string };

export interface GpuInfo {
  name: string;
  /** Whether it drew the probe's picture correctly. */
  isUsable: boolean;
}

/** A job went over to the CPU. After `interruption` it does so only if the reply is true. */
export type GpuEvent = GpuCommand | { notice: string } | { interruption: string };

/** With `lent`, the engine draws on the app's expo-gl context, by events, and not on its own contexts. */
export interface GpuMethods {
  probeGpus: Method<{ lent: boolean }, GpuInfo[], GpuCommand, GpuAnswer>;
  /**
   * Runs until cancelled. Meanwhile a job that names the session as its `gpu` runs on the GPU. Nothing else does:
   * the engine never reads a fractal's `render.device`.
   */
  holdGpuSession: Method<{ session: string; lent: boolean }, void, GpuEvent, GpuAnswer | boolean | void>;
}
