import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTiming } from '@/hooks/use-timing';

type Pose = Partial<Record<'opacity' | 'scale' | 'translateX', number>>;

interface MotionViewProps {
  from?: Pose;
  animate: Pose;
  /** Milliseconds. */
  duration: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Eases to each new pose. Moti's main entry is avoided: it loads framer-motion and a deprecated core component. */
export function MotionView({ from, animate, duration, style, children }: MotionViewProps) {
  const motion = useMotify({ from, animate, transition: useTiming(duration) });
  return <Animated.View style={[style, motion.style]}>{children}</Animated.View>;
}
