import { execFileSync } from 'node:child_process';
import { closeSync, mkdtempSync, openSync, readSync, statSync, writeFileSync, writeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HostLost } from '@/engine/protocol';
import { videoExport } from '@/features/animate/export/video-export';
import { changed, newAnimation, newSequence, bind, resizeClip, updateClip } from '@/flame/animation';
import { blankFractal, newVariation } from '@/flame/defaults';

/** An argument that is bytes goes in through a pipe. */
function ffmpeg(...args) {
  const named = args.map((arg) => (Buffer.isBuffer(arg) ? '-' : arg));
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...named], {
    input: args.find(Buffer.isBuffer),
    maxBuffer: 2 ** 30,
  });
}

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'fractal-video-'));

export function probe(path) {
  const args = ['-v', 'error', '-count_packets', '-show_streams', '-of', 'json', path];
  const { streams } = JSON.parse(String(execFileSync('ffprobe', args)));
  return Object.fromEntries(streams.map((stream) => [stream.codec_type, stream]));
}

/** Each frame as RGB, averaged down to `side` × `side`. Reads pictures and videos alike. */
export function framesOf(file, side) {
  const filter = `scale=flags=accurate_rnd+full_chroma_int,format=rgb24,scale=${side}:${side}:flags=area+accurate_rnd`;
  const all = ffmpeg('-i', file, '-vf', filter, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-');
  const length = 3 * side * side;
  return Array.from({ length: all.length / length }, (_, index) => all.subarray(index * length, (index + 1) * length));
}

export const alphasOf = (path) => ffmpeg('-i', path, '-vf', 'alphaextract', '-f', 'rawvideo', '-');

export const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
export const difference = (a, b) => mean(Array.from(a, (value, index) => Math.abs(value - b[index])));

/** How much changes from each frame to the next; the last entry is the step from the last frame back to the first. */
export const stepsOf = (frames) => frames.map((frame, index) => difference(frame, frames[(index + 1) % frames.length]));

/** Writes a formula of the time `t` as sound. The extension chooses the format. */
export function writeSound(path, formula, seconds) {
  ffmpeg('-f', 'lavfi', '-i', `aevalsrc='0.8*${formula}':s=44100:d=${seconds}`, path);
  return path;
}

/** A 10 ms burst of tone half a second into every second. */
export const writeClickTrack = (path, seconds) =>
  writeSound(path, 'sin(2*PI*1000*t)*between(mod(t,1),0.5,0.51)', seconds);

/** The places where a series rises past half its range, at least `gap` places after the rise before. */
function risesIn(values, gap) {
  const [low, high] = [Math.min, Math.max].map((pick) => values.reduce((a, b) => pick(a, b)));
  const rises = [];
  values.forEach((value, index) => {
    if (value > (low + high) / 2 && index - (rises.at(-1) ?? -Infinity) > gap) rises.push(index);
  });
  return rises;
}

/** In seconds, as ffmpeg decodes the file. */
export function clicksIn(path) {
  const rate = 8000;
  const samples = ffmpeg('-i', path, '-ac', '1', '-af', `aresample=${rate}:async=1:first_pts=0`, '-f', 's8', '-');
  const strengths = new Int8Array(samples.buffer, samples.byteOffset, samples.length).map(Math.abs);
  return risesIn(strengths, rate / 4).map((index) => index / rate);
}

export const pulsesIn = (path, fps) => risesIn(framesOf(path, 2).map(mean), fps / 4).map((frame) => frame / fps);

/** A smooth flame that fills much of the picture, and looks different at every turn. */
export function swirlingFractal() {
  const blank = blankFractal();
  const [layer] = blank.layers;
  const variations = [newVariation('linear', 0.9), newVariation('swirl', 0.2), newVariation('gaussian_blur', 0.04)];
  return { ...blank, layers: [{ ...layer, transforms: layer.transforms.map((each) => ({ ...each, variations })) }] };
}

export const onFirstClip = (animation, edit) => updateClip(animation, animation.clips[0].id, edit);

export function smallAnimation(fractal, seconds, fields = {}) {
  const sized = changed(newAnimation(fractal), { width: 128, height: 128, fps: 24, quality: 20, ...fields });
  return onFirstClip(sized, (clip) => resizeClip(clip, seconds));
}

/** The app's files area, on a real disk: paths are used as they are. */
const diskFiles = {
  async open(path) {
    const file = openSync(path, 'w');
    let open = true;
    const close = async () => void (open && ((open = false), closeSync(file)));
    return { write: async (bytes, at) => void writeSync(file, bytes, 0, bytes.length, at), close, abort: close };
  },
  async read(path, start = 0, end = statSync(path).size) {
    const [file, bytes] = [openSync(path, 'r'), new Uint8Array(end - start)];
    readSync(file, bytes, 0, bytes.length, start);
    closeSync(file);
    return bytes;
  },
  size: async (path) => statSync(path).size,
};

export async function analyse(engine, path) {
  const onEvent = ({ start, end }) => diskFiles.read(path, start, end);
  return engine.call('analyseAudio', { bytes: statSync(path).size }, { onEvent });
}

/** A still fractal whose brightness follows the sound. */
export async function pulsingSequence(engine, audioPath, seconds, fields = {}) {
  const { durationSec, loudness } = await analyse(engine, audioPath);
  const audio = { uri: audioPath, name: 'clicks', durationSec, envelopeUri: `${audioPath}.envelope`, smoothing: 0 };
  writeFileSync(audio.envelopeUri, loudness);
  const basic = smallAnimation(swirlingFractal(), 1, { width: 64, height: 64, quality: 10, ...fields });
  const binding = { path: 'render.brightness', min: 0.02, max: 20, source: 'audio' };
  return onFirstClip(changed(newSequence(basic), { audio }), (clip) => bind(resizeClip(clip, seconds), binding));
}

/** Exports with the app's own code, trying again after a lost host as the job queue does. */
export async function exportTo(folder, engine, animation, report = () => {}) {
  const plan = await engine.call('planVideo', { animation });
  const path = join(folder, `export.${plan.container}`);
  const output = await diskFiles.open(path);
  const job = videoExport(engine, diskFiles, animation, plan);
  const attempt = () => job.run({ signal: new AbortController().signal, spoolPath: `${path}.spool`, output, report });
  await attempt().catch((error) => (error instanceof HostLost ? attempt() : Promise.reject(error)));
  await output.close();
  return { path, plan };
}
