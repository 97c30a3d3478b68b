import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, ColorPicker, IconButton, Slider, Text } from '@/components';
import { applyEdit, editing } from '@/features/editor/store';
import { addStop, deleteStop, recolorStop, stopIndexAt } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';
import { onPalette, usePalette } from '../palette-editing';
import { useStopMoving } from '../use-stop-moving';
import { StopBar } from './stop-bar';

/** The gradient with its stops. Choosing one unfolds its position and colour. */
export function GradientEditor() {
  const palette = usePalette();
  const { stops } = palette;
  const [chosen, choose] = useState<number>();
  const index = chosen === undefined ? undefined : Math.min(chosen, stops.length - 1);
  const moving = useStopMoving(choose);

  function addAt(position: number): void {
    if (applyEdit(onPalette((old) => addStop(old, position)))) choose(stopIndexAt(stops, position));
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <StopBar palette={palette} selected={index} onSelect={choose} onAdd={addAt} moving={moving} />
        <IconButton
          icon={Pencil}
          label="Edit stops"
          variant="secondary"
          selected={index !== undefined}
          onPress={() => choose(index === undefined ? 0 : undefined)}
        />
      </View>
      {index !== undefined && (
        <Card>
          <View className="-mx-2.5 -my-1 flex-row items-center">
            <IconButton
              icon={ChevronLeft}
              label="Previous stop"
              disabled={index === 0}
              onPress={() => choose(index - 1)}
            />
            <Text variant="label">
              Stop {index + 1} of {stops.length}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next stop"
              disabled={index === stops.length - 1}
              onPress={() => choose(index + 1)}
            />
            <View className="flex-1" />
            <IconButton
              icon={Plus}
              label="Add a stop"
              onPress={() => addAt((stops[index].pos + (stops[index + 1] ?? stops[index - 1]).pos) / 2)}
            />
            <IconButton
              icon={Trash}
              label="Delete stop"
              onPress={() => applyEdit(onPalette((old) => deleteStop(old, index)))}
            />
          </View>
          <ColorPicker
            value={stops[index].rgba}
            {...editing<string>((color) => onPalette((old) => recolorStop(old, index, color)))}
          />
          <Slider label="Position" value={stops[index].pos} range={LIMITS.unit} {...moving(index)} />
        </Card>
      )}
    </View>
  );
}
