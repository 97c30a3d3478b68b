/** Functions of x + iy, and the coordinate systems built from them. */
import { real, variation, type Point } from './definition';
import { fromPolar, quotient, radiusOf, scaled, squared, swapped, wrapped } from './geometry';

/** A complex function of x + iy, times `factor`. */
type ComplexFunction = (factor: number, x: number, y: number) => Point;

const sine: ComplexFunction = (factor, x, y) => scaled(factor, Math.sin(x) * Math.cosh(y), Math.cos(x) * Math.sinh(y));
const cosine: ComplexFunction = (factor, x, y) =>
  scaled(factor, Math.cos(x) * Math.cosh(y), -Math.sin(x) * Math.sinh(y));

/**
 * Both sides of these quotients are divided by cosh²y, which would overflow, and the divisor is a sum of squares,
 * which cannot cancel. `pole` is cos x or sin x, whichever vanishes at the poles.
 */
function overPoles(factor: number, pole: number, y: number): number {
  return factor / (squared(pole / Math.cosh(y)) + squared(Math.tanh(y)));
}
const tangent: ComplexFunction = (factor, x, y) =>
  scaled(overPoles(factor, Math.cos(x), y), (Math.sin(x) * Math.cos(x)) / squared(Math.cosh(y)), Math.tanh(y));
const cotangent: ComplexFunction = (factor, x, y) =>
  scaled(overPoles(factor, Math.sin(x), y), (Math.sin(x) * Math.cos(x)) / squared(Math.cosh(y)), -Math.tanh(y));
const secant: ComplexFunction = (factor, x, y) =>
  scaled(overPoles(factor, Math.cos(x), y) / Math.cosh(y), Math.cos(x), Math.sin(x) * Math.tanh(y));
const cosecant: ComplexFunction = (factor, x, y) =>
  scaled(overPoles(factor, Math.sin(x), y) / Math.cosh(y), Math.sin(x), -Math.cos(x) * Math.tanh(y));

/** flam3's coth is the complex conjugate of the true one. */
const mirroredCoth: ComplexFunction = (factor, x, y) => swapped(cotangent(factor, y, -x));

export const ANALYTIC = {
  exp: variation({ formula: ({ x, y, amount }) => fromPolar(amount * Math.exp(x), y) }),
  exponential: variation({ formula: ({ x, y, amount }) => fromPolar(amount * Math.exp(x - 1), Math.PI * y) }),
  log: variation({ formula: ({ x, y, amount }) => scaled(amount, Math.log(x * x + y * y) / 2, Math.atan2(y, x)) }),
  log_apo: variation({
    params: { base: real(Math.E, 1.5, 10) },
    formula: ({ x, y, amount }, { base }) =>
      scaled(amount, Math.log(x * x + y * y) / (2 * Math.log(base)), Math.atan2(y, x)),
  }),
  sin: variation({ formula: ({ x, y, amount }) => sine(amount, x, y) }),
  cos: variation({ formula: ({ x, y, amount }) => cosine(amount, x, y) }),
  cosine: variation({ formula: ({ x, y, amount }) => cosine(amount, Math.PI * x, y) }),
  tan: variation({ formula: ({ x, y, amount }) => tangent(amount, x, y) }),
  sec: variation({ formula: ({ x, y, amount }) => secant(amount, x, y) }),
  csc: variation({ formula: ({ x, y, amount }) => cosecant(amount, x, y) }),
  cot: variation({ formula: ({ x, y, amount }) => cotangent(amount, x, y) }),
  sinh: variation({ formula: ({ x, y, amount }) => swapped(sine(amount, y, x)) }),
  cosh: variation({ formula: ({ x, y, amount }) => cosine(amount, y, -x) }),
  tanh: variation({ formula: ({ x, y, amount }) => swapped(tangent(amount, y, x)) }),
  sech: variation({ formula: ({ x, y, amount }) => secant(amount, y, -x) }),
  csch: variation({ formula: ({ x, y, amount }) => swapped(cosecant(-amount, y, x)) }),
  coth: variation({ formula: ({ x, y, amount }) => mirroredCoth(amount, x, y) }),
  foci: variation({ formula: ({ x, y, amount }) => mirroredCoth(amount, x / 2, y / 2) }),
  curl: variation({
    params: { c1: real(0.5, -2, 2, 1), c2: real(0, -2, 2) },
    formula: ({ x, y, amount }, { c1, c2 }) =>
      quotient(amount, { x, y }, { x: 1 + c1 * x + c2 * (x - y) * (x + y), y: (c1 + 2 * c2 * x) * y }),
  }),
  mobius: variation({
    params: {
      re_a: real(1, -2, 2, 0),
      im_a: real(0, -2, 2),
      re_b: real(0, -2, 2),
      im_b: real(0, -2, 2),
      re_c: real(0, -2, 2),
      im_c: real(0.5, -2, 2, 0),
      re_d: real(1, -2, 2, 0),
      im_d: real(0, -2, 2),
    },
    formula: ({ x, y, amount }, p) =>
      quotient(
        amount,
        { x: p.re_a * x - p.im_a * y + p.re_b, y: p.re_a * y + p.im_a * x + p.im_b },
        { x: p.re_c * x - p.im_c * y + p.re_d, y: p.re_c * y + p.im_c * x + p.im_d },
      ),
  }),
  bipolar: variation({
    params: { shift: real(0, -1, 1) },
    formula({ x, y, amount }, { shift }) {
      const across = Math.log((squared(x + 1) + y * y) / (squared(x - 1) + y * y)) / 2;
      const around = wrapped(Math.atan2(2 * y, x * x + y * y - 1) - Math.PI * shift, Math.PI);
      return scaled(amount / Math.PI, across, around);
    },
  }),
  flux: variation({
    params: { spread: real(0.3, -1, 1, 0) },
    formula({ x, y, amount }, { spread }) {
      const ratio = (squared(x + amount) + y * y) / (squared(x - amount) + y * y);
      const angle = Math.atan2(2 * amount * y, (x - amount) * (x + amount) + y * y);
      return fromPolar(amount * (2 + spread) * Math.sqrt(Math.sqrt(ratio)), angle / 2);
    },
  }),
  elliptic: variation({
    formula({ x, y, amount }) {
      const { width, height } = ellipticCoordinates(x, y);
      return scaled(amount / (Math.PI / 2), Math.atan2(x, width), y > 0 ? height : -height);
    },
  }),
  edisc: variation({
    formula({ x, y, amount }) {
      const { width, height } = ellipticCoordinates(x, y);
      const angle = Math.atan2(width, x);
      // The divisor, close to cosh π, brings the disc to unit size.
      return cosine(amount / 11.57034632, y > 0 ? -height : height, angle);
    },
  }),
};

/**
 * With `major` the semi-major axis of the ellipse through the point that has foci ±1: width is √(major² − x²) and
 * height is log(major + √(major − 1)). Both differences are built from parts that do not cancel near the x axis.
 */
function ellipticCoordinates(x: number, y: number): { width: number; height: number } {
  const along = Math.abs(x);
  const shared = (hypotenuseExcess(along + 1, y) + hypotenuseExcess(Math.abs(along - 1), y)) / 2;
  const major = Math.max(along, 1) + shared;
  return {
    width: Math.sqrt((shared + Math.max(1 - along, 0)) * (major + along)),
    height: Math.log(major + Math.sqrt(shared + Math.max(along - 1, 0))),
  };
}

/** √(side² + y²) − side, for a side that is not negative. */
function hypotenuseExcess(side: number, y: number): number {
  return (y * y) / (radiusOf(side, y) + side);
}
