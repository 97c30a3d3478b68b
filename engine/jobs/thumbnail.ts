import { fromByteArray } from 'base64-js';
import type { Handlers, PngUri, RenderMethods } from '../protocol';
import type { RenderedImage, Renderer } from '../renderer';
import type { JobContext } from './context';

export async function pngUriOf(renderer: Renderer, image: RenderedImage): Promise<PngUri> {
  return `data:image/png;base64,${fromByteArray(await renderer.png(image))}`;
}

export const thumbnailJob =
  ({ renderer }: JobContext): Handlers<RenderMethods>['thumbnail'] =>
  async ({ fractal, ...sizeAndQuality }, { signal }) => {
    const plain = { ...fractal, render: { ...fractal.render, supersample: 1 } };
    const image = await renderer.image({ ...sizeAndQuality, fractal: plain }, signal);
    return { uri: await pngUriOf(renderer, image), emptiness: image.emptiness };
  };
