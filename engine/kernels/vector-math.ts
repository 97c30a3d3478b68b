import { bitsOf, fromBits, nearest, toInts, toReals, type Ints, type Reals } from './intrinsics';

// Minimax fits, each good to about float32's last digit.
/** sin(πr)/r in r², for |r| ≤ ½. */
const SINE = [3.14159264, -5.16771009, 2.55007766, -0.598292159, 0.0776594074];
/** cos(πr) in r². */
const COSINE = [1, -4.93479552, 4.05845134, -1.33209385, 0.220080616];
/** atan(t)/t in t², for 0 ≤ t ≤ 1. */
const ARCTANGENT = [
  0.999999911, -0.333320934, 0.199713741, -0.140294131, 0.0994273973, -0.0599044278, 0.0245569129, -0.00478039436,
];
/** 2^f, for |f| ≤ ½. */
const POWER_OF_TWO = [1, 0.693146978, 0.240222421, 0.0555073375, 0.00967151287, 0.00132647239];
/** ln((1 + s)/(1 − s))/s in s², for |s| ≤ 0.1716. */
const LOGARITHM = [2.00000024, 0.666521822, 0.412978887];

const SIGN_BIT = 1 << 31;
const BITS_OF_SQRT1_2 = 0x3f3504f3;

/** Sums pairs of terms first, which halves the chain of dependent steps. */
function polynomial(x: Reals, coefficients: number[], from = 0): Reals {
  const left = coefficients.length - from;
  if (left === 1) return coefficients[from];
  const pair = coefficients[from] + coefficients[from + 1] * x;
  return left === 2 ? pair : pair + x * x * polynomial(x, coefficients, from + 2);
}

const flipSign = (value: Reals, signs: Ints): Reals => fromBits(bitsOf(value) ^ signs);

/** Stays within ±½ for any finite angle, so sine and cosine never leave ±1. */
function halfTurns(angle: Reals): { rest: Reals; signs: Ints } {
  const turns = angle / Math.PI;
  const whole = nearest(turns);
  return { rest: turns - whole, signs: toInts(whole) << 31 };
}

function exp2(power: Reals): Reals {
  const limited = Math.min(Math.max(power, -127), 128);
  const whole = nearest(limited);
  return polynomial(limited - whole, POWER_OF_TWO) * fromBits((toInts(whole) + 127) << 23);
}

/** What WebAssembly lacks of `Math`. Unlike `Math`'s, log(0) is −88 and a negative number has no powers. */
export const VECTOR_MATH = {
  sin(angle: Reals): Reals {
    const { rest, signs } = halfTurns(angle);
    return flipSign(rest, signs) * polynomial(rest * rest, SINE);
  },
  cos(angle: Reals): Reals {
    const { rest, signs } = halfTurns(angle);
    return flipSign(polynomial(rest * rest, COSINE), signs);
  },
  atan2(y: Reals, x: Reals): Reals {
    const [across, down] = [Math.abs(x), Math.abs(y)];
    const slope = Math.min(across, down) / Math.max(across, down, 1e-37);
    const octant = slope * polynomial(slope * slope, ARCTANGENT);
    const quadrant = Math.abs((down > across ? Math.PI / 2 : 0) - octant);
    return flipSign(Math.abs((x < 0 ? Math.PI : 0) - quadrant), bitsOf(y) & SIGN_BIT);
  },
  log(x: Reals): Reals {
    const exponent = (bitsOf(x) - BITS_OF_SQRT1_2) >> 23;
    const mantissa = fromBits(bitsOf(x) - (exponent << 23));
    const s = (mantissa - 1) / (mantissa + 1);
    return !(x >= 0) ? NaN : toReals(exponent) * Math.LN2 + s * polynomial(s * s, LOGARITHM);
  },
  exp: (x: Reals): Reals => exp2(x * Math.LOG2E),
  pow: (base: Reals, power: Reals): Reals => exp2(Math.log(base) * (power * Math.LOG2E)),
  log10: (x: Reals): Reals => Math.log(x) / Math.LN10,
  tan: (angle: Reals): Reals => Math.sin(angle) / Math.cos(angle),
  atan: (slope: Reals): Reals => Math.atan2(slope, 1),
  asin: (x: Reals): Reals => Math.atan2(x, Math.sqrt((1 - x) * (1 + x))),
  acos: (x: Reals): Reals => Math.atan2(Math.sqrt((1 - x) * (1 + x)), x),
  // Near 0 the difference of exponentials cancels, so the series takes over.
  sinh: (x: Reals): Reals => (Math.abs(x) < 0.05 ? x + (x * x * x) / 6 : (Math.exp(x) - 1 / Math.exp(x)) / 2),
  cosh: (x: Reals): Reals => (Math.exp(x) + 1 / Math.exp(x)) / 2,
  tanh: (x: Reals): Reals => (Math.abs(x) < 0.05 ? x - (x * x * x) / 3 : 1 - 2 / (Math.exp(2 * x) + 1)),
  hypot: (x: Reals, y: Reals, z: Reals = 0): Reals => Math.sqrt(x * x + y * y + z * z),
  round: (x: Reals): Reals => Math.floor(x + 0.5),
  sign: (x: Reals): Reals => (x > 0 ? 1 : 0) - (x < 0 ? 1 : 0),
};
