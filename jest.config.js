const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  'd3-[^/]*',
  'gifted-charts-core',
  'internmap',
  'nanoevents',
  'uuid',
];

// Not UTC, so that a test fails if code confuses local days with UTC days.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  fakeTimers: { enableGlobally: true, now: Date.UTC(2027, 0, 9, 13, 32) },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 120_000,
};
