import { periodAround } from '@pataca/domain';

/** One of São Paulo's months, wherever the phone is. */
export interface Month {
  from: Date;
  /** The first instant of the next. */
  to: Date;
  /** It falls in this month in every time zone, so the month is named by it. */
  middle: Date;
}

export function monthAround(instant: Date): Month {
  const { from, to } = periodAround('month', instant);
  return { from, to, middle: new Date((from.getTime() + to.getTime()) / 2) };
}

export const monthBefore = ({ from }: Month): Month => monthAround(new Date(from.getTime() - 1));

/** Newest first. This month is always among them. */
export function monthsBackTo(earliest: Date, now: Date): Month[] {
  const month = monthAround(now);
  return month.from > earliest ? [month, ...monthsBackTo(earliest, monthBefore(month).middle)] : [month];
}
