import 'react-native-gesture-handler/jestSetup';

import './simulators/installSimulators';
import { setTimeZone } from './timeZone';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library installs Reanimated's mock, which breaks the sheet and the swipeable.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const mockStoreResets: (() => void)[] = [];

// `create` makes module-level stores. Recording them lets each test start as a new process would.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return {
    ...zustand,
    create: (initializer) => {
      const store = zustand.create(initializer);
      mockStoreResets.push(() => store.setState(store.getInitialState(), true));
      return store;
    },
    resetAllStores: () => mockStoreResets.forEach((resetStore) => resetStore()),
  };
});

// In the evening here the UTC date is a day ahead, so code that confuses the two dates fails.
const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

// This call covers the dates that a test file creates at import.
setTimeZone(DEFAULT_TIME_ZONE);

// @gorhom/bottom-sheet causes these: it passes dependency arrays to Reanimated's hooks, and the
// test renderer has no node handles.
const LIBRARY_WARNINGS = [
  /Dependencies should only be used on the web/,
  /Couldn't find the scrollable node handle id/,
];

let consoleMessages: string[];

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.requireMock('zustand').resetAllStores();
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(jest.requireActual('node:util').format(...values));
    });
  }
});

// Any other warning fails its test. A test that expects a warning replaces the spy's implementation.
afterEach(() => {
  expect(
    consoleMessages.filter((message) => !LIBRARY_WARNINGS.some((pattern) => pattern.test(message))),
  ).toEqual([]);
});
