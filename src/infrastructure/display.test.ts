import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';

import { deviceDisplay } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { PORTRAIT_UP: 'portraitUp' },
  lockAsync: jest.fn(),
  unlockAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('session mode keeps the screen on and lets it rotate', () => {
  deviceDisplay.enterSessionMode();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('live-session');
  expect(unlockAsync).toHaveBeenCalledTimes(1);
});

test('leaving session mode lets the screen sleep and locks it to portrait', () => {
  const exitSessionMode = deviceDisplay.enterSessionMode();

  exitSessionMode();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('live-session');
  expect(lockAsync).toHaveBeenCalledWith('portraitUp');
});

test('the orientation is locked although releasing the screen fails', () => {
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('no current Activity'));

  deviceDisplay.enterSessionMode()();

  expect(lockAsync).toHaveBeenCalledTimes(1);
});
