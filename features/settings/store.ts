import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isUnlocked } from '@/features/store';
import { renderSettingsSchema, type RenderSettings } from '@/flame/schema';

const settingsSchema = z.object({
  defaultDevice: renderSettingsSchema.shape.device.catch('cpu'),
  /** Null means one for each core. */
  threads: z.int().positive().nullable().catch(null),
});

export const useSettings = create<z.infer<typeof settingsSchema>>()(
  persist(() => settingsSchema.parse({}), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => settingsSchema.safeParse(stored).data ?? current,
  }),
);

/** The device that a new fractal starts with. */
export const defaultDevice = (): RenderSettings['device'] =>
  isUnlocked('gpu') ? useSettings.getState().defaultDevice : 'cpu';
