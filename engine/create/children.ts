import { proposeChild, type Child } from '@/flame/breeding';
import { Refusal } from '@/flame/refusal';
import { seededRandom } from '@/flame/seeded-random';
import { CHILD_COUNT, type BreedRequest } from '../protocol';
import { appealOf } from './appraisal';
import { selectDistinct, type Signature } from './selection';
import { runTrial, type Studio } from './trial';

const ROUNDS = 7;
/** The last holds for all later rounds. */
const APPEAL_BY_ROUND = [0.55, 0.4, 0.3];

export async function findChildren(studio: Studio, { parents, mode, seed }: BreedRequest): Promise<Child[]> {
  const propose = (index: number): Child => proposeChild(parents, mode, index, seededRandom(seed, index));
  const promised: Child[] = [];
  const known: Signature[] = [];

  // These modes say exactly what the first child is, so it stands whatever it looks like.
  if (mode.kind === 'interpolate' || mode.kind === 'splice') {
    const exact = propose(0);
    const trial = await runTrial(studio, exact.fractal);
    const isBetween = mode.kind === 'interpolate' && mode.t > 0 && mode.t < 1;
    promised.push(trial && isBetween ? { ...exact, fractal: trial.fractal } : exact);
    if (trial) known.push(trial.signature);
  }

  const found = await selectDistinct({
    count: CHILD_COUNT - promised.length,
    rounds: ROUNDS,
    known,
    async enter(index, round) {
      const child = propose(index + promised.length);
      const trial = await runTrial(studio, child.fractal);
      if (!trial || trial.flaw === 'blank') return null;
      const isSound = !trial.flaw && appealOf(trial.appraisal) >= APPEAL_BY_ROUND[Math.min(round, 2)];
      return { item: { ...child, fractal: trial.fractal }, signature: trial.signature, isSound };
    },
  });
  if (promised.length + found.length === 0)
    throw new Refusal('None of the children draws anything. Try another mode or other parents.');
  return [...promised, ...found];
}
