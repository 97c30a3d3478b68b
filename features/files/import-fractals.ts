import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { counted, showSuccess, type MenuAction } from '@/components';
import type { Content } from '@/engine/protocol';
import { openEditor } from '@/features/library/open-editor';
import { addFractals, fractals } from '@/features/library/store';
import { checkFileSize } from '@/flame/formats/file-source';
import { Refusal } from '@/flame/refusal';
import { clipboard } from '@/services/clipboard';
import { pickFile } from '@/services/picker';
import { chooseFromPack } from './components/pack-sheet';
import { withProgress, type Progress } from './components/progress-dialog';
import { showReport, type ReportSection } from './components/report-sheet';
import { contentOf, inBatches, naming } from './content';
import { openPack, type Pack } from './pack';

interface Outcome {
  ids: string[];
  sections: ReportSection[];
}

/** Cancelling keeps what has come in so far. */
async function addFromPack(pack: Pack, indexes: number[], { report, signal }: Progress): Promise<Outcome> {
  const outcome: Outcome = { ids: [], sections: [] };
  // The library shows the newest first, so going backwards leaves the pack in its own order.
  const batches = inBatches(indexes).reverse();
  for (const [done, batch] of batches.entries()) {
    if (signal.aborted) break;
    const items = await pack.read(batch);
    const added = await addFractals(items.flatMap((item) => ('fractal' in item ? item.fractal : [])));
    const sections = items.map((item, i) =>
      'fractal' in item
        ? { title: item.fractal.name, notes: item.report }
        : { title: `Flame ${batch[i] + 1}, not imported`, notes: [{ kind: 'dropped' as const, text: item.problem }] },
    );
    outcome.ids.unshift(...added.map(({ id }) => id));
    outcome.sections.unshift(...sections.filter(({ notes }) => notes.length > 0));
    report((done + 1) / batches.length);
  }
  return outcome;
}

async function importContent(failure: string, load: () => Promise<Content>): Promise<void> {
  const read = () => naming(failure, async () => openPack(await load()));
  const pack = await withProgress('Reading', read, { cancellable: false });
  try {
    const indexes = pack.count === 1 ? [0] : await chooseFromPack(pack);
    if (!indexes) return;
    const { ids, sections } = await withProgress('Importing', (progress) => addFromPack(pack, indexes, progress));
    if (ids.length === 0 && sections.length === 1) throw new Refusal(sections[0].notes[0].text);
    if (!(await fractals.flush({ quiet: true }))) {
      throw new Refusal('The import could not be saved. Free some space before closing the app.');
    }
    const title = `${counted(ids.length, 'fractal')} imported`;
    if (ids.length === 1) await openEditor(ids[0]);
    if (sections.length > 0) void showReport(title, 'Not everything could be kept as it was.', sections);
    else showSuccess(title);
  } finally {
    pack.close();
  }
}

async function importFile(): Promise<void> {
  // No system has a media type for .flame, so any file can be picked.
  const file = await pickFile();
  if (file) await importContent(`Cannot import ${file.name}.`, () => contentOf(file));
}

async function importClipboard(): Promise<void> {
  // A browser that is denied the clipboard rejects, and iOS gives no text.
  const content = await clipboard.read().catch(() => '');
  if (!content.trim()) throw new Refusal("There is no text to paste. Copy a flame's text, and allow pasting if asked.");
  await importContent('Cannot import what was copied.', async () => {
    checkFileSize(content.length);
    return { content, title: 'Pasted flame' };
  });
}

export const IMPORT_ACTIONS: readonly MenuAction[] = [
  {
    label: 'Import',
    caption: 'A .flame file, or a PNG or JSON from this app',
    icon: FolderOpen,
    run: importFile,
  },
  {
    label: 'Paste',
    caption: 'A flame copied from a tutorial or a chat',
    icon: ClipboardPaste,
    run: importClipboard,
  },
];
