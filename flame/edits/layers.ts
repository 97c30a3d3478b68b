import { planeToPixels } from '../camera';
import { blankTransforms, newId, newLayer } from '../defaults';
import { identity, invertFlat, multiply, type Matrix } from '../matrix';
import { Refusal } from '../refusal';
import { clamp, LIMITS, type Fractal, type Layer } from '../schema';
import { layerInDimension } from './dimension';
import { indexOfId, inserted, moved, replaced, without } from './lists';
import { withSuffix } from './names';

const indexIn = (fractal: Fractal, id: string): number => indexOfId(fractal.layers, id, 'layer');

export function updateLayer(fractal: Fractal, id: string, edit: (layer: Layer) => Layer): Fractal {
  const index = indexIn(fractal, id);
  return { ...fractal, layers: replaced(fractal.layers, index, edit(fractal.layers[index])) };
}

/** On top, unless `index` says where. */
export function addLayers(fractal: Fractal, added: readonly Layer[], index = fractal.layers.length): Fractal {
  const { max } = LIMITS.layers;
  if (fractal.layers.length + added.length > max) throw new Refusal(`A fractal holds at most ${max} layers.`);
  return { ...fractal, layers: inserted(fractal.layers, index, ...added) };
}

export function addBlankLayer(fractal: Fractal): Fractal {
  const { layers, dimension } = fractal;
  let number = layers.length + 1;
  while (layers.some(({ name }) => name === `Layer ${number}`)) number++;
  return addLayers(fractal, [newLayer(dimension, { name: `Layer ${number}`, transforms: blankTransforms(dimension) })]);
}

export function duplicateLayer(fractal: Fractal, id: string): Fractal {
  const index = indexIn(fractal, id);
  const layer = fractal.layers[index];
  return addLayers(fractal, [{ ...layer, id: newId(), name: withSuffix(layer.name, ' copy') }], index + 1);
}

/** Index 0 is the bottom. */
export const moveLayer = (fractal: Fractal, id: string, to: number): Fractal => ({
  ...fractal,
  layers: moved(fractal.layers, indexIn(fractal, id), to),
});

export function deleteLayer(fractal: Fractal, id: string): Fractal {
  const index = indexIn(fractal, id);
  if (fractal.layers.length <= LIMITS.layers.min) throw new Refusal('A fractal needs at least 1 layer.');
  return { ...fractal, layers: without(fractal.layers, index) };
}

/** Places what fills the source's frame so that it fills this fractal's. Space has no such single answer. */
function framingOf(source: Fractal, fractal: Fractal): number[] {
  if (fractal.dimension === '3D' || source.camera === fractal.camera) return identity(fractal.dimension);
  const [from, to] = [source, fractal].map(({ camera }) => planeToPixels(camera, { width: 1, height: 1 }));
  return multiply(invertFlat(to), from).map((value) => clamp(value, LIMITS.number));
}

/** The copies keep the colours and the framing that they had in their source. */
export function copyLayers(fractal: Fractal, source: Fractal, ids: readonly string[]): Fractal {
  if (source.dimension === '3D' && fractal.dimension === '2D') {
    throw new Refusal('3D layers do not fit in a 2D fractal. Add that fractal as a sub-flame, or convert this one.');
  }
  const copy = (layer: Layer): Layer => ({
    ...layerInDimension(layer, fractal.dimension),
    id: newId(),
    palette: layer.palette ?? source.palette,
    placement: multiply(framingOf(source, fractal), layer.placement),
  });
  return addLayers(fractal, source.layers.filter(({ id }) => ids.includes(id)).map(copy));
}

/** Cycles and depth depend on the library, so `checkSubFlames` looks for those. */
export function addSubFlame(fractal: Fractal, source: Fractal): Fractal {
  const subFlameRef = { fractalId: source.id, matrix: framingOf(source, fractal) };
  return addLayers(fractal, [newLayer(fractal.dimension, { name: source.name, transforms: [], subFlameRef })]);
}

/** The matrix that places a layer: a sub-flame's own, or else the layer's placement. */
export const placementOf = (layer: Layer): number[] => layer.subFlameRef?.matrix ?? layer.placement;

export function withPlacement(layer: Layer, matrix: number[]): Layer {
  if (!matrix.every((value) => Math.abs(value) <= LIMITS.number.max)) {
    throw new Refusal('The layer cannot be moved or enlarged that far.');
  }
  const { subFlameRef } = layer;
  return subFlameRef ? { ...layer, subFlameRef: { ...subFlameRef, matrix } } : { ...layer, placement: matrix };
}

/** Moves, scales or turns a whole layer by a further step. */
export const placeLayer = (layer: Layer, step: Matrix): Layer =>
  withPlacement(layer, multiply(step, placementOf(layer)));
