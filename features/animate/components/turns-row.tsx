import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import { ANIMATION_LIMITS } from '@/flame/schema';

interface TurnsRowProps {
  label: string;
  caption?: string;
  leading: ReactNode;
  /** Clockwise is positive. */
  turns: number;
  onChange(turns: number): void;
}

/** A direction and a number of whole turns. At 0 it keeps still. */
export function TurnsRow({ label, caption, leading, turns, onChange }: TurnsRowProps) {
  const [count, direction] = [Math.abs(turns), turns < 0 ? -1 : 1];
  return (
    <Row label={label} caption={caption} leading={leading}>
      <View role="group" aria-label={label} className="-mr-2.5 flex-row items-center">
        {count > 0 && (
          <IconButton
            icon={direction > 0 ? RotateCw : RotateCcw}
            label={`Reverse, now ${direction > 0 ? 'clockwise' : 'anticlockwise'}`}
            onPress={() => onChange(-turns)}
          />
        )}
        <IconButton
          icon={Minus}
          label="Fewer turns"
          tone="muted"
          disabled={count === 0}
          onPress={() => onChange(turns - direction)}
        />
        <Text variant="label" tone={count > 0 ? 'ink' : 'muted'} aria-live="polite" className="min-w-7 text-center">
          {count > 0 ? `${count}×` : 'Off'}
        </Text>
        <IconButton
          icon={Plus}
          label="More turns"
          tone="muted"
          disabled={count === ANIMATION_LIMITS.turns.max}
          onPress={() => onChange(turns + direction)}
        />
      </View>
    </Row>
  );
}
