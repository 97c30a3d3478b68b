import { setCamera, setRender, updateLayer, updateTransform } from '@/flame/edits';
import type { Camera, Layer, RenderSettings, Transform } from '@/flame/schema';
import { applyEdit, currentSelection, previewEdit, type Edit } from './editor-store';

/** Lifts an edit of the selected layer to the fractal. */
export function onLayer(edit: (layer: Layer) => Layer): Edit {
  const { id } = currentSelection().layer;
  return (fractal) => updateLayer(fractal, id, edit);
}

/** Lifts an edit of the selected transform to the fractal. */
export function onTransform(edit: (transform: Transform) => Transform): Edit {
  const id = currentSelection().transform?.id ?? '';
  return onLayer((layer) => updateTransform(layer, id, edit));
}

/** The callbacks of a slider or field: the preview follows the finger, and letting go makes one undo step. */
export function editing<Value = number>(editFor: (value: Value) => Edit) {
  return {
    onChange: (value: Value): void => previewEdit(editFor(value)),
    onCommit: (value: Value): void => void applyEdit(editFor(value)),
  };
}

export const editingCamera = (field: keyof Camera) =>
  editing((value) => (fractal) => setCamera(fractal, { [field]: value }));

export const editingRender = <Field extends keyof RenderSettings>(field: Field) =>
  editing<RenderSettings[Field]>((value) => (fractal) => setRender(fractal, { [field]: value }));
