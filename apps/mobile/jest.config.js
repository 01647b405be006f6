const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@notifee',
  '@bacons',
  '@noble',
  '@scure',
  '@panva',
  'hpke',
  'uuid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  transform: {
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
};
