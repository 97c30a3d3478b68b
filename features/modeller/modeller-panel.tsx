import { useMemo, useState } from 'react';
import { Card, ScrollArea, SegmentedControl } from '@/components';
import { MatrixFields } from '@/features/editor/components/matrix-fields';
import { usePreviewTool } from '@/features/editor/preview/preview-state';
import { useSelectedTransform } from '@/features/editor/store';
import { SubFlameNotice } from '@/features/layers/components/sub-flame-notice';
import { TransformStrip } from '@/features/transforms/components/transform-strip';
import { onMatrix, transformTool } from '@/features/transforms/transform-tool';
import { spaceToPlane } from '@/flame/camera';
import { DEFAULT_CAMERA } from '@/flame/defaults';
import { CameraCard } from './camera-card';

/** A drag cannot move a vertex towards the eye, so the tetrahedra have viewpoints apart from the fractal's camera. */
const VIEWPOINTS = [
  { label: 'Angled', yaw: 30, pitch: 60 },
  { label: 'Front', yaw: 0, pitch: 0 },
  { label: 'X–Z', yaw: 0, pitch: 90 },
  { label: 'Y–Z', yaw: -90, pitch: 90 },
].map(({ label, ...angles }) => ({ label, value: spaceToPlane({ ...DEFAULT_CAMERA, ...angles }) }));

const onAffine = (change: (matrix: number[]) => number[]) => onMatrix('affine', change);

export function ModellerPanel() {
  const transform = useSelectedTransform();
  const [viewpoint, setViewpoint] = useState(VIEWPOINTS[0].value);
  usePreviewTool(useMemo(() => transformTool({ slot: 'affine', viewpoint }), [viewpoint]));

  if (!transform) {
    return (
      <SubFlameNotice>
        <CameraCard />
      </SubFlameNotice>
    );
  }
  return (
    <>
      <TransformStrip />
      <ScrollArea>
        <SegmentedControl
          label="Viewpoint of the tetrahedra"
          options={VIEWPOINTS}
          value={viewpoint}
          onChange={setViewpoint}
        />
        <Card>
          <MatrixFields key={transform.id} name="Matrix" matrix={transform.affine} lift={onAffine} />
        </Card>
        <CameraCard />
      </ScrollArea>
    </>
  );
}
