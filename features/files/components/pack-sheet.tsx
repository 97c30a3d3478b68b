import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, counted, Icon, PictureTile, prompt, ScrollingGrid, Sheet, showError } from '@/components';
import type { Pack } from '../pack';
import { usePackPreview } from '../use-pack-preview';

interface PackTileProps {
  pack: Pack;
  index: number;
  selected: boolean;
  onToggle(): void;
}

function PackTile({ pack, index, selected, onToggle }: PackTileProps) {
  const { name = `Flame ${index + 1}`, uri, isPartial, problem, isDone } = usePackPreview(pack, index);
  if (problem) {
    return (
      <PictureTile label={`${name}, unreadable`} caption="Unreadable" onPress={() => showError(problem)}>
        <Icon as={FileX} size={24} tone="muted" />
      </PictureTile>
    );
  }
  return (
    <PictureTile
      role="checkbox"
      label={isPartial ? `${name}, imports in part` : name}
      caption={name}
      uri={uri}
      busy={!isDone}
      selected={selected}
      onPress={onToggle}
    >
      {isPartial && (
        <View className="absolute bottom-1.5 left-1.5">
          <Badge label="Partial" />
        </View>
      )}
    </PictureTile>
  );
}

function PackSheet({ pack, open, answer }: { pack: Pack; open: boolean; answer(indexes?: number[]): void }) {
  const all = useMemo(() => Array.from({ length: pack.count }, (_, index) => index), [pack]);
  const [chosen, setChosen] = useState<ReadonlySet<number>>(new Set());

  function toggle(index: number): void {
    const next = new Set(chosen);
    if (!next.delete(index)) next.add(index);
    setChosen(next);
  }

  return (
    <Sheet
      open={open}
      title={pack.title}
      onClose={() => answer()}
      actions={chosen.size > 0 && <Button label="Clear" size="pill" onPress={() => setChosen(new Set())} />}
    >
      <ScrollingGrid
        items={all}
        columns={3}
        extraData={chosen}
        renderItem={(index) => (
          <PackTile pack={pack} index={index} selected={chosen.has(index)} onToggle={() => toggle(index)} />
        )}
      />
      <View className="px-4 py-2">
        <Button
          label={chosen.size > 0 ? `Import ${counted(chosen.size, 'flame')}` : `Import all ${pack.count}`}
          icon={Download}
          variant="primary"
          size="bar"
          onPress={() => answer(all.filter((index) => chosen.size === 0 || chosen.has(index)))}
        />
      </View>
    </Sheet>
  );
}

/** Resolves with the places of the chosen flames, or undefined if the user closes the sheet. */
export function chooseFromPack(pack: Pack): Promise<number[] | undefined> {
  return prompt<number[] | undefined>((answer, open) => <PackSheet pack={pack} open={open} answer={answer} />);
}
