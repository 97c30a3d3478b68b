import dayjs from 'dayjs';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gpu from 'lucide-react-native/icons/gpu';
import type { Glyph, StatusTone } from '@/components';
import type { Product } from '@/services/billing';
import { isOnTrial, type Entitlements } from './entitlements';

export const ADD_ONS: Record<Product, { name: string; icon: Glyph; description: string }> = {
  gpu: {
    name: 'GPU rendering',
    icon: Gpu,
    description:
      'Renders pictures and videos on the graphics chip. Its speed depends on your device, and a few fractals still need the CPU.',
  },
  sequencer: {
    name: 'Sequencer',
    icon: Clapperboard,
    description: 'A timeline of keyframed clips, with music that drives the motion, for videos of up to an hour.',
  },
};

export function standingOf(product: Product, entitlements: Entitlements): { label: string; tone: StatusTone } {
  if (entitlements[product] === 'owned') return { label: 'Owned', tone: 'success' };
  if (entitlements[product] === 'pending') return { label: 'Waiting for approval', tone: 'info' };
  if (product !== 'gpu' || !entitlements.trialEndsAt) return { label: 'Not owned', tone: 'muted' };
  if (!isOnTrial(entitlements)) return { label: 'Trial ended', tone: 'muted' };
  return { label: `On trial until ${dayjs(entitlements.trialEndsAt).format('D MMM, HH:mm')}`, tone: 'warning' };
}
