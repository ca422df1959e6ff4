import type { TransferRecord } from '../../core/ledger/ledger.repository';

/** Transfers are written by the ledger. */
export interface TransferRepository {
  find(id: string): Promise<TransferRecord | null>;
}
