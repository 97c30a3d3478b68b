import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useRef } from 'react';
import { Platform, View, type KeyboardTypeOptions, type TextInput } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FONTS } from '@/constants/theme';
import { clamp, LIMITS, type Range } from '@/flame/schema';
import { showError, showNotice } from '../overlays/toasts';
import { Text } from '../text';
import { Input } from './input';
import { formatNumber, parseNumber, roundToStep } from './number-text';
import { FIELD_FRAME } from './text-field';
import { useEntry } from './use-entry';
import { FINE_SPEED, useScrub, type ValueCallbacks } from './use-scrub';

const POINTS_PER_STEP = 2;

export interface NumberFieldProps extends ValueCallbacks<number> {
  label: string;
  value: number;
  /** What may be typed or dragged to. */
  limits?: Range;
  /** The grain of a drag; a fine drag has a tenth of it. Typed numbers keep all their digits. */
  step?: number;
  /** Whole numbers only. */
  whole?: boolean;
  /** A letter or two inside the field, before the number. */
  prefix?: string;
  unit?: string;
  disabled?: boolean;
  className?: string;
}

/** The number pads of iOS have no return key and no minus sign, and a browser's has no minus sign either. */
const keyboardFor = ({ min }: Range): KeyboardTypeOptions =>
  Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: min < 0 ? 'default' : 'decimal-pad' });

/** A number that can be typed, dragged sideways, or dragged finely by moving the finger away from it. */
export function NumberField(props: NumberFieldProps) {
  const { label, value, limits = LIMITS.number, whole, step = whole ? 1 : 0.01, prefix, unit, disabled } = props;
  const input = useRef<TextInput>(null);

  function enter(text: string): void {
    const typed = parseNumber(text, whole);
    if (typed === undefined) return text.trim() ? showError(`${label} needs a number, not "${text}".`) : undefined;
    const rounded = whole ? Math.round(typed) : typed;
    const allowed = clamp(rounded, limits);
    if (allowed !== rounded)
      showNotice(`${label} is ${allowed < rounded ? 'at most' : 'at least'} ${formatNumber(allowed)}.`);
    if (allowed !== value) props.onCommit(allowed);
  }

  const { focused, inputProps } = useEntry(formatNumber(value), enter);
  const { gesture, dragged } = useScrub({
    ...props,
    enabled: !disabled && !focused,
    start: () => (value / step) * POINTS_PER_STEP,
    valueAt(position, fine) {
      const grain = Math.max(whole ? 1 : 0, fine ? step * FINE_SPEED : step);
      return clamp(roundToStep((position / POINTS_PER_STEP) * step, grain), limits);
    },
    onTap: () => input.current?.focus(),
  });

  const affix = (text?: string) =>
    text ? (
      <Text variant="caption" tone="muted" aria-hidden>
        {text}
      </Text>
    ) : null;

  return (
    <View
      className={cn('min-h-11 w-[76px] flex-row items-center gap-0.5 px-2', disabled && 'opacity-40', props.className)}
    >
      <View className={cn(FIELD_FRAME, 'absolute inset-x-0 inset-y-1', focused && 'border border-muted')} />
      {affix(prefix)}
      <Input
        ref={input}
        label={label}
        readOnly={disabled}
        keyboardType={keyboardFor(limits)}
        style={{
          flex: 1,
          position: 'relative',
          textAlign: 'center',
          fontFamily: FONTS.medium,
          fontSize: 13,
          fontVariant: ['tabular-nums'],
        }}
        {...inputProps}
        {...(dragged !== undefined && { value: formatNumber(dragged) })}
      />
      {affix(unit)}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          pointerEvents={focused ? 'none' : 'auto'}
          className="absolute inset-0 web:cursor-ew-resize"
          // A browser follows a tap with a click, which would take the new focus away again.
          onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        />
      </GestureDetector>
    </View>
  );
}
