import { Card, Slider } from '@/components';
import { editingRender, useSettledFractal } from '@/features/editor/store';
import { DeviceChoice } from '@/features/gpu';
import { LIMITS } from '@/flame/schema';

export function QualityCard() {
  const { quality, device } = useSettledFractal().render;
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
      <DeviceChoice value={device} onChange={editingRender('device').onCommit} />
    </Card>
  );
}
