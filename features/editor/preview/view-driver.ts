import { finishTyping } from '@/components/fields/pending-entry';
import { setCamera, type ViewMove } from '@/flame/edits';
import { cancelEdit, commitEdit, currentSelection, previewEdit } from '../store';
import { currentStage, usePreviewState, type Drag } from './preview-state';
import { cameraAfter, type Point, type Stage } from './stage';

/** Turns one gesture on the preview into one edit: of whatever the tool grabs, or else of the camera. */
export interface ViewDriver {
  /** Fingers give the point where they landed. True if the gesture will move the camera. */
  begin(point?: Point): boolean;
  update(move: ViewMove, point?: Point): void;
  /** A second finger means the camera, wherever the first one landed. */
  letGo(): void;
  finish(): void;
  tap(point: Point): void;
  /** While fingers steer, the picture runs ahead of the document's camera and must not be set back to it. */
  isSteered(): boolean;
}

export function createViewDriver(): ViewDriver {
  let gesture: { stage: Stage; byTouch: boolean; drag?: Drag } | undefined;
  const tool = () => usePreviewState.getState().tool;
  return {
    begin(point) {
      finishTyping();
      commitEdit();
      const stage = currentStage();
      gesture = { stage, byTouch: !!point, drag: point && tool()?.grab(point, currentSelection(), stage) };
      return !gesture.drag;
    },
    update(move, point) {
      if (!gesture) return;
      const { stage, drag } = gesture;
      if (!drag) previewEdit((fractal) => setCamera(fractal, cameraAfter(stage, move)));
      else if (point) previewEdit(drag(point));
    },
    letGo() {
      if (!gesture?.drag) return;
      gesture.drag = undefined;
      cancelEdit();
    },
    finish() {
      gesture = undefined;
      commitEdit();
    },
    tap: (point) => tool()?.tap?.(point, currentSelection(), currentStage()),
    isSteered: () => !!gesture?.byTouch && !gesture.drag,
  };
}
