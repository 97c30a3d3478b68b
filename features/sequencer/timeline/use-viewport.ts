import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, withDecay, type DerivedValue } from 'react-native-reanimated';

const MOST_POINTS_PER_SECOND = 400;
/** Zoomed right out, the timeline shows this much more than the sequence, as room to drag a clip into. */
const SPARE_ROOM = 1.25;

export interface Viewport {
  /** The time at the left edge. */
  start: number;
  pointsPerSecond: number;
  width: number;
}

export type LiveViewport = DerivedValue<Viewport>;

/** The visible stretch of the timeline, which scrolls and zooms on the UI thread. */
export function useViewport(width: number, duration: number) {
  const span = duration * SPARE_ROOM;
  const fitted = Math.max(1, width) / span;
  const zoom = useSharedValue(1);
  const scroll = useSharedValue(0);

  const viewport: LiveViewport = useDerivedValue(() => {
    const pointsPerSecond = fitted * zoom.get();
    return { start: Math.max(0, Math.min(scroll.get(), span - width / pointsPerSecond)), pointsPerSecond, width };
  });

  return useMemo(() => {
    /** Keeps the time under `x` where it is. */
    function zoomBy(factor: number, x: number): void {
      'worklet';
      const { start, pointsPerSecond } = viewport.get();
      const next = Math.max(1, Math.min(zoom.get() * factor, MOST_POINTS_PER_SECOND / fitted));
      zoom.set(next);
      scroll.set(start + x / pointsPerSecond - x / (fitted * next));
    }
    const pan = Gesture.Pan()
      .activeOffsetX([-8, 8])
      .onStart(() => scroll.set(viewport.get().start))
      .onChange(({ changeX }) => scroll.set(scroll.get() - changeX / viewport.get().pointsPerSecond))
      .onEnd(({ velocityX }) =>
        scroll.set(withDecay({ velocity: -velocityX / viewport.get().pointsPerSecond, clamp: [0, span] })),
      );
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX }) => zoomBy(scaleChange, focalX));
    /** Scrolls to a time that is out of sight. */
    function reveal(seconds: number): void {
      const { start, pointsPerSecond } = viewport.get();
      const shown = width / pointsPerSecond;
      if (seconds < start || seconds > start + shown) scroll.set(seconds - shown / 10);
    }
    return { viewport, gesture: Gesture.Simultaneous(pan, pinch), zoomBy, reveal };
  }, [viewport, zoom, scroll, fitted, span, width]);
}
