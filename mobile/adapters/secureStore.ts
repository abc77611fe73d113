import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '../lib/platform/keyValueStore';

/** The background task reads the entitlement while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
