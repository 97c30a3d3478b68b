import { Dimensions, PixelRatio } from 'react-native';
import type { Size } from '@/flame/camera';
import { clamp, LIMITS } from '@/flame/schema';

export interface SizePreset extends Size {
  label: string;
}

const inPixels = (points: number): number => clamp(Math.round(points * PixelRatio.get()), LIMITS.pixels);

export function sizePresets(): SizePreset[] {
  const screen = Dimensions.get('screen');
  return [
    { label: 'Wallpaper', width: inPixels(screen.width), height: inPixels(screen.height) },
    { label: 'Square', width: 2048, height: 2048 },
    { label: '4K', width: 3840, height: 2160 },
    // 210 × 297 mm at 300 dots an inch.
    { label: 'A4 print', width: 2480, height: 3508 },
  ];
}

/** Upright or on its side. */
export const isSameSize = (a: Size, b: Size): boolean =>
  (a.width === b.width && a.height === b.height) || (a.width === b.height && a.height === b.width);
