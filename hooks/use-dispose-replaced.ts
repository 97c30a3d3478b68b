import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';

interface Disposable {
  dispose(): void;
}

/** A canvas may still be reading one of the last few. */
const KEPT = 4;

/**
 * Frees the Skia objects that a canvas has shown, since the garbage collector does not know how large they are.
 * Only the UI thread may do it: it can lag behind JavaScript, and drawing a freed object closes the app.
 */
export function useDisposeReplaced(shown: Pick<DerivedValue<Disposable | null>, 'get'>): void {
  const recent = useSharedValue<Disposable[]>([]);
  useAnimatedReaction(
    () => shown.get(),
    (newest, previous) => {
      if (!newest || newest === previous) return;
      const all = [...recent.get(), newest];
      if (all.length > KEPT) all.shift()?.dispose();
      recent.set(all);
    },
  );
}
