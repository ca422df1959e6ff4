import type { PairedDevice } from '@pataca/domain';

import { CallFailure } from '@/api/problem';
import { newPinRecord } from '@/features/lock/pin.service';
import { storedPairingAttempt, type PairingAttempt } from '@/features/session/credentials';
import type { Thunk } from '@/store/phone-store';

export type CodeFault = 'expired' | 'used' | 'replaced' | 'unknown' | 'tooManyDevices';

/** Gives null for a code that can be used. */
export function checkPairingCode(code: string): Thunk<Promise<CodeFault | null>> {
  return (_dispatch, _getState, { api }) =>
    api.checkPairingCode(code).then(
      () => null,
      (error: unknown) => {
        if (!(error instanceof CallFailure)) throw error;
        if (error.code === 'code_expired') return 'expired';
        if (error.code === 'too_many') return 'tooManyDevices';
        if (error.code !== 'code_invalid') throw error;
        const fault = error.fields.code;
        return fault === 'used' || fault === 'replaced' ? fault : 'unknown';
      },
    );
}

export function startPairing(
  code: string,
  pin: string,
  withBiometrics = false,
): Thunk<Promise<PairingAttempt>> {
  return async (_dispatch, _getState, { phone }) => {
    const attempt = { code, pin: await newPinRecord(phone.crypto, pin, withBiometrics) };
    await storedPairingAttempt.write(phone.secrets, attempt);
    return attempt;
  };
}

export function findUnfinishedPairing(): Thunk<Promise<PairingAttempt | null>> {
  return (_dispatch, _getState, { phone }) => storedPairingAttempt.read(phone.secrets);
}

export function dropPairingAttempt(): Thunk {
  return (_dispatch, _getState, { phone }) => storedPairingAttempt.remove(phone.secrets);
}

export function listDevices(childId: string): Thunk<Promise<PairedDevice[]>> {
  return async (_dispatch, _getState, { api }) => (await api.devices(childId)).devices;
}
