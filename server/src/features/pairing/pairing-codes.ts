import {
  MAX_DEVICES,
  PAIRING_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_MINUTES,
  type PairingCode,
} from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import { Children } from '../../core/families/child.model';
import type { ChildAccount } from '../../core/ledger/child-account';
import { Sessions } from '../../core/sessions/session.model';
import type { Query } from '../../platform/database/query';
import { digestOf } from '../../platform/digest';
import { randomCode } from '../../platform/random-code';
import { found, Refusal } from '../../platform/refusal';

import { PairingCodes, type PairingCodeRecord } from './pairing-code.model';

export interface CodeOffer {
  code: string;
  pinHash?: string;
}

function pairingCodeView({ code, expiresAt }: PairingCodeRecord): PairingCode {
  return { code, expiresAt: expiresAt.toISOString() };
}

function invalidCode(why: 'used' | 'replaced' | 'unknown'): Refusal {
  return new Refusal('code_invalid', `The code is ${why}`, { code: why });
}

export function issuePairingCode(
  { booking, child }: ChildAccount,
  guardianId: string,
  minutes = PAIRING_CODE_MINUTES,
): PairingCode {
  const record: PairingCodeRecord = {
    code: randomCode(PAIRING_ALPHABET, PAIRING_CODE_LENGTH),
    childId: child.id,
    guardianId,
    expiresAt: addMinutes(booking.now, minutes),
    replaced: false,
    usedAt: null,
    deviceId: null,
  };
  booking.update(PairingCodes, { childId: child.id, replaced: false }, { replaced: true });
  booking.insert(PairingCodes, record);
  return pairingCodeView(record);
}

/** A child always has a newest code, so one that has already expired takes its place. */
export async function voidPairingCodeOf(account: ChildAccount, guardianId: string): Promise<void> {
  const { booking, child } = account;
  if (await booking.read(PairingCodes.count({ childId: child.id, guardianId, replaced: false })))
    issuePairingCode(account, child.holderId, 0);
}

export function newestPairingCode(childId: string): Query<PairingCode> {
  return PairingCodes.one({ childId, replaced: false }).map(found).map(pairingCodeView);
}

/** A used code is accepted only from the device that it paired, whose reply may have been lost. */
export function acceptedCode({ code, pinHash }: CodeOffer, now: Date): Query<PairingCodeRecord> {
  return PairingCodes.one(
    { code },
    {
      with: ({ childId, deviceId }) => ({
        childStatus: Children.value('status', { id: childId }),
        deviceCount: Sessions.count({ childId }),
        pinDigest: Sessions.value('pinDigest', { id: deviceId }),
      }),
    },
  ).map((record) => {
    if (record?.childStatus !== 'active') throw invalidCode('unknown');
    const expired = record.expiresAt <= now;
    if (record.usedAt) {
      if (expired || !pinHash || record.pinDigest !== digestOf(pinHash)) throw invalidCode('used');
    } else if (record.replaced) throw invalidCode('replaced');
    if (expired) throw new Refusal('code_expired');
    if (!record.usedAt && record.deviceCount >= MAX_DEVICES)
      throw new Refusal('too_many', `A child may have ${MAX_DEVICES} paired devices`);
    return record;
  });
}
