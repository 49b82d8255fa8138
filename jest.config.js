const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'color(-[a-z]+)?',
  'd3-[^/]*',
  'internmap',
  'mobx[^/]*',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': ['ts-jest', {tsconfig: '<rootDir>/test/tsconfig.json'}],
  },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/test/setUpLogicTests.ts'],
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.sqlite\\.test\\.ts$'],
    },
    {
      ...nodeProject,
      displayName: 'sqlite',
      testMatch: ['<rootDir>/src/database/**/*.test.ts', '<rootDir>/src/**/*.sqlite.test.ts'],
      globals: {DATABASE_ENGINE: 'sqlite'},
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpLogicTests.ts', '<rootDir>/test/setUpScreenTests.ts'],
    },
  ],
};
