import { Card, Slider } from '@/components';
import { editingRender, useSettledFractal } from '@/features/editor/store';
import { LIMITS } from '@/flame/schema';

export function QualityCard() {
  const { quality } = useSettledFractal().render;
  return (
    <Card>
      <Slider
        log
        whole
        label="Quality"
        value={quality}
        range={LIMITS.quality}
        onCommit={editingRender('quality').onCommit}
      />
    </Card>
  );
}
