import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

interface ScrollAreaProps {
  /** Pinned under what scrolls: the panel's main button. */
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** A column of cards with the usual gutters, which scrolls the field being typed in above the keyboard. */
export function ScrollArea({ footer, className, children }: ScrollAreaProps) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  // A sheet that rose with the keyboard has moved the field since it was measured.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scroller.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);
  return (
    <>
      <KeyboardAwareScrollView ref={scroller} bottomOffset={24} keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        <View className={cn('gap-3 px-4 pb-4 pt-1', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? <View className="gap-2 px-4 py-2">{footer}</View> : null}
    </>
  );
}
