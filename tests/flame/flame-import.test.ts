import { spaceToPlane } from '@/flame/camera';
import { multiply } from '@/flame/matrix';
import { flameText, imported, RAMP, RAMP_PALETTE, xform } from '../support/flame-text';

const APOPHYSIS = 'version="Apophysis 7x"';
const FRACTORIUM = 'version="EMBER-WIN-1.0.0.19"';
const JWILDFIRE = 'version="JWildfire V7.30 (27.11.2021)"';

const read = (parts) => imported(flameText(parts));
const first = (attributes, head = '') => read({ head, body: xform(attributes) }).transforms[0];
const staged = ({ variations }) => variations.map(({ stage, name, amount }) => `${stage} ${name} ${amount}`);
const close = (numbers) => numbers.map((value) => expect.closeTo(value, 9));

describe('as flam3 reads it', () => {
  test("what is left out has flam3's defaults", () => {
    const { fractal, transforms, report } = read({ body: xform() + xform('julian="1"') });
    expect(report).toEqual([]);
    expect(fractal).toMatchObject({ name: 'Gasket', dimension: '2D', palette: { mode: 'stepped' } });
    expect(fractal.render).toMatchObject({ width: 200, height: 100, highlightPower: -1, densityRadius: 9, gamma: 4 });
    expect(transforms).toMatchObject([
      { color: 0, colorSpeed: 0.5, opacity: 1, rotates: true },
      { color: 1, variations: [{ name: 'julian', params: { power: 1, dist: 1 } }] },
    ]);
  });

  test('coefficients go by columns, and zoom doubles the scale', () => {
    const body = xform('linear="1" post="0 1 -1 0 7 8"', '1 2 3 4 5 6');
    const { fractal, transforms } = read({ head: 'zoom="2" center="1 -2" rotate="30"', body });
    expect(transforms[0]).toMatchObject({ affine: [1, 3, 5, 2, 4, 6], post: [0, -1, 7, 1, 0, 8] });
    expect(fractal.camera).toMatchObject({ scale: 1.6, centerX: 1, centerY: -2, rotate: 30 });
  });

  test('symmetry is a colour speed, and a positive one stops the transform from turning', () => {
    expect(first('symmetry="0.6"')).toMatchObject({ colorSpeed: 0.2, rotates: false });
    expect(first('symmetry="0.6" color_speed="0.25" animate="1"')).toMatchObject({ colorSpeed: 0.25, rotates: true });
  });

  test('opacity is bent, except on a final transform, and plotmode and solo hide', () => {
    expect(first('opacity="0.5"').opacity).toBe(0.1);
    expect(first('plotmode="off"').opacity).toBe(0);
    expect(read({ body: `${xform()}<finalxform linear="1" opacity="0.5"/>` }).finalTransform.opacity).toBe(0.5);
    expect(read({ head: 'soloxform="1"' }).transforms.map(({ opacity }) => opacity)).toEqual([0, 1, 0]);
  });

  test('a short xaos row is filled with ones, and a long one is cut', () => {
    const body = xform('chaos="0 2 "') + xform('chaos="1 1 1 5"') + xform('chaos="3"');
    expect(read({ body }).transforms.map(({ xaos }) => xaos)).toEqual([[0, 2, 1], undefined, [3, 1, 1]]);
  });

  test('a symmetry element adds the transforms that flam3-genome prints for it', () => {
    const { transforms } = read({ body: `${xform()}<symmetry kind="-4"/>` });
    expect(
      transforms.slice(1).map(({ weight, color, colorSpeed, affine }) => [weight, color, colorSpeed, ...affine]),
    ).toEqual([
      [1, 1, 0, -1, 0, 0, 0, 1, 0],
      [1, 0, 0, 0, -1, 0, 1, 0, 0],
      [1, 0.5, 0, -1, 0, 0, 0, -1, 0],
      [1, 1, 0, 0, 1, 0, -1, 0, 0],
    ]);
  });

  test('variations may be given by number', () => {
    expect(staged(first('var1="3"'))).toEqual(['main swirl 1']);
    expect(staged(first('var="0.25 0 0.75"'))).toEqual(['main linear 0.25', 'main spherical 0.75']);
  });

  test.each([
    ['hex', RAMP_PALETTE],
    ['hex with alpha', `<palette count="256" format="RGBA">${RAMP.replace(/.{6}/g, '$&ff')}</palette>`],
    ['colors', `<colors count="256" data="${RAMP.replace(/.{6}/g, '00$&')}"/>`],
    [
      'color elements',
      Array.from({ length: 256 }, (_, i) => `<color index="${i}" rgb="${i} ${255 - i} 64"/>`).join(''),
    ],
  ])('a palette of %s', (_, palette) => {
    const { fractal, report } = read({ palette });
    expect([fractal.palette.stops.length, report]).toEqual([256, []]);
    expect(fractal.palette.stops[64]).toEqual({ pos: 0.25, rgba: '#40bf40ff' });
  });
});

