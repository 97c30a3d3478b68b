import type { Point } from './definition';

export const TAU = 2 * Math.PI;
/** Keeps a division by a radius finite at the origin. */
export const EPSILON = 1e-10;

export const fromPolar = (radius: number, angle: number): Point => ({
  x: radius * Math.cos(angle),
  y: radius * Math.sin(angle),
});

export const scaled = (factor: number, x: number, y: number): Point => ({ x: factor * x, y: factor * y });

export const squared = (value: number): number => value * value;

/** Never quite 0, so that it can be divided by. */
export const radiusOf = (x: number, y: number): number => Math.sqrt(x * x + y * y) + EPSILON;

export function rotated(angle: number, x: number, y: number): Point {
  const sin = Math.sin(angle);
  const cos = Math.cos(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export const swapped = ({ x, y }: Point): Point => ({ x: y, y: x });

/** `factor` times the complex quotient. */
export function quotient(factor: number, top: Point, bottom: Point): Point {
  const size = bottom.x * bottom.x + bottom.y * bottom.y;
  return scaled(factor / size, top.x * bottom.x + top.y * bottom.y, top.y * bottom.x - top.x * bottom.y);
}

/** Brings a value from beyond ±limit back in by whole periods of 2·limit. */
export function wrapped(value: number, limit: number): number {
  if (value > limit) return ((value + limit) % (2 * limit)) - limit;
  return value < -limit ? limit - ((limit - value) % (2 * limit)) : value;
}

/** Roughly normal, from −2 to 2. */
export const bellCurve = (random: () => number): number => random() + random() + random() + random() - 2;
