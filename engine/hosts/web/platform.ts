import { toByteArray } from 'base64-js';
import { gpuHandlers } from '../../gpu/jobs';
import type { Platform } from '../../platform';
import type { EngineSources } from '../../protocol';
import { portOf, type MessageTarget } from '../port';

/** The smallest module with a SIMD instruction: one function that returns a vector of zeros. */
const SIMD_PROBE = 'AGFzbQEAAAABBQFgAAF7AwIBAAoIAQYAQQD9Dws=';

/** Serves a browser's Worker and the phone's page alike. Only a Worker made from a Blob loads in both. */
export function webPlatform(sources: EngineSources, carriesBytes: boolean): Platform {
  const urls = new Map<string, string>();
  return {
    cores: navigator.hardwareConcurrency,
    carriesBytes,
    startWorker(name, onDeath) {
      const url = urls.get(name) ?? URL.createObjectURL(new Blob([sources[name]], { type: 'text/javascript' }));
      urls.set(name, url);
      const worker = new Worker(url);
      worker.addEventListener('error', (event) => {
        // Unhandled, it would be raised again in this thread's own parent.
        event.preventDefault();
        onDeath(event.message || 'A worker stopped.');
      });
      return { ...portOf(worker as MessageTarget), terminate: () => worker.terminate() };
    },
    async compileWasmKernels() {
      // Lockdown Mode removes WebAssembly, and a processor without SSE4.1 lacks its SIMD.
      if (typeof WebAssembly === 'undefined' || !WebAssembly.validate(toByteArray(SIMD_PROBE) as BufferSource))
        return null;
      return WebAssembly.compile(toByteArray(sources.wasmKernels) as BufferSource);
    },
    javascriptKernels: () => sources.javascriptKernels,
    loadVideo: () => new Function(`${sources.video};return video`)(),
    loadGpu: (context) => gpuHandlers(context, JSON.parse(sources.glslFormulas)),
  };
}
