import { CATEGORIES, passesFilter, type StatementTotals, type TotalsQuery } from '@pataca/domain';

import { Entries } from '../../core/ledger/entry.model';
import type { Query } from '../../platform/database/query';
import { Purchases } from '../purchases/purchase.model';

export function totalsOf({ childId, from, to }: TotalsQuery): Query<StatementTotals> {
  return Entries.sums({ childId, occurredAt: { gte: from, lt: to } }, ({ kind, amountCents, refId }) => ({
    by: { kind, category: Purchases.value('category', { id: refId }) },
    of: { amountCents, reversedCents: Purchases.value('reversedCents', { id: refId }) },
  })).map((sums) => {
    const spentByCategory = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
    const totals = { inCents: 0, outCents: 0, spentByCategory } as StatementTotals;
    for (const { kind, category, amountCents, reversedCents } of sums) {
      if (passesFilter(kind, 'in')) totals.inCents += amountCents;
      if (passesFilter(kind, 'out')) totals.outCents -= amountCents;
      if (kind === 'card_purchase' && category)
        totals.spentByCategory[category] += -amountCents - reversedCents;
    }
    return totals;
  });
}
