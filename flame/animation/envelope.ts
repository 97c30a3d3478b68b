import { clamp, LIMITS, type FrameRate } from '../schema';

/** Readings a second in an envelope file. Every frame rate divides it, so changing the rate resamples exactly. */
export const LOUDNESS_RATE = 120;

const FULL_SCALE = 0xffff;

/** An envelope file: each reading's RMS amplitude against the loudest, as a little-endian 16-bit number. */
export function packLoudness(amplitudes: Float32Array): Uint8Array {
  const loudest = amplitudes.reduce((most, value) => Math.max(most, value), 0) || 1;
  const view = new DataView(new ArrayBuffer(2 * amplitudes.length));
  amplitudes.forEach((value, index) => view.setUint16(2 * index, Math.round((value / loudest) * FULL_SCALE), true));
  return new Uint8Array(view.buffer);
}

export interface Envelope {
  frames: number;
  /** From 0 to 1, averaged over `smoothing` seconds centred on the frame. It is 0 past the audio's end. */
  at(frame: number, smoothing: number): number;
}

/** The RMS amplitude of each frame's own stretch of sound, with the loudest frame at 1. */
export function envelopeOf(loudness: Uint8Array, fps: FrameRate): Envelope {
  const view = new DataView(loudness.buffer, loudness.byteOffset, loudness.byteLength);
  const [readings, perFrame] = [loudness.length >> 1, LOUDNESS_RATE / fps];
  const frames = Math.ceil(readings / perFrame);
  // Running totals make any window one subtraction, so the smoothing slider costs nothing on an hour of sound.
  const totals = new Float64Array(frames + 1);
  let loudest = 0;
  for (let frame = 0; frame < frames; frame++) {
    const [first, end] = [frame * perFrame, Math.min(readings, (frame + 1) * perFrame)];
    let energy = 0;
    for (let reading = first; reading < end; reading++) energy += view.getUint16(2 * reading, true) ** 2;
    const amplitude = Math.sqrt(energy / perFrame);
    totals[frame + 1] = totals[frame] + amplitude;
    loudest = Math.max(loudest, amplitude);
  }
  const totalAt = (time: number): number => {
    const whole = Math.min(frames - 1, Math.floor(time));
    return totals[whole] + (totals[whole + 1] - totals[whole]) * (time - whole);
  };
  return {
    frames,
    at(frame, smoothing) {
      if (frame < 0 || frame >= frames || loudest === 0) return 0;
      const reach = Math.max(1, smoothing * fps) / 2;
      const [start, end] = [Math.max(0, frame + 0.5 - reach), Math.min(frames, frame + 0.5 + reach)];
      return clamp((totalAt(end) - totalAt(start)) / (end - start) / loudest, LIMITS.unit);
    },
  };
}
