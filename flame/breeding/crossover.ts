import { newId } from '../defaults';
import { findLinks, withXaos, xaosTable } from '../edits';
import { clamp, LIMITS, type Layer, type Transform } from '../schema';
import type { Random } from '../seeded-random';

/** A transform and those linked after it, which only work together, as indexes into their layer. */
interface Gene {
  layer: Layer;
  indexes: number[];
}

function shuffled<Item>(items: readonly Item[], random: Random): Item[] {
  const keyed = items.map((item) => ({ item, key: random.next() }));
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

function genesOf(layer: Layer): Gene[] {
  const links = findLinks(layer);
  const chainFrom = (index: number): number[] => {
    const next = links.find(({ from }) => from === index);
    return next ? [index, ...chainFrom(next.to)] : [index];
  };
  const all = [...layer.transforms.keys()];
  const heads = all.filter((index) => !links.some(({ to }) => to === index));
  return heads.length > 0 ? heads.map((head) => ({ layer, indexes: chainFrom(head) })) : [{ layer, indexes: all }];
}

/** Weights become shares of their parent's total, and xaos holds among the transforms of one parent. */
function assemble(base: Layer, offered: Gene[]): Layer {
  let room = LIMITS.transforms.max;
  const genes = offered.filter(({ indexes }) => (room -= indexes.length) >= 0);
  const members = genes.flatMap((gene) => gene.indexes.map((index, place) => ({ gene, index, place })));
  const tables = new Map([...new Set(genes.map(({ layer }) => layer))].map((layer) => [layer, xaosTable(layer)]));
  const table = members.map((from) => {
    const leadsOut = from.place === from.gene.indexes.length - 1;
    const row = members.map((to) => {
      if (!leadsOut) return Number(to.gene === from.gene && to.place === from.place + 1);
      if (to.place > 0) return 0;
      return to.gene.layer === from.gene.layer ? (tables.get(from.gene.layer)?.[from.index][to.index] ?? 1) : 1;
    });
    return row.some((value) => value > 0) ? row : members.map(({ place }) => Number(place === 0));
  });
  const transforms = members.map(({ gene: { layer }, index }) => {
    const total = layer.transforms.reduce((sum, { weight }) => sum + weight, 0);
    const transform = layer.transforms[index];
    return { ...transform, id: newId(), weight: clamp(transform.weight / total, LIMITS.weight) };
  });
  return withXaos(base, transforms, table);
}

/** One transform from each layer in turn. With `random`, each parent offers its transforms in another order. */
export function alternateTransforms(first: Layer, second: Layer, random?: Random): Layer {
  const pools = [first, second].map((layer) => (random ? shuffled(genesOf(layer), random) : genesOf(layer)));
  const count = Math.max(2, pools[0].length, pools[1].length) + (random?.whole(0, 2) ?? 0);
  const turns = Array.from({ length: count }, (_, turn) => {
    const pool = pools[turn % 2];
    return pool[(random ? Math.floor(turn / 2) : turn) % pool.length];
  });
  return assemble(first, [...new Set(turns)]);
}

/** Most of one layer and some of the other, where a transform may also take a part of one of the other's. */
export function mixTransforms(first: Layer, second: Layer, random: Random): Layer {
  const some = (layer: Layer, share: number): Gene[] =>
    shuffled(genesOf(layer), random).filter((_, index) => index === 0 || random.chance(share));
  const withTrait = (transform: Transform): Transform => {
    const { affine, variations, color } = random.pick(second.transforms);
    return random.chance(0.3) ? { ...transform, ...random.pick([{ affine }, { variations }, { color }]) } : transform;
  };
  const [own, foreign] = [some({ ...first, transforms: first.transforms.map(withTrait) }, 0.75), some(second, 0.25)];
  const mixed = assemble(first, [own[0], ...foreign, ...own.slice(1)]);
  return { ...mixed, finalTransform: random.pick([first, second]).finalTransform };
}
