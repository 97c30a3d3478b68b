import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PortalHost } from './overlays/portal';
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
            <PortalHost>
              {children}
              <PromptHost />
            </PortalHost>
            <Toasts />
          </ThemeRoot>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
