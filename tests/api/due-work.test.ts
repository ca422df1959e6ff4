import { setTimeout as sleep } from 'node:timers/promises';

import { Sessions } from '@pataca/server/core/sessions/session.model';
import { Mails } from '@pataca/server/platform/mail/mail.model';
import { afterEach, expect, test, vi } from 'vitest';

import { caller, mailsTo, newFamily, times } from '../support/api';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();
const read = (query) => server.services.database.read(query);
const requestMailsTo = (email) => mailsTo(server, email).filter(({ subject }) => subject.includes('pedido'));
const mailServerIsDown = () => vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('Down'));

async function pass(minutes) {
  server.clock.advanceMinutes(minutes);
  await server.services.dueWork.catchUp();
}

afterEach(() => vi.restoreAllMocks());

test('mail waits out a mail server that is down, is tried ever more slowly, and arrives once', async () => {
  const { guardian, child } = await newFamily(server);
  await guardian.put('/auth/password', { password: 'correct horse' });
  await pass(0);
  const before = mailsTo(server, guardian.email).length;
  const send = mailServerIsDown();
  await caller(server.url).post('/auth/login', { email: guardian.email, password: 'correct horse' });
  await child.ask(100);

  for (let minute = 0; minute < 30; minute++) await pass(1);
  expect(send.mock.calls.length / 2).toBeGreaterThanOrEqual(7);
  expect(send.mock.calls.length / 2).toBeLessThanOrEqual(10);
  send.mockRestore();
  await pass(15);
  await pass(15);
  expect(
    mailsTo(server, guardian.email)
      .slice(before)
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(['Novo acesso ao Pataca', 'Novo pedido no Pataca']);
  expect(await read(Mails.count({ address: guardian.email }))).toBe(0);
});

test('a refused or repeated request writes no mail, and the next hour has one again', async () => {
  const { guardian, child } = await newFamily(server);
  await child.ask(100, { photoPath: `/uploads/${child.id}` });
  await pass(0);
  expect(requestMailsTo(guardian.email)).toEqual([]);

  const { request } = await child.ask(100);
  await pass(61);
  await child.ask(100, { id: request.id });
  await child.ask(200);
  await pass(0);
  expect(requestMailsTo(guardian.email).map(({ text }) => /\d,00/.exec(text)[0])).toEqual(['1,00', '2,00']);
});

test('mail that waits follows the guardian to a new address', async () => {
  const { guardian, child } = await newFamily(server);
  const send = mailServerIsDown();
  await child.ask(100);
  const moved = { bankAccountId: guardian.bankAccountId, fullName: 'Marina', email: 'moved@example.com' };
  await server.partners.bank({ type: 'customer.updated', ...moved });
  await pass(0);
  send.mockRestore();
  await pass(1);
  expect([guardian.email, moved.email].map((email) => requestMailsTo(email).length)).toEqual([0, 1]);
});

test("a lapsed sign-in is swept with its socket, and a child's device is not", async () => {
  const { guardian, child } = await newFamily(server);
  const guardianId = (await guardian.get('/me')).guardian.id;
  const stream = await openStream(guardian);
  await pass(29 * 24 * 60);
  expect(await read(Sessions.count({ guardianId }))).toBe(2);

  await pass(2 * 24 * 60);
  expect(await read(Sessions.all({ guardianId }))).toMatchObject([{ childId: child.id }]);
  expect(await stream.closed).toBe(4401);
});

test('a replaced pairing code is forgotten a day after its end', async () => {
  const { guardian, child } = await newFamily(server, { paired: false });
  await guardian.post(`/children/${child.id}/pairing-code`);
  const whyAfter = async (minutes) => {
    await pass(minutes);
    return (await caller(server.url).post('/pair/check', { code: child.pairingCode })).error.fields.code;
  };
  expect([await whyAfter(24 * 60), await whyAfter(16)]).toEqual(['replaced', 'unknown']);
});

test('a job runs by itself when the clock has moved, again while more remains, and again after a failure', async () => {
  vi.spyOn(server.services.log, 'error').mockReturnValue();
  const run = vi.fn().mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('Broken'));
  server.services.dueWork.add({ name: 'daily', every: { days: 1 }, run });
  await expect.poll(() => run.mock.calls.length).toBe(2);
  server.clock.advanceMinutes(24 * 60);
  await expect.poll(() => run.mock.calls.length).toBe(3);
});

test('catching up waits for a job that another job wakes', async () => {
  const { dueWork } = server.services;
  const steps = [];
  const wake = dueWork.add({
    name: 'woken',
    every: { years: 1 },
    run: () => sleep(1).then(() => void steps.push('woken')),
  });
  dueWork.add({
    name: 'waking',
    every: { years: 1 },
    run: () => sleep(20).then(() => steps.push('waking') && wake()),
  });
  await dueWork.catchUp();
  expect(steps).toEqual(['woken', 'waking', 'woken']);
});

test('only one sign-in keeps a push token that several claim at once, and it can be withdrawn', async () => {
  const phones = await times(4, async () => (await newFamily(server)).child);
  const pushToken = 'ç'.repeat(4096);
  const owners = async () => (await read(Sessions.all({ pushToken }))).map(({ childId }) => childId);

  const replies = await Promise.all(phones.map((phone) => phone.put('/push-token', { token: pushToken })));
  expect([replies.map(({ http }) => http), (await owners()).length]).toEqual([[204, 204, 204, 204], 1]);
  for (const phone of phones) {
    await phone.put('/push-token', { token: pushToken });
    expect(await owners()).toEqual([phone.id]);
  }
  await phones.at(-1).put('/push-token', { token: null });
  expect(await owners()).toEqual([]);
});
