import { memo } from 'react';
import { Slider } from '@/components';
import { angleOf, rotateMatrix, scaleMatrix, sizeOf } from '@/flame/edits';
import { ANGLE_SLIDER } from '../angle-slider';
import { editing } from '../store';
import { MatrixFields, type MatrixProps } from './matrix-fields';
import { MatrixSteps } from './matrix-steps';

const AngleAndSize = memo(function AngleAndSize(props: Pick<MatrixProps, 'lift'> & { angle: number; size: number }) {
  const { angle, size, lift } = props;
  return (
    <>
      <Slider
        label="Angle"
        value={angle}
        {...ANGLE_SLIDER}
        {...editing((degrees) => lift((old) => rotateMatrix(old, degrees - angleOf(old))))}
      />
      <Slider
        log
        label="Size"
        value={size}
        range={{ min: 0.05, max: 5 }}
        limits={{ min: 1e-6, max: 1e6 }}
        step={0.01}
        disabled={size === 0}
        {...editing((wanted) => lift((old) => scaleMatrix(old, wanted / sizeOf(old))))}
      />
    </>
  );
});

/** Every way to change a matrix without its handles. */
export function MatrixEditor({ name, matrix, lift }: MatrixProps) {
  return (
    <>
      <MatrixSteps lift={lift} />
      <AngleAndSize angle={angleOf(matrix)} size={sizeOf(matrix)} lift={lift} />
      <MatrixFields name={name} matrix={matrix} lift={lift} />
    </>
  );
}
