import type { ImportedPalette } from '@/flame/formats';
import { engine } from '@/services/engine';
import { pickFile, type PickedFile } from '@/services/picker';
import { withProgress } from './components/progress-dialog';
import { contentOf, naming } from './content';

export interface PaletteFile {
  title: string;
  palettes: ImportedPalette[];
}

/** Asks for a .ugr, .gradient or .map file. Undefined if the user cancels. */
export async function pickPaletteFile(): Promise<PaletteFile | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  async function read(source: PickedFile): Promise<PaletteFile> {
    const content = await contentOf(source);
    return { title: content.title, palettes: await engine.call('readPalettes', content) };
  }
  return withProgress('Reading', () => naming(`Cannot import ${file.name}.`, () => read(file)), { cancellable: false });
}
