import { shopNameOf, type Justification, type Purchase } from '@pataca/domain';

import type { Operand, Query } from '../../platform/database/query';
import { Disputes, type DisputeRecord } from '../disputes/dispute.model';
import { disputeView } from '../disputes/dispute.view';
import { justificationOf } from '../explanations/justification.view';

import { Purchases, type PurchaseRecord } from './purchase.model';

function purchaseView(purchase: PurchaseRecord & { dispute: DisputeRecord | null }): Purchase {
  return {
    id: purchase.id,
    merchantName: purchase.merchantName,
    shopName: shopNameOf(purchase),
    mcc: purchase.mcc,
    category: purchase.category,
    channel: purchase.channel,
    country: purchase.country,
    amountCents: purchase.amountCents,
    originalAmount: purchase.originalAmount,
    originalCurrency: purchase.originalCurrency,
    status: purchase.status,
    declineReason: purchase.declineReason,
    obstacles: purchase.obstacles,
    authorisedCents: purchase.authorisedCents,
    reversedCents: purchase.reversedCents,
    clearedCents: purchase.clearedCents,
    creditedCents: purchase.creditedCents,
    chargedCents: purchase.chargedCents,
    cardId: purchase.cardId,
    cardLast4: purchase.cardLast4,
    cardState: purchase.cardState,
    cardLost: purchase.cardState === 'cancelled',
    entryId: purchase.entryId,
    reference: purchase.issuerEventId,
    dispute: purchase.dispute && disputeView(purchase.dispute, purchase.chargedCents),
  };
}

/** What every entry of a purchase shows. */
export function purchaseWithExplanation(
  id: Operand<string>,
): Query<{ purchase: Purchase; justification: Justification | null } | null> {
  return Purchases.one(
    { id },
    {
      with: (purchase) => ({
        dispute: Disputes.one({ purchaseId: purchase.id }),
        justification: justificationOf('entry', purchase.entryId),
      }),
    },
  ).map((row) => row && { purchase: purchaseView(row), justification: row.justification });
}
