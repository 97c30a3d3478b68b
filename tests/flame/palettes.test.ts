import fc from 'fast-check';
import { parseColor } from '@/flame/color';
import { paletteNamed, PALETTES, randomPalette } from '@/flame/palettes';
import { oklchColor } from '@/flame/palettes/oklch';
import { paletteSchema } from '@/flame/schema';
import { seededRandom } from '@/flame/seeded-random';

test('there are at least 60 named palettes, all valid and different', () => {
  expect(PALETTES.length).toBeGreaterThanOrEqual(60);
  for (const { palette } of PALETTES) expect(paletteSchema.parse(palette)).toEqual(palette);
  expect(new Set(PALETTES.map(({ palette }) => JSON.stringify(palette))).size).toBe(PALETTES.length);
});

test('a palette is found by its name in any case, and an unknown name is refused', () => {
  expect(paletteNamed('molten gold').stops[0]).toEqual({ pos: 0, rgba: '#7a3d06ff' });
  expect(() => paletteNamed('Tartan')).toThrow('There is no palette called "Tartan".');
});

test('Oklch gives the sRGB colours whose coordinates CSS Color 4 lists', () => {
  expect(oklchColor(0.62796, 1, 29.234)).toMatch(/^#f[ef]0[0-4]0[0-4]$/);
  expect(oklchColor(0.59987, 0, 0)).toBe('#808080');
});

test('a random palette is valid, follows its seed, and has both a highlight and a strong colour', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const palette = randomPalette(seededRandom(seed));
      expect(paletteSchema.parse(palette)).toEqual(randomPalette(seededRandom(seed)));
      const colors = palette.stops.map(({ rgba }) => parseColor(rgba).slice(0, 3));
      expect(colors.some((rgb) => Math.min(...rgb) > 190)).toBe(true);
      expect(colors.some((rgb) => Math.max(...rgb) - Math.min(...rgb) > 120)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});
