import { isTransfer } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { Entries } from '../../core/ledger/entry.model';
import { found, invalidFields } from '../../platform/refusal';

import { Purchases, type PurchaseRecord } from './purchase.model';

/** The purchase behind a call's `entryId`, which must be an entry of this account. */
export async function purchaseOfEntry(
  { booking, child }: ChildAccount,
  entryId: string,
): Promise<PurchaseRecord> {
  const { kind, purchase } = await booking.read(
    Entries.one(
      { id: entryId, childId: child.id },
      { with: ({ refId }) => ({ purchase: Purchases.one({ id: refId }) }) },
    ).map(found),
  );
  // A caller chooses a transfer's id, and could choose that of someone's purchase.
  if (isTransfer(kind) || !purchase) throw invalidFields({ entryId: 'Expected an entry of a purchase' });
  return purchase;
}
