import type { JobContext } from '../jobs/context';
import type { GpuAnswer, GpuCommand, GpuDevice, GpuMethods, Handlers } from '../protocol';
import { lentDevice, ownDevices } from './devices';
import { passesProbe } from './probe';
import { GpuSession } from './session';
import type { Formulas } from './step-shader';

/** Only the browser hosts import this. */
export function gpuHandlers({ gpuSessions }: JobContext, formulas: Formulas): Handlers<GpuMethods> {
  async function probe(send: ((command: GpuCommand) => Promise<GpuAnswer>) | false, until: AbortSignal) {
    // A browser may throw at the mere request for WebGL2.
    const devices: GpuDevice[] = send ? [lentDevice(send)] : await ownDevices(until).catch(() => []);
    return Promise.all(
      devices.map(async (device) => ({ device, isUsable: await passesProbe(device, formulas, until) })),
    );
  }

  return {
    async probeGpus({ lent }, { emit }) {
      const ending = new AbortController();
      try {
        const probed = await probe(lent && emit, ending.signal);
        return await Promise.all(probed.map(async ({ device, isUsable }) => ({ name: await device.name(), isUsable })));
      } finally {
        ending.abort();
      }
    },

    async holdGpuSession({ session, lent }, { emit, signal }) {
      const usable = probe(lent && ((command) => emit(command) as Promise<GpuAnswer>), signal).then((probed) =>
        probed.flatMap(({ device, isUsable }) => (isUsable ? device : [])),
      );
      const gpus = new GpuSession(usable, formulas, {
        notify: (notice) => emit({ notice }),
        offerCpu: async (interruption) => (await emit({ interruption })) === true,
      });
      gpuSessions.set(session, (request) => gpus.sourceFor(request));
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      gpuSessions.delete(session);
    },
  };
}
