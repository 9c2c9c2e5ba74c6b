import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';
import { Platform } from 'react-native';

// Babel inlines this variable, but does not transform expo-router.
process.env.EXPO_OS = Platform.OS;

// React captures a stack trace for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('react-native-reanimated', () =>
  jest.requireMock('react-native-reanimated/mock'),
);

// Reanimated's mock loads the whole library for constants that no test reads.
jest.mock('react-native-reanimated/src/index', () => ({}));

// Reanimated's mock lacks these exports.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  css: { create: (styles) => styles },
  useReducedMotion: () => true,
}));

// FlashList's own jestSetup names a missing export. This viewport fits 20 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2000 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

const consoleMessages = [];

function recordConsoleMessage(...values) {
  consoleMessages.push(format(...values));
}

// A test that expects a message replaces the implementation with jest.spyOn.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
