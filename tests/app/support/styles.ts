import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';

// Gives class names their styles as Metro does for a phone. Without it, Jest ignores them.
const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});
StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['.*'] }));
