import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addChild,
  bornYearsAgo,
  caller,
  enrolGuardian,
  newFamily,
  newId,
  newPinHash,
  read,
  signIn,
} from '../support/api';
import { smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';

const server = serverForFile();

/** A valid call to each route, with who may make it and whether it names something of one family's. */
async function validCalls() {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const { cardId, id: childId } = child;
  const { email, bankAccountId } = guardian;
  await child.buy(100, { id: childId });
  const [entry, { transfer }] = await child.entries();
  const { request } = await child.ask(100);
  const { path: photoPath } = await child.upload(await smallJpeg());
  const [device] = (await guardian.get(`/devices?childId=${childId}`)).devices;
  const stranger = await enrolGuardian(server);
  await stranger.put('/auth/pin', { pinHash: guardian.pinHash });
  const cardAction = { who: 'confirmed', owned: true, body: { cardId, rulesRevision: null } };
  const calls = {
    'get /health': { who: 'anyone' },
    'post /auth/login': { who: 'anyone', body: { email, password: 'correct horse' } },
    'post /auth/code': { who: 'anyone', body: { email } },
    'post /auth/verify': { who: 'anyone', body: { email, code: '123456' } },
    'post /pair/check': { who: 'anyone', body: { code: '22222222' } },
    'post /pair': { who: 'anyone', body: { code: '22222222', deviceLabel: 'Moto', pinHash: newPinHash() } },
    'get /me': { who: 'both' },
    'put /me/language': { who: 'guardian', body: { language: 'en' } },
    'get /children': { who: 'both' },
    'put /auth/pin': { who: 'both, confirmed', body: { pinHash: guardian.pinHash } },
    'put /push-token': { who: 'both', body: { token: 'abc' } },
    'get /statement': {
      who: 'both',
      owned: true,
      query: { childId, filter: 'in', before: 9, limit: 5 },
      also: [{ childId, since: 0 }],
    },
    'get /statement/summary': {
      who: 'both',
      owned: true,
      query: { childId, from: '2020-01-01T00:00:00Z', to: '2040-01-01T00:00:00Z' },
    },
    'get /entries/:id': { who: 'both', owned: true, id: entry.id },
    'get /requests': { who: 'both', owned: true, query: { childId, status: 'pending', before: 9, limit: 5 } },
    'get /requests/:id': { who: 'both', owned: true, id: request.id },
    'get /uploads/:id': { who: 'both', owned: true, id: photoPath.split('/').at(-1) },
    'post /uploads': { who: 'child', body: { id: newId() } },
    'post /requests': {
      who: 'child',
      owned: true,
      body: { id: newId(), amountCents: 1, reason: 'Livro', picture: 'book', photoPath, audioPath: null },
    },
    'post /justifications': {
      who: 'child',
      owned: true,
      body: { id: newId(), targetType: 'entry', targetId: entry.id, text: 'Pão', photoPath, audioPath: null },
    },
    'post /justifications/remove': {
      who: 'child',
      owned: true,
      body: { id: newId(), targetType: 'entry', targetId: entry.id },
    },
    'post /requests/:id/cancel': { who: 'child', owned: true, id: request.id },
    'post /children': {
      who: 'guardian',
      body: { id: newId(), firstName: 'Bia', birthDate: bornYearsAgo(7), avatarColor: 'sky' },
    },
    'patch /children/:id': {
      who: 'guardian',
      owned: true,
      id: childId,
      body: { firstName: 'Lu', birthDate: bornYearsAgo(8), avatarColor: 'sun' },
    },
    'post /children/:id/pairing-code': { who: 'guardian', owned: true, id: childId },
    'get /devices': { who: 'guardian', owned: true, query: { childId } },
    'get /transfers/:id': { who: 'guardian', owned: true, id: transfer.id },
    'post /transfers/:id/cancel': { who: 'guardian', id: transfer.id },
    'post /transfers': {
      who: 'confirmed',
      owned: true,
      body: { id: newId(), childId, amountCents: 1, note: 'Oi', direction: 'to_child' },
    },
    'post /requests/:id/decision': {
      who: 'confirmed',
      owned: true,
      id: request.id,
      body: { decision: 'approve', amountCents: 1 },
      also: [{ decision: 'decline', reply: 'Não' }],
    },
    'put /restrictions': {
      who: 'confirmed',
      owned: true,
      body: { childId, categories: { online: true }, allowAbroad: true, rulesRevision: null },
    },
    'post /card/request': { who: 'confirmed', owned: true, body: { id: newId(), childId } },
    'post /card/activate': cardAction,
    'post /card/block': cardAction,
    'post /card/unblock': cardAction,
    'post /card/lost': cardAction,
    'post /children/:id/close': { who: 'confirmed', owned: true, id: childId },
    'put /auth/password': { who: 'confirmed', body: { password: 'correct horse' } },
    'get /issuer/card-orders': { who: 'issuer' },
    'post /issuer/events': {
      who: 'issuer',
      body: child.purchase(1, { channel: 'online', originalAmount: 1, originalCurrency: 'USD' }),
      also: [
        { id: '', type: 'card.issued', cardId, last4: '4821' },
        { id: '', type: 'purchase.reversed', purchaseId: childId, amountCents: 1 },
      ],
    },
    'post /bank/events': {
      who: 'bank',
      body: { id: newId(), type: 'account.moved', bankAccountId, amountCents: 1 },
      also: ['customer.enrolled', 'customer.updated'].map((type) => ({
        id: '',
        type,
        bankAccountId: childId,
        fullName: 'Ana',
        email: `${childId}@example.com`,
      })),
    },
    'delete /devices/:id': { who: 'guardian', owned: true, id: device.id },
    'post /auth/logout': { who: 'both', body: { everywhere: false } },
  };
  return { guardian, child, calls, stranger: stranger.with({ pinHash: guardian.pinHash }) };
}

function make(who, name, { id, query, body }) {
  const [method, path] = name.split(' ');
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return who[method](path.replace(':id', id) + search, body);
}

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
  const { guardian, child, stranger, calls } = await validCalls();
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
    stranger,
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

test('no malformed value in any field of any route gives a 5xx', async () => {
  const { guardian, child, calls } = await validCalls();
  const awkward = [
    ...[
      undefined,
      null,
      '',
      ' ',
      0,
      -1,
      1.5,
      2 ** 31,
      2 ** 53 - 1,
      2 ** 53,
      1e300,
      [],
      ['a', 'b'],
      {},
      { $ne: null },
      'a\0b',
      '\ud800',
      '%',
      '%ff',
      "' OR 1=1 --",
      '$1',
      '\\',
      'x'.repeat(5000),
    ],
    ...[
      '0000-01-01',
      '9999-12-31',
      '0000-01-01T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
      '/uploads/../me',
      newId(),
      `/uploads/${newId()}`,
    ],
    ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
      seed: 7,
      numRuns: 8,
    }),
  ];
  const failures = [];
  for (const [name, call] of Object.entries(calls)) {
    const who =
      call.who === 'child'
        ? child
        : name === 'post /auth/logout'
          ? await signIn(server, guardian.email)
          : guardian;
    const part = call.query ? 'query' : 'body';
    const attempt = async (changes) => {
      const partner = server.partners[call.who];
      const { http } = await (partner
        ? read(partner(changes.body))
        : make(who, name, { ...call, ...changes }));
      if (http >= 500) failures.push({ name, changes });
    };
    for (const value of awkward) {
      if (call.id) await attempt({ id: String(value).toWellFormed() });
      if (call.body) await attempt({ body: value });
      for (const valid of [call[part] ?? {}, ...(call.also ?? [])]) {
        await Promise.all(
          Object.keys(valid).map((field) =>
            attempt({ [part]: { ...valid, ...('id' in valid && { id: newId() }), [field]: value } }),
          ),
        );
      }
    }
  }
  expect(failures).toEqual([]);
});
