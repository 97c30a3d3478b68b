const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      resolveAsReactNative(name, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
