import { expect, test } from 'vitest';

import { addChild, caller, enrolGuardian, newFamily, newPinHash } from '../support/api';
import { addGuardian } from '../support/second-guardian';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';
import { make, validCalls } from '../support/valid-calls';

const server = serverForFile();

const verdictOf = ({ http, outcome }) =>
  [401, 403, 404].includes(http) || http >= 500 ? outcome : 'admitted';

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
    for (const [role, who] of Object.entries(callers)) answers[role] = verdictOf(await make(who, name, call));
    expect(answers, name).toEqual(expectedAnswers(call));
  }
});

test("on every route, file and socket, a second guardian lacks only the holder's rights, and a removed one or a sibling's is a stranger", async () => {
  const { guardian, child, calls } = await validCalls(server);
  const sibling = await addChild(server, guardian, { firstName: 'Caio' });
  const callers = {
    removed: await addGuardian(server, child),
    siblings: await addGuardian(server, sibling),
    second: await addGuardian(server, child),
  };
  const [removedHears, siblingsHears, secondHears] = await Promise.all(
    Object.values(callers).map(openStream),
  );
  await callers.removed.remove();
  await guardian.deposit(7_654_321 - (await guardian.balance()));

  const told = { removed: [], siblings: [], second: [] };
  for (const [name, call] of Object.entries(calls)) {
    const { stranger } = expectedAnswers(call);
    const second = call.toSecond ?? expectedAnswers({ who: call.who }).stranger;
    const answers = {};
    for (const [role, who] of Object.entries(callers)) {
      const body = name === 'put /auth/pin' ? { pinHash: who.pinHash } : call.body;
      const reply = await make(who, name, { ...call, body });
      // The valid login has the holder's own password.
      if (call.who !== 'anyone') told[role].push(reply);
      answers[role] = verdictOf(reply);
    }
    expect(answers, name).toEqual({ removed: stranger, siblings: stranger, second });
  }

  const ofTheChild = ({ messages }) =>
    messages.filter((message) => JSON.stringify(message).includes(child.id));
  expect(ofTheChild(removedHears)).toEqual([{ type: 'removed', childId: child.id }]);
  expect(ofTheChild(siblingsHears)).toEqual([]);
  expect(JSON.stringify([told.removed, told.siblings])).not.toMatch(new RegExp(`${child.id}|Luna`));

  expect(ofTheChild(secondHears).length).toBeGreaterThan(5);
  const holdersOwn = new RegExp(`${guardian.email}|${guardian.bankAccountId}|:7654321`);
  expect(JSON.stringify([told, secondHears.messages, siblingsHears.messages]).match(holdersOwn)).toBeNull();
});
