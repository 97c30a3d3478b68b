import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { IconButton, Text } from '@/components';
import { steppingProps } from '@/components/fields/stepping';
import { useScrub } from '@/components/fields/use-scrub';
import { durationOf, frameCount } from '@/flame/animation';
import { clamp, type Animation } from '@/flame/schema';
import { useColors } from '@/hooks/use-theme';
import { formatTime } from '../format-time';
import type { Player } from './player';
import { usePlayerState } from './use-player';

const THUMB = 14;

interface TransportProps {
  animation: Animation;
  player: Player;
}

/** The player's frame, for styles that follow it without a React render. */
export function usePlayhead(player: Player): SharedValue<number> {
  const playhead = useSharedValue(player.state.getState().frame);
  useEffect(() => player.state.subscribe(({ frame }) => playhead.set(frame)), [player, playhead]);
  return playhead;
}

function Scrubber({ animation, player }: TransportProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const range = { min: 0, max: frameCount(animation) - 1 };
  const travel = Math.max(1, width - THUMB);
  const playhead = usePlayhead(player);
  // A screen reader hears the frame at rest, and only the second while it plays.
  const frame = usePlayerState(player, (now) => now.frame - (now.playing ? now.frame % animation.fps : 0));
  const valueAt = (x: number): number => clamp(Math.round(((x - THUMB / 2) / travel) * range.max), range);
  const seek = (to: number): void => player.seek(to);
  const { gesture } = useScrub({
    ...{ enabled: true, start: Number, valueAt, onChange: seek, onCommit: seek },
    onTap: (x) => seek(valueAt(x)),
  });
  const last = range.max;
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: (playhead.get() / last) * travel }] }));
  const played = useAnimatedStyle(() => ({ transform: [{ scaleX: playhead.get() / last }] }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label="Playhead"
        aria-valuetext={`Frame ${frame + 1} of ${last + 1}`}
        className="h-11 flex-1 justify-center web:cursor-pointer"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        {...steppingProps({ range, value: frame, nudge: (direction) => seek(frame + direction) })}
      >
        <View className="h-1 overflow-hidden rounded-full bg-track" style={{ marginHorizontal: THUMB / 2 }}>
          <Animated.View style={[{ flex: 1, transformOrigin: 'left', backgroundColor: colors.primary }, played]} />
        </View>
        <Animated.View
          style={[
            { position: 'absolute', width: THUMB, height: THUMB, borderRadius: THUMB, backgroundColor: colors.primary },
            thumb,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

function Clock({ animation, player }: TransportProps) {
  const time = usePlayerState(player, ({ frame }) => formatTime(frame / animation.fps));
  return (
    <Text variant="caption" tone="muted" testID="clock" style={{ fontVariant: ['tabular-nums'] }}>
      {time} / {formatTime(durationOf(animation))}
    </Text>
  );
}

export function Transport({ animation, player }: TransportProps) {
  const playing = usePlayerState(player, (state) => state.playing);
  return (
    <View className="flex-row items-center gap-2 pl-2 pr-4">
      <IconButton
        icon={playing ? Pause : Play}
        label={playing ? 'Pause' : 'Play'}
        onPress={() => (playing ? player.pause() : player.play())}
      />
      <Scrubber animation={animation} player={player} />
      <Clock animation={animation} player={player} />
    </View>
  );
}
