import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStore } from './key-value.adapter';

export const plainStorage: KeyValueStore = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

// Keeps a sign-in from travelling to another phone in a backup.
const THIS_PHONE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  read: (key) => getItemAsync(key, THIS_PHONE_ONLY),
  write: (key, value) => setItemAsync(key, value, THIS_PHONE_ONLY),
  remove: (key) => deleteItemAsync(key, THIS_PHONE_ONLY),
};
