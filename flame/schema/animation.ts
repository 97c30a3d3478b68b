import * as z from 'zod';
import {
  idField,
  nameField,
  numberField,
  opaqueColorField,
  timeField,
  unitField,
  versionField,
  wholeWithin,
} from './fields';
import { fractalSchema } from './fractal';
import { LIMITS } from './limits';

export const FRAME_RATES = [24, 30, 60] as const;

const seconds = z.number().min(0).max(LIMITS.sequenceSeconds.max);

const keyframeSchema = z.object({
  /** Seconds from the start of its clip. */
  t: seconds,
  fractalSnapshot: fractalSchema,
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
  keyframes: z.array(keyframeSchema).min(1),
  bindings: z.array(curveBindingSchema),
});

const audioTrackSchema = z.object({
  uri: z.string(),
  durationSec: z.number().positive(),
  envelope: z.array(unitField),
  smoothing: unitField,
});

export const animationSchema = z.object({
  version: versionField,
  id: idField,
  name: nameField,
  fractalId: idField,
  mode: z.enum(['basic', 'sequence']),
  fps: z.literal(FRAME_RATES),
  width: wholeWithin(LIMITS.pixels),
  height: wholeWithin(LIMITS.pixels),
  quality: wholeWithin(LIMITS.quality),
  /** The share of each frame's time that the shutter is open. */
  motionBlur: unitField,
  /** Goes under a transparent fractal in video. */
  matte: opaqueColorField,
  clips: z.array(clipSchema),
  audio: audioTrackSchema.nullable(),
  status: z.enum(['draft', 'rendering', 'done', 'failed']),
  progress: unitField,
  outputUri: z.string().nullable(),
  updatedAt: timeField,
});

export type Animation = z.infer<typeof animationSchema>;
export type Clip = z.infer<typeof clipSchema>;
export type Keyframe = z.infer<typeof keyframeSchema>;
export type CurveBinding = z.infer<typeof curveBindingSchema>;
export type AudioTrack = z.infer<typeof audioTrackSchema>;
