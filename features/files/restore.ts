import { counted, showSuccess } from '@/components';
import { newAudioPath } from '@/features/animate/audio-files';
import { checkSpace } from '@/features/jobs/queue';
import type { BackupRecords } from '@/flame/formats';
import { audioPaths, kindOfEntry, MANIFEST_NAME, RECORD_KINDS } from '@/flame/formats/backup/layout';
import { planRestore, type RestorePlan } from '@/flame/formats/backup/plan-restore';
import { listEntries, startsAsTar } from '@/flame/formats/backup/tar';
import { MOST_FILE_BYTES, type FileSource } from '@/flame/formats/file-source';
import { Refusal } from '@/flame/refusal';
import type { Animation } from '@/flame/schema';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { pickFile } from '@/services/picker';
import { COLLECTIONS, describeLibrary, wholeLibrary } from './collections';
import { withProgress, type Progress } from './components/progress-dialog';
import { showReport } from './components/report-sheet';
import { inBatches, naming } from './content';
import { copyBytes, writeWhole } from './copy-bytes';

type Entries = Map<string, FileSource>;

async function readRecords(entries: Entries, { report, signal }: Progress): Promise<BackupRecords> {
  const batches = inBatches([...entries].filter(([name]) => kindOfEntry(name)));
  const parts: BackupRecords[] = [];
  for (const batch of batches) {
    const read = batch.map(async ([name, entry]) => ({ name, bytes: await entry.read(0, MOST_FILE_BYTES + 1) }));
    parts.push(await engine.call('readBackupRecords', { files: await Promise.all(read) }, { signal }));
    report(parts.length / batches.length / 2);
  }
  return {
    fractals: parts.flatMap(({ fractals }) => fractals),
    scripts: parts.flatMap(({ scripts }) => scripts),
    animations: parts.flatMap(({ animations }) => animations),
    problems: parts.flatMap(({ problems }) => problems),
  };
}

/** Copies the audio in under new names. A path from a backup only finds an entry, and is never written to. */
async function withRestoredAudio(plan: RestorePlan, entries: Entries, progress: Progress): Promise<RestorePlan> {
  const copies = new Map<string, { path: string; entry: FileSource }>();
  function copyOf(name: string, animationId: string): string | undefined {
    const entry = entries.get(name);
    if (entry && !copies.has(name)) copies.set(name, { path: newAudioPath(animationId, name), entry });
    return copies.get(name)?.path;
  }
  const problems = [...plan.problems];
  const animations = plan.animations.map((animation): Animation => {
    if (!animation.audio) return animation;
    const [uri, envelopeUri] = audioPaths(animation).map((name) => copyOf(name, animation.id));
    if (uri && envelopeUri) return { ...animation, audio: { ...animation.audio, uri, envelopeUri } };
    problems.push(`The audio of "${animation.name}" is not in the backup. Import it again in the Sequencer.`);
    return { ...animation, audio: null };
  });

  const pending = [...copies.values()];
  await checkSpace(pending.reduce((sum, { entry }) => sum + entry.size, 0));
  try {
    for (const [index, { path, entry }] of pending.entries()) {
      await writeWhole(path, (writer) => copyBytes(entry, writer, progress.signal));
      progress.report((1 + (index + 1) / pending.length) / 2);
    }
  } catch (error) {
    await Promise.allSettled(pending.map(({ path }) => files.remove(path)));
    throw error;
  }
  return { ...plan, animations, problems };
}

/** No record is added until the whole backup has been read, so a failure or a cancel leaves the library as it was. */
async function restoreFrom(archive: FileSource, progress: Progress): Promise<RestorePlan> {
  const entries: Entries = (await startsAsTar(archive)) ? await listEntries(archive) : new Map();
  if (!entries.has(MANIFEST_NAME)) {
    throw new Refusal('It is not a backup from this app. To open a flame, use Import in the Library.');
  }
  const backup = await readRecords(entries, progress);
  const plan = await withRestoredAudio(planRestore(backup, await wholeLibrary()), entries, progress);
  COLLECTIONS.fractals.stage(...plan.fractals);
  COLLECTIONS.scripts.stage(...plan.scripts);
  COLLECTIONS.animations.stage(...plan.animations);
  const saved = await Promise.all(RECORD_KINDS.map((kind) => COLLECTIONS[kind].flush()));
  const unsaved = saved.includes(false)
    ? ['Not all of it could be saved. Free some space before closing the app.']
    : [];
  return { ...plan, problems: [...unsaved, ...backup.problems, ...plan.problems] };
}

export async function restore(): Promise<void> {
  const file = await pickFile();
  if (!file) return;
  const restored = await withProgress('Restoring', (progress) =>
    naming(`Cannot restore ${file.name}.`, () => restoreFrom(file, progress)),
  );
  const added = describeLibrary(restored);
  const present = restored.present > 0 ? ` The library already had ${counted(restored.present, 'item')}.` : '';
  const summary = `${added ? `Restored ${added}.` : 'Nothing was added.'}${present}`;
  if (restored.problems.length === 0) return showSuccess(summary);
  const notes = restored.problems.map((text) => ({ kind: 'dropped' as const, text }));
  void showReport('Restored in part', summary, [{ title: file.name, notes }]);
}
