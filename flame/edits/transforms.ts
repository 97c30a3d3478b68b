import { newId, newTransform } from '../defaults';
import { Refusal } from '../refusal';
import { LIMITS, transformSchema, type Layer, type Transform } from '../schema';
import { dimensionOf, isIdentity, resetMatrix } from './affine';
import { checked } from './checked';
import { indexOfId, moved, replaced, without } from './lists';
import { findLinks, withXaos, xaosTable } from './xaos';

/** The matrix before a transform's variations, or the one after them. */
export type MatrixSlot = 'affine' | 'post';

export const matrixAt = (transform: Transform, slot: MatrixSlot): number[] =>
  transform[slot] ?? resetMatrix(transform.affine);

/** An identity post matrix is left out. */
export function withMatrix(transform: Transform, slot: MatrixSlot, matrix: number[]): Transform {
  const { post: _identity, ...withoutPost } = transform;
  return slot === 'post' && isIdentity(matrix) ? withoutPost : { ...transform, [slot]: matrix };
}

/** The final transform comes last. */
export const allTransforms = ({ transforms, finalTransform }: Layer): Transform[] =>
  finalTransform ? [...transforms, finalTransform] : transforms;

const indexIn = (layer: Layer, id: string): number => indexOfId(layer.transforms, id, 'transform');

function requireOwnTransforms(layer: Layer): void {
  if (layer.subFlameRef) throw new Refusal('A sub-flame layer has no transforms of its own. Open its source.');
}

function requireRoom(layer: Layer, added: number): void {
  requireOwnTransforms(layer);
  const { max } = LIMITS.transforms;
  if (layer.transforms.length + added <= max) return;
  const needed = added > 1 ? `, and this would make ${layer.transforms.length + added}` : '';
  throw new Refusal(`A layer holds at most ${max} transforms${needed}.`);
}

/** Also edits the final transform, by its id. */
export function updateTransform(layer: Layer, id: string, edit: (transform: Transform) => Transform): Layer {
  const edited = (transform: Transform): Transform => checked(transformSchema, edit(transform));
  if (layer.finalTransform?.id === id) return { ...layer, finalTransform: edited(layer.finalTransform) };
  const index = indexIn(layer, id);
  return { ...layer, transforms: replaced(layer.transforms, index, edited(layer.transforms[index])) };
}

/** Adds transforms at the end. They follow and lead to every other, but never come between a linked pair. */
export function addTransforms(layer: Layer, added: readonly Transform[]): Layer {
  requireRoom(layer, added.length);
  const links = findLinks(layer);
  const transforms = [...layer.transforms, ...added];
  const old = xaosTable(layer);
  const entry = (from: number, to: number): number =>
    old[from]?.[to] ?? (links.some((link) => link.from === from || link.to === to) ? 0 : 1);
  const table = transforms.map((_, from) => transforms.map((__, to) => entry(from, to)));
  return withXaos(layer, transforms, table);
}

export const addTransform = (layer: Layer, transform = newTransform(dimensionOf(layer.placement))): Layer =>
  addTransforms(layer, [transform]);

/** Gives the layer `transforms`, each with the xaos row and column of the old transform at its entry in `sources`. */
function rearranged(layer: Layer, transforms: Transform[], sources: number[]): Layer {
  const old = xaosTable(layer);
  const table = sources.map((from) => sources.map((to) => old[from][to]));
  return withXaos(layer, transforms, table);
}

/** The copy goes last, so that the others keep their numbers. */
export function duplicateTransform(layer: Layer, id: string): Layer {
  requireRoom(layer, 1);
  const index = indexIn(layer, id);
  const copy = { ...layer.transforms[index], id: newId() };
  return rearranged(layer, [...layer.transforms, copy], [...layer.transforms.keys(), index]);
}

export function moveTransform(layer: Layer, id: string, to: number): Layer {
  const order = moved([...layer.transforms.keys()], indexIn(layer, id), to);
  const transforms = order.map((index) => layer.transforms[index]);
  return rearranged(layer, transforms, order);
}

/** What is left of a linked pair takes the pair's place, and no transform is left with nowhere to go. */
export function deleteTransform(layer: Layer, id: string): Layer {
  if (layer.finalTransform?.id === id) return { ...layer, finalTransform: null };
  const index = indexIn(layer, id);
  if (layer.transforms.length <= LIMITS.transforms.min) throw new Refusal('A layer needs at least 1 transform.');
  const deleted = layer.transforms[index];
  let transforms = layer.transforms;
  let table = xaosTable(layer);
  const links = findLinks(layer);
  const before = links.find(({ to }) => to === index)?.from;
  const after = links.find(({ from }) => from === index)?.to;
  if (before !== undefined) {
    transforms = replaced(transforms, before, { ...transforms[before], opacity: deleted.opacity });
    table = replaced(table, before, table[index]);
  } else if (after !== undefined) {
    transforms = replaced(transforms, after, { ...transforms[after], weight: deleted.weight });
    table = table.map((row) => replaced(row, after, row[index]));
  }
  const rows = without(table, index).map((row) => without(row, index));
  const withExit = (row: number[]): number[] => (row.some((value) => value > 0) ? row : row.map(() => 1));
  return withXaos(layer, without(transforms, index), rows.map(withExit));
}

/** Adds a transform that always and only follows this one, and draws in its place. The shape does not change. */
export function addLinkedTransform(layer: Layer, id: string): Layer {
  requireRoom(layer, 1);
  const index = indexIn(layer, id);
  const source = layer.transforms[index];
  const { color, opacity } = source;
  const linked = newTransform(dimensionOf(layer.placement), { color, opacity, colorSpeed: 0, rotates: false });
  const rows = xaosTable(layer).map((row) => [...row, 0]);
  const onlyToLinked = [...layer.transforms.map(() => 0), 1];
  return withXaos(
    layer,
    [...replaced(layer.transforms, index, { ...source, opacity: 0 }), linked],
    [...replaced(rows, index, onlyToLinked), rows[index]],
  );
}

/** The new final transform changes nothing until it is edited. */
export function addFinalTransform(layer: Layer): Layer {
  requireOwnTransforms(layer);
  if (layer.finalTransform) throw new Refusal('A layer has at most one final transform.');
  return { ...layer, finalTransform: newTransform(dimensionOf(layer.placement), { colorSpeed: 0, rotates: false }) };
}

/** Every transform still moves the points, but only this one draws them. */
export function soloTransform(layer: Layer, id: string): Layer {
  const index = indexIn(layer, id);
  const shown = (transform: Transform, i: number): Transform => ({
    ...transform,
    opacity: i === index ? transform.opacity || 1 : 0,
  });
  return { ...layer, transforms: layer.transforms.map(shown) };
}
