import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clamp, LIMITS } from '@/flame/schema';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const FILLS = { success: 'bg-success', warning: 'bg-warning', danger: 'bg-danger', info: 'bg-info', muted: 'bg-muted' };

export type StatusTone = keyof typeof FILLS;

const toPercent = (share: number): number => Math.floor(100 * clamp(share, LIMITS.unit));

interface StatusPillProps {
  label: string;
  tone: StatusTone;
  /** From 0 to 1. */
  progress?: number;
}

export function StatusPill({ label, tone, progress }: StatusPillProps) {
  return (
    <View role="status" className="flex-row items-center gap-1.5 rounded-full bg-tile px-2 py-0.5">
      <View className={cn('h-1.5 w-1.5 rounded-full', FILLS[tone])} />
      <Text variant="caption" tone={tone} className="font-medium text-[11px] leading-[14px]" numberOfLines={1}>
        {progress === undefined ? label : `${label} ${toPercent(progress)}%`}
      </Text>
    </View>
  );
}

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }) {
  const percent = toPercent(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

/** A word over a picture, readable on any. */
export function Badge({ label }: { label: string }) {
  return (
    <View className="rounded-md bg-black/70 px-1.5 py-0.5">
      <Text variant="caption" className="font-semibold text-[11px] leading-[14px] text-white">
        {label}
      </Text>
    </View>
  );
}

interface BannerProps {
  icon: Glyph;
  message: string;
  tone?: StatusTone;
  /** What to do about it. */
  children?: ReactNode;
}

/** A notice that stays for as long as it is true. */
export function Banner({ icon, message, tone = 'warning', children }: BannerProps) {
  return (
    <View role="status" className="min-h-11 flex-row items-center gap-3 rounded-xl bg-tile pl-3.5 pr-2">
      <Icon as={icon} size={18} tone={tone} />
      <Text className="flex-1 py-2.5">{message}</Text>
      {children}
    </View>
  );
}
