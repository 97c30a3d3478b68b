import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState } from 'react';
import { View } from 'react-native';
import { FONTS } from '@/constants/theme';
import { formatColor, parseColor } from '@/flame/color';
import { hsvToRgb, rgbToHsv, type Hsv } from '@/flame/hsv';
import { Row } from '../layout/row';
import { showError } from '../overlays/toasts';
import { Input } from './input';
import { Slider } from './slider';
import { FIELD_FRAME } from './text-field';
import { useEntry } from './use-entry';
import type { ValueCallbacks } from './use-scrub';

/** `scale` turns a channel into the number shown. */
const CHANNELS = [
  { label: 'Hue', max: 360, scale: 1, stops: 7 },
  { label: 'Saturation', max: 100, scale: 100, stops: 2 },
  { label: 'Lightness', max: 100, scale: 100, stops: 2 },
];

const hexToHsv = (hex: string): Hsv => rgbToHsv(parseColor(hex));
const hsvToHex = (hsv: Hsv): string => formatColor(hsvToRgb(hsv));
const withChannel = (hsv: Hsv, channel: number, shown: number): Hsv =>
  hsv.map((old, index) => (index === channel ? shown / CHANNELS[channel].scale : old)) as Hsv;

interface ColorPickerProps extends ValueCallbacks<string> {
  /** `#rrggbb`. Two more digits of alpha are kept as they are. */
  value: string;
}

const Swatch = ({ color }: { color: string }) => (
  <View className="h-7 w-7 rounded-full border border-track" style={{ backgroundColor: color }} />
);

export function ColorPicker({ value, onChange, onCommit }: ColorPickerProps) {
  const [rgb, alpha] = [value.slice(0, 7).toLowerCase(), value.slice(7)];
  // Black and greys have no hue of their own, so the sliders remember the one that led to them.
  const [last, setLast] = useState(() => hexToHsv(rgb));
  const hsv = hsvToHex(last) === rgb ? last : hexToHsv(rgb);

  const send = (channel: number, callback?: (color: string) => void) => (amount: number) => {
    const next = withChannel(hsv, channel, amount);
    setLast(next);
    callback?.(hsvToHex(next) + alpha);
  };

  const { inputProps } = useEntry(rgb, (text) => {
    const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
    if (!digits) return showError(`A colour looks like #1a2b3c, not "${text}".`);
    onCommit(`#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}${alpha}`);
  });

  return (
    <View className="gap-1.5">
      {CHANNELS.map(({ label, max, scale, stops }, channel) => {
        const base: Hsv = channel === 0 ? [0, 1, 1] : hsv;
        return (
          <Slider
            key={label}
            whole
            label={label}
            value={Math.round(hsv[channel] * scale)}
            range={{ min: 0, max }}
            gradient={Array.from({ length: stops }, (_, i) =>
              hsvToHex(withChannel(base, channel, (max * i) / (stops - 1))),
            )}
            onChange={send(channel, onChange)}
            onCommit={send(channel, onCommit)}
          />
        );
      })}
      <Row label="Hex" tone="muted">
        <View className={cn(FIELD_FRAME, 'w-28 px-2')}>
          <Input
            label="Hex colour"
            style={{ fontFamily: FONTS.mono, fontSize: 14, textAlign: 'center' }}
            {...inputProps}
          />
        </View>
      </Row>
    </View>
  );
}

/** A swatch that unfolds into the picker in place, so that the picture it colours stays in sight. */
export function ColorRow({ label, ...picker }: ColorPickerProps & { label: string }) {
  const [open, setOpen] = useState(false);
  const color = picker.value.slice(0, 7);
  return (
    <View>
      <Row label={label} value={color} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Swatch color={color} />
      </Row>
      {open && <ColorPicker {...picker} />}
    </View>
  );
}
