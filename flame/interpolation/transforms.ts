import { newVariation } from '../defaults';
import { matrixAt, resetMatrix } from '../edits';
import type { Layer, Transform } from '../schema';
import { interpolateMatrix } from './matrices';
import { mixFields, mixShares } from './numbers';
import { interpolateVariations, variationsClash, type Side } from './variations';

/** Where between two keyframes a blend is taken, and which of them gives what cannot blend. */
interface Moment {
  t: number;
  side: Side;
}

/** Gives a later item that repeats an id one of its own, the same at every moment. */
export function withDistinctIds<Item extends { id: string }>(items: Item[]): Item[] {
  const taken = new Set<string>();
  return items.map((item) => {
    let { id } = item;
    for (let copy = 2; taken.has(id); copy++) id = `${item.id.slice(0, 56)}-${copy}`;
    taken.add(id);
    return id === item.id ? item : { ...item, id };
  });
}

/**
 * The padding has weight 0 and copies a transform that is there. It then draws only where the flame already is, and
 * slides out from it; anything else would appear at once, since the tone map shows even the faintest density.
 */
function padded(transforms: Transform[], other: Transform[]): Transform[] {
  const sources = Array.from({ length: Math.max(transforms.length, other.length) }, (_, i) => i % transforms.length);
  return sources.map((source, index) => {
    const transform = transforms[source];
    const xaos = transform.xaos && sources.map((next) => transform.xaos?.[next] ?? 1);
    return index === source ? { ...transform, xaos } : { ...transform, xaos, id: other[index].id, weight: 0 };
  });
}

function identityLike({ post: _post, ...final }: Transform): Transform {
  return { ...final, affine: resetMatrix(final.affine), colorSpeed: 0, variations: [newVariation('linear')] };
}

function finalsOf({ finalTransform: from }: Layer, { finalTransform: to }: Layer): [Transform, Transform] | null {
  if (from) return [from, to ?? identityLike(from)];
  return to && [identityLike(to), to];
}

function interpolateTransform(from: Transform, to: Transform, { t, side }: Moment): Transform {
  return {
    id: from.id,
    ...mixFields(from, to, t, ['weight', 'color', 'colorSpeed', 'opacity']),
    affine: interpolateMatrix(from.affine, to.affine, t),
    ...((from.post || to.post) && {
      post: interpolateMatrix(matrixAt(from, 'post'), matrixAt(to, 'post'), t),
    }),
    variations: interpolateVariations(from.variations, to.variations, t, side),
    rotates: from.rotates,
  };
}

export function transformsClash(from: Layer, to: Layer): boolean {
  const others = padded(to.transforms, from.transforms);
  const finals = finalsOf(from, to);
  const pairs = padded(from.transforms, to.transforms).map((transform, index) => [transform, others[index]]);
  return (finals ? [...pairs, finals] : pairs).some(([a, b]) => variationsClash(a.variations, b.variations));
}

export function interpolateTransforms(
  from: Layer,
  to: Layer,
  moment: Moment,
): Pick<Layer, 'transforms' | 'finalTransform'> {
  const [a, b] = [padded(from.transforms, to.transforms), padded(to.transforms, from.transforms)];
  const weightsOf = (transforms: Transform[]): number[] => transforms.map(({ weight }) => weight);
  const weights = mixShares(weightsOf(a), weightsOf(b), moment.t);
  const ones = a.map(() => 1);
  const transforms = a.map((transform, index) => {
    const [fromXaos, toXaos] = [transform.xaos, b[index].xaos];
    return {
      ...interpolateTransform(transform, b[index], moment),
      weight: weights[index],
      ...((fromXaos || toXaos) && { xaos: mixShares(fromXaos ?? ones, toXaos ?? ones, moment.t) }),
    };
  });
  const finals = finalsOf(from, to);
  const all = withDistinctIds(finals ? [...transforms, interpolateTransform(...finals, moment)] : transforms);
  return { transforms: all.slice(0, a.length), finalTransform: all[a.length] ?? null };
}
