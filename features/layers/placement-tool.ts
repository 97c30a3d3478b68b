import { figureTool } from '@/features/editor/handles/figure-tool';
import { onLayer, type Edit } from '@/features/editor/store';
import { placementOf, withPlacement } from '@/flame/edits';
import { identity } from '@/flame/matrix';

/** Lifts a change of the matrix that places the selected layer to the fractal. */
export const onPlacement = (change: (matrix: number[]) => number[]): Edit =>
  onLayer((layer) => withPlacement(layer, change(placementOf(layer))));

/** Handles that move, scale and rotate the whole selected layer. */
export const PLACEMENT_TOOL = figureTool(({ fractal, layer }, { planeToScreen }) => ({
  figure: {
    matrix: placementOf(layer),
    toPlane: layer.subFlameRef ? layer.placement : identity(fractal.dimension),
    planeToScreen,
  },
  color: '#5cd3f5',
  editTo: (matrix) => onPlacement(() => matrix),
}));
