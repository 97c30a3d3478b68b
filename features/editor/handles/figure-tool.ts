import { haptics } from '@/services/haptics';
import { usePreviewState, type PreviewTool } from '../preview/preview-state';
import type { Stage } from '../preview/stage';
import type { Edit, Selection } from '../store';
import { dragged, handleAt, type Figure } from './figure';
import { activeMarks } from './marks';

export interface EditedFigure {
  figure: Figure;
  color: string;
  editTo(matrix: number[]): Edit;
}

/** A tool that shows one matrix with its handles, and edits it as they are dragged. */
export function figureTool(find: (selection: Selection, stage: Stage) => EditedFigure | undefined): PreviewTool {
  return {
    marks(selection, stage) {
      const found = find(selection, stage);
      return found ? activeMarks(found.figure, found.color) : [];
    },
    grab(from, selection, stage) {
      const found = find(selection, stage);
      const handle = found && handleAt(found.figure, from);
      if (!found || !handle) return undefined;
      haptics.selection();
      return (to) => found.editTo(dragged(found.figure, handle, from, to, usePreviewState.getState().snap));
    },
  };
}
