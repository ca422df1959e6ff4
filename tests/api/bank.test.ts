import { expect, test, vi } from 'vitest';

import { signatureHeaders } from '../../dev/server/partners';
import { askForCode, caller, enrolGuardian, newFamily, newId, read, tally, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const bank = (event) => read(server.partners.bank(event));

test('an enrolment delivered five times at once makes one guardian, and a second one is refused', async () => {
  const event = {
    id: newId(),
    type: 'customer.enrolled',
    bankAccountId: 'A-1',
    fullName: ' Ana Lima ',
    email: 'Ana@Example.com',
  };
  const replies = await times(5, () => bank(event));

  expect(new Set(replies.map(({ guardian }) => guardian.id)).size).toBe(1);
  expect(replies[0].guardian).toMatchObject({
    fullName: 'Ana Lima',
    email: 'ana@example.com',
    balanceCents: 0,
  });
  expect((await bank({ ...event, id: newId(), email: 'other@example.com' })).outcome).toBe('id_reused');
  expect((await bank({ ...event, id: newId(), bankAccountId: 'A-2' })).outcome).toBe('id_reused');
});

test('a movement counts once, and its id cannot carry another amount', async () => {
  const guardian = await enrolGuardian(server, 0);
  expect(tally(await times(5, () => guardian.deposit(700, 'salary')))).toEqual({ ok: 5 });
  expect((await guardian.deposit(701, 'salary')).outcome).toBe('id_reused');
  expect(await guardian.balance()).toBe(700);
});

test('a refused debit stays refused, even once the money is there', async () => {
  const guardian = await enrolGuardian(server, 500);
  expect((await guardian.deposit(-600, 'rent')).outcome).toBe('insufficient_balance');
  await guardian.deposit(100);
  expect((await guardian.deposit(-600, 'rent')).outcome).toBe('insufficient_balance');
  expect((await guardian.deposit(-500, 'rent')).outcome).toBe('id_reused');
  expect((await guardian.deposit(-600)).guardian.balanceCents).toBe(0);
});

test('of updates that come out of order the newest stands, and one with no time always applies', async () => {
  const { bankAccountId, email } = await enrolGuardian(server);
  const nameAfter = async (fullName, occurredAt, more) =>
    (await bank({ type: 'customer.updated', bankAccountId, email, fullName, occurredAt, ...more })).guardian;

  await nameAfter('Newer', '2027-01-02T00:00:00Z');
  expect(await nameAfter('Older', '2027-01-01T20:59:59-03:00', { email: 'old@example.com' })).toMatchObject({
    fullName: 'Newer',
    email,
  });
  expect((await nameAfter('Timeless')).fullName).toBe('Timeless');
  expect((await nameAfter('Older', '2027-01-01T00:00:00Z')).fullName).toBe('Timeless');
  expect((await nameAfter('As new', '2027-01-01T21:00:00-03:00')).fullName).toBe('As new');
});

test('balances beyond 32 bits stay exact, and one that could not is refused', async () => {
  const { guardian, child } = await newFamily(server, { bankCents: Number.MAX_SAFE_INTEGER });
  expect((await guardian.deposit(1)).outcome).toBe('invalid_input');
  await child.receive(2);
  expect(await guardian.balance()).toBe(9_007_199_254_740_989);
});

test("a new address ends the guardian's sign-ins, the password and the code sent to the old one", async () => {
  const { guardian, child } = await newFamily(server);
  const update = {
    type: 'customer.updated',
    bankAccountId: guardian.bankAccountId,
    fullName: 'Marina Souza',
  };
  const logIn = (email) => caller(server.url).post('/auth/login', { email, password: 'correct horse' });
  await guardian.put('/auth/password', { password: 'correct horse' });
  await bank({ ...update, email: guardian.email });
  expect((await logIn(guardian.email)).outcome).toBe('ok');
  expect((await guardian.get('/me')).guardian.fullName).toBe('Marina Souza');

  const code = await askForCode(server, guardian.email);
  await bank({ ...update, email: 'moved@example.com' });
  expect([(await guardian.get('/me')).http, (await child.get('/me')).http]).toEqual([401, 200]);
  expect((await logIn('moved@example.com')).outcome).toBe('invalid_credentials');
  expect((await caller(server.url).post('/auth/verify', { email: 'moved@example.com', code })).outcome).toBe(
    'code_invalid',
  );
});

test('a mail that is being written as the address changes goes to the new one', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 1 });
  const { bankAccountId } = guardian;
  const update = { id: newId(), type: 'customer.updated', bankAccountId, fullName: 'Marina Azevedo' };
  const { issuerDatabase } = server.services.storage;
  const heldBack = vi.spyOn(issuerDatabase, 'commit').mockImplementation(async (commit) => {
    heldBack.mockRestore();
    await bank({ ...update, email: 'newer@example.com' });
    return issuerDatabase.commit(commit);
  });

  await server.partners.issuer(child.purchase(100, { type: 'purchase.cleared' }));
  await server.services.dueWork.catchUp();
  expect(server.inbox.mails.filter(({ subject }) => /negativo/.test(subject))).toMatchObject([
    { to: 'newer@example.com' },
  ]);
});

test('unsigned, stale, altered and wrongly signed events change nothing', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const events = [
    [
      'bank',
      'issuer',
      { id: newId(), type: 'account.moved', bankAccountId: guardian.bankAccountId, amountCents: 900 },
    ],
    ['issuer', 'bank', child.purchase(900)],
  ];
  for (const [partner, otherPartner, event] of events) {
    const body = JSON.stringify(event);
    const secret = server.secrets[partner];
    const badHeaders = [
      {},
      signatureHeaders(secret, body, new Date(Date.now() - 360_000)),
      signatureHeaders(secret, `${body} `),
      signatureHeaders(server.secrets[otherPartner], body),
    ];
    const replies = await Promise.all(
      badHeaders.map((headers) => caller(server.url, { headers }).post(`/${partner}/events`, body)),
    );
    expect(tally(replies)).toEqual({ unauthenticated: 4 });
  }
  expect([await guardian.balance(), (await child.entries()).length]).toEqual([95_000, 1]);
});
