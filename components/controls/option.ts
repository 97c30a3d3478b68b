import type { Glyph } from '../icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  /** Undefined while none of the options applies. */
  value: Value | undefined;
  onChange(value: Value): void;
  className?: string;
}
