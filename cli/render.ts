import { extname } from 'node:path';
import type { LocalEngine } from '@/engine/hosts/node/engine';
import { EMPTINESS_MESSAGES, type Engine } from '@/engine/protocol';
import { writeFlame, writeJson } from '@/flame/formats';
import { Refusal } from '@/flame/refusal';
import type { Fractal } from '@/flame/schema';
import { writeFrames } from './frames';
import { readInput } from './input';
import type { Options } from './options';
import { writeWhole } from './output';
import { notify, progressPrinter } from './report';

/** Importing makes new ids and times. The PNG carries them, so they would make each run's bytes differ. */
function reproducible(fractal: Fractal): Fractal {
  let ids = 0;
  const fixed = (key: string, value: unknown): unknown => {
    if (key === 'id' || key === 'fractalId') return `id${ids++}`;
    return key === 'createdAt' || key === 'updatedAt' ? new Date(0).toISOString() : value;
  };
  return JSON.parse(JSON.stringify(fractal, fixed));
}

async function writePng(engine: Engine, fractal: Fractal, out: string): Promise<void> {
  const printProgress = progressPrinter();
  await writeWhole(out, async (append) => {
    const onEvent = ({ progress, bytes }: { progress: number; bytes?: Uint8Array }): void => {
      if (bytes) append(bytes);
      printProgress(progress);
    };
    const { emptiness } = await engine.call('still', { fractal, embedDocument: true }, { onEvent });
    if (emptiness) notify(EMPTINESS_MESSAGES[emptiness]);
  });
}

async function writeFlameFile(fractal: Fractal, out: string): Promise<void> {
  const { text, report } = writeFlame(fractal);
  await writeWhole(out, (append) => append(text));
  report.forEach((note) => notify(note.text));
}

export async function render(
  { engine, context }: LocalEngine,
  { source, out, frames, settings }: Options,
): Promise<void> {
  const read =
    'path' in source
      ? await readInput(source.path, source.index)
      : (await engine.call('random', { seed: source.randomSeed })).fractal;
  const withSettings = (own: Fractal): Fractal => ({ ...own, render: { ...own.render, ...settings } });
  const fractal = withSettings(read);
  if (frames) {
    const to = frames.to === undefined ? undefined : withSettings(await readInput(frames.to, 0));
    return writeFrames(context.renderer, { from: fractal, to, count: frames.count, pattern: out });
  }
  switch (extname(out).toLowerCase()) {
    case '.png':
      return writePng(engine, reproducible(fractal), out);
    case '.json':
      return writeWhole(out, (append) => append(writeJson(fractal)));
    case '.flame':
    case '.flam3':
      return writeFlameFile(fractal, out);
    default:
      throw new Refusal(`--out must end in .png, .json or .flame, not "${out}".`);
  }
}
