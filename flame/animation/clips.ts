import { indexOfId, replaced, without } from '../edits/lists';
import { Refusal } from '../refusal';
import {
  ANIMATION_LIMITS,
  clipEnd,
  LIMITS,
  type Animation,
  type Clip,
  type CurveBinding,
  type Fractal,
  type Keyframe,
  type Range,
} from '../schema';
import { bindingProblem } from './bindings';
import { changed, newClip, newKeyframe } from './settings';
import { durationOf } from './timing';

function requireCount(count: number, { min, max }: Range, holder: string, noun: string): void {
  if (count < min) throw new Refusal(`${holder} needs at least ${min} ${noun}.`);
  if (count > max) throw new Refusal(`${holder} holds at most ${max} ${noun}s.`);
}

function withClips(animation: Animation, clips: Clip[]): Animation {
  requireCount(clips.length, ANIMATION_LIMITS.clips, 'A sequence', 'clip');
  if (clips.some(({ start }) => !(start >= 0))) throw new Refusal('A clip cannot start before 0.');
  return changed(animation, { clips: [...clips].sort((a, b) => a.start - b.start) });
}

export function updateClip(animation: Animation, id: string, edit: (clip: Clip) => Clip): Animation {
  const index = indexOfId(animation.clips, id, 'clip');
  return withClips(animation, replaced(animation.clips, index, edit(animation.clips[index])));
}

/** After the last clip. */
export const addClip = (animation: Animation, snapshot: Fractal): Animation =>
  withClips(animation, [...animation.clips, newClip(durationOf(animation), [snapshot])]);

export const deleteClip = (animation: Animation, id: string): Animation =>
  withClips(animation, without(animation.clips, indexOfId(animation.clips, id, 'clip')));

/** The stretch of the timeline that a clip can take without touching its neighbours. */
export function roomAround({ clips }: Animation, id: string): Range {
  const index = indexOfId(clips, id, 'clip');
  return { min: index > 0 ? clipEnd(clips[index - 1]) : 0, max: clips[index + 1]?.start ?? LIMITS.sequenceSeconds.max };
}

/** Its keyframes keep their places in proportion. */
export function resizeClip(clip: Clip, duration: number): Clip {
  if (!(duration > 0)) throw new Refusal('A clip must last longer than 0 seconds.');
  const keyframes = clip.keyframes.map((keyframe) => ({ ...keyframe, t: (keyframe.t / clip.duration) * duration }));
  return { ...clip, duration, keyframes };
}

function withKeyframes(clip: Clip, keyframes: Keyframe[]): Clip {
  requireCount(keyframes.length, ANIMATION_LIMITS.keyframes, 'A clip', 'keyframe');
  return { ...clip, keyframes: [...keyframes].sort((a, b) => a.t - b.t) };
}

/** At the clip's end if that is free, else in the middle of the longest stretch without one. */
export function addKeyframe(clip: Clip, snapshot: Fractal): Clip {
  const times = [0, ...clip.keyframes.map(({ t }) => t)];
  const gaps = times.slice(1).map((t, index) => t - times[index]);
  const longest = gaps.indexOf(Math.max(...gaps));
  const t = times.includes(clip.duration) ? times[longest] + gaps[longest] / 2 : clip.duration;
  return withKeyframes(clip, [...clip.keyframes, newKeyframe(t, snapshot)]);
}

export function updateKeyframe(clip: Clip, index: number, fields: Partial<Keyframe>): Clip {
  if (!clip.keyframes[index]) throw new Refusal('That keyframe no longer exists.');
  const { t, fractalSnapshot, easing } = { ...clip.keyframes[index], ...fields };
  if (Number.isNaN(t)) throw new Refusal('A keyframe needs a time.');
  const keyframe = fields.fractalSnapshot ? newKeyframe(t, fractalSnapshot, easing) : { t, fractalSnapshot, easing };
  return withKeyframes(clip, replaced(clip.keyframes, index, keyframe));
}

export const deleteKeyframe = (clip: Clip, index: number): Clip => withKeyframes(clip, without(clip.keyframes, index));

/** The same times and easings, with the fractals in reverse. */
export function swapKeyframes(clip: Clip): Clip {
  const snapshots = clip.keyframes.map(({ fractalSnapshot }) => fractalSnapshot).reverse();
  return { ...clip, keyframes: clip.keyframes.map((keyframe, i) => ({ ...keyframe, fractalSnapshot: snapshots[i] })) };
}

/** Adds the binding, or replaces the one with its path. */
export function bind(clip: Clip, binding: CurveBinding): Clip {
  const problem = bindingProblem(clip, binding);
  if (problem) throw new Refusal(problem);
  const index = clip.bindings.findIndex(({ path }) => path === binding.path);
  const bindings = index < 0 ? [...clip.bindings, binding] : replaced(clip.bindings, index, binding);
  requireCount(bindings.length, ANIMATION_LIMITS.bindings, 'A clip', 'binding');
  return { ...clip, bindings };
}

export const unbind = (clip: Clip, path: string): Clip => ({
  ...clip,
  bindings: clip.bindings.filter((binding) => binding.path !== path),
});
