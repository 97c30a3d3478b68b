import { newVariation } from '../../defaults';
import { symmetryTransforms } from '../../edits';
import { rotation, scaling } from '../../matrix';
import type { Transform } from '../../schema';
import type { Random } from '../../seeded-random';
import { colorEnds, jewel, julian, polar, product, similarity, times, transform, wreath } from '../parts';
import type { Style } from '../style';

/** Smooth variations that keep a bounded flame bounded. */
const FLOWING = [
  'sinusoidal',
  'swirl',
  'horseshoe',
  'polar',
  'handkerchief',
  'heart',
  'disc',
  'diamond',
  'ex',
  'julia',
  'eyefish',
  'bubble',
  'cylinder',
  'power',
];

/** Transforms that squeeze the flame into threads and bend them. */
function threads(random: Random): Transform[] {
  const count = random.whole(3, 4);
  const family = times(2, () => random.pick(FLOWING));
  return times(count, (index) => {
    const squeeze = scaling(random.between(0.7, 1.2), index === 0 ? random.between(0.7, 1) : random.between(0.08, 0.4));
    const placed = similarity(1, random.between(0, 360), ...polar(random.between(0.2, 0.9), random.between(0, 360)));
    const bent = random.between(0.5, 1);
    return transform(
      {
        weight: random.between(0.6, 1.4),
        color: index / (count - 1),
        colorSpeed: 0.6,
        affine: product(placed, squeeze, rotation(random.between(0, 360))),
      },
      newVariation(random.pick(family), bent),
      newVariation('linear', (1 - bent) * 0.6),
    );
  });
}

const mirrored = (transforms: Transform[]): Transform[] => [
  ...transforms,
  ...symmetryTransforms({ folds: 1, mirror: true }, '2D', 2 * transforms.length),
];

export const mandala: Style = {
  name: 'Mandala',
  dimension: '2D',
  nouns: ['Mandala', 'Wheel', 'Compass', 'Star', 'Emblem'],
  design(random) {
    const petals = random.whole(5, 10);
    const affine = product(scaling(petals * random.between(0.6, 1), random.between(3.5, 6)), rotation(90));
    return {
      layers: [{ transforms: mirrored(threads(random)), finalTransform: wreath(petals, affine) }],
      camera: { rotate: -90 },
    };
  },
};

export const wings: Style = {
  name: 'Wings',
  dimension: '2D',
  nouns: ['Moth', 'Wings', 'Mask', 'Seraph', 'Orchid'],
  design(random) {
    return { layers: [{ transforms: mirrored(threads(random)) }] };
  },
};

/** Copies of the whole at the corners of a polygon and at its centre. */
export const snowflake: Style = {
  name: 'Snowflake',
  dimension: '2D',
  nouns: ['Snowflake', 'Crystal', 'Frost', 'Doily', 'Starlet'],
  design(random) {
    const [near, far] = colorEnds(random);
    const count = random.pick([5, 5, 6, 6, 6, 7, 8]);
    const size = random.between(0.75, 1.1) / (1 + 1 / Math.sin(Math.PI / count));
    const twist = random.pick([0, 0, 180 / count, random.between(0, 360)]);
    const shape = random.pick([scaling(1), scaling(1.35, 0.7), scaling(1.5, 0.5)]);
    const arms = times(count, (index) =>
      transform({
        weight: 1 / count,
        color: far,
        colorSpeed: 0.4,
        affine: product(rotation((360 * index) / count), similarity(size, 0, 1 - size), shape, rotation(twist)),
      }),
    );
    const shrink = random.between(0.5, 0.72);
    const centre = transform({
      weight: 2.4 * shrink ** 2,
      color: near,
      colorSpeed: 0.45,
      affine: similarity(shrink, random.pick([0, 180 / count, random.between(0, 360)])),
    });
    return {
      layers: [{ transforms: [...arms, centre, jewel(0.15, random, { weight: 0.04, color: near })] }],
      camera: { rotate: -90 },
    };
  },
};

/** Small waves, applied over and over to a seed, draw it out into swirls like marbled paper. */
export const gnarl: Style = {
  name: 'Gnarl',
  dimension: '2D',
  nouns: ['Smoke', 'Current', 'Eddy', 'Silk', 'Drift'],
  design(random) {
    const [near, far] = colorEnds(random);
    const [frequency, height] = [random.between(5, 12), random.between(0.02, 0.045)];
    const waves = newVariation('waves2', 1, {
      scalex: height,
      scaley: -height * random.between(0.7, 1.3),
      freqx: frequency,
      freqy: frequency * random.between(0.8, 1.25),
    });
    const flow = transform(
      {
        weight: random.between(25, 45),
        color: far,
        colorSpeed: 0.035,
        affine: similarity(
          random.between(0.975, 0.993),
          random.pick([0, 0, 90, 180]) + random.between(-3, 3),
          ...polar(random.between(0, 0.03), random.between(0, 360)),
        ),
      },
      waves,
    );
    const seed = transform({ weight: 1, color: near, colorSpeed: 1 }, julian(random.between(0.8, 1.3), 20, 0.3));
    return { layers: [{ transforms: [flow, seed] }] };
  },
};
