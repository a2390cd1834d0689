const { transform } = require('jest-expo/jest-preset');

// Packages that ship as ES modules or with JSX, by the start of their names.
const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

const SOURCE = '\\.[jt]sx?$';
const [, babel] = transform[SOURCE];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  // The presets for one platform leave out Babel's settings, and expect a babel.config.js.
  transform: {
    [SOURCE]: ['babel-jest', { ...babel, caller: { ...babel.caller, platform, engine: 'hermes' } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/nativeModules.ts',
    '<rootDir>/test/knownWarnings.ts',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
