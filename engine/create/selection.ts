import type { RenderedImage } from '../renderer';

/** A picture's shape without its colours, pooled into blocks so that sampling noise is not taken for a difference. */
export type Signature = Float32Array;

const BLOCKS = 16;
/** The `difference` from which two tiles are told apart at a glance. */
const CLEARLY_DIFFERENT = 0.2;

export function signatureOf({ pixels, width, height }: RenderedImage): Signature {
  const signature = new Float32Array(BLOCKS * BLOCKS);
  for (let index = 0; index < width * height; index++) {
    const block =
      BLOCKS * Math.floor((BLOCKS * Math.floor(index / width)) / height) +
      Math.floor((BLOCKS * (index % width)) / width);
    signature[block] += pixels[4 * index + 3];
  }
  return signature;
}

const lightOf = (signature: Signature): number => signature.reduce((sum, value) => sum + value, 0);

/** The share of two pictures' light that they do not have in common. */
function difference(a: Signature, b: Signature): number {
  const apart = a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0);
  return apart && (2 * apart) / (lightOf(a) + lightOf(b) + apart);
}

export interface Entrant<Item> {
  item: Item;
  signature: Signature;
  /** One that is not is taken only for want of better. */
  isSound: boolean;
}

interface Search<Item> {
  count: number;
  rounds: number;
  /** Pictures that the results must differ from as well. */
  known: Signature[];
  /** Proposal number `index`, tried out. Null if it draws nothing. */
  enter(index: number, round: number): Promise<Entrant<Item> | null>;
}

/** Takes sound, clearly different proposals in order. If they run out, the least alike of the rest make up the count. */
export async function selectDistinct<Item>({ count, rounds, known, enter }: Search<Item>): Promise<Item[]> {
  const chosen: Entrant<Item>[] = [];
  const passedOver: Entrant<Item>[] = [];
  const novelty = ({ signature }: Entrant<Item>): number =>
    Math.min(1, ...[...known, ...chosen.map((other) => other.signature)].map((other) => difference(signature, other)));

  for (let round = 0; round < rounds && chosen.length < count; round++) {
    const entrants = await Promise.all(
      Array.from({ length: count }, (_, index) => enter(round * count + index, round)),
    );
    for (const entrant of entrants) {
      if (!entrant || chosen.length === count) continue;
      (entrant.isSound && novelty(entrant) >= CLEARLY_DIFFERENT ? chosen : passedOver).push(entrant);
    }
  }
  while (chosen.length < count && passedOver.length > 0) {
    const merits = passedOver.map(
      (entrant) => Math.min(novelty(entrant), CLEARLY_DIFFERENT) * (entrant.isSound ? 3 : 1),
    );
    chosen.push(...passedOver.splice(merits.indexOf(Math.max(...merits)), 1));
  }
  return chosen.map(({ item }) => item);
}
