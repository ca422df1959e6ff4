import {
  daysBetween,
  LAST_DAY,
  saoPauloDate,
  scheduleDayOf,
  type Allowance,
  type Child,
  type Schedule,
} from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';

import { promisedPayday } from './paydays';

/** Due dates are São Paulo's, wherever the phone is. */
export function dateName(date: string, now: Date, t: Texts): string {
  const today = saoPauloDate(now);
  const day = t.format.day(date, today);
  return date > today ? `${t.allowances.weekdays[scheduleDayOf('week', date) - 1]}, ${day}` : day;
}

export function allowanceRule(terms: Schedule & Pick<Allowance, 'amountCents'>, t: Texts): string {
  return `${t.format.roundMoney(terms.amountCents)} ${t.allowances.schedule[terms.every](terms.day)}`;
}

/** When the next allowance comes, in the few words that a tile has room for. */
export function allowanceGlance(child: Child, now: Date, t: Texts): string | undefined {
  const { soon, onWeekday, onDate, paused, unpaid } = t.allowances.glance;
  if (child.allowances.length === 0) return undefined;
  if (child.allowances.some(({ unpaidOn }) => unpaidOn)) return unpaid;
  const date = promisedPayday(child, now)?.date;
  if (!date) return paused;
  const today = saoPauloDate(now);
  const days = daysBetween(today, date);
  if (days >= LAST_DAY.week) return onDate(t.format.day(date, today));
  return soon[days] ?? onWeekday(scheduleDayOf('week', date));
}

/** One line on all of a child's allowances, for a guardian. */
export function allowancesGist(child: Child, now: Date, t: Texts): string {
  if (child.allowances.some(({ unpaidOn }) => unpaidOn)) return t.allowances.unpaid;
  const payday = promisedPayday(child, now);
  if (payday) return `${t.format.roundMoney(payday.cents)} · ${dateName(payday.date, now, t)}`;
  return child.allowances.length > 0 ? t.allowances.paused : t.allowances.invitation;
}
