module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // metro.config.js validates the value and keys Metro's cache by it.
    [
      'transform-define',
      { 'process.env.ONCEMORE_SERVER_URL': process.env.ONCEMORE_SERVER_URL ?? '' },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
