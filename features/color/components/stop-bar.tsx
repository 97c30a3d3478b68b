import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GradientBar } from '@/components';
import { useScrub } from '@/components/fields/use-scrub';
import { clamp, LIMITS, type Palette } from '@/flame/schema';
import { gradientColors } from '../gradient-colors';
import type { StopMoving } from '../use-stop-moving';

const KNOB = 18;
/** A tap further than this from every stop adds one. */
const REACH = 14;
/** More stops than this would hide the gradient, so only the selected one is drawn. */
const MOST_KNOBS = 24;

interface StopBarProps {
  palette: Palette;
  selected: number | undefined;
  onSelect(index: number): void;
  onAdd(position: number): void;
  moving: StopMoving;
}

/** Tap a stop to select it, tap between stops to add one, and drag one to move it. */
export function StopBar({ palette, selected, onSelect, onAdd, moving }: StopBarProps) {
  const { stops } = palette;
  const [width, setWidth] = useState(0);
  const grabbed = useRef(0);
  const colors = useMemo(() => gradientColors(palette, 64), [palette]);
  const travel = Math.max(1, width - KNOB);
  const placeOf = (index: number): number => KNOB / 2 + stops[index].pos * travel;
  const positionAt = (x: number): number => clamp(Number(((x - KNOB / 2) / travel).toFixed(4)), LIMITS.unit);
  const nearest = (x: number): number =>
    stops.reduce((best, _, index) => (Math.abs(placeOf(index) - x) < Math.abs(placeOf(best) - x) ? index : best), 0);

  const { gesture } = useScrub({
    enabled: true,
    start: (x) => placeOf((grabbed.current = nearest(x))),
    valueAt: positionAt,
    onChange: (position) => moving(grabbed.current).onChange(position),
    onCommit: (position) => moving(grabbed.current).onCommit(position),
    onTap: (x) => (Math.abs(placeOf(nearest(x)) - x) <= REACH ? onSelect(nearest(x)) : onAdd(positionAt(x))),
  });

  const knob = (index: number) => (
    <View
      key={index}
      className={`absolute rounded-full border border-black/60 ${index === selected ? 'z-10 h-11' : 'h-[18px]'}`}
      style={{ left: placeOf(index) - KNOB / 2, width: KNOB }}
    >
      <View
        className="flex-1 rounded-full border-2 border-white"
        style={{ backgroundColor: stops[index].rgba.slice(0, 7) }}
      />
    </View>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={`Gradient with ${stops.length} stops`}
        className="h-11 flex-1 justify-center web:cursor-pointer"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <GradientBar colors={colors} className="mx-[9px] h-9 rounded-lg" />
        {[...stops.keys()].filter((index) => stops.length <= MOST_KNOBS || index === selected).map(knob)}
      </View>
    </GestureDetector>
  );
}
