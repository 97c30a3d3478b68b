import { dimensionOf } from '../edits';
import { multiply, scaling, toDimension, toSpatial, type Matrix } from '../matrix';
import { mix, mixLists } from './numbers';
import { inverse, nearestRotation, NO_TURN, rotationMatrix, slerp } from './quaternion';

const MIRROR = scaling(1, -1);

const isOffset = (index: number): boolean => index % 4 === 3;
const keepsZAxis = (m: Matrix): boolean => m[10] >= 0 && [m[2], m[6], m[8], m[9]].every((value) => value === 0);

function determinant([a, b, c, , d, e, f, , g, h, i]: Matrix): number {
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
}

/** Splits each matrix into a rotation and what is left, a stretch. The rotations turn and the stretches mix. */
function turnAndStretch(from: Matrix, to: Matrix, t: number): number[] {
  const aboutZ = keepsZAxis(from) && keepsZAxis(to);
  const fromTurn = nearestRotation(from, nearestRotation(to, NO_TURN, aboutZ), aboutZ);
  const toTurn = nearestRotation(to, fromTurn, aboutZ);
  const fromStretch = multiply(rotationMatrix(inverse(fromTurn)), from);
  const toStretch = multiply(rotationMatrix(inverse(toTurn)), to);
  return multiply(rotationMatrix(slerp(fromTurn, toTurn, t)), mixLists(fromStretch, toStretch, t));
}

/**
 * Turns the short way round, while the offset moves in a straight line. The result never stretches more than the
 * larger end does, so a contraction stays one. It goes flat only between a matrix and a mirrored one, and then once.
 */
export function interpolateMatrix(from: Matrix, to: Matrix, t: number): number[] {
  const [a, b] = [toSpatial(from), toSpatial(to)];
  let turned = a;
  if (a.some((value, index) => !isOffset(index) && value !== b[index])) {
    const bothMirrored = determinant(a) < 0 && determinant(b) < 0;
    turned = bothMirrored
      ? multiply(turnAndStretch(multiply(a, MIRROR), multiply(b, MIRROR), t), MIRROR)
      : turnAndStretch(a, b, t);
  }
  const moved = turned.map((value, index) => (isOffset(index) ? mix(a[index], b[index], t) : value));
  return toDimension(moved, dimensionOf(from));
}
