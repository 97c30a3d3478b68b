import type { JobContext } from './jobs/context';
import type { GpuMethods, Handlers, Port } from './protocol';

/** Built by scripts/build-engine.mjs from hosts/<host>/<name>.ts. */
export type WorkerName = 'render-worker' | 'script-worker';

export interface WorkerHandle<Sent, Received> extends Port<Sent, Received> {
  terminate(): void;
}

/** What a host gives the engine. */
export interface Platform {
  cores: number;
  /** False behind the phone's bridge, which carries only strings. */
  carriesBytes: boolean;
  startWorker<Sent, Received>(name: WorkerName, onDeath: (reason: string) => void): WorkerHandle<Sent, Received>;
  /** Null where WebAssembly or its SIMD is switched off. */
  compileWasmKernels(): Promise<WebAssembly.Module | null>;
  javascriptKernels(): string;
  /** Evaluates the video bundle. Only a browser has the codecs that it needs. */
  loadVideo(): typeof import('./video');
  /** Only a browser has WebGL, so the command carries none of the GPU's code. */
  loadGpu(context: JobContext): Handlers<GpuMethods>;
}
