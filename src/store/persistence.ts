import { LANGUAGES } from '@pataca/domain';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value.adapter';
import type { Phone } from '@/device/phone';

import { boundedCache } from './bounded-cache';
import { CACHE_UPGRADES } from './cache-upgrades';
import { afterRestart, keptCommandsSchema } from './commands.slice';
import { familySchema } from './family-state';
import { queueSchema } from './outbox.slice';
import { preferencesSchema } from './preferences.slice';
import { rootReducer, type PhoneState } from './root-reducer';
import { seenSchema } from './seen.slice';
import { storedValue, type StoredValue } from './stored-value';
import { trackedTransfersSchema } from './transfers.slice';
import { OWN_PARTS, unreadableSchema } from './unreadable.slice';

// Each has a key of its own, so that a damaged cache cannot take the queue with it.
const KEPT = {
  queue: storedValue('queue', queueSchema),
  transfers: storedValue('transfers', trackedTransfersSchema),
  commands: storedValue('commands', keptCommandsSchema),
  cache: storedValue('cache', familySchema, CACHE_UPGRADES),
  syncedAt: storedValue('synced-at', z.number().nullable()),
  language: storedValue('language', z.enum(LANGUAGES).nullable()),
  preferences: storedValue('preferences', preferencesSchema),
  seen: storedValue('seen', seenSchema),
  unreadable: storedValue('unreadable', unreadableSchema),
};
type KeptPart = keyof typeof KEPT;

export async function loadState({ storage, reportCrash }: Phone): Promise<PhoneState> {
  const failed = new Set<unknown>();
  const read = <Value>(stored: StoredValue<Value>): Promise<Value | null> =>
    stored.read(storage, (error) => {
      failed.add(stored);
      reportCrash(error);
    });

  const blank = rootReducer(undefined, { type: 'blank' });
  const [queue, transfers, commands, cache, syncedAt, chosen, preferences, seen, untold] = await Promise.all([
    read(KEPT.queue),
    read(KEPT.transfers),
    read(KEPT.commands),
    read(KEPT.cache).catch(reportCrash),
    read(KEPT.syncedAt),
    read(KEPT.language),
    read(KEPT.preferences),
    read(KEPT.seen),
    read(KEPT.unreadable),
  ]);
  return {
    ...blank,
    family: cache ?? blank.family,
    transfers: transfers ?? [],
    commands: commands?.map(afterRestart) ?? [],
    outbox: { ...blank.outbox, items: queue ?? [] },
    connection: { ...blank.connection, syncedAt: cache ? syncedAt : null },
    language: { ...blank.language, chosen },
    preferences: preferences ?? blank.preferences,
    seen: seen ?? [],
    unreadable: OWN_PARTS.filter((part) => failed.has(KEPT[part]) || untold?.includes(part)),
  };
}

/** A family's data leaves with its sign-in, readable or not. The queue waits to see who pairs next. */
export async function removeAsides(storage: KeyValueStore): Promise<void> {
  const leaving = Object.values(KEPT).filter((stored) => stored !== KEPT.queue);
  await Promise.all(leaving.map((stored) => stored.removeAside(storage)));
}

export const readUnreadableQueue = (storage: KeyValueStore): Promise<string | null> =>
  KEPT.queue.readAside(storage);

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
    commands: writerOf(KEPT.commands, ({ commands }) => commands),
    cache: writerOf(KEPT.cache, ({ family }) => family, boundedCache),
    syncedAt: writerOf(KEPT.syncedAt, ({ connection }) => connection.syncedAt),
    language: writerOf(KEPT.language, ({ language }) => language.chosen),
    preferences: writerOf(KEPT.preferences, ({ preferences }) => preferences),
    seen: writerOf(KEPT.seen, ({ seen }) => seen),
    unreadable: writerOf(KEPT.unreadable, ({ unreadable }) => unreadable),
  };
  return async (part) => {
    await Promise.all((part ? [writers[part]] : Object.values(writers)).map((write) => write()));
  };
}
