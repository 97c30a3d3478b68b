import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link-2';
import Pencil from 'lucide-react-native/icons/pencil';
import Open from 'lucide-react-native/icons/square-arrow-out-up-right';
import Trash from 'lucide-react-native/icons/trash';
import Triangle from 'lucide-react-native/icons/triangle';
import { askForName, showMenu } from '@/components';
import { applyEdit, currentSelection } from '@/features/editor/store';
import { pickFractal } from '@/features/library/pick-fractal';
import {
  addBlankLayer,
  addSubFlame,
  copyLayers,
  deleteLayer,
  duplicateLayer,
  moveLayer,
  updateLayer,
} from '@/flame/edits';
import type { Layer } from '@/flame/schema';
import { chooseLayers } from './components/layer-chooser';
import { openSource } from './open-source';

async function copyFromLibrary(): Promise<void> {
  const source = await pickFractal({ title: 'Copy layers from' });
  if (!source) return;
  const ids = await chooseLayers(source);
  if (ids.length > 0) applyEdit((fractal) => copyLayers(fractal, source, ids));
}

async function placeSubFlame(): Promise<void> {
  const source = await pickFractal({ title: 'Choose a sub-flame', excludedId: currentSelection().fractal.id });
  if (source) applyEdit((fractal) => addSubFlame(fractal, source));
}

export function showAddLayerMenu(): void {
  void showMenu('Add layer', [
    { label: 'Blank layer', icon: Triangle, run: () => applyEdit(addBlankLayer) },
    { label: 'Copy from a fractal', caption: 'Its layers become yours to edit', icon: Images, run: copyFromLibrary },
    { label: 'Sub-flame', caption: 'Shows another fractal, and follows its changes', icon: Link, run: placeSubFlame },
  ]);
}

async function rename({ id, name: initial }: Layer): Promise<void> {
  const name = await askForName({ title: 'Rename layer', initial });
  if (name) applyEdit((fractal) => updateLayer(fractal, id, (layer) => ({ ...layer, name })));
}

export function showLayerMenu(layer: Layer): void {
  const { id } = layer;
  const { layers } = currentSelection().fractal;
  const index = layers.findIndex((other) => other.id === id);
  const moveTo = (to: number) => ({
    disabled: !layers[to],
    run: () => applyEdit((fractal) => moveLayer(fractal, id, to)),
  });
  void showMenu(layer.name, [
    ...(layer.subFlameRef ? [{ label: 'Open the source', icon: Open, run: () => openSource(layer) }] : []),
    { label: 'Rename', icon: Pencil, run: () => rename(layer) },
    { label: 'Duplicate', icon: Copy, run: () => applyEdit((fractal) => duplicateLayer(fractal, id)) },
    { label: 'Move up', icon: ArrowUp, ...moveTo(index + 1) },
    { label: 'Move down', icon: ArrowDown, ...moveTo(index - 1) },
    {
      label: 'Delete layer',
      icon: Trash,
      destructive: true,
      run: () => applyEdit((fractal) => deleteLayer(fractal, id)),
    },
  ]);
}
