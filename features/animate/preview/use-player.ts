import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SILENCE, type Curve } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import { useLayout } from '@/hooks/use-layout';
import { engine } from '@/services/engine';
import { onActiveChange } from '@/services/foreground';
import { animations, contentOf } from '../store';
import { FrameCache } from './frame-cache';
import { Player, type PlayerState } from './player';

export const usePlayerState = <Part>(player: Player, select: (state: PlayerState) => Part): Part =>
  useStore(player.state, select);

/** The same object until an edit changes the video. A new name or status leaves it alone. */
function useContent(animation: Animation): Animation {
  const content = animations.useStore(useShallow(({ records }) => contentOf(records.get(animation.id) ?? animation)));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the other fields are left out on purpose
  return useMemo(() => ({ ...animation, ...content }), [content]);
}

/** A player that draws and plays only while its screen is in front. */
export function usePlayer(animation: Animation, curve: Curve = SILENCE): Player {
  const [player] = useState(() => new Player(engine));
  const content = useContent(animation);
  const isFocused = useIsFocused();
  const { width, height } = useLayout();
  const side = Math.min(width, height) * PixelRatio.get();
  const cache = useMemo(() => new FrameCache(content, curve, side ** 2), [content, curve, side]);

  useEffect(() => (isFocused ? player.draw(cache) : undefined), [player, cache, isFocused]);
  useEffect(() => player.setThrifty(animation.status === 'rendering'), [player, animation.status]);
  useEffect(() => {
    if (!isFocused) return;
    const stopListening = onActiveChange((active) => active || player.pause());
    return () => {
      stopListening();
      player.pause();
      void animations.flush({ quiet: true });
    };
  }, [player, isFocused]);
  return player;
}
