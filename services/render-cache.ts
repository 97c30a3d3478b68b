import { create } from 'zustand';
import { CACHE_FOLDER, files } from './files';

/** Counts clearings, so that whatever shows a cached picture can draw it again. */
export const useCacheClearings = create(() => 0);

export const renderCacheBytes = (): Promise<number> => files.size(CACHE_FOLDER);

export async function clearRenderCache(): Promise<void> {
  await files.remove(CACHE_FOLDER);
  useCacheClearings.setState((count) => count + 1, true);
}
