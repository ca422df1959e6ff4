import { childSchema, switchesAllowing } from '@pataca/domain';
import { expect, test } from 'vitest';

import {
  addChild,
  bornYearsAgo,
  caller,
  enrolGuardian,
  newFamily,
  newId,
  newPinHash,
  signIn,
  tally,
  times,
} from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const luna = (more) => ({
  id: newId(),
  firstName: 'Luna',
  birthDate: bornYearsAgo(9),
  avatarColor: 'grape',
  ...more,
});
const pair = (code) =>
  caller(server.url).post('/pair', { code, deviceLabel: 'Galaxy A15', pinHash: newPinHash() });
const check = (code) => caller(server.url).post('/pair/check', { code });

test('a new account starts empty with everything off, and a retry brings the same code', async () => {
  const guardian = await enrolGuardian(server);
  const input = luna({ firstName: '  Luna ' });
  const [first, retry] = await times(2, () => guardian.post('/children', input));

  // Parsing would fill in a missing field's default, and drop an unknown field.
  expect(first.child).toEqual(childSchema.parse(first.child));
  expect(first.child).toMatchObject({
    firstName: 'Luna',
    birthDate: input.birthDate,
    balanceCents: 0,
    allowAbroad: false,
    categories: switchesAllowing([]),
    card: null,
  });
  expect(first.pairingCode.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(retry.pairingCode).toEqual(first.pairingCode);
  expect((await (await enrolGuardian(server)).post('/children', input)).outcome).toBe('id_reused');
});

test('a name is counted in code points, and a bad field is named', async () => {
  const guardian = await enrolGuardian(server);
  expect((await guardian.post('/children', luna({ firstName: '🦕'.repeat(40) }))).child.firstName).toBe(
    '🦕'.repeat(40),
  );
  for (const [field, value] of [
    ['firstName', '🦕'.repeat(41)],
    ['firstName', '  '],
    ['firstName', 'a\0b'],
    ['firstName', '\ud83e'],
    ['birthDate', '2018-02-31'],
    ['avatarColor', 'plaid'],
  ]) {
    const { error } = await guardian.post('/children', luna({ [field]: value }));
    expect([error.code, Object.keys(error.fields)]).toEqual(['invalid_input', [field]]);
  }
});

test.each([5, 13, 14])('a child of %i is refused', async (age) => {
  const guardian = await enrolGuardian(server);
  expect((await guardian.post('/children', luna({ birthDate: bornYearsAgo(age) }))).outcome).toBe(
    'age_out_of_range',
  );
});

test('a code typed in lower case with a hyphen pairs one phone only', async () => {
  const { guardian, child } = await newFamily(server, { paired: false });
  const typed = ` ${child.pairingCode.slice(0, 4)}-${child.pairingCode.slice(4)}`.toLowerCase();

  expect((await check(typed)).http).toBe(204);
  expect(tally(await times(3, () => pair(typed)))).toEqual({ ok: 1, code_invalid: 2 });
  expect((await guardian.get(`/devices?childId=${child.id}`)).devices).toEqual([
    {
      id: expect.any(String),
      deviceLabel: 'Galaxy A15',
      pairedAt: expect.any(String),
      pairedBy: (await guardian.get('/me')).guardian.id,
      lastUsedAt: expect.any(String),
    },
  ]);
});

test('a code expires after 15 minutes, and regenerating voids it', async () => {
  const { guardian, child } = await newFamily(server, { paired: false });
  server.clock.advanceMinutes(16);
  expect((await pair(child.pairingCode)).outcome).toBe('code_expired');
  expect((await child.state()).deviceCount).toBe(0);

  const { pairingCode } = await guardian.post(`/children/${child.id}/pairing-code`);
  expect((await pair(child.pairingCode)).outcome).toBe('code_invalid');
  expect((await pair(pairingCode.code)).child).toMatchObject({ id: child.id, deviceCount: 1 });
});

test("unpairing ends that device's token", async () => {
  const { guardian, child } = await newFamily(server);
  const { devices } = await guardian.get(`/devices?childId=${child.id}`);
  await guardian.delete(`/devices/${devices[0].id}`);
  expect([(await child.get('/me')).http, (await child.state()).deviceCount]).toEqual([401, 0]);
});

test('an edit changes only the fields named, and a child sees only itself', async () => {
  const { guardian, child } = await newFamily(server);
  await addChild(server, guardian, { firstName: 'Téo' });
  await guardian.patch(`/children/${child.id}`, { avatarColor: 'sky', balanceCents: 999 });
  expect((await child.get('/children')).children).toMatchObject([
    { firstName: 'Luna', avatarColor: 'sky', balanceCents: 0 },
  ]);
});

test('a birth date can be corrected to one that qualifies today, or did when the account was opened', async () => {
  const { guardian, child } = await newFamily(server);
  server.clock.advanceMinutes(2 * 366 * 24 * 60);
  const twoYearsOn = await signIn(server, guardian.email);
  const correct = async (ageThen) => {
    const reply = await twoYearsOn.patch(`/children/${child.id}`, { birthDate: bornYearsAgo(ageThen) });
    return reply.child?.birthDate ?? reply.outcome;
  };
  expect([await correct(12), await correct(4)]).toEqual([bornYearsAgo(12), bornYearsAgo(4)]);
  expect([await correct(13), await correct(3)]).toEqual(['age_out_of_range', 'age_out_of_range']);
});

test('closing returns a balance above the ceiling and ends the card, the requests and the devices', async () => {
  const { guardian, child } = await newFamily(server, { bankCents: 3_000_000, childCents: 1_000_000 });
  await child.receive(1_000_000);
  const purchase = await child.buy(800);
  const { request } = await child.ask(500);
  const { pairingCode } = await guardian.post(`/children/${child.id}/pairing-code`);
  expect(await child.state()).toMatchObject({
    balanceCents: 1_999_200,
    card: { state: 'active' },
    pendingRequestCount: 1,
    deviceCount: 1,
  });
  expect((await check(pairingCode.code)).http).toBe(204);

  const [closed, again] = await times(2, () => guardian.post(`/children/${child.id}/close`));
  expect(closed.child).toMatchObject({
    status: 'closed',
    balanceCents: 0,
    card: { state: 'cancelled' },
    pendingRequestCount: 0,
    deviceCount: 0,
  });
  expect(again.child).toEqual(closed.child);
  expect((await guardian.get(`/requests/${request.id}`)).request.status).toBe('cancelled');
  expect(await guardian.balance()).toBe(2_999_200);
  expect([
    (await child.get('/me')).outcome,
    (await child.receive(1)).outcome,
    (await pair(pairingCode.code)).outcome,
  ]).toEqual(['unauthenticated', 'account_closed', 'code_invalid']);

  await purchase.reverse();
  expect(await guardian.balance()).toBe(3_000_000);
  expect(
    (await child.entries()).slice(0, 3).map(({ kind, balanceAfterCents }) => [kind, balanceAfterCents]),
  ).toEqual([
    ['transfer_out', 0],
    ['reversal', 800],
    ['transfer_out', 0],
  ]);
});

test('closing an empty account writes no entry', async () => {
  const { guardian, child } = await newFamily(server);
  expect((await guardian.post(`/children/${child.id}/close`)).child.status).toBe('closed');
  expect(await child.entries()).toEqual([]);
});
