import fc from 'fast-check';
import * as edits from '@/flame/edits';
import { rotation } from '@/flame/matrix';
import { VARIATION_NAMES } from '@/flame/variations';

const pick = (items, n) => items[n % items.length];
const onLayer = (edit) => (fractal, draw) =>
  edits.updateLayer(fractal, pick(fractal.layers, draw.layer).id, (layer) => edit(layer, draw));
const transformId = (layer, n) => pick(edits.allTransforms(layer), n)?.id ?? 'none';
const withTransform = (edit) => onLayer((layer, draw) => edit(layer, transformId(layer, draw.a), draw));
const onTransform = (edit) =>
  withTransform((layer, id, draw) => edits.updateTransform(layer, id, (t) => edit(t, draw)));
const onMatrix = (edit) =>
  onTransform((transform, draw) => {
    const slot = pick(['affine', 'post'], draw.b);
    return edits.withMatrix(transform, slot, edit(edits.matrixAt(transform, slot), draw));
  });
const onPalette = (edit) => (fractal, draw) =>
  edits.updatePalette(fractal, pick(fractal.layers, draw.layer).id, (palette) => edit(palette, draw));
const withLayer = (edit) => (fractal, draw) => edit(fractal, pick(fractal.layers, draw.layer).id, draw);

const EDITS = {
  addTransform: onLayer((layer) => edits.addTransform(layer)),
  addFinal: onLayer(edits.addFinalTransform),
  addSymmetry: onLayer((layer, { a, b }) => edits.addSymmetry(layer, { folds: a, mirror: b % 2 === 0 })),
  clearXaos: onLayer(edits.clearXaos),
  placeLayer: onLayer((layer, { x }) => edits.placeLayer(layer, rotation(x))),
  ownPalette: (fractal, draw) => onLayer((layer) => ({ ...layer, palette: fractal.palette }))(fractal, draw),
  addLinked: withTransform(edits.addLinkedTransform),
  duplicateTransform: withTransform(edits.duplicateTransform),
  deleteTransform: withTransform(edits.deleteTransform),
  solo: withTransform(edits.soloTransform),
  moveTransform: withTransform((layer, id, { b }) => edits.moveTransform(layer, id, b - 2)),
  setXaos: withTransform((layer, id, { b, x }) => edits.setXaos(layer, id, transformId(layer, b), x)),
  weight: onTransform((transform, { x }) => ({ ...transform, weight: x })),
  addVariation: onTransform((transform, { b, x }) => edits.addVariation(transform, pick(VARIATION_NAMES, b), x)),
  amount: onTransform((transform, { b, x }) => edits.updateVariation(transform, b % 3, { amount: x })),
  replaceVariation: onTransform((transform, { b }) => edits.replaceVariation(transform, 0, pick(VARIATION_NAMES, b))),
  moveVariation: onTransform((transform, { b }) => edits.moveVariation(transform, 0, b)),
  deleteVariation: onTransform((transform, { b }) => edits.deleteVariation(transform, b % 3)),
  rotate: onMatrix((matrix, { x }) => edits.rotateMatrix(matrix, x)),
  scale: onMatrix((matrix, { x }) => edits.scaleMatrix(matrix, x)),
  flip: onMatrix((matrix) => edits.flipMatrix(matrix, 'vertical')),
  corner: onMatrix((matrix, { a, x }) => edits.moveCorner(matrix, pick(['O', 'X', 'Y'], a), [x, -x])),
  addLayer: edits.addBlankLayer,
  duplicateLayer: withLayer(edits.duplicateLayer),
  deleteLayer: withLayer(edits.deleteLayer),
  moveLayer: withLayer((fractal, id, { a }) => edits.moveLayer(fractal, id, a)),
  copyLayers: withLayer((fractal, id) => edits.copyLayers(fractal, fractal, [id])),
  addStop: onPalette((palette, { x }) => edits.addStop(palette, x)),
  moveStop: onPalette((palette, { a, x }) => edits.moveStop(palette, a, x)),
  deleteStop: onPalette((palette, { a }) => edits.deleteStop(palette, a)),
  rotatePalette: onPalette((palette, { x }) => edits.rotatePalette(palette, x)),
  reversePalette: onPalette(edits.reversePalette),
  shiftHue: onPalette((palette, { x }) => edits.shiftHue(palette, x * 100)),
  camera: (fractal, { x }) => edits.setCamera(fractal, { scale: x }),
  gamma: (fractal, { x }) => edits.setRender(fractal, { gamma: x }),
};

const number = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: -1000, max: 3000 }).map((n) => n / 1000) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1, 90, 1e9, -1e12, NaN, Infinity) },
);
const step = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  layer: fc.nat(3),
  a: fc.nat(8),
  b: fc.nat(40),
  x: number,
});

/** Runs of edits of every kind, with arguments that are sometimes out of range. */
export const editRuns = fc.array(step, { maxLength: 60, size: 'max' });
export const toEdit = (draw) => (fractal) => EDITS[draw.name](fractal, draw);
