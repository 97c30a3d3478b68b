import { interpolate, interpolateAlike } from '../interpolation';
import { clamp, LIMITS, type Animation, type Clip, type Fractal, type Keyframe } from '../schema';
import { withBoundValues } from './bindings';
import { loopAt } from './loop';
import { frameCount, framesOfClip, shownAt } from './timing';

export interface Frame {
  fractal: Fractal;
  /** The fractal at even times while the shutter is open. Absent where nothing blurs. */
  moments?: Fractal[];
}

/** The audio curve's value at a frame of the timeline, from 0 to 1. */
export type Curve = (frame: number) => number;

export const SILENCE: Curve = () => 0;

const BLUR_MOMENTS = 12;

const EASINGS: Record<Keyframe['easing'], (t: number) => number> = {
  linear: (t) => t,
  smooth: (t) => t * t * (3 - 2 * t),
};

/** In frames, either side of the frame's own time. */
function shutterOffsets({ motionBlur }: Animation): number[] {
  if (motionBlur === 0) return [];
  return Array.from({ length: BLUR_MOMENTS }, (_, index) => ((index + 0.5) / BLUR_MOMENTS - 0.5) * motionBlur);
}

/** Moments that are all alike are left out, so that a still stretch has the very grain of its keyframe. */
function blurred(fractal: Fractal, moments: Fractal[]): Frame {
  const moves = moments.length > 0 && JSON.stringify(moments[0]) !== JSON.stringify(moments[BLUR_MOMENTS / 2]);
  return moves ? { fractal, moments } : { fractal };
}

function snapshotOf({ output, matte }: Animation, { fractalSnapshot: fractal }: Keyframe): Fractal {
  const needsMatte = output === 'video' && fractal.render.background === 'transparent';
  return needsMatte ? { ...fractal, render: { ...fractal.render, background: matte } } : fractal;
}

function loopFrame(animation: Animation, clip: Clip, frame: number): Frame {
  const start = snapshotOf(animation, clip.keyframes[0]);
  const at = (time: number): Fractal => loopAt(start, animation.loop, time / frameCount(animation));
  return blurred(
    at(frame),
    shutterOffsets(animation).map((offset) => at(frame + offset)),
  );
}

/** Seconds along the clip's keyframes. One way, the last frame is the end; a round trip stops one short of the start. */
function keyframeTime(animation: Animation, clip: Clip, frame: number): number {
  const { min, max } = framesOfClip(clip, animation.fps);
  if (animation.motion !== 'round-trip') return ((frame - min) / (max - min)) * clip.duration;
  const count = max + 1;
  const turnBack = Math.ceil(count / 2);
  return (frame <= turnBack ? Math.abs(frame) / turnBack : (count - frame) / (count - turnBack)) * clip.duration;
}

function morphFrame(animation: Animation, clip: Clip, frame: number, level: number): Frame {
  const { keyframes } = clip;
  const fractalOf = (keyframe: Keyframe): Fractal =>
    withBoundValues(snapshotOf(animation, keyframe), clip.bindings, level);
  const time = keyframeTime(animation, clip, frame);
  const next = keyframes.findIndex(({ t }) => t > time);
  const before = keyframes[next < 0 ? keyframes.length - 1 : Math.max(0, next - 1)];
  if (next <= 0 || time === before.t) return { fractal: fractalOf(before) };

  const after = keyframes[next];
  const progressAt = (offset: number): number => {
    const share = (keyframeTime(animation, clip, frame + offset) - before.t) / (after.t - before.t);
    return EASINGS[before.easing](clamp(share, LIMITS.unit));
  };
  const [from, to] = [fractalOf(before), fractalOf(after)];
  return blurred(
    interpolate(from, to, progressAt(0)),
    interpolateAlike(from, to, shutterOffsets(animation).map(progressAt)),
  );
}

/** What one frame of a loop, morph or sequence draws. */
export function frameAt(animation: Animation, index: number, curve: Curve = SILENCE): Frame {
  const { clip, frame } = shownAt(animation, index);
  return animation.motion === 'loop'
    ? loopFrame(animation, clip, frame)
    : morphFrame(animation, clip, frame, curve(frame));
}
