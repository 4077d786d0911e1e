import { getNetworkStateAsync } from 'expo-network';

export type NetworkService = { isOnline(): Promise<boolean> };

export const deviceNetwork: NetworkService = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
};
