import { expect, test, vi } from 'vitest';

import {
  addChild,
  caller,
  enrolGuardian,
  mailsTo,
  newFamily,
  newId,
  newPinHash,
  tally,
} from '../support/api';
import { newSaver } from '../support/saver';
import { accept, addGuardian, idOf, invite } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();
const outcomesOf = (replies) => replies.map(({ outcome }) => outcome);
const codeFrom = async (guardian, child) =>
  (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode.code;
const pair = (code) =>
  caller(server.url).post('/pair', { code, deviceLabel: 'Tablet', pinHash: newPinHash() });

test('when both approve one request in the same words, one pays and the other is told that it is decided', async () => {
  const { guardian, child } = await newFamily(server, { bankCents: 3000 });
  const both = [guardian, await addGuardian(server, child)];
  const paid = [0, 0];
  for (let round = 0; round < 8; round++) {
    const { request } = await child.ask(100);
    const replies = await Promise.all(
      both.map((who) => who.post(`/requests/${request.id}/decision`, { decision: 'approve' })),
    );
    expect(tally(replies)).toEqual({ ok: 1, request_decided: 1 });
    const payer = outcomesOf(replies).indexOf('ok');
    paid[payer] += 100;
    expect(replies[payer].request.decidedBy).toBe(await idOf(both[payer]));
  }
  expect(await Promise.all(both.map((who) => who.balance()))).toEqual(paid.map((cents) => 3000 - cents));
  expect((await child.state()).balanceCents).toBe(800);
});

test("a failed transfer and the mail about a short balance are the payer's alone", async () => {
  const { guardian, child, addAllowance, goTo } = await newSaver(server);
  const second = await addGuardian(server, child);
  const order = { id: newId(), childId: child.id, amountCents: 3001 };
  await second.post('/transfers', order);
  expect((await second.get(`/transfers/${order.id}`)).transfer.status).toBe('failed');
  expect((await guardian.get(`/transfers/${order.id}`)).outcome).toBe('not_found');
  expect((await guardian.post(`/transfers/${order.id}/cancel`)).transfer).toBeNull();

  await addAllowance({ amountCents: 3001 }, second);
  await goTo('2027-01-04');
  const told = ({ email }) => mailsTo(server, email).filter(({ text }) => text.includes('30,01')).length;
  await expect.poll(() => [told(second), told(guardian)]).toEqual([1, 0]);
});

test('only the holder removes another, the holder cannot leave, and a repeat succeeds for nobody else', async () => {
  const { guardian, child } = await newFamily(server);
  const [second, third] = [await addGuardian(server, child), await addGuardian(server, child)];
  const stranger = await enrolGuardian(server);
  const remove = async (who, whom) => who.delete(`/children/${child.id}/guardians/${await idOf(whom)}`);

  expect(
    tally([await remove(second, third), await remove(second, guardian), await remove(guardian, guardian)]),
  ).toEqual({ forbidden: 3 });
  const removals = [await second.leave(), await second.leave(), await third.remove(), await third.remove()];
  expect(tally(removals, 'http')).toEqual({ 204: 4 });
  expect(tally([await remove(stranger, stranger), await remove(second, third)])).toEqual({ not_found: 2 });
  expect((await child.state()).guardians).toHaveLength(1);
});

test("removal ends that guardian's allowances and bonuses, unpaid ones too, and leaves the holder's", async () => {
  const { child, addAllowance, addGoal, move, goTo, payments } = await newSaver(server);
  const second = await addGuardian(server, child);
  const holders = await addAllowance({ amountCents: 7, every: 'month', day: 1 });
  await addAllowance({ amountCents: 4000 }, second);
  await move(await addGoal({ bonusPercent: 10 }, second), 1000);
  await goTo('2027-01-25');

  await second.remove();
  await second.deposit(50_000);
  await second.get('/me');
  await goTo('2027-02-01');
  expect(await child.state()).toMatchObject({
    allowances: [{ id: holders.id }],
    goals: [{ savedCents: 1000, bonusPercent: 0, bonusGuardianId: null }],
  });
  expect([await payments(), await second.balance()]).toEqual([['allowance 7'], 53_000]);
});

test("removal voids that guardian's code and unpairs their devices, for that child alone", async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian);
  const second = await addGuardian(server, child);
  await accept(second, await invite(sibling, second));
  const theirs = child.with(await pair(await codeFrom(second, child)));
  const siblings = child.with(await pair(await codeFrom(second, sibling)));
  const unused = await codeFrom(second, child);
  const stream = await openStream(theirs);

  await second.remove();
  expect(await stream.closed).toBe(4401);
  expect(
    outcomesOf([
      await theirs.get('/me'),
      await pair(unused),
      await child.get('/me'),
      await siblings.get('/me'),
    ]),
  ).toEqual(['unauthenticated', 'code_invalid', 'ok', 'ok']);
  expect((await second.get('/children')).children).toMatchObject([{ id: sibling.id }]);
});

test("the holder's own code outlasts another's leaving", async () => {
  const { guardian, child } = await newFamily(server);
  const second = await addGuardian(server, child);
  await codeFrom(second, child);
  const code = await codeFrom(guardian, child);
  await second.leave();
  expect((await pair(code)).outcome).toBe('ok');
});

test('mail about the child that was waiting is not sent to a removed guardian', async () => {
  const { guardian, child } = await newFamily(server);
  const second = await addGuardian(server, child);
  const { mailer, dueWork } = server.services;
  const outage = vi.spyOn(mailer, 'send').mockRejectedValue(new Error('No answer'));
  await child.ask(100);
  await dueWork.catchUp();
  await second.remove();
  outage.mockRestore();
  server.clock.advanceMinutes(5);
  await dueWork.catchUp();

  const told = ({ email }) => mailsTo(server, email).filter(({ text }) => text.includes('Luna')).length;
  expect([told(guardian), told(second)]).toEqual([1, 0]);
});
