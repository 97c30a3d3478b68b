import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { useDisposeReplaced } from '@/hooks/use-dispose-replaced';
import { recordScene } from './draw-scene';
import type { Scene } from './scene';

export interface SceneCanvasProps {
  /** A phone's canvas keeps this size and is clipped, since resizing it means a new drawing surface. */
  largest: Size;
  scene: SharedValue<Scene>;
  view: SharedValue<number[]>;
}

/** Redraws on the UI thread, so a pinch keeps the screen's rate whatever JavaScript is doing. */
export const SceneCanvas = memo(function SceneCanvas({ largest, scene, view }: SceneCanvasProps) {
  const picture = useDerivedValue(() => recordScene(scene.get(), view.get()));
  // A recording keeps its images alive.
  useDisposeReplaced(picture);
  return (
    <Canvas style={largest} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
});
