import { PaintStyle, Skia, type SkPaint } from '@shopify/react-native-skia';

// The preview shows art, so its inks are the same in both themes.
export const INK = '#000000';
export const PAPER = '#ffffff';

/** Sets up the one paint that a drawing shares. Without a width it fills. */
export function inked(paint: SkPaint, color: string, alpha = 1, width = 0): SkPaint {
  'worklet';
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(alpha);
  paint.setStyle(width > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(width);
  return paint;
}
