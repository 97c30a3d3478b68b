import { planeToPixels, type Size } from '../camera';
import { applyFlat, invertFlat } from '../matrix';
import {
  cameraSchema,
  clamp,
  LIMITS,
  renderSettingsSchema,
  type Camera,
  type Fractal,
  type RenderSettings,
} from '../schema';
import { checked } from './checked';

export const setCamera = (fractal: Fractal, fields: Partial<Camera>): Fractal => ({
  ...fractal,
  camera: checked(cameraSchema, { ...fractal.camera, ...fields }),
});

export const setRender = (fractal: Fractal, fields: Partial<RenderSettings>): Fractal => ({
  ...fractal,
  render: checked(renderSettingsSchema, { ...fractal.render, ...fields }),
});

/** From −180 up to 180. */
const wrapDegrees = (degrees: number): number => degrees - 360 * Math.floor((degrees + 180) / 360);

/** What fingers did to a picture: zoomed and turned it about its top left corner, then shifted it, in pixels. */
export interface ViewMove {
  zoom: number;
  degrees: number;
  x: number;
  y: number;
}

/** The camera that shows, in a picture of this size, what the moved picture shows. */
export function moveCamera(camera: Camera, size: Size, { zoom, degrees, x, y }: ViewMove): Camera {
  const unplaced = {
    ...camera,
    scale: clamp(camera.scale * zoom, LIMITS.scale),
    rotate: degrees === 0 ? camera.rotate : wrapDegrees(camera.rotate + degrees),
  };
  // The point that was in the top left corner must end up at x, y.
  const [cornerX, cornerY] = applyFlat(invertFlat(planeToPixels(camera, size)), 0, 0);
  const [reachedX, reachedY] = applyFlat(invertFlat(planeToPixels(unplaced, size)), x, y);
  return {
    ...unplaced,
    centerX: clamp(camera.centerX + (cornerX - reachedX), LIMITS.number),
    centerY: clamp(camera.centerY + (cornerY - reachedY), LIMITS.number),
  };
}

/** Gives the export this width for each unit of height, and keeps its longer side. */
export function setFrameShape(fractal: Fractal, ratio: number): Fractal {
  const longer = Math.max(fractal.render.width, fractal.render.height);
  const side = (share: number): number => clamp(Math.round(longer * Math.min(1, share)), LIMITS.pixels);
  return setRender(fractal, { width: side(ratio), height: side(1 / ratio) });
}
