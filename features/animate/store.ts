import { create } from 'zustand';
import { showError } from '@/components';
import { redone, startHistory, undone, withStep, type History } from '@/features/editor/store/history';
import { isUnlocked } from '@/features/store';
import { changed, updateClip } from '@/flame/animation';
import { Refusal } from '@/flame/refusal';
import { animationSchema, type Animation, type Clip } from '@/flame/schema';
import { createCollection } from '@/services/records';

export const animations = createCollection({ folder: 'animations', noun: 'animation', schema: animationSchema });

export type AnimationEdit = (animation: Animation) => Animation;

/** What edits and undo act on: everything that shows in the video. */
export function contentOf({ name, status, progress, outputUri, updatedAt, ...content }: Animation) {
  return content;
}

type Content = ReturnType<typeof contentOf>;

const useHistories = create<Partial<Record<string, History<Content>>>>(() => ({}));

export function existingAnimation(id: string): Animation {
  const animation = animations.get(id);
  if (!animation) throw new Refusal('That animation has been deleted.');
  return animation;
}

export function requireEntitled({ mode }: Animation): void {
  if (mode === 'sequence' && !isUnlocked('sequencer')) throw new Refusal('This needs the Sequencer add-on.');
}

function moveThroughHistory(id: string, move: (history: History<Content>, animation: Animation) => History<Content>) {
  const animation = existingAnimation(id);
  requireEntitled(animation);
  const before = {
    ...(useHistories.getState()[id] ?? startHistory(contentOf(animation))),
    present: contentOf(animation),
  };
  const history = move(before, animation);
  if (history === before) return;
  useHistories.setState({ [id]: history });
  animations.edit({ ...animation, ...history.present });
}

/** One undo step, autosaved. Throws a `Refusal`, and then changes nothing. */
export function changeAnimation(id: string, edit: AnimationEdit): void {
  moveThroughHistory(id, (history, animation) => withStep(history, contentOf(edit(animation))));
}

function showingRefusal(action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

/** For controls: a refusal is shown to the user, and gives false. */
export const editAnimation = (id: string, edit: AnimationEdit): boolean =>
  showingRefusal(() => changeAnimation(id, edit));

export const setFields = (id: string, fields: Partial<Animation>): boolean =>
  editAnimation(id, (animation) => changed(animation, fields));

export const editClip = (id: string, clipId: string, edit: (clip: Clip) => Clip): boolean =>
  editAnimation(id, (animation) => updateClip(animation, clipId, edit));

export const undoAnimation = (id: string): boolean => showingRefusal(() => moveThroughHistory(id, undone));
export const redoAnimation = (id: string): boolean => showingRefusal(() => moveThroughHistory(id, redone));

export const useCanMove = (id: string, towards: 'past' | 'future'): boolean =>
  useHistories((histories) => Boolean(histories[id]?.[towards].length));
