import { isIdentity } from '../../edits';
import { toFlat, type Matrix } from '../../matrix';
import type { Transform, Variation } from '../../schema';
import { FLAM3_VARIATIONS, variationNamed } from '../../variations';
import type { Report } from '../report';
import { OPACITY_EXPONENT } from './dialect';
import { startTag, type Values } from './tags';
import { amountOffset, spellingOf } from './variation-names';

/** These change nothing but z. */
const DEPTH_ONLY = ['flatten', 'zblur', 'zscale', 'ztranslate', 'zcone'];

export interface Writing {
  report: Report;
  /** Whether z has any bearing on the picture. */
  usesDepth: boolean;
}

function coefs(matrix: Matrix): number[] {
  const [a, b, c, d, e, f] = toFlat(matrix);
  return [a, d, b, e, c, f];
}

function variationValues(variations: Variation[], { report, usesDepth }: Writing): Values {
  const values: Record<string, number> = {};
  for (const variation of variations) {
    // The two are the same here, and flam3 knows only linear.
    const name = variation.name === 'linear3D' ? 'linear' : variation.name;
    const staged = { name, stage: variation.stage };
    const spelling = spellingOf(staged);
    if (variation.amount === 0 || (!usesDepth && DEPTH_ONLY.includes(name))) continue;
    if (spelling === 'linear') {
      values.linear = (values.linear ?? 0) + variation.amount;
    } else if (!spelling || spelling in values) {
      report.add(
        'dropped',
        'These have no spelling in .flame and were left out',
        spelling ? `a second ${spelling}` : 'blur at the pre stage',
      );
    } else {
      if (!FLAM3_VARIATIONS.includes(spelling))
        report.add('dropped', 'flam3 skips these variations, though other programs may have them', spelling);
      values[spelling] = variation.amount + amountOffset(staged);
      for (const [key, { initial }] of Object.entries(variationNamed(name).params)) {
        values[`${spelling}_${key}`] = variation.params[key] ?? initial;
      }
    }
  }
  return values;
}

export function writeTransform(transform: Transform, isFinal: boolean, writing: Writing): string {
  const { weight, color, colorSpeed, opacity, rotates, variations, affine, post, xaos } = transform;
  const values = {
    weight: isFinal ? undefined : weight,
    color,
    // Apophysis reads only symmetry. flam3 takes whichever comes last.
    symmetry: 1 - 2 * colorSpeed,
    color_speed: colorSpeed,
    animate: isFinal ? undefined : Number(rotates),
    ...variationValues(variations, writing),
    coefs: coefs(affine),
    post: post && !isIdentity(toFlat(post)) ? coefs(post) : undefined,
    chaos: isFinal ? undefined : xaos,
    opacity: isFinal ? opacity : opacity ** (1 / OPACITY_EXPONENT),
  };
  return startTag(isFinal ? 'finalxform' : 'xform', values, true);
}
