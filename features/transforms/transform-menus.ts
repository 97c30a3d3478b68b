import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link-2';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trash from 'lucide-react-native/icons/trash';
import Triangle from 'lucide-react-native/icons/triangle';
import { showMenu } from '@/components';
import { applyEdit, currentSelection, onLayer } from '@/features/editor/store';
import {
  addFinalTransform,
  addLinkedTransform,
  addSymmetry,
  addTransform,
  deleteTransform,
  duplicateTransform,
  moveTransform,
} from '@/flame/edits';
import type { Layer } from '@/flame/schema';
import { askForSymmetry } from './components/symmetry-sheet';
import { transformName } from './transform-look';

const editLayer = (edit: (layer: Layer) => Layer) => () => applyEdit(onLayer(edit));

export function showAddMenu(): void {
  const { layer, transform } = currentSelection();
  const number = layer.transforms.findIndex((other) => other === transform) + 1;
  void showMenu('Add', [
    { label: 'Transform', icon: Triangle, run: editLayer((old) => addTransform(old)) },
    {
      label: 'Linked transform',
      caption: number ? `Always and only follows transform ${number}` : 'Select a numbered transform first',
      icon: Link,
      disabled: !number,
      run: editLayer((old) => addLinkedTransform(old, old.transforms[number - 1].id)),
    },
    {
      label: 'Final transform',
      caption: 'Bends the finished layer, like a lens',
      icon: Flag,
      disabled: !!layer.finalTransform,
      run: editLayer(addFinalTransform),
    },
    {
      label: 'Symmetry',
      caption: 'Turned or mirrored copies',
      icon: Snowflake,
      async run() {
        const symmetry = await askForSymmetry();
        if (symmetry) applyEdit(onLayer((old) => addSymmetry(old, symmetry)));
      },
    },
  ]);
}

export function showTransformMenu(): void {
  const { layer, transform } = currentSelection();
  if (!transform) return;
  const { id } = transform;
  const index = layer.transforms.indexOf(transform);
  const ofNumbered = [
    { label: 'Duplicate', icon: Copy, run: editLayer((old) => duplicateTransform(old, id)) },
    {
      label: 'Move earlier',
      icon: ArrowLeft,
      disabled: index === 0,
      run: editLayer((old) => moveTransform(old, id, index - 1)),
    },
    {
      label: 'Move later',
      icon: ArrowRight,
      disabled: index === layer.transforms.length - 1,
      run: editLayer((old) => moveTransform(old, id, index + 1)),
    },
  ];
  void showMenu(transformName(layer, transform), [
    ...(index < 0 ? [] : ofNumbered),
    { label: 'Delete transform', icon: Trash, destructive: true, run: editLayer((old) => deleteTransform(old, id)) },
  ]);
}
