import { View } from 'react-native';
import { Text, Touchable } from '@/components';
import { FractalThumbnail } from '@/features/library/components/fractal-thumbnail';
import type { Fractal } from '@/flame/schema';

export function ParentButton({ role, fractal, onPress }: { role: string; fractal: Fractal; onPress(): void }) {
  return (
    <Touchable
      label={`${role}: ${fractal.name}`}
      accessibilityHint="Chooses another"
      className="flex-1 flex-row items-center gap-2 rounded-xl bg-tile p-1 pr-2"
      onPress={onPress}
    >
      <FractalThumbnail fractal={fractal} className="w-11" />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {role}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {fractal.name}
        </Text>
      </View>
    </Touchable>
  );
}
