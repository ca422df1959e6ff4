import type { Child, PairedDevice } from '@pataca/domain';

import { CallFailure } from '@/api/problem';
import { newPinRecord } from '@/features/lock/pin.service';
import { keepQueueOnlyFor } from '@/features/outbox/outbox.service';
import { storedPairingAttempt, type PairingAttempt, type PinRecord } from '@/features/session/credentials';
import { beginSession } from '@/features/session/session.service';
import { familyListed } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

export type CodeFault = 'expired' | 'used' | 'replaced' | 'unknown';

/** Gives null for a code that can be used. */
export function checkPairingCode(code: string): Thunk<Promise<CodeFault | null>> {
  return (_dispatch, _getState, { api }) =>
    api.checkPairingCode(code).then(
      () => null,
      (error: unknown) => {
        if (!(error instanceof CallFailure)) throw error;
        if (error.code === 'code_expired') return 'expired';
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

export function admitChild(child: Child, token: string, pin: PinRecord, locked: boolean): Thunk {
  return async (dispatch) => {
    await dispatch(keepQueueOnlyFor(child.id));
    await dispatch(beginSession('child', token, { ...pin, serverHash: pin.hash }, locked));
    dispatch(familyListed({ children: [child] }));
    await dispatch(dropPairingAttempt());
  };
}

export function listDevices(childId: string): Thunk<Promise<PairedDevice[]>> {
  return async (_dispatch, _getState, { api }) => (await api.devices(childId)).devices;
}
