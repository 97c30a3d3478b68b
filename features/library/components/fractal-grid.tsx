import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { EmptyState, Loading, matchesSearch, ScrollingGrid, SearchField } from '@/components';
import type { Fractal } from '@/flame/schema';
import { fractals } from '../store';

interface FractalGridProps {
  items: readonly Fractal[];
  columns: number;
  renderItem(fractal: Fractal): ReactElement;
}

/** Library fractals under a search field. */
export function FractalGrid({ items, ...grid }: FractalGridProps) {
  const [search, setSearch] = useState('');
  const loaded = fractals.useStore(({ phase }) => phase !== 'partial');
  return (
    <>
      <SearchField label="Search fractals" value={search} onChange={setSearch} className="mx-5 mb-1.5 mt-1" />
      <ScrollingGrid
        items={search ? items.filter(({ name }) => matchesSearch(name, search)) : items}
        keyOf={({ id }) => id}
        ListEmptyComponent={
          loaded ? (
            <EmptyState icon={SearchX} title="No match" message={`No fractal's name has "${search.trim()}" in it.`} />
          ) : (
            <Loading label="Searching" />
          )
        }
        {...grid}
      />
    </>
  );
}
