import type { BlendMode, Layer } from '@/flame/schema';

export const BLEND_NAMES: Record<BlendMode, string> = {
  normal: 'Normal',
  add: 'Add',
  screen: 'Screen',
  multiply: 'Multiply',
};

export function describeLayer({ subFlameRef, visible, blend, opacity }: Layer): string {
  const look = visible ? [BLEND_NAMES[blend], `${Math.round(100 * opacity)}%`] : ['Hidden'];
  return [...(subFlameRef ? ['Sub-flame'] : []), ...look].join(' · ');
}
