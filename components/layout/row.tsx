import { cn } from '@gluestack-ui/utils/nativewind-utils';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../controls/touchable';
import { Icon, type Glyph } from '../icon';
import { Text, type Tone } from '../text';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  caption?: string;
  icon?: Glyph;
  /** In the icon's place: a thumbnail or a swatch. */
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  tone?: Tone;
  /** Sits at the end. A row that can be pressed and has nothing here shows a chevron. */
  children?: ReactNode;
}

export function Row({ label, caption, icon, leading, value, tone, children, className, ...press }: RowProps) {
  const layout = cn('min-h-11 flex-row items-center gap-3', className);
  const content = (
    <>
      {icon ? <Icon as={icon} tone={tone} /> : leading}
      <View className="flex-1 py-1">
        <Text variant="label" tone={tone} numberOfLines={2}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" numberOfLines={1} className="max-w-[55%]">
          {value}
        </Text>
      ) : null}
      {children === undefined && press.onPress ? <Icon as={ChevronRight} size={18} tone="muted" /> : children}
    </>
  );
  if (!press.onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable className={layout} {...press}>
      {content}
    </Touchable>
  );
}
