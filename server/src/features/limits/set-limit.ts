import { isSameKind, limitCovers, periodAround, type Limit, type LimitChoice } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { Purchases } from '../purchases/purchase.model';

import { spendingTime } from './count-spending';

/** The only time that purchases are added up. From then on each one adds itself. */
async function spentSoFar(
  account: ChildAccount,
  choice: LimitChoice,
): Promise<Pick<Limit, 'spentCents' | 'resetsAt'>> {
  if (choice.period === 'purchase') return { spentCents: 0, resetsAt: null };
  const { from, to } = periodAround(choice.period, spendingTime(account));
  const sums = await account.booking.read(
    Purchases.sums(
      { childId: account.child.id, createdAt: { gte: from, lt: to } },
      ({ category, chargedCents }) => ({ by: { category }, of: { chargedCents } }),
    ),
  );
  const spentCents = sums
    .filter(({ category }) => limitCovers(choice, category))
    .reduce((total, { chargedCents }) => total + chargedCents, 0);
  return { spentCents, resetsAt: to.toISOString() };
}

export async function setLimit(account: ChildAccount, choice: LimitChoice): Promise<void> {
  const { category, period, amountCents } = choice;
  const chosen =
    amountCents === null ? [] : [{ category, period, amountCents, ...(await spentSoFar(account, choice)) }];
  const { limits } = account.child;
  account.change({
    limits: limits.some((limit) => isSameKind(limit, choice))
      ? limits.flatMap((limit) => (isSameKind(limit, choice) ? chosen : limit))
      : [...limits, ...chosen],
  });
}
