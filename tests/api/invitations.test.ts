import { expect, test } from 'vitest';

import { enrolGuardian, newFamily, tally, times } from '../support/api';
import { accept, addGuardian, invite } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();

async function newInvited() {
  const [{ guardian, child }, paulo] = await Promise.all([newFamily(server), enrolGuardian(server)]);
  return {
    guardian,
    child,
    paulo,
    code: await invite(child, paulo),
    path: `/children/${child.id}/invitation`,
  };
}

test('the invited guardian joins with the code as people type it, and every open socket hears of it', async () => {
  const { guardian, child, paulo } = await newInvited();
  const code = await invite(child, { email: ` ${paulo.email.toUpperCase()}` });
  const streams = await Promise.all([guardian, child, paulo].map(openStream));

  const joined = await accept(paulo, `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), 'Papai');
  expect(joined.child).toMatchObject({
    id: child.id,
    invitedUntil: null,
    guardians: [{ holder: true }, { nickname: 'Papai', holder: false }],
  });
  for (const stream of streams)
    await expect.poll(() => stream.ofType('changes').at(-1)?.child.guardians).toHaveLength(2);
});

test("an unknown address, a customer's and a present guardian's get the same reply", async () => {
  const { guardian, child, paulo, path } = await newInvited();
  for (const { email } of [
    { email: 'nobody@example.com' },
    paulo,
    await addGuardian(server, child),
    guardian,
  ]) {
    const { http, invitation, child: shown } = await guardian.post(path, { email });
    expect([http, invitation]).toEqual([
      200,
      { code: expect.stringMatching(/^\w{8}$/), expiresAt: shown.invitedUntil },
    ]);
  }
});

test('a code works for its own address alone, for 24 hours, and only that address learns that it expired', async () => {
  const { child, paulo, code } = await newInvited();
  const other = await enrolGuardian(server);
  expect((await accept(other, code)).outcome).toBe('code_invalid');
  server.clock.advanceMinutes(24 * 60);
  expect([(await accept(other, code)).outcome, (await accept(paulo, code)).outcome]).toEqual([
    'code_invalid',
    'code_expired',
  ]);

  const fresh = await invite(child, paulo);
  server.clock.advanceMinutes(24 * 60 - 1);
  expect((await accept(paulo, fresh)).child.guardians[1].nickname).toBe('Marina');
});

test.each([
  ['a new invitation', ({ child }) => invite(child, { email: 'vovo@example.com' })],
  ['withdrawing it', ({ guardian, path }) => guardian.delete(path)],
  ['closing the account', ({ guardian, child }) => guardian.post(`/children/${child.id}/close`)],
])('%s voids a code', async (_name, act) => {
  const invited = await newInvited();
  await act(invited);
  expect((await accept(invited.paulo, invited.code)).outcome).toBe('code_invalid');
  expect((await invited.guardian.delete(invited.path)).child.invitedUntil).toBeNull();
});

test('a closed account takes no invitation', async () => {
  const { guardian, child, paulo, path } = await newInvited();
  await guardian.post(`/children/${child.id}/close`);
  expect((await guardian.post(path, paulo)).outcome).toBe('account_closed');
});

test('accepting can be repeated, also after a newer invitation, but never lets a removed guardian back in', async () => {
  const { guardian, child, paulo, code } = await newInvited();
  expect(tally(await times(4, () => accept(paulo, code, 'Papai')))).toEqual({ ok: 4 });
  await invite(child, { email: 'vovo@example.com' });
  const [, joined] = (await accept(paulo, code, 'Pai')).child.guardians;
  expect(joined.nickname).toBe('Papai');

  await guardian.delete(`/children/${child.id}/guardians/${joined.id}`);
  expect((await accept(paulo, code)).outcome).toBe('code_invalid');
  expect((await accept(paulo, await invite(child, paulo))).outcome).toBe('ok');
});

test('after ten wrong guesses, even at once, the right code must wait too', async () => {
  const { paulo, code } = await newInvited();
  expect(tally(await times(14, () => accept(paulo, '22222222')))).toEqual({
    code_invalid: 10,
    rate_limited: 4,
  });
  expect((await accept(paulo, code)).outcome).toBe('rate_limited');
});

test('a child has at most four guardians', async () => {
  const { guardian, child, paulo, path } = await newInvited();
  await addGuardian(server, child);
  await addGuardian(server, child);
  const fourth = await addGuardian(server, child);
  expect(await guardian.post(path, paulo)).toMatchObject({ http: 422, outcome: 'too_many' });
  expect((await accept(fourth, fourth.code)).outcome).toBe('ok');

  await fourth.leave();
  expect((await accept(paulo, await invite(child, paulo))).child.guardians).toHaveLength(4);
});
