const preset = require('jest-expo/jest-preset');

const [untransformed, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/screens/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // These two publish untranspiled code, as React Native's own packages do.
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(@rn-primitives|gifted-charts-core|'),
    ...otherIgnorePatterns,
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/screens/empty-styles.js',
    // Jest cannot parse the .mjs files that the package offers to React Native.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // The first test of a file also pays for compiling every module that the routes import.
  testTimeout: 180_000,
};
