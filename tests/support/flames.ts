import { DEFAULT_CAMERA, newFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';

/** Small flames whose pictures can be worked out by hand. */

export const solidPalette = (rgb) => ({ mode: 'smooth', stops: [0, 1].map((pos) => ({ pos, rgba: `${rgb}ff` })) });

export const layerOf = (transforms, fields = {}) =>
  newLayer('2D', { transforms: transforms.map((transform) => newTransform('2D', transform)), ...fields });

export const fractalOf = (layers, fields = {}) =>
  newFractal({ layers, camera: { ...DEFAULT_CAMERA, scale: 0.5 }, ...fields });

/** Sends every point to one place. */
export const dotAt = (x, y, fields = {}) => ({ affine: [0, 0, x, 0, 0, y], ...fields });

/** Fills the square of side `side` about (x, y) evenly. */
export const squareAt = (x, y, side, fields = {}) => ({
  variations: [newVariation('square', side)],
  post: [1, 0, x, 0, 1, y],
  ...fields,
});

/** A smooth, colourful flame with bright and faint parts. */
export const swirlLayer = (fields = {}) =>
  layerOf(
    [
      { affine: [0.6, -0.4, 0.2, 0.4, 0.6, -0.1], color: 0, variations: [newVariation('swirl', 0.9)] },
      { affine: [0.5, 0.2, -0.4, -0.2, 0.5, 0.3], color: 1 },
      { color: 0.5, weight: 0.3, variations: [newVariation('gaussian_blur', 0.3)] },
    ],
    fields,
  );

export const pixelAt = ({ pixels, width }, x, y) => [...pixels.subarray(4 * (y * width + x), 4 * (y * width + x + 1))];
