import { isNear, type Figure } from '@/features/editor/handles/figure';
import { figureTool } from '@/features/editor/handles/figure-tool';
import { quietMarks } from '@/features/editor/handles/marks';
import type { PreviewTool } from '@/features/editor/preview/preview-state';
import type { Stage } from '@/features/editor/preview/stage';
import { onTransform, selectTransform, type Edit } from '@/features/editor/store';
import { allTransforms, matrixAt, soloTransform, updateLayer, withMatrix, type MatrixSlot } from '@/flame/edits';
import type { Matrix } from '@/flame/matrix';
import type { Layer, Transform } from '@/flame/schema';
import { haptics } from '@/services/haptics';
import { transformColor } from './transform-look';

/** Lifts a change of the selected transform's affine or post matrix to the fractal. */
export const onMatrix = (slot: MatrixSlot, change: (matrix: number[]) => number[]): Edit =>
  onTransform((transform) => withMatrix(transform, slot, change(matrixAt(transform, slot))));

interface TransformToolOptions {
  slot: MatrixSlot;
  solo?: boolean;
  /** Where figures are seen from, in place of lying on their layer. */
  viewpoint?: Matrix;
}

/** The selected layer's triangles or tetrahedra: tap to select one, and drag the selected one. */
export function transformTool({ slot, solo, viewpoint }: TransformToolOptions): PreviewTool {
  const figureOf = (layer: Layer, transform: Transform, { planeToScreen }: Stage): Figure => ({
    matrix: matrixAt(transform, slot),
    toPlane: viewpoint ?? layer.placement,
    planeToScreen,
  });
  const selected = figureTool(
    ({ layer, transform }, stage) =>
      transform && {
        figure: figureOf(layer, transform, stage),
        color: transformColor(layer, transform),
        editTo: (matrix) => onMatrix(slot, () => matrix),
      },
  );
  return {
    grab: selected.grab,
    marks(selection, stage) {
      const { layer, transform } = selection;
      const others = allTransforms(layer).filter((other) => other !== transform);
      return [
        ...others.flatMap((other) => quietMarks(figureOf(layer, other, stage), transformColor(layer, other))),
        ...selected.marks(selection, stage),
      ];
    },
    // Tapping again steps through figures that lie on top of each other.
    tap(point, { layer, transform }, stage) {
      const hit = allTransforms(layer).filter((other) => isNear(figureOf(layer, other, stage), point));
      const next = hit[(hit.findIndex((other) => other === transform) + 1) % hit.length];
      if (!next || next === transform) return;
      haptics.selection();
      selectTransform(next.id);
    },
    ...(solo && {
      shown({ fractal, layer, transform }) {
        if (!transform || transform === layer.finalTransform) return fractal;
        return updateLayer(fractal, layer.id, () => soloTransform(layer, transform.id));
      },
    }),
  };
}
