import { toI420 } from '@/engine/video/yuv';
import { frameAt } from '@/flame/animation';
import { interpolate } from '@/flame/interpolation';
import { engineForTests, never } from '../support/engine';
import { pictureError } from '../support/flam3';
import { smallAnimation, swirlingFractal } from '../support/video';

const { engine, renderer } = engineForTests();
const SIZE = { width: 48, height: 48 };
const draw = async (frame) => ({
  ...SIZE,
  data: (await renderer.image({ ...SIZE, quality: 150, ...frame }, never)).pixels,
});
const inkOf = ({ data }) => data.reduce((sum, value, index) => sum + (index % 4 < 3 ? value : 0), 0);

test.each([1, 3, 5, 7])(
  'a morph between random fractals %d and the next leaves and arrives without a jump, and is never blank',
  async (seed) => {
    const [from, to] = await Promise.all(
      [seed, seed + 1].map(async (n) => (await engine.call('random', { seed: n })).fractal),
    );
    const shares = [0, 1e-5, 0.25, 0.5, 0.75, 1 - 1e-5, 1];
    const pictures = await Promise.all(shares.map((t) => draw({ fractal: interpolate(from, to, t) })));
    expect(pictureError(pictures[0], pictures[1].data)).toBeLessThan(0.05);
    expect(pictureError(pictures[6], pictures[5].data)).toBeLessThan(0.05);
    const inks = pictures.map(inkOf);
    expect(Math.min(...inks)).toBeGreaterThan(0.2 * Math.min(inks[0], inks[6]));
  },
);

test('motion blur spreads the same light along the motion', async () => {
  const loop = { turns: {}, paletteTurns: 0, cameraTurns: 4 };
  const frame = frameAt(smallAnimation(swirlingFractal(), 1, { loop, motionBlur: 1 }), 5);
  const [sharp, blurred] = await Promise.all([draw({ fractal: frame.fractal }), draw(frame)]);
  const lit = ({ data }) => data.filter((value, index) => index % 4 === 0 && value > 40).length;
  expect(lit(blurred)).toBeGreaterThan(1.3 * lit(sharp));
});

test.each([
  ['white', [255, 255, 255], [235, 128, 128]],
  ['black', [0, 0, 0], [16, 128, 128]],
  ['red', [255, 0, 0], [63, 102, 240]],
  ['green', [0, 255, 0], [173, 42, 26]],
  ['blue', [0, 0, 255], [32, 240, 118]],
])("%s has BT.709's colour-bar values", (_, rgb, [y, u, v]) => {
  const planes = new Uint8Array(6);
  toI420({ width: 2, height: 2, pixels: Uint8Array.from({ length: 16 }, (_, i) => rgb[i % 4] ?? 255) }, planes);
  expect([...planes]).toEqual([y, y, y, y, u, v]);
});
