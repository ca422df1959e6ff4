import { expect, test } from 'vitest';

import { askForCode, caller, enrolGuardian, newFamily, tally } from '../support/api';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();
const signInsOf = async (guardian) => (await guardian.get('/auth/sign-ins')).signIns;

async function signInOn({ email }, deviceLabel) {
  const code = await askForCode(server, email);
  return caller(server.url, await caller(server.url).post('/auth/verify', { email, code, deviceLabel }));
}

test("a guardian's list has their live sign-ins, and neither a child's device nor one that lapsed", async () => {
  const { guardian } = await newFamily(server);
  const { email } = guardian;
  await guardian.put('/auth/password', { password: 'correct horse' });
  await caller(server.url).post('/auth/login', {
    email,
    password: 'correct horse',
    deviceLabel: ' iPhone\n15',
  });
  await signInOn(guardian, 'Moto G54');

  const instant = expect.stringMatching(/Z$/);
  const usual = { id: expect.any(String), createdAt: instant, lastUsedAt: instant, current: false };
  expect(await signInsOf(guardian)).toEqual([
    { ...usual, deviceLabel: null, current: true },
    { ...usual, deviceLabel: 'iPhone 15' },
    { ...usual, deviceLabel: 'Moto G54' },
  ]);
  for (const days of [20, 11]) {
    server.clock.advanceMinutes(days * 24 * 60);
    await guardian.get('/me');
  }
  expect(await signInsOf(guardian)).toMatchObject([{ current: true }]);
});

test('the other phones hear of a new sign-in, and one of them can end it', async () => {
  const guardian = await enrolGuardian(server);
  const mine = await openStream(guardian);
  const intruder = await signInOn(guardian, 'Moto G54');
  const theirs = await openStream(intruder);
  const [, { id, createdAt }] = await signInsOf(guardian);
  await expect.poll(() => mine.ofType('guardian').at(-1)?.guardian.lastSignInAt).toBe(createdAt);

  const end = () => guardian.delete(`/auth/sign-ins/${id}`);
  expect(tally([await end(), await end()], 'http')).toEqual({ 204: 2 });
  expect([await theirs.closed, (await intruder.get('/me')).http]).toEqual([4401, 401]);
  expect(await signInsOf(guardian)).toMatchObject([{ current: true }]);
});

test("ending all other sign-ins leaves the caller's, the child's device and another guardian's", async () => {
  const [{ guardian, child }, other] = await Promise.all([newFamily(server), enrolGuardian(server)]);
  const phones = [await signInOn(guardian, 'Moto G54'), guardian, child, other];
  expect((await guardian.delete('/auth/other-sign-ins')).http).toBe(204);
  const replies = await Promise.all(phones.map((phone) => phone.get('/me')));
  expect(replies.map(({ http }) => http)).toEqual([401, 200, 200, 200]);
});

test("the route ends neither a child's device nor another guardian's sign-in, and tells nothing of one that ended", async () => {
  const [{ guardian, child }, other] = await Promise.all([newFamily(server), enrolGuardian(server)]);
  const [device] = (await guardian.get(`/devices?childId=${child.id}`)).devices;
  const [others] = await signInsOf(other);
  const end = async (who, { id }) => (await who.delete(`/auth/sign-ins/${id}`)).http;
  expect([
    await end(guardian, device),
    await end(guardian, others),
    await end(other, others),
    await end(guardian, others),
  ]).toEqual([404, 404, 204, 404]);
  expect((await child.get('/me')).outcome).toBe('ok');
});

test("both roles are told the bank's contact", async () => {
  const { guardian, child } = await newFamily(server);
  for (const who of [guardian, child]) expect((await who.get('/me')).bankContact).toContain('0800');
});
