import {
  CATEGORIES,
  type Category,
  type Entry,
  type StatementTotals,
  type TotalsQuery,
} from '@pataca/domain';

import { Entries } from '../../core/ledger/entry.model';
import { Transfers } from '../../core/ledger/transfer.model';
import { together, type Query } from '../../platform/database/query';
import { GoalMoves } from '../goals/goal.model';
import { Purchases } from '../purchases/purchase.model';

function balanceBefore(childId: string, instant: Date): Query<number> {
  return Entries.one(
    { childId, occurredAt: { lt: instant } },
    {
      orderBy: 'occurredAt',
      descending: true,
      // One booking's entries share their time.
      with: ({ occurredAt }) => ({ latest: Entries.all({ childId, occurredAt }) }),
    },
  ).map(
    (entry) => entry?.latest.sort((one, other) => other.sequence - one.sequence)[0]?.balanceAfterCents ?? 0,
  );
}

function sumOf(rows: { amountCents: number }[]): number {
  return rows.reduce((total, { amountCents }) => total + amountCents, 0);
}

function byCategory(rows: { category: Category | null; amountCents: number }[]): Record<Category, number> {
  const totals = CATEGORIES.map((category) => [
    category,
    Math.abs(sumOf(rows.filter((row) => row.category === category))),
  ]);
  return Object.fromEntries(totals) as Record<Category, number>;
}

export function totalsOf({ childId, from, to }: TotalsQuery): Query<StatementTotals> {
  const period = { gte: from, lt: to };
  return together({
    openingCents: balanceBefore(childId, from),
    moved: Entries.sums({ childId, occurredAt: period }, ({ kind, refId, amountCents }) => ({
      by: {
        kind,
        origin: Transfers.value('origin', { id: refId }),
        category: Purchases.value('category', { id: refId }),
      },
      of: { amountCents },
    })),
    charged: Purchases.sums({ childId, createdAt: period }, ({ category, chargedCents }) => ({
      by: { category },
      of: { amountCents: chargedCents },
    })),
    saved: GoalMoves.sums({ childId, createdAt: period }, ({ amountCents }) => ({
      by: {},
      of: { amountCents },
    })),
  }).map(({ openingCents, moved, charged, saved }) => {
    const ofKind = (kind: Entry['kind']): typeof moved => moved.filter((row) => row.kind === kind);
    const centsOf = (kind: Entry['kind']): number => Math.abs(sumOf(ofKind(kind)));
    const earnedCents = sumOf(ofKind('transfer_in').filter(({ origin }) => origin === 'task'));
    return {
      inCents: centsOf('transfer_in') + centsOf('reversal'),
      outCents: centsOf('card_purchase') + centsOf('transfer_out'),
      openingCents,
      gotCents: centsOf('transfer_in') - earnedCents,
      earnedCents,
      refundedCents: centsOf('reversal'),
      spentCents: centsOf('card_purchase'),
      takenBackCents: centsOf('transfer_out'),
      closingCents: openingCents + sumOf(moved),
      savedCents: sumOf(saved),
      paidByCategory: byCategory(ofKind('card_purchase')),
      spentByCategory: byCategory(charged),
    };
  });
}
