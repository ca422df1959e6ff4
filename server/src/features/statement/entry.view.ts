import { isTransfer, type Entry } from '@pataca/domain';

import { Entries, type EntryRecord } from '../../core/ledger/entry.model';
import { Transfers } from '../../core/ledger/transfer.model';
import type { Order } from '../../platform/database/model';
import type { Query, Where } from '../../platform/database/query';
import { purchaseWithExplanation } from '../purchases/purchase.view';
import { transferView } from '../transfers/transfer.view';

export function entryViews(where: Where<EntryRecord>, order?: Order<EntryRecord>): Query<Entry[]> {
  return Entries.all(where, {
    ...order,
    with: ({ refId }) => ({ transfer: Transfers.one({ id: refId }), bought: purchaseWithExplanation(refId) }),
  }).map((entries) =>
    entries.map((entry) => {
      // Callers choose transfers' ids, so one could equal a purchase's.
      const [transfer, bought] = isTransfer(entry.kind) ? [entry.transfer, null] : [null, entry.bought];
      return {
        id: entry.id,
        childId: entry.childId,
        sequence: entry.sequence,
        revision: entry.revision,
        kind: entry.kind,
        cause: entry.cause,
        refId: entry.refId,
        amountCents: entry.amountCents,
        balanceAfterCents: entry.balanceAfterCents,
        occurredAt: entry.occurredAt.toISOString(),
        transfer: transfer && transferView(transfer),
        purchase: bought?.purchase ?? null,
        justification: bought?.justification ?? null,
      };
    }),
  );
}
