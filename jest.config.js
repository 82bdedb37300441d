module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  resolver: 'react-native-worklets/jest/resolver',
  // The package's compiled build needs a native module that Jest lacks.
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  globalSetup: '<rootDir>/test/support/startServer.ts',
  globalTeardown: '<rootDir>/test/support/stopServer.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The d3 packages ship only .mjs files, which the preset does not transform.
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@gorhom|@openspacelabs|uuid|d3-[^/]*|internmap)/)',
  ],
};
