import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';
import { Card, IconButton, NumberField, SegmentedControl } from '@/components';
import { applyEdit, editingRender, useSession } from '@/features/editor/store';
import type { Size } from '@/flame/camera';
import { setRender } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';
import { isSameSize, sizePresets } from '../size-presets';

const SIDE = { whole: true, step: 8, limits: LIMITS.pixels, unit: 'px', className: 'w-auto flex-1' };

const resize = ({ width, height }: Size): void => void applyEdit((fractal) => setRender(fractal, { width, height }));

export function SizeCard() {
  const size = useSession(({ fractal: { render } }) => ({ width: render.width, height: render.height }));
  const presets = sizePresets(size);
  return (
    <Card className="pt-1.5">
      <SegmentedControl
        label="Size"
        options={presets.map((preset) => ({ label: preset.label, value: preset }))}
        value={presets.find((preset) => isSameSize(preset, size))}
        onChange={resize}
      />
      <View className="flex-row items-center gap-1">
        <NumberField label="Width" prefix="W" value={size.width} {...SIDE} {...editingRender('width')} />
        <IconButton
          icon={ArrowLeftRight}
          label="Swap width and height"
          tone="muted"
          onPress={() => resize({ width: size.height, height: size.width })}
        />
        <NumberField label="Height" prefix="H" value={size.height} {...SIDE} {...editingRender('height')} />
      </View>
    </Card>
  );
}
