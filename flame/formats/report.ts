import { clamp, type Range } from '../schema';

/** One line of a report. A clamped value is still there; a dropped or replaced one is lost. */
export interface Note {
  kind: 'dropped' | 'replaced' | 'clamped';
  text: string;
}

const MOST_ITEMS = 40;

/** Text from a file, short enough for a message and on one line. */
export function excerpt(text: string, length = 60): string {
  const line = text.slice(0, length).replace(/[\s\u0000-\u001f]+/g, ' ');
  return text.length > length ? `${line}…` : line;
}

/** Gathers what a conversion changed. Items under the same heading share a line. */
export class Report {
  private readonly lines = new Map<string, { kind: Note['kind']; items: Set<string> }>();

  add(kind: Note['kind'], heading: string, item?: string): void {
    const line = this.lines.get(heading) ?? { kind, items: new Set() };
    if (item !== undefined) line.items.add(excerpt(item));
    this.lines.set(heading, line);
  }

  clamped(label: string, value: number, range: Range): number {
    const kept = clamp(value, range);
    const short = (number: number): number => Number(number.toPrecision(6));
    if (kept !== value)
      this.add('clamped', "Brought into the app's range", `${label} ${short(value)} → ${short(kept)}`);
    return kept;
  }

  notes(): Note[] {
    return [...this.lines].map(([heading, { kind, items }]) => {
      const more = items.size > MOST_ITEMS ? ` and ${items.size - MOST_ITEMS} more` : '';
      const list = items.size > 0 ? `: ${[...items].slice(0, MOST_ITEMS).join(', ')}${more}` : '';
      return { kind, text: `${heading}${list}.` };
    });
  }
}
