import type { Entry, Purchase } from '@pataca/domain';

import type { PurchaseRecord } from '../../core/ledger/ledger.repository';
import { justificationView } from '../justifications/justification.view';
import { transferView } from '../transfers/transfer.view';

import type { FullEntry } from './statement.repository';

function purchaseView({ issuerEventId, childId, cardId, ...purchase }: PurchaseRecord): Purchase {
  return purchase;
}

export function entryView({ occurredAt, transfer, purchase, justification, ...entry }: FullEntry): Entry {
  return {
    ...entry,
    occurredAt: occurredAt.toISOString(),
    transfer: transfer && transferView(transfer),
    purchase: purchase && purchaseView(purchase),
    justification: justification && justificationView(justification),
  };
}
