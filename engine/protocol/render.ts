import type { Size } from '@/flame/camera';
import type { Fractal } from '@/flame/schema';
import type { Method } from './channel';

/** A PNG file as a `data:` URI, which image components take as it is. */
export type PngUri = string;

/** Premultiplied RGBA where the host can hand over bytes, and a PNG where it carries only strings. */
export type Picture = Size & ({ rgba: Uint8Array } | { pngBase64: string });

/** Why a picture shows nothing. */
export type Emptiness = 'hidden' | 'diverges' | 'outside' | 'point' | 'dark';

export const EMPTINESS_MESSAGES: Record<Emptiness, string> = {
  hidden: 'Nothing is drawn: every layer or transform is hidden or fully transparent.',
  diverges: 'Nothing is drawn: the points fly off to infinity. Make a transform smaller.',
  outside: 'Nothing is in view: the fractal lies outside the frame.',
  point: 'The fractal collapses to a single point. Add a transform or move one.',
  dark: 'The picture is too dark to see. Raise the brightness.',
};

export interface PreviewRequest extends Size {
  /** Names the histograms that the engine keeps between requests, until `closePreview`. */
  view: string;
  fractal: Fractal;
  /** Samples per pixel at which refining stops. */
  quality: number;
  /** One rough frame and no refining, for a finger that is still moving. */
  draft: boolean;
  /** One picture with the layers blended, in place of a picture for each layer. */
  blended: boolean;
}

export interface PreviewFrame {
  /**
   * On transparency, without the background. Keyed by layer id, without the layer's opacity or blend mode, and
   * holding only the visible layers whose picture the view has not been sent yet; or the one key `BLENDED`.
   */
  pictures: Record<string, Picture>;
  /** Samples per pixel so far, in the least refined layer. */
  quality: number;
  emptiness: Emptiness | null;
}

export const BLENDED = '*';

export interface ThumbnailRequest extends Size {
  fractal: Fractal;
  quality: number;
}

export interface StillRequest {
  /** Rendered with its own render settings. */
  fractal: Fractal;
  /** Whether the PNG carries the fractal, so that it opens again. */
  embedDocument: boolean;
  /** Bytes that histograms and strips may take in all. */
  memoryBudget?: number;
  /** A session of `holdGpuSession`. */
  gpu?: string;
}

/** `bytes` follow those of the event before. */
export type StillEvent = { progress: number; bytes?: Uint8Array };

export const DEFAULT_MEMORY_BUDGET = 300 * 2 ** 20;

/** Every fractal sent to the engine has its sub-flames embedded (`embedSubFlames`). */
export interface RenderMethods {
  /** Also serves as a ping. Without `threads`, it changes nothing. */
  configure: Method<{ threads?: number }, { threads: number; cores: number; simd: boolean }>;
  /** For timing the way to the host and back. */
  echo: Method<Uint8Array, Uint8Array>;
  /**
   * Sends frames that refine until `quality`. Layers that did not change keep their samples, and a change of tone
   * alone iterates nothing. A new request for a view ends the one before once that has sent its first frame.
   */
  preview: Method<PreviewRequest, void, PreviewFrame>;
  closePreview: Method<{ view: string }, void>;
  /** The whole fractal over its background, on one worker, after any preview. */
  thumbnail: Method<ThumbnailRequest, { uri: PngUri; emptiness: Emptiness | null }>;
  /** From a short trial of this fractal on this device. */
  estimateStill: Method<StillRequest, { seconds: number }>;
  /** Streams a PNG file. */
  still: Method<StillRequest, { emptiness: Emptiness | null }, StillEvent>;
}
