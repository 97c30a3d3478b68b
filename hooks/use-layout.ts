import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '@/constants/theme';
import { clamp } from '@/flame/schema';

export interface Layout {
  width: number;
  height: number;
  /** A sidebar replaces the root tabs. */
  wide: boolean;
  /** A right panel replaces the sheet under a preview. */
  split: boolean;
  panelWidth: number;
  /** Tiles across the library. */
  columns: number;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const wide = width >= BREAKPOINTS.tablet;
  return {
    width,
    height,
    wide,
    // A phone on its side has no height to spare for a sheet either.
    split: width > height && width >= 600,
    panelWidth: clamp(width * 0.35, { min: 360, max: 480 }),
    columns: width >= BREAKPOINTS.desktop ? 4 : wide ? 3 : 2,
  };
}
