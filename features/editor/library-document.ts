import { fractals, updateFractal } from '@/features/library/store';
import type { EditorDocument } from './store';

export const libraryDocument = (id: string): EditorDocument => ({
  key: id,
  read: () => fractals.get(id),
  write: updateFractal,
  subscribe: fractals.useStore.subscribe,
});
