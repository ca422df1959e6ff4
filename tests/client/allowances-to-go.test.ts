import { expect, test } from 'vitest';

import { allowancesToGo } from '@/features/goals/allowances-to-go';

const now = new Date('2027-01-01T12:00:00-03:00');
const goal = { id: 'bicycle', targetCents: 30_000, savedCents: 18_000 };
const weekly = {
  amountCents: 2000,
  every: 'week',
  day: 1,
  nextDueOn: '2027-01-04',
  goalId: 'bicycle',
  savePercent: 50,
};
const monthly = { ...weekly, amountCents: 20_000, every: 'month', day: 15, nextDueOn: '2027-01-15' };

test.each([
  ['half of each goes in', [weekly], { count: 12, automaticCents: [1000] }],
  [
    'the last one is needed only in part',
    [{ ...weekly, savePercent: 55 }],
    { count: 11, automaticCents: [1100] },
  ],
  [
    'nothing goes in by itself',
    [{ ...weekly, goalId: null, savePercent: 0 }],
    { count: 6, automaticCents: [] },
  ],
  [
    'a part goes to another goal',
    [{ ...weekly, goalId: 'bear', savePercent: 75 }],
    { count: 24, automaticCents: [] },
  ],
  ['all of it goes to another goal', [{ ...weekly, goalId: 'bear', savePercent: 100 }], null],
  ['two take turns by their dates', [weekly, monthly], { count: 3, automaticCents: [1000, 10_000] }],
  [
    'the larger one skips a date',
    [weekly, { ...monthly, skipOn: '2027-01-15' }],
    { count: 8, automaticCents: [1000, 10_000] },
  ],
  ['it is paused', [{ ...weekly, paused: true }], null],
  ['it is behind', [{ ...weekly, unpaidOn: '2026-12-28' }], null],
  ['it would take too many to count', [{ ...weekly, savePercent: 1 }], { count: null, automaticCents: [20] }],
])('allowances to go for R$120, when %s', (_case, allowances, outlook) => {
  expect(allowancesToGo(goal, allowances, now)).toEqual(outlook);
});
