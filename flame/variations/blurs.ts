/** Variations that scatter a point, or replace it with a random point of some shape. */
import { real, variation, whole, type FormulaInput, type Point } from './definition';
import { bellCurve, EPSILON, fromPolar, radiusOf, rotated, scaled, squared, TAU } from './geometry';

const gaussianSpot = ({ amount, random }: FormulaInput): Point => fromPolar(amount * bellCurve(random), TAU * random());

export const BLURS = {
  blur: variation({ formula: ({ amount, random }) => fromPolar(amount * random(), TAU * random()) }),
  gaussian_blur: variation({ formula: (input) => gaussianSpot(input) }),
  pre_blur: variation({ stage: 'pre', displaces: true, formula: (input) => ({ ...gaussianSpot(input), z: 0 }) }),
  noise: variation({
    formula({ x, y, amount, random }) {
      const factors = fromPolar(amount * random(), TAU * random());
      return { x: x * factors.x, y: y * factors.y };
    },
  }),
  radial_blur: variation({
    displaces: true,
    params: { angle: real(0.5, -1, 1, 0) },
    formula({ x, y, amount, random }, { angle }) {
      const shake = amount * bellCurve(random);
      const spun = rotated(shake * Math.sin((angle * Math.PI) / 2), x, y);
      const zoom = shake * Math.cos((angle * Math.PI) / 2) - 1;
      return { x: spun.x + zoom * x, y: spun.y + zoom * y };
    },
  }),
  pie: variation({
    params: { slices: whole(6, 2, 16), rotation: real(0, -Math.PI, Math.PI), thickness: real(0.5, 0, 1) },
    formula({ amount, random }, { slices, rotation, thickness }) {
      const slice = Math.trunc(random() * slices + 0.5);
      const angle = rotation + (TAU * (slice + random() * thickness)) / slices;
      return fromPolar(amount * random(), angle);
    },
  }),
  square: variation({ formula: ({ amount, random }) => scaled(amount, random() - 0.5, random() - 0.5) }),
  arch: variation({
    formula({ amount, random }) {
      const angle = amount * Math.PI * random();
      return scaled(amount * Math.sin(angle), 1, Math.tan(angle));
    },
  }),
  rays: variation({
    formula({ x, y, amount, random }) {
      const reach = (amount * amount * Math.tan(amount * Math.PI * random())) / (x * x + y * y + EPSILON);
      return scaled(reach, Math.cos(x), Math.sin(y));
    },
  }),
  blade: variation({
    formula({ x, y, amount, random }) {
      const angle = amount * radiusOf(x, y) * random();
      return scaled(amount * x, Math.cos(angle) + Math.sin(angle), Math.cos(angle) - Math.sin(angle));
    },
  }),
  twintrian: variation({
    formula({ x, y, amount, random }) {
      const angle = amount * radiusOf(x, y) * random();
      const height = Math.log10(Math.max(squared(Math.sin(angle)), 1e-31)) + Math.cos(angle);
      return scaled(amount * x, height, height - Math.PI * Math.sin(angle));
    },
  }),
  parabola: variation({
    params: { height: real(1, -2, 2, 0), width: real(1, -2, 2, 0) },
    formula({ x, y, amount, random }, { height, width }) {
      const r = radiusOf(x, y);
      return scaled(amount, height * squared(Math.sin(r)) * random(), width * Math.cos(r) * random());
    },
  }),
};
