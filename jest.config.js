// These ship ES modules, JSX or Flow that Node cannot run as it is.
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@noble',
  '@shopify/flash-list',
  'color',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios)/'],
  transformIgnorePatterns: [`node_modules/(?!${NEEDS_BABEL.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // React Native loads lazily, so with a cold cache a test pays for Babel.
  testTimeout: 60_000,
};
