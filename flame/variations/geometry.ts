import type { Point } from './definition';

export const TAU = 2 * Math.PI;
/** Keeps a division by a radius finite at the origin. */
export const EPSILON = 1e-10;

export const fromPolar = (radius: number, angle: number): Point => ({
  x: radius * Math.cos(angle),
  y: radius * Math.sin(angle),
});

export const scaled = (factor: number, x: number, y: number): Point => ({ x: factor * x, y: factor * y });
