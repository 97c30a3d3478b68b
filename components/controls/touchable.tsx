import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Pressable, type PressableProps } from 'react-native';
import { finishTyping } from '../fields/pending-entry';

const Base = createPressable({ Root: Pressable });

export interface TouchableProps extends PressableProps {
  /** What a screen reader calls it. Leave it out where the text inside says it all. */
  label?: string;
}

/** Under everything that can be tapped: a role, pressed and disabled looks, and a half-typed number committed first. */
export function Touchable({ label, role = 'button', className, disabled, onPressIn, ...props }: TouchableProps) {
  return (
    <Base
      role={role}
      aria-label={label}
      disabled={disabled}
      className={cn('active:opacity-60 web:select-none', disabled && 'opacity-40', className)}
      onPressIn={(event) => {
        finishTyping();
        onPressIn?.(event);
      }}
      {...props}
    />
  );
}
