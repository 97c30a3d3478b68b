import { Card, Slider } from '@/components';
import { ANGLE_SLIDER } from '@/features/editor/angle-slider';
import { editingCamera, useSession } from '@/features/editor/store';
import { LIMITS } from '@/flame/schema';

export function CameraCard() {
  const camera = useSession(({ fractal }) => fractal.camera);
  return (
    <Card title="Camera">
      <Slider label="Yaw" value={camera.yaw} {...ANGLE_SLIDER} {...editingCamera('yaw')} />
      <Slider label="Pitch" value={camera.pitch} {...ANGLE_SLIDER} {...editingCamera('pitch')} />
      <Slider
        log
        label="Distance"
        value={camera.distance}
        range={{ min: 0.5, max: 20 }}
        limits={LIMITS.distance}
        step={0.1}
        {...editingCamera('distance')}
      />
      <Slider label="Perspective" value={camera.perspective} range={LIMITS.unit} {...editingCamera('perspective')} />
    </Card>
  );
}
