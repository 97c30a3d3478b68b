import { multiply, rotation, scaling, toSpatial, translation, type Matrix } from './matrix';
import type { Camera } from './schema';

export interface Size {
  width: number;
  height: number;
}

export const pixelsPerUnit = (camera: Camera, { width, height }: Size): number =>
  camera.scale * Math.min(width, height);

/** From the picture plane to pixels, as a 2×3 matrix. */
export function planeToPixels(camera: Camera, size: Size): number[] {
  return [
    translation(size.width / 2, size.height / 2),
    scaling(pixelsPerUnit(camera, size)),
    rotation(camera.rotate),
    translation(-camera.centerX, -camera.centerY),
  ].reduce((outer, inner) => multiply(outer, inner));
}

/**
 * From space to the picture plane, as a 3×4 matrix whose rows give x·w, y·w and w.
 * Yaw turns about z and pitch then tilts about x, as in desktop flame editors; z points at the viewer.
 */
export function spaceToPlane(camera: Camera): Matrix {
  const [cos, , , sin] = rotation(camera.pitch);
  const tilt = [1, 0, 0, 0, 0, cos, -sin, sin * camera.centerZ, 0, sin, cos, -cos * camera.centerZ];
  const nearness = camera.perspective / camera.distance;
  const divisor = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -nearness, 1];
  return multiply(divisor, multiply(tilt, toSpatial(rotation(camera.yaw))));
}
