import { samplePalette } from '@/flame/color';
import { HIT_UNIT } from '../kernels/layout';
import type { Inking } from '../worker/protocol';
import type { Leaf } from './scene';

const PALETTE_ENTRIES = { stepped: 256, smooth: 1024 };
/** A lighter hit would lose its colour to rounding, so fainter transforms plot only some of their points. */
const LIGHTEST_HIT = 1 / 64;

/** What each hit adds to a bin: a row of palette colours for each opacity among the transforms. */
export function inkingOf({ transforms, palette }: Leaf): { inking: Inking; colorTable: Int32Array } {
  const colors = PALETTE_ENTRIES[palette.mode];
  const weightOf = (opacity: number): number => Math.max(opacity, LIGHTEST_HIT);
  const weights = [...new Set(transforms.map(({ opacity }) => weightOf(opacity)))];
  // Many flames rest on colour 0 or 1, so a smooth table starts and ends exactly there.
  const positionOf = (index: number): number =>
    palette.mode === 'smooth' ? index / (colors - 1) : (index + 0.5) / colors;
  const row = samplePalette(
    palette,
    Array.from({ length: colors }, (_, index) => positionOf(index)),
  );

  const colorTable = new Int32Array(4 * colors * weights.length);
  let end = 0;
  for (const weight of weights) {
    for (const color of row) {
      const count = (HIT_UNIT * weight * color[3]) / 255;
      for (let channel = 0; channel < 3; channel++) colorTable[end++] = Math.round((count * color[channel]) / 255);
      colorTable[end++] = Math.round(count);
    }
  }
  const inks = transforms.map(({ opacity }) => ({
    row: weights.indexOf(weightOf(opacity)),
    chance: opacity / weightOf(opacity),
  }));
  return { inking: { colors, transforms: inks }, colorTable };
}
