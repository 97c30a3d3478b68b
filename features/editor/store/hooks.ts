import { useShallow } from 'zustand/react/shallow';
import type { Fractal, Layer, Transform } from '@/flame/schema';
import { useEditor, type Session } from './editor-store';

/** For what is mounted inside the Editor, where a fractal is always open. Results are compared shallowly. */
export const useSession = <Part>(pick: (session: Session) => Part): Part =>
  useEditor(useShallow(({ session }) => pick(session as Session)));

const usePart = <Part>(pick: (session: Session) => Part): Part => useEditor(({ session }) => pick(session as Session));

/** Changes once for each undo step, where a session's `fractal` changes on every frame of a gesture. */
export const useSettledFractal = (): Fractal => usePart(({ history }) => history.present);

export const useSelectedLayer = (): Layer => usePart(({ layer }) => layer);
export const useSelectedTransform = (): Transform | undefined => usePart(({ transform }) => transform);

/** The selected layer as of the last undo step. */
export const useSettledLayer = (): Layer =>
  usePart(({ history, layer }) => history.present.layers.find(({ id }) => id === layer.id) ?? layer);
