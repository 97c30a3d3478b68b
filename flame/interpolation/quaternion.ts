import type { Matrix } from '../matrix';
import { sum } from './numbers';

/** A rotation as [w, x, y, z], of length 1. */
export type Quaternion = readonly number[];

export const NO_TURN: Quaternion = [1, 0, 0, 0];

const dot = (a: readonly number[], b: readonly number[]): number => sum(a.map((value, i) => value * b[i]));

function normalized(vector: readonly number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

export const inverse = ([w, x, y, z]: Quaternion): Quaternion => [w, -x, -y, -z];

export function rotationMatrix([w, x, y, z]: Quaternion): number[] {
  return [
    [1 - 2 * (y * y + z * z), 2 * (x * y - w * z), 2 * (x * z + w * y), 0],
    [2 * (x * y + w * z), 1 - 2 * (x * x + z * z), 2 * (y * z - w * x), 0],
    [2 * (x * z - w * y), 2 * (y * z + w * x), 1 - 2 * (x * x + y * y), 0],
  ].flat();
}

/** At a steady rate, the short way round. */
export function slerp(from: Quaternion, to: Quaternion, t: number): Quaternion {
  const cosine = dot(from, to);
  const angle = Math.acos(Math.min(1, Math.abs(cosine)));
  const [fromShare, toShare] = angle < 1e-6 ? [1 - t, t] : [Math.sin((1 - t) * angle), Math.sin(t * angle)];
  return normalized(from.map((value, i) => value * fromShare + to[i] * (cosine < 0 ? -toShare : toShare)));
}

/** Rotations whose fits differ by less than about 2^-SQUARINGS count as tied. */
const SQUARINGS = 24;

/**
 * The rotation nearest to a 3×4 matrix, or with `aboutZ` the nearest that keeps the z axis. Where several are equally
 * near, as they are to a mirror or to zero, it is the one closest to `preferred`.
 */
export function nearestRotation(matrix: Matrix, preferred: Quaternion, aboutZ: boolean): Quaternion {
  const [a, b, c, , d, e, f, , g, h, i] = matrix;
  if (aboutZ) {
    if (Math.hypot(a + e, d - b) <= Math.hypot(a, b, d, e) * 2 ** -SQUARINGS) return preferred;
    const halfAngle = Math.atan2(d - b, a + e) / 2;
    return [Math.cos(halfAngle), 0, 0, Math.sin(halfAngle)];
  }
  // Horn's method: the answer is this matrix's top eigenvector. The shift makes every eigenvalue positive, so that
  // repeated squaring leaves only the projection onto the top ones.
  const shift = 2 * Math.hypot(a, b, c, d, e, f, g, h, i) || 1;
  let rows = [
    [shift + a + e + i, h - f, c - g, d - b],
    [h - f, shift + a - e - i, b + d, c + g],
    [c - g, b + d, shift - a + e - i, f + h],
    [d - b, c + g, f + h, shift - a - e + i],
  ];
  for (let step = 0; step < SQUARINGS; step++) {
    const before = rows;
    const squaredNorm = sum(before.map((row) => dot(row, row)));
    rows = before.map((row) => before.map((column) => dot(row, column) / squaredNorm));
  }
  const projected = rows.map((row) => dot(row, preferred));
  const longestRow = rows.reduce((best, row) => (dot(row, row) > dot(best, best) ? row : best));
  return normalized(Math.hypot(...projected) > 1e-3 ? projected : longestRow);
}
