import { useMemo } from 'react';
import { Card, Slider, Switch } from '@/components';
import { gradientColors } from '@/features/color/gradient-colors';
import { editing, onTransform, useSession } from '@/features/editor/store';
import { paletteOf } from '@/flame/edits';
import { LIMITS } from '@/flame/schema';

const editingField = (field: 'color' | 'colorSpeed' | 'opacity') =>
  editing((value) => onTransform((transform) => ({ ...transform, [field]: value })));

export function ColorSection({ solo, onSolo }: { solo: boolean; onSolo(solo: boolean): void }) {
  const { color, colorSpeed, opacity, palette, isFinal } = useSession(({ fractal, layer, transform }) => ({
    color: transform?.color ?? 0,
    colorSpeed: transform?.colorSpeed ?? 0,
    opacity: transform?.opacity ?? 0,
    palette: paletteOf(fractal, layer),
    isFinal: transform === layer.finalTransform,
  }));
  const gradient = useMemo(() => gradientColors(palette), [palette]);
  return (
    <Card>
      <Slider label="Colour index" value={color} range={LIMITS.unit} gradient={gradient} {...editingField('color')} />
      <Slider label="Colour speed" value={colorSpeed} range={LIMITS.unit} {...editingField('colorSpeed')} />
      <Slider label="Opacity" value={opacity} range={LIMITS.unit} {...editingField('opacity')} />
      {!isFinal && (
        <Switch label="Solo" caption="Preview only this transform’s points" value={solo} onChange={onSolo} />
      )}
    </Card>
  );
}
