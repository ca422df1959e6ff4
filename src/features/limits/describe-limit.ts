import {
  byPeriod,
  centsLeftOf,
  type Category,
  type Child,
  type Limit,
  type LimitKind,
  type Room,
} from '@pataca/domain';

import { CATEGORY_PICTURES } from '@/constants/category-pictures';
import type { Ink } from '@/constants/tokens';
import { dotted } from '@/i18n/dotted';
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

export function limitLine(limit: Limit, t: Texts): string {
  return dotted([limitRule(limit, t), limitStanding(limit, t)]);
}

/** For the child: what is left, or all that has to happen before there is more. */
export function roomSentence(
  { cents, period }: Room,
  category: Category | null,
  child: Child,
  t: Texts,
): string {
  const words = t.limits.forChild;
  const place = category && t.pictures.names[CATEGORY_PICTURES[category]];
  if (cents > 0) return words.left[period ?? 'day'](t.format.roundMoney(cents), place);
  if (!period || period === 'purchase') return words.noMoney(place);
  return words[child.availableCents > 0 ? 'again' : 'againWithMoney'](words.when[period], place);
}

export function limitInk(limit: Limit): Ink {
  if (centsLeftOf(limit) === 0) return 'danger';
  return limit.spentCents >= limit.amountCents * NEARLY_SPENT ? 'waiting' : 'accent';
}
