import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentType, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { FONTS, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { MAX_FONT_SCALE } from '../text';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** The bare text input under every field. Inside a sheet it tells the sheet to rise with the keyboard. */
export function Input({ label, value, onChangeText, style, ...props }: InputProps) {
  const colors = useColors();
  // The sheet's own input throws on blur on web.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Field = (inSheet ? BottomSheetTextInput : TextInput) as ComponentType<Omit<InputProps, 'label'>>;

  // In an overlay, `value` comes back one commit later, and meanwhile the caret would be thrown to the end.
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });

  return (
    <Field
      aria-label={label}
      value={text.shown}
      onChangeText={(typed) => {
        setText({ given: value, shown: typed });
        onChangeText?.(typed);
      }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.ink}
      style={[
        { minWidth: 0, minHeight: TOUCH_TARGET, padding: 0, color: colors.ink, fontFamily: FONTS.normal, fontSize: 16 },
        // The frame around it shows the focus.
        { outlineWidth: 0, outlineStyle: 'solid' },
        style,
      ]}
      {...props}
    />
  );
}
