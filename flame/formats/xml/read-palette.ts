import { DEFAULT_PALETTE } from '../../defaults';
import { Refusal } from '../../refusal';
import type { Palette } from '../../schema';
import { evenStops, fittedPalette, MOST_COLORS, PALETTE_ENTRIES, stopAt } from '../palette-stops';
import type { Report } from '../report';
import type { Element } from './elements';

/** `<palette>` holds RGB or RGBA in hex. The older `<colors>` puts an unused byte before each RGB. */
function hexColors({ name, attributes, text }: Element): number[][] {
  const digits = (name === 'colors' ? (attributes.text('data') ?? '') : text).replace(/\s/g, '');
  const width = name === 'colors' || attributes.text('format')?.toUpperCase() === 'RGBA' ? 8 : 6;
  if (/[^0-9a-f]/i.test(digits)) throw new Refusal('its palette holds characters that are not hex digits.');
  const count = attributes.number('count') ?? 0;
  if (digits.length % width !== 0 || (digits.length > 0 && digits.length < count * width)) {
    throw new Refusal('its palette is cut short.');
  }
  if (digits.length > MOST_COLORS * width) throw new Refusal(`its palette has over ${MOST_COLORS} colours.`);
  return Array.from({ length: digits.length / width }, (_, index) => {
    const bytes = digits.slice(index * width, (index + 1) * width).match(/../g) ?? [];
    return bytes.slice(name === 'colors' ? 1 : 0).map((pair) => parseInt(pair, 16));
  });
}

function listedStops(elements: Element[], report: Report): Palette['stops'] {
  const colors = new Map<number, number[]>();
  for (const { attributes } of elements.filter(({ name }) => name === 'color')) {
    const index = attributes.number('index') ?? -1;
    const color = attributes.numbers('rgba', 4) ?? attributes.numbers('rgb', 3);
    if (!color || !Number.isInteger(index) || index < 0 || index >= PALETTE_ENTRIES) {
      throw new Refusal(`each <color> needs an index from 0 to ${PALETTE_ENTRIES - 1} and an rgb value.`);
    }
    colors.set(
      index,
      color.map((channel) => report.clamped('palette channel', channel, { min: 0, max: 255 })),
    );
  }
  if (colors.size > 0 && colors.size < PALETTE_ENTRIES) {
    report.add(
      'replaced',
      `The palette lists ${colors.size} of ${PALETTE_ENTRIES} colours, which were spread over the gaps`,
    );
  }
  return [...colors].sort(([a], [b]) => a - b).map(([index, color]) => stopAt(index / PALETTE_ENTRIES, color));
}

/** `libraryNumber` names one of flam3's own palettes, which the app does not have. */
export function readPalette(
  elements: Element[],
  mode: Palette['mode'],
  libraryNumber: string | undefined,
  report: Report,
): Palette {
  const block = elements.find(({ name }) => name === 'palette' || name === 'colors');
  const listed = listedStops(elements, report);
  const stops = listed.length > 0 || !block ? listed : evenStops(hexColors(block));
  if (stops.length > 0) return fittedPalette({ mode, stops }, report);
  const number = libraryNumber ?? block?.attributes.text('index0');
  if (number)
    report.add('replaced', "The app's default palette stands in for one from flam3's library", `number ${number}`);
  else report.add('replaced', "The flame has no palette, so it got the app's default");
  return DEFAULT_PALETTE;
}
