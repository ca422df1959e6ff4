import type { PurchaseRecord } from '../../core/ledger/ledger.repository';

/** New purchases are written by the ledger. */
export interface PurchaseRepository {
  findByEvent(issuerEventId: string): Promise<PurchaseRecord | null>;
  update(id: string, fields: Pick<PurchaseRecord, 'status' | 'reversedCents'>): Promise<void>;
  isExplained(id: string): Promise<boolean>;
}
