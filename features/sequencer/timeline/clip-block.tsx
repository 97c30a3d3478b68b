import { cn } from '@gluestack-ui/utils/nativewind-utils';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon, Text, Touchable } from '@/components';
import { editClip } from '@/features/animate/store';
import { bindingProblem, resizeClip, roomAround } from '@/flame/animation';
import { ANIMATION_LIMITS, clamp, clipEnd, type Animation, type Clip } from '@/flame/schema';
import type { LiveViewport } from './use-viewport';

/** A drag lands on tenths of a second, or against a neighbour. */
const snapped = (seconds: number): number => Math.round(seconds * 10) / 10;

interface ClipBlockProps {
  animation: Animation;
  clip: Clip;
  /** Its place in the sequence, from 1. */
  number: number;
  viewport: LiveViewport;
  selected: boolean;
  editable: boolean;
  onSelect(): void;
}

/** A clip on the timeline. While selected, it can be dragged along, and resized by its right end. */
export function ClipBlock({ animation, clip, number, viewport, selected, editable, onSelect }: ClipBlockProps) {
  const { id, start, duration } = clip;
  const room = roomAround(animation, id);
  const dragged = useSharedValue<{ start: number; duration: number } | null>(null);

  function dragging(place: (seconds: number) => { start: number; duration: number }) {
    const placeAt = (points: number) => place(points / viewport.get().pointsPerSecond);
    return Gesture.Pan()
      .runOnJS(true)
      .enabled(selected && editable)
      .activeOffsetX([-4, 4])
      .onChange(({ translationX }) => dragged.set(placeAt(translationX)))
      .onEnd(({ translationX }, completed) => {
        const to = placeAt(translationX);
        const differs = to.start !== start || to.duration !== duration;
        if (completed && differs)
          editClip(animation.id, id, (old) => ({ ...resizeClip(old, to.duration), start: to.start }));
      })
      .onFinalize(() => dragged.set(null));
  }
  const move = dragging((by) => ({
    start: clamp(snapped(start + by), { min: room.min, max: Math.max(start, room.max - duration) }),
    duration,
  }));
  const resize = dragging((by) => ({
    start,
    duration: clamp(snapped(clipEnd(clip) + by) - start, {
      min: ANIMATION_LIMITS.clipSeconds.min,
      max: room.max - start,
    }),
  }));

  const style = useAnimatedStyle(() => {
    const view = viewport.get();
    const place = dragged.get() ?? { start, duration };
    return { left: (place.start - view.start) * view.pointsPerSecond, width: place.duration * view.pointsPerSecond };
  });
  const tone = selected ? 'on-primary' : 'ink';

  return (
    <Animated.View style={[{ position: 'absolute', top: 0, bottom: 0 }, style]}>
      <GestureDetector gesture={move}>
        <View collapsable={false} className="flex-1">
          <Touchable
            role="radio"
            label={`Clip ${number}`}
            aria-checked={selected}
            className={cn('flex-1 overflow-hidden rounded-lg border border-tile', selected ? 'bg-primary' : 'bg-track')}
            onPress={onSelect}
          >
            <View className="flex-row items-center gap-1 pl-2 pr-4 pt-1.5">
              {clip.bindings.some((binding) => bindingProblem(clip, binding)) && (
                <Icon as={TriangleAlert} size={14} tone={tone} />
              )}
              <Text variant="caption" tone={tone} className="font-semibold" numberOfLines={1}>
                {number} · {clip.keyframes[0].fractalSnapshot.name}
              </Text>
            </View>
            <View className="absolute inset-x-2.5 bottom-4">
              {clip.keyframes.map(({ t }) => (
                <View
                  key={t}
                  className={cn('absolute -ml-1 h-2 w-2 rotate-45', selected ? 'bg-on-primary' : 'bg-ink')}
                  style={{ left: `${(100 * t) / duration}%` }}
                />
              ))}
            </View>
          </Touchable>
        </View>
      </GestureDetector>
      {selected && editable && (
        <GestureDetector gesture={resize}>
          <View
            collapsable={false}
            testID="resize-clip"
            className="absolute inset-y-0 right-0 w-11 max-w-[50%] items-end pr-0.5 pt-2"
          >
            <Icon as={GripVertical} size={16} tone={tone} />
          </View>
        </GestureDetector>
      )}
    </Animated.View>
  );
}
