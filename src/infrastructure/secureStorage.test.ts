import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is written so that it can be read while the phone is locked', async () => {
  await deviceSecureStorage.writeItem('entitlement', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('entitlement', '{}', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a failed read rejects, so it differs from a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain unavailable'));

  await expect(deviceSecureStorage.readItem('entitlement')).rejects.toThrow('keychain unavailable');
});
