import FileOutput from 'lucide-react-native/icons/file-output';
import type { MenuAction } from '@/components';
import { withSubFlames } from '@/features/library/store';
import { Refusal } from '@/flame/refusal';
import type { Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { showExportSheet, type ExportTexts } from './components/export-sheet';

/** Both texts are written first, since a browser allows copying only straight after a tap. */
async function exportFractal(source: Fractal): Promise<void> {
  const fractal = withSubFlames(source);
  const [flame, json] = await Promise.all([
    engine.call('writeFlame', { fractal }).catch((error: unknown): ExportTexts['flame'] => {
      if (error instanceof Refusal) return { report: [{ kind: 'dropped', text: error.message }] };
      throw error;
    }),
    engine.call('writeJson', { fractal }),
  ]);
  await showExportSheet(fractal.name, { flame, json: { ...json, report: [] } });
}

export const exportAction = (fractal: Fractal): MenuAction => ({
  label: 'Export as .flame or JSON',
  icon: FileOutput,
  run: () => exportFractal(fractal),
});
