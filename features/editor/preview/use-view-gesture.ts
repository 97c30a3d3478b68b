import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewMove } from '@/flame/edits';
import type { Point } from './stage';
import type { ViewDriver } from './view-driver';
import { chain, moveMatrix, NO_MOVE, pivoted } from './view-matrix';

/** Two fingers always turn a little while they pinch. Less than this is not meant. */
const TWIST_TO_ROTATE = (12 * Math.PI) / 180;
const TAP_SLOP = 4;

/** Pan, pinch and twist. The picture follows on the UI thread, and the driver edits the document behind it. */
export function useViewGesture(view: SharedValue<number[]>, driver: ViewDriver): ComposedGesture {
  const steering = useSharedValue(false);
  const startView = useSharedValue<number[]>([]);
  const move = useSharedValue(NO_MOVE);
  const twisting = useSharedValue(false);
  const isTap = useSharedValue(true);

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
    const moveTo = (next: ViewMove, point?: Point): void => {
      'worklet';
      move.set(next);
      isTap.set(false);
      if (steering.get()) view.set(chain(moveMatrix(next), startView.get()));
      scheduleOnRN(update, next, point);
    };
    const takeOver = (): void => {
      'worklet';
      isTap.set(false);
      scheduleOnRN(letGo);
    };

    // The pan begins with the first finger and ends with the last, so it brackets the other two.
    const pan = Gesture.Pan()
      .withTestId('preview-pan')
      .averageTouches(true)
      .minDistance(TAP_SLOP)
      .onBegin(({ x, y }) => {
        startView.set(view.get());
        move.set(NO_MOVE);
        twisting.set(false);
        isTap.set(true);
        steering.set(false);
        scheduleOnRN(begin, [x, y] as Point);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        const last = move.get();
        moveTo({ ...last, x: last.x + changeX, y: last.y + changeY }, [x, y]);
      })
      .onFinalize(({ x, y }) => scheduleOnRN(end, isTap.get() ? ([x, y] as Point) : null));

    const pinch = Gesture.Pinch()
      .onStart(takeOver)
      .onChange(({ focalX, focalY, scaleChange }) => moveTo(pivoted(move.get(), [focalX, focalY], scaleChange, 0)));

    const twist = Gesture.Rotation()
      .onStart(takeOver)
      .onChange(({ anchorX, anchorY, rotation, rotationChange }) => {
        if (twisting.get()) moveTo(pivoted(move.get(), [anchorX, anchorY], 1, (rotationChange * 180) / Math.PI));
        else twisting.set(Math.abs(rotation) > TWIST_TO_ROTATE);
      });

    return Gesture.Simultaneous(pan, pinch, twist);
  }, [driver, view, steering, startView, move, twisting, isTap]);
}
