import type { Entry } from '@pataca/domain';
import { startOfDay } from 'date-fns/startOfDay';

export type StatementLine = Entry | { id: string; day: number };

/** Puts a heading before each day's entries. Days follow the phone's time zone. */
export function withDayHeadings(entries: Entry[]): StatementLine[] {
  const lines: StatementLine[] = [];
  let lastDay = Infinity;
  for (const entry of entries) {
    const day = startOfDay(entry.occurredAt).getTime();
    // Only ever backwards, so that two servers' clocks disagreeing at midnight can't repeat a day.
    if (day < lastDay) lines.push({ id: `day-${day}`, day: (lastDay = day) });
    lines.push(entry);
  }
  return lines;
}
