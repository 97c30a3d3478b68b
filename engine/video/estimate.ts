import { frameAt, frameCount } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import type { Renderer } from '../renderer';

/** Samples in one frame of the longer trial. */
const TRIAL_SAMPLES = 6e6;

/** Times a frame on every worker at two qualities, which parts the cost of a frame from the cost of its samples. */
export async function estimateFrame(renderer: Renderer, animation: Animation, signal: AbortSignal): Promise<number> {
  const { width, height } = animation;
  const frames = frameCount(animation);
  const samples = Array.from({ length: renderer.threads }, (_, index) =>
    frameAt(animation, Math.floor(((index + 0.5) / renderer.threads) * frames)),
  );

  async function secondsPerFrame(quality: number): Promise<number> {
    const start = performance.now();
    await Promise.all(samples.map((frame) => renderer.image({ ...frame, width, height, quality }, signal)));
    return (performance.now() - start) / 1000 / samples.length;
  }

  const high = Math.min(animation.quality, TRIAL_SAMPLES / (width * height));
  const low = high / 4;
  // The first run also pays for memory that the workers then keep.
  await secondsPerFrame(low);
  const [atLow, atHigh] = [await secondsPerFrame(low), await secondsPerFrame(high)];
  const perQuality = Math.max((atHigh - atLow) / (high - low), atHigh / high / 8);
  return atHigh + perQuality * (animation.quality - high);
}
