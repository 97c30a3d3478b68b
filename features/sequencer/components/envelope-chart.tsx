import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components';
import type { Player } from '@/features/animate/preview/player';
import { usePlayhead } from '@/features/animate/preview/transport';
import type { Envelope } from '@/flame/animation';
import { useColors } from '@/hooks/use-theme';

const MOST_COLUMNS = 240;
/** Keeps a long sequence's chart quick enough to follow the smoothing slider. */
const MOST_READS_PER_COLUMN = 16;

/** The area under the curve, in a box that is 1 by 1. Each column shows its loudest frame. */
function outlineOf(envelope: Envelope, smoothing: number, frames: number): string {
  const columns = Math.min(frames, MOST_COLUMNS);
  const stride = Math.ceil(frames / columns / MOST_READS_PER_COLUMN);
  const points = Array.from({ length: columns }, (_, column) => {
    let peak = 0;
    const [first, end] = [column, column + 1].map((edge) => Math.floor((edge * frames) / columns));
    for (let frame = first; frame < end; frame += stride) peak = Math.max(peak, envelope.at(frame, smoothing));
    return `${(column / (columns - 1)).toFixed(4)} ${(1 - peak).toFixed(3)}`;
  });
  return `M0 1L${points.join('L')}L1 1Z`;
}

interface EnvelopeChartProps {
  envelope: Envelope;
  smoothing: number;
  /** The sequence's length, which the chart spans. */
  frames: number;
  player: Player;
}

export function EnvelopeChart({ envelope, smoothing, frames, player }: EnvelopeChartProps) {
  const colors = useColors();
  const outline = useMemo(() => outlineOf(envelope, smoothing, frames), [envelope, smoothing, frames]);
  const playhead = usePlayhead(player);
  const needle = useAnimatedStyle(() => ({ left: `${(100 * playhead.get()) / (frames - 1)}%` }));
  return (
    <View accessible role="img" aria-label="The audio curve, from 0 to 1" className="h-16 flex-row gap-2">
      <View className="justify-between">
        {['1', '0'].map((level) => (
          <Text key={level} variant="caption" tone="muted">
            {level}
          </Text>
        ))}
      </View>
      <View className="flex-1 overflow-hidden rounded-md bg-well">
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Path d={outline} fill={colors.muted} />
        </Svg>
        <Animated.View
          style={[{ position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.danger }, needle]}
        />
      </View>
    </View>
  );
}
