import { Card, Slider } from '@/components';
import { ANGLE_SLIDER } from '@/features/editor/angle-slider';
import { editing } from '@/features/editor/store';
import { rotatePalette, shiftHue } from '@/flame/edits';
import type { Palette } from '@/flame/schema';
import { onPalette, usePalette } from '../palette-editing';

/** Desktop editors rotate by entries of a 256-colour palette, and tutorials give those numbers. */
const ENTRIES = 256;

interface Shifts {
  base: Palette;
  entries: number;
  degrees: number;
}

/** For each palette that these sliders made, how. Sliding back to 0 then loses nothing, and undo moves the sliders. */
const origins = new WeakMap<Palette, Shifts>();

function shifted(shifts: Shifts): Palette {
  const palette = shiftHue(rotatePalette(shifts.base, shifts.entries / ENTRIES), shifts.degrees);
  origins.set(palette, shifts);
  return palette;
}

const shiftsOf = (palette: Palette): Shifts => origins.get(palette) ?? { base: palette, entries: 0, degrees: 0 };

const editingShift = (field: 'entries' | 'degrees') =>
  editing((value) => onPalette((palette) => shifted({ ...shiftsOf(palette), [field]: value })));

export function PaletteShifts() {
  const { entries, degrees } = shiftsOf(usePalette());
  return (
    <Card>
      <Slider
        whole
        label="Rotate"
        value={entries}
        range={{ min: -ENTRIES / 2, max: ENTRIES / 2 }}
        limits={{ min: -ENTRIES, max: ENTRIES }}
        {...editingShift('entries')}
      />
      <Slider whole label="Shift hue" value={degrees} {...ANGLE_SLIDER} {...editingShift('degrees')} />
    </Card>
  );
}
