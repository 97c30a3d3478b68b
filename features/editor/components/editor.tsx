import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Header, IconButton, Screen } from '@/components';
import type { Size } from '@/flame/camera';
import { saveAllNow } from '@/services/records';
import { commitEdit, openDocument, redo, undo, useEditor, useSession, type EditorDocument } from '../store';
import { useUndoKeys } from '../use-undo-keys';
import { EditorFrame } from './editor-frame';

interface EditorProps {
  /** Must stay the same between renders. */
  document: EditorDocument;
  title: string;
  /** The save pill. */
  status: ReactNode;
  /** Header buttons, after undo and redo. */
  children?: ReactNode;
}

function UndoButtons() {
  const { canUndo, canRedo } = useSession(({ history }) => ({
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  }));
  useUndoKeys();
  return (
    <>
      <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={redo} />
    </>
  );
}

/** The whole editing screen for one document. Of several in the stack, only the one opened last has its tools mounted. */
export function Editor({ document, title, status, children }: EditorProps) {
  const navigation = useNavigation();
  const isOpen = useEditor(({ session }) => session?.document.key === document.key);
  const [room, setRoom] = useState<Size>();

  useFocusEffect(
    useCallback(() => {
      openDocument(document);
      return () => {
        if (useEditor.getState().session?.document === document) commitEdit();
        void saveAllNow();
      };
    }, [document]),
  );

  return (
    <Screen>
      <Header title={title} status={status} onBack={navigation.goBack}>
        {isOpen && <UndoButtons />}
        {isOpen && children}
      </Header>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setRoom({ width: layout.width, height: layout.height })
        }
      >
        {isOpen && room && <EditorFrame room={room} />}
      </View>
    </Screen>
  );
}
