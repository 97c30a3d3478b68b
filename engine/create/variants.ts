import { indexOfId } from '@/flame/edits/lists';
import { mutateLayer } from '@/flame/mutation';
import { Refusal } from '@/flame/refusal';
import type { Layer } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';
import { VARIANT_COUNT, type VariantsRequest } from '../protocol';
import { appraise, type Appraisal } from './appraisal';
import { selectDistinct, signatureOf } from './selection';
import { glance, type Studio } from './trial';

const ROUNDS = 5;
/** One variation hardly shows a change that would wreck another, so each round tries a wide range. */
const BOLDNESS = [0.6, 0.25, 1.2, 0.1, 0.9];

/** Whether a variant has neither collapsed, dimmed, flared, blurred nor burst the frame, compared with its original. */
const holdsUp = (variant: Appraisal, original: Appraisal): boolean =>
  variant.coverage >= 0.45 * original.coverage &&
  Math.abs(variant.level / original.level - 1) <= 0.3 &&
  variant.detail >= Math.min(0.14, 0.65 * original.detail) &&
  variant.overflow <= original.overflow + 0.025;

/** Layers to take the place of the selected one. Each is judged alone, through the fractal's own camera and tone. */
export async function findVariants(studio: Studio, request: VariantsRequest): Promise<Layer[]> {
  const { fractal, layerId, mutation, seed } = request;
  const original = fractal.layers[indexOfId(fractal.layers, layerId, 'layer')];
  if (!original.visible || original.opacity === 0)
    throw new Refusal('This layer is hidden. Show it to see its variants.');
  const look = (layer: Layer) => glance(studio, { ...fractal, layers: [{ ...layer, opacity: 1 }] });
  const before = await look(original);
  const was = appraise(before);

  const variants = await selectDistinct({
    count: VARIANT_COUNT,
    // At no strength, more rounds would only bring more of the same.
    rounds: 'strength' in mutation && mutation.strength === 0 ? 1 : ROUNDS,
    known: [signatureOf(before)],
    async enter(index, round) {
      const layer = mutateLayer(
        original,
        mutation,
        seededRandom(seed, index),
        BOLDNESS[index % BOLDNESS.length] * 1.5 ** round,
      );
      const image = await look(layer);
      const after = appraise(image);
      if (image.emptiness || after.level < 0.05 || after.coverage < Math.min(0.01, was.coverage / 2)) return null;
      return { item: layer, signature: signatureOf(image), isSound: holdsUp(after, was) };
    },
  });
  if (variants.length === 0)
    throw new Refusal('None of the variants draws anything in view. Fit the view, or try a smaller change.');
  return variants;
}
