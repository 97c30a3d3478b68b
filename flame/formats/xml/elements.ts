import { Parser } from 'htmlparser2';
import { Refusal } from '../../refusal';
import { Attributes } from './attributes';

export interface Element {
  name: string;
  attributes: Attributes;
  text: string;
}

/** An Electric Sheep records its ancestry in nested elements, hundreds deep. */
const MOST_DEPTH = 5000;
/** Elements and attributes together. The largest real flames have a few thousand. */
const MOST_PARTS = 100_000;

/** Undoes what web pages and chat apps do to pasted text. */
function retyped(xml: string): string {
  const spaced = xml.replace(/\u00a0/g, ' ').replace(/[\u200b\ufeff]/g, '');
  return /^<[^=]*=\s*[“”„″]/.test(spaced) ? spaced.replace(/[“”„″]/g, '"') : spaced;
}

/** Every element of one flame, in order, starting with the flame itself. Nesting says nothing that order does not. */
export function elementsOf(xml: string): Element[] {
  const elements: Element[] = [];
  let depth = 0;
  let parts = 0;
  let looseWords = '';
  function countPart(): void {
    if (++parts > MOST_PARTS) throw new Refusal(`A flame in it has over ${MOST_PARTS} elements and attributes.`);
  }
  const current = (): Element => elements[elements.length - 1];
  const handler = {
    onopentagname(name: string): void {
      countPart();
      if (++depth > MOST_DEPTH) throw new Refusal(`The elements of a flame in it nest over ${MOST_DEPTH} deep.`);
      elements.push({ name: name.toLowerCase(), attributes: new Attributes(), text: '' });
      looseWords = '';
    },
    onattribute(name: string, value: string, quote?: string | null): void {
      countPart();
      // JWildfire writes names with spaces, whose first words look like attributes without values.
      if (quote !== undefined) current().attributes.add(looseWords + name, value);
      looseWords = quote === undefined ? `${looseWords}${name} ` : '';
    },
    ontext(text: string): void {
      current().text += text;
    },
    onclosetag(): void {
      depth--;
    },
  };
  new Parser(handler, { xmlMode: true }).end(retyped(xml));
  return elements;
}
