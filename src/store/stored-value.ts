import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value.adapter';

/** Turns a value of one version into the next version's. It throws when the value is not as that version wrote it. */
type Upgrade = (earlier: unknown) => unknown;

export interface StoredValue<Value> {
  /**
   * Null when it is missing or unreadable, that is damaged or from a newer app.
   * An unreadable one is first copied aside, out of reach of the next write, and reported.
   */
  read(store: KeyValueStore, report?: (error: Error) => void): Promise<Value | null>;
  write(store: KeyValueStore, value: Value): Promise<void>;
  /** Takes what was kept aside with it. */
  remove(store: KeyValueStore): Promise<void>;
  /** The texts that could not be read, one a line. */
  readAside(store: KeyValueStore): Promise<string | null>;
  removeAside(store: KeyValueStore): Promise<void>;
}

class UnreadableValueError extends Error {
  override name = 'UnreadableValueError';
}

/** A value starts at version 1, and each of its `upgrades` adds one. A released step never changes. */
export function storedValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  upgrades: readonly Upgrade[] = [],
): StoredValue<Value> {
  const key = `pataca.${name}`;
  const asideKey = `${key}.unreadable`;
  const version = upgrades.length + 1;
  const envelope = z.object({ version: z.int().min(1).max(version), value: z.unknown() });

  function open(text: string): Value {
    const stored = envelope.parse(JSON.parse(text));
    const due = upgrades.slice(stored.version - 1);
    return schema.parse(due.reduce((value, upgrade) => upgrade(value), stored.value));
  }

  async function keepAside(store: KeyValueStore, text: string): Promise<void> {
    const earlier = await store.read(asideKey);
    if (!earlier?.includes(text)) await store.write(asideKey, earlier ? `${earlier}\n${text}` : text);
  }

  return {
    async read(store, report) {
      const text = await store.read(key);
      if (text === null) return null;
      try {
        return open(text);
      } catch (cause) {
        await keepAside(store, text);
        report?.(new UnreadableValueError(`The stored ${name} cannot be read.`, { cause }));
        return null;
      }
    },
    write: (store, value) => store.write(key, JSON.stringify({ version, value })),
    async remove(store) {
      await Promise.all([store.remove(key), store.remove(asideKey)]);
    },
    readAside: (store) => store.read(asideKey),
    removeAside: (store) => store.remove(asideKey),
  };
}
