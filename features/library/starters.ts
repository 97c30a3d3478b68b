import Square from 'lucide-react-native/icons/square';
import type { MenuAction } from '@/components';
import { blankFractal } from '@/flame/defaults';
import { IMPORT_ACTIONS } from '../files/import-fractals';
import { openEditor } from './open-editor';
import { addFractal } from './store';

/** The ways to a new fractal, in the New menu and in the empty library. The first is the main one. */
export const STARTERS: MenuAction[] = [
  {
    label: 'Blank',
    caption: 'Three plain transforms to build on',
    icon: Square,
    run: async () => openEditor((await addFractal(blankFractal())).id),
  },
  ...IMPORT_ACTIONS,
];
