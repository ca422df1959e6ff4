import type { Transfer } from '@pataca/domain';

import type { TransferRecord } from '../../core/ledger/ledger.repository';

export function transferView(transfer: TransferRecord): Transfer {
  return { ...transfer, createdAt: transfer.createdAt.toISOString() };
}
