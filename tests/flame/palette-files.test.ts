import { colorAt } from '@/flame/edits';
import { readPalettes } from '@/flame/formats';

const GRADIENTS = `Dusk {
gradient:
 title="Dusk {warm}" smooth=no
 index=100 color=255 ; red is the low byte
 index=-100 color=16711680
opacity:
 smooth=no index=0 opacity=255
}

Moss and stone {
gradient:
 smooth=yes index=0 color=65280
opacity:
 index=0 opacity=128
}`;

test.each([GRADIENTS, `\ufeff${GRADIENTS.replaceAll('\n', '\r\n').replaceAll('=', ' = ')}`])(
  'a gradient is a loop of 400 places',
  (text) => {
    const [dusk, moss] = readPalettes(Buffer.from(text), 'File');
    expect([dusk.name, dusk.report]).toEqual(['Dusk {warm}', []]);
    expect([0, 0.25, 0.75, 1].map((pos) => colorAt(dusk.palette, pos))).toEqual([
      '#800080ff',
      '#ff0000ff',
      '#0000ffff',
      '#800080ff',
    ]);
    expect([moss.name, colorAt(moss.palette, 0.6)]).toEqual(['Moss and stone', '#00ff00ff']);
    expect(moss.report.map(({ kind }) => kind)).toEqual(['dropped', 'replaced']);
  },
);

test('a gradient with more stops than a palette holds is resampled, and says so', () => {
  const stops = Array.from({ length: 400 }, (_, index) => `index=${index} color=${index >> 1}`).join('\n');
  const [{ palette, report }] = readPalettes(`a {\ngradient:\n${stops}\n}`, 'File');
  expect([palette.stops.length, colorAt(palette, 0.5)]).toEqual([256, '#640000ff']);
  expect(report).toEqual([{ kind: 'clamped', text: 'A palette of 400 colours was resampled to 256.' }]);
});

test('a colour map has a colour on each line, and comments after it', () => {
  const [{ name, palette }] = readPalettes('; my map\n  0 0 0  the first, 1 of 2\r\n\n255\t128 4\n', 'Embers');
  expect([name, palette.stops]).toEqual([
    'Embers',
    [
      { pos: 0, rgba: '#000000ff' },
      { pos: 0.5, rgba: '#ff8004ff' },
    ],
  ]);
});

test.each([
  ['0 0 0\n1 2 300', 'Line 2'],
  ['0 0 0\n1 2', 'Line 2'],
  [GRADIENTS.slice(0, 80), 'cut short'],
  ['a {\ngradient:\n}', 'no colours'],
  ['0 0 0\nO 2 3', 'Line 2'],
  ['a {\ngradient:\n index=0 color=0 index=5 color=#ff0000\n}', 'bad stop: index=5'],
  ['hello', 'No palette was found'],
])('%j is refused', (text, cause) => {
  expect(() => readPalettes(text, 'File')).toThrow(cause);
});
