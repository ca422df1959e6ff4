export interface KeyValueStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The phone would not give a secret back. It may pass, as when the keychain is locked, or last for ever. */
export class SecureStoreError extends Error {
  override name = 'SecureStoreError';
}

export function asSecureStore(store: KeyValueStore): KeyValueStore {
  return {
    ...store,
    read: (key) =>
      store.read(key).catch((cause: unknown) => {
        throw new SecureStoreError(`The secure store cannot read ${key}.`, { cause });
      }),
  };
}

export function underPrefix(prefix: string, store: KeyValueStore): KeyValueStore {
  return {
    read: (key) => store.read(prefix + key),
    write: (key, value) => store.write(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
  };
}
