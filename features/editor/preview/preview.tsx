import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Size } from '@/flame/camera';
import { useSession } from '../store';
import { PreviewControls } from './preview-controls';
import { PreviewNotice } from './preview-notice';
import { usePreviewState } from './preview-state';
import { SceneCanvas } from './scene-canvas';
import { stageFor } from './stage';
import { useLiveScene } from './use-live-scene';
import { usePreviewRequest } from './use-preview-request';
import { useViewGesture } from './use-view-gesture';
import { useWheel } from './use-wheel';
import { createViewDriver } from './view-driver';

const UNDER_CHECKS = '#262626';

interface PreviewProps {
  /** The most room that the sheet ever leaves. */
  largest: Size;
}

function LivePreview({ largest, onRetry }: PreviewProps & { onRetry(): void }) {
  const session = useSession((whole) => whole);
  const { viewport, shrink, tool } = usePreviewState();
  const { fractal, history } = session;
  const { camera, render } = fractal;
  const checks = render.background === 'transparent';

  const shown = useMemo(() => tool?.shown?.(session) ?? session.fractal, [tool, session]);
  const stage = useMemo(() => stageFor(camera, render, viewport, shrink), [camera, render, viewport, shrink]);
  const setting = useMemo(
    () => ({
      viewport: stage.viewport,
      frame: stage.frame,
      checks,
      marks: tool?.marks(session, stage) ?? [],
    }),
    [stage, checks, tool, session],
  );
  const request = usePreviewRequest(shown, session);
  const { scene, status } = useLiveScene(request, fractal.layers, setting);

  const [driver] = useState(createViewDriver);
  const view = useSharedValue(stage.planeToScreen);
  useEffect(() => {
    if (!driver.isSteered()) view.set(stage.planeToScreen);
  }, [driver, view, stage, history]);

  const surface = useRef<View>(null);
  const gesture = useViewGesture(view, driver);
  useWheel(surface, driver);

  return (
    <>
      <View
        pointerEvents="none"
        className="absolute inset-0"
        style={{ backgroundColor: checks ? UNDER_CHECKS : render.background }}
      >
        <SceneCanvas largest={largest} scene={scene} view={view} />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 web:cursor-grab">
          <View
            ref={surface}
            accessible
            role="img"
            aria-label="Preview"
            aria-busy={status.kind === 'starting' || status.kind === 'refining'}
            className="flex-1"
          />
        </View>
      </GestureDetector>
      <PreviewNotice status={status} onRetry={onRetry} />
      <PreviewControls soloing={shown !== fractal} />
    </>
  );
}

/** The fractal, live, with the handles of the tool in use. */
export function Preview({ largest }: PreviewProps) {
  const [measured, setMeasured] = useState(false);
  const [attempt, setAttempt] = useState(0);
  return (
    <View
      className="flex-1 overflow-hidden bg-black"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers is laid out at no size on the web.
        if (layout.width < 1 || layout.height < 1) return;
        usePreviewState.setState({ viewport: { width: layout.width, height: layout.height } });
        setMeasured(true);
      }}
    >
      {measured && <LivePreview key={attempt} largest={largest} onRetry={() => setAttempt(attempt + 1)} />}
    </View>
  );
}
