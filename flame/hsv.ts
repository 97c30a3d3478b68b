/** Hue in degrees; saturation and value from 0 to 1. */
export type Hsv = [number, number, number];

/** Channels run from 0 to 255. */
export function rgbToHsv([red, green, blue]: readonly number[]): Hsv {
  const top = Math.max(red, green, blue);
  const spread = top - Math.min(red, green, blue);
  if (spread === 0) return [0, 0, top / 255];
  const sector =
    top === red ? (green - blue) / spread : top === green ? 2 + (blue - red) / spread : 4 + (red - green) / spread;
  return [(60 * sector + 360) % 360, spread / top, top / 255];
}

export function hsvToRgb([hue, saturation, value]: Hsv): number[] {
  return [5, 3, 1].map((offset) => {
    const sector = (((offset + hue / 60) % 6) + 6) % 6;
    return 255 * value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
  });
}
