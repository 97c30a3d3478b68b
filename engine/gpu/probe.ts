import { newTransform } from '@/flame/defaults';
import { HIT_UNIT } from '../kernels/layout';
import type { GpuDevice } from '../protocol';
import { sample, type Subject } from './sample';
import type { Formulas } from './step-shader';

const SIDE = 4;
const SAMPLES = 2 ** 15;
const TOLERANCE = 0.2;

/** Two bins take every hit, far more than a half float can count: 3 in 4 red, and the others blue. */
const POINTS = [
  { x: 1, y: 2, share: 0.75, color: [1, 0, 0, 1] },
  { x: 3, y: 0, share: 0.25, color: [0, 0, 1, 1] },
];

function probeSubject(): Subject {
  const transforms = POINTS.map(({ x, y, share }, color) =>
    newTransform('2D', { weight: share, color, colorSpeed: 1, affine: [0, 0, x + 0.5, 0, 0, y + 0.5] }),
  );
  return {
    walks: [{ transforms, finalTransform: null, spatial: false, view: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1] }],
    inking: { colors: POINTS.length, transforms: POINTS.map(() => ({ row: 0, chance: 1 })) },
    colorTable: Int32Array.from(POINTS.flatMap(({ color }) => color.map((channel) => channel * HIT_UNIT))),
    tiling: { width: SIDE, height: SIDE, top: 0, tileShift: 0, owners: 1 },
  };
}

/** Draws a known histogram and reads it back, because what a driver says that it can do is not to be trusted. */
export async function passesProbe(device: GpuDevice, formulas: Formulas, signal: AbortSignal): Promise<boolean> {
  const expected = new Float32Array(4 * SIDE * SIDE);
  for (const { x, y, share, color } of POINTS) {
    color.forEach((channel, index) => (expected[4 * (y * SIDE + x) + index] = channel * share));
  }
  try {
    const { bins, samples } = await sample([device], formulas, probeSubject(), { samples: SAMPLES, seeds: [], signal });
    return expected.every((share, index) => Math.abs(bins[index] / samples - share) <= TOLERANCE * share);
  } catch {
    return false;
  }
}
