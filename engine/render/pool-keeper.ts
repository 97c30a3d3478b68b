import { clamp } from '@/flame/schema';
import { MAX_WORKERS } from '../kernels/layout';
import type { KernelCode } from '../machine';
import type { Platform } from '../platform';
import { Pool } from './pool';

/**
 * A worker's own heap is so small that Chromium hardly ever collects it, and so the copies of its messages pile up, at
 * a few kilobytes a call. New workers start clean.
 */
export const CALLS_IN_A_WORKERS_LIFE = 10_000;

/** Starts workers when they are first needed, and replaces them once they are dead or retired. */
export class PoolKeeper {
  threads: number;
  readonly code: Promise<KernelCode>;
  private current?: Pool;
  private readonly users = new Map<Pool, number>();

  constructor(private readonly platform: Platform) {
    this.threads = Math.min(platform.cores, MAX_WORKERS);
    this.code = platform
      .compileWasmKernels()
      .then((wasm) => (wasm ? { wasm } : { javascript: platform.javascriptKernels() }));
  }

  setThreads(threads: number): void {
    const count = clamp(Math.round(threads), { min: 1, max: MAX_WORKERS });
    if (count !== this.threads) this.retire();
    this.threads = count;
  }

  start(): Pool {
    if (!this.current || this.current.isEnded) this.current = new Pool(this.platform, this.code, this.threads);
    return this.current;
  }

  async use<Result>(work: (pool: Pool) => Promise<Result>): Promise<Result> {
    const pool = this.start();
    this.users.set(pool, (this.users.get(pool) ?? 0) + 1);
    try {
      return await work(pool);
    } finally {
      this.users.set(pool, this.users.get(pool)! - 1);
      this.endIfUnused(pool);
    }
  }

  /** Ends the workers once their jobs are done. It is the only way to give WebAssembly's memory back. */
  retire(): void {
    const pool = this.current;
    this.current = undefined;
    if (pool) this.endIfUnused(pool);
  }

  /** For a moment when a short wait, and losing the previews' histograms, will not be felt. */
  retireIfWorn(): void {
    if (this.current?.workers.some(({ calls }) => calls >= CALLS_IN_A_WORKERS_LIFE)) this.retire();
  }

  private endIfUnused(pool: Pool): void {
    if (this.users.get(pool)) return;
    this.users.delete(pool);
    if (pool !== this.current) pool.end('The workers were replaced.');
  }
}
