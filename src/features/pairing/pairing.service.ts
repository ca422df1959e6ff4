import type { PairedDevice, PairingCode } from '@pataca/domain';

import { newPinRecord } from '@/features/lock/pin.service';
import { keepQueueOnlyFor } from '@/features/outbox/outbox.service';
import { beginSession } from '@/features/session/session.service';
import { catchUp } from '@/features/sync/catch-up';
import { familyListed } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

export function makePairingCode(childId: string): Thunk<Promise<PairingCode>> {
  return async (_dispatch, _getState, { api }) => (await api.newPairingCode(childId)).pairingCode;
}

export function checkPairingCode(code: string): Thunk {
  return (_dispatch, _getState, { api }) => api.checkPairingCode(code);
}

export function pairThisPhone(code: string, pin: string, unnamedLabel: string): Thunk {
  return async (dispatch, _getState, { api, phone }) => {
    const record = await newPinRecord(phone.crypto, pin);
    const { token, child } = await api.pair({
      code,
      deviceLabel: phone.modelName ?? unnamedLabel,
      pinHash: record.hash,
    });
    await dispatch(keepQueueOnlyFor(child.id));
    await dispatch(beginSession('child', token, { ...record, serverHash: record.hash }));
    dispatch(familyListed({ children: [child] }));
  };
}

export function listDevices(childId: string): Thunk<Promise<PairedDevice[]>> {
  return async (_dispatch, _getState, { api }) => (await api.devices(childId)).devices;
}

export function unpairDevice(deviceId: string): Thunk {
  return async (dispatch, _getState, { api }) => {
    await api.unpair(deviceId);
    await dispatch(catchUp());
  };
}
