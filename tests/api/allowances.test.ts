import { expect, test } from 'vitest';

import { newId, tally, times } from '../support/api';
import { instantOf, newSaver } from '../support/saver';
import { addGuardian, idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('an allowance is first due after today, and is paid once from 06:00 under its own name', async () => {
  const { guardian, child, addAllowance, goTo, payments } = await newSaver(server, {
    on: '2027-01-01 03:00',
  });
  const allowance = await addAllowance({ day: 5, note: ' Mesada ' });
  const guardianId = await idOf(guardian);
  expect(allowance.child.allowances).toMatchObject([
    {
      id: allowance.id,
      childId: child.id,
      guardianId,
      amountCents: 2000,
      every: 'week',
      day: 5,
      note: 'Mesada',
      goalId: null,
      savePercent: 0,
      nextDueOn: '2027-01-08',
      unpaidOn: null,
    },
  ]);

  await goTo('2027-01-08 05:59');
  expect(await payments()).toEqual([]);
  await goTo('2027-01-08 06:00');
  await goTo('2027-01-08 23:00');
  expect(await payments()).toEqual(['allowance 2000']);
  expect((await child.entries())[0]).toMatchObject({
    kind: 'transfer_in',
    transfer: { note: 'Mesada', guardianId },
  });
  expect([await guardian.balance(), (await allowance.state()).nextDueOn]).toEqual([93_000, '2027-01-15']);
});

test.each([
  ['2027-01-01', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['2028-01-01', ['2028-01-31', '2028-02-29', '2028-03-31']],
])('from %s, day 31 is paid in February and returns to the 31st', async (on, dates) => {
  const { addAllowance, goTo, payments } = await newSaver(server, { on });
  const allowance = await addAllowance({ every: 'month', day: 31 });
  for (const [index, date] of dates.entries()) {
    expect((await allowance.state()).nextDueOn).toBe(date);
    await goTo(date);
    expect(await payments()).toHaveLength(index + 1);
  }
});

test('an edit first pays what is due at the old amount, and only a new day moves the next date', async () => {
  const { addAllowance, payments } = await newSaver(server);
  const allowance = await addAllowance({ note: 'Mesada' });
  server.clock.set(instantOf('2027-01-11 06:00'));
  const after = async (edits) => (await allowance.edit(edits)).child.allowances[0];

  expect(await after({ amountCents: 500 })).toMatchObject({ nextDueOn: '2027-01-18', note: 'Mesada' });
  expect(await payments()).toEqual(['allowance 2000', 'allowance 2000']);
  server.clock.set(instantOf('2027-01-18 05:00'));
  expect(await after({ every: 'week', day: 1, note: null })).toMatchObject({
    nextDueOn: '2027-01-18',
    note: null,
  });
  expect(await after({ day: 3 })).toMatchObject({ nextDueOn: '2027-01-20' });
  expect(await after({ every: 'month' })).toMatchObject({ nextDueOn: '2027-02-03' });
});

test('dates that pass while it is paused are never paid, even if no server looked meanwhile', async () => {
  const { addAllowance, goTo, payments } = await newSaver(server);
  const allowance = await addAllowance();
  await allowance.edit({ paused: true });
  await goTo('2027-01-04');
  server.clock.set(instantOf('2027-01-18 06:01'));
  expect((await allowance.edit({ paused: false })).child.allowances).toMatchObject([
    { nextDueOn: '2027-01-25' },
  ]);
  expect(await payments()).toEqual([]);
  await goTo('2027-01-25');
  expect(await payments()).toHaveLength(1);
});

test('a skip leaves out one date, can be undone, and goes with a schedule that no longer has it', async () => {
  const { addAllowance, goTo, payments } = await newSaver(server);
  const allowance = await addAllowance();
  await allowance.edit({ skipOn: '2027-01-04' });
  await allowance.edit({ skipOn: null });
  await goTo('2027-01-04');
  await allowance.edit({ skipOn: '2027-01-18' });
  await goTo('2027-01-25');
  expect(await payments()).toHaveLength(3);
  expect((await allowance.edit({ skipOn: '2027-01-18' })).child.allowances).toMatchObject([{ skipOn: null }]);

  await allowance.edit({ skipOn: '2027-02-01' });
  expect((await allowance.edit({ day: 2 })).child.allowances).toMatchObject([{ skipOn: null }]);
});

test('ending pays what was due and nothing after, and can be repeated', async () => {
  const { addAllowance, goTo, payments } = await newSaver(server);
  const allowance = await addAllowance();
  server.clock.set(instantOf('2027-01-04'));
  expect([(await allowance.end()).child.allowances, (await allowance.end()).child.allowances]).toEqual([
    [],
    [],
  ]);
  expect((await allowance.edit({ paused: false })).outcome).toBe('not_found');
  expect((await addAllowance({ id: allowance.id })).child.allowances).toEqual([]);
  await goTo('2027-01-25');
  expect(await payments()).toHaveLength(1);
});

test('its part goes to the goal, rounded down and as far as there is room and money', async () => {
  const { addAllowance, addGoal, goTo, movesOf, clear } = await newSaver(server);
  const goal = await addGoal({ targetCents: 1000 });
  const allowance = await addAllowance({ amountCents: 999, goalId: goal.id, savePercent: 50 });
  await clear(5900);
  await goTo('2027-01-25');
  expect(await movesOf(goal)).toEqual(['allowance 99', 'allowance 499', 'allowance 402']);
  await goal.end();
  expect(await allowance.state()).toMatchObject({ goalId: null, savePercent: 0 });
});

test('bad terms are refused by name, and change nothing', async () => {
  const strangersGoal = await (await newSaver(server)).addGoal();
  const { child, addAllowance } = await newSaver(server);
  const allowance = await addAllowance({ every: 'month', day: 31 });
  const before = await child.state();
  const faults = async (reply) => Object.keys((await reply).error.fields);

  expect(await faults(addAllowance({ day: 8 }))).toEqual(['day']);
  expect(await faults(addAllowance({ savePercent: 10 }))).toEqual(['goalId']);
  expect(await faults(addAllowance({ amountCents: 1_000_001 }))).toEqual(['amountCents']);
  expect(await faults(allowance.edit({ every: 'week' }))).toEqual(['day']);
  for (const skipOn of ['2027-01-30', '2026-12-31', '0000-01-01', '9999-12-30'])
    expect(await faults(allowance.edit({ amountCents: 1, skipOn }))).toEqual(['skipOn']);
  expect((await allowance.edit({ goalId: strangersGoal.id })).outcome).toBe('not_found');
  expect((await addAllowance({ id: allowance.id })).outcome).toBe('id_reused');
  expect(await child.state()).toEqual(before);
});

test.each([
  ['addAllowance', 5],
  ['addGoal', 10],
  ['addTask', 20],
])('%s stops at %i, counts a repeat once, and has room again after one ends', async (name, most) => {
  const add = (await newSaver(server))[name];
  const id = newId();
  const [first] = await times(2, () => add({ id }));
  expect(tally(await times(most, () => add()))).toEqual({ ok: most - 1, too_many: 1 });
  await first.end();
  expect((await add()).outcome).toBe('ok');
});

test('each guardian pays their own allowance and alone changes it, and the holder too can end it', async () => {
  const { guardian, child, addAllowance, goTo } = await newSaver(server);
  const second = await addGuardian(server, child);
  const [holders, seconds] = [await addAllowance(), await addAllowance({ amountCents: 700 }, second)];
  await goTo('2027-01-04');
  expect([await guardian.balance(), await second.balance()]).toEqual([93_000, 2300]);

  const tries = [
    holders.edit({ paused: true }, second),
    holders.end(second),
    seconds.edit({ paused: true }, guardian),
  ];
  expect(tally(await Promise.all(tries))).toEqual({ forbidden: 3 });
  expect((await seconds.end(guardian)).child.allowances).toMatchObject([{ id: holders.id }]);
});
