import Music from 'lucide-react-native/icons/music';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { attempt, Button, Card, MenuButton, ProgressBar, Slider, Text } from '@/components';
import { formatTime } from '@/features/animate/format-time';
import type { Player } from '@/features/animate/preview/player';
import { setFields } from '@/features/animate/store';
import { frameCount } from '@/flame/animation';
import { LIMITS, type Animation } from '@/flame/schema';
import { pickFile } from '@/services/picker';
import { AUDIO_TYPES, importAudio } from '../import-audio';
import type { AudioCurve } from '../use-audio-curve';
import { EnvelopeChart } from './envelope-chart';

interface AudioCardProps {
  animation: Animation;
  envelope: AudioCurve['envelope'];
  player: Player;
}

export function AudioCard({ animation, envelope, player }: AudioCardProps) {
  const { id, audio } = animation;
  const [progress, setProgress] = useState<number>();
  const [dragged, setDragged] = useState<number>();

  async function choose(): Promise<void> {
    const file = await pickFile(AUDIO_TYPES);
    if (file)
      await importAudio(id, file, (share) => setProgress(Math.floor(100 * share) / 100)).finally(() =>
        setProgress(undefined),
      );
  }

  if (progress !== undefined) {
    return (
      <Card title="Reading the audio">
        <ProgressBar label="Reading the audio" value={progress} />
      </Card>
    );
  }
  if (!audio) {
    return (
      <Card title="Audio track" caption="MP3, M4A, WAV, FLAC or Ogg">
        <Button label="Import audio" icon={Music} onPress={() => attempt(choose)} />
      </Card>
    );
  }
  const actions = [
    { label: 'Replace', icon: Music, run: choose },
    { label: 'Remove', icon: Trash, destructive: true, run: () => setFields(id, { audio: null }) },
  ];
  return (
    <Card
      title={audio.name}
      caption={formatTime(audio.durationSec)}
      actions={<MenuButton label="Audio track" tone="muted" actions={actions} />}
    >
      {envelope === null && <Text tone="danger">Its file is missing. Replace or remove it.</Text>}
      {envelope && (
        <EnvelopeChart
          envelope={envelope}
          smoothing={dragged ?? audio.smoothing}
          frames={frameCount(animation)}
          player={player}
        />
      )}
      <Slider
        label="Smoothing"
        unit="s"
        value={audio.smoothing}
        range={LIMITS.unit}
        onChange={setDragged}
        onCommit={(smoothing) => {
          setDragged(undefined);
          setFields(id, { audio: { ...audio, smoothing } });
        }}
      />
    </Card>
  );
}
