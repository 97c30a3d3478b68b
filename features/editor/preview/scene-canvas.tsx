import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { recordScene } from './draw-scene';
import type { Scene } from './scene';

export interface SceneCanvasProps {
  /** A phone's canvas keeps this size and is clipped, since resizing it means a new drawing surface. */
  largest: Size;
  scene: SharedValue<Scene>;
  view: SharedValue<number[]>;
}

/** The canvas may still be reading one of the last few. */
const RECORDINGS_KEPT = 4;

/** Redraws on the UI thread, so a pinch keeps the screen's rate whatever JavaScript is doing. */
export const SceneCanvas = memo(function SceneCanvas({ largest, scene, view }: SceneCanvasProps) {
  const picture = useDerivedValue(() => recordScene(scene.get(), view.get()));

  // A recording keeps its images alive, and the garbage collector does not know how large they are.
  const recent = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => picture.get(),
    (newest, previous) => {
      if (newest === previous) return;
      const all = [...recent.get(), newest];
      if (all.length > RECORDINGS_KEPT) all.shift()?.dispose();
      recent.set(all);
    },
  );

  return (
    <Canvas style={largest} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});
