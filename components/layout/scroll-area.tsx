import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

interface ScrollAreaProps {
  /** Pinned under what scrolls: the panel's main button. */
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** A column of cards with the usual gutters, which scrolls the field being typed in above the keyboard. */
export function ScrollArea({ footer, className, children }: ScrollAreaProps) {
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={24} keyboardShouldPersistTaps="handled" style={{ flex: 1 }}>
        <View className={cn('gap-3 px-4 pb-4 pt-1', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? <View className="gap-2 px-4 py-2">{footer}</View> : null}
    </>
  );
}
