import { expect, test } from 'vitest';

import { allowanceGlance } from '@/features/allowances/describe-allowance';
import { promisedPayday, shortfallOf } from '@/features/allowances/paydays';
import { CATALOGUES } from '@/i18n/use-texts';

import { instantOf } from '../support/saver';

const MONDAYS = { guardianId: 'ana', amountCents: 2000, every: 'week', day: 1, nextDueOn: '2027-02-01' };
const childWith = (...changes) => ({
  goals: [],
  allowances: changes.map((change) => ({ ...MONDAYS, ...change })),
});
const UNPAID = { unpaidOn: '2027-01-25', unpaidCents: 1500 };

test.each([
  ['its next date', [{}], { date: '2027-02-01', cents: 2000 }],
  [
    'all that comes on the soonest date',
    [{}, {}, { day: 2, nextDueOn: '2027-02-02' }],
    { date: '2027-02-01', cents: 4000 },
  ],
  ['the date after a skipped one', [{ skipOn: '2027-02-01' }], { date: '2027-02-08', cents: 2000 }],
  [
    'no date that has gone by while the phone was offline',
    [{ nextDueOn: '2027-01-11' }],
    { date: '2027-02-01', cents: 2000 },
  ],
  ['nothing while it is paused', [{ paused: true }], null],
  ['nothing while it is unpaid', [UNPAID], null],
])('a child is promised %s', (_name, allowances, payday) => {
  expect(promisedPayday(childWith(...allowances), instantOf('2027-01-29'))).toEqual(payday);
});

test.each([
  ['Mesada na segunda', [{}], '2027-01-26'],
  ['Mesada no sábado', [{ day: 6, nextDueOn: '2027-01-30' }], '2027-01-26'],
  ['Mesada amanhã', [{}], '2027-01-31 23:59'],
  ['Mesada hoje', [{}], '2027-02-01 05:59'],
  ['Mesada em 8 de fevereiro', [{ nextDueOn: '2027-02-08' }], '2027-02-01'],
  ['Mesada em 1º de fevereiro', [{}], '2027-01-25'],
  ['Mesada pausada', [{ paused: true }], '2027-01-26'],
  ['Mesada atrasada', [{}, UNPAID], '2027-01-26'],
  [undefined, [], '2027-01-26'],
])("a child's tile says %s", (words, allowances, time) => {
  expect(allowanceGlance(childWith(...allowances), instantOf(time), CATALOGUES.pt)).toBe(words);
});

test('a guardian is warned from two days before, of all that they alone owe by then', () => {
  const goal = {
    bonusGuardianId: 'ana',
    bonusPercent: 10,
    bonusDueOn: '2027-02-01',
    savedCents: 3000,
    targetCents: 9000,
  };
  const children = [
    { ...childWith({}, { guardianId: 'rui' }), goals: [goal] },
    childWith({}, { paused: true }, { skipOn: '2027-02-01' }),
  ];
  const shortfall = (balanceCents, time, all = children) =>
    shortfallOf({ id: 'ana', balanceCents }, all, instantOf(time));

  expect([shortfall(0, '2027-01-29 23:59'), shortfall(4300, '2027-01-30')]).toEqual([null, null]);
  expect(shortfall(4299, '2027-01-30 00:00')).toMatchObject({
    missingCents: 1,
    payment: { child: children[1] },
  });
  expect(shortfall(1000, '2027-01-26', [childWith(UNPAID)])).toMatchObject({
    missingCents: 500,
    payment: { missed: true },
  });
});
