import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AnimateScreen } from '@/features/animate/animate-screen';
import { KeyframeScreen } from '@/features/animate/keyframe-screen';
import { EditorScreen } from '@/features/editor/editor-screen';
import { ExportsScreen } from '@/features/jobs/exports-screen';
import { ViewerScreen } from '@/features/jobs/viewer-screen';
import { navigation, type Routes } from '@/features/navigation/routes';
import { SequencerScreen } from '@/features/sequencer/sequencer-screen';
import { LicencesScreen } from '@/features/settings/licences-screen';
import { PushedStoreScreen } from '@/features/store/store-screen';
import { useColors, useScheme } from '@/hooks/use-theme';
import { RootTabs } from './root-tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Makes a browser's Back button go back a screen. The path never changes, so any static server can serve the app. */
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: ({ routes }) => `${location.pathname}${routes.length > 1 ? `?screen=${routes.at(-1)?.name}` : ''}`,
  getStateFromPath: () => undefined,
};

export function Navigator() {
  const { page } = useColors();
  const theme = { ...DefaultTheme, dark: useScheme() === 'dark', colors: { ...DefaultTheme.colors, background: page } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer ref={navigation} theme={theme} linking={BROWSER_HISTORY} documentTitle={{ enabled: false }}>
      {/* A swipe from the edge would fight the gestures on the preview and the sliders. */}
      <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false, animation }}>
        <Stack.Screen name="Tabs" component={RootTabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Animate" component={AnimateScreen} />
        <Stack.Screen name="Sequencer" component={SequencerScreen} />
        <Stack.Screen name="Keyframe" component={KeyframeScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} options={{ gestureEnabled: true }} />
        <Stack.Screen name="AddOns" component={PushedStoreScreen} options={{ gestureEnabled: true }} />
        <Stack.Screen name="Licences" component={LicencesScreen} options={{ gestureEnabled: true }} />
        <Stack.Screen name="Viewer" component={ViewerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
