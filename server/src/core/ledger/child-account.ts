import { randomUUID } from 'node:crypto';

import type { RulesChange, RulesSeries } from '@pataca/domain';

import { Refusal } from '../../platform/refusal';
import { Children, type ChildRecord } from '../families/child.model';

import { Account } from './account';
import type { Announcement } from './announcement';
import type { Booking } from './booking';
import { Entries, type EntryRecord } from './entry.model';

export class ChildAccount extends Account<ChildRecord> {
  constructor(
    booking: Booking,
    child: ChildRecord,
    readonly guardianIds: string[],
    /** The guardian whose call this is. Null for a child's, a partner's or due work. */
    readonly signerId: string | null,
  ) {
    super(booking, Children, child);
  }

  get child(): ChildRecord {
    return this.row;
  }

  get announcement(): Announcement {
    return { about: 'child', id: this.row.id, revision: this.revision, guardianIds: this.guardianIds };
  }

  /** What the card, and a guardian taking money back, may use. */
  get availableCents(): number {
    return this.row.balanceCents - this.row.savedCents;
  }

  requireOpen(): void {
    if (this.row.status === 'closed') throw new Refusal('account_closed');
  }

  /** For each call on where or whether the card works. It refuses one that was made on older rules. */
  reviseRules({ rulesRevision: seen, series = null }: RulesChange & { series?: RulesSeries | null }): void {
    const { rulesRevision, rulesSeries: last } = this.row;
    const followsOn = series !== null && series.id === last?.id && series.step > last.step;
    if ((seen ?? rulesRevision) !== rulesRevision && !followsOn) throw new Refusal('stale');
    this.change({ rulesRevision: rulesRevision + 1, rulesSeries: series, rulesChangedBy: this.signerId });
  }

  count(name: keyof ChildRecord & `${string}Count`, step: 1 | -1): void {
    this.change({ [name]: this.row[name] + step });
  }

  /** The one way that a child's balance moves. Only a clearing may take it below zero. Gives the entry's id. */
  post(
    kind: EntryRecord['kind'],
    refId: string,
    amountCents: number,
    cause: EntryRecord['cause'] = null,
  ): string {
    const id = randomUUID();
    const sequence = this.row.lastSequence + 1;
    this.change({ lastSequence: sequence });
    this.booking.insert(Entries, {
      id,
      childId: this.row.id,
      sequence,
      revision: this.revision,
      kind,
      cause,
      refId,
      amountCents,
      balanceAfterCents: this.moveBalance(amountCents, { mayOverdraw: cause === 'clearing' }),
      occurredAt: this.booking.now,
    });
    return id;
  }

  /** Sends the phones every entry of a purchase again, since each of them shows it. */
  reviseEntries(refId: string): void {
    this.booking.update(Entries, { refId, childId: this.row.id }, { revision: this.revision });
  }
}
