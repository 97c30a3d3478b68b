import { Machine, type KernelCode } from '../machine';
import type { Platform } from '../platform';
import { connect, HostLost, type AnswerMessage, type CallMessage, type Connection } from '../protocol';
import type { WorkerMethods } from '../worker/protocol';

/** Lower goes first. */
export const PRIORITY = { draft: 0, image: 1, refining: 2, export: 3 };

/** With a second call waiting in its inbox, a worker never idles while its answer travels. */
export const CALLS_IN_FLIGHT = 2;
const MAX_SPARE_BUFFERS = 128;

export class PooledWorker {
  private readonly waiting: (() => void)[][] = Object.values(PRIORITY).map(() => []);
  private inFlight = 0;
  calls = 0;

  constructor(
    private readonly connection: Connection<WorkerMethods>,
    private readonly ready: Promise<unknown>,
  ) {}

  /** Calls of one priority keep their order. */
  async call<Name extends keyof WorkerMethods>(
    priority: number,
    method: Name,
    request: WorkerMethods[Name]['request'],
  ): Promise<WorkerMethods[Name]['result']> {
    this.calls++;
    await this.ready;
    await new Promise<void>((start) => {
      this.waiting[priority].push(start);
      this.startNext();
    });
    try {
      return await this.connection.call(method, request);
    } finally {
      this.inFlight--;
      this.startNext();
    }
  }

  private startNext(): void {
    const start = this.inFlight < CALLS_IN_FLIGHT && this.waiting.find((queue) => queue.length > 0)?.shift();
    if (!start) return;
    this.inFlight++;
    start();
  }
}

/** The render workers, and a machine on this thread for blending their pictures. */
export class Pool {
  readonly workers: PooledWorker[];
  readonly machine: Promise<Machine>;
  isEnded = false;
  private readonly endings: ((error: Error) => void)[] = [];
  private readonly spare: ArrayBuffer[] = [];
  private preciseKernels?: Promise<unknown>;

  constructor(
    private readonly platform: Platform,
    private readonly code: Promise<KernelCode>,
    threads: number,
  ) {
    this.machine = code.then((kernels) => new Machine(kernels));
    this.workers = Array.from({ length: threads }, () => {
      const handle = platform.startWorker<CallMessage, AnswerMessage>('render-worker', (reason) => this.end(reason));
      const connection = connect<WorkerMethods>(handle);
      this.endings.push((error) => {
        connection.close(error);
        handle.terminate();
      });
      const ready = code.then((kernels) => connection.call('load', kernels));
      ready.catch(({ message }: Error) => this.end(message));
      return new PooledWorker(connection, ready);
    });
  }

  /** Gives the workers the float64 kernels, once. */
  loadPreciseKernels(): Promise<unknown> {
    return (this.preciseKernels ??= this.code.then((code) => {
      if ('javascript' in code) return;
      const javascript = this.platform.javascriptKernels();
      return Promise.all(this.workers.map((worker) => worker.call(PRIORITY.draft, 'load', { javascript })));
    }));
  }

  takeSpare(count: number): ArrayBuffer[] {
    return this.spare.splice(Math.max(0, this.spare.length - count));
  }

  giveBack(buffers: ArrayBuffer[]): void {
    this.spare.push(...buffers.slice(0, MAX_SPARE_BUFFERS - this.spare.length));
  }

  end(reason: string): void {
    this.isEnded = true;
    for (const ending of this.endings.splice(0)) ending(new HostLost(reason));
  }
}

/** Some workers of a pool, and how urgent their work is. */
export interface Team {
  pool: Pool;
  workers: PooledWorker[];
  priority: number;
}
