import { newVariation } from '../../defaults';
import { multiply, rotation, scaling } from '../../matrix';
import type { Transform } from '../../schema';
import {
  afterwards,
  colorEnds,
  eitherSign,
  GOLDEN_ANGLE,
  jewel,
  pearl,
  product,
  times,
  similarity,
  transform,
  wreath,
} from '../parts';
import type { Style } from '../style';

/** Repeats everything, a little smaller and turned. Its weight keeps the copies bright, and colour drifts inwards. */
export function whirl(shrink: number, degrees: number, color: number): Transform {
  const kept = shrink ** 1.2;
  return transform({
    weight: kept / (1 - kept),
    color,
    colorSpeed: Math.min(0.5, 1.3 * (1 - shrink)),
    affine: similarity(shrink, degrees),
  });
}

export const spiral: Style = {
  name: 'Spiral',
  dimension: '2D',
  nouns: ['Nautilus', 'Whirl', 'Tendril', 'Coil', 'Ammonite'],
  design(random) {
    const [near, far] = colorEnds(random);
    const arms = random.pick([1, 1, 2, 2, 3, 3, 5]);
    const lag = random.between(14, 36) / Math.sqrt(arms);
    const shrink = 1 - (lag / 360) * random.between(0.9, 1.5);
    const size = random.between(0.26, 0.42) / arms ** 0.25;
    const curl = random.pick([
      [],
      [],
      [newVariation('bubble', 1.6)],
      [newVariation('eyefish', 0.9)],
      [newVariation('curl', 1, { c1: 0.4, c2: 0 })],
    ]);
    const copy = transform(
      {
        weight: 0.85,
        color: near,
        colorSpeed: 0.6,
        affine: rotation(random.between(0, 360)),
        post: similarity(size, 0, 1),
      },
      ...curl,
    );
    const bead = jewel(size * random.between(0.3, 0.6), random, {
      weight: 0.15,
      color: near,
      post: similarity(1, 0, 1),
    });
    const transforms = [whirl(shrink, eitherSign(random) * (360 / arms + lag), far), copy, bead];
    return { layers: [{ transforms }], camera: { rotate: random.between(0, 360) } };
  },
};

/** A fast whirl smears thin, bent copies of itself into veils of light. */
export const vortex: Style = {
  name: 'Vortex',
  dimension: '2D',
  nouns: ['Vortex', 'Galaxy', 'Maelstrom', 'Veil', 'Cyclone'],
  design(random) {
    const [near, far] = colorEnds(random);
    const arms = random.whole(1, 4);
    const turn = eitherSign(random) * (360 / arms + random.between(8, 30));
    const veils = times(2, (index) => {
      const affine = product(
        similarity(1, random.between(0, 360), random.between(0.3, 0.9)),
        scaling(random.between(0.6, 1.1), random.between(0.03, 0.2)),
      );
      const bend = newVariation(random.pick(['swirl', 'swirl', 'horseshoe', 'disc', 'heart', 'polar', 'eyefish']));
      return transform(
        { weight: 0.5, color: index === 0 ? near : 0.5, colorSpeed: 0.85, affine },
        bend,
        afterwards(newVariation('hemisphere', 1.5)),
      );
    });
    return { layers: [{ transforms: [whirl(random.between(0.92, 0.965), turn, far), ...veils] }] };
  },
};

/** Petals set at the golden angle, as a dahlia's are, each veined with the whole flower. */
export const blossom: Style = {
  name: 'Blossom',
  dimension: '2D',
  nouns: ['Dahlia', 'Bloom', 'Peony', 'Aster', 'Zinnia', 'Lotus'],
  design(random) {
    const [near, far] = colorEnds(random);
    const length = random.between(0.34, 0.55);
    const shape = multiply(
      similarity(1, random.pick([0, 0, random.between(-50, 50)]), 1),
      scaling(length, random.between(0.16, 0.36)),
    );
    const taper = afterwards(
      newVariation('curl', 1, { c1: random.between(-0.35, 0.35), c2: random.between(-0.12, 0.15) }),
    );
    const petal = transform(
      { weight: 0.2, color: near, colorSpeed: 1, affine: scaling(0), post: shape, rotates: false },
      ...pearl(1, random),
      taper,
    );
    const veins = transform(
      {
        weight: 0.8,
        color: near,
        colorSpeed: 0.7,
        affine: similarity(random.between(1.5, 5), 0, random.between(0, 2)),
        post: shape,
      },
      newVariation('hemisphere'),
      taper,
    );
    const angle = random.pick([GOLDEN_ANGLE, GOLDEN_ANGLE, 99.502, 77.955, 151.136]);
    return {
      layers: [{ transforms: [whirl(random.between(0.968, 0.986), eitherSign(random) * angle, far), petal, veins] }],
    };
  },
};

/** A stem that repeats itself, with a frond on each side; alone, or repeated round a circle. */
export const fern: Style = {
  name: 'Fern',
  dimension: '2D',
  nouns: ['Frond', 'Fern', 'Sprig', 'Bracken', 'Willow'],
  design(random) {
    const [near, far] = colorEnds(random);
    const side = eitherSign(random);
    const shrink = random.between(0.84, 0.92);
    const rise = 1 - shrink;
    const bend = side * random.between(3, 16);
    const spread = random.between(40, 70);
    const size = random.between(0.85, 1.15) * Math.sqrt(rise) * 0.85;
    const stem = { ...whirl(shrink, 0, far), affine: similarity(shrink, bend, 0, -rise), rotates: false };
    const fronds = [-1, 1].map((hand) =>
      transform({
        weight: 0.5,
        color: near,
        colorSpeed: 0.5,
        affine: multiply(similarity(size, hand * spread, 0, -rise * (0.75 + hand / 4)), scaling(hand * side, 1)),
      }),
    );
    const stalk = transform(
      { weight: 0.05, color: near, colorSpeed: 1, rotates: false, post: [0.004, 0, 0, 0, rise / 2, -rise / 2] },
      ...pearl(1, random),
    );
    // Four hooked arms would look like a swastika.
    const copies = random.pick([3, 5, 6, 7, 8, 9]);
    const circling = wreath(copies, similarity(random.between(6, 9), 90 + side * random.between(-40, 30)));
    const finalTransform = random.chance(0.65) ? circling : null;
    return { layers: [{ transforms: [stem, ...fronds, stalk], finalTransform }], camera: { rotate: -bend * 3 } };
  },
};
