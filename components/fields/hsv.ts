import { formatColor, parseColor } from '@/flame/color';

/** Hue in degrees; saturation and value from 0 to 100. */
export interface Hsv {
  hue: number;
  saturation: number;
  value: number;
}

export function hsvToHex({ hue, saturation, value }: Hsv): string {
  const channel = (offset: number): number => {
    const sector = (offset + hue / 60) % 6;
    return 2.55 * value * (1 - (saturation / 100) * Math.max(0, Math.min(sector, 4 - sector, 1)));
  };
  return formatColor([channel(5), channel(3), channel(1)]);
}

export function hexToHsv(hex: string): Hsv {
  const [r, g, b] = parseColor(hex);
  const max = Math.max(r, g, b);
  const chroma = max - Math.min(r, g, b);
  const sector = chroma && (max === r ? (g - b) / chroma + 6 : max === g ? (b - r) / chroma + 2 : (r - g) / chroma + 4);
  return { hue: (60 * sector) % 360, saturation: max && (100 * chroma) / max, value: max / 2.55 };
}
