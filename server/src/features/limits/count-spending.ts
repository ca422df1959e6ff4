import { countedSince, limitAt, limitCovers, type Category, type Limit } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';

const later = (one: Date, other: Date | null): Date =>
  other && other.getTime() > one.getTime() ? other : one;

/**
 * The time by which an account's limits go. Once one process has begun a new day for them, another
 * whose clock is a little behind must not spend in the old one, which is no longer counted.
 */
export function spendingTime({ booking, child }: ChildAccount): Date {
  return child.limits.map(countedSince).reduce(later, booking.now);
}

/** Follows a change in what a purchase costs, in each limit whose period the purchase was first made in. */
export function countSpending(
  account: ChildAccount,
  { category, createdAt }: { category: Category; createdAt: Date },
  changeCents: number,
): void {
  const { limits } = account.child;
  if (changeCents === 0 || limits.length === 0) return;

  function counted(stored: Limit): Limit {
    if (!limitCovers(stored, category)) return stored;
    const limit = limitAt(stored, later(createdAt, account.booking.now));
    const since = countedSince(limit);
    if (since === null || createdAt.getTime() < since.getTime()) return limit;
    return { ...limit, spentCents: Math.max(0, limit.spentCents + changeCents) };
  }
  account.change({ limits: limits.map(counted) });
}
