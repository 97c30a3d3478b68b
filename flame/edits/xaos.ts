import { Refusal } from '../refusal';
import { transformSchema, type Layer, type Transform } from '../schema';
import { checked } from './checked';
import { indexOfId, replaced } from './lists';

/** `table[from][to]` multiplies the weight of `to` when it follows `from`. */
export function xaosTable({ transforms }: Layer): number[][] {
  return transforms.map(({ xaos }) => xaos ?? transforms.map(() => 1));
}

/** Gives a layer these transforms with this table. A row of ones is left out. */
export function withXaos(layer: Layer, transforms: readonly Transform[], table: readonly number[][]): Layer {
  const withRow = ({ xaos: _old, ...transform }: Transform, index: number): Transform =>
    table[index].every((value) => value === 1) ? transform : { ...transform, xaos: table[index] };
  return { ...layer, transforms: transforms.map(withRow) };
}

export function setXaos(layer: Layer, fromId: string, toId: string, value: number): Layer {
  const [from, to] = [fromId, toId].map((id) => indexOfId(layer.transforms, id, 'transform'));
  const table = xaosTable(layer);
  const row = replaced(table[from], to, value);
  if (row.every((entry) => entry === 0)) throw new Refusal('A transform must lead to at least one transform.');
  checked(transformSchema, { ...layer.transforms[from], xaos: row });
  return withXaos(layer, layer.transforms, replaced(table, from, row));
}

export const clearXaos = (layer: Layer): Layer => ({
  ...layer,
  transforms: layer.transforms.map(({ xaos: _cleared, ...transform }) => transform),
});

/** Indexes of a hidden transform and of the one that alone follows it, and follows nothing else. */
export interface Link {
  from: number;
  to: number;
}

export function findLinks(layer: Layer): Link[] {
  const table = xaosTable(layer);
  const isOnly = (values: number[], index: number): boolean => values.every((v, i) => v > 0 === (i === index));
  return table.flatMap((row, from) => {
    const to = row.findIndex((value) => value > 0);
    if (layer.transforms[from].opacity > 0 || to < 0 || to === from) return [];
    const column = table.map((other) => other[to]);
    return isOnly(row, to) && isOnly(column, from) ? [{ from, to }] : [];
  });
}
