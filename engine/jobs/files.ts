import { readBackupRecords, readFractals, readPalettes, writeFlame, writeJson, type PackEntry } from '@/flame/formats';
import { Refusal } from '@/flame/refusal';
import { HostLost, type FileMethods, type Handlers } from '../protocol';

export function fileJobs(): Handlers<FileMethods> {
  const packs = new Map<string, PackEntry[]>();
  return {
    openPack({ pack, content, title }) {
      const entries = readFractals(content, title);
      packs.set(pack, entries);
      return { count: entries.length };
    },
    readPack({ pack, indexes }) {
      const entries = packs.get(pack);
      if (!entries) throw new HostLost('The file is no longer open.');
      return indexes.map((index) => {
        try {
          return entries[index].read();
        } catch (error) {
          if (error instanceof Refusal) return { problem: error.message };
          throw error;
        }
      });
    },
    closePack: ({ pack }) => void packs.delete(pack),
    readPalettes: ({ content, title }) => readPalettes(content, title),
    writeFlame: ({ fractal }) => writeFlame(fractal),
    writeJson: ({ fractal }) => ({ text: writeJson(fractal) }),
    readBackupRecords: ({ files }) => readBackupRecords(files),
  };
}
