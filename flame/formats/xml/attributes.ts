import { Refusal } from '../../refusal';
import { excerpt } from '../report';

export interface Attribute {
  /** Lower case. A repeat ends in `#n#`. */
  key: string;
  /** As the file spells it. */
  name: string;
  value: string;
}

const REPEAT_MARK = /#\d+#/;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

export function splitRepeatMark(key: string): { base: string; mark: string } {
  return { base: key.replace(REPEAT_MARK, ''), mark: REPEAT_MARK.exec(key)?.[0] ?? '' };
}

/** An element's attributes. Reading one uses it up, so those that are left are the ones that were not understood. */
export class Attributes {
  private readonly unread = new Map<string, Attribute>();

  add(name: string, value: string): void {
    const { base, mark } = splitRepeatMark(name.toLowerCase());
    const free = [mark, '#1#'].find((candidate) => !this.unread.has(base + candidate)) ?? `#${this.unread.size}#`;
    this.unread.set(base + free, { key: base + free, name, value: value.trim() });
  }

  /** The first of several spellings that has a value. */
  private take(keys: string[]): Attribute | undefined {
    const found = keys.map((key) => this.unread.get(key)).find((attribute) => attribute?.value);
    for (const key of keys) this.unread.delete(key);
    return found;
  }

  text(...keys: string[]): string | undefined {
    return this.take(keys)?.value;
  }

  /** Refuses any other length, if one is given. */
  numbers(key: string, length?: number): number[] | undefined {
    const attribute = this.take([key]);
    return attribute && numbersIn(attribute, length);
  }

  number(...keys: string[]): number | undefined {
    const attribute = this.take(keys);
    return attribute && numbersIn(attribute, 1)[0];
  }

  rest(): Attribute[] {
    return [...this.unread.values()];
  }
}

function numbersIn({ name, value }: Attribute, length?: number): number[] {
  const words = value.split(/\s+/);
  const isNumber = (word: string): boolean => DECIMAL.test(word) && Number.isFinite(Number(word));
  // Adding 0 turns −0 into 0, as a JSON copy would.
  if (words.every(isNumber) && words.length === (length ?? words.length)) return words.map((word) => Number(word) + 0);
  const wanted = length === 1 ? 'a number' : `${length ?? 'only'} numbers`;
  const hint = value.includes(',') ? ', with a point for decimals and no commas' : '';
  throw new Refusal(`${excerpt(name)}="${excerpt(value)}" should be ${wanted}${hint}.`);
}
