import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { EmptyState, Header, IconButton, SavePill, Screen } from '@/components';
import { navigation } from '@/features/navigation/routes';
import type { Animation } from '@/flame/schema';
import { useLayout } from '@/hooks/use-layout';
import { animations, redoAnimation, undoAnimation, useCanMove } from '../store';

const goBack = (): void => navigation.goBack();

interface WorkspaceProps {
  animation: Animation;
  /** Header buttons. */
  actions?: ReactNode;
  /** The stage, and what sits under it. */
  preview: ReactNode;
  /** The preview's share of the height, on a phone. */
  previewShare: number;
  /** The panel. */
  children: ReactNode;
}

export function UndoButtons({ id }: { id: string }) {
  return (
    <>
      <IconButton icon={Undo} label="Undo" disabled={!useCanMove(id, 'past')} onPress={() => undoAnimation(id)} />
      <IconButton icon={Redo} label="Redo" disabled={!useCanMove(id, 'future')} onPress={() => redoAnimation(id)} />
    </>
  );
}

/** The frame of Animate and the Sequencer: the preview over its panel, or beside it in landscape. */
export function Workspace({ animation, actions, preview, previewShare, children }: WorkspaceProps) {
  const { split, panelWidth } = useLayout();
  const status = animations.useSaveStatus(animation.id);
  // The keyboard takes the panel's place, so the panel takes the preview's.
  const hidesPreview = useKeyboardState(({ isVisible }) => isVisible) && !split;
  return (
    <Screen bottomInset>
      <Header title={animation.name} onBack={goBack} status={<SavePill status={status} onRetry={animations.flush} />}>
        {actions}
      </Header>
      <View className={split ? 'flex-1 flex-row' : 'flex-1'}>
        {/* iOS destroys what is not displayed, and a paused preview would come back blank. */}
        <View
          aria-hidden={hidesPreview}
          className="overflow-hidden"
          style={hidesPreview ? { height: 0 } : { flex: previewShare * 100 }}
        >
          {preview}
        </View>
        <View style={split ? { width: panelWidth } : { flex: (1 - previewShare) * 100 }}>{children}</View>
      </View>
    </Screen>
  );
}

export function Gone({ title }: { title: string }) {
  return (
    <Screen bottomInset>
      <Header title={title} onBack={goBack} />
      <EmptyState icon={FileQuestion} title="This has been deleted" message="Go back to choose another." />
    </Screen>
  );
}
