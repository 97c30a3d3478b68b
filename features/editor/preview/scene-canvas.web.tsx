import type { SkPicture } from '@shopify/react-native-skia';
import type { CanvasKit, SkPicture as KitPicture, Surface } from 'canvaskit-wasm';
import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { recordScene } from './draw-scene';
import type { SceneCanvasProps } from './scene-canvas';
import { drawsInSoftware } from './software-drawing';

const GPU_CACHE_BYTES = 64 * 2 ** 20;

/**
 * Skia's own web view is not used. It never frees its recordings, each of which keeps a frame's pixels alive; it
 * leaks a surface at every resize; and it labels sRGB pixels as Display P3, more saturated than an export.
 */
function openSurface(canvas: HTMLCanvasElement) {
  const kit = (globalThis as unknown as { CanvasKit: CanvasKit }).CanvasKit;
  const handle = kit.GetWebGLContext(canvas, { antialias: 0, depth: 0 });
  const context = kit.MakeWebGLContext(handle);
  if (!context) throw new Error('The preview needs WebGL, which this browser has switched off.');
  context.setResourceCacheLimitBytes(GPU_CACHE_BYTES);
  let surface: Surface | null = null;

  return {
    draw(picture: SkPicture, size: Size): void {
      const density = Math.min(devicePixelRatio, drawsInSoftware() ? 2 : Infinity);
      const [width, height] = [size.width, size.height].map((side) => Math.round(side * density));
      if (!surface || canvas.width !== width || canvas.height !== height) {
        surface?.delete();
        Object.assign(canvas, { width, height });
        Object.assign(canvas.style, { width: `${size.width}px`, height: `${size.height}px` });
        surface = kit.MakeOnScreenGLSurface(context, width, height, kit.ColorSpace.SRGB);
        surface?.getCanvas().scale(density, density);
      }
      surface?.getCanvas().clear(kit.TRANSPARENT);
      surface?.getCanvas().drawPicture((picture as unknown as { ref: KitPicture }).ref);
      surface?.flush();
    },
    close(): void {
      surface?.delete();
      context.delete();
      // A browser keeps only a few contexts, and would otherwise hold this one until the canvas is collected.
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
      kit.deleteContext(handle);
    },
  };
}

/** Follows the viewport's size by itself. */
export function SceneCanvas({ scene, view }: SceneCanvasProps) {
  const holder = useRef<HTMLDivElement>(null);
  const surface = useRef<ReturnType<typeof openSurface>>(null);
  const [restorations, setRestorations] = useState(0);

  useEffect(() => {
    const canvas = holder.current!.appendChild(document.createElement('canvas'));
    const opened = (surface.current = openSurface(canvas));
    canvas.addEventListener('webglcontextlost', (event) => event.preventDefault());
    canvas.addEventListener('webglcontextrestored', () => setRestorations(restorations + 1));
    return () => {
      surface.current = null;
      opened.close();
      canvas.remove();
    };
  }, [restorations]);

  useAnimatedReaction(
    () => [scene.get(), view.get()] as const,
    ([shown, matrix]) => {
      if (!surface.current) return;
      const picture = recordScene(shown, matrix);
      surface.current.draw(picture, shown.viewport);
      picture.dispose();
    },
    [scene, view, restorations],
  );

  return <div ref={holder} style={{ display: 'flex' }} />;
}
