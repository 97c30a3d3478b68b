import type { Dimension } from './schema';

/** Row-major, 2×3 or 3×4. */
export type Matrix = readonly number[];

export function identity(dimension: Dimension): number[] {
  return dimension === '2D' ? [1, 0, 0, 0, 1, 0] : [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0];
}

/** The 3×4 form. A flat matrix gets an identity z row. */
export function toSpatial(m: Matrix): number[] {
  return m.length === 12 ? [...m] : [m[0], m[1], 0, m[2], m[3], m[4], 0, m[5], 0, 0, 1, 0];
}

/** The 2×3 form: what the matrix does to x and y at z = 0. */
export function toFlat(m: Matrix): number[] {
  return m.length === 6 ? [...m] : [m[0], m[1], m[3], m[4], m[5], m[7]];
}

export function toDimension(m: Matrix, dimension: Dimension): number[] {
  return dimension === '2D' ? toFlat(m) : toSpatial(m);
}

/** `inner` first, then `outer`. The result is 3×4 if either is. */
export function multiply(outer: Matrix, inner: Matrix): number[] {
  const [a, b] = [toSpatial(outer), toSpatial(inner)];
  const product = a.map((value, index) => {
    const [row, column] = [index & ~3, index & 3];
    return a[row] * b[column] + a[row + 1] * b[4 + column] + a[row + 2] * b[8 + column] + (column === 3 ? value : 0);
  });
  return outer.length === 6 && inner.length === 6 ? toFlat(product) : product;
}

/** Maps a point in the plane z = 0. */
export function applyFlat(matrix: Matrix, x: number, y: number): [number, number] {
  const [a, b, c, d, e, f] = toFlat(matrix);
  return [a * x + b * y + c, d * x + e * y + f];
}

export function flatDeterminant(matrix: Matrix): number {
  const [a, b, , d, e] = toFlat(matrix);
  return a * e - b * d;
}

/** Not finite for a singular matrix. */
export function invertFlat(matrix: Matrix): number[] {
  const [a, b, c, d, e, f] = toFlat(matrix);
  const determinant = flatDeterminant(matrix);
  return [e, -b, b * f - c * e, -d, a, c * d - a * f].map((value) => value / determinant);
}

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Clockwise on screen, since y points down. Quarter turns are exact. */
export function rotation(degrees: number): number[] {
  const exact = (value: number): number => (degrees % 90 === 0 ? Math.round(value) + 0 : value);
  const [cos, sin] = [exact(Math.cos(radians(degrees))), exact(Math.sin(radians(degrees)))];
  return [cos, 0 - sin, 0, sin, cos, 0];
}

export const scaling = (x: number, y: number = x): number[] => [x, 0, 0, 0, y, 0];
export const translation = (x: number, y: number): number[] => [1, 0, x, 0, 1, y];
