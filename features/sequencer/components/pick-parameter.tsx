import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState, formatNumber, matchesSearch, prompt, Row, ScrollingGrid, SearchField, Sheet } from '@/components';
import type { Bindable } from '@/flame/animation';

function Choices({ choices, onPick }: { choices: Bindable[]; onPick(choice: Bindable): void }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField label="Search parameters" value={search} onChange={setSearch} className="mx-5 mb-2" />
      <ScrollingGrid
        items={choices.filter(({ owner, label }) => matchesSearch(`${owner} ${label}`, search))}
        columns={1}
        keyOf={({ path }) => path}
        renderItem={(choice) => (
          <Row
            label={choice.label}
            caption={choice.owner}
            value={formatNumber(choice.value)}
            className="-my-1"
            onPress={() => onPick(choice)}
          />
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} title="No such parameter" message="Try part of its name." />}
      />
    </>
  );
}

export const pickParameter = (choices: Bindable[]): Promise<Bindable | undefined> =>
  prompt((answer, open) => (
    <Sheet open={open} title="Bind a parameter" onClose={() => answer(undefined)}>
      <Choices choices={choices} onPick={answer} />
    </Sheet>
  ));
