/** Variations that ripple or bend x and y. */
import { real, variation } from './definition';
import { radiusOf, scaled, squared, TAU } from './geometry';

export const WAVES = {
  sinusoidal: variation({ formula: ({ x, y, amount }) => scaled(amount, Math.sin(x), Math.sin(y)) }),
  cylinder: variation({
    formula: ({ x, y, amount }) => ({ ...scaled(amount, Math.sin(x), y), z: amount * Math.cos(x) }),
  }),
  tangent: variation({
    formula: ({ x, y, amount }) => scaled(amount / Math.cos(y), Math.sin(x), Math.sin(y)),
  }),
  secant2: variation({
    formula({ x, y, amount }) {
      const cos = Math.cos(amount * radiusOf(x, y));
      return scaled(amount, x, 1 / cos + (cos < 0 ? 1 : -1));
    },
  }),
  waves: variation({
    formula({ x, y, amount, random, affine: { b, c, e, f } }) {
      // With no offset the wavelength is 0 and the ripple is noise, which float32 cannot get from so large a phase.
      const ripple = (at: number, offset: number): number =>
        Math.sin(Math.abs(offset) < 0.003 ? TAU * random() : at / (offset * offset));
      return scaled(amount, x + b * ripple(y, c), y + e * ripple(x, f));
    },
  }),
  waves2: variation({
    params: {
      scalex: real(0.2, -1, 1, 0),
      freqx: real(4, 0, 20, 0),
      scaley: real(0.2, -1, 1, 0),
      freqy: real(4, 0, 20, 0),
    },
    formula: ({ x, y, amount }, { scalex, freqx, scaley, freqy }) =>
      scaled(amount, x + scalex * Math.sin(y * freqx), y + scaley * Math.sin(x * freqy)),
  }),
  popcorn: variation({
    formula: ({ x, y, amount, affine: { c, f } }) =>
      scaled(amount, x + c * Math.sin(Math.tan(3 * y)), y + f * Math.sin(Math.tan(3 * x))),
  }),
  popcorn2: variation({
    params: { x: real(0.1, -1, 1, 0), y: real(0.1, -1, 1, 0), c: real(3, 0, 8, 0) },
    formula: ({ x, y, amount }, p) =>
      scaled(amount, x + p.x * Math.sin(Math.tan(p.c * y)), y + p.y * Math.sin(Math.tan(p.c * x))),
  }),
  pdj: variation({
    params: { a: real(1.4, -3, 3, 0), b: real(-2.3, -3, 3, 0), c: real(2.4, -3, 3, 0), d: real(-2.1, -3, 3, 0) },
    formula: ({ x, y, amount }, { a, b, c, d }) =>
      scaled(amount, Math.sin(a * y) - Math.cos(b * x), Math.sin(c * x) - Math.cos(d * y)),
  }),
  auger: variation({
    params: { sym: real(0, 0, 1), weight: real(0.5, -1, 1), freq: real(5, 0, 12, 1), scale: real(0.1, 0, 1, 1) },
    formula({ x, y, amount }, { sym, weight, freq, scale }) {
      const ripple = (along: number, across: number): number =>
        weight * (scale / 2 + Math.abs(along)) * Math.sin(freq * across);
      return scaled(amount, x + sym * ripple(x, y), y + ripple(y, x));
    },
  }),
  curve: variation({
    params: {
      xamp: real(0.5, -3, 3, 0),
      yamp: real(0.5, -3, 3, 0),
      xlength: real(1, 0.1, 3),
      ylength: real(1, 0.1, 3),
    },
    formula({ x, y, amount }, { xamp, yamp, xlength, ylength }) {
      const bump = (at: number, length: number): number => Math.exp(-squared(at) / Math.max(squared(length), 1e-20));
      return scaled(amount, x + xamp * bump(y, xlength), y + yamp * bump(x, ylength));
    },
  }),
  oscilloscope: variation({
    params: {
      separation: real(1, 0, 2),
      frequency: real(Math.PI, 0, 8),
      amplitude: real(1, 0, 3),
      damping: real(0, 0, 2),
    },
    formula({ x, y, amount }, { separation, frequency, amplitude, damping }) {
      const trace = amplitude * Math.exp(-Math.abs(x) * damping) * Math.cos(TAU * frequency * x) + separation;
      return scaled(amount, x, Math.abs(y) <= trace ? -y : y);
    },
  }),
  perspective: variation({
    params: { angle: real(0.5, 0, 1, 0), dist: real(2, 1, 5, 0) },
    formula({ x, y, amount }, { angle, dist }) {
      const tilt = (angle * Math.PI) / 2;
      return scaled((amount * dist) / (dist - y * Math.sin(tilt)), x, y * Math.cos(tilt));
    },
  }),
};
