import { Slider } from '@/components';
import { angleOf, rotateMatrix, scaleMatrix, sizeOf } from '@/flame/edits';
import { ANGLE_SLIDER } from '../angle-slider';
import { editing } from '../store';
import { MatrixFields, type MatrixProps } from './matrix-fields';
import { MatrixSteps } from './matrix-steps';

/** Every way to change a matrix without its handles. Give it a `lift` that stays the same between renders. */
export function MatrixEditor({ name, matrix, lift }: MatrixProps) {
  const size = sizeOf(matrix);
  return (
    <>
      <MatrixSteps lift={lift} />
      <Slider
        label="Angle"
        value={angleOf(matrix)}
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
      <MatrixFields name={name} matrix={matrix} lift={lift} />
    </>
  );
}
