import Eraser from 'lucide-react-native/icons/eraser';
import LevelMirror from 'lucide-react-native/icons/flip-horizontal-2';
import UprightMirror from 'lucide-react-native/icons/flip-vertical-2';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type Glyph } from '@/components';
import { flipMatrix, resetMatrix, rotateMatrix, scaleMatrix } from '@/flame/edits';
import { applyEdit } from '../store';
import type { MatrixProps } from './matrix-fields';

const TURNS = [-90, -15, 15, 90];
const SCALE_STEP = 1.25;

const STEPS: { label: string; icon: Glyph; change(matrix: number[]): number[] }[] = [
  { label: 'Scale down', icon: Minimize, change: (matrix) => scaleMatrix(matrix, 1 / SCALE_STEP) },
  { label: 'Scale up', icon: Maximize, change: (matrix) => scaleMatrix(matrix, SCALE_STEP) },
  { label: 'Flip left to right', icon: UprightMirror, change: (matrix) => flipMatrix(matrix, 'horizontal') },
  { label: 'Flip top to bottom', icon: LevelMirror, change: (matrix) => flipMatrix(matrix, 'vertical') },
  { label: 'Reset', icon: Eraser, change: resetMatrix },
];

/** The exact steps that tutorials are written in. */
export const MatrixSteps = memo(function MatrixSteps({ lift }: Pick<MatrixProps, 'lift'>) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1.5">
        {TURNS.map((degrees) => (
          <Touchable
            key={degrees}
            label={`Rotate ${Math.abs(degrees)}° ${degrees < 0 ? 'left' : 'right'}`}
            className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-segment bg-well"
            onPress={() => applyEdit(lift((matrix) => rotateMatrix(matrix, degrees)))}
          >
            <Icon as={degrees < 0 ? RotateCcw : RotateCw} size={16} />
            <Text variant="label">{Math.abs(degrees)}°</Text>
          </Touchable>
        ))}
      </View>
      <View className="flex-row gap-1.5">
        {STEPS.map(({ change, ...button }) => (
          <IconButton
            key={button.label}
            variant="secondary"
            className="w-auto flex-1"
            onPress={() => applyEdit(lift(change))}
            {...button}
          />
        ))}
      </View>
    </View>
  );
});
