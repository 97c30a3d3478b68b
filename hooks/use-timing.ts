import { Easing, useReducedMotion } from 'react-native-reanimated';

const EASING = Easing.bezierFn(0.4, 0, 0.2, 1);

/** A timing for moti or reanimated, instant for those who ask for reduced motion. */
export function useTiming(duration: number) {
  return { type: 'timing', duration: useReducedMotion() ? 0 : duration, easing: EASING } as const;
}
