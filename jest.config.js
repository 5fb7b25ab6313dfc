module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|standard-navigation))',
  ],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
