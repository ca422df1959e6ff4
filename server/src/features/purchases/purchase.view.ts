import type { Purchase } from '@pataca/domain';

import type { PurchaseRecord } from './purchase.model';

export function purchaseView(purchase: PurchaseRecord): Purchase {
  return {
    id: purchase.id,
    merchantName: purchase.merchantName,
    mcc: purchase.mcc,
    category: purchase.category,
    channel: purchase.channel,
    country: purchase.country,
    amountCents: purchase.amountCents,
    originalAmount: purchase.originalAmount,
    originalCurrency: purchase.originalCurrency,
    status: purchase.status,
    declineReason: purchase.declineReason,
    reversedCents: purchase.reversedCents,
  };
}
