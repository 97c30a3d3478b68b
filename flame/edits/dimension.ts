import { newId } from '../defaults';
import { toDimension } from '../matrix';
import { Refusal } from '../refusal';
import type { Dimension, Fractal, Layer, Transform } from '../schema';
import { withSuffix } from './names';

function transformInDimension(transform: Transform, dimension: Dimension): Transform {
  const { affine, post } = transform;
  return { ...transform, affine: toDimension(affine, dimension), ...(post && { post: toDimension(post, dimension) }) };
}

export function layerInDimension(layer: Layer, dimension: Dimension): Layer {
  const { transforms, finalTransform, subFlameRef, placement } = layer;
  return {
    ...layer,
    transforms: transforms.map((transform) => transformInDimension(transform, dimension)),
    finalTransform: finalTransform && transformInDimension(finalTransform, dimension),
    subFlameRef: subFlameRef && { ...subFlameRef, matrix: toDimension(subFlameRef.matrix, dimension) },
    placement: toDimension(placement, dimension),
  };
}

/** The same fractal with identity z rows, seen from the front, so that it looks as it did. */
export function inThreeDimensions(fractal: Fractal): Fractal {
  if (fractal.dimension === '3D') return fractal;
  return {
    ...fractal,
    dimension: '3D',
    layers: fractal.layers.map((layer) => layerInDimension(layer, '3D')),
    camera: { ...fractal.camera, centerZ: 0, yaw: 0, pitch: 0, perspective: 0 },
  };
}

/** A new 3D fractal; the flat one stays flat. */
export function convertTo3D(fractal: Fractal): Fractal {
  if (fractal.dimension === '3D') throw new Refusal('This fractal is already 3D.');
  const now = new Date().toISOString();
  const name = withSuffix(fractal.name, ' 3D');
  return { ...inThreeDimensions(fractal), id: newId(), name, createdAt: now, updatedAt: now, thumbnailUri: '' };
}
