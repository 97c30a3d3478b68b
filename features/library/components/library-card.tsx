import type { ReactNode } from 'react';
import { View } from 'react-native';
import { attempt, Badge, MenuButton, showMenu, Text, Touchable, type MenuAction } from '@/components';
import { useTimeAgo } from '@/hooks/use-time-ago';

interface LibraryCardProps {
  record: { name: string; updatedAt: string };
  badge: string;
  /** A square picture, as wide as the card. */
  children: ReactNode;
  actions: readonly MenuAction[];
  onOpen(): unknown;
}

/** A tile of the Library: a picture, a badge, a name, the time of the last edit and a menu. */
export function LibraryCard({ record: { name, updatedAt }, badge, children, actions, onOpen }: LibraryCardProps) {
  const edited = useTimeAgo(updatedAt);
  return (
    <View className="overflow-hidden rounded-xl bg-tile">
      <Touchable
        testID="library-tile"
        label={`Open ${name}`}
        accessibilityHint={`${badge}, edited ${edited}`}
        onPress={() => attempt(onOpen)}
        onLongPress={() => showMenu(name, actions)}
      >
        {children}
        <View className="absolute left-2 top-2">
          <Badge label={badge} />
        </View>
        <View className="gap-1 px-3 pb-3 pt-2">
          <Text variant="label" className="font-semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" className="pr-7" numberOfLines={1}>
            {edited}
          </Text>
        </View>
      </Touchable>
      <MenuButton
        label={`Actions for ${name}`}
        title={name}
        tone="muted"
        actions={actions}
        className="absolute -bottom-0.5 right-0"
      />
    </View>
  );
}
