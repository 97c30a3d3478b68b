import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { clamp } from '@/flame/schema';
import type { ViewDriver } from './view-driver';
import { NO_MOVE, pivoted } from './view-matrix';

/** Turns of the wheel that follow each other this closely are one undo step. */
const PAUSE_MS = 250;
const PIXELS_PER_LINE = 30;

/** Zooms about the pointer. A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
export function useWheel(surface: RefObject<View | null>, driver: ViewDriver): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    let move = NO_MOVE;
    let pause: ReturnType<typeof setTimeout> | undefined;

    const finish = (): void => {
      if (move !== NO_MOVE) driver.finish();
      move = NO_MOVE;
    };
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      const step = clamp(-pixels / (event.ctrlKey ? 100 : 500), { min: -0.4, max: 0.4 });
      if (move === NO_MOVE) driver.begin();
      move = pivoted(move, [event.clientX - left, event.clientY - top], Math.exp(step), 0);
      driver.update(move);
      clearTimeout(pause);
      pause = setTimeout(finish, PAUSE_MS);
    };

    element.addEventListener('wheel', zoom, { passive: false });
    // A press anywhere may start another edit, which must not swallow this one.
    window.addEventListener('pointerdown', finish, true);
    return () => {
      element.removeEventListener('wheel', zoom);
      window.removeEventListener('pointerdown', finish, true);
      clearTimeout(pause);
    };
  }, [surface, driver]);
}
