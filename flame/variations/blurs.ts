/** Variations that scatter a point, or replace it with a random point of some shape. */
import { real, variation, whole, type FormulaInput, type Point } from './definition';
import { bellCurve, EPSILON, fromPolar, radiusOf, rotated, scaled, squared, TAU } from './geometry';

const gaussianSpot = ({ amount, random }: FormulaInput): Point => fromPolar(amount * bellCurve(random), TAU * random());

export const BLURS = {
  blur: variation({ displaces: true, formula: ({ amount, random }) => fromPolar(amount * random(), TAU * random()) }),
  gaussian_blur: variation({ displaces: true, formula: (input) => gaussianSpot(input) }),
  pre_blur: variation({ stage: 'pre', displaces: true, formula: (input) => ({ ...gaussianSpot(input), z: 0 }) }),
  noise: variation({
    displaces: true,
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
    displaces: true,
    params: { slices: whole(6, 2, 16), rotation: real(0, -Math.PI, Math.PI), thickness: real(0.5, 0, 1) },
    formula({ amount, random }, { slices, rotation, thickness }) {
      const slice = Math.trunc(random() * slices + 0.5);
      const angle = rotation + (TAU * (slice + random() * thickness)) / slices;
      return fromPolar(amount * random(), angle);
    },
  }),
  square: variation({
    displaces: true,
    formula: ({ amount, random }) => scaled(amount, random() - 0.5, random() - 0.5),
  }),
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
  blur_circle: variation({
    displaces: true,
    formula: ({ amount, random }) => fromPolar(amount * Math.sqrt(random()), TAU * random()),
  }),
  sineblur: variation({
    displaces: true,
    params: { power: real(1, 0.1, 5) },
    formula: ({ amount, random }, { power }) =>
      fromPolar((amount / Math.PI) * Math.acos(Math.min(1, 2 * Math.pow(1 - random(), power) - 1)), TAU * random()),
  }),
  blur_linear: variation({
    params: { length: real(0.3, 0, 2, 0), angle: real(0, -Math.PI, Math.PI) },
    formula({ x, y, amount, random }, { length, angle }) {
      const step = fromPolar(length * random(), angle);
      return scaled(amount, x + step.x, y + step.y);
    },
  }),
  blur_zoom: variation({
    params: { length: real(0.3, -1, 1, 0), x: real(0, -2, 2), y: real(0, -2, 2) },
    formula({ x, y, amount, random }, p) {
      const growth = p.length * random();
      return scaled(amount, x + (x - p.x) * growth, y + (y + p.y) * growth);
    },
  }),
  blur_pixelize: variation({
    params: { size: real(0.1, 0.01, 1), scale: real(1, 0, 2) },
    formula({ x, y, amount, random }, { size, scale }) {
      const inCell = (at: number): number => Math.floor(at / size) + 0.5 + scale * (random() - 0.5);
      return scaled(amount * size, inCell(x), inCell(y));
    },
  }),
};
