import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { askForName, confirm, type MenuAction } from '@/components';
import { isSameArt } from '@/features/editor/store/document';
import { cancelJob } from '@/features/jobs/queue';
import { pickFractal } from '@/features/library/pick-fractal';
import { fractals, withSubFlames } from '@/features/library/store';
import { push } from '@/features/navigation/routes';
import { newAnimation } from '@/flame/animation';
import { checkedName } from '@/flame/edits';
import type { Animation, Fractal } from '@/flame/schema';
import { removeUnusedAudio } from './audio-files';
import { exportsOf } from './export/status';
import { animations, existingAnimation } from './store';

/** Waits for the whole library, from which keyframes and their sub-flames are taken. */
export async function openAnimation({ id, mode }: Animation): Promise<void> {
  await fractals.load();
  push(mode === 'basic' ? 'Animate' : 'Sequencer', { animationId: id });
}

/** New animations as they were first recorded. An edit or an export replaces the record, which takes it out of here. */
const untouched = new WeakSet<Animation>();

/** Otherwise each look at a fractal in motion would leave a draft in the Library. */
export async function discardIfUntouched(id: string): Promise<void> {
  const animation = animations.get(id);
  if (animation && untouched.has(animation)) await animations.remove(id);
}

/** Goes back to the animation that was made of this fractal as it now is, or else starts one. */
export async function animateFractal(fractal: Fractal): Promise<void> {
  await animations.load();
  const snapshot = withSubFlames(fractal);
  const isOfIt = ({ mode, fractalId, clips }: Animation): boolean =>
    mode === 'basic' &&
    fractalId === fractal.id &&
    clips[0].keyframes.some(({ fractalSnapshot }) => isSameArt(fractalSnapshot, snapshot));
  const known = animations.all().find(isOfIt);
  const animation = known ?? newAnimation(snapshot);
  if (!known) {
    animations.edit(animation);
    untouched.add(existingAnimation(animation.id));
  }
  await openAnimation(animation);
}

/** A library fractal as a keyframe takes it. Undefined if the user closes the sheet. */
export async function pickSnapshot(title: string): Promise<Fractal | undefined> {
  const fractal = await pickFractal({ title });
  return fractal && withSubFlames(fractal);
}

async function askToRename({ id, name }: Animation): Promise<void> {
  const typed = await askForName({ title: 'Rename animation', initial: name });
  if (typed && typed !== name) await animations.save({ ...existingAnimation(id), name: checkedName(typed) });
}

async function askToDelete({ id, name }: Animation): Promise<void> {
  const message = 'Videos that you have exported stay. This cannot be undone.';
  if (!(await confirm({ title: `Delete "${name}"?`, message, action: 'Delete', destructive: true }))) return;
  await Promise.all(exportsOf(id).map((job) => cancelJob(job.id)));
  await animations.remove(id);
  await removeUnusedAudio(id);
}

export const animationActions = (animation: Animation): MenuAction[] => [
  { label: 'Rename', icon: Pencil, run: () => askToRename(animation) },
  { label: 'Delete', icon: Trash, destructive: true, run: () => askToDelete(animation) },
];
