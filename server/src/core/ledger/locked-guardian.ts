import { randomUUID } from 'node:crypto';

import type { GuardianRecord } from '../families/guardian.repository';

import { balanceAfter } from './balance';
import type { BankMovementRecord, LedgerBatch } from './ledger.repository';

/** A guardian's bank account while its row is locked. Any change raises its revision by one. */
export class LockedGuardian {
  constructor(
    private readonly asLocked: GuardianRecord,
    private readonly batch: LedgerBatch,
    private readonly now: Date,
  ) {}

  get guardian(): GuardianRecord {
    return this.batch.guardian ?? this.asLocked;
  }

  /** Tells the guardian's phones that something of the guardian's changed. */
  revise(): void {
    this.setBalance(this.guardian.balanceCents);
  }

  /** The one way that a bank balance moves. */
  move(source: BankMovementRecord['source'], refId: string, amountCents: number): void {
    this.setBalance(balanceAfter(this.guardian.balanceCents, amountCents));
    this.batch.bankMovements.push({
      id: randomUUID(),
      guardianId: this.guardian.id,
      source,
      refId,
      amountCents,
      createdAt: this.now,
    });
  }

  private setBalance(balanceCents: number): void {
    this.batch.guardian = { ...this.asLocked, balanceCents, revision: this.asLocked.revision + 1 };
  }
}
