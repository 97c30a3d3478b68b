import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '@/components';
import { formatTime } from '@/features/animate/format-time';
import type { LiveViewport } from './use-viewport';

const STEPS = [0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1200];
const LEAST_POINTS_APART = 52;

function Mark({ seconds, viewport }: { seconds: number; viewport: LiveViewport }) {
  const style = useAnimatedStyle(() => {
    const { start, pointsPerSecond } = viewport.get();
    return { transform: [{ translateX: (seconds - start) * pointsPerSecond }] };
  });
  return (
    <Animated.View style={[{ position: 'absolute', bottom: 2 }, style]}>
      <View className="border-l border-track pl-1">
        <Text variant="caption" tone="muted" className="text-[11px]">
          {formatTime(seconds).replace(/\.0$/, '')}
        </Text>
      </View>
    </Animated.View>
  );
}

/** Times along the top. A touch moves the playhead; the scrubber above does that for screen readers. */
export function Ruler({ viewport, onSeek }: { viewport: LiveViewport; onSeek(seconds: number): void }) {
  const [marks, setMarks] = useState({ step: 1, first: 0, count: 0 });
  useAnimatedReaction(
    () => {
      const { start, pointsPerSecond, width } = viewport.get();
      const step = STEPS.find((seconds) => seconds * pointsPerSecond >= LEAST_POINTS_APART) ?? STEPS[STEPS.length - 1];
      return { step, first: Math.floor(start / step), count: Math.ceil(width / pointsPerSecond / step) + 1 };
    },
    (now, before) => {
      if (now.step !== before?.step || now.first !== before.first || now.count !== before.count)
        scheduleOnRN(setMarks, now);
    },
  );

  const seekTo = ({ x }: { x: number }): void => onSeek(viewport.get().start + x / viewport.get().pointsPerSecond);
  const times = Array.from({ length: marks.count }, (_, index) => (marks.first + index) * marks.step);
  return (
    <GestureDetector gesture={Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekTo).onChange(seekTo)}>
      <View collapsable={false} aria-hidden className="h-7">
        {times.map((seconds) => (
          <Mark key={seconds} seconds={seconds} viewport={viewport} />
        ))}
      </View>
    </GestureDetector>
  );
}
