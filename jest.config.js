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

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  transformIgnorePatterns: [`node_modules/(?!${shippedAsModules.join('|')})`],
};
