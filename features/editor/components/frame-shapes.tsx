import { Chips } from '@/components';
import { setFrameShape } from '@/flame/edits';
import { applyEdit, useSession } from '../store';

const SHAPES = [
  [1, 1],
  [9, 16],
  [4, 5],
  [2, 3],
  [3, 2],
  [16, 9],
].map(([across, down]) => ({ label: `${across}:${down}`, value: across / down }));

/** The shape of the export frame. The Render tab sets its exact size. */
export function FrameShapes() {
  const ratio = useSession(({ fractal: { render } }) => render.width / render.height);
  return (
    <Chips
      scroll
      label="Frame shape"
      options={SHAPES}
      value={SHAPES.find(({ value }) => Math.abs(value / ratio - 1) < 0.005)?.value}
      onChange={(shape) => applyEdit((fractal) => setFrameShape(fractal, shape))}
    />
  );
}
