import { secureAfterRestore } from '@pataca/server/features/restore/secure-after-restore';
import { expect, test } from 'vitest';

import { newId, signIn, tally, times } from '../support/api';
import { newSaver } from '../support/saver';
import { addGuardian } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('saving writes no entry, and neither the card nor taking back can use what is saved', async () => {
  const { child, addGoal, move } = await newSaver(server);
  const goal = await addGoal({ picture: 'bicycle' });
  const id = newId();
  await move(goal, 3000, id);
  expect((await move(goal, 3000, id)).child).toMatchObject({
    balanceCents: 5000,
    savedCents: 3000,
    availableCents: 2000,
    goals: [
      {
        id: goal.id,
        childId: child.id,
        name: 'Bicicleta',
        targetCents: 30_000,
        picture: 'bicycle',
        savedCents: 3000,
        photoPath: null,
        bonusPercent: 0,
        bonusGuardianId: null,
      },
    ],
  });
  expect(await child.entries()).toHaveLength(1);
  expect((await child.buy(2001)).declineReason).toBe('funds');
  expect((await child.receive(2001, { direction: 'to_guardian' })).outcome).toBe('insufficient_balance');
  await move(goal, -1);
  expect((await child.buy(2001)).status).toBe('approved');
});

test('a move past what is available, held or wanted is refused, and changes nothing', async () => {
  const { child, addGoal, move } = await newSaver(server);
  const [large, small] = [await addGoal(), await addGoal({ targetCents: 1000 })];
  const id = newId();
  const { child: before } = await move(small, 600, id);
  const replies = [
    await move(large, 4401),
    await move(small, -601),
    await move(small, 401),
    await move(small, 0),
    await small.edit({ targetCents: 599 }),
    await move(large, 600, id),
  ];
  expect(replies.map(({ outcome }) => outcome).join(' ')).toBe(
    'insufficient_balance insufficient_balance invalid_input invalid_input invalid_input id_reused',
  );
  expect(await child.state()).toEqual(before);
});

test('both roles page through the moves, newest first', async () => {
  const { guardian, child, addGoal, move } = await newSaver(server);
  const goal = await addGoal();
  for (const cents of [100, 200, -50]) await move(goal, cents);
  const first = await child.get(`/goals/${goal.id}/moves?limit=2`);
  expect(first.moves).toMatchObject([{ amountCents: -50, origin: 'guardian' }, { amountCents: 200 }]);
  expect(await guardian.get(`/goals/${goal.id}/moves?limit=2&before=${first.nextBefore}`)).toMatchObject({
    moves: [{ amountCents: 100 }],
    nextBefore: null,
  });
});

test('a clearing above what is available frees the excess from the newest goal first', async () => {
  const { child, addGoal, move, movesOf, clear } = await newSaver(server);
  const [older, newer] = [await addGoal(), await addGoal()];
  await move(older, 3000);
  await move(newer, 1000);
  await clear(2500);
  expect(await child.state()).toMatchObject({ balanceCents: 2500, savedCents: 2500, availableCents: 0 });
  await clear(2600);
  expect(await child.state()).toMatchObject({ balanceCents: -100, savedCents: 0, availableCents: -100 });
  expect(await movesOf(newer)).toEqual(['guardian 1000', 'clearing -1000']);
  expect(await movesOf(older)).toEqual(['guardian 3000', 'clearing -500', 'clearing -2500']);
});

test("a bonus comes on the 1st from 06:00, rounded down, before that day's allowance and as far as there is room", async () => {
  const { guardian, addAllowance, addGoal, move, movesOf, goTo, payments } = await newSaver(server, {
    on: '2027-01-29',
  });
  const goal = await addGoal({ targetCents: 4400, bonusPercent: 10 });
  await addGoal({ bonusPercent: 10 });
  const allowance = await addAllowance({ goalId: goal.id, savePercent: 50 });
  await move(goal, 2999);
  await goTo('2027-02-01 05:59');
  expect(await payments()).toEqual([]);
  await goTo('2027-02-01 06:00');
  await allowance.end();
  await goTo('2027-03-01');

  expect(await movesOf(goal)).toEqual(['guardian 2999', 'bonus 299', 'allowance 1000', 'bonus 102']);
  expect(await guardian.balance()).toBe(95_000 - 299 - 2000 - 102);
  await goTo('2027-04-01');
  expect(await payments()).toEqual(['bonus 299', 'allowance 2000', 'bonus 102']);
});

