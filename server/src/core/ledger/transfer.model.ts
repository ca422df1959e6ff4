import type { Transfer, TransferDirection, TransferOrigin } from '@pataca/domain';

import { bigint, choice, date, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Transfers = defineModel('transfers', {
  id: key(uuid),
  childId: uuid,
  guardianId: uuid,
  direction: choice<TransferDirection>(),
  amountCents: bigint,
  note: nullable(text),
  origin: choice<TransferOrigin>(),
  requestId: nullable(uuid),
  /** The standing order that it pays, and for which date. The database refuses a second payment of the same. */
  orderId: nullable(uuid),
  dueOn: nullable(date),
  status: choice<Transfer['status']>(),
  failureReason: nullable(text),
  createdAt: instant,
});
export type TransferRecord = RowOf<typeof Transfers>;

/** A failed transfer tells how little its payer had, so it is theirs alone. */
export function maySeeTransfer(transfer: TransferRecord, guardianId: string): boolean {
  return transfer.status === 'completed' || transfer.guardianId === guardianId;
}
