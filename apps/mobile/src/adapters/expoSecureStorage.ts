import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem } from 'expo-secure-store';

import type { SecureStorage } from '../services/KeyValueStorage';

/** A backup that is restored to another device must not bring the device id or the token with it. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore rejects a slash in a key. */
function encodeKey(key: string): string {
  return key.replaceAll('/', '.');
}

export const expoSecureStorage: SecureStorage = {
  getString: (key) => getItem(encodeKey(key), OPTIONS) ?? undefined,
  set: (key, value) => setItem(encodeKey(key), value, OPTIONS),
};
