import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { Icon, type Glyph } from '../icon';
import { Text, type Tone } from '../text';
import { Touchable, type TouchableProps } from './touchable';

const SURFACES = { primary: 'bg-primary', secondary: 'bg-well', ghost: '', danger: 'bg-danger' };
type Variant = keyof typeof SURFACES;
const TONES: Record<Variant, Tone> = { primary: 'on-primary', secondary: 'ink', ghost: 'ink', danger: 'on-primary' };

const surface = tva({
  base: 'flex-row items-center justify-center',
  variants: {
    variant: SURFACES,
    size: {
      bar: 'min-h-12 gap-2 rounded-xl px-5',
      regular: 'min-h-11 gap-2 rounded-segment px-3',
      pill: 'min-h-8 gap-1.5 rounded-full px-3.5',
      square: 'h-11 w-11 rounded-segment',
    },
  },
});

interface CommonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: Variant;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
}

export interface ButtonProps extends CommonProps {
  icon?: Glyph;
  /** Lighter text after the label, such as an estimate. */
  detail?: string;
  /** `bar` is a screen's main action, at its foot; `pill` sits in a header. */
  size?: 'bar' | 'regular' | 'pill';
}

function Mark({ icon, busy, tone, size }: { icon?: Glyph; busy?: boolean; tone: Tone; size: number }) {
  const colors = useColors();
  if (busy) return <ActivityIndicator size={size} color={colors[tone]} aria-hidden />;
  return icon ? <Icon as={icon} size={size} tone={tone} /> : null;
}

export function Button({ label, icon, detail, variant = 'secondary', size = 'regular', busy, ...props }: ButtonProps) {
  const tone = TONES[variant];
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      aria-busy={busy}
      {...props}
      disabled={props.disabled || busy}
      className={`min-h-11 min-w-11 justify-center ${props.className ?? ''}`}
    >
      <View className={surface({ variant, size })}>
        <Mark icon={icon} busy={busy} tone={tone} size={size === 'pill' ? 16 : 18} />
        <Text variant={size === 'bar' ? 'row' : 'label'} tone={tone} className="shrink text-center font-semibold">
          {label}
        </Text>
        {detail ? (
          <Text tone={tone} numberOfLines={1} className="shrink opacity-80">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export interface IconButtonProps extends CommonProps {
  icon: Glyph;
  /** Makes it a toggle, filled while on. */
  selected?: boolean;
  tone?: Tone;
}

export function IconButton({ icon, variant = 'ghost', selected, tone, busy, className, ...props }: IconButtonProps) {
  const look = selected ? 'primary' : variant;
  return (
    <Touchable
      aria-busy={busy}
      {...(selected !== undefined && { role: 'switch', 'aria-checked': selected })}
      {...props}
      disabled={props.disabled || busy}
      className={surface({ variant: look, size: 'square', class: className })}
    >
      <Mark icon={icon} busy={busy} tone={tone ?? TONES[look]} size={20} />
    </Touchable>
  );
}
