import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, View } from 'react-native';
import { COLORS, type Colors } from '@/constants/theme';
import { parseColor } from '@/flame/color';
import { useScheme, useThemeSetting } from '@/hooks/use-theme';

const toVariables = (colors: Colors) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hex]) => [`--${name}`, parseColor(hex).slice(0, 3).join(' ')]),
    ),
  );

const VARIABLES = { light: toVariables(COLORS.light), dark: toVariables(COLORS.dark) };

/** Gives the colour classes their values, and keeps the system's own chrome in step. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const setting = useThemeSetting((state) => state.setting);
  const scheme = useScheme();

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].page);
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting);
  }, [scheme, setting]);

  return (
    <View style={VARIABLES[scheme]} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
