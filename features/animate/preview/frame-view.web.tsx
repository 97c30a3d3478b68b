import { useEffect, useRef } from 'react';
import type { FrameViewProps } from './frame-view';
import { onPicture } from './player';

/** The browser decodes off the main thread, which Skia's WebAssembly build cannot. */
export function FrameView({ player, size }: FrameViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    let [asked, shown] = [0, 0];
    return onPicture(player, async (file) => {
      const turn = ++asked;
      const bitmap = await createImageBitmap(new Blob([file as BlobPart]));
      const target = canvas.current;
      if (target && turn > shown) {
        shown = turn;
        [target.width, target.height] = [bitmap.width, bitmap.height];
        target.getContext('2d')?.drawImage(bitmap, 0, 0);
      }
      bitmap.close();
    });
  }, [player]);
  return <canvas ref={canvas} style={{ ...size, objectFit: 'cover' }} />;
}
