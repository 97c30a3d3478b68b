import { Dimensions, PixelRatio } from 'react-native';
import type { Size } from '@/flame/camera';
import { clamp, LIMITS } from '@/flame/schema';

export interface SizePreset extends Size {
  label: string;
}

const inPixels = (points: number): number => clamp(Math.round(points * PixelRatio.get()), LIMITS.pixels);

/** Lies the way the frame does, so that a wide picture is not cropped to a tall one. A square frame takes it as it is. */
function turnedLike(frame: Size, preset: SizePreset): SizePreset {
  const isCrosswise = (frame.width - frame.height) * (preset.width - preset.height) < 0;
  return isCrosswise ? { ...preset, width: preset.height, height: preset.width } : preset;
}

export function sizePresets(frame: Size): SizePreset[] {
  const screen = Dimensions.get('screen');
  return [
    { label: 'Wallpaper', width: inPixels(screen.width), height: inPixels(screen.height) },
    { label: 'Square', width: 2048, height: 2048 },
    turnedLike(frame, { label: '4K', width: 3840, height: 2160 }),
    // 210 × 297 mm at 300 dots an inch.
    turnedLike(frame, { label: 'A4 print', width: 2480, height: 3508 }),
  ];
}

/** Upright or on its side. */
export const isSameSize = (a: Size, b: Size): boolean =>
  (a.width === b.width && a.height === b.height) || (a.width === b.height && a.height === b.width);
