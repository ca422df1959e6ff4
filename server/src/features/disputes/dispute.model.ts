import type { DisputeOutcome, DisputeReason } from '@pataca/domain';

import { bigint, choice, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Disputes = defineModel('disputes', {
  id: key(uuid),
  childId: uuid,
  purchaseId: uuid,
  guardianId: nullable(uuid),
  /** What the purchase cost when it was disputed. */
  amountCents: bigint,
  reason: choice<DisputeReason>(),
  note: nullable(text),
  status: choice<'open' | DisputeOutcome>(),
  createdAt: instant,
});
export type DisputeRecord = RowOf<typeof Disputes>;
