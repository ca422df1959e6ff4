import { dueDatesFrom, percentOf, roomInGoal, type Allowance, type Goal } from '@pataca/domain';

import { comingDate } from '@/features/allowances/paydays';

export const MOST_COUNTED = 99;

export interface Outlook {
  /** Null when it is more than `MOST_COUNTED`. */
  count: number | null;
  /** The different amounts that go in by themselves. With none, the count supposes that the child saves all they can. */
  automaticCents: number[];
}

/** How many more payments fill the goal. An allowance that is paused or behind promises nothing. */
export function allowancesToGo(goal: Goal, allowances: Allowance[], now: Date): Outlook | null {
  const setAside = ({ amountCents, savePercent, goalId }: Allowance): number =>
    goalId ? percentOf(amountCents, savePercent) : 0;
  const running = allowances.filter(({ paused, unpaidOn }) => !paused && !unpaidOn);
  const feeding = running.filter((allowance) => allowance.goalId === goal.id && setAside(allowance) > 0);
  const automatic = feeding.length > 0;

  const payments = (automatic ? feeding : running)
    .flatMap((allowance) => {
      const cents = automatic ? setAside(allowance) : allowance.amountCents - setAside(allowance);
      return dueDatesFrom(allowance, comingDate(allowance, now), MOST_COUNTED + 1)
        .filter((date) => cents > 0 && date !== allowance.skipOn)
        .map((date) => ({ date, cents }));
    })
    .sort((one, other) => one.date.localeCompare(other.date))
    .slice(0, MOST_COUNTED);
  let lackingCents = roomInGoal(goal);
  if (lackingCents === 0 || payments.length === 0) return null;

  const last = payments.findIndex(({ cents }) => (lackingCents -= cents) <= 0);
  return { count: last < 0 ? null : last + 1, automaticCents: [...new Set(feeding.map(setAside))] };
}
