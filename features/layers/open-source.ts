import { showNotice } from '@/components';
import { applyEdit, currentSelection } from '@/features/editor/store';
import { addFractal } from '@/features/library/store';
import { push } from '@/features/navigation/routes';
import { updateLayer } from '@/flame/edits';
import type { Layer } from '@/flame/schema';

/** A layer that holds its own copy first gives that copy to the library, and follows it there from then on. */
export async function openSource({ id, subFlameRef: ref }: Layer): Promise<void> {
  if (!ref) return;
  const fractalId = ref.embedded ? (await addFractal(ref.embedded)).id : ref.fractalId;
  const subFlameRef = { fractalId, matrix: ref.matrix };
  if (!applyEdit((fractal) => updateLayer(fractal, id, (layer) => ({ ...layer, subFlameRef })))) return;
  const keptCopy = currentSelection().fractal.layers.some((layer) => layer.id === id && layer.subFlameRef?.embedded);
  if (keptCopy) showNotice('A keyframe keeps its own copy. To use your changes there, add this sub-flame again.');
  push('Editor', { fractalId });
}
