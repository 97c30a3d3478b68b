import { PixelRatio } from 'react-native';
import type { Size } from '@/flame/camera';

const TILE_POINTS = 120;
/** At a tile's low quality, a third pixel to the point would add time and grain but no detail. */
const SIDE = Math.round(TILE_POINTS * Math.min(2, Math.max(1.5, PixelRatio.get())));

/** The pixels of one picture in a grid of three columns. */
export const TILE_SIZE: Size = { width: SIDE, height: SIDE };
