/** Variations that tile the plane or the hyperbolic disc, or work within each tile. */
import { real, variation, whole, type Point } from './definition';
import { EPSILON, fromPolar, quotient, rotated, scaled, squared, TAU } from './geometry';

const SQRT3 = Math.sqrt(3);
/** Polygons of p sides, q of which meet at each corner. */
const HYPERTILE_PARAMS = { p: whole(3, 3, 10), q: whole(7, 3, 12) };

export const TILINGS = {
  hypertile: variation({
    params: { ...HYPERTILE_PARAMS, n: whole(0, 0, 10) },
    formula: ({ x, y, amount }, { p, q, n }) => slid(amount, x, y, fromPolar(tileDistance(p, q), (TAU * n) / p)),
  }),
  hypertile1: variation({
    params: HYPERTILE_PARAMS,
    formula: ({ x, y, amount, random }, { p, q }) =>
      slid(amount, x, y, fromPolar(tileDistance(p, q), randomSide(p, random))),
  }),
  hypertile2: variation({
    params: HYPERTILE_PARAMS,
    formula({ x, y, amount, random }, { p, q }) {
      const moved = slid(amount, x, y, { x: tileDistance(p, q), y: 0 });
      return rotated(-randomSide(p, random), moved.x, moved.y);
    },
  }),
  tile_log: variation({
    params: { spread: real(1, 0, 4) },
    formula({ x, y, amount, random }, { spread }) {
      const tiles = Math.floor(0.5 - spread * Math.log(1 - random()));
      return scaled(amount, random() < 0.5 ? x + tiles : x - tiles, y);
    },
  }),
  bwraps: variation({
    params: {
      cellsize: real(1, 0.1, 3),
      space: real(0, 0, 1),
      gain: real(1, 0, 4),
      inner_twist: real(0, -Math.PI, Math.PI),
      outer_twist: real(0, -Math.PI, Math.PI),
    },
    formula({ x, y, amount }, { cellsize, space, gain, inner_twist, outer_twist }) {
      const radius = Math.abs(cellsize) / (2 * (1 + space * space));
      const u = (x - (Math.floor(x / cellsize) + 0.5) * cellsize) / radius;
      const v = (y - (Math.floor(y / cellsize) + 0.5) * cellsize) / radius;
      const size = u * u + v * v;
      // A bubble within the cell's circle, enlarged until it reaches the rim.
      const strength = gain * gain;
      const fill = strength > 2 ? strength : 1 + squared(strength) / 4;
      const swell = fill / (1 + (squared(strength) * size) / 4);
      const twisted = rotated(
        -(inner_twist + (outer_twist - inner_twist) * size * swell * swell),
        swell * u,
        swell * v,
      );
      const inside = cellsize !== 0 && size <= 1;
      return scaled(amount, inside ? x + radius * (twisted.x - u) : x, inside ? y + radius * (twisted.y - v) : y);
    },
  }),
  hexes: variation({
    params: { cellsize: real(1, 0.1, 2), power: real(1, 0, 4), rotate: real(0.166, -0.5, 0.5), scale: real(1, 0, 1.5) },
    formula({ x, y, amount }, { cellsize, power, rotate, scale }) {
      const local = fromHexagonCenter(x / cellsize, y / cellsize);
      const turned = rotated(-TAU * rotate, local.x, local.y);
      const before = towardsHexagonEdge(local);
      const after = towardsHexagonEdge(turned);
      // Near the edge the turned point is fitted to the hexagon; near the centre it turns freely.
      const fitting = Math.max(0, Math.min(1, (Math.max(before, after) - 0.5) / 0.3));
      const stretch = scale * Math.pow(before, power) * ((1 - fitting) / before + fitting / after);
      if (cellsize === 0) return { x: 0, y: 0 };
      return scaled(
        amount,
        x + cellsize * (stretch * turned.x - local.x),
        y + cellsize * (stretch * turned.y - local.y),
      );
    },
  }),
  crackle: variation({
    displaces: true,
    runsOnGpu: false,
    params: {
      cellsize: real(1, 0.1, 2),
      power: real(0.2, -1, 2),
      distort: real(0.6, 0, 2, 0),
      scale: real(0.95, 0, 1.2, 1),
      z: real(0, -3, 3),
    },
    formula({ amount, random }, { cellsize, power, distort, scale, z }) {
      const spacing = cellsize / 2;
      const spot = fromPolar(((random() + random()) / 2 + (random() - 0.5) / 4) / spacing, TAU * random());
      const siteOf = (column: number, row: number): Point => jitteredSite(column, row, distort, z);
      const cell = nearestCell(spot, siteOf);
      const site = siteOf(cell.x, cell.y);
      const local = { x: spot.x - site.x, y: spot.y - site.y };
      const stretch = scale * Math.pow(towardsCellEdge(local, cell, siteOf), power - 1);
      if (cellsize === 0) return { x: 0, y: 0 };
      return scaled(amount * spacing, site.x + stretch * local.x, site.y + stretch * local.y);
    },
  }),
};

