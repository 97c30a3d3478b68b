import {
  CORNERS,
  cornerPoint,
  dimensionOf,
  moveCorner,
  rotateMatrix,
  scaleMatrix,
  translateMatrix,
  type Corner,
  type Vector,
} from '@/flame/edits';
import { applyFlat, invertFlat, multiply, radians, toSpatial, type Matrix } from '@/flame/matrix';
import type { Point } from '../preview/stage';

/** A matrix shown as its triangle, or in 3D its tetrahedron. */
export interface Figure {
  matrix: Matrix;
  /** From the matrix's own space to the picture plane. */
  toPlane: Matrix;
  planeToScreen: Matrix;
}

/** O moves the whole figure, X, Y and Z each move one corner, and `turn` rotates and scales. */
export type Handle = Corner | 'turn';

/** Half of a 44-point target, and a little more. */
const REACH = 24;
/** Where a tiny figure's handles lie in a pile, a finger means the whole figure. */
const ORIGIN_BIAS = 6;
const LEAST_KNOB_DISTANCE = 56;
const SNAP_DEGREES = 15;
const LEAST_SNAP_POINTS = 8;

const minus = (a: Vector, b: Vector): number[] => a.map((value, axis) => value - b[axis]);
const dot = (a: Vector, b: Vector): number => a.reduce((sum, value, axis) => sum + value * b[axis], 0);
const distance = (a: Vector, b: Vector): number => Math.hypot(...minus(a, b));

function toPlanePoint(toPlane: Matrix, [x, y, z = 0]: Vector): Point {
  const rows = toSpatial(toPlane);
  return [dot([x, y, z, 1], rows), dot([x, y, z, 1], rows.slice(4))];
}

export const planeCorners = ({ matrix, toPlane }: Figure): Point[] =>
  CORNERS[dimensionOf(matrix)].map((corner) => toPlanePoint(toPlane, cornerPoint(matrix, corner)));

export const onScreen = ({ planeToScreen }: Figure, [x, y]: Point): Point => applyFlat(planeToScreen, x, y);

/** Each handle with its place in the picture plane. A triangle's knob stands clear of its corners, however small. */
export function handlesOf(figure: Figure): [Handle, Point][] {
  const corners = planeCorners(figure);
  const handles = CORNERS[dimensionOf(figure.matrix)].map((corner, i): [Handle, Point] => [corner, corners[i]]);
  if (dimensionOf(figure.matrix) === '3D') return handles;
  const [origin, x, y] = corners.map((corner) => onScreen(figure, corner));
  const diagonal = origin.map((value, axis) => x[axis] + y[axis] - 2 * value);
  const angle = Math.atan2(diagonal[1], diagonal[0]);
  const length = Math.max(LEAST_KNOB_DISTANCE, 0.8 * Math.hypot(...diagonal));
  const [knobX, knobY] = [origin[0] + length * Math.cos(angle), origin[1] + length * Math.sin(angle)];
  return [...handles, ['turn', applyFlat(invertFlat(figure.planeToScreen), knobX, knobY)]];
}

/** Whether a screen point lies on the face O, X, Y. */
function contains(figure: Figure, [x, y]: Point): boolean {
  const [o, a, b] = planeCorners(figure).map((corner) => onScreen(figure, corner));
  const [u, v] = applyFlat(invertFlat([a[0] - o[0], b[0] - o[0], o[0], a[1] - o[1], b[1] - o[1], o[1]]), x, y);
  return u >= 0 && v >= 0 && u + v <= 1;
}

export const isNear = (figure: Figure, point: Point): boolean =>
  contains(figure, point) || planeCorners(figure).some((corner) => distance(onScreen(figure, corner), point) <= REACH);

/** The nearest handle within reach. Elsewhere, the figure's body moves it as O does. */
export function handleAt(figure: Figure, point: Point): Handle | undefined {
  const [[nearest, gap]] = handlesOf(figure)
    .map(
      ([handle, at]) => [handle, distance(onScreen(figure, at), point) - (handle === 'O' ? ORIGIN_BIAS : 0)] as const,
    )
    .sort((a, b) => a[1] - b[1]);
  if (gap <= REACH) return nearest;
  return contains(figure, point) ? 'O' : undefined;
}

/** How the screen's x and y depend on each axis of the matrix's space. */
function screenRows({ matrix, toPlane, planeToScreen }: Figure): [Vector, Vector] {
  const rows = toSpatial(multiply(planeToScreen, toPlane));
  const axes = CORNERS[dimensionOf(matrix)].length - 1;
  return [rows.slice(0, axes), rows.slice(4, 4 + axes)];
}

/** The shortest offset in the matrix's space that shows as this one on screen; in 3D it keeps the depth. */
function offsetFor(figure: Figure, [x, y]: Vector): number[] {
  const [across, down] = screenRows(figure);
  const gram = [dot(across, across), dot(across, down), 0, dot(across, down), dot(down, down), 0];
  const [u, v] = applyFlat(invertFlat(gram), x, y);
  return across.map((value, axis) => u * value + v * down[axis]);
}

/** The finest round step that a finger can still tell apart at this zoom. */
function snapStep(figure: Figure): number {
  const least = LEAST_SNAP_POINTS / Math.hypot(...screenRows(figure)[0]);
  const decade = 10 ** Math.floor(Math.log10(least));
  return decade * ([1, 2.5, 5].find((step) => step * decade >= least) ?? 10);
}

const nearestMultiple = (value: number, step: number): number => Math.round(value / step) * step;

/** Drops the noise that arithmetic leaves in the last digits, so that a snapped 0.3 is 0.3. */
const tidy = (matrix: Matrix): number[] => matrix.map((value) => Number(value.toFixed(14)) + 0);

function turned(figure: Figure, from: Point, to: Point, snap: boolean): number[] {
  const { matrix } = figure;
  const origin = onScreen(figure, planeCorners(figure)[0]);
  const [before, after] = [from, to].map((point) => offsetFor(figure, minus(point, origin)));
  const angleOf = ([x, y]: Vector): number => Math.atan2(y, x) / radians(1);
  let degrees = angleOf(after) - angleOf(before);
  let factor = Math.hypot(...after) / Math.hypot(...before);
  const axis = minus(cornerPoint(matrix, 'X'), cornerPoint(matrix, 'O'));
  const length = Math.hypot(...axis);
  if (snap && length > 0) {
    const step = snapStep(figure);
    degrees = nearestMultiple(angleOf(axis) + degrees, SNAP_DEGREES) - angleOf(axis);
    factor = Math.max(step, nearestMultiple(length * factor, step)) / length;
  }
  return scaleMatrix(rotateMatrix(matrix, degrees), factor);
}

function shifted(figure: Figure, corner: Corner, from: Point, to: Point, snap: boolean): number[] {
  const start = cornerPoint(figure.matrix, corner);
  const step = snapStep(figure);
  const snapped = (value: number, axis: number): number =>
    Math.abs(value) < 1e-12 ? 0 : nearestMultiple(start[axis] + value, step) - start[axis];
  const free = offsetFor(figure, minus(to, from));
  const offset = snap ? free.map(snapped) : free;
  return corner === 'O' ? translateMatrix(figure.matrix, offset) : moveCorner(figure.matrix, corner, offset);
}

/** The matrix after a handle has been dragged between two points of the screen. */
export function dragged(figure: Figure, handle: Handle, from: Point, to: Point, snap: boolean): number[] {
  const matrix = handle === 'turn' ? turned(figure, from, to, snap) : shifted(figure, handle, from, to, snap);
  return snap ? tidy(matrix) : matrix;
}
