import { milliseconds } from 'date-fns/milliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Clock } from '../../platform/clock';
import type { Database, Repository } from '../../platform/database/database';
import { together } from '../../platform/database/query';
import { digestOf } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';
import type { Ledger } from '../ledger/ledger';

import { endSession, endSessions } from './session-changes';
import { Sessions, type SessionRecord } from './session.model';

const GUARDIAN_LAPSE_MS = milliseconds({ days: 30 });
/** Noting every use would turn each read into a write. */
const NOTE_USE_EVERY_MS = milliseconds({ minutes: 5 });
const MAX_WRONG_PINS = 5;
const SWEPT_AT_ONCE = 200;

interface Needs {
  database: Database;
  ledger: Ledger;
  clock: Clock;
}

/** Its row may outlast it for a while. */
export function hasEnded({ childId, wrongPins, lastUsedAt }: SessionRecord, now: Date): boolean {
  const lapsed = childId === null && now.getTime() - lastUsedAt.getTime() > GUARDIAN_LAPSE_MS;
  return lapsed || wrongPins >= MAX_WRONG_PINS;
}

export class SessionService {
  private readonly sessions: Repository<SessionRecord, SessionRecord>;

  constructor(private readonly needs: Needs) {
    this.sessions = needs.database.repository(Sessions);
  }

  async authenticate(token: string | undefined): Promise<SessionRecord> {
    if (!token) throw new Refusal('unauthenticated');
    const tokenDigest = digestOf(token);
    const { current, offered } = await this.needs.database.read(
      together({
        current: Sessions.one({ tokenDigest }),
        offered: Sessions.one({ nextTokenDigest: tokenDigest }),
      }),
    );
    const session = current ?? offered;
    const now = this.needs.clock.now();
    if (!session || hasEnded(session, now)) throw new Refusal('unauthenticated');
    const { id, lastUsedAt } = session;
    if (offered) await this.sessions.update({ id }, { tokenDigest, nextTokenDigest: null });

    const unusedMs = now.getTime() - lastUsedAt.getTime();
    if (unusedMs > NOTE_USE_EVERY_MS) await this.sessions.update({ id }, { lastUsedAt: now });
    return session;
  }

  async confirm(session: SessionRecord, pinHash: string | undefined): Promise<void> {
    const { id, pinDigest } = session;
    if (!pinHash) throw new Refusal('confirmation_required');
    if (pinDigest === null) throw new Refusal('confirmation_required', 'Set a PIN for this sign-in first');

    if (digestOf(pinHash.toLowerCase()) === pinDigest) {
      if (session.wrongPins > 0) await this.sessions.update({ id }, { wrongPins: 0 });
      return;
    }
    await this.sessions.increment({ id }, 'wrongPins');
    const wrongPins = await this.needs.database.read(Sessions.value('wrongPins', { id }));
    if (wrongPins !== null && wrongPins >= MAX_WRONG_PINS) await this.signOut(session);
    throw new Refusal('confirmation_failed');
  }

  setPin({ id }: SessionRecord, pinHash: string): Promise<void> {
    return this.sessions.update({ id }, { pinDigest: digestOf(pinHash) });
  }

  /** A phone that changed hands must not get the notifications of whoever had it before. */
  setPushToken({ id }: SessionRecord, pushToken: string | null): Promise<void> {
    if (pushToken === null) return this.sessions.update({ id }, { pushToken });
    return this.needs.ledger.book(
      () => ({ formerId: Sessions.value('id', { pushToken }) }),
      ({ formerId }, booking) => {
        if (formerId === id) return;
        if (formerId) booking.update(Sessions, { id: formerId }, { pushToken: null });
        booking.update(Sessions, { id }, { pushToken });
      },
    );
  }

  signOut({ id, guardianId, childId }: SessionRecord): Promise<void> {
    return this.needs.ledger.book(
      (booking) => ({
        owner: childId === null ? booking.guardian(guardianId) : booking.child('system', childId),
      }),
      (_found, booking) => endSession(booking, id),
    );
  }

  /** The children's devices stay paired. */
  signOutEverywhere(guardianId: string): Promise<void> {
    return this.needs.ledger.book(
      (booking) => ({ owner: booking.guardian(guardianId) }),
      (_found, booking) => endSessions(booking, { guardianId, childId: null }),
    );
  }

  /** True if more may remain. */
  sweepLapsed(now: Date): Promise<boolean> {
    const lastUsedAt = { lt: subMilliseconds(now, GUARDIAN_LAPSE_MS) };
    return this.needs.ledger.book(
      () => ({
        lapsed: Sessions.all({ childId: null, lastUsedAt }, { orderBy: 'lastUsedAt', limit: SWEPT_AT_ONCE }),
      }),
      ({ lapsed }, booking) => {
        for (const { id } of lapsed) endSession(booking, id);
        return lapsed.length === SWEPT_AT_ONCE;
      },
    );
  }
}
