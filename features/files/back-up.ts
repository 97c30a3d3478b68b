import dayjs from 'dayjs';
import { counted, showNotice } from '@/components';
import { checkSpace } from '@/features/jobs/queue';
import { audioPaths, MANIFEST, MANIFEST_NAME, RECORD_KINDS, recordName } from '@/flame/formats/backup/layout';
import type { Library } from '@/flame/formats/backup/layout';
import { ARCHIVE_END, entryHeader, paddingAfter } from '@/flame/formats/backup/tar';
import { Refusal } from '@/flame/refusal';
import { CACHE_FOLDER, files, type FileWriter } from '@/services/files';
import { describeLibrary, wholeLibrary } from './collections';
import { withProgress, type Progress } from './components/progress-dialog';
import { inBatches, naming } from './content';
import { breathe, copyBytes, writeWhole } from './copy-bytes';
import { handOver } from './hand-over';

const FOLDER = `${CACHE_FOLDER}/backup`;
/** An imported flame with its 256 colours, which is on the large side. */
const TYPICAL_RECORD_BYTES = 16_000;

async function writeEntry(
  archive: FileWriter,
  name: string,
  size: number,
  content: () => Promise<void>,
): Promise<void> {
  await archive.write(entryHeader(name, size));
  await content();
  await archive.write(paddingAfter(size));
}

function writeRecord(archive: FileWriter, name: string, record: object): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(record));
  return writeEntry(archive, name, bytes.length, () => archive.write(bytes));
}

/** Resolves with the number of audio files that were missing. */
async function writeBackup(path: string, library: Library, { report, signal }: Progress): Promise<number> {
  const records = RECORD_KINDS.flatMap((kind) => library[kind].map((record) => ({ kind, record })));
  const paths = [...new Set(library.animations.flatMap(audioPaths))];
  const sized = await Promise.all(paths.map(async (name) => ({ name, size: await files.size(name) })));
  const audio = sized.filter(({ size }) => size > 0);
  const total = audio.reduce((sum, { size }) => sum + size, records.length * TYPICAL_RECORD_BYTES);
  await files.remove(FOLDER);
  await checkSpace(total);

  let done = 0;
  await writeWhole(path, async (archive) => {
    await writeRecord(archive, MANIFEST_NAME, MANIFEST);
    for (const batch of inBatches(records)) {
      await breathe(signal);
      for (const { kind, record } of batch) await writeRecord(archive, recordName(kind, record.id), record);
      report((done += batch.length * TYPICAL_RECORD_BYTES) / total);
    }
    for (const { name, size } of audio) {
      const read = (start: number, end: number): Promise<Uint8Array> => files.read(name, start, end);
      await writeEntry(archive, name, size, () => copyBytes({ size, read }, archive, signal));
      report((done += size) / total);
    }
    await archive.write(ARCHIVE_END);
  });
  return sized.length - audio.length;
}

export async function backUp(): Promise<void> {
  const library = await wholeLibrary();
  if (!describeLibrary(library)) throw new Refusal('There is nothing to back up yet. Make a fractal first.');
  const path = `${FOLDER}/Fractal-Art-backup-${dayjs().format('YYYY-MM-DD')}.tar`;
  const missing = await withProgress('Backing up', (progress) =>
    naming('The backup was not made.', () => writeBackup(path, library, progress)),
  );
  await handOver(path);
  if (missing > 0) showNotice(`The backup lacks ${counted(missing, 'audio file')} that this device no longer has.`);
}
