import { useCallback } from 'react';
import { Card, SegmentedControl, Switch } from '@/components';
import { MatrixEditor } from '@/features/editor/components/matrix-editor';
import { applyEdit, onTransform, useSelectedTransform } from '@/features/editor/store';
import { matrixAt, type MatrixSlot } from '@/flame/edits';
import { onMatrix } from '../transform-tool';

const SLOT_NAMES: Record<MatrixSlot, string> = { affine: 'Affine', post: 'Post affine' };
const SLOTS = (['affine', 'post'] as const).map((value) => ({ value, label: SLOT_NAMES[value] }));

export function AffineSection({ slot, onSlot }: { slot: MatrixSlot; onSlot(slot: MatrixSlot): void }) {
  const transform = useSelectedTransform();
  const lift = useCallback((change: (matrix: number[]) => number[]) => onMatrix(slot, change), [slot]);
  if (!transform) return null;
  return (
    <>
      <Card className="py-1.5">
        <SegmentedControl label="Matrix" options={SLOTS} value={slot} onChange={onSlot} />
        <MatrixEditor key={slot} name={SLOT_NAMES[slot]} matrix={matrixAt(transform, slot)} lift={lift} />
      </Card>
      <Card>
        <Switch
          label="Turns in a loop animation"
          value={transform.rotates}
          onChange={(rotates) => applyEdit(onTransform((old) => ({ ...old, rotates })))}
        />
      </Card>
    </>
  );
}
