// Packages that ship ES modules, Flow or JSX, as patterns for the start of their names.
const untranspiled = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'any-ascii',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/test/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  globalSetup: '<rootDir>/testkit/jest/startServer.cjs',
  globalTeardown: '<rootDir>/testkit/jest/stopServer.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testkit/jest/setup.js'],
  // With a cold cache, a file's first render also compiles React Native.
  testTimeout: 120_000,
};
