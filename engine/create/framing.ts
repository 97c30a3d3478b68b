import type { Size } from '@/flame/camera';
import { applyFlat, rotation } from '@/flame/matrix';
import { clamp, LIMITS, type Camera } from '@/flame/schema';

/** `share` of the points may be strays. They are framed too, while they lie within `reach` times the rest's. */
interface Tolerance {
  share: number;
  reach: number;
}

const WHOLE: Tolerance = { share: 0.02, reach: 1.45 };
/** A flame that thins out towards infinity has no whole to frame, and its far haze would shrink its core to a dot. */
const CORE: Tolerance = { share: 0.35, reach: 1.8 };
/** The spill from which a flame is taken to be of that kind. */
const ENDLESS_SPILL = 0.003;
const MARGIN = 0.07;

/** The flame is fitted inside a rounded square, x⁴ + y⁴ = 1, which leaves the frame's corners empty. */
const roundedDistance = (x: number, y: number): number => Math.sqrt(Math.sqrt(x * x * x * x + y * y * y * y));

export interface Framing {
  camera: Camera;
  /** The share of the points that lie outside the rounded frame. */
  spill: number;
}

const quantile = (sorted: Float64Array, share: number): number => sorted[Math.round(share * (sorted.length - 1))];
const largestUpTo = (sorted: Float64Array, limit: number): number =>
  sorted.reduce((largest, value) => (value <= limit ? value : largest), sorted[0]);

function middleOf(values: Float64Array, { share, reach }: Tolerance): number {
  const sorted = values.slice().sort();
  const [low, high] = [quantile(sorted, share / 2), quantile(sorted, 1 - share / 2)];
  const slack = ((high - low) / 2) * (reach - 1);
  const first = sorted.find((value) => value >= low - slack) ?? low;
  return (first + largestUpTo(sorted, high + slack)) / 2;
}

function frameWithin(
  tolerance: Tolerance,
  points: Float32Array,
  camera: Camera,
  { width, height }: Size,
): Framing | null {
  const count = points.length / 2;
  if (count === 0) return null;
  const [cos, , , sin] = rotation(camera.rotate);
  const across = new Float64Array(count).map((_, i) => cos * points[2 * i] - sin * points[2 * i + 1]);
  const down = new Float64Array(count).map((_, i) => sin * points[2 * i] + cos * points[2 * i + 1]);
  const [middleX, middleY] = [middleOf(across, tolerance), middleOf(down, tolerance)];
  const shorter = Math.min(width, height);
  const distances = across
    .map((x, i) => roundedDistance(((x - middleX) * shorter) / width, ((down[i] - middleY) * shorter) / height))
    .sort();
  const reach = largestUpTo(distances, quantile(distances, 1 - tolerance.share) * tolerance.reach);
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

/** Pans and zooms the camera onto x, y pairs. Null when there are none, or when they all but coincide. */
export function frameAround(points: Float32Array, camera: Camera, size: Size): Framing | null {
  const whole = frameWithin(WHOLE, points, camera, size);
  if (!whole || whole.spill < ENDLESS_SPILL) return whole;
  const core = frameWithin(CORE, points, camera, size);
  return core && core.camera.scale > whole.camera.scale ? core : whole;
}
