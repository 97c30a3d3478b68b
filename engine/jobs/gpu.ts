import type { GpuMethods, Handlers } from '../protocol';
import type { JobContext } from './context';

export function gpuJobs(context: JobContext): Handlers<GpuMethods> {
  let loaded: Handlers<GpuMethods> | undefined;
  const jobs = (): Handlers<GpuMethods> => (loaded ??= context.platform.loadGpu(context));
  return {
    probeGpus: (...call) => jobs().probeGpus(...call),
    holdGpuSession: (...call) => jobs().holdGpuSession(...call),
  };
}
