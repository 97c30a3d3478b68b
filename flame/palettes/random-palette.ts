import { clamp, type Palette } from '../schema';
import type { Random } from '../seeded-random';
import { evenPalette } from './named';
import { oklchColor, purestLightness } from './oklch';

/** Degrees of hue from the first colour family to the second: neighbours, a third of the wheel, or opposites. */
const HARMONIES = [55, 80, 120, 150, 180];

/** Painters shade towards violet and light towards yellow; a hue that only darkens looks dirty. */
const [SHADOW_HUE, LIGHT_HUE] = [295, 100];

function turnTowards(hue: number, target: number, degrees: number): number {
  const gap = ((((target - hue) % 360) + 540) % 360) - 180;
  return hue + Math.sign(gap) * Math.min(degrees, Math.abs(gap));
}

/** One hue's shade, pure colour and tint. */
function family(hue: number, random: Random): string[] {
  const drift = random.between(20, 40);
  const saturation = random.between(0.85, 1);
  const pure = clamp(purestLightness(hue), { min: 0.6, max: 0.84 });
  return [
    oklchColor(pure - random.between(0.14, 0.22), saturation, turnTowards(hue, SHADOW_HUE, drift)),
    oklchColor(pure, saturation, hue),
    oklchColor((pure + 1) / 2, saturation, turnTowards(hue, LIGHT_HUE, drift / 2)),
  ];
}

/** Two related colour families that meet in a highlight, so that mixing them never gives mud. */
export function randomPalette(random: Random): Palette {
  const hue = random.between(0, 360);
  const [first, second] = [hue, hue + random.pick(HARMONIES) * random.pick([-1, 1])].map((at) => family(at, random));
  const highlight = oklchColor(0.97, 0.8, turnTowards(hue, LIGHT_HUE, 60));
  const echo = random.chance(0.5) ? [second[1], second[2]] : [];
  return evenPalette([...first, highlight, ...[...second].reverse(), ...echo]);
}
