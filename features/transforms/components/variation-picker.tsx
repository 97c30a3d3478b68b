import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { EmptyState, matchesSearch, PictureTile, prompt, ScrollingGrid, SearchField, Sheet } from '@/components';
import { VARIATION_NAMES } from '@/flame/variations';
import { useVariationPicture } from '../variation-picture';

/** What artists' flames use most. The rest follow by name. */
const FAVOURITES = [
  'linear',
  'spherical',
  'bubble',
  'julian',
  'gaussian_blur',
  'pre_blur',
  'cylinder',
  'eyefish',
  'splits',
  'blur',
  'elliptic',
  'swirl',
];
const byName = (a: string, b: string): number => (a.toLowerCase() < b.toLowerCase() ? -1 : 1);
const ORDERED = [...new Set([...FAVOURITES, ...[...VARIATION_NAMES].sort(byName)])];

/** A name that begins with the search comes before one that only holds it. */
function found(search: string): string[] {
  const start = search.trim().toLowerCase();
  const rank = (name: string): number =>
    name.toLowerCase() === start ? 0 : name.toLowerCase().startsWith(start) ? 1 : 2;
  return ORDERED.filter((name) => matchesSearch(name, search)).sort((a, b) => rank(a) - rank(b));
}

function VariationTile({ name, selected, onPress }: { name: string; selected?: boolean; onPress(): void }) {
  return (
    <PictureTile label={name} caption={name} uri={useVariationPicture(name)} selected={selected} onPress={onPress} />
  );
}

function VariationList({ current, onPick }: { current?: string; onPick(name: string): void }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField label="Search variations" value={search} onChange={setSearch} className="mx-5 mb-2" />
      <ScrollingGrid
        items={found(search)}
        columns={3}
        keyOf={(name) => name}
        renderItem={(name) => (
          <VariationTile name={name} selected={name === current || undefined} onPress={() => onPick(name)} />
        )}
        ListEmptyComponent={<EmptyState icon={Search} title="No such variation" message="Try part of its name." />}
      />
    </>
  );
}

export const pickVariation = (title: string, current?: string): Promise<string | undefined> =>
  prompt((answer, open) => (
    <Sheet open={open} title={title} onClose={() => answer(undefined)}>
      <VariationList current={current} onPick={answer} />
    </Sheet>
  ));
