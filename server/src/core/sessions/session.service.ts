import { randomBytes, randomUUID } from 'node:crypto';

import { milliseconds } from 'date-fns/milliseconds';

import type { Announcer } from '../../platform/announcements/announcer';
import type { Clock } from '../../platform/clock';
import type { Transactions } from '../../platform/database/transactions';
import { digestOf } from '../../platform/digest';
import { Refusal } from '../../platform/refusal';

import type { Caller } from './caller';
import type { SessionRecord, SessionRepository } from './session.repository';

const GUARDIAN_LAPSE_MS = milliseconds({ days: 30 });
/** Noting every use would turn each read into a write. */
const NOTE_USE_EVERY_MS = milliseconds({ minutes: 5 });
const MAX_WRONG_PINS = 5;

interface Needs {
  sessions: SessionRepository;
  transactions: Transactions;
  announcer: Announcer;
  clock: Clock;
}

const newToken = (): string => randomBytes(32).toString('base64url');

export class SessionService {
  constructor(private readonly needs: Needs) {}

  /** Gives the bearer token, which is stored only as a digest. */
  async open(owner: Caller, device?: { id: string; deviceLabel: string; pinHash: string }): Promise<string> {
    const token = newToken();
    const now = this.needs.clock.now();
    await this.needs.sessions.add({
      ...owner,
      id: device?.id ?? randomUUID(),
      tokenDigest: digestOf(token),
      nextTokenDigest: null,
      deviceLabel: device?.deviceLabel ?? null,
      pinDigest: device ? digestOf(device.pinHash) : null,
      wrongPins: 0,
      pushToken: null,
      createdAt: now,
      lastUsedAt: now,
    });
    return token;
  }

  /** The old token lasts until this one is used, or a stray late repeat would sign its own phone out. */
  async offerNewToken(sessionId: string): Promise<string> {
    const token = newToken();
    await this.needs.sessions.update(sessionId, { nextTokenDigest: digestOf(token) });
    return token;
  }

  async authenticate(token: string | undefined): Promise<SessionRecord> {
    const { sessions, clock } = this.needs;
    const tokenDigest = token && digestOf(token);
    const session = tokenDigest ? await sessions.findByToken(tokenDigest) : null;
    if (!session) throw new Refusal('unauthenticated');
    if (tokenDigest === session.nextTokenDigest)
      await sessions.update(session.id, { tokenDigest, nextTokenDigest: null });

    const now = clock.now();
    const unusedMs = now.getTime() - session.lastUsedAt.getTime();
    if (session.childId === null && unusedMs > GUARDIAN_LAPSE_MS) throw new Refusal('unauthenticated');
    if (unusedMs > NOTE_USE_EVERY_MS) await sessions.update(session.id, { lastUsedAt: now });
    return session;
  }

  async confirm(session: SessionRecord, pinHash: string | undefined): Promise<void> {
    const { sessions, transactions } = this.needs;
    if (!pinHash) throw new Refusal('confirmation_required');
    if (session.pinDigest === null)
      throw new Refusal('confirmation_required', 'Set a PIN for this sign-in first');

    if (digestOf(pinHash.toLowerCase()) === session.pinDigest) {
      if (session.wrongPins > 0) await sessions.update(session.id, { wrongPins: 0 });
      return;
    }
    await transactions.run(async () => {
      if ((await sessions.countWrongPin(session.id)) >= MAX_WRONG_PINS) await this.end([session]);
    });
    throw new Refusal('confirmation_failed');
  }

  setPin(session: SessionRecord, pinHash: string): Promise<void> {
    return this.needs.sessions.update(session.id, { pinDigest: digestOf(pinHash) });
  }

  setPushToken(session: SessionRecord, pushToken: string): Promise<void> {
    return this.needs.sessions.update(session.id, { pushToken });
  }

  signOut(session: SessionRecord, everywhere: boolean): Promise<void> {
    return this.needs.transactions.run(() => (everywhere ? this.endAllOf(session) : this.end([session])));
  }

  /** Call it inside a transaction. */
  async endAllOf(owner: Caller, exceptId?: string): Promise<void> {
    const sessions = await this.needs.sessions.listOf(owner);
    await this.end(sessions.filter(({ id }) => id !== exceptId));
  }

  /** Call it inside a transaction. */
  async end(ending: SessionRecord[]): Promise<void> {
    const { sessions, announcer } = this.needs;
    await sessions.remove(ending.map(({ id }) => id));
    await announcer.announce(
      ending.map(({ id, guardianId }) => ({ about: 'session-ended', guardianId, sessionId: id })),
    );
  }
}
