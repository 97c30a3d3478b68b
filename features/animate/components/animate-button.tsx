import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { attempt, IconButton } from '@/components';
import { currentSelection } from '@/features/editor/store';
import { animateFractal } from '../actions';

/** In the Editor's header. */
export function AnimateButton() {
  const animate = () => attempt(() => animateFractal(currentSelection().fractal));
  return <IconButton icon={Clapperboard} label="Animate" onPress={animate} />;
}
