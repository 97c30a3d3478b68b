import { currentSelection, useSession, type Edit } from '@/features/editor/store';
import { paletteOf, updatePalette } from '@/flame/edits';
import type { Palette } from '@/flame/schema';

/** The palette that the selected layer draws with. */
export const usePalette = (): Palette => useSession(({ fractal, layer }) => paletteOf(fractal, layer));

/** Lifts an edit of that palette to the fractal. */
export function onPalette(edit: (palette: Palette) => Palette): Edit {
  const { id } = currentSelection().layer;
  return (fractal) => updatePalette(fractal, id, edit);
}

export function currentPalette(): Palette {
  const { fractal, layer } = currentSelection();
  return paletteOf(fractal, layer);
}
