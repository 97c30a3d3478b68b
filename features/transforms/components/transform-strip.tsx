import Link from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, IconButton } from '@/components';
import { selectTransform, useSession, useSettledLayer } from '@/features/editor/store';
import { summarize, type TransformSummary } from '../transform-look';
import { showTransformList } from './transform-list';

/** Part of the chip before the selected one stays in view, to show that there is more. */
const PEEK = 28;

interface TransformChipProps extends TransformSummary {
  selected: boolean;
  onPlaced(id: string, layout: LayoutRectangle): void;
}

const TransformChip = memo(function TransformChip(props: TransformChipProps) {
  const { id, name, tag, variation, color, linked, selected, onPlaced } = props;
  return (
    <Chip
      role="radio"
      label={selected ? `${tag} · ${variation}` : tag}
      aria-label={`${name}: ${variation}${linked ? ', linked' : ''}`}
      dot={color}
      icon={linked ? Link : undefined}
      selected={selected}
      onPress={() => selectTransform(id)}
      onLayout={({ nativeEvent }) => onPlaced(id, nativeEvent.layout)}
    />
  );
});

/** The selected layer's transforms in one line, with `children` pinned after it. */
export function TransformStrip({ children }: { children?: ReactNode }) {
  const layer = useSettledLayer();
  const selectedId = useSession(({ transform }) => transform?.id);
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const seen = useRef({ places: new Map<string, number>(), selectedId });

  useEffect(() => {
    seen.current.selectedId = selectedId;
    const x = selectedId && seen.current.places.get(selectedId);
    if (typeof x === 'number') scroller.current?.scrollTo({ x: x - PEEK, animated });
  }, [selectedId, animated]);

  const onPlaced = useCallback((id: string, { x }: LayoutRectangle) => {
    seen.current.places.set(id, x);
    // The chip that was selected before gets narrower, which moves this one.
    if (id === seen.current.selectedId) scroller.current?.scrollTo({ x: x - PEEK, animated: false });
  }, []);

  return (
    <View className="flex-row items-center px-2">
      <IconButton icon={List} label="List all transforms" onPress={showTransformList} />
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label="Transforms" className="flex-row gap-1.5 pr-2">
          {summarize(layer).map((summary) => (
            <TransformChip key={summary.id} {...summary} selected={summary.id === selectedId} onPlaced={onPlaced} />
          ))}
        </View>
      </ScrollView>
      {children}
    </View>
  );
}
