import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from './types';

// The default, WHEN_UNLOCKED, would make the session token unreadable during a locked-phone SOS.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStorageAdapter(): SecureStorageAdapter {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
