import { useMemo, useState } from 'react';
import { showSuccess } from '@/components';
import type { BreedRequest, PicturedChild } from '@/engine/protocol';
import { newSeed } from '@/features/create/new-seed';
import { TILE_SIZE } from '@/features/create/tile-size';
import { useEngineResult } from '@/features/create/use-engine-result';
import { addFractal, fractals, withSubFlames } from '@/features/library/store';
import type { BreedingMode, Parents } from '@/flame/breeding';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { haptics } from '@/services/haptics';

async function fetchChildren(request: BreedRequest, signal: AbortSignal): Promise<PicturedChild[]> {
  await fractals.load();
  return engine.call('breed', { ...request, parents: request.parents.map(withSubFlames) as Parents }, { signal });
}

export function useChildren(a: Fractal, b: Fractal, mode: BreedingMode) {
  const [seed, setSeed] = useState(newSeed);
  const request = useMemo<BreedRequest>(() => ({ parents: [a, b], mode, seed, ...TILE_SIZE }), [a, b, mode, seed]);
  const children = useEngineResult(request, fetchChildren);
  const [tapped, select] = useState<PicturedChild>();
  /** Library ids by child. Null while one is being saved. */
  const [saved, setSaved] = useState<ReadonlyMap<PicturedChild, string | null>>(new Map());
  const selected = children.busy
    ? undefined
    : (children.result?.find((child) => child === tapped) ?? children.result?.[0]);

  async function save(child: PicturedChild): Promise<void> {
    setSaved((before) => new Map(before).set(child, null));
    const { id, name } = await addFractal(child.fractal);
    setSaved((before) => new Map(before).set(child, id));
    haptics.success();
    showSuccess([`Added "${name}" to the library.`, ...child.notes].join(' '));
  }

  return { children, selected, select, saved, save, more: (): void => setSeed(newSeed()) };
}
