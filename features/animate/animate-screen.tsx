import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { attempt, Button } from '@/components';
import type { ScreenProps } from '@/features/navigation/routes';
import { openSequencer } from '@/features/sequencer/open-sequencer';
import type { Animation } from '@/flame/schema';
import { discardIfUntouched } from './actions';
import { AnimatePanel } from './components/animate-panel';
import { Gone, UndoButtons, Workspace } from './components/workspace';
import { Stage } from './preview/stage';
import { Transport } from './preview/transport';
import { usePlayer } from './preview/use-player';
import { animations } from './store';

function Animate({ animation }: { animation: Animation }) {
  const player = usePlayer(animation);
  const keepsStill = useReducedMotion();
  useFocusEffect(useCallback(() => void (keepsStill || player.play()), [player, keepsStill]));
  return (
    <Workspace
      animation={animation}
      previewShare={0.46}
      actions={
        <>
          <UndoButtons id={animation.id} />
          <Button label="Sequencer" size="pill" className="mr-2" onPress={() => openSequencer(animation)} />
        </>
      }
      preview={
        <>
          <Stage animation={animation} player={player} />
          <Transport animation={animation} player={player} />
        </>
      }
    >
      <AnimatePanel animation={animation} player={player} />
    </Workspace>
  );
}

export function AnimateScreen({ route }: ScreenProps<'Animate'>) {
  const { animationId } = route.params;
  const animation = animations.useRecord(animationId);
  useEffect(() => () => void attempt(() => discardIfUntouched(animationId)), [animationId]);
  return animation ? <Animate key={animation.id} animation={animation} /> : <Gone title="Animate" />;
}
