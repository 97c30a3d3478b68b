/** Variations that turn or unroll the plane about the origin. The oldest measure their angle from the y axis. */
import { real, variation, whole, type Point } from './definition';
import { EPSILON, fromPolar, radiusOf, rotated, scaled, swapped, TAU } from './geometry';

const WEDGE_PARAMS = {
  angle: real(0.8, 0, Math.PI, 0),
  hole: real(0, -1, 1),
  count: whole(3, 1, 12, 1),
  swirl: real(0, -1, 1),
};

export const ANGULAR = {
  swirl: variation({
    formula: ({ x, y, amount }) => rotated(Math.PI / 2 - (x * x + y * y), amount * x, amount * y),
  }),
  horseshoe: variation({
    formula: ({ x, y, amount }) => scaled(amount / radiusOf(x, y), (x - y) * (x + y), 2 * x * y),
  }),
  polar: variation({ formula: ({ x, y, amount }) => scaled(amount, Math.atan2(x, y) / Math.PI, radiusOf(x, y) - 1) }),
  polar2: variation({
    formula: ({ x, y, amount }) => scaled(amount / Math.PI, Math.atan2(x, y), Math.log(x * x + y * y) / 2),
  }),
  handkerchief: variation({
    formula({ x, y, amount }) {
      const folded = handkerchief(x, y);
      return scaled(amount, folded.x, folded.y);
    },
  }),
  ex: variation({
    formula({ x, y, amount }) {
      const { x: u, y: v } = handkerchief(x, y);
      return scaled(amount / (x * x + y * y + EPSILON), u * u * u + v * v * v, u * u * u - v * v * v);
    },
  }),
  heart: variation({
    formula({ x, y, amount }) {
      const r = radiusOf(x, y);
      return fromPolar(amount * r, r * Math.atan2(x, y) - Math.PI / 2);
    },
  }),
  disc: variation({
    formula: ({ x, y, amount }) => swapped(fromPolar((amount / Math.PI) * Math.atan2(x, y), Math.PI * radiusOf(x, y))),
  }),
  disc2: variation({
    params: { rot: real(0.5, -2, 2, 0), twist: real(0.5, -TAU, TAU, 0) },
    formula({ x, y, amount }, { rot, twist }) {
      const stretch = 1 + twist - Math.max(-TAU, Math.min(TAU, twist));
      const phase = rot * Math.PI * (x + y);
      return scaled(
        (amount / Math.PI) * Math.atan2(x, y),
        Math.sin(phase) + (Math.cos(twist) - 1) * stretch,
        Math.cos(phase) + Math.sin(twist) * stretch,
      );
    },
  }),
  spiral: variation({
    formula({ x, y, amount }) {
      const r = radiusOf(x, y);
      return scaled(amount / r, y / r + Math.sin(r), x / r - Math.cos(r));
    },
  }),
  hyperbolic: variation({ formula: ({ x, y, amount }) => scaled(amount, x / (x * x + y * y + EPSILON), y) }),
  diamond: variation({
    formula({ x, y, amount }) {
      const r = radiusOf(x, y);
      return scaled(amount / r, x * Math.cos(r), y * Math.sin(r));
    },
  }),
  fan: variation({ formula: ({ x, y, amount, affine }) => fanned(amount, x, y, affine.c, affine.f) }),
  fan2: variation({
    params: { x: real(0.5, -1, 1, 0), y: real(0.3, -1, 1, 0) },
    formula: ({ x, y, amount }, fan) => swapped(fanned(amount, x, y, fan.x, fan.y)),
  }),
  wedge: variation({
    params: WEDGE_PARAMS,
    formula: ({ x, y, amount }, params) => wedge(amount, radiusOf(x, y), Math.atan2(y, x), params),
  }),
  wedge_sph: variation({
    params: WEDGE_PARAMS,
    formula: ({ x, y, amount }, params) => wedge(amount, 1 / radiusOf(x, y), Math.atan2(y, x), params),
  }),
  whorl: variation({
    params: { inside: real(0.3, -2, 2, 0), outside: real(0.3, -2, 2, 0) },
    formula({ x, y, amount }, { inside, outside }) {
      const depth = amount - radiusOf(x, y);
      return rotated((depth > 0 ? inside : outside) / depth, amount * x, amount * y);
    },
  }),
  lazysusan: variation({
    params: {
      x: real(0, -1, 1),
      y: real(0, -1, 1),
      spin: real(Math.PI, -Math.PI, Math.PI, 0),
      space: real(0.2, -1, 1, 0),
      twist: real(0.3, -2, 2, 0),
    },
    formula({ x, y, amount }, { x: centerX, y: centerY, spin, space, twist }) {
      const u = x - centerX;
      const v = y + centerY;
      const r = radiusOf(u, v);
      const moved = r < amount ? rotated(spin + twist * (amount - r), u, v) : scaled(1 + space / r, u, v);
      return { x: amount * moved.x + centerX, y: amount * moved.y - centerY };
    },
  }),
  unpolar: variation({ formula: ({ x, y, amount }) => swapped(fromPolar((amount / TAU) * Math.exp(y), x)) }),
};

/** r·sin(θ + r) and r·cos(θ − r), expanded so that θ itself is not needed. */
function handkerchief(x: number, y: number): Point {
  const r = radiusOf(x, y);
  return { x: x * Math.cos(r) + y * Math.sin(r), y: y * Math.cos(r) + x * Math.sin(r) };
}

/** Turns alternate blades of the plane half a blade each way. */
function fanned(amount: number, x: number, y: number, spread: number, phase: number): Point {
  const half = (Math.PI / 2) * (spread * spread + EPSILON);
  const sin = (Math.atan2(x, y) + phase) % (2 * half) > half ? -Math.sin(half) : Math.sin(half);
  return scaled(amount, y * Math.cos(half) - x * sin, x * Math.cos(half) + y * sin);
}

/** Squeezes `count` equal sectors apart, so that a gap of the given angle opens between them. */
export function withGaps(direction: number, count: number, gap: number): number {
  return direction * (1 - (gap * count) / TAU) + gap * Math.floor((count * direction) / TAU + 0.5);
}

function wedge(amount: number, r: number, direction: number, params: Record<keyof typeof WEDGE_PARAMS, number>): Point {
  return fromPolar(amount * (r + params.hole), withGaps(direction + params.swirl * r, params.count, params.angle));
}
