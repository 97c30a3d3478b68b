import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import type { SkiaPictureViewHandle } from '@shopify/react-native-skia/lib/typescript/src/views/SkiaPictureView.web';
import { useCallback, useEffect, useRef, type ComponentType, type Ref } from 'react';
import type { ViewProps } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { recordScene } from './draw-scene';
import type { SceneCanvasProps } from './scene-canvas';

type WebSurface = SkiaPictureViewHandle & { canvasRef(): HTMLCanvasElement };

const PictureView = SkiaPictureView as unknown as ComponentType<ViewProps & { ref: Ref<WebSurface> }>;

/** Skia's `Canvas` never frees its recordings on the web, and each would keep a frame's pixels alive. */
export function SceneCanvas({ size, scene, view }: SceneCanvasProps) {
  const surface = useRef<WebSurface>(null);
  const shown = useRef<SkPicture>(null);

  const show = useCallback((picture: SkPicture | null) => {
    if (picture) surface.current?.setPicture(picture);
    shown.current?.dispose();
    shown.current = picture;
  }, []);

  useAnimatedReaction(
    () => [scene.get(), view.get()] as const,
    (inputs) => surface.current && show(recordScene(...inputs)),
    [scene, view, show],
  );
  useEffect(() => () => show(null), [show]);

  // Skia labels its sRGB pixels as Display P3, which would show them more saturated than an export.
  const showAsSrgb = (): void => {
    const context = surface.current?.canvasRef().getContext('webgl2');
    if (context) context.drawingBufferColorSpace = 'srgb';
    surface.current?.redraw();
  };

  return <PictureView ref={surface} style={size} onLayout={showAsSrgb} />;
}
