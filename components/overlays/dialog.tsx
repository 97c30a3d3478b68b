import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { MOTION } from '@/constants/theme';
import { Text } from '../text';
import { Overlay } from './overlay';
import { MotionView } from '../motion-view';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss(): void;
  /** They share the bottom line. */
  buttons: ReactNode;
  children?: ReactNode;
}

export function Dialog({ title, message, onDismiss, buttons, children }: DialogProps) {
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1, justifyContent: 'center' }}>
        <MotionView
          from={{ opacity: 0, scale: 0.96 }}
          animate={{ opacity: 1, scale: 1 }}
          duration={MOTION.dialog}
          style={{ alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '85%' }}
        >
          <View className="shrink gap-4 rounded-xl bg-raised p-5">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
              <Text variant="heading">{title}</Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
            </ScrollView>
            <View className="flex-row gap-2">{buttons}</View>
          </View>
        </MotionView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
