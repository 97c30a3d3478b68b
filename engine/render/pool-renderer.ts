import type { Size } from '@/flame/camera';
import type { Fractal } from '@/flame/schema';
import { concatBytes } from '../bytes';
import { DEFAULT_MEMORY_BUDGET, type Emptiness } from '../protocol';
import type { ImageRequest, RenderedImage, Renderer } from '../renderer';
import { emptinessOfAll } from './composite';
import { CPU } from './cpu-histogram';
import { encodePng } from './encode';
import type { ChooseSource } from './histogram';
import { inkingOf } from './inking';
import { drawStrips, planStrips } from './picture';
import type { Pool, PooledWorker } from './pool';
import type { PoolKeeper } from './pool-keeper';
import { sizeOfRun } from './runs';
import { sceneOf, shownLeaves } from './scene';

/** Up to here one worker draws an image alone, which spares it passing hits round. */
const MOST_SOLO_BINS = 2 ** 20;
const MOST_SOLO_SAMPLES = 2 ** 26;

/** Lends a pool's workers in the order that they were asked for, so that images under way stay few. */
class Roster {
  private readonly free: PooledWorker[];
  private readonly waiting: { count: number; lend(workers: PooledWorker[]): void }[] = [];

  constructor(pool: Pool) {
    this.free = [...pool.workers];
  }

  async borrow<Result>(count: number, work: (workers: PooledWorker[]) => Promise<Result>): Promise<Result> {
    const workers = await new Promise<PooledWorker[]>((lend) => {
      this.waiting.push({ count, lend });
      this.lendNext();
    });
    try {
      return await work(workers);
    } finally {
      this.free.push(...workers);
      this.lendNext();
    }
  }

  private lendNext(): void {
    while (this.waiting.length > 0 && this.waiting[0].count <= this.free.length) {
      const { count, lend } = this.waiting.shift()!;
      lend(this.free.splice(0, count));
    }
  }
}

const rosters = new WeakMap<Pool, Roster>();

export class PoolRenderer implements Renderer {
  constructor(
    private readonly keeper: PoolKeeper,
    private readonly priority: number,
    private readonly chooseSource: ChooseSource = async () => CPU,
  ) {}

  get threads(): number {
    return this.keeper.threads;
  }

  private withWorkers<Result>(
    isSolo: boolean,
    work: (pool: Pool, workers: PooledWorker[]) => Promise<Result>,
  ): Promise<Result> {
    this.keeper.retireIfWorn();
    return this.keeper.use((pool) => {
      const roster = rosters.get(pool) ?? new Roster(pool);
      rosters.set(pool, roster);
      return roster.borrow(isSolo ? 1 : pool.workers.length, (workers) => work(pool, workers));
    });
  }

  image(request: ImageRequest, signal: AbortSignal): Promise<RenderedImage> {
    const { fractal, width, height, quality } = request;
    const area = width * height;
    const isSolo = area * fractal.render.supersample ** 2 <= MOST_SOLO_BINS && area * quality <= MOST_SOLO_SAMPLES;
    return this.withWorkers(isSolo, async (pool, workers) => {
      signal.throwIfAborted();
      const team = { pool, workers, priority: this.priority };
      const { open, binBytes } = await this.chooseSource(request);
      const strips = planStrips(request, workers.length, DEFAULT_MEMORY_BUDGET, binBytes);
      const pixels = new Uint8Array(4 * area);
      const parts: (Emptiness | null)[] = [];
      for await (const drawing of drawStrips(request, { team, strips, open, signal })) {
        pixels.set(drawing.pixels, 4 * width * strips[parts.length].top);
        parts.push(drawing.emptiness);
      }
      return { width, height, pixels, emptiness: emptinessOfAll(parts) };
    });
  }

  points(fractal: Fractal, count: number, signal: AbortSignal): Promise<Float32Array> {
    return this.withWorkers(true, async (_, [worker]) => {
      const leaves = shownLeaves(sceneOf(fractal));
      const parts: Float32Array[] = [];
      for (const [index, leaf] of leaves.entries()) {
        signal.throwIfAborted();
        const { records, steps } = sizeOfRun(count / leaves.length);
        const run = { walk: leaf, inking: inkingOf(leaf).inking, records, seeds: [fractal.render.seed, index] };
        parts.push(await worker.call(this.priority, 'trace', { run, steps }));
      }
      return new Float32Array(concatBytes(parts.map(({ buffer }) => new Uint8Array(buffer))).buffer);
    });
  }

  png(image: Size & { pixels: Uint8Array }): Promise<Uint8Array> {
    return this.keeper.use((pool) => encodePng({ pool, workers: pool.workers, priority: this.priority }, image));
  }
}
