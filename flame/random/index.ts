import { DEFAULT_CAMERA, DEFAULT_RENDER, newFractal, newLayer } from '../defaults';
import { layerInDimension, reversePalette } from '../edits';
import { PALETTES, randomPalette } from '../palettes';
import type { Fractal, Palette } from '../schema';
import { seededRandom, type Random } from '../seeded-random';
import { STYLE_IDS, STYLES, type StyleId } from './styles';

export { STYLE_IDS, STYLES, type StyleId };

/** Lower than the usual 4, which would lift faint haze nearly to the brightness of the structure. */
const GAMMA = 2.5;

/** For a fresh palette, which has no name to lend. */
const MOODS = [
  'Hidden',
  'Quiet',
  'Radiant',
  'Wandering',
  'Midnight',
  'Morning',
  'Electric',
  'Distant',
  'Secret',
  'Wild',
];

/** Never a 3D one: that is always a choice. */
export const styleForSeed = (seed: number): StyleId =>
  seededRandom(seed).pick(STYLE_IDS.filter((id) => STYLES[id].dimension === '2D'));

function pickColors(random: Random): { name: string; palette: Palette } {
  const { name, palette } = random.chance(0.2)
    ? { name: random.pick(MOODS), palette: randomPalette(random) }
    : random.pick(PALETTES);
  return { name, palette: random.chance(0.5) ? palette : reversePalette(palette) };
}

/** A candidate in the style, coloured and named. The engine still has to frame, expose and judge it. */
export function proposeFractal(styleId: StyleId, random: Random): Fractal {
  const { dimension, nouns, design } = STYLES[styleId];
  const { name, palette } = pickColors(random);
  const { layers, camera } = design(random);
  return newFractal({
    name: `${name} ${random.pick(nouns)}`,
    dimension,
    palette,
    layers: layers.map((fields) => layerInDimension(newLayer('2D', fields), dimension)),
    camera: { ...DEFAULT_CAMERA, ...camera },
    render: { ...DEFAULT_RENDER, gamma: GAMMA, densityRadius: 5, seed: random.seed() },
  });
}
