import { useEffect, useState } from 'react';
import { HostLost } from '@/engine/protocol';
import { referencedIds } from '@/flame/sub-flames';
import { files } from '@/services/files';
import { useCacheClearings } from '@/services/render-cache';
import { savePicture } from '@/services/saved-picture';
import { fractals, thumbnailFolder, withSubFlames } from './store';

const SIZE = { width: 400, height: 400 };
/** Few at a time, so that tiles which scroll away are dropped before they are drawn. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function inLane<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = (lanes.shift() as Promise<unknown>).then(task);
  lanes.push(result.catch(() => {}));
  return result;
}

async function draw(id: string, path: string, signal: AbortSignal): Promise<string | undefined> {
  const fractal = fractals.get(id);
  if (signal.aborted || !fractal) return undefined;
  if (referencedIds(fractal).length > 0) await fractals.load();
  // Another tile of the same fractal may have been ahead in the lane.
  const drawn = await files.uri(path);
  if (drawn) return drawn;
  await files.remove(thumbnailFolder(id));
  return savePicture(path, withSubFlames(fractal), SIZE, signal);
}

async function findOrDraw(id: string, path: string, signal: AbortSignal): Promise<string | undefined> {
  const attempt = async () => (await files.uri(path)) ?? inLane(() => draw(id, path, signal));
  return attempt().catch((error: unknown) => (error instanceof HostLost ? attempt() : Promise.reject(error)));
}

interface Thumbnail {
  /** The last picture stays until the next is ready. */
  uri?: string;
  failed?: boolean;
}

/** A library fractal's thumbnail: from the cache, or drawn and cached if it is not there. */
export function useThumbnail({ id, thumbnailUri }: { id: string; thumbnailUri: string }): Thumbnail {
  const [thumbnail, setThumbnail] = useState<Thumbnail>({});
  const clearings = useCacheClearings();
  useEffect(() => {
    const controller = new AbortController();
    const show = (result: Thumbnail): void => void (controller.signal.aborted || setThumbnail(result));
    findOrDraw(id, thumbnailUri || `${thumbnailFolder(id)}/first.png`, controller.signal).then(
      (uri) => show({ uri }),
      () => show({ failed: true }),
    );
    return () => controller.abort();
  }, [id, thumbnailUri, clearings]);
  return thumbnail;
}
