import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Size } from '@/flame/camera';
import type { Matrix } from '@/flame/matrix';
import type { Glyph, Mark, Scene, SceneLayer } from './scene';
import type { Point, Rect } from './stage';
import { chain, project } from './view-matrix';

// These run on the UI thread. The preview shows art, so its inks are the same in both themes.
const INK = '#000000';
const PAPER = '#ffffff';
const CHECK_SIZE = 12;
const OUTSIDE_FRAME = { color: '#161616', alpha: 0.62 };
const HANDLE_RADIUS = 10;

const SKIA_BLENDS = {
  normal: BlendMode.SrcOver,
  add: BlendMode.Plus,
  screen: BlendMode.Screen,
  multiply: BlendMode.Multiply,
};

const GLYPH_PATHS: Record<Glyph, string> = {
  O: 'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  X: 'M-3.5-4L3.5 4M3.5-4L-3.5 4',
  Y: 'M-3.5-4L0 0L3.5-4M0 0V4.5',
  Z: 'M-3.5-4H3.5L-3.5 4H3.5',
  turn: 'M4.3 1.5A4.5 4.5 0 1 1 4-2M4.6-5.4V-1.6H0.8',
};

/** Sets up the one paint that a drawing shares. Without a width it fills. */
function inked(paint: SkPaint, color: string, alpha = 1, width = 0): SkPaint {
  'worklet';
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(alpha);
  paint.setStyle(width > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(width);
  return paint;
}

function drawSvgPath(canvas: SkCanvas, svg: string, paint: SkPaint): void {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(svg);
  if (path) canvas.drawPath(path, paint);
  path?.dispose();
}

function drawLayers(canvas: SkCanvas, paint: SkPaint, layers: SceneLayer[], view: Matrix): void {
  'worklet';
  paint.setAntiAlias(false);
  for (const { image, pixelsToPlane, opacity, blend } of layers) {
    canvas.save();
    canvas.concat([...chain(view, pixelsToPlane), 0, 0, 1]);
    paint.setBlendMode(SKIA_BLENDS[blend]);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, inked(paint, INK, opacity));
    canvas.restore();
  }
}

/** Shows through wherever an export would be transparent. */
function drawChecks(canvas: SkCanvas, paint: SkPaint, frame: Rect): void {
  'worklet';
  const dashes = Skia.PathEffect.MakeDash([CHECK_SIZE, CHECK_SIZE]);
  canvas.save();
  canvas.clipRect(frame, ClipOp.Intersect, false);
  paint.setBlendMode(BlendMode.DstOver);
  inked(paint, PAPER, 0.1, CHECK_SIZE).setPathEffect(dashes);
  for (let row = 0; row * CHECK_SIZE < frame.height; row++) {
    const y = frame.y + (row + 0.5) * CHECK_SIZE;
    canvas.drawLine(frame.x - (row % 2) * CHECK_SIZE, y, frame.x + frame.width, y, paint);
  }
  paint.setPathEffect(null);
  dashes.dispose();
  canvas.restore();
}

/** As four strips, since a pass over the whole canvas is slow in a browser without a GPU. */
function dimOutside(canvas: SkCanvas, paint: SkPaint, { x, y, width, height }: Rect, viewport: Size): void {
  'worklet';
  inked(paint, OUTSIDE_FRAME.color, OUTSIDE_FRAME.alpha).setAntiAlias(false);
  for (const top of [0, y + height]) canvas.drawRect({ x: 0, y: top, width: viewport.width, height: y }, paint);
  for (const left of [0, x + width]) canvas.drawRect({ x: left, y, width: x, height }, paint);
  canvas.drawRect({ x: x - 0.5, y: y - 0.5, width: width + 1, height: height + 1 }, inked(paint, PAPER, 0.22, 1));
  paint.setAntiAlias(true);
}

function drawMark(canvas: SkCanvas, paint: SkPaint, mark: Mark, view: Matrix): void {
  'worklet';
  if (mark.kind === 'handle') {
    const [x, y] = project(view, mark.at);
    canvas.save();
    canvas.translate(x, y);
    canvas.drawCircle(0, 0, HANDLE_RADIUS + 1.5, inked(paint, INK, 0.7));
    canvas.drawCircle(0, 0, HANDLE_RADIUS, inked(paint, mark.color));
    drawSvgPath(canvas, GLYPH_PATHS[mark.glyph], inked(paint, INK, 1, 1.7));
    canvas.restore();
    return;
  }
  const svg = `M${mark.points.map((point: Point) => project(view, point).join(' ')).join('L')}Z`;
  if (mark.fillAlpha) drawSvgPath(canvas, svg, inked(paint, mark.color, mark.fillAlpha));
  // A dark edge keeps the line visible on any picture.
  drawSvgPath(canvas, svg, inked(paint, INK, 0.5 * mark.alpha, mark.width + 2));
  drawSvgPath(canvas, svg, inked(paint, mark.color, mark.alpha, mark.width));
}

/** On transparency: as in an export, the background goes under the blended layers. `view` takes the plane to the screen. */
export function recordScene({ layers, checks, viewport, frame, marks }: Scene, view: Matrix): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const paint = Skia.Paint();
  canvas.clipRect({ x: 0, y: 0, ...viewport }, ClipOp.Intersect, false);
  drawLayers(canvas, paint, layers, view);
  if (checks) drawChecks(canvas, paint, frame);
  paint.setBlendMode(BlendMode.SrcOver);
  dimOutside(canvas, paint, frame, viewport);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const mark of marks) drawMark(canvas, paint, mark, view);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
