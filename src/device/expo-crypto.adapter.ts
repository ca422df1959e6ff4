import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { PhoneCrypto } from './crypto.adapter';

export const expoCrypto: PhoneCrypto = {
  newId: randomUUID,
  newSalt: () =>
    Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte.toString(16).padStart(2, '0')).join(''),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
