import Code from 'lucide-react-native/icons/code';
import Dices from 'lucide-react-native/icons/dices';
import Shapes from 'lucide-react-native/icons/shapes';
import Square from 'lucide-react-native/icons/square';
import type { MenuAction } from '@/components';
import { createRandom } from '@/features/create/create-random';
import { createInChosenStyle } from '@/features/create/style-picker';
import { createFromScript } from '@/features/script/create-from-script';
import { blankFractal } from '@/flame/defaults';
import { IMPORT_ACTIONS } from '../files/import-fractals';
import { openEditor } from './open-editor';
import { addFractal } from './store';

/** The ways to a new fractal, in the New menu and in the empty library, which makes most of the first three. */
export const STARTERS: MenuAction[] = [
  { label: 'Random', caption: 'Leave it all to chance', icon: Dices, run: () => createRandom() },
  { label: 'Script', caption: 'New from a bundled script, or your own', icon: Code, run: createFromScript },
  {
    label: 'Blank',
    caption: 'Three plain transforms to build on',
    icon: Square,
    run: async () => openEditor((await addFractal(blankFractal())).id),
  },
  {
    label: 'Choose a style',
    caption: 'A random fractal in a form that you pick',
    icon: Shapes,
    run: createInChosenStyle,
  },
  ...IMPORT_ACTIONS,
];
