import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from '../icon';
import { Text } from '../text';
import type { ChoiceProps } from './option';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** A colour, shown as a dot before the label. */
  dot?: string;
  /** Makes it a toggle; without it the chip is an action. */
  selected?: boolean;
}

export function Chip({ label, icon, dot, selected, ...props }: ChipProps) {
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      className="min-h-11 min-w-11 justify-center"
      {...props}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
          selected ? 'bg-primary' : 'bg-well',
        )}
      >
        {dot && <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dot }} />}
        {icon && <Icon as={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} className="text-[13px]" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** One line that scrolls sideways, in place of wrapping. */
  scroll?: boolean;
}

/** One choice among more options than a segmented control holds. */
export function Chips<Value>({ label, options, value, onChange, scroll, className }: ChipsProps<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} className={cn('flex-row gap-x-2', !scroll && 'flex-wrap', className)}>
      {options.map(({ value: own, ...option }) => (
        <Chip key={option.label} role="radio" selected={own === value} onPress={() => onChange(own)} {...option} />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}
