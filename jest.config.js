const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dist/'];

/** Packages that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@exodus/bytes',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

const PURE_TEST_PATTERN = '<rootDir>/(engine|content|scripts)/.*\\.test\\.ts$';

const NATIVE_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/harness/setup.ts',
    '<rootDir>/test/harness/viewMeasurement.ts',
  ],
  moduleNameMapper,
  modulePathIgnorePatterns,
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 120_000,
  // A worker keeps memory from each test file, and otherwise grows past 2 GB.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'engine',
      testEnvironment: 'node',
      testRegex: '/(engine|content|scripts)/.*\\.test\\.ts$',
      moduleNameMapper,
      modulePathIgnorePatterns,
      transformIgnorePatterns,
    },
    {
      ...NATIVE_OPTIONS,
      displayName: 'app',
      preset: 'jest-expo',
      testRegex: '\\.test\\.tsx?$',
      testPathIgnorePatterns: ['/node_modules/', PURE_TEST_PATTERN],
    },
    // The app project resolves modules as iOS does, so the launch is also tested as Android resolves them.
    {
      ...NATIVE_OPTIONS,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/acceptance/launch.test.tsx'],
    },
  ],
};
