import { formatColor, samplePalette } from '../color';
import { Refusal } from '../refusal';
import type { Palette } from '../schema';
import { evenStops, fittedPalette, MOST_COLORS, stopAt } from './palette-stops';
import { excerpt, Report, type Note } from './report';
import { fittedName, textOf, unrecognized } from './text';

export interface ImportedPalette {
  name: string;
  palette: Palette;
  report: Note[];
}

const MOST_PALETTES = 5000;
/** An Ultra Fractal gradient is a loop of this many places. */
const PLACES = 400;

/** The palettes in an Ultra Fractal gradient file (.ugr, .gradient) or a Fractint colour map (.map). */
export function readPalettes(input: Uint8Array | string, fallbackName: string): ImportedPalette[] {
  const text = textOf(input);
  const sections = text.split(/\bgradient:/i, MOST_PALETTES + 2);
  if (sections.length === 1) return [readColorMap(text, fallbackName)];
  if (sections.length > MOST_PALETTES + 1) throw new Refusal(`It holds over ${MOST_PALETTES} palettes.`);
  return sections.slice(1).map((section, index) => {
    // The entry's own name stands before the brace that opens it.
    const entryName = /([^\r\n{}]*)\{\s*$/.exec(sections[index].slice(-300))?.[1];
    return readGradient(section, entryName?.trim() || fallbackName);
  });
}

function readGradient(section: string, entryName: string): ImportedPalette {
  const report = new Report();
  const title = /\btitle\s*=\s*"([^"\n]*)"/i;
  const name = fittedName(title.exec(section)?.[1], entryName, report);
  const [body, ...afterBrace] = section.replace(title, '').replace(/;.*/g, '').split('}', 2);
  if (afterBrace.length === 0) throw new Refusal(`The gradient "${excerpt(name)}" is cut short.`);
  const [colors, opacities = ''] = body.split(/\bopacity:/i, 2);

  const byPlace = new Map<number, number>();
  for (const stop of colors.split(/\bindex\s*=\s*/i).slice(1)) {
    const [, index, color] = /^(-?\d{1,9})\s+color\s*=\s*(-?\d{1,10})(?!\S)/i.exec(stop) ?? [];
    if (!color) throw new Refusal(`The gradient "${excerpt(name)}" has a bad stop: index=${excerpt(stop.trim(), 30)}`);
    byPlace.set(((Number(index) % PLACES) + PLACES) % PLACES, Number(color));
  }
  if (byPlace.size === 0) throw new Refusal(`The gradient "${excerpt(name)}" has no colours.`);
  if (/\bopacity\s*=\s*(?!255)\d/i.test(opacities)) report.add('dropped', "The gradient's opacity was left out");
  if (/\bsmooth\s*=\s*yes/i.test(colors)) report.add('replaced', 'Curved blends between colours became straight');

  const stops = [...byPlace]
    .sort(([a], [b]) => a - b)
    .map(([place, color]) => stopAt(place / PLACES, [color & 255, (color >> 8) & 255, (color >> 16) & 255]));
  const palette = fittedPalette({ mode: 'smooth', stops: unrolled(stops) }, report);
  return { name, palette, report: report.notes() };
}

/** Cuts the loop open: both ends get the colour that lies between its last stop and its first. */
function unrolled(stops: Palette['stops']): Palette['stops'] {
  const last = stops[stops.length - 1];
  const [seam] = samplePalette({ mode: 'smooth', stops: [{ ...last, pos: last.pos - 1 }, stops[0]] }, [0]);
  const rgba = formatColor(seam);
  const reachesEnd = last.pos === (PLACES - 1) / PLACES;
  return [...(stops[0].pos > 0 ? [{ pos: 0, rgba }] : []), ...stops, ...(reachesEnd ? [] : [{ pos: 1, rgba }])];
}

/** Skipping one would shift every colour after it. Words above the first colour are a title. */
function isBrokenColor(line: string, followsColors: boolean): boolean {
  if (/^\s*([;#/\x1a]|$)/.test(line)) return false;
  return followsColors || /\d\s+\d{1,3}\s+\d/.test(line);
}

/** One colour a line, as red, green and blue. The rest of a line is a comment. */
function readColorMap(text: string, name: string): ImportedPalette {
  const lines = text.trimEnd().split(/\r\n?|\n/, MOST_COLORS + 1);
  if (lines.length > MOST_COLORS) throw new Refusal(`It has over ${MOST_COLORS} lines, too many for a colour map.`);
  const colors: number[][] = [];
  for (const [index, line] of lines.entries()) {
    const color = /^\s*(\d+)[\s,]+(\d+)[\s,]+(\d+)(?![\d.])/.exec(line)?.slice(1).map(Number);
    if (color?.every((channel) => channel <= 255)) colors.push(color);
    else if (color || isBrokenColor(line, colors.length > 0)) {
      throw new Refusal(`Line ${index + 1} needs three whole numbers from 0 to 255, not "${excerpt(line.trim())}".`);
    }
  }
  if (colors.length === 0)
    throw unrecognized(text, 'No palette was found. The app reads .ugr, .gradient and .map files.');
  const report = new Report();
  const palette = fittedPalette({ mode: 'smooth', stops: evenStops(colors) }, report);
  return { name: fittedName(name, '', report), palette, report: report.notes() };
}
