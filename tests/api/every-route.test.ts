import { expect, test } from 'vitest';

import { addChild, caller, enrolGuardian, newFamily, newPinHash } from '../support/api';
import { serverForFile } from '../support/servers';
import { make, validCalls } from '../support/valid-calls';

const server = serverForFile();

function expectedAnswers({ who, owned }) {
  const outsider = owned ? 'not_found' : 'admitted';
  const [nobody, child, sibling, unconfirmed, stranger] = {
    anyone: Array(5).fill('admitted'),
    both: ['unauthenticated', 'admitted', outsider, 'admitted', outsider],
    'both, confirmed': ['unauthenticated', ...Array(3).fill('confirmation_required'), outsider],
    child: ['unauthenticated', 'admitted', outsider, 'forbidden', 'forbidden'],
    guardian: ['unauthenticated', 'forbidden', 'forbidden', 'admitted', outsider],
    confirmed: ['unauthenticated', 'forbidden', 'forbidden', 'confirmation_required', outsider],
    bank: Array(5).fill('unauthenticated'),
    issuer: Array(5).fill('unauthenticated'),
  }[who];
  return { nobody, sibling, stranger, child, unconfirmed };
}

test('a body above 16 KB, broken JSON, a broken form and an unknown route get the one error shape', async () => {
  const { guardian, child } = await newFamily(server);
  const form = child.with({ headers: { 'content-type': 'multipart/form-data; boundary=x' } });
  const replies = [
    await guardian.post('/children', { firstName: 'x'.repeat(17_000) }),
    await guardian.post('/children', '{"id":'),
    await form.post('/uploads', '--x\r\nbroken'),
    await guardian.get('/nowhere'),
  ];
  expect(replies.map(({ http, error }) => [http, error.code])).toEqual([
    [413, 'too_large'],
    [400, 'invalid_input'],
    [400, 'invalid_input'],
    [404, 'not_found'],
  ]);
});

test("every route in the server's own list admits the callers it should and no others", async () => {
  const { guardian, child, calls } = await validCalls(server);
  const stranger = await enrolGuardian(server);
  await stranger.put('/auth/pin', { pinHash: guardian.pinHash });
  expect(Object.keys(calls).sort()).toEqual(
    server.routes.map(({ method, path }) => `${method} ${path}`).sort(),
  );

  const { pairingCode } = await guardian.post(`/children/${child.id}/pairing-code`);
  const secondPhone = await caller(server.url).post('/pair', {
    code: pairingCode.code,
    deviceLabel: 'Tablet',
    pinHash: newPinHash(),
  });
  const callers = {
    nobody: caller(server.url),
    sibling: await addChild(server, guardian),
    stranger: stranger.with({ pinHash: guardian.pinHash }),
    child: child.with({ token: secondPhone.token }),
    unconfirmed: guardian.with({ pinHash: null }),
  };
  for (const [name, call] of Object.entries(calls)) {
    const answers = {};
    for (const [role, who] of Object.entries(callers)) {
      const { http, outcome } = await make(who, name, call);
      answers[role] = [401, 403, 404].includes(http) || http >= 500 ? outcome : 'admitted';
    }
    expect(answers, name).toEqual(expectedAnswers(call));
  }
});
