import type { Transfer, TransferDirection } from '@pataca/domain';

import { bigint, choice, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Transfers = defineModel('transfers', {
  id: key(uuid),
  childId: uuid,
  guardianId: uuid,
  direction: choice<TransferDirection>(),
  amountCents: bigint,
  note: nullable(text),
  requestId: nullable(uuid),
  status: choice<Transfer['status']>(),
  failureReason: nullable(text),
  createdAt: instant,
});
export type TransferRecord = RowOf<typeof Transfers>;
