import type { Entry } from '@pataca/domain';

import { Entries, type EntryRecord } from '../../core/ledger/entry.model';
import { Transfers } from '../../core/ledger/transfer.model';
import type { Order } from '../../platform/database/model';
import type { Query, Where } from '../../platform/database/query';
import { justificationOf } from '../explanations/justification.view';
import { Purchases } from '../purchases/purchase.model';
import { purchaseView } from '../purchases/purchase.view';
import { transferView } from '../transfers/transfer.view';

export function entryViews(where: Where<EntryRecord>, order?: Order<EntryRecord>): Query<Entry[]> {
  return Entries.all(where, {
    ...order,
    with: ({ id, refId }) => ({
      transfer: Transfers.one({ id: refId }),
      purchase: Purchases.one({ id: refId }),
      justification: justificationOf('entry', id),
    }),
  }).map((entries) =>
    entries.map((entry) => {
      // Callers choose transfers' ids, so one could equal a purchase's.
      const isTransfer = entry.kind === 'transfer_in' || entry.kind === 'transfer_out';
      return {
        id: entry.id,
        childId: entry.childId,
        sequence: entry.sequence,
        revision: entry.revision,
        kind: entry.kind,
        refId: entry.refId,
        amountCents: entry.amountCents,
        balanceAfterCents: entry.balanceAfterCents,
        occurredAt: entry.occurredAt.toISOString(),
        transfer: isTransfer && entry.transfer ? transferView(entry.transfer) : null,
        purchase: !isTransfer && entry.purchase ? purchaseView(entry.purchase) : null,
        justification: entry.justification,
      };
    }),
  );
}
