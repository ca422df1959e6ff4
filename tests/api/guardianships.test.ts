import { expect, test } from 'vitest';

import { addChild, bornYearsAgo, enrolGuardian, newFamily, newId, tally } from '../support/api';
import { addGuardian, idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();

test("a child knows its holder by first name until a nickname is chosen, and follows the bank's change of name", async () => {
  const { guardian, child } = await newFamily(server);
  const nicknameAfter = async (edit) =>
    (await guardian.patch(`/children/${child.id}`, edit)).child.guardians[0].nickname;
  expect((await child.get('/me')).child.guardians).toEqual([
    { id: await idOf(guardian), nickname: 'Marina', holder: true },
  ]);
  expect([
    await nicknameAfter({ nickname: ' Mamãe\n' }),
    await nicknameAfter({ firstName: 'Lu' }),
    await nicknameAfter({ nickname: '' }),
  ]).toEqual(['Mamãe', 'Mamãe', 'Marina']);

  const stream = await openStream(child);
  const { bankAccountId, email } = guardian;
  await server.partners.bank({ type: 'customer.updated', bankAccountId, email, fullName: 'Mário Azevedo' });
  await expect
    .poll(() => stream.ofType('changes'))
    .toMatchObject([{ child: { guardians: [{ nickname: 'Mário' }] } }]);
});

test('a child under 8 is an early reader until a guardian chooses, and a picture can be given and taken away', async () => {
  const guardian = await enrolGuardian(server);
  const open = async (age, more) => {
    const input = {
      id: newId(),
      firstName: 'Téo',
      birthDate: bornYearsAgo(age),
      avatarColor: 'sun',
      ...more,
    };
    return (await guardian.post('/children', input)).child;
  };
  const edit = async ({ id }, edits) => (await guardian.patch(`/children/${id}`, edits)).child;
  const [seven, eight] = [await open(7), await open(8)];
  const chosen = await open(7, { earlyReader: false, picture: 'bicycle', nickname: 'Vó' });

  expect([seven, eight, chosen]).toMatchObject([
    { earlyReader: true, picture: null, createdAt: expect.stringMatching(/Z$/) },
    { earlyReader: false },
    { earlyReader: false, picture: 'bicycle', guardians: [{ nickname: 'Vó' }] },
  ]);
  expect(await edit(eight, { earlyReader: true, picture: 'toy' })).toMatchObject({
    earlyReader: true,
    picture: 'toy',
  });
  expect(await edit(eight, { picture: null })).toMatchObject({ earlyReader: true, picture: null });
  expect((await edit(seven, { birthDate: bornYearsAgo(9) })).earlyReader).toBe(false);
});

test("a second guardian pays from their own balance, sees no sibling, and cannot do what is the holder's", async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian);
  const second = await addGuardian(server, child);
  const order = { id: newId(), childId: child.id, amountCents: 1000 };

  expect((await second.post('/transfers', order)).transfer.guardianId).toBe(second.id);
  expect((await guardian.post('/transfers', order)).outcome).toBe('id_reused');
  expect([await second.balance(), await guardian.balance()]).toEqual([2000, 100_000]);
  expect((await second.get('/children')).children).toMatchObject([
    { id: child.id, guardians: [{ holder: true }, { nickname: 'Papai', holder: false }] },
  ]);
  expect(
    [
      await second.post('/transfers', { ...order, id: newId(), direction: 'to_guardian' }),
      await second.post(`/children/${child.id}/close`),
      await second.get(`/statement?childId=${sibling.id}`),
    ].map(({ outcome }) => outcome),
  ).toEqual(['forbidden', 'forbidden', 'not_found']);
});

test("a guardian's open socket starts and stops hearing of a child with the guardianship", async () => {
  const { child } = await newFamily(server);
  const second = await addGuardian(server, child);
  const [theirs, childs] = await Promise.all([second, child].map(openStream));
  const balances = (stream) => stream.ofType('changes').map((changes) => changes.child.balanceCents);
  await child.receive(1);
  await expect.poll(() => balances(theirs).at(-1)).toBe(1);

  await second.leave();
  await child.receive(1);
  await expect.poll(() => balances(childs).at(-1)).toBe(2);
  await second.deposit(1);
  await expect.poll(() => theirs.ofType('guardian').at(-1)?.guardian.balanceCents).toBe(3001);
  expect(balances(theirs).at(-1)).toBe(1);
  expect(tally([await second.get(`/statement?childId=${child.id}`)])).toEqual({ not_found: 1 });
});
