import { CATEGORIES, passesFilter, type StatementTotals, type TotalsQuery } from '@pataca/domain';

import { Entries } from '../../core/ledger/entry.model';
import { together, type Query } from '../../platform/database/query';
import { Purchases } from '../purchases/purchase.model';

/** In and out go by when money moved. A category holds what the purchases first made in the period cost now. */
export function totalsOf({ childId, from, to }: TotalsQuery): Query<StatementTotals> {
  const period = { gte: from, lt: to };
  return together({
    moved: Entries.sums({ childId, occurredAt: period }, ({ kind, amountCents }) => ({
      by: { kind },
      of: { amountCents },
    })),
    spent: Purchases.sums({ childId, createdAt: period }, ({ category, chargedCents }) => ({
      by: { category },
      of: { chargedCents },
    })),
  }).map(({ moved, spent }) => {
    const spentByCategory = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
    const totals = { inCents: 0, outCents: 0, spentByCategory } as StatementTotals;
    for (const { kind, amountCents } of moved) {
      if (passesFilter(kind, 'in')) totals.inCents += amountCents;
      if (passesFilter(kind, 'out')) totals.outCents -= amountCents;
    }
    for (const { category, chargedCents } of spent) totals.spentByCategory[category] = chargedCents;
    return totals;
  });
}
