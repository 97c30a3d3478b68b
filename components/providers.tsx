import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { UnderOverlays } from './overlays/overlay';
import { PromptHost } from './overlays/prompt-host';
import { Toasts } from './overlays/toasts';
import { ThemeRoot } from './theme-root';

/** Everything that the controls need above them. */
export function ControlProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeRoot>
            <OverlayProvider>
              <UnderOverlays>{children}</UnderOverlays>
              <PromptHost />
            </OverlayProvider>
            <Toasts />
          </ThemeRoot>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
