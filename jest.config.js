const SOURCE = '\\.[jt]sx?$';
const [babelJest, babelOptions] = require('jest-expo/jest-preset').transform[SOURCE];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android|\\.cache)/'],
};

const inNode = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

module.exports = {
  // With a cold cache, the first test to open a lazy screen waits for Babel to compile the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      // Metro splits the bundle at import(), which Jest's CommonJS loader can't run.
      transform: {
        [SOURCE]: [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
      },
      testMatch: ['<rootDir>/**/*.test.tsx'],
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        // Its react-native entry, as Metro takes it. The CommonJS build has lost its worklets.
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
    { ...inNode, displayName: 'browser', testMatch: ['<rootDir>/e2e/**/*.test.ts'] },
  ],
};
