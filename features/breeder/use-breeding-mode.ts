import { useMemo, useState } from 'react';
import type { BreedingMode } from '@/flame/breeding';
import type { Fractal } from '@/flame/schema';

/** A duplicated fractal keeps its layers' ids, so a pick names its parent too. */
const pickKey = (parent: Fractal, layerId: string): string => `${parent.id}/${layerId}`;

export function useBreedingMode(a: Fractal, b: Fractal) {
  const [kind, setKind] = useState<BreedingMode['kind']>('alternate');
  const [t, setT] = useState(0.5);
  const [leftOut, setLeftOut] = useState<string[]>([]);

  const mode = useMemo((): BreedingMode => {
    const picked = (parent: Fractal): string[] =>
      parent.layers.map(({ id }) => id).filter((id) => !leftOut.includes(pickKey(parent, id)));
    if (kind === 'splice') return { kind, layerIds: [picked(a), picked(b)] };
    return kind === 'interpolate' ? { kind, t } : { kind };
  }, [a, b, kind, leftOut, t]);

  function toggleLayer(parent: Fractal, layerId: string): void {
    const key = pickKey(parent, layerId);
    setLeftOut(leftOut.includes(key) ? leftOut.filter((other) => other !== key) : [...leftOut, key]);
  }

  return { mode, setKind, setT, toggleLayer };
}
