/** Variations that move a point along its ray from the origin. */
import { real, variation, whole } from './definition';
import { EPSILON, radiusOf, scaled, squared, TAU } from './geometry';

export const RADIAL = {
  linear: variation({ formula: ({ x, y, amount }) => scaled(amount, x, y) }),
  spherical: variation({ formula: ({ x, y, amount }) => scaled(amount / (x * x + y * y + EPSILON), x, y) }),
  fisheye: variation({ formula: ({ x, y, amount }) => scaled((2 * amount) / (radiusOf(x, y) + 1), y, x) }),
  eyefish: variation({ formula: ({ x, y, amount }) => scaled((2 * amount) / (radiusOf(x, y) + 1), x, y) }),
  bubble: variation({
    formula({ x, y, amount }) {
      const factor = (4 * amount) / (x * x + y * y + 4);
      return { ...scaled(factor, x, y), z: 2 * factor - amount };
    },
  }),
  power: variation({
    formula({ x, y, amount }) {
      const r = radiusOf(x, y);
      return scaled(amount * Math.pow(r, x / r - 1), y, x);
    },
  }),
  rings: variation({
    formula({ x, y, amount, affine }) {
      const r = radiusOf(x, y);
      return scaled((amount * ringRadius(r, affine.c)) / r, y, x);
    },
  }),
  rings2: variation({
    params: { val: real(0.6, 0, 2, 0) },
    formula({ x, y, amount }, { val }) {
      const r = radiusOf(x, y);
      return scaled((amount * ringRadius(r, val)) / r, x, y);
    },
  }),
  blob: variation({
    params: { low: real(0.4, 0, 1, 0), high: real(1, 0.5, 2), waves: whole(5, 1, 12, 1) },
    formula: ({ x, y, amount }, { low, high, waves }) =>
      scaled(amount * (low + ((high - low) / 2) * (1 + Math.sin(waves * Math.atan2(x, y)))), x, y),
  }),
  ngon: variation({
    params: { sides: whole(5, 3, 12), power: real(3, 0, 5), circle: real(1, 0, 3), corners: real(2, 0, 4) },
    formula({ x, y, amount }, { sides, power, circle, corners }) {
      const sector = TAU / sides;
      const angle = Math.atan2(y, x);
      const fromSide = angle - sector * Math.floor(angle / sector + 0.5);
      const outline = corners * (1 / (Math.cos(fromSide) + EPSILON) - 1) + circle;
      return scaled((amount * outline) / (Math.pow(x * x + y * y, power / 2) + EPSILON), x, y);
    },
  }),
  cross: variation({
    formula: ({ x, y, amount }) => scaled(amount / Math.sqrt(squared((x - y) * (x + y)) + EPSILON), x, y),
  }),
  butterfly: variation({
    formula({ x, y, amount }) {
      const reach = Math.sqrt(Math.abs(x * y) / (x * x + 4 * y * y + EPSILON));
      return scaled(((amount * 4) / Math.sqrt(3 * Math.PI)) * reach, x, 2 * y);
    },
  }),
  loonie: variation({
    formula({ x, y, amount }) {
      const excess = (amount * amount) / (x * x + y * y) - 1;
      return scaled(excess > 0 ? amount * Math.sqrt(excess) : amount, x, y);
    },
  }),
  scry: variation({
    formula: ({ x, y, amount }) => scaled(1 / (radiusOf(x, y) * (x * x + y * y + 1 / (amount + EPSILON))), x, y),
  }),
  super_shape: variation({
    params: {
      rnd: real(0, 0, 1),
      m: whole(5, 1, 12, 0),
      n1: real(2, 0.2, 40, 1),
      n2: real(4, 0.2, 20, 1),
      n3: real(4, 0.2, 20, 1),
      holes: real(0, -1, 1),
    },
    formula({ x, y, amount, random }, { rnd, m, n1, n2, n3, holes }) {
      const r = radiusOf(x, y);
      const angle = (m * Math.atan2(y, x) + Math.PI) / 4;
      const sum = Math.pow(Math.abs(Math.cos(angle)), n2) + Math.pow(Math.abs(Math.sin(angle)), n3);
      return scaled((amount * (rnd * random() + (1 - rnd) * r - holes) * Math.pow(sum, -1 / n1)) / r, x, y);
    },
  }),
  flower: variation({
    params: { petals: whole(4, 1, 12, 0), holes: real(0.2, -1, 1, 0) },
    formula: ({ x, y, amount, random }, { petals, holes }) =>
      scaled((amount * (random() - holes) * Math.cos(petals * Math.atan2(y, x))) / radiusOf(x, y), x, y),
  }),
  conic: variation({
    params: { eccentricity: real(1, 0, 2), holes: real(0, -1, 1) },
    formula: ({ x, y, amount, random }, { eccentricity, holes }) =>
      scaled((amount * (random() - holes) * eccentricity) / (radiusOf(x, y) + eccentricity * x), x, y),
  }),
  twoface: variation({ formula: ({ x, y, amount }) => scaled(x > 0 ? amount / (x * x + y * y) : amount, x, y) }),
  epispiral: variation({
    params: { n: whole(6, 1, 16), thickness: real(0, 0, 2), holes: real(1, -2, 2) },
    formula({ x, y, amount, random }, { n, thickness, holes }) {
      const reach = (thickness === 0 ? 1 : thickness * random()) / Math.cos(n * Math.atan2(y, x)) - holes;
      return scaled((amount * reach) / radiusOf(x, y), x, y);
    },
  }),
  epispiral_wf: variation({
    params: { waves: whole(4, 1, 16) },
    formula: ({ x, y, amount }, { waves }) =>
      scaled(amount / (2 * Math.cos(waves * Math.atan2(x, y)) * radiusOf(x, y)), x, y),
  }),
};

function ringRadius(r: number, spacing: number): number {
  const width = spacing * spacing + EPSILON;
  return ((r + width) % (2 * width)) - width + r * (1 - width);
}
