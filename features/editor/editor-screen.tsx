import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import { useMemo } from 'react';
import { EmptyState, Header, IconButton, SavePill, Screen } from '@/components';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { AnimateButton } from '@/features/animate/components/animate-button';
import { fractals } from '@/features/library/store';
import type { ScreenProps } from '@/features/navigation/routes';
import { Editor } from './components/editor';
import { showFractalMenu } from './fractal-menu';
import { libraryDocument } from './library-document';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { fractalId } = route.params;
  const document = useMemo(() => libraryDocument(fractalId), [fractalId]);
  const name = fractals.useStore(({ records }) => records.get(fractalId)?.name);
  const status = fractals.useSaveStatus(fractalId);

  if (name === undefined) {
    return (
      <Screen bottomInset>
        <Header title="Editor" onBack={navigation.goBack} />
        <EmptyState icon={FileQuestion} title="This fractal has been deleted" message="Go back to choose another." />
      </Screen>
    );
  }
  return (
    <Editor
      key={fractalId}
      document={document}
      title={name}
      status={<SavePill status={status} onRetry={fractals.flush} />}
    >
      <AnimateButton />
      <IconButton icon={Ellipsis} label="More for this fractal" onPress={showFractalMenu} />
    </Editor>
  );
}
