import { useEffect, useState } from 'react';
import type { ThumbnailRequest } from '@/engine/protocol';
import { withSubFlames } from '@/features/library/store';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { artOf } from './store/document';

const MOST_KEPT = 200;
const kept = new Map<string, string>();

async function render(fractal: Fractal, picture: Omit<ThumbnailRequest, 'fractal'>, signal: AbortSignal) {
  const embedded = withSubFlames(fractal);
  const key = JSON.stringify([artOf(embedded), picture], (field, value) => (field === 'id' ? undefined : value));
  const uri = kept.get(key) ?? (await engine.call('thumbnail', { ...picture, fractal: embedded }, { signal })).uri;
  kept.delete(key);
  kept.set(key, uri);
  if (kept.size > MOST_KEPT) kept.delete([...kept.keys()][0]);
  return uri;
}

/** A small picture of something that is no library record. The last one stays until the next is ready. */
export function useSmallPicture(fractal: Fractal, picture: Omit<ThumbnailRequest, 'fractal'>): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const leaving = new AbortController();
    render(fractal, picture, leaving.signal).then(
      (rendered) => leaving.signal.aborted || setUri(rendered),
      // Its label says as much, and the preview explains whatever cannot be drawn.
      () => {},
    );
    return () => leaving.abort();
  }, [fractal, picture]);
  return uri;
}
