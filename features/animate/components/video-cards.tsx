import { Card, ColorRow, SegmentedControl, Slider, Text, type Option } from '@/components';
import { DeviceChoice } from '@/features/gpu';
import { hasTransparency, presetSize, resolutionOf, RESOLUTIONS, shapeOf, type Shape } from '@/flame/animation';
import { FRAME_RATES, LIMITS, type Animation } from '@/flame/schema';
import { setFields } from '../store';

const SHAPE_OPTIONS: Option<Shape>[] = [
  { value: 'square', label: 'Square' },
  { value: 'portrait', label: 'Portrait' },
  { value: 'landscape', label: 'Landscape' },
];
const RESOLUTION_OPTIONS: Option<number>[] = RESOLUTIONS.map((value) => ({ value, label: `${value}p` }));
const RATE_OPTIONS = FRAME_RATES.map((value) => ({ value, label: `${value} fps` }));
const OUTPUT_OPTIONS: Option<Animation['output']>[] = [
  { value: 'video', label: 'MP4 video' },
  { value: 'frames', label: 'PNG frames' },
];
const USUAL_QUALITIES = { min: LIMITS.quality.min, max: 1000 };

export function VideoCards({ animation }: { animation: Animation }) {
  const { id, width, height, fps, quality, motionBlur, output, matte } = animation;
  const set = (fields: Partial<Animation>): boolean => setFields(id, fields);
  const [shape, resolution] = [shapeOf(animation), resolutionOf(animation)];
  return (
    <>
      <Card title="Size" caption={`${width} × ${height}`}>
        <SegmentedControl
          label="Shape"
          options={SHAPE_OPTIONS}
          value={shape}
          onChange={(next) => set(presetSize(next, resolution))}
        />
        <SegmentedControl
          label="Resolution"
          options={RESOLUTION_OPTIONS}
          value={resolution}
          onChange={(next) => set(presetSize(shape, next))}
        />
        <SegmentedControl
          label="Frame rate"
          options={RATE_OPTIONS}
          value={fps}
          onChange={(next) => set({ fps: next })}
        />
      </Card>
      <Card title="Picture">
        <Slider
          log
          whole
          label="Quality"
          value={quality}
          range={USUAL_QUALITIES}
          limits={LIMITS.quality}
          onCommit={(next) => set({ quality: next })}
        />
        <Slider
          label="Motion blur"
          value={motionBlur}
          range={LIMITS.unit}
          onCommit={(next) => set({ motionBlur: next })}
        />
        <DeviceChoice value={animation.device} onChange={(device) => set({ device })} />
      </Card>
      <Card title="File">
        <SegmentedControl
          label="Format"
          options={OUTPUT_OPTIONS}
          value={output}
          onChange={(next) => set({ output: next })}
        />
        {output === 'frames' && (
          <Text variant="caption" tone="muted">
            A ZIP file with a picture for each frame. It keeps transparency.
          </Text>
        )}
        {output === 'video' && hasTransparency(animation) && (
          <ColorRow label="Colour under the fractal" value={matte} onCommit={(next) => set({ matte: next })} />
        )}
      </Card>
    </>
  );
}
