/** Variations that cut the plane into pieces and move each one. */
import { real, variation, whole, type FormulaInput, type Point } from './definition';
import { EPSILON, radiusOf, scaled, wrapped } from './geometry';

export const CUTS = {
  bent: variation({ formula: ({ x, y, amount }) => scaled(amount, x < 0 ? 2 * x : x, y < 0 ? y / 2 : y) }),
  bent2: variation({
    params: { x: real(2, -2, 2, 1), y: real(0.5, -2, 2, 1) },
    formula: ({ x, y, amount }, bend) => scaled(amount, x < 0 ? bend.x * x : x, y < 0 ? bend.y * y : y),
  }),
  rectangles: variation({
    params: { x: real(0.5, 0, 2, 1), y: real(0.5, 0, 2, 1) },
    formula({ x, y, amount }, size) {
      const mirrored = (at: number, width: number): number =>
        width === 0 ? at : (2 * Math.floor(at / width) + 1) * width - at;
      return scaled(amount, mirrored(x, size.x), mirrored(y, size.y));
    },
  }),
  boarders: variation({ formula: (input) => bordered(input, 0.5, 0.25, 0.75) }),
  cell: variation({
    params: { size: real(0.6, 0.1, 3, 1) },
    formula({ x, y, amount }, { size }) {
      // Cells 0, 1, 2… go to the even places and −1, −2… to the odd ones.
      const interleaved = (at: number): number => {
        const cell = Math.floor(at / size);
        return at + size * (cell >= 0 ? cell : -3 * cell - 1);
      };
      return scaled(amount, interleaved(x), -interleaved(y));
    },
  }),
  modulus: variation({
    params: { x: real(0.5, 0.1, 2, 0), y: real(0.5, 0.1, 2, 0) },
    formula: ({ x, y, amount }, limit) => scaled(amount, wrapped(x, limit.x), wrapped(y, limit.y)),
  }),
  separation: variation({
    params: { x: real(0.5, 0, 2, 0), xinside: real(0, -1, 1), y: real(0.5, 0, 2, 0), yinside: real(0, -1, 1) },
    formula({ x, y, amount }, p) {
      const apart = (at: number, gap: number, inside: number): number =>
        (at > 0 ? 1 : -1) * Math.sqrt(at * at + gap * gap) - at * inside;
      return scaled(amount, apart(x, p.x, p.xinside), apart(y, p.y, p.yinside));
    },
  }),
  split: variation({
    params: { xsize: real(0.5, -2, 2, 0), ysize: real(0.5, -2, 2, 0) },
    formula: ({ x, y, amount }, { xsize, ysize }) =>
      scaled(amount, Math.cos(Math.PI * ysize * y) >= 0 ? x : -x, Math.cos(Math.PI * xsize * x) >= 0 ? y : -y),
  }),
  splits: variation({
    params: { x: real(0.5, -2, 2, 0), y: real(0, -2, 2) },
    formula: ({ x, y, amount }, gap) => scaled(amount, x >= 0 ? x + gap.x : x - gap.x, y >= 0 ? y + gap.y : y - gap.y),
  }),
  stripes: variation({
    params: { space: real(0.4, 0, 1, 0), warp: real(0.5, -5, 5, 0) },
    formula({ x, y, amount }, { space, warp }) {
      const offset = x - Math.floor(x + 0.5);
      return scaled(amount, x - offset * space, y + offset * offset * warp);
    },
  }),
  boarders2: variation({
    params: { c: real(0.5, 0, 1), left: real(0.5, 0, 1), right: real(0.5, 0, 1) },
    formula: (input, { c, left, right }) =>
      bordered(input, Math.abs(c), Math.abs(c * left), Math.abs(c) + Math.abs(c * right)),
  }),
  bi_linear: variation({ formula: ({ x, y, amount }) => scaled(amount, y, x) }),
  crop: variation({
    params: {
      left: real(-1, -3, 0),
      top: real(-1, -3, 0),
      right: real(1, 0, 3),
      bottom: real(1, 0, 3),
      scatter_area: real(0, -1, 1),
      zero: whole(0, 0, 1),
    },
    formula({ x, y, amount, random }, { left, top, right, bottom, scatter_area, zero }) {
      const isBeyond = (at: number, one: number, other: number): boolean => (at - one) * (at - other) > 0;
      const cropped = (at: number, one: number, other: number): number => {
        const low = Math.min(one, other);
        const high = Math.max(one, other);
        const inset = ((high - low) / 2) * withinOne(scatter_area) * random();
        return at < low ? low + inset : at > high ? high - inset : at;
      };
      const dropped = zero !== 0 && (isBeyond(x, left, right) || isBeyond(y, top, bottom));
      return scaled(dropped ? 0 : amount, cropped(x, left, right), cropped(y, top, bottom));
    },
  }),
  circlecrop: variation({
    params: {
      radius: real(1, 0.1, 3),
      x: real(0, -2, 2),
      y: real(0, -2, 2),
      scatter_area: real(0, -1, 1),
      zero: whole(0, 0, 1, 1),
    },
    formula({ x, y, amount, random }, p) {
      const r = radiusOf(x - p.x, y - p.y);
      const rim = p.radius + (withinOne(p.scatter_area) * random()) / 2;
      const factor = r > p.radius ? (amount * rim) / r : amount;
      return scaled(r > p.radius && p.zero !== 0 ? 0 : 1, factor * (x - p.x) + p.x, factor * (y - p.y) + p.y);
    },
  }),
};

/** Shrinks each unit square about its centre, and sends a share of its points outwards to frame it. */
function bordered({ x, y, amount, random }: FormulaInput, shrink: number, border: number, share: number): Point {
  const u = x - Math.floor(x + 0.5);
  const v = y - Math.floor(y + 0.5);
  const push = random() < share ? border / (Math.max(Math.abs(u), Math.abs(v)) + EPSILON) : 0;
  return scaled(amount, x + u * (shrink + push - 1), y + v * (shrink + push - 1));
}

function withinOne(value: number): number {
  return Math.max(-1, Math.min(1, value));
}
