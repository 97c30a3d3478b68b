import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  title: 'font-bold text-2xl tracking-tight',
  heading: 'font-semibold text-lg',
  row: 'font-medium text-base',
  body: 'font-normal text-sm',
  label: 'font-medium text-sm',
  caption: 'font-normal text-xs',
  code: 'font-mono text-[13px] leading-5',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  'on-primary': 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
};

export type Tone = keyof typeof TONES;

/** Past twice the size, labels would push their controls off a small phone. */
export const MAX_FONT_SCALE = 2;

const textStyle = tva({ variants: { variant: VARIANTS, tone: TONES } });

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      className={textStyle({ variant, tone, class: className })}
      {...props}
    />
  );
}