/** How far from the centre of the Poincaré disc the centre of a neighbouring tile lies. */
function tileDistance(p: number, q: number): number {
  const share = (Math.cos(TAU / p) + Math.cos(TAU / q)) / (1 + Math.cos(TAU / q));
  return share > 0 ? Math.sqrt(share) : 1;
}

/** Drawn from many whole turns, since a fractional p never comes back to its first side. */
function randomSide(p: number, random: () => number): number {
  return (TAU * (Math.floor(27720 * random()) % p)) / p;
}

/** The hyperbolic translation (w + t̄) / (1 + t·w). */
function slid(amount: number, x: number, y: number, t: Point): Point {
  return quotient(amount, { x: x + t.x, y: y - t.y }, { x: 1 + t.x * x - t.y * y, y: t.x * y + t.y * x });
}

/** Hexagons of side 1 have their centres on two rectangular grids, half a step apart. */
function fromHexagonCenter(x: number, y: number): Point {
  const even = { x: x - 3 * Math.floor(x / 3 + 0.5), y: y - SQRT3 * Math.floor(y / SQRT3 + 0.5) };
  const odd = { x: x - 3 * (Math.floor(x / 3) + 0.5), y: y - SQRT3 * (Math.floor(y / SQRT3) + 0.5) };
  return squared(even.x) + squared(even.y) < squared(odd.x) + squared(odd.y) ? even : odd;
}

/** 0 at the centre and 1 on the edge. */
function towardsHexagonEdge({ x, y }: Point): number {
  return Math.max((2 * Math.abs(y)) / SQRT3, Math.abs(x) + Math.abs(y) / SQRT3, EPSILON);
}

type SiteOf = (column: number, row: number) => Point;

/** Shuffles whole numbers modulo 289. Every step is exact in float32, so all back ends agree. */
function shuffled(value: number): number {
  const reduced = (big: number): number => big - 289 * Math.floor((big + 0.5) / 289);
  return reduced((34 * reduced(value) + 10) * reduced(value));
}

function jitteredSite(column: number, row: number, distort: number, phase: number): Point {
  const hash = shuffled(shuffled(column + 71) + row);
  const jitter = (seed: number): number => (distort / 2) * Math.sin((TAU * seed) / 289 + 2.5 * phase);
  return { x: column + jitter(hash), y: row + jitter(shuffled(hash + 37)) };
}

function nearestCell(spot: Point, siteOf: SiteOf): Point {
  let nearest = { x: 0, y: 0 };
  let least = 1e30;
  for (let i = 0; i < 3; i++) {
    for (let j = 0; j < 3; j++) {
      const cell = { x: Math.floor(spot.x) + i - 1, y: Math.floor(spot.y) + j - 1 };
      const site = siteOf(cell.x, cell.y);
      const distance = squared(site.x - spot.x) + squared(site.y - spot.y);
      nearest = distance < least ? cell : nearest;
      least = Math.min(least, distance);
    }
  }
  return nearest;
}

/** 0 at the cell's site and 1 on the edge of its Voronoi region. */
function towardsCellEdge(local: Point, cell: Point, siteOf: SiteOf): number {
  const site = siteOf(cell.x, cell.y);
  let furthest = EPSILON;
  for (let i = 0; i < 3; i++) {
    for (let j = 0; j < 3; j++) {
      const other = siteOf(cell.x + i - 1, cell.y + j - 1);
      const u = other.x - site.x;
      const v = other.y - site.y;
      furthest = Math.max(furthest, (2 * (local.x * u + local.y * v)) / (u * u + v * v + EPSILON));
    }
  }
  return furthest;
}
