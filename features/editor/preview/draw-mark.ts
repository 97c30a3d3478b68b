import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { radians, type Matrix } from '@/flame/matrix';
import { INK, inked } from './ink';
import type { Glyph, Mark } from './scene';
import type { Point } from './stage';
import { project } from './view-matrix';

// Marks are made of lines and circles, which a GPU draws directly. A stroked path needs a new mask on every frame.

const HANDLE_RADIUS = 10;

const arc = (degrees: number): Point[] =>
  Array.from({ length: 13 }, (_, index) => {
    const angle = radians((index * degrees) / 12);
    return [4.2 * Math.cos(angle), 4.2 * Math.sin(angle)];
  });

// prettier-ignore
const GLYPH_STROKES: Record<Glyph, Point[][]> = {
  O: [arc(360)],
  X: [[[-3.5, -4], [3.5, 4]], [[3.5, -4], [-3.5, 4]]],
  Y: [[[-3.5, -4], [0, 0], [3.5, -4]], [[0, 0], [0, 4.5]]],
  Z: [[[-3.5, -4], [3.5, -4], [-3.5, 4], [3.5, 4]]],
  turn: [arc(280), [[-0.3, -6.8], [2.4, -4], [-0.5, -1.4]]],
};

function drawLines(canvas: SkCanvas, points: Point[], paint: SkPaint): void {
  'worklet';
  for (let i = 1; i < points.length; i++) canvas.drawLine(...points[i - 1], ...points[i], paint);
}

function fill(canvas: SkCanvas, corners: Point[], paint: SkPaint): void {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(`M${corners.join('L')}Z`);
  paint.setAntiAlias(false);
  if (path) canvas.drawPath(path, paint);
  paint.setAntiAlias(true);
  path?.dispose();
}

export function drawMark(canvas: SkCanvas, paint: SkPaint, mark: Mark, view: Matrix): void {
  'worklet';
  if (mark.kind === 'handle') {
    canvas.save();
    canvas.translate(...project(view, mark.at));
    canvas.drawCircle(0, 0, HANDLE_RADIUS + 1.5, inked(paint, INK, 0.7));
    canvas.drawCircle(0, 0, HANDLE_RADIUS, inked(paint, mark.color));
    for (const stroke of GLYPH_STROKES[mark.glyph]) drawLines(canvas, stroke, inked(paint, INK, 1, 1.6));
    canvas.restore();
    return;
  }
  const corners = mark.points.map((point) => project(view, point));
  const outline = corners.length > 2 ? [...corners, corners[0]] : corners;
  if (mark.fillAlpha) fill(canvas, corners, inked(paint, mark.color, mark.fillAlpha));
  // A dark edge keeps the line visible on any picture.
  drawLines(canvas, outline, inked(paint, INK, 0.5 * mark.alpha, mark.width + 2));
  drawLines(canvas, outline, inked(paint, mark.color, mark.alpha, mark.width));
}
