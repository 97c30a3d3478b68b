import { toSpatial } from '@/flame/matrix';
import type { Transform } from '@/flame/schema';
import { CHOICE_SLOTS } from '../kernels/layout';
import { aliasTable, followersOf } from '../worker/alias-table';
import { passesOf } from '../worker/passes';
import type { Inking, Tiling, Walk } from '../worker/protocol';
import { PASS, ROW, ROW_FLOATS, SETTING, TRANSFORM } from './layout';

function rowOf<Key extends string>(
  first: readonly number[],
  places: Record<Key, number>,
  values: Record<Key, number>,
): number[] {
  const row = [...first, ...Array<number>(ROW_FLOATS - first.length).fill(0)];
  for (const key in places) row[places[key]] = values[key];
  return row;
}

const choicesRow = (weights: number[]): number[] =>
  aliasTable(weights, CHOICE_SLOTS).flatMap(({ share, alias }) => [share, alias]);

/** The numbers that the step shader reads. */
export function tableOf(
  walk: Walk,
  { colors, transforms: inks }: Inking,
  { width, height, top }: Tiling,
): Float32Array {
  const { transforms, finalTransform, view, spatial } = walk;
  const weights = transforms.map(({ weight }) => weight);
  const rows = Array.from({ length: ROW.transforms + transforms.length }, () => rowOf([], {}, {}));

  function transformRow(transform: Transform, ink: Inking['transforms'][number]): number[] {
    const { affine, color, colorSpeed } = transform;
    const followers = followersOf(transform, weights);
    const choices = followers ? rows.push(choicesRow(followers)) - 1 : ROW.plainChoices;
    const passes = rows.length;
    for (const { numbers, kernel, fromOutput, toOutput, keep } of passesOf(transform, spatial)) {
      rows.push(rowOf(numbers, PASS, { kernel, fromOutput: +fromOutput, toOutput: +toOutput, keep: +keep }));
    }
    return rowOf(toSpatial(affine), TRANSFORM, {
      colorKeep: 1 - colorSpeed,
      colorAdd: color * colorSpeed,
      passes,
      passesEnd: rows.length,
      choices,
      inks: ink.row * colors,
      chance: ink.chance,
    });
  }

  rows[ROW.settings] = rowOf(view, SETTING, { width, height, top, colors, isSpatial: +spatial });
  rows[ROW.plainChoices] = choicesRow(weights);
  if (finalTransform)
    rows[ROW.finalTransform] = transformRow(finalTransform, { row: 0, chance: finalTransform.opacity });
  // Another moment may have a transform that the middle one, which gives the inks, lacks.
  transforms.forEach((transform, i) => (rows[ROW.transforms + i] = transformRow(transform, inks[i] ?? inks[0])));
  return Float32Array.from(rows.flat());
}
