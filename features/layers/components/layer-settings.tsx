import Move from 'lucide-react-native/icons/move';
import { View } from 'react-native';
import { SegmentedControl, Slider, Switch } from '@/components';
import { MatrixEditor } from '@/features/editor/components/matrix-editor';
import { applyEdit, editing, onLayer, useSelectedLayer } from '@/features/editor/store';
import { placementOf } from '@/flame/edits';
import { BLEND_MODES, LIMITS } from '@/flame/schema';
import { BLEND_NAMES } from '../describe-layer';
import { onPlacement } from '../placement-tool';

const BLENDS = BLEND_MODES.map((value) => ({ value, label: BLEND_NAMES[value] }));

export function LayerSettings({ placing, onPlacing }: { placing: boolean; onPlacing(placing: boolean): void }) {
  const layer = useSelectedLayer();
  return (
    <View className="gap-1.5 px-3.5 pb-2">
      <Slider
        label="Layer opacity"
        value={layer.opacity}
        range={LIMITS.unit}
        {...editing((opacity) => onLayer((old) => ({ ...old, opacity })))}
      />
      <SegmentedControl
        label="Blend mode"
        options={BLENDS}
        value={layer.blend}
        onChange={(blend) => applyEdit(onLayer((old) => ({ ...old, blend })))}
      />
      <Switch label="Move, scale and rotate" icon={Move} value={placing} onChange={onPlacing} />
      {placing && <MatrixEditor name="Placement" matrix={placementOf(layer)} lift={onPlacement} />}
    </View>
  );
}
