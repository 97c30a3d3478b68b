import Box from 'lucide-react-native/icons/box';
import Pencil from 'lucide-react-native/icons/pencil';
import { showMenu } from '@/components';
import { detailsAction } from '@/features/breeder/fractal-details';
import { exportAction } from '@/features/files/export-fractal';
import { addFractal } from '@/features/library/store';
import { askToRename } from '@/features/library/tile-actions';
import { push } from '@/features/navigation/routes';
import { convertTo3D } from '@/flame/edits';
import { currentSelection } from './store';

export function showFractalMenu(): void {
  const { fractal } = currentSelection();
  const convert = {
    label: 'Convert to 3D',
    caption: 'Opens a 3D copy. This fractal stays 2D.',
    icon: Box,
    run: async () => push('Editor', { fractalId: (await addFractal(convertTo3D(fractal))).id }),
  };
  void showMenu(fractal.name, [
    { label: 'Rename', icon: Pencil, run: () => askToRename(fractal) },
    exportAction(fractal),
    detailsAction(fractal),
    ...(fractal.dimension === '2D' ? [convert] : []),
  ]);
}
