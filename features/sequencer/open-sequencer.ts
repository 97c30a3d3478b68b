import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Plus from 'lucide-react-native/icons/plus';
import { showMenu } from '@/components';
import { formatTime } from '@/features/animate/format-time';
import { animations } from '@/features/animate/store';
import { push } from '@/features/navigation/routes';
import { isUnlocked } from '@/features/store';
import { durationOf } from '@/flame/animation';
import type { Animation } from '@/flame/schema';

const open = ({ id }: Animation): void => push('Sequencer', { animationId: id });

/** Starts a sequence from a basic animation, or offers the last one that was started from its fractal. */
export function openSequencer(basic: Animation): void {
  const last = animations.all().find(({ mode, fractalId }) => mode === 'sequence' && fractalId === basic.fractalId);
  if (!last || !isUnlocked('sequencer')) return open(basic);
  void showMenu('Sequencer', [
    {
      label: `Continue "${last.name}"`,
      caption: formatTime(durationOf(last)),
      icon: ChartGantt,
      run: () => open(last),
    },
    { label: 'New sequence', icon: Plus, run: () => open(basic) },
  ]);
}
