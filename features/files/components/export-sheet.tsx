import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { attempt, Button, Card, prompt, SegmentedControl, Sheet, showSuccess, Text } from '@/components';
import type { Note } from '@/flame/formats';
import { clipboard } from '@/services/clipboard';
import { CACHE_FOLDER, files } from '@/services/files';
import { fileNameFor } from '@/services/files/media-type';
import { sharing } from '@/services/sharing';
import { handOver } from '../hand-over';
import { NoteList } from './note-list';

export type ExportFormat = 'flame' | 'json';

/** The text of each format, or why there is none. */
export type ExportTexts = Record<ExportFormat, { text?: string; report: Note[] }>;

/** Where a file waits while it is handed out of the app. */
const OUTBOX = `${CACHE_FOLDER}/outbox`;

const FORMATS = [
  { value: 'flame', label: '.flame' },
  { value: 'json', label: 'JSON' },
] as const;

const PURPOSES: Record<ExportFormat, string> = {
  flame: 'For flam3, Apophysis, Fractorium and JWildfire. This app reads all of it back.',
  json: 'For this app: the whole fractal, with its layers and sub-flames.',
};

interface ExportSheetProps {
  name: string;
  texts: ExportTexts;
  open: boolean;
  onClose(): void;
}

function ExportSheet({ name, texts, open, onClose }: ExportSheetProps) {
  const [format, setFormat] = useState<ExportFormat>('flame');
  const { text, report } = texts[format];
  const sending = (send: (content: string) => Promise<void>) => ({
    disabled: text === undefined,
    onPress: () => attempt(() => send(text ?? '').then(onClose)),
  });
  async function save(content: string): Promise<void> {
    const path = `${OUTBOX}/${fileNameFor(name, format)}`;
    await files.write(path, content);
    await handOver(path);
  }
  return (
    <Sheet open={open} title={`Export ${name}`} size="fit" onClose={onClose}>
      <SegmentedControl<ExportFormat> label="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Text tone="muted" className="min-h-10 px-1">
        {PURPOSES[format]}
      </Text>
      {report.length > 0 && (
        <Card title="In other programs">
          <NoteList notes={report} />
        </Card>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Copy"
          icon={Copy}
          size="bar"
          className="flex-1"
          {...sending((content) => clipboard.write(content).then(() => showSuccess('Copied')))}
        />
        <Button
          label={sharing.hasShareSheet ? 'Save' : 'Download'}
          icon={sharing.hasShareSheet ? Share : Download}
          variant="primary"
          size="bar"
          className="flex-1"
          {...sending(save)}
        />
      </View>
    </Sheet>
  );
}

export function showExportSheet(name: string, texts: ExportTexts): Promise<void> {
  return prompt<void>((answer, open) => <ExportSheet name={name} texts={texts} open={open} onClose={() => answer()} />);
}
