import { useMemo } from 'react';
import { Picture } from '@/components';
import { DEFAULT_RENDER } from '@/flame/defaults';
import type { Fractal, Layer } from '@/flame/schema';
import { useSmallPicture } from '@/features/editor/use-small-picture';

const PICTURE = { width: 88, height: 88, quality: 20 };

/** One layer by itself, even while it is hidden. */
export function LayerPicture({ fractal, layer }: { fractal: Fractal; layer: Layer }) {
  const alone = useMemo<Fractal>(
    () => ({
      ...fractal,
      layers: [{ ...layer, visible: true, opacity: 1, blend: 'normal' }],
      render: { ...fractal.render, background: DEFAULT_RENDER.background },
    }),
    [fractal, layer],
  );
  return <Picture uri={useSmallPicture(alone, PICTURE)} className="w-11" />;
}
