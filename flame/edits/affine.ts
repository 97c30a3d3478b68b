import { identity, multiply, radians, rotation, scaling, type Matrix } from '../matrix';
import { MATRIX_LENGTH, type Dimension } from '../schema';

/** Two numbers for a 2×3 matrix, three for a 3×4. */
export type Vector = readonly number[];

/** Where a matrix takes the origin and the end of each axis: its triangle, or in 3D its tetrahedron. */
export type Corner = 'O' | 'X' | 'Y' | 'Z';

export const CORNERS: Record<Dimension, readonly Corner[]> = { '2D': ['O', 'X', 'Y'], '3D': ['O', 'X', 'Y', 'Z'] };

export const dimensionOf = (matrix: Matrix): Dimension => (matrix.length === MATRIX_LENGTH['2D'] ? '2D' : '3D');

const columnCount = (matrix: Matrix): number => CORNERS[dimensionOf(matrix)].length;

/** Each axis has a column, and the origin has the last. */
const columnOf = (matrix: Matrix, corner: Corner): number =>
  corner === 'O' ? columnCount(matrix) - 1 : 'XYZ'.indexOf(corner);

function readColumn(matrix: Matrix, corner: Corner): number[] {
  const [columns, column] = [columnCount(matrix), columnOf(matrix, corner)];
  return matrix.filter((_, index) => index % columns === column);
}

function writeColumn(matrix: Matrix, corner: Corner, values: Vector): number[] {
  const [columns, column] = [columnCount(matrix), columnOf(matrix, corner)];
  return matrix.map((value, index) => (index % columns === column ? values[Math.floor(index / columns)] : value));
}

const plus = (a: Vector, b: Vector, factor = 1): number[] => a.map((value, axis) => value + factor * (b[axis] ?? 0));

export function cornerPoint(matrix: Matrix, corner: Corner): number[] {
  const origin = readColumn(matrix, 'O');
  return corner === 'O' ? origin : plus(origin, readColumn(matrix, corner));
}

/** Moves one corner and leaves the others where they are. */
export function moveCorner(matrix: Matrix, corner: Corner, offset: Vector): number[] {
  const shifted = (from: Matrix, column: Corner, factor: number): number[] =>
    writeColumn(from, column, plus(readColumn(from, column), offset, factor));
  const result = shifted(matrix, corner, 1);
  const axes = CORNERS[dimensionOf(matrix)].slice(1);
  return corner === 'O' ? axes.reduce((from, axis) => shifted(from, axis, -1), result) : result;
}

export const translateMatrix = (matrix: Matrix, offset: Vector): number[] =>
  writeColumn(matrix, 'O', plus(readColumn(matrix, 'O'), offset));

const aboutOwnOrigin = (matrix: Matrix, change: Matrix): number[] =>
  writeColumn(multiply(change, matrix), 'O', readColumn(matrix, 'O'));

/** Clockwise on screen, about the matrix's own origin; in 3D, about z. */
export const rotateMatrix = (matrix: Matrix, degrees: number): number[] => aboutOwnOrigin(matrix, rotation(degrees));

export function scaleMatrix(matrix: Matrix, factor: number): number[] {
  const uniform = identity(dimensionOf(matrix)).map((value) => value * factor);
  return aboutOwnOrigin(matrix, uniform);
}

export const flipMatrix = (matrix: Matrix, direction: 'horizontal' | 'vertical'): number[] =>
  aboutOwnOrigin(matrix, direction === 'horizontal' ? scaling(-1, 1) : scaling(1, -1));

export const resetMatrix = (matrix: Matrix): number[] => identity(dimensionOf(matrix));

export const isIdentity = (matrix: Matrix): boolean => resetMatrix(matrix).every((value, i) => value === matrix[i]);

/** Of the X axis, in degrees clockwise. */
export function angleOf(matrix: Matrix): number {
  const [x, y] = readColumn(matrix, 'X');
  return Math.atan2(y, x) / radians(1);
}

/** The root mean square of the lengths of the X and Y axes. */
export const sizeOf = (matrix: Matrix): number =>
  Math.hypot(...readColumn(matrix, 'X'), ...readColumn(matrix, 'Y')) / Math.SQRT2;
