import { real, variation, whole } from './definition';
import { EPSILON, fromPolar, scaled, TAU } from './geometry';

export const RADIAL = {
  linear: variation({ formula: ({ x, y, amount }) => scaled(amount, x, y) }),
  spherical: variation({ formula: ({ x, y, amount }) => scaled(amount / (x * x + y * y + EPSILON), x, y) }),
  julian: variation({
    params: { power: whole(2, -20, 20), dist: real(1, -4, 4) },
    formula({ x, y, amount, random }, { power, dist }) {
      const root = Math.floor(Math.abs(power) * random());
      return fromPolar(amount * Math.pow(x * x + y * y, dist / power / 2), (Math.atan2(y, x) + TAU * root) / power);
    },
  }),
};
