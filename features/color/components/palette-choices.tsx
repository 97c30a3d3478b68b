import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { FlatList, View } from 'react-native';
import {
  attempt,
  Button,
  EmptyState,
  GradientBar,
  matchesSearch,
  prompt,
  ScrollingGrid,
  SearchField,
  Sheet,
  showNotice,
  Text,
  Touchable,
} from '@/components';
import { applyEdit, useSession } from '@/features/editor/store';
import { pickPaletteFile, type PaletteFile } from '@/features/files/import-palettes';
import { paletteOf } from '@/flame/edits';
import type { Note } from '@/flame/formats';
import { PALETTES } from '@/flame/palettes';
import type { Palette } from '@/flame/schema';
import { gradientColors } from '../gradient-colors';
import { currentPalette, onPalette } from '../palette-editing';

/** One from a file has a report. */
type NamedPalette = (typeof PALETTES)[number] & { report?: Note[] };

function take({ palette, report = [] }: NamedPalette): void {
  if (applyEdit(onPalette(() => palette)) && report.length > 0) showNotice(report.map(({ text }) => text).join(' '));
}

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

const Swatch = memo(function Swatch({ named, selected, className, onChosen }: SwatchProps) {
  const { name, palette } = named;
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={selected}
      className={className}
      onPress={() => {
        take(named);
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

function PaletteList({ palettes, onChosen }: { palettes: readonly NamedPalette[]; onChosen(): void }) {
  const [search, setSearch] = useState('');
  const [current] = useState(currentPalette);
  return (
    <>
      <SearchField label="Search palettes" value={search} onChange={setSearch} className="mx-5 mb-2" />
      <ScrollingGrid
        items={palettes.filter(({ name }) => matchesSearch(name, search))}
        columns={2}
        renderItem={(named) => (
          <Swatch named={named} selected={hasSameStops(named.palette, current)} onChosen={onChosen} />
        )}
        ListEmptyComponent={<EmptyState icon={Search} title="No such palette" message="Try part of its name." />}
      />
    </>
  );
}

function PaletteSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  const [file, setFile] = useState<PaletteFile>();

  async function importFile(): Promise<void> {
    const picked = await pickPaletteFile();
    if (picked?.palettes.length !== 1) return setFile(picked ?? file);
    take(picked.palettes[0]);
    onClose();
  }

  return (
    <Sheet
      open={open}
      title={file?.title ?? 'Palettes'}
      onClose={onClose}
      actions={<Button label="Import" icon={FolderOpen} size="pill" onPress={() => attempt(importFile)} />}
    >
      <PaletteList key={file?.title} palettes={file?.palettes ?? PALETTES} onChosen={onClose} />
    </Sheet>
  );
}

export const showPalettePicker = (): Promise<void> =>
  prompt((close, open) => <PaletteSheet open={open} onClose={close} />);
