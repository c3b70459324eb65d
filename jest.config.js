const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@maplibre',
  '@shopify',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
];

const shared = {
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
};

// Everything runs as on an iPhone. What touches the phone's libraries runs again on their Android code.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'iOS',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts?(x)', '!**/rideNotification.test.ts'],
    },
    {
      ...shared,
      preset: 'jest-expo/android',
      testMatch: ['**/src/platform/**/*.test.ts', '**/test/phone*.test.tsx', '!**/rideActivity.test.ts'],
    },
  ],
};