describe('names of variations', () => {
  test.each([
    ['Spherical3D="2"', ['main spherical3D 2']],
    ['bwraps7="1"', ['main bwraps 1']],
    ['pre_gaussian_blur="3" linear="1"', ['pre pre_blur 3', 'main linear 1']],
    ['pre_disc="1" linear="1" post_curl="2"', ['pre disc 1', 'main linear 1', 'post curl 2']],
    ['post_sin="1" post_cos="1" var_order="post_cos post_sin"', ['post cos 1', 'post sin 1']],
    ['pre_blur="1" pre_blur_fx_priority="0" disc="1" disc_fx_priority="1"', ['pre pre_blur 1', 'post disc 1']],
    ['pre_zscale="3"', ['pre zscale 2']],
    ['swirl="0" julian_power="3" linear="1"', ['main linear 1']],
  ])('%s', (attributes, expected) => {
    const { transforms, report } = read({ body: xform(attributes) });
    expect([staged(transforms[0]), report]).toEqual([expected, []]);
  });

  test.each([
    ['mobius="1" Re_A="2"', 'mobius', { re_a: 2, re_d: 0 }],
    ['Mobius="1" Mobius_Re_A="2"', 'mobius', { re_a: 2 }],
    ['oscilloscope="1" oscope_frequency="2"', 'oscilloscope', { frequency: 2 }],
    ['log="1" log_base="2.71828"', 'log', {}],
    ['log="1" log_base="10"', 'log_apo', { base: 10 }],
  ])('parameters of %s', (attributes, name, params) => {
    expect(first(attributes).variations).toMatchObject([{ name, params }]);
  });

  test('a repeated variation keeps its own parameters', () => {
    const { variations } = first('julian="1" julian_power="2" julian#1#="0.5" julian#1#_power="7"');
    expect(variations.map(({ amount, params }) => [amount, params.power])).toEqual([
      [1, 2],
      [0.5, 7],
    ]);
  });
});

describe("each program's meaning", () => {
  test('Apophysis has plain opacity, an angle, and no density estimation unless it is switched on', () => {
    expect(first('opacity="0.5"', APOPHYSIS).opacity).toBe(0.5);
    const { fractal } = read({ head: `${APOPHYSIS} angle="${-Math.PI / 4}" estimator_radius="9"` });
    expect([fractal.camera.rotate, fractal.render.densityRadius]).toEqual([45, 0]);
    expect(read({ head: `${APOPHYSIS} enable_de="1"` }).fractal.render.densityRadius).toBe(9);
  });

  test('flat variations lose z in older Apophysis and in JWildfire, where that shows', () => {
    const tilted = 'cam_pitch="1"';
    expect(staged(first('disc="1"', APOPHYSIS))).toEqual(['main disc 1']);
    expect(staged(first('disc="1"', `${APOPHYSIS} ${tilted}`))).toEqual(['main disc 1', 'post flatten 1']);
    expect(staged(first('disc="1"', `${APOPHYSIS} ${tilted} new_linear="1"`))).toEqual(['main disc 1']);
    expect(staged(first('disc="2" linear3D="1"', `${JWILDFIRE} ${tilted}`))).toContain('main zscale -2');
  });

  test('Fractorium passes the point through a transform that has only pre and post variations', () => {
    expect(staged(first('pre_disc="1"', FRACTORIUM))).toEqual(['pre disc 1', 'main linear 1']);
    expect(staged(first('pre_disc="1"'))).toEqual(['pre disc 1']);
  });

  test.each([0.4, -0.2, 2])('a 3D camera with perspective %d projects as in Apophysis', (persp) => {
    const [yaw, pitch, zpos, x, y, z] = [0.3, 0.7, 0.25, 0.5, -0.2, 0.1];
    const { fractal, placement } = read({
      head: `cam_yaw="${yaw}" cam_pitch="${pitch}" cam_zpos="${zpos}" cam_persp="${persp}"`,
    });
    const { cos, sin } = Math;
    const [across, along] = [cos(yaw) * x + sin(yaw) * y, cos(yaw) * y - sin(yaw) * x];
    const depth = sin(pitch) * along + cos(pitch) * (z - zpos);
    const m = multiply(spaceToPlane(fractal.camera), placement);
    const row = (i) => m[i] * x + m[i + 1] * y + m[i + 2] * z + m[i + 3];
    expect(fractal.dimension).toBe('3D');
    expect([row(0), row(4), row(8)]).toEqual(
      close([across, cos(pitch) * along - sin(pitch) * (z - zpos), 1 - persp * depth]),
    );
  });

  test("JWildfire's other planes make a 3×4 matrix", () => {
    const { fractal, transforms } = read({
      head: JWILDFIRE,
      body: xform('linear3D="1" yzCoefs="0 1 -1 0 0 5"', '2 0 0 3 1 1'),
    });
    expect([fractal.dimension, transforms[0].affine]).toEqual(['3D', [2, 0, 0, 1, 0, 0, -1, 1, 0, 3, 0, 5]]);
  });

  test("JWildfire's finals leave colour alone, and a simple second one joins the first", () => {
    const body = `${xform()}<finalxform weight="0.0" color="1" symmetry="0" disc="1"/><finalxform spherical="2"/>`;
    const { finalTransform, report, fractal } = read({ head: `${JWILDFIRE} cam_zoom="2" bg_transparency="1"`, body });
    expect([finalTransform.colorSpeed, staged(finalTransform), report]).toEqual([
      0,
      ['main disc 1', 'post spherical 2'],
      [],
    ]);
    expect([fractal.camera.scale, fractal.render.background]).toEqual([0.8, 'transparent']);
  });

  test("JWildfire's layers are added, each with its palette", () => {
    const red = '<palette count="2" format="RGB">FF0000FF0000</palette>';
    const { fractal } = imported(`<jwf-flame name="Two" ${JWILDFIRE} size="80 60">
      <layer weight="1.0" visible="1">${xform()}${RAMP_PALETTE}</layer>
      <layer weight="0.4" visible="0" name="Glow">${xform()}${xform()}${red}</layer></jwf-flame>`);
    expect(fractal.layers).toMatchObject([
      { blend: 'add', visible: true, palette: null },
      { blend: 'add', visible: false, opacity: 0.4, name: 'Glow', palette: { stops: [{ rgba: '#ff0000ff' }, {}] } },
    ]);
  });
});

