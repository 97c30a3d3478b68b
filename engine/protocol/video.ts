import type { Size } from '@/flame/camera';
import { clamp, type Animation, type FrameRate } from '@/flame/schema';
import type { Method } from './channel';

/** How an export is stored on this device. It differs from what was asked for only with a notice. */
export interface VideoPlan extends Size {
  container: 'mp4' | 'webm' | 'zip';
  /** A WebCodecs codec string, or `png`. */
  codec: string;
  notice: string | null;
}

/** Where encoding can start again with a new encoder: a key frame, and its place in the spool file. */
export interface Checkpoint {
  frame: number;
  position: number;
  /** What a decoder needs to read the frames so far, or null before the first. */
  stream: { codec: string; description: number[] | null } | null;
}

export const FIRST_CHECKPOINT: Checkpoint = { frame: 0, position: 0, stream: null };

/** Asks for the bytes from `start` up to `end` of one of the job's files. */
export interface ReadEvent<File extends string> {
  read: File;
  start: number;
  end: number;
}

/** Positions can go back, over bytes that were written before. */
export interface WriteEvent {
  position: number;
  bytes: Uint8Array;
}

export interface EncodeRequest {
  animation: Animation;
  /** The audio track's envelope file. */
  loudness: Uint8Array | null;
  plan: VideoPlan;
  from: Checkpoint;
  /** A session of `holdGpuSession`. */
  gpu?: string;
}

/** `checkpoint` holds once the bytes are written. */
export interface EncodeEvent extends WriteEvent {
  framesDone: number;
  checkpoint: Checkpoint;
}

export interface PackRequest {
  plan: VideoPlan;
  fps: FrameRate;
  /** What `encodeVideo` returned. */
  spool: Checkpoint;
  /** The size of the audio file, if there is one. */
  audioBytes: number | null;
}

export type PackEvent = ReadEvent<'spool' | 'audio'> | (WriteEvent & { progress: number });

export interface PreviewOrder extends Size {
  frame: number;
  /** The audio curve's value at that frame. */
  level: number;
  quality: number;
  /** A rough frame has no motion blur. */
  finish: 'rough' | 'sharp' | 'final';
}

/** A JPEG file, or a PNG where the frame is transparent. */
export interface PreviewDelivery {
  order: PreviewOrder;
  file: Uint8Array;
}

/**
 * An export takes two steps, so that a lost encoder or host costs seconds and not the job: `encodeVideo` spools the
 * encoded frames, and `packVideo` wraps the spool and the sound into the finished file.
 */
export interface VideoMethods {
  /** Tries the encoders, best first. */
  planVideo: Method<{ animation: Animation }, VideoPlan>;
  /** From a short trial on this device. */
  estimateVideo: Method<{ animation: Animation }, { secondsPerFrame: number }>;
  encodeVideo: Method<EncodeRequest, Checkpoint, EncodeEvent>;
  packVideo: Method<PackRequest, void, PackEvent, Uint8Array | void>;
  /** Runs until cancelled. Each idle worker hands in the frame that it drew, if any, and is told the next. */
  previewAnimation: Method<{ animation: Animation }, void, PreviewDelivery | null, PreviewOrder>;
  /** Decodes an audio file as a stream. Refuses one that it cannot read. */
  analyseAudio: Method<
    { bytes: number },
    { durationSec: number; loudness: Uint8Array },
    ReadEvent<'audio'>,
    Uint8Array
  >;
}

export const AUDIO_BITRATE = 192_000;

const BITS_PER_PIXEL = 0.5;
/** The most is 20 Mbit/s at 30 frames a second, the limit of H.264's level 4. */
const FRAME_BITS = { min: 8000, max: 660_000 };

/** Flames are all fine detail, so they get a few times the bits of camera footage. */
export function videoBitrate({ width, height }: Size, fps: FrameRate): number {
  return clamp(width * height * BITS_PER_PIXEL, FRAME_BITS) * fps;
}

const PNG_BYTES_PER_PIXEL = 2;

/** About the most that the finished file takes. While it is packed, the spool takes as much again. */
export function estimateVideoBytes(animation: Animation, frames: number): number {
  const { output, width, height, fps, audio } = animation;
  if (output === 'frames') return frames * width * height * PNG_BYTES_PER_PIXEL;
  return Math.ceil(((videoBitrate(animation, fps) + (audio ? AUDIO_BITRATE : 0)) / 8) * (frames / fps));
}
