import { getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, false],
])('for the network state %j, isOnline is %s', async (networkState, expectedIsOnline) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(networkState);

  expect(await deviceNetwork.isOnline()).toBe(expectedIsOnline);
});
