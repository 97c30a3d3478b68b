import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp, LIMITS, type Range } from '@/flame/schema';
import { GradientBar } from '../gradient-bar';
import { Text } from '../text';
import { NumberField, type NumberFieldProps } from './number-field';
import { formatNumber, roundToStep } from './number-text';
import { steppingProps } from './stepping';
import { FINE_SPEED, useScrub } from './use-scrub';

const THUMB = 18;
/** A drag that begins this near the thumb moves it from where it is. */
const GRAB_DISTANCE = 28;
const KEY_STEPS = 50;

export interface SliderProps extends Omit<NumberFieldProps, 'prefix'> {
  /** What the track covers. `limits` may allow more to be typed. */
  range: Range;
  /** Equal ratios take equal distances. The range must be above 0. */
  log?: boolean;
  /** Paints the track with these colours. */
  gradient?: readonly string[];
}

/** A label over a track, beside a number field. */
export function Slider({ range, log, gradient, className, ...field }: SliderProps) {
  const { label, value, whole, disabled, onCommit } = field;
  const step =
    field.step ??
    Math.max(whole ? 1 : 0, 10 ** Math.round(Math.log10((log ? range.min * 10 : range.max - range.min) / 100)));
  const [width, setWidth] = useState(0);
  const [scrubbed, setScrubbed] = useState<number>();
  const travel = Math.max(1, width - THUMB);

  const [along, back] = log ? [Math.log, Math.exp] : [Number, Number];
  const [from, span] = [along(range.min), along(range.max) - along(range.min)];
  const shareOf = (of: number): number => (along(clamp(of, range)) - from) / span || 0;

  function valueAt(position: number, fine = false): number {
    const exact = back(from + span * clamp((position - THUMB / 2) / travel, LIMITS.unit));
    const coarse = log ? 10 ** (Math.floor(Math.log10(exact)) - 1) : step;
    return clamp(roundToStep(exact, Math.max(whole ? 1 : 0, fine ? coarse * FINE_SPEED : coarse)), range);
  }

  const thumbAt = THUMB / 2 + shareOf(value) * travel;
  const { gesture, dragged } = useScrub({
    ...field,
    enabled: !disabled,
    start: (x) => (Math.abs(x - thumbAt) < GRAB_DISTANCE ? thumbAt : x),
    valueAt,
    onTap: (x) => Math.abs(x - thumbAt) > THUMB / 2 && onCommit(valueAt(x)),
  });

  function nudge(direction: number): void {
    const moved = log ? back(along(value) + (direction * span) / KEY_STEPS) : value + (direction * span) / KEY_STEPS;
    const next = roundToStep(Math.abs(moved - value) < step ? value + direction * step : moved, step);
    if (!disabled) onCommit(clamp(next, range));
  }

  const shown = dragged ?? scrubbed ?? value;
  const filled = shareOf(shown) * travel;
  const zero = range.min < 0 ? shareOf(0) * travel + THUMB / 2 : 0;

  return (
    <View className={cn('flex-row items-center gap-3', className)}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatNumber(shown)}
          aria-disabled={disabled}
          className={cn('min-h-11 flex-1 justify-center gap-0.5 web:cursor-pointer', disabled && 'opacity-40')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          {...steppingProps({ range, value, disabled, nudge })}
        >
          <Text tone="muted" className="font-medium text-[13px] leading-[18px]" numberOfLines={1}>
            {label}
          </Text>
          <View className="justify-center" style={{ height: THUMB }}>
            {gradient ? (
              <GradientBar colors={gradient} />
            ) : (
              <View className="h-1 rounded-full bg-track">
                <View
                  className="absolute h-1 rounded-full bg-primary"
                  style={{ left: Math.min(zero, filled + THUMB / 2), width: Math.abs(filled + THUMB / 2 - zero) }}
                />
              </View>
            )}
            <View
              className="absolute rounded-full border-2 border-tile bg-primary"
              style={{ left: filled, width: THUMB, height: THUMB }}
            />
          </View>
        </View>
      </GestureDetector>
      <NumberField
        {...field}
        limits={field.limits ?? range}
        step={step}
        value={shown}
        onChange={(next) => {
          setScrubbed(next);
          field.onChange?.(next);
        }}
        onCommit={(next) => {
          setScrubbed(undefined);
          onCommit(next);
        }}
      />
    </View>
  );
}
