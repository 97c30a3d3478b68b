import { useState } from 'react';
import type { Variant, VariantsRequest } from '@/engine/protocol';
import { newSeed } from '@/features/create/new-seed';
import { TILE_SIZE } from '@/features/create/tile-size';
import { useEngineResult } from '@/features/create/use-engine-result';
import { applyEdit, useSession } from '@/features/editor/store';
import { isSameArt } from '@/features/editor/store/document';
import { withSubFlames } from '@/features/library/store';
import { updateLayer } from '@/flame/edits';
import type { Mutation } from '@/flame/mutation';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { haptics } from '@/services/haptics';

const fetchVariants = async (request: VariantsRequest, signal: AbortSignal): Promise<Variant[]> =>
  engine.call('variants', { ...request, fractal: withSubFlames(request.fractal) }, { signal });

const withVariant = (fractal: Fractal, { layer }: Variant): Fractal => updateLayer(fractal, layer.id, () => layer);

/** The nine stay while the user goes between them and their original. Any other change brings new ones. */
export function useVariants(mutation: Mutation) {
  const { fractal, layerId } = useSession(({ history, layer }) => ({ fractal: history.present, layerId: layer.id }));
  const requestWith = (seed: number): VariantsRequest => ({ fractal, layerId, mutation, seed, ...TILE_SIZE });
  const [request, setRequest] = useState(() => requestWith(newSeed()));
  const variants = useEngineResult(request, fetchVariants);

  const adopted = variants.busy
    ? undefined
    : variants.result?.find((variant) => isSameArt(withVariant(request.fractal, variant), fractal));
  const isSameQuestion = request.layerId === layerId && JSON.stringify(request.mutation) === JSON.stringify(mutation);
  if (!isSameQuestion || !(adopted || isSameArt(request.fractal, fractal))) setRequest(requestWith(request.seed));

  return {
    variants,
    adopted,
    more: (): void => setRequest(requestWith(newSeed())),
    adopt(variant: Variant): void {
      if (applyEdit((current) => withVariant(current, variant))) haptics.selection();
    },
  };
}
