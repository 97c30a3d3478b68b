import type { RenderedImage } from '../renderer';

export type Flaw = 'blank' | 'point' | 'line' | 'fog' | 'blown out';

/** What a small picture, on transparency, says about a fractal. */
export interface Appraisal {
  /** The brightness, from 0 to 1, that a typical ray of its light comes from. Faint haze hardly moves it. */
  level: number;
  /** The same for its highlights. */
  peak: number;
  /** The share of the picture that is clearly lit. */
  coverage: number;
  /** Contrast between neighbouring patches, relative to the light. */
  detail: number;
  /** How far its colours stray from their mean. */
  variety: number;
  /** The narrower spread of the light over the wider one. */
  roundness: number;
  /** The share of the light that comes from pixels so far above `level` that a good exposure clips them. */
  glare: number;
  /** The share of the light that lies along the frame's edges. */
  overflow: number;
}

/** Deep colours count as dimmer than pale ones, but never as nothing: they may lie on a light background. */
function lightAt(pixels: Uint8Array, at: number): number {
  const luma = (0.3 * pixels[at] + 0.59 * pixels[at + 1] + 0.11 * pixels[at + 2]) / 255;
  return (0.35 + 0.65 * luma) * (pixels[at + 3] / 255);
}

/** The mean of `measure`, with each pixel counting as much as its light. */
function lightMean(light: Float32Array, measure: (index: number) => number): number {
  let [sum, total] = [0, 0];
  for (let index = 0; index < light.length; index++) {
    if (light[index] === 0) continue;
    sum += light[index] * measure(index);
    total += light[index];
  }
  return total > 0 ? sum / total : 0;
}

/** Compares 2×2 patches, in which sampling noise has half the strength, with the four around them. */
function detailOf(light: Float32Array, width: number): number {
  const patch = (at: number): number => light[at] + light[at + 1] + light[at + width] + light[at + width + 1];
  let [contrast, total] = [0, 0];
  for (let at = 2 * width; at < light.length - 3 * width - 1; at++) {
    const around = (patch(at - 2) + patch(at + 2) + patch(at - 2 * width) + patch(at + 2 * width)) / 4;
    contrast += Math.abs(patch(at) - around);
    total += patch(at);
  }
  return total > 0 ? contrast / total : 0;
}

function roundnessOf(light: Float32Array, width: number): number {
  const [meanX, meanY] = [lightMean(light, (i) => i % width), lightMean(light, (i) => Math.floor(i / width))];
  const [x, y] = [(i: number): number => (i % width) - meanX, (i: number): number => Math.floor(i / width) - meanY];
  const [xx, yy] = [lightMean(light, (i) => x(i) ** 2), lightMean(light, (i) => y(i) ** 2)];
  const gap = Math.hypot(xx - yy, 2 * lightMean(light, (i) => x(i) * y(i)));
  return xx + yy > 0 ? Math.sqrt(Math.max(0, xx + yy - gap) / (xx + yy + gap)) : 0;
}

function varietyOf(light: Float32Array, pixels: Uint8Array): number {
  const variances = [0, 1, 2].map((channel) => {
    const share = (i: number): number => pixels[4 * i + channel] / 255;
    const mean = lightMean(light, share);
    return lightMean(light, (i) => (share(i) - mean) ** 2);
  });
  return Math.sqrt(variances[0] + variances[1] + variances[2]);
}

const isAtEdge = (position: number, size: number): boolean => position === 0 || position === size - 1;

export function appraise({ pixels, width, height }: RenderedImage): Appraisal {
  const light = new Float32Array(width * height).map((_, i) => lightAt(pixels, 4 * i));
  const level = lightMean(light, (i) => light[i]);
  return {
    level,
    peak: lightMean(light, (i) => light[i] ** 6) ** (1 / 6),
    coverage: light.filter((value) => value > level / 4).length / light.length,
    detail: detailOf(light, width),
    variety: varietyOf(light, pixels),
    roundness: roundnessOf(light, width),
    glare: lightMean(light, (i) => Number(light[i] > 1.8 * level)),
    overflow: lightMean(light, (i) => Number(isAtEdge(i % width, width) || isAtEdge(Math.floor(i / width), height))),
  };
}

export function flawOf({ level, coverage, detail, roundness, glare }: Appraisal): Flaw | null {
  if (level < 0.02) return 'blank';
  if (coverage < 0.02) return 'point';
  if (coverage < 0.09 || roundness < 0.3) return 'line';
  if (detail < 0.1) return 'fog';
  return glare > 0.25 ? 'blown out' : null;
}

/** Ranks pictures of one kind: fuller, crisper and more colourful is better, each only up to a point. */
export function appealOf({ coverage, detail, variety, roundness }: Appraisal): number {
  const upTo = (value: number, enough: number): number => Math.min(1, value / enough);
  return upTo(coverage, 0.36) * upTo(detail, 0.26) * Math.sqrt(upTo(variety, 0.3) * upTo(roundness, 0.7));
}
