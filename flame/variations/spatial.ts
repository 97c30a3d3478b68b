/** Variations that read or write z. */
import { real, variation, whole } from './definition';
import { bellCurve, EPSILON, fromPolar, radiusOf, rotated, scaled, squared, TAU } from './geometry';
import { rootAngle } from './roots';

const QUARTER_TURN = Math.PI / 2;

export const SPATIAL = {
  linear3D: variation({ formula: ({ x, y, z, amount }) => ({ ...scaled(amount, x, y), z: amount * z }) }),
  flatten: variation({ stage: 'post', formula: ({ x, y }) => ({ x, y, z: 0 }) }),
  hemisphere: variation({
    formula({ x, y, amount }) {
      const factor = amount / Math.sqrt(x * x + y * y + 1);
      return { ...scaled(factor, x, y), z: factor };
    },
  }),
  spherical3D: variation({
    readsDepth: true,
    formula({ x, y, z, amount }) {
      const factor = amount / (x * x + y * y + z * z + EPSILON);
      return { ...scaled(factor, x, y), z: factor * z };
    },
  }),
  julia3D: variation({
    readsDepth: true,
    params: { power: whole(2, -12, 12) },
    formula(input, { power }) {
      const r = radiusOf(input.x, input.y);
      const depth = input.z / Math.abs(power);
      const factor = input.amount * Math.pow(r * r + depth * depth, (1 / power - 1) / 2);
      return { ...fromPolar(factor * r, rootAngle(input, power)), z: factor * depth };
    },
  }),
  julia3Dz: variation({
    params: { power: whole(2, -12, 12) },
    formula(input, { power }) {
      const r = radiusOf(input.x, input.y);
      const reach = input.amount * Math.pow(r, 1 / power);
      return { ...fromPolar(reach, rootAngle(input, power)), z: (reach * input.z) / (r * Math.abs(power)) };
    },
  }),
  curl3D: variation({
    readsDepth: true,
    params: { cx: real(0.4, -1, 1, 0), cy: real(0, -1, 1), cz: real(0, -1, 1) },
    formula({ x, y, z, amount }, { cx, cy, cz }) {
      const size = x * x + y * y + z * z;
      const curl = squared(cx) + squared(cy) + squared(cz);
      const factor = amount / (size * curl + 2 * (cx * x - cy * y + cz * z) + 1);
      return { ...scaled(factor, x + cx * size, y - cy * size), z: factor * (z + cz * size) };
    },
  }),
  blur3D: variation({
    displaces: true,
    formula({ amount, random }) {
      const meridian = fromPolar(amount * bellCurve(random), Math.PI * random());
      return { ...fromPolar(meridian.y, TAU * random()), z: meridian.x };
    },
  }),
  zblur: variation({
    displaces: true,
    formula: ({ amount, random }) => ({ x: 0, y: 0, z: amount * bellCurve(random) }),
  }),
  zscale: variation({ displaces: true, formula: ({ z, amount }) => ({ x: 0, y: 0, z: amount * z }) }),
  ztranslate: variation({ displaces: true, formula: ({ amount }) => ({ x: 0, y: 0, z: amount }) }),
  zcone: variation({ displaces: true, formula: ({ x, y, amount }) => ({ x: 0, y: 0, z: amount * radiusOf(x, y) }) }),
  rotate_x: variation({
    readsDepth: true,
    formula({ x, y, z, amount }) {
      const turned = rotated(amount * QUARTER_TURN, z, y);
      return { x, y: turned.y, z: turned.x };
    },
  }),
  rotate_y: variation({
    readsDepth: true,
    formula({ x, y, z, amount }) {
      const turned = rotated(amount * QUARTER_TURN, x, z);
      return { x: turned.x, y, z: turned.y };
    },
  }),
};
