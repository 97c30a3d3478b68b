import Layers from 'lucide-react-native/icons/layers';
import Magnet from 'lucide-react-native/icons/magnet';
import Scan from 'lucide-react-native/icons/scan';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, showMenu, Text, Touchable, type Glyph } from '@/components';
import { TOUCH_TARGET } from '@/constants/theme';
import { fitToView } from '../fit-to-view';
import { currentSelection, selectLayer, useSession } from '../store';
import { toggleOverview, usePreviewState } from './preview-state';

interface RoundButtonProps {
  label: string;
  icon: Glyph;
  /** Makes it a toggle. */
  on?: boolean;
  onPress(): void;
}

// These lie on the picture, so they are white on black in both themes.
function RoundButton({ icon: Shape, on, ...press }: RoundButtonProps) {
  return (
    <Touchable
      className="h-11 w-11 items-center justify-center"
      {...(on !== undefined && { role: 'switch', 'aria-checked': on })}
      {...press}
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${on ? 'bg-white' : 'bg-[#2b2b2b]/90'}`}>
        <Shape size={18} color={on ? 'black' : 'white'} strokeWidth={1.9} aria-hidden />
      </View>
    </Touchable>
  );
}

function chooseLayer(): void {
  const { fractal, layer } = currentSelection();
  const choices = fractal.layers.map(({ id, name }, index) => ({
    label: `${index + 1} · ${name}`,
    selected: id === layer.id,
    run: () => selectLayer(id),
  }));
  void showMenu('Layer to edit', choices.reverse());
}

export const PreviewControls = memo(function PreviewControls({ soloing }: { soloing: boolean }) {
  const layerName = useSession(({ fractal, layer }) => (fractal.layers.length > 1 ? layer.name : undefined));
  const hasRoom = usePreviewState(({ viewport }) => viewport.height >= 3 * TOUCH_TARGET + 8);
  const hasTool = usePreviewState(({ tool }) => tool !== null);
  const overview = usePreviewState(({ shrink }) => shrink < 1);
  const snap = usePreviewState((state) => state.snap);
  return (
    <>
      <View pointerEvents="box-none" className="absolute left-2 top-1 max-w-[45%] items-start">
        {layerName !== undefined && (
          <Touchable
            label={`Layer to edit: ${layerName}`}
            className="min-h-11 max-w-full justify-center"
            onPress={chooseLayer}
          >
            <View className="flex-row items-center gap-1.5 rounded-full bg-[#2b2b2b]/90 px-2.5 py-1.5">
              <Layers size={14} color="white" aria-hidden />
              <Text variant="caption" className="shrink font-medium text-white" numberOfLines={1}>
                {layerName}
              </Text>
            </View>
          </Touchable>
        )}
        {soloing && (
          <View className="mt-1">
            <Badge label="Solo" />
          </View>
        )}
      </View>
      <View pointerEvents="box-none" className="absolute right-1 top-1">
        <RoundButton label="Fit to view" icon={Scan} onPress={fitToView} />
        {hasTool && hasRoom && (
          <>
            <RoundButton label="Step back to all handles" icon={ZoomOut} on={overview} onPress={toggleOverview} />
            <RoundButton
              label="Snap"
              icon={Magnet}
              on={snap}
              onPress={() => usePreviewState.setState({ snap: !snap })}
            />
          </>
        )}
      </View>
    </>
  );
});
