import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { finishTyping } from './pending-entry';

/** Points above or below where it began, past which a drag is fine. */
const FINE_DISTANCE = 56;
export const FINE_SPEED = 0.1;

export interface ValueCallbacks<Value> {
  /** Follows the finger. Every drag that calls it ends with one `onCommit`. */
  onChange?(value: Value): void;
  /** Once for each drag, tap, key or typed entry. */
  onCommit(value: Value): void;
}

interface Scrub extends ValueCallbacks<number> {
  enabled: boolean;
  /** Where a drag that begins at `x` starts, in points. */
  start(x: number): number;
  valueAt(position: number, fine: boolean): number;
  onTap(x: number): void;
}

/** A sideways drag that slows to a tenth as the finger moves off the control. Vertical drags still scroll. */
export function useScrub({ enabled, start, valueAt, onTap, onChange, onCommit }: Scrub) {
  const [dragged, setDragged] = useState<number>();
  const drag = useRef({ beganAt: 0, position: 0, value: undefined as number | undefined });

  /* eslint-disable react-hooks/refs -- the gestures call these later, never while rendering */
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX([-5, 5])
    .failOffsetY([-12, 12])
    .onBegin(({ x }) => {
      finishTyping();
      drag.current.beganAt = x;
    })
    .onStart(({ x, translationX }) => {
      const { beganAt } = drag.current;
      drag.current.position = start(beganAt) + x - translationX - beganAt;
    })
    .onChange(({ changeX, translationY }) => {
      const fine = Math.abs(translationY) > FINE_DISTANCE;
      drag.current.position += changeX * (fine ? FINE_SPEED : 1);
      const value = valueAt(drag.current.position, fine);
      if (value === drag.current.value) return;
      drag.current.value = value;
      setDragged(value);
      onChange?.(value);
    })
    .onFinalize(() => {
      const { value } = drag.current;
      drag.current.value = undefined;
      setDragged(undefined);
      if (value !== undefined) onCommit(value);
    });
  /* eslint-enable react-hooks/refs */

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(enabled)
    .maxDistance(8)
    .onEnd(({ x }, tapped) => tapped && onTap(x));

  return { gesture: Gesture.Race(pan, tap), dragged };
}
