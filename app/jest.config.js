// Packages that ship ES modules or untranspiled source.
const TRANSFORMED = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'react-redux',
  'uuid',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: require('../jest.node').testPathIgnorePatterns,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/test/set-up.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {configFile: require.resolve('./babel.config.js')},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')})/)`],
};
