import type { Category } from './categories';
import { periodAround } from './periods';

/** From the shortest to the longest. */
export const LIMIT_PERIODS = ['purchase', 'day', 'week', 'month'] as const;
export type LimitPeriod = (typeof LIMIT_PERIODS)[number];

/** A child has at most one limit of each kind. */
export interface LimitKind {
  /** Null for all spending. */
  category: Category | null;
  period: LimitPeriod;
}

export interface Limit extends LimitKind {
  amountCents: number;
  /** What the purchases first made in the period cost now. A limit on one purchase counts nothing. */
  spentCents: number;
  /** When the period that `spentCents` is about ends. Null for a limit on one purchase. */
  resetsAt: string | null;
}

export function isSameKind(one: LimitKind, other: LimitKind): boolean {
  return one.category === other.category && one.period === other.period;
}

export function byPeriod(one: LimitKind, other: LimitKind): number {
  return LIMIT_PERIODS.indexOf(one.period) - LIMIT_PERIODS.indexOf(other.period);
}

/** A limit starts afresh by the clock alone, with nothing stored or sent. */
export function limitAt(limit: Limit, now: Date): Limit {
  const { period, resetsAt } = limit;
  if (period === 'purchase' || (resetsAt !== null && now.getTime() < Date.parse(resetsAt))) return limit;
  return { ...limit, spentCents: 0, resetsAt: periodAround(period, now).to.toISOString() };
}

/** When the period that the limit is counting began. */
export function countedSince({ period, resetsAt }: Limit): Date | null {
  if (period === 'purchase' || resetsAt === null) return null;
  return periodAround(period, new Date(Date.parse(resetsAt) - 1)).from;
}

/** A pass or a clearing can take spending past the limit. */
export function centsLeftOf({ amountCents, spentCents }: Limit): number {
  return Math.max(0, amountCents - spentCents);
}

export function limitCovers(limit: LimitKind, category: Category | null): boolean {
  return limit.category === null || limit.category === category;
}

/** The limits that a purchase would go past, as they now stand. */
export function limitsPassedBy(
  limits: readonly Limit[],
  { category, amountCents }: { category: Category; amountCents: number },
  now: Date,
): Limit[] {
  return limits
    .map((limit) => limitAt(limit, now))
    .filter((limit) => limitCovers(limit, category) && amountCents > centsLeftOf(limit));
}
