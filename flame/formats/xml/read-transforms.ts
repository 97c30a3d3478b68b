import { isIdentity, symmetryTransforms } from '../../edits';
import { Refusal } from '../../refusal';
import { LIMITS, type Layer, type Transform } from '../../schema';
import type { Report } from '../report';
import type { Attributes } from './attributes';
import type { Reading } from './dialect';
import type { Element } from './elements';
import { readTransform } from './read-transform';

/** A transform before it is known to fit in the layer. */
interface Candidate {
  weight: number;
  xaos: number[];
  read(index: number): Transform;
}

function symmetryCandidates(attributes: Attributes, report: Report): Candidate[] {
  const kind = attributes.number('kind') ?? 0;
  const folds = Math.abs(kind);
  if (folds < 1 || folds > LIMITS.transforms.max || !Number.isInteger(folds)) {
    report.add('dropped', 'A symmetry was left out', kind === 0 ? 'one chosen at random' : `kind ${kind}`);
    return [];
  }
  const mirror = kind < 0;
  return Array.from({ length: mirror ? folds : folds - 1 }, (_, index) => {
    const turn = mirror ? index - 1 : index;
    const color = turn < 0 ? 1 : turn / Math.max(1, folds - 2);
    return { weight: 1, xaos: [], read: () => ({ ...symmetryTransforms({ folds, mirror }, '3D', 1)[index], color }) };
  });
}

function candidatesOf({ name, attributes }: Element, reading: Reading): Candidate[] {
  if (name === 'symmetry') return symmetryCandidates(attributes, reading.report);
  if (name !== 'xform') return [];
  const [weight, xaos] = [attributes.number('weight') ?? 0, attributes.numbers('chaos') ?? []];
  return [{ weight, xaos, read: (index) => readTransform(attributes, index, false, reading) }];
}

/** The places in the file of the transforms that are kept. Those that never run are the first to go. */
function keptIndexes(candidates: Candidate[], report: Report): number[] {
  const { max } = LIMITS.transforms;
  const all = candidates.map((_, index) => index);
  const running = all.filter((index) => candidates[index].weight > 0);
  if (running.length === 0) throw new Refusal(all.length > 0 ? 'no transform has a weight.' : 'it has no transforms.');
  if (all.length <= max) return all;
  const kept = running.slice(0, max);
  for (const index of all.filter((candidate) => !kept.includes(candidate))) {
    report.add('dropped', `A layer holds ${max} transforms, so these were left out`, String(index + 1));
  }
  return kept;
}

/** A further final can run as a post variation of the one before, if no matrix or colour step lies between them. */
function joinFinals([first, ...others]: Transform[], report: Report): Transform | null {
  return others.reduce((joined, next, index) => {
    const [only, ...more] = next.variations;
    const follows = only?.stage === 'main' && more.length === 0 && isIdentity(next.affine) && !joined.post;
    if (follows && next.colorSpeed === 0 && joined.variations.length < LIMITS.variations.max) {
      const variations = [...joined.variations, { ...only, stage: 'post' as const }];
      return { ...joined, variations, ...(next.post && { post: next.post }) };
    }
    report.add('dropped', 'A layer has one final transform, so these further ones were left out', String(index + 2));
    return joined;
  }, first ?? null);
}

/** `solo` is the index of the only transform that plots. */
export function readTransforms(
  elements: Element[],
  solo: number | undefined,
  reading: Reading,
): Pick<Layer, 'transforms' | 'finalTransform'> {
  const { report } = reading;
  const candidates = elements.flatMap((element) => candidatesOf(element, reading));
  const kept = keptIndexes(candidates, report);
  const transforms = kept.map((index) => {
    const { weight, xaos, read } = candidates[index];
    const row = kept.map((next) => report.clamped('xaos', xaos[next] ?? 1, LIMITS.xaos));
    const lostEveryFollower = kept.length < candidates.length && row.every((value) => value === 0);
    return {
      ...read(index),
      weight: report.clamped('weight', weight, LIMITS.weight),
      ...(solo !== undefined && solo >= 0 && solo !== index && { opacity: 0 }),
      ...(!lostEveryFollower && row.some((value) => value !== 1) && { xaos: row }),
    };
  });
  const finals = elements
    .filter(({ name, attributes }) => name === 'finalxform' && attributes.number('enabled') !== 0)
    .map(({ attributes }) => {
      attributes.text('weight', 'chaos');
      return readTransform(attributes, candidates.length, true, reading);
    });
  return { transforms, finalTransform: joinFinals(finals, report) };
}
