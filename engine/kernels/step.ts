import { deal } from './deal';
import {
  countBits,
  int,
  laneBits,
  loadInt,
  loadReals,
  runMap,
  storeInt,
  storeInts,
  storeReals,
  type Int,
} from './intrinsics';
import {
  CHANCE_UNIT,
  COLOR_SCALES,
  DRAWS,
  FAR,
  FINAL_POINTS,
  FINAL_TRANSFORM,
  LOST_WALKERS,
  MATRIX_MAP_INDEX,
  RECORD,
  RECORD_COUNT,
  STEP_MODE,
  TRANSFORM,
  TRANSFORMS,
  TRANSFORMS_END,
  WALKERS,
} from './layout';
import { loadPosition, runMaps } from './maps';
import { fileHits } from './pages';
import { plot, trace, type Batch } from './plot';
import { randomBits, randomUnit } from './random';

/** Brings colours over from the list, and restarts the walkers that flew off or became NaN. */
function settle(list: Int, group: Int, bytes: Int, spatial: boolean): void {
  for (let at = int(0); at < bytes; at += RECORD.size) {
    const record = group + at;
    const { x, y, z } = loadPosition(record);
    storeReals(record + RECORD.color, loadReals(list + at + RECORD.color));
    // Depth alone may run away in a flame whose picture is sound.
    if (spatial) storeReals(record + RECORD.z, Math.abs(z) < FAR ? z : 0);
    const isSound = Math.abs(x) + Math.abs(y) < FAR;
    const soundLanes = laneBits(isSound);
    if (soundLanes !== 15) {
      storeReals(record + RECORD.x, isSound ? x : 2 * randomUnit() - 1);
      storeReals(record + RECORD.y, isSound ? y : 2 * randomUnit() - 1);
      storeInt(LOST_WALKERS, loadInt(LOST_WALKERS) + 4 - countBits(soundLanes));
    }
  }
}

/** The points to draw for one transform's records: themselves, or what the final transform makes of them. */
function batchToDraw(transform: Int, bytes: Int, draw: Int, spatial: boolean): Batch {
  const list = loadInt(transform + TRANSFORM.list);
  let points = loadInt(transform + TRANSFORM.group);
  let colorScales = int(COLOR_SCALES);
  if (draw >>> 16 < loadInt(FINAL_TRANSFORM + TRANSFORM.chance)) {
    const matrix = spatial ? MATRIX_MAP_INDEX.spatialMatrix : MATRIX_MAP_INDEX.flatMatrix;
    runMap(matrix, points, list, bytes, FINAL_TRANSFORM + TRANSFORM.affine, 0);
    runMaps(FINAL_TRANSFORM, list, FINAL_POINTS, bytes);
    points = FINAL_POINTS;
    colorScales += 8;
  }
  return { points, colors: list, bytes, colorScales, colorRow: loadInt(transform + TRANSFORM.colorRow) };
}

/** Moves every walker once. Returns the bytes written at PLOTTED_FIRST. */
function step(mode: Int, spatial: boolean): Int {
  const transformsEnd = loadInt(TRANSFORMS_END);
  // A draw for each record, then one for each transform.
  const transformDraws = DRAWS + loadInt(RECORD_COUNT) * 4;
  const drawOf = (transform: Int): Int => transformDraws + ((transform - TRANSFORMS) >>> Math.log2(TRANSFORM.size / 4));
  for (let at = int(DRAWS); at < drawOf(transformsEnd); at += 16) storeInts(at, randomBits());
  deal(transformsEnd, spatial);

  let group = int(WALKERS);
  let plotted = int(0);
  for (let transform = int(TRANSFORMS); transform < transformsEnd; transform += TRANSFORM.size) {
    const list = loadInt(transform + TRANSFORM.list);
    const bytes = loadInt(transform + TRANSFORM.listEnd) - list;
    storeInt(transform + TRANSFORM.listEnd, list);
    storeInt(transform + TRANSFORM.group, group);
    storeInt(transform + TRANSFORM.groupEnd, group + bytes);
    if (bytes) {
      runMaps(transform, list, group, bytes);
      const draw = loadInt(drawOf(transform));
      if (
        mode !== STEP_MODE.warmUp &&
        ((draw ^ (draw >>> 16)) & (CHANCE_UNIT - 1)) < loadInt(transform + TRANSFORM.chance)
      ) {
        const batch = batchToDraw(transform, bytes, draw, spatial);
        if (mode === STEP_MODE.plot) plotted = plot(batch, plotted, spatial);
        else plotted = trace(batch, plotted, spatial);
      }
      settle(list, group, bytes, spatial);
    }
    group += bytes;
  }
  if (mode === STEP_MODE.plot) fileHits(plotted);
  return plotted;
}

export const stepFlat = (mode: Int): Int => step(mode, false);
export const stepSpatial = (mode: Int): Int => step(mode, true);
