import { PixelRatio } from 'react-native';
import type { Size } from '@/flame/camera';
import { clamp } from '@/flame/schema';

const TILE_POINTS = 120;
/** At a tile's low quality, a third pixel to the point would add time and grain but no detail. */
const SIDE = Math.round(TILE_POINTS * clamp(PixelRatio.get(), { min: 1.5, max: 2 }));

/** The pixels of one picture in a grid of three columns. */
export const TILE_SIZE: Size = { width: SIDE, height: SIDE };
