const preset = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const [babelJest, babelOptions] = preset.transform[SCRIPTS];
const [untransformed, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
  setupFiles: ['<rootDir>/tests/screens/setup.ts', '<rootDir>/tests/screens/edges.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // Jest runs CommonJS, where import() has to become a require().
  transform: { [SCRIPTS]: [babelJest, { ...babelOptions, plugins: ['dynamic-import-node'] }] },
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
    // The sources, as Metro takes them. Babel cannot find the worklets in the compiled copy.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
  },
  // The first test of a file also pays for compiling every module that the routes import.
  testTimeout: 180_000,
};
