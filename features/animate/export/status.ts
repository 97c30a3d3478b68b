import { isUnfinished, jobs, outputPath, useProgress, type Job } from '@/features/jobs/store';
import type { Animation } from '@/flame/schema';
import { animations } from '../store';

/** A record's progress moves in steps of one in this many, since each step is saved. */
const PROGRESS_STEPS = 20;

const isExportOf = (id: string) => (job: Job) => job.sourceId === id && job.state !== 'cancelled';

/** Newest first. */
export const exportsOf = (animationId: string): Job[] => jobs.all().filter(isExportOf(animationId));

export const useLatestExport = (animationId: string): Job | undefined => jobs.useAll().find(isExportOf(animationId));

function standingOf({ id, progress }: Animation): Pick<Animation, 'status' | 'progress' | 'outputUri'> {
  const [job] = exportsOf(id);
  if (!job) return { status: 'draft', progress: 0, outputUri: null };
  if (job.state === 'done') return { status: 'done', progress: 1, outputUri: outputPath(job) };
  const share = useProgress.getState()[job.id]?.share;
  return {
    status: isUnfinished(job) ? 'rendering' : 'failed',
    progress: share === undefined ? progress : Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS,
    outputUri: null,
  };
}

/** The job queue knows the truth, also after a crash, so the records only ever copy it. */
export function mirrorExports(): void {
  for (const animation of animations.all()) {
    const standing = standingOf(animation);
    const { status, progress, outputUri } = animation;
    if (standing.status === status && standing.progress === progress && standing.outputUri === outputUri) continue;
    animations.stage({ ...animation, ...standing });
    void animations.flush({ quiet: true });
  }
}
