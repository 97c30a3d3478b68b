import { canEncodeAudio } from 'mediabunny';
import { frameCount, presetSize, resolutionOf, shapeOf } from '@/flame/animation';
import type { Size } from '@/flame/camera';
import { Refusal } from '@/flame/refusal';
import type { Animation, FrameRate } from '@/flame/schema';
import { estimateVideoBytes, type VideoPlan } from '../protocol';
import { videoEncoder, type FrameEncoder } from './encoders';
import { ZIP_LIMITS } from './pack-frames';

/** High, Main and Constrained Baseline. */
const H264_PROFILES = ['6400', '4d00', '42e0'];
const WEBM_CODECS = ['vp09.00.41.08', 'vp8'];
const TRIAL_MS = 10_000;

/** Levels 3.1, 4.0 and 4.2: the first two reach 720p and 1080p at 30 frames a second. */
function h264Level({ width, height }: Size, fps: FrameRate): string {
  if (fps > 30) return '2a';
  return Math.ceil(width / 16) * Math.ceil(height / 16) <= 3600 ? '1f' : '28';
}

/** The size asked for, then whole macroblocks, then 720p. */
function sizesToTry({ width, height }: Size): Size[] {
  const sizes = [
    { width, height },
    { width: width & ~15, height: height & ~15 },
  ];
  if (resolutionOf(sizes[0]) > 720) sizes.push(presetSize(shapeOf(sizes[0]), 720));
  return sizes.filter((size, index) => index === 0 || size.width < width || size.height < height);
}

function h264Plans(animation: Animation): VideoPlan[] {
  return sizesToTry(animation).flatMap((size, index) =>
    H264_PROFILES.map((profile) => ({
      ...size,
      container: 'mp4',
      codec: `avc1.${profile}${h264Level(size, animation.fps)}`,
      notice: index > 0 ? `This device cannot encode that size, so the video is ${size.width} × ${size.height}.` : null,
    })),
  );
}

async function webmPlans({ width, height, audio }: Animation): Promise<VideoPlan[]> {
  if (audio && !(await canEncodeAudio('opus'))) return [];
  const notice = 'This device has no H.264 encoder, so the video is WebM. Some apps do not accept it.';
  return WEBM_CODECS.map((codec) => ({ width, height, container: 'webm', codec, notice }));
}

/** Support checks have said yes and then failed, and have thrown, so only an encoded frame counts. */
async function encodes(plan: VideoPlan, fps: FrameRate): Promise<boolean> {
  let encoder: FrameEncoder | undefined;
  const timer = setTimeout(() => encoder?.close(), TRIAL_MS);
  try {
    encoder = videoEncoder(plan, fps);
    const early = await encoder.encode({ ...plan, pixels: new Uint8Array(plan.width * plan.height * 4) }, 0);
    return early.length + (await encoder.flush()).length === 1;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
    encoder?.close();
  }
}

function framesPlan(animation: Animation): VideoPlan {
  const { width, height, output, audio } = animation;
  const frames = frameCount(animation);
  const lacking = output === 'video' ? 'This device cannot encode video' : null;
  if (frames > ZIP_LIMITS.files || estimateVideoBytes({ ...animation, output: 'frames' }, frames) > ZIP_LIMITS.bytes) {
    const reason = lacking ? `${lacking}, and PNG frames` : 'These PNG frames';
    throw new Refusal(`${reason} would not fit in one ZIP file. Choose a shorter length or a smaller size.`);
  }
  const notice = lacking
    ? `${lacking}, so the export is a ZIP file of PNG frames${audio ? ', without the sound' : ''}.`
    : audio && 'PNG frames carry no sound.';
  return { width, height, container: 'zip', codec: 'png', notice };
}

export async function planVideo(animation: Animation): Promise<VideoPlan> {
  if (animation.output === 'video') {
    for (const plan of [...h264Plans(animation), ...(await webmPlans(animation))]) {
      if (await encodes(plan, animation.fps)) return plan;
    }
  }
  return framesPlan(animation);
}
