import dayjs from 'dayjs';
import { DEFAULT_MEMORY_BUDGET, HostLost } from '@/engine/protocol';
import type { Size } from '@/flame/camera';
import { newId } from '@/flame/defaults';
import { Refusal } from '@/flame/refusal';
import { FORMAT_VERSION, type Fractal } from '@/flame/schema';
import { claim } from '@/services/claims';
import { files, type FileWriter } from '@/services/files';
import { fileNameFor } from '@/services/files/media-type';
import { keepingAwake } from '@/services/keep-awake';
import { writeFailureReason } from '@/services/records';
import { savePicture } from '@/services/saved-picture';
import { announce } from './delivery';
import { formatBytes } from './format';
import { startPace } from './pace';
import { changeJob, jobFolder, jobs, outputPath, posterPath, useProgress, type Job } from './store';

const TRIES = 3;
const POSTER_SIZE = { width: 400, height: 400 };

export interface JobContext {
  signal: AbortSignal;
  /** Empty at the start of each try. The queue closes it. */
  output: FileWriter;
  /** A folder that lasts through every try, and is then removed. */
  scratch: string;
  /** Halved each time that the engine dies, which is usually for want of memory. */
  memoryBudget: number;
  /** Takes a share from 0 to 1. It waits while the app is in the background: await it to pause the engine. */
  report(share: number): Promise<void>;
}

export interface JobRequest extends Size, Pick<Job, 'type' | 'name' | 'sourceId'> {
  extension: string;
  /** The most that the output and the scratch files take together. */
  bytesNeeded: number;
  /** Pictures the job in lists. It has its sub-flames embedded. */
  poster: Fractal;
  /** Called again after `HostLost`. It may return a notice for the user. */
  run(context: JobContext): Promise<string | null | void>;
}

const unfinished = new Map<string, { controller: AbortController; bytesNeeded: number; ended: Promise<void> }>();
let lastInLine: Promise<unknown> = Promise.resolve();

export async function checkSpace(bytesNeeded: number): Promise<void> {
  const free = await files.freeBytes();
  if (free >= bytesNeeded) return;
  throw new Refusal(
    `Not enough storage: this needs ${formatBytes(bytesNeeded)}, and ${formatBytes(Math.max(0, free))} is free.`,
  );
}

async function produce(job: Job, request: JobRequest, signal: AbortSignal): Promise<string | null> {
  const scratch = `${jobFolder(job.id)}/scratch`;
  for (let losses = 0; ;) {
    const output = await files.open(outputPath(job));
    const pace = startPace(signal, (progress) => useProgress.setState({ [job.id]: progress }));
    try {
      await pace.report(0);
      await savePicture(posterPath(job.id), request.poster, POSTER_SIZE, signal);
      const memoryBudget = DEFAULT_MEMORY_BUDGET / 2 ** losses;
      const notice = await request.run({ signal, output, scratch, memoryBudget, report: pace.report });
      await files.remove(scratch);
      await output.close();
      return notice ?? null;
    } catch (error) {
      await output.abort();
      if (!(error instanceof HostLost) || signal.aborted) throw error;
      // The system also ends the engines of apps in the background, which is no fault of the job.
      if (!pace.wasAway() && ++losses === TRIES) {
        throw new Error('The device ran out of memory three times. Try a smaller size or fewer layers.');
      }
    } finally {
      pace.stop();
    }
  }
}

async function outcomeOf(job: Job, request: JobRequest, signal: AbortSignal): Promise<Partial<Job>> {
  try {
    await checkSpace(request.bytesNeeded);
    await changeJob(job.id, { state: 'running' });
    const notice = await keepingAwake(job.id, () => produce(job, request, signal));
    if (!signal.aborted) return { state: 'done', notice, bytes: await files.size(outputPath(job)) };
  } catch (error) {
    if (!signal.aborted) return { state: 'failed', error: writeFailureReason(error) };
  }
  return { state: 'cancelled' };
}

async function finish(id: string, outcome: Partial<Job>): Promise<void> {
  // The outcome matters more than the space: what cannot be removed now goes when the job is deleted.
  if (outcome.state !== 'done') await files.remove(jobFolder(id)).catch(() => {});
  await changeJob(id, outcome);
  unfinished.delete(id);
  useProgress.setState(({ [id]: _ended, ...others }) => others, true);
  const job = jobs.get(id);
  if (job) void announce(job);
}

/** Queues a job and returns its id. Refuses one that would not fit beside those ahead of it. */
export async function startJob(request: JobRequest): Promise<string> {
  const { type, name, sourceId, width, height, bytesNeeded } = request;
  await checkSpace([...unfinished.values()].reduce((sum, ahead) => sum + ahead.bytesNeeded, bytesNeeded));
  const job: Job = {
    version: FORMAT_VERSION,
    id: newId(),
    type,
    name,
    sourceId,
    width,
    height,
    state: 'queued',
    error: null,
    notice: null,
    bytes: 0,
    // With the time, so that a second render can be saved into the same folder.
    fileName: fileNameFor(name, request.extension, dayjs().format('-YYYYMMDD-HHmmss')),
    updatedAt: new Date().toISOString(),
  };
  const controller = new AbortController();
  const { signal } = controller;
  const ahead = lastInLine;
  const cancelled = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const ended = Promise.race([ahead, cancelled]).then(async () =>
    finish(job.id, signal.aborted ? { state: 'cancelled' } : await outcomeOf(job, request, signal)),
  );
  lastInLine = Promise.allSettled([ahead, ended]);
  unfinished.set(job.id, { controller, bytesNeeded, ended });
  useProgress.setState({ [job.id]: { share: 0 } });
  claim(job.id, ended);
  await jobs.save(job);
  return job.id;
}

/** Resolves once the job has stopped and its files are gone. */
export async function cancelJob(id: string): Promise<void> {
  const job = unfinished.get(id);
  job?.controller.abort();
  await job?.ended;
}
