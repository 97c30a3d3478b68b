import { figureTool } from '@/features/editor/handles/figure-tool';
import { onLayer, type Edit } from '@/features/editor/store';
import { placementOf, scaleMatrix, withPlacement } from '@/flame/edits';
import { identity } from '@/flame/matrix';

/** Lifts a change of the matrix that places the selected layer to the fractal. */
export const onPlacement = (change: (matrix: number[]) => number[]): Edit =>
  onLayer((layer) => withPlacement(layer, change(placementOf(layer))));

/** The share of the frame that an unscaled layer's triangle spans, at any zoom. */
const TRIANGLE_SHARE = 0.3;

/** Handles that move, scale and rotate the whole selected layer. */
export const PLACEMENT_TOOL = figureTool(({ fractal, layer }, { planeToScreen }) => {
  const side = TRIANGLE_SHARE / fractal.camera.scale;
  return {
    figure: {
      matrix: scaleMatrix(placementOf(layer), side),
      toPlane: layer.subFlameRef ? layer.placement : identity(fractal.dimension),
      planeToScreen,
    },
    color: '#5cd3f5',
    editTo: (matrix) => onPlacement(() => scaleMatrix(matrix, 1 / side)),
  };
});
