import { canBeExplained } from '@pataca/domain';

import { Entries } from '../../core/ledger/entry.model';
import type { ColumnsOf } from '../../platform/database/model';
import type { Query } from '../../platform/database/query';
import { found, invalidFields, Refusal } from '../../platform/refusal';
import type { FindTarget } from '../explanations/explanation.service';
import { Justifications } from '../explanations/justification.model';

import { Purchases, type PurchaseRecord } from './purchase.model';

export function isExplained({ entryId }: ColumnsOf<PurchaseRecord>): Query<boolean> {
  return Justifications.count({ targetType: 'entry', targetId: entryId }).map(Boolean);
}

/** Whichever of a purchase's entries is named, the explanation is kept under the first. */
export const findPurchaseToExplain: FindTarget = async (account, id) => {
  const entry = await account.booking.read(
    Entries.one({ id }, { with: ({ refId }) => ({ purchase: Purchases.one({ id: refId }) }) }),
  );
  if (entry?.childId !== account.child.id) throw new Refusal('not_found');
  if (!canBeExplained(entry.kind))
    throw invalidFields({ targetId: 'Only a purchase or a declined attempt can be explained' });
  const purchase = found(entry.purchase);
  return {
    targetId: found(purchase.entryId),
    revise({ before, after }) {
      account.reviseEntries(purchase.id);
      if (before === after) return;
      account.count('explanationCount', after ? 1 : -1);
      if (purchase.chargedCents > 0) account.count('unexplainedCount', after ? -1 : 1);
    },
  };
};
