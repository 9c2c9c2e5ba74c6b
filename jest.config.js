const { transformIgnorePatterns } = require('jest-expo/jest-preset');
const { availableParallelism } = require('node:os');

// These packages ship only ES modules, which Jest must transform.
const ESM_PACKAGES = [
  'supercluster',
  'kdbush',
  '@shopify/flash-list',
  'standard-navigation',
  'title-case',
  '@exodus/bytes',
  'ensure-string',
  'iconv-lite',
  'p-limit',
  'yocto-queue',
  'p-memoize',
  'mimic-function',
  'p-timeout',
  'color',
  'get-port',
  'd3-array',
  'd3-geo',
  'internmap',
  'sql-template-tag',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // expo-router imports it for native toolbars, which the app does not have.
    '^@expo/ui/': '<rootDir>/test/fakes/fakeExpoUi.ts',
    // Metro resolves the package to its source; the compiled build lacks the worklet transform.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    ...transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    // Already CommonJS.
    '/node_modules/(expo-router/build|[^/]+/lib/commonjs)/.*\\.js$',
  ],
  // Each read of a global is slow in Jest's sandbox, unless it is listed here.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
  ],
};

/** Runs the tests that need React Native: components, device adapters, and the screens in `testDirectories`. */
function createPlatformProject(platform, testDirectories) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      `<rootDir>/test/{${testDirectories}}/*.test.tsx`,
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/adapters/device/**/*.test.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
  };
}

module.exports = {
  // A route test transforms React Native on a cold cache.
  testTimeout: 300_000,
  // The default is a single worker on 2 cores, and too much memory on many.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Garbage counts toward this limit, and a restarted worker compiles every module again.
  workerIdleMemoryLimit: '1500MB',
  testSequencer: './test/testSequencer.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      // The default pattern leaves out .mjs files.
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/{bench,dev,plugins,src,test,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/device/'],
    },
    createPlatformProject('android', [
      'acceptance',
      'integration',
      'screens',
      'ui',
    ]),
    // test/screens runs on fake adapters, which are the same on both platforms.
    createPlatformProject('ios', ['acceptance', 'integration']),
  ],
};
