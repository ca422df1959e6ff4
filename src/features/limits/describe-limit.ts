import { byPeriod, centsLeftOf, type Category, type Child, type Limit, type LimitKind } from '@pataca/domain';

import type { Ink } from '@/constants/tokens';
import type { Texts } from '@/i18n/use-texts';

const NEARLY_SPENT = 0.8;

/** A category's own limits, or with null those on all spending, shortest period first. */
export function limitsOn({ limits }: Child, category: Category | null): Limit[] {
  return limits.filter((limit) => limit.category === category).sort(byPeriod);
}

export function limitedName(category: Category | null, t: Texts): string {
  return category ? t.restrictions.categories[category].name : t.limits.allSpending;
}

export function limitName({ category, period }: LimitKind, t: Texts): string {
  return `${limitedName(category, t)}, ${t.limits.per[period]}`;
}

export function limitRule({ amountCents, period }: LimitKind & { amountCents: number }, t: Texts): string {
  return t.limits.upTo(t.format.roundMoney(amountCents), t.limits.per[period]);
}

/** How much of it is left. A limit on one purchase never runs down, so it has no such line. */
export function limitStanding(limit: Limit, { limits: words, format }: Texts): string | undefined {
  const overCents = limit.spentCents - limit.amountCents;
  if (limit.period === 'purchase') return undefined;
  if (overCents === 0) return words.usedUp;
  return overCents > 0 ? words.over(format.roundMoney(overCents)) : words.left(format.roundMoney(-overCents));
}

export function limitInk(limit: Limit): Ink {
  if (centsLeftOf(limit) === 0) return 'danger';
  return limit.spentCents >= limit.amountCents * NEARLY_SPENT ? 'waiting' : 'accent';
}
