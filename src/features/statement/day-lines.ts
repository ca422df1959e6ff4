import type { Entry } from '@pataca/domain';
import { startOfDay } from 'date-fns/startOfDay';

/** A list too short to scroll never reports its end, so one with fewer rows asks for more by itself. */
export const ROWS_PER_SCREEN = 15;

/**
 * What stands above the entries. The list holds its first visible line still, so with this as a line,
 * whatever arrives while it is in view pushes the rows down. Further on, what is being read stays put.
 */
export const HEAD_LINE = { id: 'head' };

export type StatementLine = Entry | { id: string; day: number } | typeof HEAD_LINE;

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
