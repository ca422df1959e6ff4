import type { SignIn } from '@pataca/domain';

import type { Core } from '../../core/core';
import { endSession, endSessions } from '../../core/sessions/session-changes';
import { Sessions, type SessionRecord } from '../../core/sessions/session.model';
import { hasEnded } from '../../core/sessions/session.service';
import { found, Refusal } from '../../platform/refusal';

/** Oldest first. */
export async function listSignIns({ database, clock }: Core, caller: SessionRecord): Promise<SignIn[]> {
  const sessions = await database.read(
    Sessions.all({ guardianId: caller.guardianId, childId: null }, { orderBy: 'createdAt' }),
  );
  return sessions
    .filter((session) => !hasEnded(session, clock.now()))
    .map(({ id, deviceLabel, createdAt, lastUsedAt }) => ({
      id,
      deviceLabel,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
      current: id === caller.id,
    }));
}

export function endOtherSignIns({ ledger }: Core, { id, guardianId }: SessionRecord): Promise<void> {
  return ledger.book(
    (booking) => ({ account: booking.guardian(guardianId) }),
    (_found, booking) => endSessions(booking, { guardianId, childId: null, id: { ne: id } }),
  );
}

export function endSignIn({ ledger }: Core, { guardianId }: SessionRecord, id: string): Promise<void> {
  return ledger.book(
    (booking) => ({
      account: booking.guardian(guardianId),
      ownerId: Sessions.value('guardianId', { id, childId: null }),
      outcome: booking.outcome('signing out', { id }),
    }),
    async ({ ownerId, outcome }, booking) => {
      // The outcome says whose sign-in it was, for a repeat that comes when the row is gone.
      if ((await outcome.once(() => found(ownerId))) !== guardianId) throw new Refusal('not_found');
      if (!outcome.isRepeat) endSession(booking, id);
    },
  );
}
