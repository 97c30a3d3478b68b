import { memo } from 'react';
import { View } from 'react-native';
import { NumberField, Text } from '@/components';
import { CORNERS, dimensionOf } from '@/flame/edits';
import { editing, type Edit } from '../store';

export interface MatrixProps {
  /** Begins the label of each field. */
  name: string;
  matrix: number[];
  /** Lifts a change of this matrix to the fractal. Keep it the same between renders, so that a drag redraws little. */
  lift(change: (matrix: number[]) => number[]): Edit;
}

type CoefficientProps = Pick<MatrixProps, 'lift'> & { label: string; value: number; index: number };

const Coefficient = memo(function Coefficient({ index, lift, ...field }: CoefficientProps) {
  return (
    <NumberField
      className="w-auto flex-1 px-1"
      {...field}
      {...editing((value) => lift((old) => old.map((kept, i) => (i === index ? value : kept))))}
    />
  );
});

/** The coefficients as they stand in the matrix: a column for each axis, then one for the origin. */
export function MatrixFields({ name, matrix, lift }: MatrixProps) {
  const [origin, ...axes] = CORNERS[dimensionOf(matrix)];
  const columns = [...axes, origin];
  return (
    <View>
      <View aria-hidden className="flex-row gap-1.5 pl-4">
        {columns.map((column) => (
          <Text key={column} variant="caption" tone="muted" className="flex-1 text-center">
            {column === origin ? 'Origin' : `${column} axis`}
          </Text>
        ))}
      </View>
      {axes.map((axis, row) => (
        <View key={axis} className="flex-row items-center gap-1.5">
          <Text aria-hidden variant="caption" tone="muted" className="min-w-2.5">
            {axis.toLowerCase()}
          </Text>
          {columns.map((column, place) => {
            const index = row * columns.length + place;
            return (
              <Coefficient
                key={column}
                label={`${name} ${column} ${axis.toLowerCase()}`}
                value={matrix[index]}
                index={index}
                lift={lift}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
