import type { Dispute } from '@pataca/domain';

import type { DisputeRecord } from './dispute.model';

/** The child sees this too, so the guardian's note is left out. */
export function disputeView(
  { id, guardianId, reason, status, createdAt, amountCents }: DisputeRecord,
  chargedCents: number,
): Dispute {
  return {
    id,
    guardianId,
    reason,
    status,
    refunded: chargedCents < amountCents,
    createdAt: createdAt.toISOString(),
  };
}
