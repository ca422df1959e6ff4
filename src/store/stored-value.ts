import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value.adapter';

/** Raise it only together with a step that brings every earlier version's data forward. */
const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Null when it is missing or damaged. */
  read(store: KeyValueStore): Promise<Value | null>;
  write(store: KeyValueStore, value: Value): Promise<void>;
  remove(store: KeyValueStore): Promise<void>;
}

export function storedValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const key = `pataca.${name}`;
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: schema });
  return {
    async read(store) {
      const text = await store.read(key);
      try {
        return text === null ? null : envelope.parse(JSON.parse(text)).value;
      } catch {
        return null;
      }
    },
    write: (store, value) => store.write(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: (store) => store.remove(key),
  };
}
