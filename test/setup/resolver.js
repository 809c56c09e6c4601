const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, and React Native and Reanimated each need their own. */
module.exports = function resolveModule(request, options) {
  return resolveForReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
