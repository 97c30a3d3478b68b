import type { Size } from '@/flame/camera';
import type { Fractal } from '@/flame/schema';
import { engine } from './engine';
import { files } from './files';

const QUALITY = 40;

/** Draws a small picture of a fractal into a file. Returns an address that shows it even if the disk is full. */
export async function savePicture(path: string, fractal: Fractal, size: Size, signal: AbortSignal): Promise<string> {
  const { uri } = await engine.call('thumbnail', { fractal, ...size, quality: QUALITY }, { signal });
  await files.writeBase64(path, uri.slice(uri.indexOf(',') + 1)).catch(() => {});
  return uri;
}
