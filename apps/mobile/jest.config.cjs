const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'p-limit',
  'yocto-queue',
  'lucide-react-native',
  'standard-navigation',
];

const babel = ['babel-jest', { presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] }];

module.exports = {
  displayName: 'phone',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  // Its source, as Metro takes it: worklets cannot be made from its CommonJS build.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '\\.[jt]sx?$': babel,
    '\\.mjs$': babel,
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
};
