// São Paulo keeps UTC-3 all year, and a phone's JavaScript engine has no time zone tables.
const SAO_PAULO_OFFSET_MS = -3 * 60 * 60 * 1000;

/** Its UTC fields read as a clock in São Paulo does. */
function wallClock(instant: Date): Date {
  return new Date(instant.getTime() + SAO_PAULO_OFFSET_MS);
}

/** The calendar date in São Paulo at an instant, as `YYYY-MM-DD`. */
export function saoPauloDate(instant: Date): string {
  return wallClock(instant).toISOString().slice(0, 10);
}

export function saoPauloMidnight(date: string): Date {
  return new Date(Date.parse(date) - SAO_PAULO_OFFSET_MS);
}

const DAY_MS = 24 * 60 * 60 * 1000;

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}

export type Period = 'day' | 'week' | 'month';

/** São Paulo's day, week from Monday, or month around an instant. `to` is the first instant of the next. */
export function periodAround(period: Period, instant: Date): { from: Date; to: Date } {
  const clock = wallClock(instant);
  const [month, day] = [clock.getUTCMonth(), clock.getUTCDate()];
  const midnight = (inMonth: number, onDay: number): Date =>
    new Date(Date.UTC(clock.getUTCFullYear(), inMonth, onDay) - SAO_PAULO_OFFSET_MS);

  if (period === 'month') return { from: midnight(month, 1), to: midnight(month + 1, 1) };
  if (period === 'day') return { from: midnight(month, day), to: midnight(month, day + 1) };
  const monday = day - ((clock.getUTCDay() + 6) % 7);
  return { from: midnight(month, monday), to: midnight(month, monday + 7) };
}
