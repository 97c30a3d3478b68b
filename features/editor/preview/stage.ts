import { planeToPixels, type Size } from '@/flame/camera';
import { moveCamera, type ViewMove } from '@/flame/edits';
import { clamp, LIMITS, type Camera } from '@/flame/schema';

export type Point = readonly [x: number, y: number];

export interface Rect extends Size {
  x: number;
  y: number;
}

/** How the fractal lies in the preview, in screen points. The picture goes on past the export frame, dimmed. */
export interface Stage {
  viewport: Size;
  /** Exactly what an export shows. */
  frame: Rect;
  /** Shows the whole viewport, where the fractal's own camera shows the frame. */
  camera: Camera;
  planeToScreen: number[];
}

const FRAME_MARGIN = 8;

const shorterSide = ({ width, height }: Size): number => Math.min(width, height);

/** A `shrink` below 1 steps back from the frame, to bring what lies around it into reach. */
export function stageFor(camera: Camera, output: Size, viewport: Size, shrink = 1): Stage {
  const room = (side: number): number => Math.max(1, side - 2 * FRAME_MARGIN);
  const fit = shrink * Math.min(room(viewport.width) / output.width, room(viewport.height) / output.height);
  const [width, height] = [fit * output.width, fit * output.height];
  const frame = { x: (viewport.width - width) / 2, y: (viewport.height - height) / 2, width, height };
  const wide = { ...camera, scale: (camera.scale * shorterSide(frame)) / shorterSide(viewport) };
  return { viewport, frame, camera: wide, planeToScreen: planeToPixels(wide, viewport) };
}

/** The fractal's camera after fingers have moved the stage. */
export function cameraAfter({ camera, viewport, frame }: Stage, move: ViewMove): Camera {
  const moved = moveCamera(camera, viewport, move);
  return { ...moved, scale: clamp((moved.scale * shorterSide(viewport)) / shorterSide(frame), LIMITS.scale) };
}

/** The round buttons lie in the preview's top right corner. */
const BUTTONS = { width: 56, height: 144 };
const EDGE = 8;

/** Whether a finger can take a handle at this screen point. */
export function isInReach({ width, height }: Size, [x, y]: Point): boolean {
  const rightMargin = y < BUTTONS.height ? BUTTONS.width : EDGE;
  return x >= EDGE && x <= width - rightMargin && y >= EDGE && y <= height - EDGE;
}

/** The `shrink` at which these screen points, as they lie on an unshrunk stage, are all a thumb's width inside. */
export function shrinkToReach({ width, height }: Size, points: readonly Point[]): number {
  const fits = (offset: number, side: number, margin: number): number =>
    Math.max(8, side / 2 - margin) / Math.abs(offset - side / 2);
  return Math.min(1, ...points.flatMap(([x, y]) => [fits(x, width, BUTTONS.width + EDGE), fits(y, height, 40)]));
}

const MOST_PIXELS = 800_000;

/** Past two pixels a point, a sharper preview only takes longer to clear. */
export function previewPixels({ width, height }: Size, pixelRatio: number): Size {
  const density = Math.min(pixelRatio, 2, Math.sqrt(MOST_PIXELS / (width * height)));
  const pixels = (side: number): number => Math.max(LIMITS.pixels.min, Math.round(side * density));
  return { width: pixels(width), height: pixels(height) };
}
