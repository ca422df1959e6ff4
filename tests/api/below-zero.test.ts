import { expect, test } from 'vitest';

import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const close = ({ guardian, child }) => guardian.post(`/children/${child.id}/close`);

test('R$40 that is released and clears after R$50 was spent leaves a debt, which the next money in covers', async () => {
  const holder = await newCardHolder(server);
  const { child } = holder;
  const purchaseId = await holder.authorise(4000);
  await holder.reverse(purchaseId);
  await holder.authorise(5000);
  await holder.clear(4000, purchaseId);
  expect(await child.state()).toMatchObject({ balanceCents: -4000, unexplainedCount: 2 });

  for (const cents of [0, 1]) expect((await child.buy(cents)).declineReason).toBe('funds');
  expect((await child.receive(1, { direction: 'to_guardian' })).outcome).toBe('insufficient_balance');
  await child.receive(1500);
  await holder.credit(500);
  expect(await holder.balance()).toBe(-2000);
  await child.receive(2100);
  expect((await child.buy(100)).status).toBe('approved');
});

test('the guardian is mailed when the balance goes below zero, and not again while it stays there', async () => {
  const holder = await newCardHolder(server);
  for (const cents of [5000, 4000, 100]) await holder.clear(cents);
  expect(await holder.mails(/negativo|below zero/)).toMatchObject([
    { text: expect.stringMatching(/Luna.*40[.,]00/s) },
  ]);
});

test('closing takes the shortfall from the holder, or changes nothing if they lack it', async () => {
  const holder = await newCardHolder(server, { bankCents: 6000 });
  await holder.clear(6001);
  expect((await close(holder)).outcome).toBe('insufficient_balance');
  expect(await holder.child.state()).toMatchObject({ status: 'active', card: { state: 'active' } });

  await holder.guardian.deposit(2);
  expect((await close(holder)).child).toMatchObject({ status: 'closed', balanceCents: 0 });
  expect(await holder.guardian.balance()).toBe(1);
});

test('a closed account accepts no more than it owes, and a credit pays the debt before the holder', async () => {
  const holder = await newCardHolder(server, { bankCents: 10_000 });
  const balances = async () => [await holder.balance(), await holder.guardian.balance()];
  await close(holder);
  await holder.clear(1000);
  await close(holder);
  expect(await balances()).toEqual([-1000, 10_000]);

  expect((await holder.child.receive(1001)).outcome).toBe('account_closed');
  expect((await holder.child.receive(400)).outcome).toBe('ok');
  await holder.credit(100);
  expect(await balances()).toEqual([-500, 9600]);
  await holder.credit(800);
  expect(await balances()).toEqual([0, 9900]);
  expect((await holder.child.receive(1)).outcome).toBe('account_closed');
});

test('an authorisation never expires by itself', async () => {
  const holder = await newCardHolder(server);
  const purchaseId = await holder.authorise(3000);
  server.clock.advanceMinutes(400 * 24 * 60);
  await server.services.dueWork.catchUp();
  expect((await holder.reverse(purchaseId)).creditedCents).toBe(3000);
});
