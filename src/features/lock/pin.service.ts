import { problemOf } from '@/api/problem';
import type { PhoneCrypto } from '@/device/crypto.adapter';
import { amendPin, readPin, storedPin, type PinRecord } from '@/features/session/credentials';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged } from '@/store/session.slice';

export const hashPin = (crypto: PhoneCrypto, pin: string, salt: string): Promise<string> =>
  crypto.sha256(pin + salt);

export async function newPinRecord(
  crypto: PhoneCrypto,
  pin: string,
  usesBiometrics = false,
): Promise<PinRecord> {
  const salt = crypto.newSalt();
  return {
    salt,
    hash: await hashPin(crypto, pin, salt),
    serverHash: null,
    usesBiometrics,
    wrongTries: 0,
    waitUntil: 0,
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

export function choosePin(pin: string, withBiometrics?: boolean): Thunk {
  return async (dispatch, getState, { phone }) => {
    const { session } = getState();
    const usesBiometrics = withBiometrics ?? session.usesBiometrics;
    const serverHash = session.hasPin ? await dispatch(confirmationHash()) : null;
    await storedPin.write(phone.secrets, {
      ...(await newPinRecord(phone.crypto, pin, usesBiometrics)),
      serverHash,
    });
    dispatch(sessionChanged({ hasPin: true, usesBiometrics }));
    // The phone's PIN is the true one. A server that missed it is told before the next confirmation.
    await dispatch(confirmationHash()).catch(() => null);
  };
}

export function chooseBiometrics(usesBiometrics: boolean): Thunk {
  return async (dispatch, _getState, { phone }) => {
    await amendPin(phone.secrets, { usesBiometrics });
    dispatch(sessionChanged({ usesBiometrics }));
  };
}
