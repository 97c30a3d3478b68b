import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Platform } from '../../platform';
import { movedBuffers } from '../port';

/** `folder` is build/node. */
export const nodePlatform = (folder: string): Platform => ({
  cores: availableParallelism(),
  carriesBytes: true,
  startWorker(name, onDeath) {
    const worker = new Worker(join(folder, `${name}.cjs`), { resourceLimits: { maxYoungGenerationSizeMb: 4 } });
    worker.on('error', (error: Error) => onDeath(error.message));
    worker.on('exit', () => onDeath('A worker stopped.'));
    return {
      send: (message) => worker.postMessage(message, movedBuffers(message)),
      listen: (receive) => worker.on('message', receive),
      terminate: () => void worker.terminate(),
    };
  },
  compileWasmKernels: async () => new WebAssembly.Module(readFileSync(join(folder, 'kernels.wasm'))),
  javascriptKernels: () => readFileSync(join(folder, 'kernels.txt'), 'utf8'),
  loadVideo() {
    throw new Error('Video needs a browser. The command writes PNG frames with --loop.');
  },
  loadGpu() {
    throw new Error('The GPU needs a browser.');
  },
});
