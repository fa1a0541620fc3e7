const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const ES_MODULE_PACKAGE_PREFIXES = [
  '@react-native',
  '@shopify',
  'd3-',
  'internmap',
  'lucide-react-native',
  'mingo',
  'react-native',
  'victory-native',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`],
};

module.exports = {
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testSequencer: '<rootDir>/test/setup/TestSequencer.js',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/failOnConsoleOutput.ts',
        '<rootDir>/test/setup/mockNativeViews.tsx',
      ],
    },
  ],
};
