import {
  daysAfter,
  dueDateAfter,
  dueDatesFrom,
  isDueDate,
  lastPayableDate,
  taskPeriodEnd,
} from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [31, '2027-01-31 2027-02-28 2027-03-31 2027-04-30 2027-05-31'],
  [31, '2027-12-31 2028-01-31 2028-02-29 2028-03-31 2028-04-30'],
  [29, '2099-12-29 2100-01-29 2100-02-28 2100-03-29 2100-04-29'],
])('day %i uses the last of a short month, and then returns: %s', (day, dates) => {
  expect(dueDatesFrom({ every: 'month', day }, dates.slice(0, 10), 5).join(' ')).toBe(dates);
});

test('the next date is the first that a walk through the calendar finds', () => {
  const schedules = fc.oneof(
    fc.record({ every: fc.constant('week'), day: fc.integer({ min: 1, max: 7 }) }),
    fc.record({ every: fc.constant('month'), day: fc.integer({ min: 1, max: 31 }) }),
  );
  fc.assert(
    fc.property(schedules, fc.nat(3000), (schedule, days) => {
      const start = daysAfter('2027-01-01', days);
      const matches = (date) =>
        schedule.every === 'week'
          ? new Date(date).getUTCDay() === schedule.day % 7
          : Number(date.slice(8)) === schedule.day ||
            (daysAfter(date, 1).endsWith('-01') && Number(date.slice(8)) < schedule.day);
      let walked = daysAfter(start, 1);
      while (!matches(walked)) walked = daysAfter(walked, 1);
      expect([dueDateAfter(schedule, start), isDueDate(schedule, start)]).toEqual([walked, matches(start)]);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});

test('a date is payable from 06:00 in São Paulo', () => {
  expect(lastPayableDate(new Date('2027-01-04T08:59:59.999Z'))).toBe('2027-01-03');
  expect(lastPayableDate(new Date('2027-01-04T09:00:00Z'))).toBe('2027-01-04');
});

test("a task's week ends on Sunday", () => {
  expect(['2027-01-03', '2027-01-04'].map((date) => taskPeriodEnd('week', date))).toEqual([
    '2027-01-03',
    '2027-01-10',
  ]);
});
