import { frameAt } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import type { CallContext, PreviewDelivery, PreviewOrder, VideoMethods } from '../protocol';
import type { RenderedImage, Renderer } from '../renderer';

const JPEG_QUALITY = 0.88;

/** Compressed, so that a minute of frames fits in the app's memory and crosses the phone's bridge in time. */
async function compress({ pixels, width, height }: RenderedImage, transparent: boolean): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const clamped = new Uint8ClampedArray(pixels.buffer as ArrayBuffer, pixels.byteOffset, pixels.length);
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(new ImageData(clamped, width, height), 0, 0);
  const file = await canvas.convertToBlob({ type: transparent ? 'image/png' : 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await file.arrayBuffer());
}

export async function previewAnimation(
  renderer: Renderer,
  animation: Animation,
  whenFree: () => Promise<unknown>,
  { emit, signal }: CallContext<VideoMethods['previewAnimation']>,
): Promise<void> {
  const unblurred = { ...animation, motionBlur: 0 };

  async function draw(order: PreviewOrder): Promise<PreviewDelivery> {
    const { frame, level, width, height, quality, finish } = order;
    await whenFree();
    const content = frameAt(finish === 'rough' ? unblurred : animation, frame, () => level);
    const image = await renderer.image({ ...content, width, height, quality }, signal);
    return { order, file: await compress(image, content.fractal.render.background === 'transparent') };
  }

  async function work(): Promise<void> {
    for (let drawn: PreviewDelivery | null = null; ;) drawn = await draw(await emit(drawn));
  }

  await Promise.all(Array.from({ length: renderer.threads }, work));
}
