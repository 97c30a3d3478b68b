import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { followFingers, NO_FINGERS } from './fingers';
import type { Point } from './stage';
import type { ViewDriver } from './view-driver';
import { chain, moveMatrix } from './view-matrix';

/** Pan, pinch and twist. The picture follows on the UI thread, and the driver edits the document behind it. */
export function useViewGesture(view: SharedValue<number[]>, driver: ViewDriver): PanGesture {
  const steering = useSharedValue(false);
  const startView = useSharedValue<number[]>([]);
  const fingers = useSharedValue(NO_FINGERS);

  return useMemo(() => {
    const { update, finish, tap } = driver;
    const begin = (point: Point): void => steering.set(driver.begin(point));
    const letGo = (): void => {
      driver.letGo();
      steering.set(true);
    };
    const end = (tapped: Point | null): void => {
      steering.set(false);
      finish();
      if (tapped) tap(tapped);
    };

    // The pan only brackets the touches. The stock recognisers drop the start of a move, so the picture would slip.
    return Gesture.Pan()
      .withTestId('preview')
      .minDistance(1)
      .onBegin(({ x, y }) => {
        startView.set(view.get());
        steering.set(false);
        scheduleOnRN(begin, [x, y] as Point);
      })
      .onTouchesDown(({ allTouches }) => {
        const second = allTouches.length > 1;
        fingers.set({ ...(second ? fingers.get() : NO_FINGERS), touches: allTouches, isTap: !second });
        if (second) scheduleOnRN(letGo);
      })
      .onTouchesMove(({ allTouches }) => {
        const next = followFingers(fingers.get(), allTouches);
        fingers.set(next);
        if (next.isTap) return;
        if (steering.get()) view.set(chain(moveMatrix(next.move), startView.get()));
        scheduleOnRN(update, next.move, [allTouches[0].x, allTouches[0].y] as Point);
      })
      .onFinalize(({ x, y }) => scheduleOnRN(end, fingers.get().isTap ? ([x, y] as Point) : null));
  }, [driver, view, steering, startView, fingers]);
}
