import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Colours as `#rrggbb`, spread evenly from left to right. */
export function GradientBar({ colors, className }: { colors: readonly string[]; className?: string }) {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden className={cn('h-2 overflow-hidden rounded-full', className)}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
