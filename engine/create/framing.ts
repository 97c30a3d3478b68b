import type { Size } from '@/flame/camera';
import { applyFlat, rotation } from '@/flame/matrix';
import { clamp, LIMITS, type Camera } from '@/flame/schema';

/** The share of points, on each side, that may be strays. */
const STRAY_SHARE = 0.01;
/** Strays are framed too, while they lie within this many times the body's reach. */
const STRAY_REACH = 1.45;
const MARGIN = 0.07;
/** The flame is fitted inside a rounded square, |x|⁴ + |y|⁴ = 1, which leaves the frame's corners empty. */
const roundedDistance = (x: number, y: number): number => Math.sqrt(Math.hypot(x * x, y * y));

export interface Framing {
  camera: Camera;
  /** The share of the points that lie outside the rounded frame. */
  spill: number;
}

const quantile = (sorted: Float64Array, share: number): number => sorted[Math.round(share * (sorted.length - 1))];
const largestUpTo = (sorted: Float64Array, limit: number): number =>
  sorted.reduce((largest, value) => (value <= limit ? value : largest), sorted[0]);

function middleOf(values: Float64Array): number {
  const sorted = values.slice().sort();
  const [low, high] = [quantile(sorted, STRAY_SHARE), quantile(sorted, 1 - STRAY_SHARE)];
  const slack = ((high - low) / 2) * (STRAY_REACH - 1);
  const first = sorted.find((value) => value >= low - slack) ?? low;
  return (first + largestUpTo(sorted, high + slack)) / 2;
}

/** Pans and zooms the camera onto x, y pairs. Null when there are none, or when they all but coincide. */
export function frameAround(points: Float32Array, camera: Camera, { width, height }: Size): Framing | null {
  const count = points.length / 2;
  if (count === 0) return null;
  const [cos, , , sin] = rotation(camera.rotate);
  const across = new Float64Array(count).map((_, i) => cos * points[2 * i] - sin * points[2 * i + 1]);
  const down = new Float64Array(count).map((_, i) => sin * points[2 * i] + cos * points[2 * i + 1]);
  const [middleX, middleY] = [middleOf(across), middleOf(down)];
  const shorter = Math.min(width, height);
  const distances = across
    .map((x, i) => roundedDistance(((x - middleX) * shorter) / width, ((down[i] - middleY) * shorter) / height))
    .sort();
  const reach = largestUpTo(distances, quantile(distances, 1 - 2 * STRAY_SHARE) * STRAY_REACH);
  // Points are float32, so a smaller spread than this is rounding.
  if (!(reach > 1e-6 * Math.hypot(middleX, middleY) && reach > 1 / LIMITS.scale.max)) return null;
  const edge = reach / (1 - MARGIN);
  const [centerX, centerY] = applyFlat(rotation(-camera.rotate), middleX, middleY).map((value) =>
    clamp(value, LIMITS.number),
  );
  return {
    camera: { ...camera, centerX, centerY, scale: clamp(0.5 / edge, LIMITS.scale) },
    spill: distances.filter((distance) => distance > edge).length / count,
  };
}
