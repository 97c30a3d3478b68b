import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { COLORS, type Colors, type Scheme } from '@/constants/theme';

export type ThemeSetting = Scheme | 'system';

interface ThemeState {
  setting: ThemeSetting;
  choose(setting: ThemeSetting): void;
}

export const useThemeSetting = create<ThemeState>()(
  persist((set) => ({ setting: 'system', choose: (setting) => set({ setting }) }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// The web's useColorScheme misses a change made while its component is hidden, as the Editor's other tabs are.
function onSystemChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useScheme(): Scheme {
  const setting = useThemeSetting((state) => state.setting);
  const system = useSyncExternalStore(onSystemChange, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  return setting === 'system' ? system : setting;
}

/** For what takes no class names: icons, Skia and animated styles. */
export const useColors = (): Colors => COLORS[useScheme()];
