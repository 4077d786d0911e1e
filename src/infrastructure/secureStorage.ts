import { AFTER_FIRST_UNLOCK, getItemAsync, setItemAsync } from 'expo-secure-store';

export type SecureStorage = {
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
};

// The default keychain accessibility makes a read fail while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const deviceSecureStorage: SecureStorage = {
  readItem: (key) => getItemAsync(key, STORE_OPTIONS),
  writeItem: (key, value) => setItemAsync(key, value, STORE_OPTIONS),
};
