import { LANGUAGES } from '@pataca/domain';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value.adapter';

import { boundedCache } from './bounded-cache';
import { familySchema } from './family.slice';
import { queueSchema } from './outbox.slice';
import { rootReducer, type PhoneState } from './root-reducer';
import { storedValue, type StoredValue } from './stored-value';
import { trackedTransfersSchema } from './transfers.slice';

// Each has a key of its own, so that a damaged cache cannot take the queue with it.
const KEPT = {
  queue: storedValue('queue', queueSchema),
  transfers: storedValue('transfers', trackedTransfersSchema),
  cache: storedValue('cache', familySchema),
  syncedAt: storedValue('synced-at', z.number().nullable()),
  language: storedValue('language', z.enum(LANGUAGES).nullable()),
};
type KeptPart = keyof typeof KEPT;

export async function loadState(storage: KeyValueStore): Promise<PhoneState> {
  const blank = rootReducer(undefined, { type: 'blank' });
  const [queue, transfers, cache, syncedAt, chosen] = await Promise.all([
    KEPT.queue.read(storage),
    KEPT.transfers.read(storage),
    KEPT.cache.read(storage).catch(() => null),
    KEPT.syncedAt.read(storage),
    KEPT.language.read(storage),
  ]);
  return {
    ...blank,
    family: cache ?? blank.family,
    transfers: transfers ?? [],
    outbox: { ...blank.outbox, items: queue ?? [] },
    connection: { ...blank.connection, syncedAt: cache && syncedAt },
    language: { ...blank.language, chosen },
  };
}

/** Resolves once the part, or with no argument the whole state, is on the phone as it now stands. */
export type SaveState = (part?: KeptPart) => Promise<void>;

export function stateSaver(storage: KeyValueStore, getState: () => PhoneState): SaveState {
  function writerOf<Value>(
    stored: StoredValue<Value>,
    select: (state: PhoneState) => Value,
    trim?: (value: Value) => Value,
  ): () => Promise<void> {
    const inTurn = pLimit(1);
    let written: Value | undefined;
    return () =>
      inTurn(async () => {
        const value = select(getState());
        if (value !== written) await stored.write(storage, trim ? trim(value) : value);
        written = value;
      });
  }

  const writers: Record<KeptPart, () => Promise<void>> = {
    queue: writerOf(KEPT.queue, ({ outbox }) => outbox.items),
    transfers: writerOf(KEPT.transfers, ({ transfers }) => transfers),
    cache: writerOf(KEPT.cache, ({ family }) => family, boundedCache),
    syncedAt: writerOf(KEPT.syncedAt, ({ connection }) => connection.syncedAt),
    language: writerOf(KEPT.language, ({ language }) => language.chosen),
  };
  return async (part) => {
    await Promise.all((part ? [writers[part]] : Object.values(writers)).map((write) => write()));
  };
}
