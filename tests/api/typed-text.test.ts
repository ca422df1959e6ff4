import { expect, test } from 'vitest';

import { caller, enrolGuardian, newFamily, newId } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.each([
  ['NFC', 'NFD'],
  ['NFD', 'NFC'],
])('a password set in %s signs in when typed in %s', async (set, typed) => {
  const guardian = await enrolGuardian(server);
  const password = 'coração '.repeat(16);
  const login = async (password) =>
    (await caller(server.url).post('/auth/login', { email: guardian.email, password })).outcome;
  await guardian.put('/auth/password', { password: password.normalize(set) });
  expect([await login(password.normalize(typed)), await login('coracao '.repeat(16))]).toEqual([
    'ok',
    'invalid_credentials',
  ]);
});

test.each([
  ['Ana\r\n\tClara', 'Ana Clara'],
  ['\u202eLuna\u202c\u200b', 'Luna'],
  ['\u200d Te\u0301o\u0007', 'Téo'],
  ['Bia 👩\u200d🚀', 'Bia 👩\u200d🚀'],
])('the name %j reaches the card as one visible line', async (firstName, tidied) => {
  const { guardian, child } = await newFamily(server, { firstName, paired: false });
  const reply = await guardian.post('/card/request', { id: newId(), childId: child.id });
  expect([reply.child.firstName, reply.card.nameOnCard]).toEqual([tidied, tidied.toUpperCase()]);
});

test.each(['\u200b', '\u200d\ufe0f', '\u3164 \u2060'])(
  'text that shows nothing, %j, is blank',
  async (blank) => {
    const { guardian, child } = await newFamily(server);
    const refusals = [
      await guardian.patch(`/children/${child.id}`, { firstName: blank }),
      await child.ask(100, { reason: blank }),
    ];
    expect(refusals.flatMap(({ error }) => Object.keys(error.fields))).toEqual(['firstName', 'reason']);
    expect((await child.receive(100, { note: blank })).transfer.note).toBeNull();
  },
);
