import { daysAfter, saoPauloDate } from '@pataca/domain';

import { monthsBackTo, type Month } from '@/features/month/months';
import type { Texts } from '@/i18n/use-texts';

/** From its first day to its last. */
interface ExportPeriod {
  label: string;
  from: string;
  to: string;
}

const yearOf = ({ middle }: Month): string => String(middle.getFullYear());

function spanning(label: string, months: Month[]): ExportPeriod[] {
  const [newest, oldest] = [months[0], months.at(-1)];
  if (!newest || !oldest) return [];
  return [{ label, from: saoPauloDate(oldest.from), to: daysAfter(saoPauloDate(newest.to), -1) }];
}

/** The latest months, this one first, and each year of the account's life. */
export function exportPeriods(opened: Date, now: Date, { documents, format }: Texts): ExportPeriod[] {
  const months = monthsBackTo(opened, now);
  const inYear = (year: string): Month[] => months.filter((month) => yearOf(month) === year);
  return [
    ...months.slice(0, 2).map((month) => spanning(format.monthOfYear(month.middle), [month])),
    ...[3, 12].map((count) => spanning(documents.lastMonths(count), months.slice(0, count))),
    ...[...new Set(months.map(yearOf))].map((year) => spanning(year, inYear(year))),
  ].flat();
}
