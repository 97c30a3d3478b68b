import type { VariationDefinition } from '@/flame/variations';
import {
  int,
  ints,
  loadInt,
  loadReals,
  runMap,
  spreadFields,
  spreadReal,
  storeReals,
  type Int,
  type Reals,
} from './intrinsics';
import { MAP, NUMBERS, RECORD, TRANSFORM } from './layout';
import { randomUnit } from './random';

/** Moves `bytes` of records. With `keep`, the result is added to what `to` holds. */
type MapKernel = (from: Int, to: Int, bytes: Int, numbers: Int, keep: Int) => void;

export interface Position {
  x: Reals;
  y: Reals;
  z: Reals;
}

export const loadPosition = (record: Int): Position => ({
  x: loadReals(record + RECORD.x),
  y: loadReals(record + RECORD.y),
  z: loadReals(record + RECORD.z),
});

export function storePosition(record: Int, { x, y, z }: Position, spatial: boolean): void {
  storeReals(record + RECORD.x, x);
  storeReals(record + RECORD.y, y);
  if (spatial) storeReals(record + RECORD.z, z);
}

/** Loads a 3×4 matrix now, and returns the function that applies it. */
export function loadMatrix(address: Int, spatial: boolean): (position: Position) => Position {
  function loadRow(row: number): (position: Position) => Reals {
    const { a, b, c, d } = spreadFields(address + 16 * row, { a: 0, b: 0, c: 0, d: 0 });
    return ({ x, y, z }) => a * x + d + (spatial ? b * y + c * z : b * y);
  }
  const [toX, toY, toZ] = [loadRow(0), loadRow(1), loadRow(2)];
  return (position) => ({ x: toX(position), y: toY(position), z: toZ(position) });
}

const matrixMap =
  (spatial: boolean): MapKernel =>
  (from, to, bytes, numbers, _keep) => {
    const apply = loadMatrix(numbers, spatial);
    for (let at = int(0); at < bytes; at += RECORD.size)
      storePosition(to + at, apply(loadPosition(from + at)), spatial);
  };

/** Starts the sum of a transform's variations with the depth that its flat ones carry along. */
const beginSum: MapKernel = (from, to, bytes, numbers, _keep) => {
  const flatAmount = spreadReal(numbers);
  for (let at = int(0); at < bytes; at += RECORD.size) {
    storePosition(to + at, { x: 0, y: 0, z: flatAmount * loadPosition(from + at).z }, true);
  }
};

/** In the order of MATRIX_MAP_INDEX. */
export const MATRIX_MAPS = { flatMatrix: matrixMap(false), spatialMatrix: matrixMap(true), beginSum };

export const variationMap =
  (definition: VariationDefinition): MapKernel =>
  (from, to, bytes, numbers, keep) => {
    const amount = spreadReal(numbers + NUMBERS.amount);
    const affine = spreadFields(numbers + NUMBERS.affine, { a: 0, b: 0, c: 0, d: 0, e: 0, f: 0 });
    const params = spreadFields(numbers + NUMBERS.params, definition.params);
    const keeps = ints(keep) !== 0;
    for (let at = int(0); at < bytes; at += RECORD.size) {
      const { x, y, z } = definition.formula(
        { ...loadPosition(from + at), amount, affine, random: randomUnit },
        params,
      );
      const old = loadPosition(to + at);
      const sum = (before: Reals, added: Reals): Reals => (keeps ? before : 0) + added;
      storePosition(to + at, { x: sum(old.x, x), y: sum(old.y, y), z: sum(old.z, z ?? 0) }, z !== undefined);
    }
  };

/** Everything of a transform after its affine. It may overwrite the positions in `input`. */
export function runMaps(transform: Int, input: Int, output: Int, bytes: Int): void {
  const end = loadInt(transform + TRANSFORM.mapsEnd);
  const side = (isOutput: Int): Int => input + ((output - input) & isOutput);
  for (let map = loadInt(transform + TRANSFORM.maps); map < end; map += MAP.size) {
    const [from, to] = [side(loadInt(map + MAP.fromOutput)), side(loadInt(map + MAP.toOutput))];
    runMap(loadInt(map + MAP.kernel), from, to, bytes, map + MAP.numbers, loadInt(map + MAP.keep));
  }
}
