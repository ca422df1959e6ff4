import type { Entry, Purchase, Transfer } from '@pataca/domain';

import type { Announcement } from '../../platform/announcements/announcer';
import type { ChildRecord } from '../families/child.repository';
import type { GuardianRecord } from '../families/guardian.repository';

export interface EntryRecord extends Omit<Entry, 'occurredAt' | 'transfer' | 'purchase' | 'justification'> {
  occurredAt: Date;
}

export interface TransferRecord extends Omit<Transfer, 'createdAt'> {
  createdAt: Date;
}

export interface PurchaseRecord extends Purchase {
  issuerEventId: string;
  childId: string;
  cardId: string;
}

export interface BankMovementRecord {
  id: string;
  guardianId: string;
  source: 'bank' | 'transfer';
  refId: string;
  amountCents: number;
  createdAt: Date;
}

/** What a call came to, kept so that a retry gets the same. */
export interface OutcomeRecord {
  scope: 'bank' | 'issuer' | 'child' | 'transfer' | 'card' | 'request' | 'justification' | 'unpairing';
  id: string;
  fingerprint: string;
  result: unknown;
}

/** All that one transaction writes to the ledger, gathered so that it takes one round trip. */
export interface LedgerBatch {
  guardian: GuardianRecord | null;
  child: ChildRecord | null;
  entries: EntryRecord[];
  transfers: TransferRecord[];
  purchases: PurchaseRecord[];
  bankMovements: BankMovementRecord[];
  outcomes: OutcomeRecord[];
}

export interface LedgerRepository {
  findOutcome(scope: OutcomeRecord['scope'], id: string): Promise<OutcomeRecord | null>;
  write(batch: LedgerBatch, announcements: Announcement[]): Promise<void>;
  /** Marks every entry of a purchase as changed, since each of them shows it. */
  reviseEntries(childId: string, refId: string, revision: number): Promise<void>;
}
