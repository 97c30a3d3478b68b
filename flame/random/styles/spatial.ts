import { scaleMatrix, translateMatrix } from '../../edits';
import { identity, rotation, toSpatial } from '../../matrix';
import type { Camera, Transform } from '../../schema';
import type { Random } from '../../seeded-random';
import { colorEnds, eitherSign, GOLDEN_ANGLE, pearl, product, times, transform } from '../parts';
import type { Style } from '../style';
import { whirl } from './spirals';

/** Leans the z axis towards x. */
function tilt(degrees: number): number[] {
  const [cos, , , sin] = rotation(degrees);
  return [cos, 0, sin, 0, 0, 1, 0, 0, -sin, 0, cos, 0];
}

const placed = (scale: number, lean: number, offset: number[]): number[] =>
  translateMatrix(scaleMatrix(tilt(lean), scale), offset);

const viewFrom = (pitch: number, random: Random): Partial<Camera> => ({
  pitch,
  yaw: random.between(0, 360),
  perspective: 0.5,
  distance: 3,
});

/** `bubble` wraps a plane round a sphere. */
const ball = (radius: number, color: number, offset: number[], random: Random): Transform =>
  transform(
    {
      weight: 0.2,
      color,
      colorSpeed: 1,
      rotates: false,
      affine: scaleMatrix(identity('3D'), 0),
      post: placed(1, 0, offset),
    },
    ...pearl(radius, random),
  );

/** A spiral that climbs as it shrinks, with tilted copies of itself on its rim. */
export const spire: Style = {
  name: '3D Spire',
  dimension: '3D',
  nouns: ['Spire', 'Shell', 'Pagoda', 'Pine', 'Tower'],
  design(random) {
    const [near, far] = colorEnds(random);
    const shrink = random.between(0.94, 0.97);
    const degrees =
      eitherSign(random) *
      random.pick([GOLDEN_ANGLE, random.between(24, 40), 180 + random.between(12, 22), 120 + random.between(8, 16)]);
    const climb = translateMatrix(scaleMatrix(toSpatial(rotation(degrees)), shrink), [
      0,
      0,
      (1 - shrink) * random.between(1.2, 2),
    ]);
    const size = random.between(0.26, 0.36);
    const branch = transform({
      weight: 0.8,
      color: near,
      colorSpeed: 0.6,
      affine: placed(size, random.between(30, 100), [1, 0, 0]),
    });
    const transforms = [
      { ...whirl(shrink, degrees, far), affine: climb },
      branch,
      ball(size * 0.6, near, [1, 0, 0], random),
    ];
    return { layers: [{ transforms }], camera: viewFrom(random.between(45, 68), random) };
  },
};

/** A ball with smaller copies of the whole standing out from it on every side. */
export const cluster: Style = {
  name: '3D Cluster',
  dimension: '3D',
  nouns: ['Cluster', 'Coral', 'Molecule', 'Chandelier', 'Spore'],
  design(random) {
    const [near, far] = colorEnds(random);
    const count = random.whole(4, 7);
    const size = random.between(0.85, 1.05) / Math.sqrt(count + 2);
    const lean = random.between(55, 95);
    const twist = rotation(random.between(0, 360));
    const outwards = (leaning: number, heading: number, scale: number): Transform =>
      transform({
        weight: 5 * scale * scale,
        color: far,
        colorSpeed: 0.35,
        affine: product(rotation(heading), tilt(leaning), placed(scale, 0, [0, 0, 0.5 + scale * 0.8]), twist),
      });
    const arms = times(count, (index) => outwards(lean, (360 * index) / count, size));
    const transforms = [
      ...arms,
      outwards(0, 0, random.between(0.4, 0.6)),
      { ...ball(0.4, near, [0, 0, 0], random), weight: 0.8 },
    ];
    return { layers: [{ transforms }], camera: viewFrom(random.between(40, 70), random) };
  },
};
