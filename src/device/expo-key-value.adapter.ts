import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';

import { asSecureStore, type KeyValueStore } from './key-value.adapter';

export const plainStorage: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

/** Unset until secrets are first abandoned, which leaves them under the library's default service. */
const SERVICE_KEY = 'pataca.keychain-service';

async function keychain(): Promise<SecureStoreOptions> {
  const keychainService = await plainStorage.read(SERVICE_KEY);
  // "This device only" keeps a sign-in from travelling to another phone in a backup.
  return { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY, ...(keychainService && { keychainService }) };
}

export const secureStorage: KeyValueStore = asSecureStore({
  read: async (key) => getItemAsync(key, await keychain()),
  write: async (key, value) => setItemAsync(key, value, await keychain()),
  remove: async (key) => deleteItemAsync(key, await keychain()),
});

/** Deleting the entries would leave Android's broken Keystore key to fail the next write. A new service gets a new key. */
export function abandonSecrets(): Promise<void> {
  return plainStorage.write(SERVICE_KEY, randomUUID());
}
