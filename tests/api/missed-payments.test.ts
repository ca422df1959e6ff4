import { Transfers } from '@pataca/server/core/ledger/transfer.model';
import { expect, onTestFinished, test, vi } from 'vitest';

import { addChild } from '../support/api';
import { instantOf, newSaver } from '../support/saver';
import { serverForFile } from '../support/servers';

const server = serverForFile();

const MISSED = /Não conseguimos pagar/;

/** Monday's R$20 found R$10 in the bank. */
async function shortOnMonday() {
  const family = await newSaver(server, { bankCents: 6000 });
  const allowance = await family.addAllowance();
  await family.goTo('2027-01-04');
  return { ...family, allowance };
}

test('a short balance records no transfer, is told once, and is paid unasked when enough arrives', async () => {
  const { guardian, child, allowance, goTo, mails, payments } = await shortOnMonday();
  await guardian.deposit(999);
  await goTo('2027-01-06');
  expect(await allowance.state()).toMatchObject({ unpaidOn: '2027-01-04', nextDueOn: '2027-01-11' });
  expect(await server.services.database.read(Transfers.count({ childId: child.id }))).toBe(1);

  await guardian.deposit(1);
  server.clock.advanceMinutes(0.5);
  await expect.poll(payments, { timeout: 15_000 }).toEqual(['allowance 2000']);
  expect([(await allowance.state()).unpaidOn, await guardian.balance()]).toEqual([null, 0]);
  expect(await mails(MISSED)).toMatchObject([
    { text: expect.stringMatching(/Luna, de R\$.20,00.*11 de janeiro/s) },
  ]);
});

test('money taken back from a child pays it too', async () => {
  const { child, catchUp, payments } = await shortOnMonday();
  await child.receive(1000, { direction: 'to_guardian' });
  await catchUp();
  expect(await payments()).toEqual(['allowance 2000']);
});

test('it lapses when the next date comes', async () => {
  const { guardian, allowance, goTo, catchUp, payments } = await shortOnMonday();
  await goTo('2027-01-11');
  expect((await allowance.state()).unpaidOn).toBe('2027-01-11');
  server.clock.set(instantOf('2027-01-18'));
  await guardian.deposit(90_000);
  await catchUp();
  expect(await payments()).toEqual(['allowance 2000']);
});

test.each([{ paused: true }, { skipOn: '2027-01-04' }])(
  'it lapses on %o, which can be repeated',
  async (edits) => {
    const { guardian, allowance, catchUp, payments } = await shortOnMonday();
    await allowance.edit(edits);
    expect((await allowance.edit(edits)).child.allowances).toMatchObject([{ unpaidOn: null }]);
    await allowance.edit({ paused: false, skipOn: null });
    await guardian.deposit(90_000);
    await catchUp();
    expect(await payments()).toEqual([]);
  },
);

test('raising the allowance does not raise what is owed, and lowering it to what there is pays at once', async () => {
  const { allowance, payments } = await shortOnMonday();
  expect((await allowance.edit({ amountCents: 5000 })).child.allowances).toMatchObject([
    { unpaidCents: 2000 },
  ]);
  await allowance.edit({ amountCents: 1000 });
  expect(await payments()).toEqual(['allowance 1000']);
});

test('an edit that pays at once saves into the goal that it names', async () => {
  const { allowance, addGoal, movesOf } = await shortOnMonday();
  const [former, chosen] = [await addGoal(), await addGoal()];
  await allowance.edit({ goalId: former.id, savePercent: 10 });
  await allowance.edit({ amountCents: 1000, goalId: chosen.id, savePercent: 50 });
  expect([await movesOf(former), await movesOf(chosen)]).toEqual([[], ['allowance 500']]);
});

test("after three weeks with no server, two children's dates are tried oldest first, and only the newest is told of", async () => {
  const { guardian, addAllowance, goTo, mails, payments } = await newSaver(server, { bankCents: 11_000 });
  const sibling = await addChild(server, guardian, { birthDate: '2019-03-01' });
  const luna = await addAllowance({ day: 3 });
  await addAllowance({ childId: sibling.id, day: 2 });
  await goTo('2027-01-22');

  expect([(await sibling.state()).balanceCents, await payments()]).toEqual([4000, ['allowance 2000']]);
  expect(await luna.state()).toMatchObject({ unpaidOn: '2027-01-20', nextDueOn: '2027-01-27' });
  expect(await mails(MISSED)).toHaveLength(2);
});

test("a missed bonus keeps its first amount, and shares the goal's room with a missed allowance", async () => {
  const family = await newSaver(server, { on: '2027-01-29', bankCents: 5000 });
  const { guardian, addAllowance, addGoal, move, goTo, mails, movesOf, payments } = family;
  const goal = await addGoal({ targetCents: 5000, bonusPercent: 10 });
  await addAllowance({ goalId: goal.id, savePercent: 100 });
  await move(goal, 3000);
  await goTo('2027-02-01');
  expect(await goal.state()).toMatchObject({ unpaidOn: '2027-02-01', unpaidCents: 300 });
  await move(goal, 1000);
  await guardian.deposit(2300);

  expect(await mails(MISSED)).toHaveLength(2);
  expect(await payments()).toEqual(['bonus 300', 'allowance 2000']);
  expect((await movesOf(goal)).slice(2)).toEqual(['bonus 300', 'allowance 700']);
});

test('a payment that keeps failing holds up no later one, and is made once it can be', async () => {
  const [broken, sound] = [await newSaver(server), await newSaver(server)];
  await broken.addAllowance();
  await sound.addAllowance({ day: 2 });
  const { database, log } = server.services;
  const commit = database.commit.bind(database);
  onTestFinished(() => vi.restoreAllMocks());
  vi.spyOn(log, 'error').mockReturnValue();
  const failing = vi
    .spyOn(database, 'commit')
    .mockImplementation((asked) =>
      asked.restsOn.some(({ id }) => id === broken.child.id)
        ? Promise.reject(new Error('Broken'))
        : commit(asked),
    );
  await sound.goTo('2027-01-05');
  expect([await broken.payments(), await sound.payments()]).toEqual([[], ['allowance 2000']]);

  failing.mockRestore();
  await broken.catchUp();
  expect(await broken.payments()).toEqual(['allowance 2000']);
});
