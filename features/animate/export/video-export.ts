import { FIRST_CHECKPOINT, type Checkpoint, type Engine, type VideoPlan } from '@/engine/protocol';
import { frameCount } from '@/flame/animation';
import type { Animation } from '@/flame/schema';
import type { Files, FileWriter } from '@/services/files/types';

/** The share of the progress bar that packing takes. */
const PACKING_SHARE = 0.02;

export interface Attempt {
  signal: AbortSignal;
  /** Where the encoded frames wait. The same on every attempt. */
  spoolPath: string;
  /** The GPU session that draws the frames, if any. */
  gpu?: string;
  output: Pick<FileWriter, 'write'>;
  /** The export waits for it, which is how it pauses. `frame` counts from 1, and is absent while packing. */
  report(progress: number, frame?: number): unknown;
}

export interface VideoExport {
  /** Called again after a lost host, it goes on from the last key frame that was written. */
  run(attempt: Attempt): Promise<void>;
  /** Drops a spool that was never finished. */
  release(): Promise<void>;
}

export function videoExport(engine: Engine, files: Files, animation: Animation, plan: VideoPlan): VideoExport {
  const { audio, fps } = animation;
  const frames = frameCount(animation);
  let writer: FileWriter | undefined;
  let from = FIRST_CHECKPOINT;
  let spool: Checkpoint | undefined;

  async function encode({ signal, spoolPath, gpu, report }: Attempt): Promise<Checkpoint> {
    const file = (writer ??= await files.open(spoolPath));
    const loudness = audio && (await files.read(audio.envelopeUri));
    const end = await engine.call(
      'encodeVideo',
      { animation, loudness, plan, from, gpu },
      {
        signal,
        async onEvent({ bytes, position, framesDone, checkpoint }) {
          await file.write(bytes, position);
          from = checkpoint;
          await report((framesDone / frames) * (1 - PACKING_SHARE), framesDone);
        },
      },
    );
    await file.close();
    return end;
  }

  return {
    async run(attempt) {
      const { signal, spoolPath, output, report } = attempt;
      spool ??= await encode(attempt);
      await engine.call(
        'packVideo',
        { plan, fps, spool, audioBytes: audio && (await files.size(audio.uri)) },
        {
          signal,
          async onEvent(event) {
            if ('read' in event) {
              return files.read(event.read === 'audio' && audio ? audio.uri : spoolPath, event.start, event.end);
            }
            await output.write(event.bytes, event.position);
            await report(1 - (1 - event.progress) * PACKING_SHARE);
          },
        },
      );
    },
    release: async () => writer?.abort(),
  };
}
