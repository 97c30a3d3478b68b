import * as z from 'zod';
import {
  idField,
  listOf,
  nameField,
  numberField,
  opaqueColorField,
  timeField,
  unitField,
  versionField,
  wholeWithin,
} from './fields';
import { fractalSchema, renderSettingsSchema } from './fractal';
import { LIMITS, type Range } from './limits';

export const FRAME_RATES = [24, 30, 60] as const;

export const ANIMATION_LIMITS = {
  side: { min: 16, max: 1920 },
  /** H.264 level 4.2, which every phone plays, ends at 1080p. */
  pixels: { min: 0, max: 1920 * 1080 },
  turns: { min: -8, max: 8 },
  clips: { min: 1, max: 200 },
  keyframes: { min: 1, max: 32 },
  bindings: { min: 0, max: 16 },
  clipSeconds: { min: 0.5, max: LIMITS.sequenceSeconds.max },
} as const satisfies Record<string, Range>;

/** Times are sums of decimals, so they are compared to this many seconds. */
const TIME_TOLERANCE = 1e-6;

const seconds = z.number().min(0).max(LIMITS.sequenceSeconds.max);
const sideField = wholeWithin(ANIMATION_LIMITS.side).multipleOf(2);
/** Whole turns in one loop; clockwise is positive. */
const turnsField = wholeWithin(ANIMATION_LIMITS.turns);

const keyframeSchema = z.object({
  /** Seconds from the start of its clip. */
  t: seconds,
  /** Has its sub-flames embedded. */
  fractalSnapshot: fractalSchema,
  /** Of the way to the next keyframe. */
  easing: z.enum(['linear', 'smooth']),
});

const curveBindingSchema = z.object({
  path: z.string(),
  min: numberField,
  max: numberField,
  source: z.literal('audio'),
});

const clipSchema = z.object({
  id: idField,
  start: seconds,
  duration: seconds.positive(),
  keyframes: listOf(keyframeSchema, ANIMATION_LIMITS.keyframes),
  bindings: listOf(curveBindingSchema, ANIMATION_LIMITS.bindings),
});

/** Both paths are relative to the app's files area. */
const audioTrackSchema = z.object({
  uri: z.string(),
  name: z.string(),
  durationSec: z.number().positive(),
  /** The envelope has a file of its own, since an hour of it would weigh down every autosave. */
  envelopeUri: z.string(),
  smoothing: unitField,
});

const loopSchema = z.object({
  /** By `turnKey`. A transform that is not listed turns once if it `rotates`. */
  turns: z.record(z.string(), turnsField),
  paletteTurns: turnsField,
  cameraTurns: turnsField,
});

const fieldsSchema = z.object({
  version: versionField,
  id: idField,
  name: nameField,
  /** The fractal that it was started from, which may since have changed or gone. */
  fractalId: idField,
  mode: z.enum(['basic', 'sequence']),
  /** A loop turns the first keyframe, and a round trip is a morph there and back. A sequence always morphs. */
  motion: z.enum(['loop', 'morph', 'round-trip']),
  loop: loopSchema,
  fps: z.literal(FRAME_RATES),
  width: sideField,
  height: sideField,
  quality: wholeWithin(LIMITS.quality),
  device: renderSettingsSchema.shape.device,
  /** The share of each frame's time that the shutter is open. */
  motionBlur: unitField,
  /** Goes under a transparent fractal in video. */
  matte: opaqueColorField,
  output: z.enum(['video', 'frames']),
  /** In order of time. */
  clips: listOf(clipSchema, ANIMATION_LIMITS.clips),
  audio: audioTrackSchema.nullable(),
  status: z.enum(['draft', 'rendering', 'done', 'failed']),
  progress: unitField,
  outputUri: z.string().nullable(),
  updatedAt: timeField,
});

export type Animation = z.infer<typeof fieldsSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type Keyframe = z.infer<typeof keyframeSchema>;
export type Loop = z.infer<typeof loopSchema>;
export type CurveBinding = z.infer<typeof curveBindingSchema>;
export type AudioTrack = z.infer<typeof audioTrackSchema>;
export type FrameRate = (typeof FRAME_RATES)[number];

export const clipEnd = ({ start, duration }: Clip): number => start + duration;

function basicProblem({ clips: [clip, ...others], audio }: Animation): string | undefined {
  const { min, max } = LIMITS.basicSeconds;
  if (clip.duration < min || clip.duration > max) return `A basic animation lasts ${min} to ${max} seconds.`;
  if (others.length > 0 || clip.start > 0 || clip.keyframes.length !== 2 || clip.bindings.length > 0 || audio) {
    return 'A basic animation is one clip with two keyframes and no audio.';
  }
}

function sequenceProblem({ clips, motion }: Animation): string | undefined {
  const shortest = ANIMATION_LIMITS.clipSeconds.min;
  if (motion !== 'morph') return 'A sequence morphs between its keyframes.';
  if (clips.some(({ duration }) => duration < shortest)) return `A clip lasts at least ${shortest} seconds.`;
  if (clips.some((clip, i) => i > 0 && clip.start < clipEnd(clips[i - 1]) - TIME_TOLERANCE)) {
    return 'Clips cannot overlap.';
  }
  if (clips.some((clip) => clipEnd(clip) > LIMITS.sequenceSeconds.max + TIME_TOLERANCE)) {
    return `A sequence lasts at most ${LIMITS.sequenceSeconds.max / 60} minutes.`;
  }
}

/** The rules between an animation's fields. They cost little, so every edit checks them. */
export function animationProblem(animation: Animation): string | undefined {
  if (animation.width * animation.height > ANIMATION_LIMITS.pixels.max) return 'A video is at most 1080p.';
  for (const { keyframes, duration } of animation.clips) {
    if (keyframes.some(({ t }) => t < 0 || t > duration)) return 'A keyframe must lie inside its clip.';
    if (keyframes.some(({ t }, i) => i > 0 && t <= keyframes[i - 1].t)) return 'Two keyframes cannot share a time.';
  }
  return animation.mode === 'basic' ? basicProblem(animation) : sequenceProblem(animation);
}

export const animationSchema = fieldsSchema.superRefine((animation, context) => {
  const message = animationProblem(animation);
  if (message) context.addIssue({ code: 'custom', message });
});

/** Everything but the clips, whose snapshots are too large to check on each edit. */
export const animationSettingsSchema = fieldsSchema.omit({ clips: true });
