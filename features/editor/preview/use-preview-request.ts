import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { messageOf } from '@/components';
import { withSubFlames } from '@/features/library/store';
import type { Fractal } from '@/flame/schema';
import type { Session } from '../store';
import type { FeedRequest } from './preview-feed';
import { usePreviewState } from './preview-state';
import { drawsInSoftware } from './software-drawing';
import { previewPixels, stageFor } from './stage';

/** Past this many, the engine blends the layers itself and sends one picture. */
const MOST_SEPARATE_LAYERS = 8;
const RESIZE_PAUSE_MS = 120;

/** While the sheet slides, the old picture is only moved; it is rendered again once the viewport holds still. */
function useSettledViewport() {
  const viewport = usePreviewState((state) => state.viewport);
  const [settled, setSettled] = useState(viewport);
  useEffect(() => {
    const timer = setTimeout(setSettled, RESIZE_PAUSE_MS, viewport);
    return () => clearTimeout(timer);
  }, [viewport]);
  return settled;
}

/** What the engine should draw for `shown`, or why it cannot. */
export function usePreviewRequest(shown: Fractal, { fractal, history }: Session): FeedRequest | string {
  const viewport = useSettledViewport();
  const quality = usePreviewState((state) => state.quality);
  const shrink = usePreviewState((state) => state.shrink);
  const draft = fractal !== history.present;
  const blendsDrafts = drawsInSoftware();
  const cameraMoves = fractal.camera !== history.present.camera;

  return useMemo(() => {
    const { camera } = stageFor(shown.camera, shown.render, viewport, shrink);
    const layers = shown.layers.filter(({ visible }) => visible).length;
    try {
      return {
        ...previewPixels(viewport, PixelRatio.get()),
        fractal: { ...withSubFlames(shown), camera },
        quality,
        draft,
        blended: layers > (cameraMoves || (draft && blendsDrafts) ? 1 : MOST_SEPARATE_LAYERS),
      };
    } catch (error) {
      return messageOf(error);
    }
  }, [shown, viewport, shrink, quality, draft, blendsDrafts, cameraMoves]);
}
