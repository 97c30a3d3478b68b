import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isUnlocked } from '@/features/store';
import { setRender } from '@/flame/edits';
import { renderSettingsSchema, type Fractal } from '@/flame/schema';
import { engine } from '@/services/engine';
import { detectGpus } from '@/services/gpu';

const settingsSchema = z.object({
  defaultDevice: renderSettingsSchema.shape.device.catch('cpu'),
  /** Null means one for each core. */
  threads: z.int().positive().nullable().catch(null),
});

type Settings = z.infer<typeof settingsSchema>;

export const useSettings = create<Settings>()(
  persist(() => settingsSchema.parse({}), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => settingsSchema.safeParse(stored).data ?? current,
  }),
);

/** For a new fractal. One that already asks for the GPU, as an import may, is left as it is. */
export const withDefaultDevice = (fractal: Fractal): Fractal =>
  useSettings.getState().defaultDevice === 'gpu' && isUnlocked('gpu') ? setRender(fractal, { device: 'gpu' }) : fractal;

/** At launch: the engine follows the thread count from now on, and the GPUs are probed. */
export function startSettings(): void {
  const configure = ({ threads }: Settings): void => {
    // A host that is lost meanwhile is given the same count when it restarts.
    engine.call('configure', { threads: threads ?? undefined }).catch(() => {});
  };
  configure(useSettings.getState());
  useSettings.subscribe(configure);
  detectGpus().catch(() => {});
}
