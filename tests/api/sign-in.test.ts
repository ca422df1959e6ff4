import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import {
  askForCode,
  caller,
  enrolGuardian,
  mailsTo,
  newFamily,
  newPinHash,
  signIn,
  tally,
  times,
} from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const visit = (path, body) => caller(server.url).post(path, body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('an e-mailed code signs in once, typed with a space and under an address with capitals', async () => {
  const { email } = await enrolGuardian(server);
  const code = await askForCode(server, email);
  const typed = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };

  expect(await visit('/auth/verify', typed)).toMatchObject({
    token: expect.any(String),
    guardian: { email, balanceCents: 100_000 },
  });
  expect(await visit('/auth/verify', typed)).toMatchObject({ http: 422, outcome: 'code_invalid' });
  expect(mailsTo(server, email).filter(({ subject }) => /\d/.test(subject))).toEqual([]);
});

test('a code is void after a newer one, after five wrong tries and after ten minutes', async () => {
  const { email } = await enrolGuardian(server);
  const replaced = await askForCode(server, email);
  const guessedAt = await askForCode(server, email);
  expect((await visit('/auth/verify', { email, code: replaced })).outcome).toBe('code_invalid');

  await times(4, () => visit('/auth/verify', { email, code: otherThan(guessedAt) }));
  expect((await visit('/auth/verify', { email, code: guessedAt })).outcome).toBe('code_invalid');

  const late = await askForCode(server, email);
  server.clock.advanceMinutes(10);
  expect((await visit('/auth/verify', { email, code: late })).outcome).toBe('code_expired');
});

test('a known and an unknown address get the same answers', async () => {
  const guardian = await enrolGuardian(server);
  await guardian.put('/auth/password', { password: 'correct horse' });
  const answersFor = async (email) =>
    [
      await visit('/auth/login', { email, password: 'wrong horse' }),
      await visit('/auth/verify', { email, code: '123456' }),
      await visit('/auth/code', { email }),
    ].map(({ http, error }) => ({ http, error }));

  expect(await answersFor('nobody@example.com')).toEqual(await answersFor(guardian.email));
  expect(mailsTo(server, 'nobody@example.com')).toEqual([]);
});

test('a new password signs in exactly as typed and ends the other sign-ins', async () => {
  const guardian = await enrolGuardian(server);
  const otherPhone = await signIn(server, guardian.email);
  await guardian.put('/auth/password', { password: ' maçã verde ' });

  expect((await visit('/auth/login', { email: guardian.email, password: ' maçã verde ' })).outcome).toBe(
    'ok',
  );
  expect((await visit('/auth/login', { email: guardian.email, password: 'maçã verde' })).outcome).toBe(
    'invalid_credentials',
  );
  expect([(await guardian.get('/me')).http, (await otherPhone.get('/me')).http]).toEqual([200, 401]);
});

test('a call whose body arrives after its sign-in has ended is refused', async () => {
  const guardian = await enrolGuardian(server);
  const headers = {
    authorization: `Bearer ${guardian.token}`,
    'x-confirmation': guardian.pinHash,
    expect: '100-continue',
  };
  const held = request(`${server.url}/auth/password`, { method: 'PUT', headers });
  await once(held, 'continue');
  await guardian.post('/auth/logout');

  const [reply] = await once(held.end(JSON.stringify({ password: 'correct horse' })), 'response');
  expect(reply.resume().statusCode).toBe(401);
});

test('a burst of wrong passwords gets ten answers, and codes still work', async () => {
  const { email } = await enrolGuardian(server);
  const replies = await times(14, () => visit('/auth/login', { email, password: 'wrong horse' }));

  expect(tally(replies)).toEqual({ invalid_credentials: 10, rate_limited: 4 });
  expect(
    Number(replies.find(({ http }) => http === 429).response.headers.get('retry-after')),
  ).toBeGreaterThan(800);
  expect((await (await signIn(server, email)).get('/me')).outcome).toBe('ok');
});

test('the sixth code mail in a quarter of an hour is refused, for an unknown address too', async () => {
  expect(tally(await times(6, () => visit('/auth/code', { email: 'stranger@example.com' })))).toEqual({
    ok: 5,
    rate_limited: 1,
  });
});

test('each sign-in is reported by mail, in the language that it was made in', async () => {
  const { email } = await enrolGuardian(server);
  const headers = { 'accept-language': 'en-GB,en;q=0.9' };
  await caller(server.url, { headers }).post('/auth/verify', {
    email,
    code: await askForCode(server, email, headers),
  });

  await expect
    .poll(() =>
      mailsTo(server, email)
        .map(({ subject }) => subject)
        .sort(),
    )
    .toEqual([
      'New sign-in to Pataca',
      'Novo acesso ao Pataca',
      'Seu código de acesso ao Pataca',
      'Your Pataca sign-in code',
    ]);
});

test("a guardian's token lapses after 30 days unused, and a child's does not", async () => {
  const { guardian, child } = await newFamily(server);
  const statusAfterDays = async (days) => {
    server.clock.advanceMinutes(days * 24 * 60);
    return (await guardian.get('/me')).http;
  };
  expect([await statusAfterDays(29), await statusAfterDays(29), await statusAfterDays(31)]).toEqual([
    200, 200, 401,
  ]);
  expect((await child.get('/me')).http).toBe(200);
});

test('the fifth wrong PIN running signs the guardian out, and a right one starts the count over', async () => {
  const { guardian, child } = await newFamily(server);
  const restrict = (who) => who.put('/restrictions', { childId: child.id });
  const guesser = guardian.with({ pinHash: newPinHash() });

  await times(4, () => restrict(guesser));
  expect((await restrict(guardian)).outcome).toBe('ok');
  await times(4, () => restrict(guesser));
  expect((await restrict(guesser)).outcome).toBe('confirmation_failed');
  expect((await restrict(guardian)).outcome).toBe('unauthenticated');
});

test('changing the PIN takes the old one', async () => {
  const { guardian, child } = await newFamily(server);
  const pinHash = newPinHash();

  expect((await guardian.with({ pinHash: null }).put('/auth/pin', { pinHash })).outcome).toBe(
    'confirmation_required',
  );
  expect((await guardian.put('/auth/pin', { pinHash })).outcome).toBe('ok');
  expect((await child.receive(100)).outcome).toBe('confirmation_failed');
  expect((await guardian.with({ pinHash }).put('/restrictions', { childId: child.id })).outcome).toBe('ok');
});

test("signing out everywhere ends the guardian's phones and leaves the child's paired", async () => {
  const { guardian, child } = await newFamily(server);
  const [second, third] = [await signIn(server, guardian.email), await signIn(server, guardian.email)];
  const statuses = () =>
    Promise.all([guardian, second, third, child].map(async (who) => (await who.get('/me')).http));

  await third.post('/auth/logout');
  expect(await statuses()).toEqual([200, 200, 401, 200]);
  await second.post('/auth/logout', { everywhere: true });
  expect(await statuses()).toEqual([401, 401, 401, 200]);
});
