import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to the user and not to a fractal. Someone who keeps their recipes to themselves says so once. */
export const useRenderOptions = create<{ embedDocument: boolean }>()(
  persist((): { embedDocument: boolean } => ({ embedDocument: true }), {
    name: 'render-options',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
