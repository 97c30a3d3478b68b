import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { finishTyping, startTyping } from './pending-entry';

/** Input props for a field that is checked once, when the user leaves it, and otherwise shows `shown`. */
export function useEntry(shown: string, onEnter: (text: string) => void) {
  const [draft, setDraft] = useState<string>();
  const [focused, setFocused] = useState(false);
  const typed = useRef<string>(undefined);

  function enter(): void {
    const text = typed.current;
    typed.current = undefined;
    setDraft(undefined);
    if (text !== undefined) onEnter(text);
  }

  const leave = useEffectEvent(() => typed.current !== undefined && finishTyping());
  useEffect(() => () => void leave(), []);

  return {
    focused,
    inputProps: {
      value: draft ?? shown,
      selectTextOnFocus: true,
      autoCorrect: false,
      autoCapitalize: 'none',
      enterKeyHint: 'done',
      onSubmitEditing: enter,
      onFocus: () => setFocused(true),
      onChangeText(text: string) {
        typed.current = text;
        setDraft(text);
        startTyping(() => {
          if (typed.current === undefined) return;
          enter();
          Keyboard.dismiss();
        });
      },
      onBlur() {
        setFocused(false);
        enter();
      },
    } as const,
  };
}
