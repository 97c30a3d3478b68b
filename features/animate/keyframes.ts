import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import type { MenuAction, Option } from '@/components';
import type { EditorDocument } from '@/features/editor/store';
import { withSubFlames } from '@/features/library/store';
import { push, type Routes } from '@/features/navigation/routes';
import { updateClip, updateKeyframe } from '@/flame/animation';
import type { Fractal, Keyframe } from '@/flame/schema';
import { pickSnapshot } from './actions';
import { animations, changeAnimation } from './store';

export type KeyframePlace = Routes['Keyframe'];

export const EASING_OPTIONS: Option<Keyframe['easing']>[] = [
  { value: 'linear', label: 'Linear' },
  { value: 'smooth', label: 'Smooth' },
];

function setSnapshot({ animationId, clipId, index }: KeyframePlace, fractalSnapshot: Fractal): void {
  changeAnimation(animationId, (animation) =>
    updateClip(animation, clipId, (clip) => updateKeyframe(clip, index, { fractalSnapshot })),
  );
}

export function snapshotAt({ animationId, clipId, index }: KeyframePlace): Fractal | undefined {
  return animations.get(animationId)?.clips.find(({ id }) => id === clipId)?.keyframes[index]?.fractalSnapshot;
}

/** Lets the Editor work on a keyframe. Nothing that it does reaches the library. */
export const keyframeDocument = (place: KeyframePlace): EditorDocument => ({
  key: `${place.animationId}/${place.clipId}/${place.index}`,
  read: () => snapshotAt(place),
  write: (fractal) => setSnapshot(place, withSubFlames(fractal)),
  subscribe: animations.useStore.subscribe,
});

async function replaceFromLibrary(place: KeyframePlace): Promise<void> {
  const snapshot = await pickSnapshot(place.title);
  if (snapshot) setSnapshot(place, snapshot);
}

export const keyframeActions = (place: KeyframePlace): MenuAction[] => [
  { label: 'Edit', caption: 'With the full Editor and its variants', icon: Pencil, run: () => push('Keyframe', place) },
  { label: 'Take from the Library', icon: Images, run: () => replaceFromLibrary(place) },
];
