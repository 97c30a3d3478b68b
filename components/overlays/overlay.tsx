import { FocusScope } from '@gluestack-ui/utils/aria';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MOTION } from '@/constants/theme';
import { useDismissKey } from '@/hooks/use-dismiss-key';
import { MotionView } from '../motion-view';
import { Portal } from './portal';

interface OverlayProps {
  label: string;
  /** The backdrop, Escape or Android's back button. */
  onDismiss(): void;
  /** Fades the backdrop out. */
  leaving?: boolean;
  children: ReactNode;
}

/**
 * A layer over the whole app that holds the focus. It is a portal and no native modal, because iOS cannot present
 * a picker, a share sheet or a second modal while one is closing. Its children see only the root's contexts.
 */
export function Overlay({ label, onDismiss, leaving, children }: OverlayProps) {
  useDismissKey(onDismiss);
  return (
    <Portal leaving={leaving}>
      <FocusScope contain restoreFocus autoFocus>
        <View role="dialog" aria-modal aria-label={label} className="flex-1" onAccessibilityEscape={onDismiss}>
          <MotionView
            from={{ opacity: 0 }}
            animate={{ opacity: leaving ? 0 : 1 }}
            duration={MOTION.dialog}
            style={StyleSheet.absoluteFill}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="flex-1 bg-black/60 web:cursor-default"
              onPress={onDismiss}
            />
          </MotionView>
          {children}
        </View>
      </FocusScope>
    </Portal>
  );
}
