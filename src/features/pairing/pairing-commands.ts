import type { Child, PairedDevice, PairingCode } from '@pataca/domain';

import type { Command } from '@/features/commands/command';
import type { PairingAttempt } from '@/features/session/credentials';
import { admit } from '@/features/sign-in/admit';

import { dropPairingAttempt } from './pairing.service';

export const makePairingCode = (childId: string): Command<{ pairingCode: PairingCode }> => ({
  subject: `pairing-code:${childId}`,
  childId,
  label: (t, name) => t.pairing.makeCode(name),
  send: (api, { callId }) => api.newPairingCode(childId, callId),
});

/** An attempt that is taken up later opens `locked`, since the device may have changed hands. */
export const pairThisPhone = (
  { code, pin }: PairingAttempt,
  deviceLabel: string,
  locked = false,
): Command<{ paired: { token: string; child: Child } }> => ({
  subject: 'pairing',
  label: (t) => t.pairing.pairTitle,
  // Wrapped, so that the child's data is stored only with the sign-in.
  send: async (api) => ({ paired: await api.pair({ code, deviceLabel, pinHash: pin.hash }) }),
  apply:
    ({ paired }) =>
    async (dispatch) => {
      await dispatch(admit({ ...paired, pin: { ...pin, serverHash: pin.hash }, locked }));
      await dispatch(dropPairingAttempt());
    },
});

export const unpairDevice = (childId: string, { id, deviceLabel }: PairedDevice): Command => ({
  subject: `device:${id}`,
  childId,
  label: (t, name) => t.pairing.unpairFrom(deviceLabel, name),
  send: (api) => api.unpair(id),
  doneIfRepeatGets: 'not_found',
  lookFor: { what: 'noDevice', id },
});
