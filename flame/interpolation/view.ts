import { formatColor, parseColor } from '../color';
import type { Camera, RenderSettings } from '../schema';
import { mix, mixDegrees, mixFields, mixGeometric, mixLists } from './numbers';

export function interpolateCamera(from: Camera, to: Camera, t: number): Camera {
  // The centre keeps pace with the view's width. At a steady pace, a deep zoom would lose its target on the way.
  const widening = Math.log(from.scale / to.scale);
  const travelled = widening === 0 ? t : Math.expm1(widening * t) / Math.expm1(widening);
  return {
    ...mixFields(from, to, travelled, ['centerX', 'centerY']),
    ...mixFields(from, to, t, ['centerZ', 'perspective']),
    scale: mixGeometric(from.scale, to.scale, t),
    distance: mixGeometric(from.distance, to.distance, t),
    rotate: mixDegrees(from.rotate, to.rotate, t),
    yaw: mixDegrees(from.yaw, to.yaw, t),
    pitch: mixDegrees(from.pitch, to.pitch, t),
  };
}

const TONE = ['gamma', 'gammaThreshold', 'brightness', 'vibrancy', 'highlightPower'] as const;
const FILTERS = ['filterRadius', 'densityRadius', 'densityMinimum', 'densityCurve'] as const;

function interpolateBackground(from: string, to: string, t: number): string {
  if (from === to || from === 'transparent' || to === 'transparent') return t <= 0.5 ? from : to;
  return formatColor(mixLists(parseColor(from), parseColor(to), t).slice(0, 3));
}

/** The seed stays the first keyframe's, so that the grain moves with the flame and does not boil. */
export function interpolateRender(from: RenderSettings, to: RenderSettings, t: number): RenderSettings {
  return {
    ...from,
    ...mixFields(from, to, t, [...TONE, ...FILTERS]),
    supersample: Math.round(mix(from.supersample, to.supersample, t)),
    background: interpolateBackground(from.background, to.background, t),
  };
}
