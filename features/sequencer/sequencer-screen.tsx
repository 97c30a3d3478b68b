import { useEffect, useState } from 'react';
import { Gone, UndoButtons, Workspace } from '@/features/animate/components/workspace';
import { Stage } from '@/features/animate/preview/stage';
import { Transport } from '@/features/animate/preview/transport';
import { usePlayer } from '@/features/animate/preview/use-player';
import { animations, existingAnimation } from '@/features/animate/store';
import type { ScreenProps } from '@/features/navigation/routes';
import { useIsUnlocked } from '@/features/store';
import { StoreScreen } from '@/features/store/store-screen';
import { framesOfClip, newSequence } from '@/flame/animation';
import type { Animation, Clip } from '@/flame/schema';
import { BoundValues } from './components/bound-values';
import { ReadOnlyPanel, SequencerPanel } from './components/sequencer-panel';
import { Timeline } from './timeline/timeline';
import { useAudioCurve } from './use-audio-curve';
import { useSoundtrack } from './use-soundtrack';

function Sequencer({ animation, editable }: { animation: Animation; editable: boolean }) {
  const { envelope, curve } = useAudioCurve(animation);
  const player = usePlayer(animation, curve);
  useSoundtrack(player, animation.audio);
  const [selectedId, setSelectedId] = useState<string>();
  const clip = animation.clips.find(({ id }) => id === selectedId) ?? animation.clips[0];

  function select(chosen: Clip): void {
    if (chosen.id !== clip.id) player.seek(framesOfClip(chosen, animation.fps).min);
    setSelectedId(chosen.id);
  }

  return (
    <Workspace
      animation={animation}
      previewShare={0.53}
      actions={editable && <UndoButtons id={animation.id} />}
      preview={
        <>
          <Stage animation={animation} player={player}>
            <BoundValues animation={animation} player={player} curve={curve} />
          </Stage>
          <Transport animation={animation} player={player} />
          <Timeline animation={animation} player={player} selected={clip} editable={editable} onSelect={select} />
        </>
      }
    >
      {editable ? <SequencerPanel {...{ animation, clip, envelope, player }} /> : <ReadOnlyPanel clip={clip} />}
    </Workspace>
  );
}

/** Given a basic animation, it starts a sequence from that, once the add-on is owned. Until then it is the Store. */
export function SequencerScreen({ route: { params }, navigation }: ScreenProps<'Sequencer'>) {
  const animation = animations.useRecord(params.animationId);
  const owned = useIsUnlocked('sequencer');
  const isBasic = animation?.mode === 'basic';

  useEffect(() => {
    if (!isBasic || !owned) return;
    const sequence = newSequence(existingAnimation(params.animationId));
    animations.edit(sequence);
    navigation.setParams({ animationId: sequence.id });
  }, [isBasic, owned, params.animationId, navigation]);

  if (!animation) return <Gone title="Sequencer" />;
  if (isBasic) return owned ? null : <StoreScreen onBack={navigation.goBack} />;
  return <Sequencer key={animation.id} animation={animation} editable={owned} />;
}
