import { Canvas, Picture } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { recordScene } from './draw-scene';
import type { Scene } from './scene';

export interface SceneCanvasProps {
  size: Size;
  scene: SharedValue<Scene>;
  view: SharedValue<number[]>;
}

/** Redraws on the UI thread, so a pinch keeps the screen's rate whatever JavaScript is doing. */
export function SceneCanvas({ size, scene, view }: SceneCanvasProps) {
  const picture = useDerivedValue(() => recordScene(scene.get(), view.get()));
  return (
    <Canvas style={size} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}
