import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  EmptyState,
  GradientBar,
  matchesSearch,
  prompt,
  ScrollingGrid,
  SearchField,
  Sheet,
  Text,
  Touchable,
} from '@/components';
import { applyEdit, useSession } from '@/features/editor/store';
import { paletteOf } from '@/flame/edits';
import { PALETTES } from '@/flame/palettes';
import type { Palette } from '@/flame/schema';
import { gradientColors } from '../gradient-colors';
import { currentPalette, onPalette } from '../palette-editing';

type NamedPalette = (typeof PALETTES)[number];

const hasSameStops = (a: Palette, b: Palette): boolean =>
  a.stops.length === b.stops.length &&
  a.stops.every(({ pos, rgba }, i) => pos === b.stops[i].pos && rgba === b.stops[i].rgba);

const nameOf = (palette: Palette): string | undefined =>
  PALETTES.find((named) => hasSameStops(named.palette, palette))?.name;

interface SwatchProps {
  named: NamedPalette;
  selected: boolean;
  className?: string;
  onChosen?(): void;
}

const Swatch = memo(function Swatch({ named: { name, palette }, selected, className, onChosen }: SwatchProps) {
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={selected}
      className={className}
      onPress={() => {
        applyEdit(onPalette(() => palette));
        onChosen?.();
      }}
    >
      <View className={`rounded-xl border-2 p-0.5 ${selected ? 'border-primary' : 'border-transparent'}`}>
        <GradientBar colors={gradientColors(palette, 24)} className="h-8 rounded-lg" />
      </View>
      <Text variant="caption" tone={selected ? 'ink' : 'muted'} className="text-center" numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
});

/** Every palette in one line, so that they can be tried with the picture in sight. */
export function PaletteStrip() {
  const current = useSession(({ history, layer }) => nameOf(paletteOf(history.present, layer)));
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Palettes"
      data={PALETTES}
      extraData={current}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyExtractor={({ name }) => name}
      style={{ marginHorizontal: -16 }}
      contentContainerClassName="px-3"
      renderItem={({ item }) => <Swatch named={item} selected={item.name === current} className="w-24" />}
    />
  );
}

function PaletteList({ onChosen }: { onChosen(): void }) {
  const [search, setSearch] = useState('');
  const [current] = useState(() => nameOf(currentPalette()));
  return (
    <>
      <SearchField label="Search palettes" value={search} onChange={setSearch} className="mx-5 mb-2" />
      <ScrollingGrid
        items={PALETTES.filter(({ name }) => matchesSearch(name, search))}
        columns={2}
        keyOf={({ name }) => name}
        renderItem={(named) => <Swatch named={named} selected={named.name === current} onChosen={onChosen} />}
        ListEmptyComponent={<EmptyState icon={Search} title="No such palette" message="Try part of its name." />}
      />
    </>
  );
}

export const showPalettePicker = (): Promise<void> =>
  prompt((close, open) => (
    <Sheet open={open} title="Palettes" onClose={close}>
      <PaletteList onChosen={close} />
    </Sheet>
  ));
