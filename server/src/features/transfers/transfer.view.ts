import type { Transfer } from '@pataca/domain';

import type { TransferRecord } from '../../core/ledger/transfer.model';

export function transferView(transfer: TransferRecord): Transfer {
  return {
    id: transfer.id,
    childId: transfer.childId,
    guardianId: transfer.guardianId,
    direction: transfer.direction,
    amountCents: transfer.amountCents,
    note: transfer.note,
    origin: transfer.origin,
    requestId: transfer.requestId,
    status: transfer.status,
    failureReason: transfer.failureReason,
    createdAt: transfer.createdAt.toISOString(),
  };
}
