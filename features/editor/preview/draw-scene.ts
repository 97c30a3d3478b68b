import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Size } from '@/flame/camera';
import type { Matrix } from '@/flame/matrix';
import { drawMark } from './draw-mark';
import { INK, inked, PAPER } from './ink';
import type { Scene, SceneLayer } from './scene';
import type { Rect } from './stage';
import { chain } from './view-matrix';

const CHECK_SIZE = 12;
const OUTSIDE_FRAME = { color: '#161616', alpha: 0.62 };

const SKIA_BLENDS = {
  normal: BlendMode.SrcOver,
  add: BlendMode.Plus,
  screen: BlendMode.Screen,
  multiply: BlendMode.Multiply,
};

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
  paint.setStrokeCap(StrokeCap.Square);
  for (const mark of marks) drawMark(canvas, paint, mark, view);
  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
