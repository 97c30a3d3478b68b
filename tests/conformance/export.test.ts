import { parseColor } from '@/flame/color';
import { newTransform, newVariation } from '@/flame/defaults';
import { writeFlame } from '@/flame/formats';
import { engineForTests, never, withRender } from '../support/engine';
import { flam3Picture, pictureError } from '../support/flam3';
import { fractalOf, swirlLayer } from '../support/flames';

const MOST_ERROR = 0.035;
const { renderer } = engineForTests();

const withFirst = (fields) => {
  const layer = swirlLayer();
  return { ...layer, transforms: layer.transforms.with(0, { ...layer.transforms[0], ...fields }) };
};
const finalTransform = newTransform('2D', { color: 1, colorSpeed: 0.3, variations: [newVariation('julian', 0.8)] });
const placement = [0.8, -0.3, 0.2, 0.3, 0.8, -0.1];
const stops = ['#ff400040', '#20c0ffff'].map((rgba, pos) => ({ pos, rgba }));

test.concurrent.each(
  Object.entries({
    'the defaults': fractalOf([swirlLayer()]),
    'opacity, xaos and a post affine': fractalOf([withFirst({ opacity: 0.3, xaos: [0.5, 0, 2], post: placement })]),
    'pre_blur and linear3D': fractalOf([
      withFirst({ variations: [newVariation('pre_blur', 0.3), newVariation('linear3D')] }),
    ]),
    'waves without an offset': fractalOf([
      withFirst({ affine: [0.6, 0.3, 0, -0.3, 0.4, 0], variations: [newVariation('waves')] }),
    ]),
    'a placed layer': fractalOf([swirlLayer({ placement })]),
    'a placed layer with a final transform': fractalOf([swirlLayer({ placement, finalTransform })]),
    'a palette with alpha': fractalOf([swirlLayer({ palette: { mode: 'smooth', stops } })]),
    'a turned camera over a colour': withRender(
      fractalOf([swirlLayer()], { camera: { ...fractalOf([]).camera, rotate: 40, centerX: 0.2 } }),
      { background: '#203050', vibrancy: 0.5, supersample: 2 },
    ),
    'a name that needs escaping': fractalOf([swirlLayer()], { name: '"a" <b> & é\x01 -->' }),
  }),
)('flam3 renders an export alike: %s', async (_, source) => {
  const fractal = withRender(source, { width: 96, height: 64, quality: 500 });
  const { text, report } = writeFlame(fractal);
  const [theirs, ours] = await Promise.all([flam3Picture(text), renderer.image({ fractal, ...fractal.render }, never)]);
  expect(report).toEqual([]);
  expect(pictureError(theirs, ours.pixels, parseColor(fractal.render.background))).toBeLessThan(MOST_ERROR);
});
