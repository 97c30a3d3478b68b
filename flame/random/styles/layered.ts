import { scaling } from '../../matrix';
import type { Layer } from '../../schema';
import type { Random } from '../../seeded-random';
import { similarity, wreath } from '../parts';
import type { Style } from '../style';
import { apollonian, hyperbolicTiling } from './circles';
import { blossom, spiral } from './spirals';
import { snowflake } from './symmetric';

const layerOf = (styles: Style[], random: Random): Partial<Layer> => random.pick(styles).design(random).layers[0];

/** A centrepiece inside a wreath, which is a second flame repeated round a circle. */
export const layered: Style = {
  name: 'Layered',
  dimension: '2D',
  nouns: ['Wreath', 'Garland', 'Eclipse', 'Amulet', 'Corona'],
  design(random) {
    const copies = random.whole(6, 12);
    const size = random.between(2.7, 3.6);
    const finalTransform = wreath(copies, similarity(size, random.between(0, 360)));
    const outer = { ...layerOf([spiral, spiral, blossom, snowflake], random), name: 'Wreath', finalTransform };
    const placement = scaling(Math.exp(-size / copies) * random.between(0.95, 1.1));
    const centre = layerOf([apollonian, hyperbolicTiling, snowflake], random);
    return { layers: [outer, { ...centre, name: 'Centre', blend: 'screen', placement }], camera: { rotate: -90 } };
  },
};
