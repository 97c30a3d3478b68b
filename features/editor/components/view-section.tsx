import { View } from 'react-native';
import { Card, NumberField, ScrollArea, Slider, Text } from '@/components';
import { LIMITS } from '@/flame/schema';
import { ANGLE_SLIDER } from '../angle-slider';
import { PREVIEW_QUALITY, usePreviewState } from '../preview/preview-state';
import { editingCamera, useSession } from '../store';
import { FrameShapes } from './frame-shapes';

function CameraCard() {
  const camera = useSession(({ fractal }) => fractal.camera);
  // About a point on the screen, at any zoom.
  const step = 10 ** Math.round(Math.log10(0.003 / camera.scale));
  return (
    <Card>
      <Slider
        log
        label="Zoom"
        value={camera.scale}
        range={{ min: 0.01, max: 10 }}
        limits={LIMITS.scale}
        step={0.01}
        {...editingCamera('scale')}
      />
      <Slider label="Rotation" value={camera.rotate} {...ANGLE_SLIDER} {...editingCamera('rotate')} />
      <View className="flex-row items-center gap-2">
        <Text tone="muted" className="flex-1 font-medium text-[13px]">
          Centre
        </Text>
        <NumberField
          label="Centre x"
          prefix="x"
          value={camera.centerX}
          step={step}
          className="w-24"
          {...editingCamera('centerX')}
        />
        <NumberField
          label="Centre y"
          prefix="y"
          value={camera.centerY}
          step={step}
          className="w-24"
          {...editingCamera('centerY')}
        />
      </View>
    </Card>
  );
}

export function ViewSection() {
  const quality = usePreviewState((state) => state.quality);
  return (
    <ScrollArea>
      <FrameShapes />
      <CameraCard />
      <Card>
        <Slider
          log
          whole
          label="Preview quality"
          value={quality}
          range={PREVIEW_QUALITY}
          onCommit={(next) => usePreviewState.setState({ quality: next })}
        />
      </Card>
    </ScrollArea>
  );
}