test('whoever sets a bonus pays it and alone raises it or the target, and anyone lowers or ends it', async () => {
  const { guardian, child, addGoal, move, goTo } = await newSaver(server, { on: '2027-01-29' });
  const second = await addGuardian(server, child);
  const goal = await addGoal();
  await move(goal, 5000);
  await goal.edit({ bonusPercent: 5 }, second);
  expect(tally([await goal.edit({ bonusPercent: 6 }), await goal.edit({ targetCents: 30_001 })])).toEqual({
    forbidden: 2,
  });
  expect(
    (await goal.edit({ bonusPercent: 4, targetCents: 20_000, name: 'Patins' })).child.goals,
  ).toMatchObject([{ name: 'Patins', bonusPercent: 4, bonusGuardianId: second.id }]);
  await goTo('2027-02-01');
  expect([await guardian.balance(), await second.balance()]).toEqual([95_000, 2800]);

  expect((await goal.edit({ bonusPercent: 0 })).child.goals).toMatchObject([{ bonusGuardianId: null }]);
  await goal.edit({ bonusPercent: 10, targetCents: 40_000 });
  await goTo('2027-03-01');
  expect([await guardian.balance(), await second.balance()]).toEqual([95_000 - 520, 2800]);
});

test('closing a goal frees its money, cancels its requests and ends its bonus, and can be repeated', async () => {
  const { addGoal, move, movesOf, ask, statusOf, goTo, payments } = await newSaver(server, {
    on: '2027-01-29',
  });
  const goal = await addGoal({ bonusPercent: 10 });
  await move(goal, 3000);
  const { request } = await ask('withdraw', { goalId: goal.id, amountCents: 100 });
  for (const { child } of await times(2, () => goal.end()))
    expect(child).toMatchObject({ goals: [], savedCents: 0, availableCents: 5000, pendingRequestCount: 0 });
  await goTo('2027-02-01');
  expect([await statusOf(request), await payments()]).toEqual(['cancelled', []]);
  expect(await movesOf(goal)).toEqual(['guardian 3000', 'closing -3000']);
  expect((await move(goal, 1)).outcome).toBe('not_found');
});

test('closing gives savings back as well, and leaves no goal, allowance or task running', async () => {
  const { guardian, child, addAllowance, addGoal, addTask, move, goTo } = await newSaver(server, {
    on: '2027-01-29',
  });
  const goal = await addGoal({ bonusPercent: 10 });
  const items = [goal, await addAllowance({ goalId: goal.id, savePercent: 10 }), await addTask()];
  await move(goal, 3000);
  expect((await guardian.post(`/children/${child.id}/close`)).child).toMatchObject({
    balanceCents: 0,
    savedCents: 0,
    goals: [],
    allowances: [],
    tasks: [],
  });
  await goTo('2027-02-01');
  expect(await guardian.balance()).toBe(100_000);
  expect((await child.entries()).map(({ transfer }) => transfer.origin)).toEqual(['closing', 'guardian']);
  expect(tally(await Promise.all(items.map((item) => item.end())))).toEqual({ ok: 3 });
  expect(tally([await addAllowance(), await addGoal(), await addTask()])).toEqual({ account_closed: 3 });
});

test('after a restore, allowances are paused and bonuses ended, and what was owed is not paid', async () => {
  const { guardian, addAllowance, addGoal, move, goTo } = await newSaver(server, {
    on: '2027-01-29',
    bankCents: 5000,
  });
  await addAllowance();
  await move(await addGoal({ bonusPercent: 10 }), 3000);
  await goTo('2027-02-01');
  await secureAfterRestore(server.services);
  await guardian.deposit(90_000);
  await goTo('2027-02-02');
  await goTo('2027-03-01');
  expect((await (await signIn(server, guardian.email)).get('/children')).children).toMatchObject([
    { balanceCents: 5000, allowances: [{ paused: true }], goals: [{ savedCents: 3000, bonusPercent: 0 }] },
  ]);
});
