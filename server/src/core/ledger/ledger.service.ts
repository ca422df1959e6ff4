import { randomUUID } from 'node:crypto';

import type { Announcement } from '../../platform/announcements/announcer';
import type { Clock } from '../../platform/clock';
import type { Transactions } from '../../platform/database/transactions';
import { digestOf } from '../../platform/digest';
import { KeyedQueue } from '../../platform/keyed-queue';
import { found, Refusal } from '../../platform/refusal';
import type { ChildRepository } from '../families/child.repository';
import type { GuardianRepository } from '../families/guardian.repository';
import { visibleChild, type Caller } from '../sessions/caller';

import type { LedgerBatch, LedgerRepository, OutcomeRecord } from './ledger.repository';
import { LockedChild } from './locked-child';
import { LockedGuardian } from './locked-guardian';

const CONNECTIONS_PER_SUBJECT = 2;
const LONGEST_WAIT_MS = 10_000;

interface Needs {
  transactions: Transactions;
  ledgerRows: LedgerRepository;
  guardians: GuardianRepository;
  children: ChildRepository;
  clock: Clock;
}

/** One transaction over at most one guardian and one child. Lock the guardian first, or two can deadlock. */
export class Booking {
  readonly batch: LedgerBatch = {
    guardian: null,
    child: null,
    entries: [],
    transfers: [],
    purchases: [],
    bankMovements: [],
    outcomes: [],
  };

  constructor(private readonly needs: Needs) {}

  async lockGuardian(id: string): Promise<LockedGuardian> {
    return new LockedGuardian(found(await this.needs.guardians.lock(id)), this.batch, this.needs.clock.now());
  }

  async lockChild(caller: Caller, id: string): Promise<LockedChild> {
    return new LockedChild(
      visibleChild(caller, await this.needs.children.lock(id)),
      this.batch,
      this.needs.clock.now(),
    );
  }

  async lockCardHolder(cardId: string): Promise<LockedChild> {
    return new LockedChild(
      found(await this.needs.children.lockByCard(cardId)),
      this.batch,
      this.needs.clock.now(),
    );
  }

  /** An id for something that the server makes, which no caller can then use. */
  reserveId(scope: OutcomeRecord['scope']): string {
    const id = randomUUID();
    this.batch.outcomes.push({ scope, id, fingerprint: 'reserved', result: null });
    return id;
  }

  /** Makes sure that an id which has not come yet never takes effect. */
  async retireId(scope: OutcomeRecord['scope'], id: string): Promise<void> {
    if (!(await this.needs.ledgerRows.findOutcome(scope, id)))
      this.batch.outcomes.push({ scope, id, fingerprint: 'retired', result: null });
  }

  /**
   * Does the work the first time that an id comes, and gives its result to every retry.
   * Call it with the locks held. `call` is all that a retry must repeat, and the result must be plain JSON.
   */
  async once<Call extends { id: string }, Result>(
    scope: OutcomeRecord['scope'],
    call: Call,
    work: () => Result | Promise<Result>,
  ): Promise<Result> {
    const fingerprint = fingerprintOf(call);
    const earlier = await this.needs.ledgerRows.findOutcome(scope, call.id);
    if (earlier) {
      if (earlier.fingerprint !== fingerprint) throw new Refusal('id_reused');
      return earlier.result as Result;
    }
    const result = await work();
    this.batch.outcomes.push({ scope, id: call.id, fingerprint, result });
    return result;
  }
}

// Stored fingerprints must still match after a release reorders fields or adds an optional one.
function fingerprintOf(call: object): string {
  const givenFields = Object.entries(call)
    .filter(([, value]) => value !== null)
    .map(([field]) => field);
  return digestOf(JSON.stringify(call, givenFields.sort()));
}

function announcementsOf({ guardian, child }: LedgerBatch): Announcement[] {
  const announcements: Announcement[] = [];
  if (child)
    announcements.push({
      about: 'child',
      guardianId: child.guardianId,
      childId: child.id,
      revision: child.revision,
    });
  if (guardian) announcements.push({ about: 'guardian', guardianId: guardian.id });
  return announcements;
}

export class Ledger {
  /** Calls that wait for one row wait here, where they hold no connection that another family needs. */
  private readonly turns = new KeyedQueue(CONNECTIONS_PER_SUBJECT, LONGEST_WAIT_MS);

  constructor(private readonly needs: Needs) {}

  /** `subject` is the id of the guardian, card or bank account that the work is about. */
  book<Result>(subject: string, work: (booking: Booking) => Promise<Result>): Promise<Result> {
    return this.turns.take(subject, () => this.transact(work));
  }

  private transact<Result>(work: (booking: Booking) => Promise<Result>): Promise<Result> {
    return this.needs.transactions.run(async () => {
      const booking = new Booking(this.needs);
      const result = await work(booking);
      await this.needs.ledgerRows.write(booking.batch, announcementsOf(booking.batch));
      return result;
    });
  }
}
