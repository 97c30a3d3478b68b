import { attempt } from '@/components';
import { withSubFlames } from '@/features/library/store';
import { setCamera } from '@/flame/edits';
import { engine } from '@/services/engine';
import { applyEdit, currentSelection } from './store';

/** Pans and zooms so that everything drawn lies inside the export frame. */
export const fitToView = (): Promise<void> =>
  attempt(async () => {
    const { fractal, document } = currentSelection();
    const { width, height } = fractal.render;
    const { camera } = await engine.call('fit', { fractal: withSubFlames(fractal), width, height });
    const { centerX, centerY, scale } = camera;
    if (currentSelection().document === document) applyEdit((now) => setCamera(now, { centerX, centerY, scale }));
  });
