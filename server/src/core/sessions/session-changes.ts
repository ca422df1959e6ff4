import { randomBytes, randomUUID } from 'node:crypto';

import type { Where } from '../../platform/database/query';
import { digestOf } from '../../platform/digest';
import type { Caller } from '../families/access';
import type { Booking } from '../ledger/booking';

import { Sessions, type SessionRecord } from './session.model';

const newToken = (): string => randomBytes(32).toString('base64url');

/** The bearer token is stored only as a digest. */
export function openSession(
  booking: Booking,
  { guardianId, childId }: Caller,
  device: { deviceLabel?: string | null; pinHash?: string } = {},
): { id: string; token: string } {
  const [id, token] = [randomUUID(), newToken()];
  booking.insert(Sessions, {
    id,
    guardianId,
    childId,
    tokenDigest: digestOf(token),
    nextTokenDigest: null,
    deviceLabel: device.deviceLabel ?? null,
    pinDigest: device.pinHash ? digestOf(device.pinHash) : null,
    wrongPins: 0,
    pushToken: null,
    createdAt: booking.now,
    lastUsedAt: booking.now,
  });
  return { id, token };
}

/** The old token lasts until this one is used, or a stray late repeat would sign its own phone out. */
export function offerNewToken(booking: Booking, id: string): string {
  const token = newToken();
  booking.update(Sessions, { id }, { nextTokenDigest: digestOf(token) });
  return token;
}

export function endSession(booking: Booking, id: string): void {
  booking.remove(Sessions, { id });
  booking.announce({ about: 'session-ended', id });
}

export async function endSessions(booking: Booking, where: Where<SessionRecord>): Promise<void> {
  for (const { id } of await booking.read(Sessions.all(where))) endSession(booking, id);
}
