import { randomUUID } from 'node:crypto';

import type { RulesChange } from '@pataca/domain';

import { Refusal } from '../../platform/refusal';
import type { ChildRecord } from '../families/child.repository';

import { balanceAfter } from './balance';
import type { EntryRecord, LedgerBatch } from './ledger.repository';

type ChildFields = Omit<ChildRecord, 'id' | 'guardianId' | 'createdAt' | 'revision'>;

/** A child's account while its row is locked. Any change raises its revision by one. */
export class LockedChild {
  /** The revision that this transaction's changes carry. */
  readonly revision: number;

  constructor(
    private readonly asLocked: ChildRecord,
    private readonly batch: LedgerBatch,
    readonly now: Date,
  ) {
    this.revision = asLocked.revision + 1;
  }

  get child(): ChildRecord {
    return this.batch.child ?? this.asLocked;
  }

  requireOpen(): void {
    if (this.child.status === 'closed') throw new Refusal('account_closed');
  }

  /** With no fields, it tells the phones that something else of the child's changed. */
  revise(fields: Partial<Omit<ChildFields, 'balanceCents' | 'lastSequence'>> = {}): void {
    this.change(fields);
  }

  reviseRules({ rulesRevision: seen }: RulesChange): void {
    const { rulesRevision } = this.child;
    if ((seen ?? rulesRevision) !== rulesRevision) throw new Refusal('stale');
    this.change({ rulesRevision: rulesRevision + 1 });
  }

  countUnexplained(step: 1 | -1): void {
    this.change({ unexplainedCount: this.child.unexplainedCount + step });
  }

  /** The one way that a child's balance moves. */
  post(kind: EntryRecord['kind'], refId: string, amountCents: number): void {
    const balanceCents = balanceAfter(this.child.balanceCents, amountCents);
    const sequence = this.child.lastSequence + 1;
    this.change({ balanceCents, lastSequence: sequence });
    this.batch.entries.push({
      id: randomUUID(),
      childId: this.child.id,
      sequence,
      revision: this.revision,
      kind,
      refId,
      amountCents,
      balanceAfterCents: balanceCents,
      occurredAt: this.now,
    });
  }

  private change(fields: Partial<ChildFields>): void {
    this.batch.child = { ...this.child, ...fields, revision: this.revision };
  }
}
