const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The export that the browser tests drive buys from the local store: see services/billing/export-flag.ts.
if (process.env.TEST_STORE === '1') config.resolver.sourceExts.unshift('test-store.ts');

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
