import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { pngChunk } from '@/engine/png/chunk';
import { blankFractal, newLayer, newTransform, newVariation } from '@/flame/defaults';
import { addSubFlame } from '@/flame/edits';
import { documentChunk, readFractals, writeFlame, writeJson } from '@/flame/formats';
import { embedSubFlames } from '@/flame/sub-flames';
import { FLAM3_VARIATIONS } from '@/flame/variations';
import { artOf, flameText, imported, xform } from '../support/flame-text';

const withoutComment = (text) => text.replace(/<!--[^]*?-->/, '');
const lines = ({ report }) => report.map(({ text }) => text);

function composite() {
  const source = { ...blankFractal(), name: 'Source', thumbnailUri: 'cache/a.png' };
  const outer = addSubFlame({ ...blankFractal(), name: 'Outer' }, source);
  outer.layers[1].subFlameRef.matrix = [2, 0, 1, 0, 2, 0];
  outer.layers[1].blend = 'screen';
  return embedSubFlames(outer, () => source);
}

test('import, export and import again changes nothing, through the XML alone', () => {
  const number = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  const list = (length, min, max) =>
    fc.array(number(min, max), { minLength: length, maxLength: length }).map((values) => values.join(' '));
  const transform = fc
    .tuple(
      fc.uniqueArray(fc.constantFrom(...FLAM3_VARIATIONS), { minLength: 1, maxLength: 4 }),
      number(-2, 2),
      list(6, -2, 2),
      list(3, 0, 3),
      number(0, 1),
      number(-1, 1),
    )
    .map(([names, amount, coefs, chaos, unit, symmetry]) =>
      xform(
        `${names.map((name) => `${name}="${amount}"`).join(' ')} post="${coefs}" chaos="${chaos}" opacity="${unit}" symmetry="${symmetry}"`,
        coefs,
      ),
    );
  const head = fc
    .tuple(number(-3, 3), number(-180, 180), list(3, 0, 1), fc.constantFrom(0, 0.7), number(0, 1))
    .map(
      ([zoom, rotate, background, tilt, persp]) =>
        `zoom="${zoom}" rotate="${rotate}" background="${background}" cam_pitch="${tilt}" cam_yaw="${-tilt}" cam_persp="${tilt && persp}"`,
    );
  fc.assert(
    fc.property(head, fc.array(transform, { minLength: 1, maxLength: 4 }), (attributes, transforms) => {
      const { fractal } = imported(flameText({ head: attributes, body: transforms.join('') }));
      const again = imported(withoutComment(writeFlame(fractal).text));
      expect([artOf(again.fractal), again.report]).toEqual([artOf(fractal), []]);
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('a plain flame is written as plain XML, with nothing to report', () => {
  const written = writeFlame(imported(flameText()).fractal);
  expect([written.text.includes('<!--'), written.report]).toEqual([false, []]);
});

test('layers become flames for other programs, and come back whole here', () => {
  const fractal = composite();
  const written = writeFlame(fractal);
  expect(lines(written)).toEqual([expect.stringContaining('blend mode'), expect.stringContaining('each of the 2')]);
  const asOthersSeeIt = readFractals(withoutComment(written.text), 'File').map((entry) => entry.read().fractal);
  expect(asOthersSeeIt.map(({ layers }) => layers[0].finalTransform?.affine)).toEqual([
    undefined,
    [1, 0, 0.5, 0, 1, 0],
  ]);
  expect(asOthersSeeIt.map(({ camera }) => camera.scale)).toEqual([0.35, 0.7]);

  const retyped = `Look!\n${written.text.replaceAll('\n', '\r\n  ').replace(/<(flame|xform) /g, '<!-- nice -->$&')}${flameText()}`;
  expect(readFractals(retyped, 'File')).toHaveLength(2);
  expect(artOf(imported(retyped).fractal)).toEqual(artOf(fractal));
});

test('an edit to exported text wins over the document that it carries', () => {
  const { fractal, report } = imported(writeFlame(composite()).text.replace('gamma="4"', 'gamma="2"'));
  expect([fractal.render.gamma, report]).toEqual([2, [expect.stringContaining('edited after')]]);
});

test('the export says what flam3 will miss', () => {
  const variations = [
    newVariation('linear'),
    newVariation('linear3D'),
    newVariation('hexes'),
    newVariation('disc'),
    newVariation('disc'),
  ];
  const blank = blankFractal();
  const layers = [
    newLayer('2D', { transforms: [newTransform('2D', { variations })] }),
    newLayer('2D', { name: 'Spare', visible: false }),
  ];
  const written = writeFlame({ ...blank, layers, render: { ...blank.render, background: 'transparent' } });
  expect(written.text).toContain(' linear="2" ');
  expect(lines(written)).toEqual(
    [/Hidden.*Spare/, /transparent/, /flam3 skips.*hexes/, /a second disc/].map((line) => expect.stringMatching(line)),
  );
});

function pngWith(...chunks) {
  const plain = PNG.sync.write(new PNG({ width: 4, height: 4 }));
  const afterHeader = 33;
  return Buffer.concat([
    plain.subarray(0, afterHeader),
    ...chunks.map(({ type, data }) => pngChunk(type, data)),
    plain.subarray(afterHeader),
  ]);
}

test.each(['"/><flame a="', "<b>&amp; 'é' 渦 🌀 “q”", 'two\nlines --> ]]>'])('the name %j stays text', (name) => {
  const fractal = { ...blankFractal(), name };
  const files = [
    withoutComment(writeFlame(fractal).text),
    writeFlame(fractal).text,
    writeJson(fractal),
    pngWith(documentChunk(fractal)),
  ];
  expect(files.map((file) => imported(file).fractal.name)).toEqual([name, name, name, name]);
});

test("JSON and PNG hold the sub-flames, and none of this device's paths", () => {
  const fractal = composite();
  const png = pngWith(documentChunk(fractal));
  expect(PNG.sync.read(png).width).toBe(4);
  expect(writeJson(fractal)).not.toContain('cache/');
  for (const file of [writeJson(fractal), `Here:\n${writeJson(fractal)}\nEnjoy`, png]) {
    expect(artOf(imported(file).fractal)).toEqual(artOf(fractal));
  }
});

test('a PNG from flam3 gives its flame', () => {
  const data = Buffer.concat([Buffer.from('flam3_genome\0\0'), deflateSync(Buffer.from(flameText()))]);
  expect(imported(pngWith({ type: 'zTXt', data })).transforms).toHaveLength(3);
});

test('a PNG says whether its fractal is missing, cut short, damaged or too large', () => {
  const png = pngWith(documentChunk(blankFractal()));
  expect(() => imported(pngWith())).toThrow('holds no fractal');
  expect(() => imported(png.subarray(0, 200))).toThrow('cut short');
  expect(() => imported(png.map((byte, at) => (at === 200 ? ~byte : byte)))).toThrow('damaged');
  const huge = Buffer.concat([Buffer.from('flam3_genome\0\0'), deflateSync(Buffer.alloc(51 * 2 ** 20, 32))]);
  expect(() => imported(pngWith({ type: 'zTXt', data: huge }))).toThrow('over 50 MB');
});
