import * as z from 'zod';
import { create } from 'zustand';
import { idField, nameField, timeField, versionField } from '@/flame/schema/fields';
import { claimedNames } from '@/services/claims';
import { files } from '@/services/files';
import { createCollection } from '@/services/records';

const jobSchema = z.object({
  version: versionField,
  id: idField,
  name: nameField,
  type: z.enum(['still', 'video']),
  state: z.enum(['queued', 'running', 'done', 'failed', 'cancelled']),
  error: z.string().nullable(),
  /** Something that the user should know about a job that is done. */
  notice: z.string().nullable(),
  /** The fractal or animation that it was made from. */
  sourceId: z.string(),
  fileName: z.string(),
  width: z.number(),
  height: z.number(),
  bytes: z.number(),
  /** When it was started, which orders the list. */
  updatedAt: timeField,
});

export type Job = z.infer<typeof jobSchema>;

export const jobs = createCollection({ folder: 'jobs', noun: 'export', schema: jobSchema });

export const jobFolder = (id: string): string => `exports/${id}`;
export const outputPath = ({ id, fileName }: Job): string => `${jobFolder(id)}/${fileName}`;
export const posterPath = (id: string): string => `${jobFolder(id)}/poster/picture.png`;
export const isUnfinished = ({ state }: Job): boolean => state === 'queued' || state === 'running';

export interface Progress {
  /** From 0 to 1. */
  share: number;
  secondsLeft?: number;
  paused?: boolean;
}

/** For the unfinished jobs of this run of the app. Kept apart from the records, so that a tick redraws and saves little. */
export const useProgress = create<Partial<Record<string, Progress>>>(() => ({}));

export async function changeJob(id: string, change: Partial<Job>): Promise<void> {
  const job = jobs.get(id);
  if (!job) return;
  jobs.stage({ ...job, ...change });
  await jobs.flush({ quiet: true });
}

export async function deleteJob(id: string): Promise<void> {
  await files.remove(jobFolder(id));
  await jobs.remove(id);
}

/** At launch: what was unfinished when the app died has failed, and what was cancelled is forgotten. */
export async function settleAbandonedJobs(): Promise<void> {
  await jobs.load();
  const alive = await claimedNames();
  for (const job of jobs.all()) {
    if (useProgress.getState()[job.id] || alive.includes(job.id)) continue;
    if (job.state === 'cancelled') await deleteJob(job.id);
    if (!isUnfinished(job)) continue;
    const bytes = await files.size(outputPath(job));
    // The file appears only when it is whole, so this one died between that and saving its record.
    if (bytes > 0) await changeJob(job.id, { state: 'done', bytes });
    else {
      await files.remove(jobFolder(job.id));
      await changeJob(job.id, { state: 'failed', error: 'The app was closed before this finished.' });
    }
  }
}
