import { clamp, clipEnd, type Animation, type Clip, type Range } from '../schema';

export const durationOf = ({ clips }: Animation): number => clipEnd(clips[clips.length - 1]);

export const frameCount = (animation: Animation): number => Math.round(durationOf(animation) * animation.fps);

export const framesOfClip = (clip: Clip, fps: number): Range => ({
  min: Math.round(clip.start * fps),
  max: Math.round(clipEnd(clip) * fps) - 1,
});

/** The clip that a frame shows, and which of its frames. A gap holds the frame before it; one at the start, the first. */
export function shownAt({ clips, fps }: Animation, frame: number): { clip: Clip; frame: number } {
  const next = clips.findIndex((clip) => framesOfClip(clip, fps).min > frame);
  const clip = clips[next < 0 ? clips.length - 1 : Math.max(0, next - 1)];
  return { clip, frame: clamp(frame, framesOfClip(clip, fps)) };
}
