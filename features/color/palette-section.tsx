import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dices from 'lucide-react-native/icons/dices';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Button, Card, ScrollArea, Switch } from '@/components';
import { applyEdit, currentSelection, onLayer, useSession } from '@/features/editor/store';
import { SubFlameNotice } from '@/features/layers/components/sub-flame-notice';
import { paletteOf, reversePalette } from '@/flame/edits';
import { randomPalette } from '@/flame/palettes';
import { seededRandom } from '@/flame/seeded-random';
import { GradientEditor } from './components/gradient-editor';
import { PaletteShifts } from './components/palette-shifts';
import { PaletteStrip, showPalettePicker } from './components/palette-choices';
import { onPalette } from './palette-editing';

const takeRandomPalette = () => applyEdit(onPalette(() => randomPalette(seededRandom(Date.now()))));

function setOwnPalette(own: boolean): void {
  const { palette } = currentSelection().fractal;
  applyEdit(onLayer((layer) => ({ ...layer, palette: own ? palette : null })));
}

export function PaletteSection() {
  const { layerId, isSubFlame, own, canShare, stepped } = useSession(({ fractal, layer }) => ({
    layerId: layer.id,
    isSubFlame: layer.subFlameRef !== null,
    own: layer.palette !== null,
    canShare: fractal.layers.length > 1,
    stepped: paletteOf(fractal, layer).mode === 'stepped',
  }));
  if (isSubFlame) return <SubFlameNotice />;
  return (
    <ScrollArea key={layerId}>
      <GradientEditor />
      <PaletteStrip />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Browse" icon={Search} className="grow" onPress={showPalettePicker} />
        <Button label="Random" icon={Dices} className="grow" onPress={takeRandomPalette} />
        <Button
          label="Reverse"
          icon={ArrowLeftRight}
          className="grow"
          onPress={() => applyEdit(onPalette(reversePalette))}
        />
      </View>
      <PaletteShifts />
      <Card>
        {(own || canShare) && (
          <Switch
            label="Own palette for this layer"
            caption="Otherwise it shares the fractal’s"
            value={own}
            onChange={setOwnPalette}
          />
        )}
        <Switch
          label="Hard steps between colours"
          value={stepped}
          onChange={(on) => applyEdit(onPalette((palette) => ({ ...palette, mode: on ? 'stepped' : 'smooth' })))}
        />
      </Card>
    </ScrollArea>
  );
}
