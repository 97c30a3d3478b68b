import { int, loadInt, loadReals, shuffle, spreadReal, storeInt, storeReals, type Int, type Reals } from './intrinsics';
import { CHOICE, CHOICE_LOW_BITS, DRAWS, RECORD, TRANSFORM, TRANSFORMS } from './layout';
import { loadMatrix, storePosition } from './maps';

type ReadField = (field: number) => Reals;

/** Walker's alias method: one draw and no branch, exact to 2⁻³², so tiny weights count too. */
function choose(choices: Int, draw: Int): Int {
  const slot = choices + (draw >>> CHOICE_LOW_BITS) * CHOICE.size;
  const isOwn = ((draw & ((1 << CHOICE_LOW_BITS) - 1)) - loadInt(slot + CHOICE.threshold)) >>> 31;
  return loadInt(slot + isOwn * (CHOICE.own - CHOICE.alias) + CHOICE.alias);
}

/** Applies the transform's affine and colour to four walkers, and adds them to its list. */
function enlist(transform: Int, read: ReadField, spatial: boolean): void {
  const record = loadInt(transform + TRANSFORM.listEnd);
  storeInt(transform + TRANSFORM.listEnd, record + RECORD.size);
  const position = { x: read(RECORD.x), y: read(RECORD.y), z: read(RECORD.z) };
  const color =
    read(RECORD.color) * spreadReal(transform + TRANSFORM.colorKeep) + spreadReal(transform + TRANSFORM.colorAdd);
  storePosition(record, loadMatrix(transform + TRANSFORM.affine, spatial)(position), spatial);
  storeReals(record + RECORD.color, color);
}

/**
 * Sends every record to its next transform. Four walkers that kept choosing together would merge, so each pair of
 * records swaps two lanes first. Pairs come from one group, whose walkers share a xaos row, so xaos costs nothing.
 */
export function deal(transformsEnd: Int, spatial: boolean): void {
  let draws = int(DRAWS);
  for (let previous = int(TRANSFORMS); previous < transformsEnd; previous += TRANSFORM.size) {
    const choices = loadInt(previous + TRANSFORM.choices);
    const start = loadInt(previous + TRANSFORM.group);
    const bytes = loadInt(previous + TRANSFORM.groupEnd) - start;
    const half = (bytes >>> 1) & -RECORD.size;
    for (let first = start; first < start + half; first += RECORD.size) {
      const lanes =
        (from: number): ReadField =>
        (field) =>
          shuffle(loadReals(first + field), loadReals(first + half + field), from, from + 2, from + 4, from + 6);
      enlist(choose(choices, loadInt(draws)), lanes(0), spatial);
      enlist(choose(choices, loadInt(draws + 4)), lanes(1), spatial);
      draws += 8;
    }
    if (bytes & RECORD.size) {
      enlist(choose(choices, loadInt(draws)), (field) => loadReals(start + 2 * half + field), spatial);
      draws += 4;
    }
  }
}
