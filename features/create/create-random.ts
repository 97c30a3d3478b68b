import { openEditor } from '@/features/library/open-editor';
import { addFractal } from '@/features/library/store';
import { styleForSeed, type StyleId } from '@/flame/random';
import { engine } from '@/services/engine';
import { newSeed } from './new-seed';

const STYLES_REMEMBERED = 6;
let recentStyles: StyleId[] = [];

/** Pure chance repeats a style often enough to feel stuck. */
function seedOfFreshStyle(): number {
  const seed = newSeed();
  return recentStyles.includes(styleForSeed(seed)) ? seedOfFreshStyle() : seed;
}

/** Adds a random fractal to the library, and opens it. */
export async function createRandom(chosen?: StyleId): Promise<void> {
  const { fractal, style } = await engine.call('random', { seed: seedOfFreshStyle(), style: chosen });
  recentStyles = [style, ...recentStyles].slice(0, STYLES_REMEMBERED);
  await openEditor((await addFractal(fractal)).id);
}
