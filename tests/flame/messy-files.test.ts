import fc from 'fast-check';
import { bytesToImport, readFractals, readPalettes, writeJson } from '@/flame/formats';
import { Refusal } from '@/flame/refusal';
import { fractalSchema } from '@/flame/schema';
import { artOf, flameText, imported, xform } from '../support/flame-text';

const CLEAN = flameText({ name: 'Étoile &amp; 渦', head: 'center="0.5 -1"' });
const bytes = (text, encoding = 'utf8') => new Uint8Array(Buffer.from(text, encoding));

test.each([
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['one line', CLEAN.replaceAll('\n', '')],
  ['spaces around =', CLEAN.replaceAll('="', ' = " ')],
  ['single quotes', CLEAN.replaceAll('"', "'")],
  ['curly quotes', CLEAN.replace(/"([^"]*)"/g, '“$1”')],
  ['no-break spaces', CLEAN.replace(/(["m]) (?=\w+=)/g, '$1\u00a0')],
  ['capitals', CLEAN.replace(/<\/?\w+|\w+=/g, (word) => word.toUpperCase())],
  ['a declaration and a root', `<?xml version="1.0"?>\n<Flames name="Pack">${CLEAN}</Flames> junk`],
  ['comments', `<!-- ${flameText()} -->${CLEAN.replace('<xform', `<!-- ${xform()} </flame> --><xform`)}`],
  ['chat', `I <3 this! Paste the <flame> tag, it's "easy <!-- :)\n\`\`\`xml\n${CLEAN}\`\`\`\nthanks {"a"} </flame>`],
])('%s makes no difference', (_, text) => {
  for (const input of [text, bytes(text)]) {
    expect(readFractals(input, 'File')).toHaveLength(1);
    const { fractal, report } = imported(input);
    expect([artOf(fractal), report]).toEqual([artOf(imported(CLEAN).fractal), []]);
    expect(fractal.name).toBe('Étoile & 渦');
  }
});

test('a name that is not UTF-8 is reported, and the picture is the same', () => {
  const { fractal, report } = imported(bytes(flameText({ name: 'Étoile' }), 'latin1'));
  expect(report).toEqual([expect.stringContaining('UTF-8')]);
  expect(artOf(fractal).layers).toEqual(artOf(imported(CLEAN).fractal).layers);
});

test('one bad flame does not sink its pack', () => {
  const bad = flameText({ name: 'Bad', body: xform('linear="1"', '1 0 0') });
  const entries = readFractals([CLEAN, bad, CLEAN.slice(0, 300), flameText({ name: '' })].join('\n'), 'Pack');
  expect(entries).toHaveLength(4);
  expect(() => entries[1].read()).toThrow('The flame "Bad" cannot be read: coefs="1 0 0" should be 6 numbers.');
  expect(() => entries[2].read()).toThrow('cut short');
  expect(entries[3].read().fractal.name).toBe('Pack 4');
});

const json = writeJson(imported(CLEAN).fractal);
test.each(
  [
    [' \n', 'empty'],
    ['Dear diary', 'No flame was found'],
    [bytes(CLEAN, 'utf16le'), 'not UTF-8'],
    ['PK\x03\x04', 'zip'],
    ['a {\ngradient:\n index=0 color=0 }', 'palettes'],
    [CLEAN.slice(0, -200), 'cut short'],
    [CLEAN.replace(/.{6}\n<\/palette>/, '</palette>'), 'palette is cut short'],
    [CLEAN.replace('0.5 -1', '0,5 -1'), 'center="0,5 -1" should be 2 numbers, with a point for decimals'],
    [CLEAN.replace('scale="40"', 'scale="NAN"'), 'scale="NAN" should be a number'],
    [CLEAN.replace('scale="40"', 'scale="0"'), 'above 0'],
    [flameText({ body: xform().repeat(30_000) }), 'over 100000 elements'],
    [flameText({ body: '' }), 'no transforms'],
    [CLEAN.replaceAll('weight="1"', ''), 'no transform has a weight'],
    ['{"name": "my-package"}', 'not a fractal'],
    [json.slice(0, -100), 'cut short'],
    [json.replace('"version": 1', '"version": 2'), 'newer version'],
    [json.replace('"gamma": 4', '"gamma": 40'), 'render.gamma'],
    [new Uint8Array(50 * 2 ** 20 + 1), 'over 50 MB'],
  ].map(([input, cause]) => ({ input, cause })),
)('a refusal names its cause: $cause', ({ input, cause }) => {
  expect(() => imported(input)).toThrow(Refusal);
  expect(() => imported(input)).toThrow(cause);
});

test('a file over 50 MB is refused from its size', async () => {
  const read = jest.fn(async (start, end) => new Uint8Array(end - start));
  await expect(bytesToImport({ size: 2 ** 32, read })).rejects.toThrow('over 50 MB');
  expect(read.mock.calls).toEqual([[0, 8]]);
});

test('whatever is done to a file, it gives a valid fractal or a refusal', () => {
  const rich = flameText({
    head: 'version="JWildfire" cam_persp="0.2" cam_dist="4" cam_yaw="1" zoom="1" soloxform="0" background="0 0 0"',
    body: `<layer weight="1">${xform('julian="1" julian_power="2" log="1" log_base="3" pre_zscale="2" what="2" chaos="1 0" opacity="1" symmetry="0" yzCoefs="1 0 0 2 0 0" post="1 0 0 1 0 1"')}<symmetry kind="3"/><finalxform disc="1"/><finalxform var1="2"/>`,
    palette: '<color index="1" rgb="1 2 3"/>',
  });
  const piece = fc.constantFrom(
    '',
    '0',
    '-1',
    '1e308',
    '-1e308',
    '1e-320',
    '2.5',
    '"',
    '<',
    '>',
    '/',
    '=',
    ' ',
    '#1#',
    '__proto__',
    'constructor',
    '<layer>',
    '</flame>',
    '<!--',
    '\ud800',
    '{',
    '}',
  );
  const changes = fc.array(fc.tuple(fc.nat(), piece), { minLength: 1, maxLength: 4 });
  const changed = (text, list) => {
    const tokens = text.match(/[\w.#-]+|[^]/g);
    for (const [place, replacement] of list) tokens[place % tokens.length] = replacement;
    return tokens.join('');
  };
  const refusedOr = (check) => {
    try {
      check();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  };
  const gradient = 'a {\ngradient:\n title="a" index=0 color=255 index=200 color=65280\n}';
  fc.assert(
    fc.property(changes, (list) => {
      refusedOr(() => expect(fractalSchema.safeParse(imported(changed(rich, list)).fractal).error).toBeUndefined());
      refusedOr(() => expect(readPalettes(changed(gradient, list), 'File')[0].palette.stops.length).toBeGreaterThan(1));
    }),
    { seed: 11, numRuns: Number(process.env.RUNS ?? 1000) },
  );
});
