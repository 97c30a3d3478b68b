import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/flame/camera';
import type { BlendMode } from '@/flame/schema';
import type { Point, Rect } from './stage';

export interface PlacedImage {
  image: SkImage;
  /** Where it lay when it was rendered, so that it follows the camera until the next one arrives. */
  pixelsToPlane: number[];
}

export interface SceneLayer extends PlacedImage {
  opacity: number;
  blend: BlendMode;
}

export type Glyph = 'O' | 'X' | 'Y' | 'Z' | 'turn';

/** What a tool draws over the picture. Points are in the picture plane; widths and handles keep their size. */
export type Mark =
  | { kind: 'outline'; points: Point[]; color: string; width: number; alpha: number; fillAlpha?: number }
  | { kind: 'handle'; at: Point; color: string; glyph: Glyph };

export interface Scene {
  /** Bottom first. */
  layers: SceneLayer[];
  /** Whether to show that the background is transparent. */
  checks: boolean;
  viewport: Size;
  frame: Rect;
  marks: Mark[];
}
