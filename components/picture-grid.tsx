import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, View, type FlatListProps } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Touchable, type TouchableProps } from './controls/touchable';
import { Icon } from './icon';
import { Picture } from './picture';
import { Text } from './text';

export interface PictureTileProps extends Omit<TouchableProps, 'children'> {
  label: string;
  uri?: string;
  /** Shown under the picture. */
  caption?: string;
  /** Shows a ring and a tick. Leave it out for a tile that only acts. */
  selected?: boolean;
  busy?: boolean;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function PictureTile({ uri, caption, selected, busy, children, className, ...press }: PictureTileProps) {
  const colors = useColors();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={busy}
      className={cn('gap-1', className)}
      {...press}
    >
      <Picture uri={uri} className="w-full items-center justify-center rounded-xl">
        {children}
        {busy && <ActivityIndicator color={colors.muted} aria-hidden />}
        {selected && (
          <View className="absolute inset-0 rounded-xl border-[3px] border-primary">
            {/* The gap in the page's colour is what shows a dark ring on a dark picture. */}
            <View className="flex-1 items-end rounded-[9px] border-2 border-page p-0.5">
              <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-page bg-primary">
                <Icon as={Check} size={14} tone="on-primary" />
              </View>
            </View>
          </View>
        )}
      </Picture>
      {caption ? (
        <Text variant="caption" tone={selected ? 'ink' : 'muted'} className="text-center" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

interface GridProps<Item> {
  items: readonly Item[];
  columns: number;
  renderItem(item: Item, index: number): ReactElement;
  /** Defaults to the item's place. */
  keyOf?(item: Item): string;
}

const cellWidth = (columns: number) => ({ width: `${100 / columns}%` }) as const;

/** A few tiles, inside something else that scrolls. */
export function Grid<Item>({ items, columns, renderItem, keyOf }: GridProps<Item>) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {items.map((item, index) => (
        <View key={keyOf?.(item) ?? index} className="p-1" style={cellWidth(columns)}>
          {renderItem(item, index)}
        </View>
      ))}
    </View>
  );
}

type ListProps<Item> = Pick<FlatListProps<Item>, 'ListHeaderComponent' | 'ListEmptyComponent' | 'extraData'>;

/** Any number of tiles. It scrolls, and mounts only those near the screen. */
export function ScrollingGrid<Item>({ items, columns, renderItem, keyOf, ...list }: GridProps<Item> & ListProps<Item>) {
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow px-3.5 pb-4"
      renderItem={({ item, index }) => (
        <View className="p-1.5" style={cellWidth(columns)}>
          {renderItem(item, index)}
        </View>
      )}
      {...list}
    />
  );
}
