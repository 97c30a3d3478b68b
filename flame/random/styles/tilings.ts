import { newVariation } from '../../defaults';
import { colorEnds, pearl, polar, similarity, times, transform } from '../parts';
import type { Style } from '../style';

const ring = (count: number, radius: number, degrees = 0): number[][] =>
  times(count, (index) => polar(radius, degrees + (360 * index) / count));

/**
 * Shapes that copies of themselves tile exactly, such as the Gosper island. Each copy is divided by the complex
 * number `base`; one sits at the centre and the rest on these rings of lattice points.
 */
const REP_TILES = [
  { base: [2.5, Math.sqrt(3) / 2], rings: [ring(6, 1)] },
  { base: [3.5, Math.sqrt(3) / 2], rings: [ring(6, 1), ring(6, Math.sqrt(3), 30)] },
  { base: [2, 1], rings: [ring(4, 1)] },
  { base: [3, 0], rings: [ring(4, 1), ring(4, Math.SQRT2, 45)] },
  { base: [3, 2], rings: [ring(4, 1), ring(4, Math.SQRT2, 45), ring(4, 2)] },
];

/** A solid tile would be a flat patch, so the copies are shrunk apart, and a ball that mirrors them takes the centre. */
export const tiling: Style = {
  name: 'Tiling',
  dimension: '2D',
  nouns: ['Island', 'Quilt', 'Tiles', 'Inlay', 'Archipelago'],
  design(random) {
    const [near, far] = colorEnds(random);
    const { base, rings } = random.pick(REP_TILES);
    const area = 1 / Math.hypot(...base) ** 2;
    const degrees = (-Math.atan2(base[1], base[0]) * 180) / Math.PI;
    const copies = rings.flatMap((points, index) => {
      const shrink = random.between(0.84, 0.96) * Math.sqrt(area);
      const fields = {
        weight: area * random.between(0.5, 1.5),
        color: index === rings.length - 1 ? far : random.next(),
        colorSpeed: 0.45,
      };
      return points.map(([x, y]) => transform({ ...fields, affine: similarity(shrink, degrees, x, y) }));
    });
    const radius = random.between(0.5, 0.7);
    const centre = { weight: area, color: near, colorSpeed: 0.8 };
    const ball = transform(
      { ...centre, affine: similarity(random.between(0.8, 2)) },
      newVariation('hemisphere', radius),
    );
    const rim = transform({ ...centre, weight: area / 2, rotates: false }, ...pearl(radius, random));
    return { layers: [{ transforms: [...copies, ball, rim] }], camera: { rotate: random.pick([0, 45, 90]) } };
  },
};
