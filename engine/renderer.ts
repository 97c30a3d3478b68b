import type { Size } from '@/flame/camera';
import type { Fractal } from '@/flame/schema';
import type { Emptiness } from './protocol';

export interface ImageRequest extends Size {
  /** Gives the palette, tone, filters, seed and background. */
  fractal: Fractal;
  /** Samples per pixel; it may be fractional and below the document's limit. */
  quality: number;
  /** For motion blur: moments of `fractal`, with the same layers, that share the samples equally. */
  moments?: Fractal[];
}

export interface RenderedImage extends Size {
  /** RGBA with straight alpha, over the fractal's background. */
  pixels: Uint8Array;
  emptiness: Emptiness | null;
}

/** What jobs draw with. Calls may overlap: small images each take one worker, and large ones share them all. */
export interface Renderer {
  readonly threads: number;
  image(request: ImageRequest, signal: AbortSignal): Promise<RenderedImage>;
  /** About `count` plotted points of the visible layers as x, y pairs in the picture plane, before pan and zoom. */
  points(fractal: Fractal, count: number, signal: AbortSignal): Promise<Float32Array>;
  /** A PNG file of the image. */
  png(image: Size & { pixels: Uint8Array }): Promise<Uint8Array>;
}
