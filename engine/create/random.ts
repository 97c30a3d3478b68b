import { proposeFractal, styleForSeed, type StyleId } from '@/flame/random';
import { Refusal } from '@/flame/refusal';
import type { Fractal } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';
import { appealOf } from './appraisal';
import { runTrial, type Studio, type Trial } from './trial';

/** Fixed, not taken from the thread count, so that a seed gives the same fractal on every device. */
const CANDIDATES_PER_ROUND = 4;
const ROUNDS = 12;
/** The appeal that ends the search. It is lowered with each round. */
const GOOD_APPEAL = 0.8;
/** The chosen one is framed again from more points, which find the faint tips that a trial misses. */
const CAREFUL_POINTS = 32_768;

const isSound = (trial: Trial | null): trial is Trial => trial !== null && !trial.flaw && trial.spill === 0;

/** The first sound candidate with enough appeal. Always taking the best would narrow a style to one look. */
export async function randomFractal(
  studio: Studio,
  seed: number,
  chosen?: StyleId,
): Promise<{ fractal: Fractal; style: StyleId }> {
  const style = chosen ?? styleForSeed(seed);
  const sound: Trial[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const trials = Array.from({ length: CANDIDATES_PER_ROUND }, (_, index) =>
      runTrial(studio, proposeFractal(style, seededRandom(seed, round, index))),
    );
    sound.push(...(await Promise.all(trials)).filter(isSound));
    const good = sound.find(({ appraisal }) => appealOf(appraisal) >= GOOD_APPEAL * (1 - round / 8));
    if (!good) continue;
    const reframed = await runTrial(studio, good.fractal, CAREFUL_POINTS);
    if (isSound(reframed)) return { fractal: reframed.fractal, style };
    sound.splice(sound.indexOf(good), 1);
  }
  throw new Refusal('No good fractal came up this time. Try again.');
}
