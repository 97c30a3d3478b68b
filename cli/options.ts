import { parseArgs } from 'node:util';
import { MAX_WORKERS } from '@/engine/kernels/layout';
import { Refusal } from '@/flame/refusal';
import { LIMITS, type Range } from '@/flame/schema/limits';

export const HELP = `Usage: fractal-art INPUT --out OUT [options]
       fractal-art --random SEED --out OUT [options]
       fractal-art INPUT --loop FRAMES [--to OTHER] --out 'frame-%04d.png' [options]

INPUT is a .flame or .flam3 file, the app's JSON, or a PNG that the app made.
OUT is a .png to render, or a .json or .flame to write the fractal itself.

  --out OUT        the file to write
  --random SEED    in place of INPUT: what the Random button would make
  --index N        which flame of a pack, counted from 0 (default 0)
  --loop FRAMES    write the frames of a rotate loop, numbered from 0
  --to OTHER       with --loop: a morph whose last frame is the fractal in OTHER
  --size WxH       in pixels, each from ${LIMITS.pixels.min} to ${LIMITS.pixels.max}
  --quality N      samples per pixel, from ${LIMITS.quality.min} to ${LIMITS.quality.max}
  --seed N         the same seed and thread count give the same bytes
  --threads N      (default: one for each core)
  --transparent    no background
  --help           show this

Settings that are left out are the file's own.`;

export interface Options {
  source: { path: string; index: number } | { randomSeed: number };
  out: string;
  frames?: { count: number; to?: string };
  threads?: number;
  /** Render settings that replace the file's. */
  settings: { width?: number; height?: number; quality?: number; seed?: number; background?: 'transparent' };
}

function wholeNumber(option: string, text: string, { min, max }: Range): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Refusal(`${option} must be a whole number from ${min} to ${max}, not "${text}".`);
}

function sizeOf(text: string): { width: number; height: number } {
  const sides = text.split(/[x×]/i);
  if (sides.length !== 2) throw new Refusal(`--size must look like 1920x1080, not "${text}".`);
  const [width, height] = sides.map((side) => wholeNumber('Each side of --size', side, LIMITS.pixels));
  return { width, height };
}

function framesOf(loop?: string, to?: string): Options['frames'] {
  if (loop !== undefined)
    return { count: wholeNumber('--loop', loop, { min: to === undefined ? 1 : 2, max: 1e6 }), to };
  if (to !== undefined) throw new Refusal('--to needs --loop FRAMES, the length of the morph.');
}

/** Null when help is asked for. */
export function parseOptions(args: string[]): Options | null {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      out: text,
      random: text,
      index: text,
      loop: text,
      to: text,
      size: text,
      quality: text,
      seed: text,
      threads: text,
      transparent: flag,
      help: { ...flag, short: 'h' },
    },
  });
  if (values.help) return null;
  const { out, random, index = '0', size, quality, seed, threads, transparent } = values;
  if (positionals.length + Number(random !== undefined) !== 1)
    throw new Refusal('Give one INPUT file, or --random SEED. See --help.');
  if (!out) throw new Refusal('Give the file to write with --out. See --help.');
  return {
    source:
      random === undefined
        ? { path: positionals[0], index: wholeNumber('--index', index, { min: 0, max: 1e9 }) }
        : { randomSeed: wholeNumber('--random', random, LIMITS.seed) },
    out,
    frames: framesOf(values.loop, values.to),
    threads: threads === undefined ? undefined : wholeNumber('--threads', threads, { min: 1, max: MAX_WORKERS }),
    settings: {
      ...(size !== undefined && sizeOf(size)),
      ...(quality !== undefined && { quality: wholeNumber('--quality', quality, LIMITS.quality) }),
      ...(seed !== undefined && { seed: wholeNumber('--seed', seed, LIMITS.seed) }),
      ...(transparent && { background: 'transparent' }),
    },
  };
}
