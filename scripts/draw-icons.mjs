// Draws assets/icon.png and assets/mark.png: five spirals, each fringed with smaller copies of itself.
import { writeFileSync } from 'node:fs';
import CanvasKitInit from 'canvaskit-wasm';

const SIZE = 1024;
const ARMS = 5;
const STOPS = [
  [255, 214, 107],
  [255, 90, 74],
  [176, 63, 232],
  [47, 107, 255],
];

const skia = await CanvasKitInit();

function colorAt(share) {
  const position = Math.min(0.999, share) * (STOPS.length - 1);
  const [from, to] = STOPS.slice(Math.floor(position));
  return skia.Color(...from.map((channel, i) => channel + (to[i] - channel) * (position % 1)));
}

/** A bead, and smaller copies of the whole arm curling away from it. */
function drawArm(canvas, paint, scale, shade, depth) {
  canvas.save();
  for (let step = 0; scale * 0.84 ** step > 0.012; step++) {
    const share = shade + step * 0.07;
    paint.setColor(colorAt(share));
    canvas.drawCircle(0, 0, 0.1, paint);
    if (depth > 0 && step > 0) {
      canvas.save();
      canvas.rotate(-62, 0, 0);
      canvas.translate(0.165, 0);
      canvas.scale(0.36, 0.36);
      drawArm(canvas, paint, scale * 0.84 ** step * 0.36, share + 0.12, depth - 1);
      canvas.restore();
    }
    canvas.translate(0.205, 0);
    canvas.rotate(27, 0, 0);
    canvas.scale(0.84, 0.84);
  }
  canvas.restore();
}

function draw(file, radius, background) {
  const surface = skia.MakeSurface(SIZE, SIZE);
  const canvas = surface.getCanvas();
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  canvas.clear(background);
  canvas.translate(SIZE / 2, SIZE / 2);
  canvas.scale(SIZE * radius, SIZE * radius);
  for (let arm = 0; arm < ARMS; arm++) {
    canvas.rotate(360 / ARMS, 0, 0);
    canvas.save();
    canvas.translate(0.19, 0);
    drawArm(canvas, paint, 1, 0, 2);
    canvas.restore();
  }
  writeFileSync(new URL(`../assets/${file}`, import.meta.url), surface.makeImageSnapshot().encodeToBytes());
}

draw('icon.png', 0.47, skia.Color(18, 18, 18));
// Android masks all but the middle two thirds.
draw('mark.png', 0.34, skia.TRANSPARENT);
