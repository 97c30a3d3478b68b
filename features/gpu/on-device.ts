import { confirm, showNotice } from '@/components';
import { checkTrial, isUnlocked } from '@/features/store';
import type { RenderSettings } from '@/flame/schema';
import { engine } from '@/services/engine';
import { gpuToLend, inGpuSession } from '@/services/gpu';

export type Device = RenderSettings['device'];

const offerCpu = (message: string): Promise<boolean> =>
  confirm({ title: 'The render stopped', message, action: 'Retry on the CPU' });

/**
 * Runs a job on the GPU if that is wanted and unlocked now; a trial that ends meanwhile does not stop it. `work`
 * passes `gpu` on to the engine. `bins` is the size of a still's histogram. `notice` says why the CPU took over.
 */
export async function onDevice<Result>(
  { device, bins = Infinity }: { device: Device; bins?: number },
  work: (gpu?: string) => Promise<Result>,
): Promise<{ result: Result; notice?: string }> {
  await checkTrial();
  if (device === 'cpu' || !isUnlocked('gpu')) return { result: await work() };
  let notice: string | undefined;
  const onNotice = (reason: string): void => showNotice((notice = reason));
  const result = await inGpuSession(engine, { lent: await gpuToLend(bins), onNotice, offerCpu }, work);
  return { result, notice };
}
