import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-screen-capture');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { hash, randomFillSync, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    getRandomValues: randomFillSync,
    randomUUID,
  };
});
jest.mock('expo-secure-store', () => {
  const keystore = { entries: new Map(), broken: false };
  const nameOf = (key, options) => `${options?.keychainService ?? 'default'}/${key}`;
  // As on Android, each service has one key, which reads and writes need and deleting leaves alone.
  function withKey(options, work) {
    if (keystore.broken && !options?.keychainService) throw new Error('Keystore operation failed');
    return work();
  }
  return {
    keystore,
    getItemAsync: async (key, options) =>
      keystore.entries.has(nameOf(key, options))
        ? withKey(options, () => keystore.entries.get(nameOf(key, options)))
        : null,
    setItemAsync: async (key, value, options) =>
      withKey(options, () => keystore.entries.set(nameOf(key, options), value)),
    deleteItemAsync: async (key, options) => keystore.entries.delete(nameOf(key, options)),
  };
});

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ language: 'en-US', identifier: 'en-local' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));
