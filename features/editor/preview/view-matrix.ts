import type { ViewMove } from '@/flame/edits';
import type { Matrix } from '@/flame/matrix';
import type { Point } from './stage';

// The 2×3 arithmetic that the UI thread needs. It can call only worklets, which `flame/matrix` does not hold.

export function project(m: Matrix, [x, y]: Point): Point {
  'worklet';
  return [m[0] * x + m[1] * y + m[2], m[3] * x + m[4] * y + m[5]];
}

export function chain(outer: Matrix, inner: Matrix): number[] {
  'worklet';
  const row = (a: number, b: number, offset: number): number[] => [
    a * inner[0] + b * inner[3],
    a * inner[1] + b * inner[4],
    a * inner[2] + b * inner[5] + offset,
  ];
  return [...row(outer[0], outer[1], outer[2]), ...row(outer[3], outer[4], outer[5])];
}

export const NO_MOVE: ViewMove = { zoom: 1, degrees: 0, x: 0, y: 0 };

export function moveMatrix({ zoom, degrees, x, y }: ViewMove): number[] {
  'worklet';
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [zoom * Math.cos(angle), zoom * Math.sin(angle)];
  return [cos, -sin, x, sin, cos, y];
}

/** The move, followed by a zoom and a turn about a point of the screen. */
export function pivoted(move: ViewMove, [pivotX, pivotY]: Point, zoom: number, degrees: number): ViewMove {
  'worklet';
  const [x, y] = project(moveMatrix({ zoom, degrees, x: pivotX, y: pivotY }), [move.x - pivotX, move.y - pivotY]);
  return { zoom: move.zoom * zoom, degrees: move.degrees + degrees, x, y };
}
