import { memo } from 'react';
import { View } from 'react-native';
import { attempt, Badge, MenuButton, showMenu, Text, Touchable } from '@/components';
import type { Fractal } from '@/flame/schema';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { openEditor } from '../open-editor';
import { tileActions } from '../tile-actions';
import { FractalThumbnail } from './fractal-thumbnail';

export const LibraryTile = memo(function LibraryTile({ fractal }: { fractal: Fractal }) {
  const edited = useTimeAgo(fractal.updatedAt);
  const actions = tileActions(fractal);
  return (
    <View className="overflow-hidden rounded-xl bg-tile">
      <Touchable
        testID="library-tile"
        label={`Open ${fractal.name}`}
        accessibilityHint={`${fractal.dimension}, edited ${edited}`}
        onPress={() => attempt(() => openEditor(fractal.id))}
        onLongPress={() => showMenu(fractal.name, actions)}
      >
        <FractalThumbnail fractal={fractal} className="w-full rounded-none">
          <View className="absolute left-2 top-2">
            <Badge label={fractal.dimension} />
          </View>
        </FractalThumbnail>
        <View className="py-2 pl-3 pr-9">
          <Text variant="label" className="font-semibold" numberOfLines={1}>
            {fractal.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {edited}
          </Text>
        </View>
      </Touchable>
      <MenuButton
        label={`Actions for ${fractal.name}`}
        title={fractal.name}
        tone="muted"
        actions={actions}
        className="absolute bottom-1 right-0"
      />
    </View>
  );
});
