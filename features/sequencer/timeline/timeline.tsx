import Plus from 'lucide-react-native/icons/plus';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { attempt, IconButton } from '@/components';
import { pickSnapshot } from '@/features/animate/actions';
import type { Player } from '@/features/animate/preview/player';
import { usePlayhead } from '@/features/animate/preview/transport';
import { changeAnimation, existingAnimation } from '@/features/animate/store';
import { addClip, durationOf } from '@/flame/animation';
import { clamp, type Animation, type Clip } from '@/flame/schema';
import { useColors } from '@/hooks/use-theme';
import { ClipBlock } from './clip-block';
import { Ruler } from './ruler';
import { useViewport } from './use-viewport';

const ZOOM_STEP = 2;

interface TimelineProps {
  animation: Animation;
  player: Player;
  selected: Clip;
  editable: boolean;
  onSelect(clip: Clip): void;
}

export function Timeline({ animation, player, selected, editable, onSelect }: TimelineProps) {
  const { id, fps, clips } = animation;
  const [width, setWidth] = useState(0);
  const { viewport, gesture, zoomBy, reveal } = useViewport(width, durationOf(animation));
  const playhead = usePlayhead(player);
  const { danger } = useColors();
  const needle = useAnimatedStyle(() => {
    const { start, pointsPerSecond } = viewport.get();
    return { transform: [{ translateX: (playhead.get() / fps - start) * pointsPerSecond }] };
  });
  useEffect(
    () => player.state.subscribe(({ frame }, before) => frame !== before.frame && reveal(frame / fps)),
    [player, fps, reveal],
  );

  const zoomAtPlayhead = (factor: number): void => {
    const { start, pointsPerSecond } = viewport.get();
    zoomBy(factor, clamp((playhead.get() / fps - start) * pointsPerSecond, { min: 0, max: width }));
  };

  async function add(): Promise<void> {
    const snapshot = await pickSnapshot('Add a clip');
    if (!snapshot) return;
    changeAnimation(id, (before) => addClip(before, snapshot));
    onSelect(existingAnimation(id).clips.at(-1) as Clip);
  }

  return (
    <View className="mx-4 mb-2 flex-row rounded-xl bg-tile pl-2">
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Ruler viewport={viewport} onSeek={(seconds) => player.seek(seconds * fps)} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} role="radiogroup" aria-label="Clips" className="mb-2 h-[52px]">
            {clips.map((clip, index) => (
              <ClipBlock
                key={clip.id}
                number={index + 1}
                selected={clip.id === selected.id}
                onSelect={() => onSelect(clip)}
                {...{ animation, clip, viewport, editable }}
              />
            ))}
          </View>
        </GestureDetector>
        <Animated.View
          pointerEvents="none"
          style={[{ position: 'absolute', top: 6, bottom: 4, width: 2, backgroundColor: danger }, needle]}
        />
      </View>
      <View>
        <IconButton icon={ZoomIn} label="Zoom in" tone="muted" onPress={() => zoomAtPlayhead(ZOOM_STEP)} />
        <IconButton icon={ZoomOut} label="Zoom out" tone="muted" onPress={() => zoomAtPlayhead(1 / ZOOM_STEP)} />
      </View>
      {editable && <IconButton icon={Plus} label="Add a clip" className="self-center" onPress={() => attempt(add)} />}
    </View>
  );
}
