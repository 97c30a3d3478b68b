import { create } from 'zustand';
import { attempt, confirm } from '@/components';
import { estimateVideoBytes } from '@/engine/protocol';
import { onDevice } from '@/features/gpu';
import { startJob } from '@/features/jobs/queue';
import { useProgress } from '@/features/jobs/store';
import { checkExportable, frameAt, frameCount } from '@/flame/animation';
import { Refusal } from '@/flame/refusal';
import type { Animation } from '@/flame/schema';
import { engine } from '@/services/engine';
import { files } from '@/services/files';
import { existingAnimation, requireEntitled } from '../store';
import { videoExport } from './video-export';

/** The spool and the finished file exist side by side for a moment. */
const COPIES_ON_DISK = 2;

/** For each animation being exported: what it is doing now. */
export const useExportStage = create<Partial<Record<string, string>>>(() => ({}));

async function requireAudioFiles({ audio }: Animation): Promise<void> {
  const sizes = await Promise.all(audio ? [audio.uri, audio.envelopeUri].map(files.size) : []);
  if (sizes.includes(0)) throw new Refusal('The audio file is missing. Import it again, or remove it.');
}

/** Exports the animation as it is now. Later edits do not reach the video. */
export async function startExport(id: string): Promise<void> {
  const animation = existingAnimation(id);
  requireEntitled(animation);
  checkExportable(animation);
  await requireAudioFiles(animation);
  const plan = await engine.call('planVideo', { animation });
  const { width, height, container, notice } = plan;
  if (notice && !(await confirm({ title: 'Export differently?', message: notice, action: 'Export' }))) return;

  const frames = frameCount(animation);
  const planned = { ...animation, width, height, output: container === 'zip' ? 'frames' : 'video' } as const;
  const video = videoExport(engine, files, planned, plan);
  useExportStage.setState({ [id]: undefined });
  const jobId = await startJob({
    ...{ type: 'video', name: animation.name, sourceId: id, width, height, extension: container },
    bytesNeeded: COPIES_ON_DISK * estimateVideoBytes(planned, frames),
    poster: frameAt(animation, 0).fractal,
    async run({ signal, output, scratch, report }) {
      function reportFrame(share: number, frame?: number): Promise<void> {
        useExportStage.setState({ [id]: frame ? `Frame ${frame} of ${frames}` : 'Finishing the file' });
        return report(share);
      }
      const drawn = await onDevice({ device: animation.device }, (gpu) =>
        video.run({ signal, output, spoolPath: `${scratch}/frames`, report: reportFrame, gpu }),
      );
      return [notice, drawn.notice].filter(Boolean).join(' ') || null;
    },
  });
  const stopWatching = useProgress.subscribe((unfinished) => {
    if (unfinished[jobId]) return;
    stopWatching();
    void attempt(video.release);
  });
}
