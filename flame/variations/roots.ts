/** Complex roots and powers. Where a root has several branches, each call takes one at random. */
import { withGaps } from './angular';
import { real, variation, whole, type FormulaInput, type Point } from './definition';
import { fromPolar, radiusOf, scaled, TAU } from './geometry';

const JULIA_PARAMS = { power: whole(2, -20, 20, 1), dist: real(1, -4, 4) };

export const ROOTS = {
  julia: variation({
    formula({ x, y, amount, random }) {
      const root = squareRoot(y, x);
      return scaled(random() < 0.5 ? amount : -amount, root.x, root.y);
    },
  }),
  julian: variation({
    params: JULIA_PARAMS,
    formula: (input, { power, dist }) => fromPolar(rootRadius(input, power, dist), rootAngle(input, power)),
  }),
  juliascope: variation({
    params: JULIA_PARAMS,
    formula(input, { power, dist }) {
      const branch = Math.floor(Math.abs(power) * input.random());
      const angle = Math.atan2(input.y, input.x);
      return fromPolar(rootRadius(input, power, dist), (TAU * branch + (branch % 2 < 0.5 ? angle : -angle)) / power);
    },
  }),
  wedge_julia: variation({
    params: {
      angle: real(0.8, 0, Math.PI, 0),
      count: whole(3, 1, 12, 1),
      power: JULIA_PARAMS.power,
      dist: real(1, -4, 4, 0),
    },
    formula: (input, { angle, count, power, dist }) =>
      fromPolar(rootRadius(input, power, dist), withGaps(rootAngle(input, power), count, angle)),
  }),
  cpow: variation({
    params: { r: real(1, -3, 3), i: real(0.3, -2, 2, 0), power: whole(2, 1, 12, 1) },
    formula: (input, { r, i, power }) =>
      complexPower(input, r / power, i / power, (TAU / power) * Math.floor(power * input.random())),
  }),
  escher: variation({
    params: { beta: real(0.6, -Math.PI, Math.PI, 0) },
    formula: (input, { beta }) => complexPower(input, (1 + Math.cos(beta)) / 2, Math.sin(beta) / 2, 0),
  }),
  julian2: variation({
    params: {
      ...JULIA_PARAMS,
      a: real(1, -2, 2),
      b: real(0, -2, 2),
      c: real(0, -2, 2),
      d: real(1, -2, 2),
      e: real(0, -2, 2),
      f: real(0, -2, 2),
    },
    formula(input, { power, dist, a, b, c, d, e, f }) {
      const moved = { ...input, x: a * input.x + b * input.y + e, y: c * input.x + d * input.y + f };
      return fromPolar(rootRadius(moved, power, dist), rootAngle(moved, power));
    },
  }),
  glynnia: variation({
    formula({ x, y, amount, random }) {
      const r = radiusOf(x, y);
      const root = squareRoot(x, y);
      const across = r < 1 ? -root.x : root.x;
      return random() < 0.5 ? scaled(amount / r, across, root.y) : scaled(amount, across, -root.y);
    },
  }),
};

/** The principal square root. Its larger part is found first, so that nothing cancels. */
function squareRoot(x: number, y: number): Point {
  const larger = Math.sqrt((radiusOf(x, y) + Math.abs(x)) / 2);
  const smaller = y / (2 * larger);
  return x >= 0 ? { x: larger, y: smaller } : { x: Math.abs(smaller), y: y < 0 ? -larger : larger };
}

function rootRadius({ x, y, amount }: FormulaInput, power: number, dist: number): number {
  return amount * Math.pow(x * x + y * y, dist / power / 2);
}

export function rootAngle({ x, y, random }: FormulaInput, power: number): number {
  return (Math.atan2(y, x) + TAU * Math.floor(Math.abs(power) * random())) / power;
}

function complexPower({ x, y, amount }: FormulaInput, re: number, im: number, turn: number): Point {
  const logRadius = Math.log(x * x + y * y) / 2;
  const angle = Math.atan2(y, x);
  return fromPolar(amount * Math.exp(re * logRadius - im * angle), re * angle + im * logRadius + turn);
}
