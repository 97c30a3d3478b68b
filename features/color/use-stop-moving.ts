import { useRef } from 'react';
import { applyEdit, previewEdit, type Edit } from '@/features/editor/store';
import { moveStop, stopIndexAt } from '@/flame/edits';
import { currentPalette, onPalette } from './palette-editing';

export type StopMoving = (index: number) => { onChange(position: number): void; onCommit(position: number): void };

/** A stop that passes its neighbours gets a new index. This keeps hold of it, and reports where it now is. */
export function useStopMoving(onIndex: (index: number) => void): StopMoving {
  const indexAtStart = useRef<number>(undefined);

  function move(index: number, position: number, send: (edit: Edit) => void): void {
    const from = (indexAtStart.current ??= index);
    send(onPalette((palette) => moveStop(palette, from, position)));
    onIndex(stopIndexAt(currentPalette().stops, position) - 1);
  }

  return (index) => ({
    onChange: (position) => move(index, position, previewEdit),
    onCommit(position) {
      move(index, position, applyEdit);
      indexAtStart.current = undefined;
    },
  });
}
