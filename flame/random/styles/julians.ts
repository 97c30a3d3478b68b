import { newVariation } from '../../defaults';
import type { Random } from '../../seeded-random';
import { colorEnds, final, globe, jewel, julian, polar, similarity, times, transform } from '../parts';
import type { Style } from '../style';

/** One root turns the plane inside out again and again; higher roots squeeze the whole into rings around a core. */
export const grandJulian: Style = {
  name: 'Grand Julian',
  dimension: '2D',
  nouns: ['Medallion', 'Crown', 'Brooch', 'Sigil', 'Halo', 'Regalia'],
  design(random) {
    const [near, far] = colorEnds(random);
    const power = random.pick([2, 3, 3, 4, 4, 5, 6]);
    const core = random.between(0.25, 0.4);
    const rings = times(random.whole(2, 3), (index) => {
      const affine = similarity(1, random.between(0, 360), random.between(0.2, 0.55));
      const beads = power * random.whole(2, 3 + Math.floor(8 / power));
      return transform(
        { weight: 0.7, color: random.next(), colorSpeed: 0.6, affine },
        julian(core * (1.3 + 0.4 * index), beads, -1),
      );
    });
    const affine = similarity(
      1,
      random.pick([0, 45, 90, random.between(0, 360)]),
      random.between(0.2, 0.35) + 0.06 * power,
    );
    const heart = transform(
      { weight: random.between(3, 6), color: far, colorSpeed: random.between(0.25, 0.45), affine },
      julian(1, power, -1),
    );
    const transforms = [jewel(core, random, { weight: 0.6, color: near }), heart, ...rings];
    return { layers: [{ transforms, finalTransform: globe(random.between(1.2, 2)) }], camera: { rotate: -90 } };
  },
};

/** The inverse of z^n + c draws a Julia set, and a jewel at the centre is carried into each of its lobes. */
export const juliaSet: Style = {
  name: 'Julia Set',
  dimension: '2D',
  nouns: ['Dragon', 'Filigree', 'Lace', 'Seahorse', 'Pendant'],
  design(random) {
    const [near, far] = colorEnds(random);
    const power = random.whole(2, 6);
    const [x, y] = besideMainBulb(power, random);
    const root = transform(
      {
        weight: random.between(3, 6),
        color: far,
        colorSpeed: random.between(0.15, 0.3),
        affine: similarity(1, 0, -x, -y),
      },
      julian(1, power),
    );
    const radius = random.between(0.16, 0.24) + 0.045 * power;
    const inset = transform(
      {
        weight: 0.9,
        color: near,
        colorSpeed: 0.7,
        affine: similarity(random.between(0.9, 1.6), random.between(0, 360)),
      },
      newVariation('hemisphere', radius * 1.3),
    );
    const transforms = [root, inset, jewel(radius * random.between(0.4, 0.8), random, { weight: 0.35, color: near })];
    return { layers: [{ transforms }], camera: { rotate: random.between(0, 360) } };
  },
};

/** A c whose fixed point only just repels, which is where Julia sets curl the most. */
function besideMainBulb(power: number, random: Random): [number, number] {
  const turn = random.between(25, 335) / (power - 1);
  const radius = (random.between(1.02, 1.16) / power) ** (1 / (power - 1));
  const [fixed, raised] = [polar(radius, turn), polar(radius ** power, turn * power)];
  return [fixed[0] - raised[0], fixed[1] - raised[1]];
}

/** `disc` fans a ring of bubbles out into plumes, and each pass adds finer ones. */
export const discAndBubble: Style = {
  name: 'Disc and Bubble',
  dimension: '2D',
  nouns: ['Plume', 'Fan', 'Feather', 'Quill', 'Mantle'],
  design(random) {
    const [near, far] = colorEnds(random);
    const affine = similarity(
      random.between(0.7, 1.3),
      random.between(0, 360),
      ...polar(random.between(0.2, 0.9), random.between(0, 360)),
    );
    const fan = transform(
      { weight: random.between(3, 6), color: far, colorSpeed: random.between(0.15, 0.3), affine },
      newVariation('disc'),
    );
    const ring = transform(
      { weight: 1, color: near, colorSpeed: 0.9 },
      julian(random.between(0.75, 1.05), random.whole(14, 40), -1),
    );
    const bubble = jewel(random.between(0.08, 0.2), random, { weight: 0.3, color: 0.5 });
    const petals = random.whole(2, 6);
    const repeated = final({ affine: similarity(1, 0, random.between(0, 0.25)) }, julian(1, petals, petals * 0.6));
    const finalTransform = random.chance(0.5) ? repeated : null;
    return {
      layers: [{ transforms: [fan, ring, bubble], finalTransform }],
      camera: { rotate: random.between(0, 360) },
    };
  },
};
