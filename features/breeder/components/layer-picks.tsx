import { ScrollView, View } from 'react-native';
import { Chip, Text } from '@/components';
import type { Fractal } from '@/flame/schema';

interface LayerPicksProps {
  role: string;
  parent: Fractal;
  isPicked(layerId: string): boolean;
  onToggle(layerId: string): void;
}

export function LayerPicks({ role, parent, isPicked, onToggle }: LayerPicksProps) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="group" aria-label={`Layers of ${role}`} className="flex-row items-center gap-2">
        <Text variant="caption" tone="muted" aria-hidden>
          {role.slice(-1)}
        </Text>
        {parent.layers.map(({ id, name }) => (
          <Chip key={id} label={name} selected={isPicked(id)} onPress={() => onToggle(id)} />
        ))}
      </View>
    </ScrollView>
  );
}
