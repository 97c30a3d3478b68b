import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState } from 'react';
import { View } from 'react-native';
import { MOTION } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { Icon } from '../icon';
import { Text } from '../text';
import type { ChoiceProps } from './option';
import { Touchable } from './touchable';
import { MotionView } from '../motion-view';

const INSET = 3;

export function SegmentedControl<Value>({ label, options, value, onChange, className }: ChoiceProps<Value>) {
  const [width, setWidth] = useState(0);
  const colors = useColors();
  const chosen = options.findIndex((option) => option.value === value);
  const segment = width / options.length;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-segment bg-well', className)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && chosen >= 0 && (
        <MotionView
          animate={{ translateX: chosen * segment }}
          duration={MOTION.segment}
          style={{
            position: 'absolute',
            top: INSET,
            bottom: INSET,
            left: INSET,
            width: segment - 2 * INSET,
            borderRadius: 8,
            backgroundColor: colors.chosen,
          }}
        />
      )}
      {options.map((option, index) => {
        const tone = index === chosen ? 'ink' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={index === chosen}
            disabled={option.disabled}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 px-1"
            onPress={() => index !== chosen && onChange(option.value)}
          >
            {option.icon && <Icon as={option.icon} size={16} tone={tone} />}
            <Text
              variant="label"
              tone={tone}
              className="shrink text-center text-[13px] leading-4"
              adjustsFontSizeToFit
              numberOfLines={option.label.includes(' ') ? 2 : 1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
