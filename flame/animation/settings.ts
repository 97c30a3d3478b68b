import type { Size } from '../camera';
import { newId } from '../defaults';
import { withSuffix } from '../edits';
import { Refusal } from '../refusal';
import {
  animationProblem,
  animationSettingsSchema,
  FORMAT_VERSION,
  parseRecord,
  type Animation,
  type Clip,
  type Fractal,
  type Keyframe,
} from '../schema';
import { bindingProblem } from './bindings';
import { PLAIN_LOOP } from './loop';

export const RESOLUTIONS = [360, 720, 1080] as const;

export type Shape = 'square' | 'portrait' | 'landscape';

/** A resolution is the shorter side. */
export function presetSize(shape: Shape, resolution: number): Size {
  const longer = 2 * Math.round((resolution * 8) / 9);
  return { width: shape === 'landscape' ? longer : resolution, height: shape === 'portrait' ? longer : resolution };
}

export function shapeOf({ width, height }: Size): Shape {
  if (width === height) return 'square';
  return width > height ? 'landscape' : 'portrait';
}

export const resolutionOf = ({ width, height }: Size): number => Math.min(width, height);

const FIRST_SECONDS = 6;

/** The snapshot has its sub-flames embedded. Its thumbnail belongs to the library's fractal, so it is not kept. */
export const newKeyframe = (t: number, snapshot: Fractal, easing: Keyframe['easing'] = 'smooth'): Keyframe => ({
  t,
  fractalSnapshot: { ...snapshot, thumbnailUri: '' },
  easing,
});

export function newClip(start: number, snapshots: Fractal[]): Clip {
  const keyframes = snapshots.map((snapshot, index) => newKeyframe(index * FIRST_SECONDS, snapshot));
  return { id: newId(), start, duration: FIRST_SECONDS, keyframes, bindings: [] };
}

const UNEXPORTED = { status: 'draft', progress: 0, outputUri: null } as const;

/** A loop of the snapshot, with a copy of it waiting as the end of a morph. */
export function newAnimation(snapshot: Fractal): Animation {
  return {
    version: FORMAT_VERSION,
    id: newId(),
    name: snapshot.name,
    fractalId: snapshot.id,
    mode: 'basic',
    motion: 'loop',
    loop: PLAIN_LOOP,
    fps: 30,
    ...presetSize(shapeOf(snapshot.render), 720),
    quality: 50,
    device: snapshot.render.device,
    motionBlur: 0.5,
    matte: '#000000',
    output: 'video',
    clips: [newClip(0, [snapshot, snapshot])],
    audio: null,
    ...UNEXPORTED,
    updatedAt: new Date().toISOString(),
  };
}

/** A new sequence whose one clip holds the animation's keyframes. */
export function newSequence(from: Animation): Animation {
  const [clip] = from.clips;
  return {
    ...from,
    id: newId(),
    name: withSuffix(from.name, ' sequence'),
    mode: 'sequence',
    motion: 'morph',
    output: 'video',
    clips: [from.motion === 'loop' ? { ...clip, keyframes: clip.keyframes.slice(0, 1) } : clip],
    ...UNEXPORTED,
    updatedAt: new Date().toISOString(),
  };
}

/** Every edit of an animation ends here. */
export function changed(animation: Animation, fields: Partial<Animation>): Animation {
  const result = { ...animation, ...fields };
  parseRecord(animationSettingsSchema, result);
  const problem = animationProblem(result);
  if (problem) throw new Refusal(problem);
  return result;
}

/** Whether the matte shows anywhere. */
export const hasTransparency = ({ clips, motion }: Animation): boolean =>
  clips.some(({ keyframes }) =>
    (motion === 'loop' ? [keyframes[0]] : keyframes).some((k) => k.fractalSnapshot.render.background === 'transparent'),
  );

/** Refuses to export what would not play as it is set up. */
export function checkExportable({ clips }: Animation): void {
  clips.forEach((clip, index) => {
    const problem = clip.bindings.map((binding) => bindingProblem(clip, binding)).find(Boolean);
    if (problem) throw new Refusal(`Fix the audio binding of clip ${index + 1} first: ${problem}`);
  });
}
