import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { messageOf } from '@/components';
import { EMPTINESS_MESSAGES, type Emptiness } from '@/engine/protocol';
import type { Layer } from '@/flame/schema';
import { engine } from '@/services/engine';
import { LayerImages } from './layer-images';
import { openPreviewFeed, type FeedRequest, type PreviewFeed } from './preview-feed';
import type { Scene } from './scene';

export type PreviewStatus =
  | { kind: 'starting' | 'refining' | 'finished' }
  | { kind: 'empty'; message: string; emptiness: Emptiness }
  | { kind: 'failed' | 'refused'; message: string };

interface LiveScene {
  scene: SharedValue<Scene>;
  status: PreviewStatus;
}

function dispose(images: SkImage[]): void {
  'worklet';
  for (const image of images) image.dispose();
}

/**
 * Keeps a scene filled with the engine's newest pictures. Frames go straight to the canvas, past React.
 * A string in place of the request says why there is none.
 */
export function useLiveScene(
  request: FeedRequest | string,
  layers: Layer[],
  setting: Omit<Scene, 'layers'>,
): LiveScene {
  const scene = useSharedValue<Scene>({ ...setting, layers: [] });
  const [images] = useState(() => new LayerImages());
  const [status, setStatus] = useState<PreviewStatus>({ kind: 'starting' });
  const feed = useRef<PreviewFeed>(null);

  const draw = useEffectEvent(() => {
    scene.set({ ...setting, layers: images.sceneLayers(layers) });
    // Queued behind the new scene, so the UI thread has stopped drawing these by then.
    scheduleOnUI(dispose, images.takeReplaced());
  });

  useEffect(() => {
    const report = (next: PreviewStatus): void =>
      setStatus((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
    const opened = openPreviewFeed(engine, {
      onFrame(frame, answered) {
        images.receive(frame, answered);
        draw();
        const { emptiness } = frame;
        if (emptiness && !answered.draft) report({ kind: 'empty', emptiness, message: EMPTINESS_MESSAGES[emptiness] });
        else report({ kind: 'refining' });
      },
      onFinished: () => setStatus((last) => (last.kind === 'refining' ? { kind: 'finished' } : last)),
      onError: (error) => report({ kind: 'failed', message: messageOf(error) }),
    });
    feed.current = opened;
    return () => {
      opened.close();
      images.clear();
      draw();
    };
  }, [images]);

  useEffect(() => draw(), [layers, setting]);

  useEffect(() => {
    if (typeof request !== 'string') feed.current?.show(request);
  }, [request]);

  return { scene, status: typeof request === 'string' ? { kind: 'refused', message: request } : status };
}
