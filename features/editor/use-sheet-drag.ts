import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '@/constants/theme';
import { useTiming } from '@/hooks/use-timing';

const SNAPS = ['closed', 'half', 'tall'] as const;
export type Snap = (typeof SNAPS)[number];

const GRABBER_HEIGHT = 20;
const LEAST_PREVIEW = 112;
const HALF_SHEET = { share: 0.57, most: 480 };
/** A flick counts as having gone on for this long. */
const FLICK_SECONDS = 0.15;

/** Each includes the tab bar. */
export function sheetHeights(room: number, tabBar: number): Record<Snap, number> {
  const closed = GRABBER_HEIGHT + tabBar;
  const tall = Math.max(closed, room - Math.max(LEAST_PREVIEW, 0.22 * room));
  return { closed, half: Math.round(Math.min(tall, HALF_SHEET.most, HALF_SHEET.share * room)), tall: Math.round(tall) };
}

/** Holds a sheet at `snap`, and lets its grabber drag it to another. While not `enabled` it is as high as its parent. */
export function useSheetDrag(
  heights: Record<Snap, number>,
  snap: Snap,
  onSnap: (snap: Snap) => void,
  enabled: boolean,
) {
  const { duration, easing } = useTiming(MOTION.sheet);
  const target = heights[snap];
  const height = useSharedValue(target);
  const grabbedAt = useSharedValue({ height: 0, y: 0 });

  useEffect(() => height.set(withTiming(target, { duration, easing })), [height, target, duration, easing]);

  // The grabber moves under the finger, so only the window's coordinates hold still.
  const gesture = Gesture.Pan()
    .activeOffsetY([-6, 6])
    .onBegin(({ absoluteY }) => grabbedAt.set({ height: height.get(), y: absoluteY }))
    .onUpdate(({ absoluteY }) => {
      const start = grabbedAt.get();
      height.set(clamp(start.height + start.y - absoluteY, heights.closed, heights.tall));
    })
    .onEnd(({ velocityY }) => {
      const aim = height.get() - velocityY * FLICK_SECONDS;
      const nearest = SNAPS.reduce((a, b) => (Math.abs(heights[a] - aim) <= Math.abs(heights[b] - aim) ? a : b));
      height.set(withTiming(heights[nearest], { duration, easing }));
      scheduleOnRN(onSnap, nearest);
    });

  const style = useAnimatedStyle(() => ({ height: enabled ? height.get() : '100%' }), [enabled]);
  return { gesture, style };
}
