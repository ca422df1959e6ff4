import { problemOf } from '@/api/problem';
import type { PhoneCrypto } from '@/device/crypto.adapter';
import type { KeyValueStore } from '@/device/key-value.adapter';
import { storedPin, type PinRecord } from '@/features/session/credentials';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged } from '@/store/session.slice';

const FREE_TRIES = 4;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 60 * 60_000;

export type PinVerdict = { right: true } | { right: false; waitUntil: number };

async function readPin(secrets: KeyValueStore): Promise<PinRecord> {
  const record = await storedPin.read(secrets);
  if (!record) throw new Error('No PIN is set on this phone');
  return record;
}

async function amendPin(secrets: KeyValueStore, changes: Partial<PinRecord>): Promise<void> {
  await storedPin.write(secrets, { ...(await readPin(secrets)), ...changes });
}

export async function newPinRecord(crypto: PhoneCrypto, pin: string): Promise<PinRecord> {
  const salt = crypto.newSalt();
  return {
    salt,
    hash: await crypto.sha256(pin + salt),
    serverHash: null,
    usesBiometrics: false,
    wrongTries: 0,
    waitUntil: 0,
  };
}

export function readPinWait(): Thunk<Promise<number>> {
  return async (_dispatch, _getState, { phone }) => (await storedPin.read(phone.secrets))?.waitUntil ?? 0;
}

/** Works offline. Each wrong try past the fourth doubles the wait, which survives a restart. */
export function judgePin(pin: string): Thunk<Promise<PinVerdict>> {
  return async (_dispatch, _getState, { phone }) => {
    const record = await readPin(phone.secrets);
    if (Date.now() < record.waitUntil) return { right: false, waitUntil: record.waitUntil };
    if ((await phone.crypto.sha256(pin + record.salt)) === record.hash) {
      if (record.wrongTries > 0) await amendPin(phone.secrets, { wrongTries: 0 });
      return { right: true };
    }
    const waitUntil =
      record.wrongTries < FREE_TRIES
        ? 0
        : Date.now() + Math.min(FIRST_WAIT_MS * 2 ** (record.wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
    await amendPin(phone.secrets, { wrongTries: record.wrongTries + 1, waitUntil });
    return { right: false, waitUntil };
  };
}

/** Gives the hash that confirms a call, having first told the server of it if it is new. */
export function confirmationHash(): Thunk<Promise<string>> {
  return async (_dispatch, _getState, { api, phone }) => {
    const { hash, serverHash } = await readPin(phone.secrets);
    if (hash === serverHash) return hash;
    await api.setPin(hash, serverHash ?? undefined).catch((error: unknown) => {
      // The old hash is refused when an earlier try got through and only its reply was lost.
      if (!['confirmation_failed', 'confirmation_required'].includes(problemOf(error))) throw error;
    });
    await amendPin(phone.secrets, { serverHash: hash });
    return hash;
  };
}

export function choosePin(pin: string): Thunk {
  return async (dispatch, getState, { phone }) => {
    const { hasPin, usesBiometrics } = getState().session;
    const serverHash = hasPin ? await dispatch(confirmationHash()) : null;
    await storedPin.write(phone.secrets, {
      ...(await newPinRecord(phone.crypto, pin)),
      serverHash,
      usesBiometrics,
    });
    // The phone's PIN is the true one. A server that missed it is told before the next confirmation.
    await dispatch(confirmationHash()).catch(() => null);
    dispatch(sessionChanged({ hasPin: true }));
  };
}

export function chooseBiometrics(usesBiometrics: boolean): Thunk {
  return async (dispatch, _getState, { phone }) => {
    await amendPin(phone.secrets, { usesBiometrics });
    dispatch(sessionChanged({ usesBiometrics }));
  };
}
