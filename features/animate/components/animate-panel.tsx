import Blend from 'lucide-react-native/icons/blend';
import Repeat from 'lucide-react-native/icons/repeat';
import { Card, ScrollArea, SegmentedControl, Slider, type Option } from '@/components';
import { resizeClip } from '@/flame/animation';
import { LIMITS, type Animation } from '@/flame/schema';
import type { Player } from '../preview/player';
import { editClip, setFields } from '../store';
import { ExportBar } from './export-bar';
import { LoopCards } from './loop-cards';
import { MorphCard } from './morph-card';
import { VideoCards } from './video-cards';

const MOTION_OPTIONS: Option<Animation['motion']>[] = [
  { value: 'loop', label: 'Loop', icon: Repeat },
  { value: 'round-trip', label: 'Morph', icon: Blend },
];

export function AnimatePanel({ animation, player }: { animation: Animation; player: Player }) {
  const { id, motion, clips } = animation;
  return (
    <ScrollArea footer={<ExportBar animation={animation} player={player} />}>
      <SegmentedControl<Animation['motion']>
        label="Motion"
        options={MOTION_OPTIONS}
        value={motion === 'loop' ? 'loop' : 'round-trip'}
        onChange={(next) => setFields(id, { motion: next })}
      />
      {motion !== 'loop' && <MorphCard animation={animation} />}
      <Card>
        <Slider
          label="Duration"
          unit="s"
          step={0.5}
          value={clips[0].duration}
          range={LIMITS.basicSeconds}
          onCommit={(seconds) => editClip(id, clips[0].id, (clip) => resizeClip(clip, seconds))}
        />
      </Card>
      {motion === 'loop' && <LoopCards animation={animation} />}
      <VideoCards animation={animation} />
    </ScrollArea>
  );
}
