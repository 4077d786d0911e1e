import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

import { createRootMountHandler } from '@/providers/runtimeReload';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

beforeEach(() => jest.mocked(reloadAppAsync).mockClear());

test('the first mount of the root does not reload the runtime', () => {
  createRootMountHandler()();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a second mount of the root reloads the runtime on Android only', () => {
  const handleRootMount = createRootMountHandler();

  handleRootMount();
  handleRootMount();

  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
