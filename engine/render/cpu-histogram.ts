import { BIN_BYTES, COLOR_BITS } from '../kernels/layout';
import { PARCEL_BYTES, type Inking, type Parcel, type Rectangle, type Run, type Tiling } from '../worker/protocol';
import { middleOf, type Histogram, type HistogramSource, type OpenHistogram, type Sampling } from './histogram';
import { inkingOf } from './inking';
import { CALLS_IN_FLIGHT, PRIORITY, type Team } from './pool';
import { planRuns } from './runs';
import { binsOf, needsFloat64, walkOf, type Shot, type Strip } from './strip';

/** 256 KB of bins, which a core's cache holds. Larger histograms take larger tiles, so that the pages in use stay few. */
const SMALLEST_TILE_SHIFT = 14;
const WANTED_TILES = 128;
/** How long a worker is deaf to more urgent work. */
const SLICE_MILLISECONDS = 10;
/** Samples in one slice on each worker, summed over the team. Their hits are what memory has to hold in transit. */
export const TEAM_SLICE_SAMPLES = 2 ** 21;
const FIRST_SLICE_SAMPLES = 2 ** 18;
const MAIL_LIMIT = (4 * TEAM_SLICE_SAMPLES) / PARCEL_BYTES;

let lastId = 0;

function tilingOf(strip: Strip, owners: number): Tiling {
  const bins = binsOf(strip);
  const wanted = Math.ceil(Math.log2((bins.width * bins.height) / WANTED_TILES));
  return { ...bins, owners, tileShift: Math.min(32 - COLOR_BITS, Math.max(SMALLEST_TILE_SHIFT, wanted)) };
}

type PlannedRun = Run & { steps: number };

/**
 * A histogram spread over a team. Every worker iterates, and hits travel through here to the worker that owns their
 * tile, so the team holds each bin once however many workers there are.
 */
class CpuHistogram implements Histogram {
  readonly id = ++lastId;
  readonly tiling: Tiling;
  readonly counts = { samples: 0, plotted: 0, lost: 0 };
  private sliceSamples = FIRST_SLICE_SAMPLES;

  constructor(
    private readonly team: Team,
    readonly strip: Strip,
    readonly shots: Shot[],
    private readonly inking: Inking,
  ) {
    this.tiling = tilingOf(strip, team.workers.length);
  }

  private *runs({ samples, seeds }: Sampling): Generator<PlannedRun, void> {
    let index = 0;
    for (const shot of this.shots) {
      const walk = walkOf(shot, this.strip);
      // Another moment may have a transform that the middle one lacks.
      const transforms = walk.transforms.map((_, i) => this.inking.transforms[i] ?? this.inking.transforms[0]);
      for (const size of planRuns(samples / this.shots.length, this.tiling.owners / this.shots.length)) {
        yield { walk, inking: { ...this.inking, transforms }, seeds: [...seeds, index++], ...size };
      }
    }
  }

  async accumulate(sampling: Sampling, priority: number): Promise<void> {
    const { pool, workers } = this.team;
    const runs = this.runs(sampling);
    const mailboxes = workers.map((): Parcel[] => []);
    const cursors = workers.map(() => ({ left: 0 }));
    const sleepers: (() => void)[] = [];
    const largestSlice = TEAM_SLICE_SAMPLES / Math.max(4, workers.length);
    let callsInFlight = 0;
    let failure: { error: unknown } | undefined;

    const feed = async (owner: number, cursor: { run?: PlannedRun; left: number }): Promise<void> => {
      while (!failure) {
        // A busy owner holds the others back, or its mail would grow without bound.
        const isHeld = sampling.signal.aborted || mailboxes.flat().length > MAIL_LIMIT;
        const run = !isHeld && cursor.left === 0 ? runs.next().value || undefined : undefined;
        if (run) Object.assign(cursor, { run, left: run.steps });
        const walkers = 4 * (cursor.run?.records ?? 1);
        const steps = isHeld ? 0 : Math.min(cursor.left, Math.ceil(this.sliceSamples / walkers));
        const mail = mailboxes[owner].splice(0);
        if (steps === 0 && mail.length === 0) {
          const isIterated = sampling.signal.aborted || cursors.every(({ left }) => left === 0);
          if (isIterated && callsInFlight === 0 && mailboxes.flat().length === 0) return;
          await new Promise<void>((wake) => sleepers.push(wake));
          continue;
        }

        const samples = steps * walkers;
        const buffersNeeded = steps > 0 ? Math.ceil((4 * samples) / PARCEL_BYTES) + workers.length - 1 : 0;
        const spare = workers.length > 1 ? pool.takeSpare(buffersNeeded - mail.length) : [];
        cursor.left -= steps;
        callsInFlight++;
        try {
          const result = await workers[owner].call(priority, 'advance', { id: this.id, run, steps, mail, spare });
          result.mail.forEach((parcels, to) => mailboxes[to].push(...parcels));
          pool.giveBack(result.spare);
          this.counts.samples += samples;
          this.counts.plotted += result.plotted;
          this.counts.lost += result.lost;
          if (2 * samples >= this.sliceSamples) {
            this.sliceSamples = Math.min(largestSlice, (samples * SLICE_MILLISECONDS) / result.milliseconds);
          }
          await sampling.onSamples?.(samples);
        } catch (error) {
          failure ??= { error };
        }
        callsInFlight--;
        sleepers.splice(0).forEach((wake) => wake());
      }
    };

    const rounds = Array.from({ length: CALLS_IN_FLIGHT }, () => cursors.map((cursor, owner) => feed(owner, cursor)));
    await Promise.all(rounds.flat());
    if (failure) throw failure.error;
  }

  read(area: Rectangle, priority: number): Promise<Parcel[][]> {
    const { pool, workers } = this.team;
    const buffersEach = Math.ceil((area.width * area.height * BIN_BYTES) / workers.length / PARCEL_BYTES);
    return Promise.all(
      workers.map(async (worker) => {
        const { pieces, spare } = await worker.call(priority, 'read', {
          id: this.id,
          area,
          spare: pool.takeSpare(buffersEach),
        });
        pool.giveBack(spare);
        return pieces;
      }),
    );
  }

  close(): void {
    // A worker that is gone has nothing left to free.
    for (const worker of this.team.workers) worker.call(PRIORITY.draft, 'close', { id: this.id }).catch(() => {});
  }
}

export const openCpuHistogram: OpenHistogram = async (team, strip, shots) => {
  const { inking, colorTable } = inkingOf(middleOf(shots).leaf);
  const histogram = new CpuHistogram(team, strip, shots, inking);
  const precise = needsFloat64(middleOf(shots), strip);
  if (precise) await team.pool.loadPreciseKernels();
  const { id, tiling } = histogram;
  try {
    await Promise.all(
      team.workers.map((worker, owner) =>
        worker.call(team.priority, 'open', { id, tiling, owner, colorTable, precise }),
      ),
    );
  } catch (error) {
    histogram.close();
    throw error;
  }
  return histogram;
};

export const CPU: HistogramSource = { open: openCpuHistogram, binBytes: BIN_BYTES };
