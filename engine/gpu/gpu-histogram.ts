import { BIN_BYTES } from '../kernels/layout';
import { openCpuHistogram } from '../render/cpu-histogram';
import { middleOf, type Histogram, type Sampling } from '../render/histogram';
import { inkingOf } from '../render/inking';
import type { Team } from '../render/pool';
import { binsOf, walkOf, type Shot, type Strip } from '../render/strip';
import { PARCEL_BYTES, type Parcel, type Rectangle, type Tiling } from '../worker/protocol';
import { toParcels } from '../worker/spans';
import type { Sampled, Subject } from './sample';

/** Enough for the CPU to show that a histogram should not be blank. */
const TRIAL_SAMPLES = 2 ** 16;
/** One tile that holds every bin. */
const WHOLE_TILE_SHIFT = 30;

export interface Sampler {
  /** Null once the job has gone over to the CPU. */
  sample(subject: Subject, sampling: Sampling): Promise<Sampled | null>;
  giveUp(reason: string): Promise<void>;
}

/** Takes all its samples in one call, on the GPU or else on the CPU. The GPU is free again before it is read. */
export class GpuHistogram implements Histogram {
  private sampled: Sampled = { bins: new Float32Array(), samples: 0, plotted: 0, lost: 0 };
  private onCpu?: Histogram;

  constructor(
    private readonly sampler: Sampler,
    private readonly team: Team,
    readonly strip: Strip,
    readonly shots: Shot[],
  ) {}

  get tiling(): Tiling {
    return this.onCpu?.tiling ?? { ...binsOf(this.strip), tileShift: WHOLE_TILE_SHIFT, owners: 1 };
  }

  get counts(): Histogram['counts'] {
    return this.onCpu?.counts ?? this.sampled;
  }

  async accumulate(sampling: Sampling, priority: number): Promise<void> {
    const { strip, shots, tiling } = this;
    const subject = { ...inkingOf(middleOf(shots).leaf), tiling, walks: shots.map((shot) => walkOf(shot, strip)) };
    let reported = 0;
    const onSamples = (count: number): void | Promise<void> => {
      reported += count;
      return sampling.onSamples?.(count);
    };
    const sampled = await this.sampler.sample(subject, { ...sampling, onSamples });
    if (sampled && (sampled.plotted > 0 || (await this.isTrulyBlank(sampling, priority)))) {
      this.sampled = sampled;
      return;
    }
    if (sampled) await this.sampler.giveUp('The GPU drew a blank picture');
    await sampling.onSamples?.(-reported);
    this.onCpu = await openCpuHistogram(this.team, strip, shots);
    await this.onCpu.accumulate(sampling, priority);
  }

  private async isTrulyBlank({ samples, seeds, signal }: Sampling, priority: number): Promise<boolean> {
    const trial = await openCpuHistogram(this.team, this.strip, this.shots);
    try {
      await trial.accumulate({ samples: Math.min(samples, TRIAL_SAMPLES), seeds, signal }, priority);
      return trial.counts.plotted === 0;
    } finally {
      trial.close();
    }
  }

  async read(area: Rectangle, priority: number): Promise<Parcel[][]> {
    if (this.onCpu) return this.onCpu.read(area, priority);
    const { width } = this.tiling;
    const rowBytes = area.width * BIN_BYTES;
    const bytes = new Uint8Array(area.height * rowBytes);
    for (let row = 0; row < area.height; row++) {
      const start = ((area.y + row) * width + area.x) * BIN_BYTES;
      bytes.set(new Uint8Array(this.sampled.bins.buffer, start, rowBytes), row * rowBytes);
    }
    return [toParcels(bytes, this.team.pool.takeSpare(Math.ceil(bytes.length / PARCEL_BYTES)))];
  }

  close(): void {
    this.onCpu?.close();
  }
}
