import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grabber, Touchable } from '@/components';
import type { Size } from '@/flame/camera';
import { useLayout } from '@/hooks/use-layout';
import { Preview } from '../preview/preview';
import type { EditorTab } from '../tabs';
import { sheetHeights, useSheetDrag, type Snap } from '../use-sheet-drag';
import { EditorTabs, TAB_BAR_HEIGHT } from './editor-tabs';

const NEXT_SNAP: Record<Snap, Snap> = { closed: 'half', half: 'tall', tall: 'closed' };
const SNAP_VERBS: Record<Snap, string> = {
  closed: 'Hide the tools',
  half: 'Show the tools',
  tall: 'Enlarge the tools',
};

/** The preview and the tools share the space: the sheet never lies over the picture, it makes it smaller. */
export function EditorFrame({ room }: { room: Size }) {
  const { split, panelWidth } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  // Tabs that need the height have a snap of their own, so that the others get their picture back.
  const [kind, setKind] = useState<'usual' | 'tall'>('usual');
  const [snaps, setSnaps] = useState<Record<typeof kind, Snap>>({ usual: 'half', tall: 'tall' });
  const snap = typing ? 'tall' : snaps[kind];
  const setSnap = useCallback((next: Snap) => setSnaps((old) => ({ ...old, [kind]: next })), [kind]);

  const heights = sheetHeights(room.height, TAB_BAR_HEIGHT + bottom);
  const { gesture, style } = useSheetDrag(heights, snap, setSnap, !split);

  const follow = useCallback(({ tall }: EditorTab) => setKind(tall ? 'tall' : 'usual'), []);
  const reopen = useCallback(
    () =>
      setSnaps(({ usual, tall }) => ({
        usual: usual === 'closed' ? 'half' : usual,
        tall: tall === 'closed' ? 'tall' : tall,
      })),
    [],
  );

  const largest = split
    ? { ...room, width: room.width - panelWidth }
    : { ...room, height: room.height - heights.closed };
  return (
    <View className={split ? 'flex-1 flex-row' : 'flex-1'}>
      <Preview largest={largest} />
      <Animated.View style={[{ width: split ? panelWidth : room.width }, style]}>
        {split ? (
          <View className="h-2" />
        ) : (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="z-10 h-5 items-center">
              {/* Reaches up over the edge of the preview, to be large enough for a thumb. */}
              <Touchable
                label={SNAP_VERBS[NEXT_SNAP[snap]]}
                className="absolute -bottom-0.5 h-11 w-28 justify-end"
                onPress={() => setSnap(NEXT_SNAP[snap])}
              >
                <Grabber />
              </Touchable>
            </View>
          </GestureDetector>
        )}
        <EditorTabs onPress={reopen} onFocus={follow} />
      </Animated.View>
    </View>
  );
}
