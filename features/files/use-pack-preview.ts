import { useEffect, useState } from 'react';
import { engine } from '@/services/engine';
import { isLoss } from './components/note-list';
import type { Pack } from './pack';

const PICTURE = { width: 224, height: 224, quality: 20 };

export interface PackPreview {
  name?: string;
  uri?: string;
  /** Whether importing it loses something. */
  isPartial?: boolean;
  /** Why it cannot be imported. */
  problem?: string;
  isDone?: boolean;
}

/** A flame's name as soon as it is read, and then its picture. Scrolling away cancels the picture. */
export function usePackPreview(pack: Pack, index: number): PackPreview {
  const [preview, setPreview] = useState<PackPreview>({});
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const show = (fields: PackPreview): void =>
      setPreview((shown) => (signal.aborted ? shown : { ...shown, ...fields }));
    async function load(): Promise<void> {
      const [item] = await pack.read([index]);
      if ('problem' in item) return show(item);
      show({ name: item.fractal.name, isPartial: item.report.some(isLoss) });
      show({ uri: (await engine.call('thumbnail', { ...PICTURE, fractal: item.fractal }, { signal })).uri });
    }
    // A flame can be imported without its picture.
    void load()
      .catch(() => {})
      .then(() => show({ isDone: true }));
    return () => leaving.abort();
  }, [pack, index]);
  return preview;
}
