import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { Size } from '@/flame/camera';
import { applyFlat } from '@/flame/matrix';
import type { Fractal } from '@/flame/schema';
import { currentSelection, useSession, type Edit, type Selection } from '../store';
import type { Mark } from './scene';
import { isInReach, shrinkToReach, stageFor, type Point, type Stage } from './stage';

/** The edit for wherever the finger now is. */
export type Drag = (point: Point) => Edit;

/** What a panel adds to the preview while it is showing. Points are on the screen. */
export interface PreviewTool {
  marks(selection: Selection, stage: Stage): Mark[];
  /** Without a drag, the finger moves the camera. */
  grab(point: Point, selection: Selection, stage: Stage): Drag | undefined;
  tap?(point: Point, selection: Selection, stage: Stage): void;
  /** Changes what the preview draws, and not the document. */
  shown?(selection: Selection): Fractal;
}

export const PREVIEW_QUALITY = { min: 10, max: 1000 };

interface PreviewState {
  viewport: Size;
  /** Samples per pixel at which the preview stops refining. */
  quality: number;
  tool: PreviewTool | null;
  shrink: number;
  snap: boolean;
}

export const usePreviewState = create<PreviewState>(() => ({
  viewport: { width: 0, height: 0 },
  quality: 100,
  tool: null,
  shrink: 1,
  snap: false,
}));

export function currentStage(shrink = usePreviewState.getState().shrink): Stage {
  const { camera, render } = currentSelection().fractal;
  return stageFor(camera, render, usePreviewState.getState().viewport, shrink);
}

function screenPoints(tool: PreviewTool | null, pointsOf: (mark: Mark) => readonly Point[]): Point[] {
  const stage = currentStage(1);
  const marks = tool?.marks(currentSelection(), stage) ?? [];
  return marks.flatMap(pointsOf).map(([x, y]) => applyFlat(stage.planeToScreen, x, y));
}

/** Steps back until every mark of the tool is in reach, without touching the fractal's camera; or returns. */
export function toggleOverview(): void {
  const { tool, shrink, viewport } = usePreviewState.getState();
  const points = screenPoints(tool, (mark) => (mark.kind === 'handle' ? [mark.at] : mark.points));
  usePreviewState.setState({ shrink: shrink < 1 ? 1 : Math.min(0.6, shrinkToReach(viewport, points)) });
}

/** Any smaller, and the picture is lost, which is left for the user to ask for. */
const LEAST_UNASKED_SHRINK = 0.3;

/** Steps back if a handle is out of reach, and gives the way to return. A view that the user chose stays. */
function revealHandles(tool: PreviewTool | null, viewport: Size): (() => void) | undefined {
  if (viewport.height === 0 || usePreviewState.getState().shrink < 1) return;
  const handles = screenPoints(tool, (mark) => (mark.kind === 'handle' ? [mark.at] : []));
  const shrink = shrinkToReach(viewport, handles);
  if (shrink < LEAST_UNASKED_SHRINK || handles.every((handle) => isInReach(viewport, handle))) return;
  usePreviewState.setState({ shrink });
  return () => usePreviewState.setState((state) => (state.shrink === shrink ? { shrink: 1 } : state));
}

/** Puts a tool on the preview for as long as the calling panel is the one in view. */
export function usePreviewTool(tool: PreviewTool | null): void {
  useFocusEffect(
    useCallback(() => {
      usePreviewState.setState({ tool });
      return () => usePreviewState.setState((state) => (state.tool === tool ? { tool: null } : state));
    }, [tool]),
  );
  const inUse = tool !== null;
  useFocusEffect(useCallback(() => () => inUse && usePreviewState.setState({ shrink: 1 }), [inUse]));

  const viewport = usePreviewState((state) => state.viewport);
  const selectedId = useSession(({ layer, transform }) => (transform ?? layer).id);
  useFocusEffect(
    useCallback(() => (selectedId ? revealHandles(tool, viewport) : undefined), [tool, viewport, selectedId]),
  );
}
