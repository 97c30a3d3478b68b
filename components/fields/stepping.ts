import { Platform } from 'react-native';
import type { Range } from '@/flame/schema';

const KEY_DIRECTIONS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface Stepping {
  range: Range;
  value: number;
  disabled?: boolean;
  /** Takes 1 or -1. */
  nudge(direction: number): void;
}

/** Lets the arrow keys and screen readers move an adjustable view. */
export const steppingProps = ({ range, value, disabled, nudge }: Stepping) =>
  Platform.select<object>({
    web: {
      tabIndex: disabled ? -1 : 0,
      'aria-valuemin': range.min,
      'aria-valuemax': range.max,
      'aria-valuenow': value,
      onKeyDown(event: KeyboardEvent) {
        if (!(event.key in KEY_DIRECTIONS)) return;
        event.preventDefault();
        nudge(KEY_DIRECTIONS[event.key]);
      },
    },
    // Phones take only whole numbers for a range, so they get the text alone.
    default: {
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }: { nativeEvent: { actionName: string } }) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1),
    },
  });
