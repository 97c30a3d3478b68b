import {
  countBits,
  int,
  ints,
  isAtMost,
  laneBits,
  loadInt,
  loadInts,
  loadReals,
  pickLanes,
  spreadReal,
  storeInts,
  storeReals,
  toInts,
  type Int,
} from './intrinsics';
import { COLOR_BITS, GRID, LAST_COLOR, PACKING, PLOTTED_FIRST, PLOTTED_SECOND, RECORD, VIEW } from './layout';
import { loadMatrix, loadPosition, type Position } from './maps';

/** Records to draw: positions and colours lie in different lists. */
export interface Batch {
  points: Int;
  colors: Int;
  bytes: Int;
  colorScales: Int;
  colorRow: Int;
}

/** Makes rounding to the nearest round down. Close enough for a colour, but a place would leak over a sharp edge. */
const ROUND_DOWN = -0.499;

function loadView(spatial: boolean): (record: Int) => Position {
  const apply = loadMatrix(VIEW, spatial);
  return (record) => {
    const { x, y, z } = apply(loadPosition(record));
    // A point behind the camera gets no place.
    const nearness = spatial ? (!(z > 1e-6) ? NaN : 1 / z) : 1;
    return { x: x * nearness, y: y * nearness, z };
  };
}

/** Appends a tile and a hit for each point inside the histogram, from byte `start` on. Returns the new end. */
export function plot({ points, colors, bytes, colorScales, colorRow }: Batch, start: Int, spatial: boolean): Int {
  const view = loadView(spatial);
  const [width, height, top] = [ints(loadInt(GRID.width)), ints(loadInt(GRID.height)), ints(loadInt(GRID.top))];
  const tileShift = loadInt(GRID.tileShift);
  const tileMask = ints((1 << tileShift) - 1);
  const [colorScale, colorOffset, lastColor] = [
    spreadReal(colorScales),
    spreadReal(colorScales + 4) + ROUND_DOWN,
    spreadReal(LAST_COLOR),
  ];
  let end = start;
  for (let at = int(0); at < bytes; at += RECORD.size) {
    const { x, y } = view(points + at);
    // Rows are counted in the whole picture first, so that every strip rounds alike.
    const [column, row] = [toInts(Math.floor(x)), toInts(Math.floor(y)) - top];
    const inside = laneBits(isAtMost(column, width - 1) && isAtMost(row, height - 1));
    const bin = row * width + column;
    const color = toInts(Math.min(loadReals(colors + at + RECORD.color) * colorScale + colorOffset, lastColor));
    const hit = ((bin & tileMask) << COLOR_BITS) | (color + colorRow);
    const packing = loadInts(PACKING + inside * 16);
    storeInts(PLOTTED_FIRST + end, pickLanes((bin >>> tileShift) << 2, packing));
    storeInts(PLOTTED_SECOND + end, pickLanes(hit, packing));
    end += countBits(inside) * 4;
  }
  return end;
}

/** As `plot`, but appends every point's x and y. */
export function trace({ points, bytes }: Batch, start: Int, spatial: boolean): Int {
  const view = loadView(spatial);
  let end = start;
  for (let at = int(0); at < bytes; at += RECORD.size) {
    const { x, y } = view(points + at);
    storeReals(PLOTTED_FIRST + end, x);
    storeReals(PLOTTED_SECOND + end, y);
    end += 16;
  }
  return end;
}
