import { daysAfter, saoPauloDate } from './periods';

export const FREQUENCIES = ['week', 'month'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Schedule {
  every: Frequency;
  /** 1 for Monday to 7, or a day of the month. */
  day: number;
}

export const LAST_DAY: Record<Frequency, number> = { week: 7, month: 31 };

const PAID_FROM_MS = 6 * 60 * 60 * 1000;

/** The newest date whose payments are due. It becomes today at 06:00. */
export function lastPayableDate(now: Date): string {
  return saoPauloDate(new Date(now.getTime() - PAID_FROM_MS));
}

/** The `day` of a schedule that falls on that date. */
export function scheduleDayOf(every: Frequency, date: string): number {
  return every === 'week' ? new Date(date).getUTCDay() || 7 : new Date(date).getUTCDate();
}

/** The schedule's first date after that one. A month that is too short for the day uses its last. */
export function dueDateAfter({ every, day }: Schedule, date: string): string {
  if (every === 'week') return daysAfter(date, (day - scheduleDayOf('week', date) + 7) % 7 || 7);
  const start = new Date(date);
  function monthsLater(months: number): string {
    const end = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
    end.setUTCDate(Math.min(day, end.getUTCDate()));
    return end.toISOString().slice(0, 10);
  }
  return monthsLater(0) > date ? monthsLater(0) : monthsLater(1);
}

export function isDueDate(schedule: Schedule, date: string): boolean {
  return dueDateAfter(schedule, daysAfter(date, -1)) === date;
}

/** When a schedule that is chosen now is next due. One that `running` already follows keeps its date. */
export function nextDueDate(chosen: Schedule, now: Date, running?: Schedule & { nextDueOn: string }): string {
  return running?.every === chosen.every && running.day === chosen.day
    ? running.nextDueOn
    : dueDateAfter(chosen, saoPauloDate(now));
}

/** That many dates, beginning with `first`. */
export function dueDatesFrom(schedule: Schedule, first: string, count: number): string[] {
  const dates: string[] = [];
  for (let date = first; dates.length < count; date = dueDateAfter(schedule, date)) dates.push(date);
  return dates;
}
