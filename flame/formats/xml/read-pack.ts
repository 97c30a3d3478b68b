import { Refusal } from '../../refusal';
import type { Imported, PackEntry } from '../read-fractals';
import { excerpt, Report } from '../report';
import { fittedName } from '../text';
import { carriedDocument, carriesDocument } from './carried-document';
import { elementsOf } from './elements';
import { readFlame } from './read-flame';
import { findFlames, type FlameSpan } from './spans';

export function readPack(text: string, fallbackName: string): PackEntry[] {
  const spans = findFlames(text);
  const entries: PackEntry[] = [];
  for (let index = 0; index < spans.length;) {
    const span = spans[index];
    const carried = carriesDocument(span) ? carriedDocument(spans, index) : undefined;
    const name = spans.length > 1 ? `${fallbackName} ${entries.length + 1}` : fallbackName;
    entries.push({ read: () => (carried ? { fractal: carried.read(), report: [] } : readSpan(span, name)) });
    index += carried?.count ?? 1;
  }
  return entries;
}

function readSpan(span: FlameSpan, fallbackName: string): Imported {
  const report = new Report();
  const [flame, ...children] = elementsOf(span.xml);
  const name = fittedName(flame.attributes.text('name'), fallbackName, report);
  if (!span.complete) throw new Refusal(`The flame "${excerpt(name)}" is cut short: it has no closing tag.`);
  if (carriesDocument(span)) {
    report.add('dropped', 'The text was edited after this app exported it, so only what .flame can hold was read');
  }
  try {
    return { fractal: readFlame(name, flame.attributes, children, report), report: report.notes() };
  } catch (error) {
    throw error instanceof Refusal
      ? new Refusal(`The flame "${excerpt(name)}" cannot be read: ${error.message}`)
      : error;
  }
}
