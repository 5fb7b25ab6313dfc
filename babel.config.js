module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
    // zod uses `export * as`, which must be transformed before the worklets plugin runs.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