describe('the report', () => {
  const many = (count) => Array.from({ length: count }, () => xform()).join('');
  const thirteen = 'linear sinusoidal spherical swirl horseshoe polar handkerchief heart disc spiral diamond ex julia';
  test.each([
    [{ body: xform('linear="1" synth="2" synth_a="1" post_smartcrop="1"') }, /left out: synth, post_smartcrop\.$/],
    [{ body: xform('waffle="2" waffle_slices="6"') }, /became linear: waffle\.$/],
    [{ body: xform('linear="1" sunvoroni="1" sunvoroni_outline color="0.5"') }, /left out: sunvoroni\.$/],
    [{ body: xform('splits="1" splits_z="2" splits_use3D="0"') }, /Settings .*: splits_z\.$/],
    [{ body: xform(thirteen.replace(/\w+/g, '$&="1"')) }, /holds 12 variations.*: julia\.$/],
    [{ body: many(34) }, /holds 32 transforms.*: 33, 34\.$/],
    [{ body: `${xform()}<xform weight="0" linear="1"/>` }, /weight 0 → 1e-9/],
    [{ body: `${xform()}<finalxform disc="1"/><finalxform disc="1"/>` }, /one final transform.*: 2\.$/],
    [{ body: '<xform weight="1" linear="1"><motion motion_frequency="1"/></xform>' }, /: <motion>\.$/],
    [{ head: 'gamma="9" vibrancy="1.5"' }, /gamma 9 → 5, vibrancy 1.5 → 1\.$/],
    [{ head: 'cam_dof="0.2" cam_roll="0" filter_shape="box" nick="Ada"' }, /: cam_dof, filter_shape\.$/],
    [{ head: 'curves="0 0 1 0.5 0.5 1" red_curve="0 0 0.5 0.7"' }, /: red_curve\.$/],
    [{ palette: '' }, /has no palette/],
    [{ palette: '', head: 'palette="15" hue="0.2"' }, /flam3's library: number 15\.$/],
    [{ palette: `<palette count="512">${RAMP}${RAMP}</palette>` }, /512 colours was resampled/],
    [{ name: 'n'.repeat(300) }, /shortened to 200/],
  ])('line %#', (parts, line) => {
    expect(read(parts).report).toEqual([expect.stringMatching(line)]);
  });

  test('a picture that is too large keeps its shape and its view', () => {
    const { fractal, report } = imported(
      flameText().replace('200 100', '20000 10000').replace('scale="40"', 'scale="4000"'),
    );
    expect([fractal.render.width, fractal.render.height, fractal.camera.scale]).toEqual([8192, 4096, 0.4]);
    expect(report).toEqual(['The size 20000×10000 became 8192×4096.']);
  });
});
