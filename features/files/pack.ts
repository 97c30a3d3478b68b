import { HostLost, type Content } from '@/engine/protocol';
import { newId } from '@/flame/defaults';
import type { Imported } from '@/flame/formats';
import { engine } from '@/services/engine';

export type PackItem = Imported | { problem: string };

/** The fractals of one file, which the engine holds and reads on demand. */
export interface Pack {
  title: string;
  count: number;
  read(indexes: number[]): Promise<PackItem[]>;
  close(): void;
}

export async function openPack(content: Content): Promise<Pack> {
  const pack = newId();
  const open = () => engine.call('openPack', { ...content, pack });
  let opening = open();
  let isClosed = false;
  const { count } = await opening;

  async function read(indexes: number[]): Promise<PackItem[]> {
    const opened = opening;
    try {
      return await engine.call('readPack', { pack, indexes });
    } catch (error) {
      if (!(error instanceof HostLost) || isClosed) throw error;
      // Many tiles may fail together. The first of them opens the file again for all.
      if (opening === opened) opening = open();
      await opening;
      return engine.call('readPack', { pack, indexes });
    }
  }

  function close(): void {
    isClosed = true;
    // A host that has died holds nothing.
    engine.call('closePack', { pack }).catch(() => {});
  }

  return { title: content.title, count, read, close };
}
