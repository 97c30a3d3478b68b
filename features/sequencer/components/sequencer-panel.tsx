import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Banner, Button, Card, Row, ScrollArea, SegmentedControl } from '@/components';
import { ExportBar } from '@/features/animate/components/export-bar';
import { SnapshotPicture } from '@/features/animate/components/snapshot-picture';
import { VideoCards } from '@/features/animate/components/video-cards';
import { formatTime } from '@/features/animate/format-time';
import type { Player } from '@/features/animate/preview/player';
import { push } from '@/features/navigation/routes';
import type { Clip } from '@/flame/schema';
import type { AudioCurve } from '../use-audio-curve';
import { AudioCard } from './audio-card';
import { BindingsCard } from './bindings-card';
import { ClipCards, type ClipProps } from './clip-cards';

const SECTIONS = (['Clip', 'Audio', 'Export'] as const).map((label) => ({ value: label, label }));

export function SequencerPanel({
  animation,
  clip,
  envelope,
  player,
}: ClipProps & { envelope: AudioCurve['envelope']; player: Player }) {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('Clip');
  const showsExport = section === 'Export' || animation.status === 'rendering';
  return (
    <>
      <SegmentedControl label="Tools" className="mx-4 mb-2" options={SECTIONS} value={section} onChange={setSection} />
      <ScrollArea key={section} footer={showsExport && <ExportBar animation={animation} player={player} />}>
        {section === 'Clip' && <ClipCards animation={animation} clip={clip} />}
        {section === 'Audio' && <AudioCard animation={animation} envelope={envelope} player={player} />}
        {section === 'Audio' && <BindingsCard animation={animation} clip={clip} />}
        {section === 'Export' && <VideoCards animation={animation} />}
      </ScrollArea>
    </>
  );
}

/** What a sequence shows without the add-on. */
export function ReadOnlyPanel({ clip }: { clip: Clip }) {
  return (
    <ScrollArea>
      <Banner icon={Lock} tone="info" message="Read-only. Editing and export need the Sequencer add-on.">
        <Button label="Store" variant="primary" size="pill" onPress={() => push('AddOns')} />
      </Banner>
      <Card title="Keyframes">
        {clip.keyframes.map(({ t, fractalSnapshot }) => (
          <Row
            key={t}
            label={fractalSnapshot.name}
            value={formatTime(clip.start + t)}
            leading={<SnapshotPicture snapshot={fractalSnapshot} size="small" className="w-12" />}
          />
        ))}
      </Card>
    </ScrollArea>
  );
}
