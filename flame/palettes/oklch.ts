import { formatColor } from '../color';
import { radians } from '../matrix';

/** Ottosson's Oklab, in polar form, to linear sRGB. */
function linearRgb(lightness: number, chroma: number, hue: number): number[] {
  const [a, b] = [chroma * Math.cos(radians(hue)), chroma * Math.sin(radians(hue))];
  const long = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short,
    -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short,
    -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short,
  ];
}

function greatestChroma(lightness: number, hue: number): number {
  let chroma = 0;
  for (let step = 0.2; step > 0.0002; step /= 2) {
    if (linearRgb(lightness, chroma + step, hue).every((value) => value >= 0 && value <= 1)) chroma += step;
  }
  return chroma;
}

/** Where a hue is most colourful: high for yellow, which turns to olive below it, and low for blue. */
export function purestLightness(hue: number): number {
  const candidates = Array.from({ length: 26 }, (_, index) => 0.45 + index * 0.02);
  const chromas = candidates.map((lightness) => greatestChroma(lightness, hue));
  return candidates[chromas.indexOf(Math.max(...chromas))];
}

const encode = (linear: number): number => (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);

/** `#rrggbb`. `saturation` is the share of the chroma that sRGB can show at that lightness and hue. */
export function oklchColor(lightness: number, saturation: number, hue: number): string {
  const channels = linearRgb(lightness, saturation * greatestChroma(lightness, hue), hue);
  return formatColor(channels.map((value) => 255 * encode(value)));
}
