import { newVariation } from '../../defaults';
import { multiply, rotation, scaling } from '../../matrix';
import type { Transform } from '../../schema';
import {
  afterwards,
  final,
  julian,
  colorEnds,
  discShift,
  eitherSign,
  globe,
  jewel,
  polar,
  similarity,
  times,
  transform,
} from '../parts';
import type { Style } from '../style';

/** Discs that touch each other and the rim each hold a bent copy of the whole, as in the Apollonian gasket. */
export const apollonian: Style = {
  name: 'Apollonian',
  dimension: '2D',
  nouns: ['Pearls', 'Rosette', 'Orrery', 'Locket', 'Cameo'],
  design(random) {
    const [near, far] = colorEnds(random);
    const count = random.pick([3, 3, 4, 5, 6, 7]);
    const sine = Math.sin(Math.PI / count);
    const radius = sine / (1 + sine);
    const bend = discShift(...polar(random.between(0.1, 0.45), random.pick([0, 180, random.between(0, 360)])));
    const twist = random.pick([0, 180 / count, random.between(0, 360)]);
    const colorSpeed = random.between(0.25, 0.45);
    const discs = times(count, (index) => {
      const post = multiply(rotation((360 * index) / count), similarity(radius, 0, 1 - radius));
      return transform({ weight: 4 / count, color: far, colorSpeed, affine: rotation(twist), post }, bend);
    });
    const hole = 1 - 2 * radius;
    const inner = transform({ weight: 5 * hole * hole + 0.1, color: near, affine: similarity(hole, 180 / count) });
    const centre = jewel(hole, random, { weight: 0.15, color: near });
    const shell = transform(
      { weight: random.between(0.5, 1.2), color: near, colorSpeed: 1, affine: scaling(random.between(5, 12)) },
      newVariation('hemisphere'),
    );
    const transforms = [...discs, random.pick([inner, centre]), ...(count < 5 || random.chance(0.5) ? [shell] : [])];
    return { layers: [{ transforms }], camera: { rotate: -90 } };
  },
};

/** Two circle inversions, a quarter turn apart, repeated along a line, and wrapped into nested rings. */
export const sphericalGasket: Style = {
  name: 'Spherical Gasket',
  dimension: '2D',
  nouns: ['Orb', 'Marble', 'Bauble', 'Globe', 'Lantern'],
  design(random) {
    const [near, far] = colorEnds(random);
    const step = random.pick([2, 2, random.between(2, 2.6)]);
    const spherical = newVariation('spherical');
    const shift = (x: number, y: number): Transform =>
      transform({ weight: 0.9, color: random.next(), colorSpeed: 0.5, rotates: false, affine: similarity(1, 0, x, y) });
    const transforms = [
      transform(
        { weight: 4, color: near, colorSpeed: 0.65, affine: similarity(1, 90, random.between(0.99, 1.04)) },
        spherical,
      ),
      transform({ weight: 4, color: far, colorSpeed: 0.3, affine: rotation(90) }, spherical),
      shift(0, step),
      shift(0, -step),
    ];
    const folds = random.whole(3, 6);
    const affine = similarity(1, 0, random.pick([0, 0, 0.5]), random.pick([0, 0, 1]));
    const wrapped = final(
      { affine },
      julian(1, folds, random.between(0.35, 0.55) * folds),
      afterwards(newVariation('hemisphere')),
    );
    const shrink = random.between(0.5, 0.7);
    const layers = times(random.whole(1, 3), (level) => ({
      name: `Ring ${level + 1}`,
      transforms,
      finalTransform: { ...wrapped, color: level % 2 ? near : far, colorSpeed: 0.45 },
      placement: similarity(shrink ** level, (90 * level) / folds),
    }));
    return { layers, camera: { rotate: -90 } };
  },
};

const HYPERBOLIC_GRIDS = [
  [3, 7],
  [3, 8],
  [3, 12],
  [4, 5],
  [4, 6],
  [4, 8],
  [5, 4],
  [5, 5],
  [6, 4],
  [7, 3],
  [8, 3],
  [6, 6],
];

/** Regular polygons in the Poincaré disc, `meeting` at each corner. Each transform steps across one side. */
export const hyperbolicTiling: Style = {
  name: 'Hyperbolic Tiling',
  dimension: '2D',
  nouns: ['Window', 'Mosaic', 'Dome', 'Cupola', 'Oculus'],
  design(random) {
    const [near, far] = colorEnds(random);
    const [sides, meeting] = random.pick(HYPERBOLIC_GRIDS);
    const toSide = Math.acosh(Math.cos(Math.PI / meeting) / Math.sin(Math.PI / sides));
    const inradius = Math.tanh(toSide / 2);
    const colorSpeed = random.between(0.25, 0.45);
    const steps = times(sides, (index) =>
      transform(
        {
          weight: 2.5 / sides,
          color: far,
          colorSpeed,
          rotates: false,
          affine: rotation(180),
          post: rotation((360 * index) / sides),
        },
        discShift(Math.tanh(toSide), 0),
      ),
    );
    const affine = similarity(inradius * random.between(0.95, 1.15), random.pick([0, 180 / sides]));
    const starred = newVariation('blob', 1, {
      low: random.between(0.3, 0.7),
      high: 1.3,
      waves: sides * random.whole(1, 2),
    });
    const inset = transform(
      { weight: random.between(0.5, 1), color: near, colorSpeed: 0.6, affine },
      random.pick([newVariation('linear'), starred]),
    );
    const centre = jewel(inradius * random.between(0.3, 0.6), random, { weight: 0.1, color: near });
    const offCentre = final({}, discShift(random.between(0.2, 0.5), 0));
    const finalTransform = random.chance(0.35) ? offCentre : null;
    return { layers: [{ transforms: [...steps, inset, centre], finalTransform }], camera: { rotate: -90 } };
  },
};

/** `elliptic` folds the plane into a band, and `splits` cuts it open to make room for the next. */
export const splitsElliptic: Style = {
  name: 'Splits Elliptic',
  dimension: '2D',
  nouns: ['Cathedral', 'Arcade', 'Vault', 'Tapestry', 'Gate'],
  design(random) {
    const [near, far] = colorEnds(random);
    const gap = { x: random.between(0.7, 1.1), y: random.pick([0, random.between(0.05, 0.3)]) };
    const slant = random.chance(0.5) ? 0 : eitherSign(random) * random.between(5, 45);
    const transforms = [
      transform(
        {
          weight: 1,
          color: near,
          colorSpeed: random.between(0.3, 0.6),
          rotates: false,
          affine: similarity(random.between(0.9, 1.4), 90),
        },
        newVariation('splits', 1, gap),
      ),
      transform(
        {
          weight: random.between(1, 2),
          color: far,
          colorSpeed: random.between(0.2, 0.4),
          affine: similarity(random.between(0.9, 1.8), random.pick([0, 90]) + slant),
        },
        newVariation('elliptic'),
      ),
    ];
    return {
      layers: [{ transforms, finalTransform: globe(random.between(1.2, 2.4)) }],
      camera: { rotate: random.pick([0, 90]) },
    };
  },
};
