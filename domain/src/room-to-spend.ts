import type { SpendingRules } from './authorisation';
import type { Category } from './categories';
import { byPeriod, centsLeftOf, limitAt, limitCovers, type LimitPeriod } from './spending-limits';

export interface Room {
  cents: number;
  /** Of the limit that sets it. Null when it is simply all the money there is. */
  period: LimitPeriod | null;
}

/** The dearest purchase that limits and funds let through in a category, or with null in one that has no limit of its own. */
export function roomToSpend(
  { limits, availableCents }: SpendingRules,
  category: Category | null,
  now: Date,
): Room {
  let room: Room = { cents: Math.max(0, availableCents), period: null };
  // Of two that leave the same, the longer one is what the child has to wait for.
  for (const limit of limits.filter((each) => limitCovers(each, category)).sort(byPeriod)) {
    const cents = centsLeftOf(limitAt(limit, now));
    if (cents <= room.cents) room = { cents, period: limit.period };
  }
  return room;
}
