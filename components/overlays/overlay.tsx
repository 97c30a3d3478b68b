import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { create } from 'zustand';
import { Pressable, StyleSheet, View } from 'react-native';
import { MOTION } from '@/constants/theme';
import { useDismissKey } from '@/hooks/use-dismiss-key';
import { MotionView } from '../motion-view';

const useOpenCount = create(() => 0);

/** Holds what overlays cover, and hides it from a phone's screen reader meanwhile. A browser has `aria-modal`. */
export function UnderOverlays({ children }: PropsWithChildren) {
  const covered = useOpenCount() > 0;
  return (
    <View
      className="flex-1"
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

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
  useEffect(() => {
    if (leaving) return;
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [leaving]);
  return (
    <OverlayContainer>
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
    </OverlayContainer>
  );
}
