const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  maxWorkers: 2,
  // A worker keeps each file's copy of the app. With a large heap, it takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
};
