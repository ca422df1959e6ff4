import { moneyRequestSchema } from '@pataca/domain';
import { expect, test } from 'vitest';

import { addChild, fixture, mailsTo, newFamily, newId, tally, times } from '../support/api';
import { smallJpeg } from '../support/photos';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const decide = (guardian, { id }, decision, more) =>
  guardian.post(`/requests/${id}/decision`, { decision, ...more });

test('a request with a clip and a photo is approved for less, by a linked transfer', async () => {
  const { guardian, child } = await newFamily(server);
  const files = {
    audioPath: (await child.upload(fixture('iphone.m4a'))).path,
    photoPath: (await child.upload(await smallJpeg())).path,
  };
  const { request } = await child.ask(3000, files);
  expect(request).toEqual(moneyRequestSchema.parse(request));
  expect(request.justification).toMatchObject({ ...files, text: null, audioSeconds: expect.closeTo(2, 0) });

  expect(
    (await decide(guardian.with({ pinHash: null }), request, 'approve', { amountCents: -1 })).outcome,
  ).toBe('confirmation_required');
  expect((await decide(guardian, request, 'approve', { amountCents: 3001 })).outcome).toBe(
    'amount_above_request',
  );
  expect((await decide(guardian, request, 'approve', { amountCents: 2000 })).request).toMatchObject({
    status: 'approved',
    approvedAmountCents: 2000,
  });
  expect(await child.entries()).toMatchObject([{ amountCents: 2000, transfer: { requestId: request.id } }]);
  expect((await child.receive(2000, { id: (await child.entries())[0].transfer.id })).outcome).toBe(
    'id_reused',
  );
});

test('a decided request takes its own decision again and nothing else', async () => {
  const { guardian, child } = await newFamily(server);
  const { request } = await child.ask(3000);
  const declines = await times(2, () =>
    decide(guardian.with({ pinHash: null }), request, 'decline', { reply: 'Semana que vem' }),
  );
  expect(declines.map((reply) => reply.request.guardianReply)).toEqual(['Semana que vem', 'Semana que vem']);

  const late = [
    await decide(guardian, request, 'approve'),
    await child.post(`/requests/${request.id}/cancel`),
    await child.explain(request.id, { targetType: 'request', text: 'Por favor' }),
  ];
  expect(tally(late)).toEqual({ request_decided: 3 });
});

test('a request stays pending when its transfer fails, and can be approved later', async () => {
  const { guardian, child } = await newFamily(server, { bankCents: 100 });
  const { request } = await child.ask(3000);
  expect((await decide(guardian, request, 'approve')).outcome).toBe('insufficient_balance');
  expect(await child.state()).toMatchObject({ balanceCents: 0, pendingRequestCount: 1 });

  await guardian.deposit(2900);
  await decide(guardian, request, 'approve');
  expect(await child.state()).toMatchObject({ balanceCents: 3000, pendingRequestCount: 0 });
});

test('a sixth pending request waits for a cancellation, while a retry of the fifth succeeds', async () => {
  const { child } = await newFamily(server);
  const [{ request }] = await times(5, () => child.ask(100));
  const id = newId();

  expect([
    (await child.ask(100, { id })).outcome,
    (await child.ask(100, { id: request.id })).outcome,
  ]).toEqual(['too_many_pending', 'ok']);
  await child.post(`/requests/${request.id}/cancel`);
  expect((await child.ask(100, { id })).outcome).toBe('ok');
});

test("the guardian pages through all children's requests, and a child sees its own", async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian);
  for (const amount of [1, 2, 3]) await (amount === 2 ? sibling : child).ask(amount);
  const amounts = ({ requests }) => requests.map(({ amountCents }) => amountCents);
  const first = await guardian.get('/requests?limit=2');
  await decide(guardian, first.requests[0], 'decline');

  expect(amounts(first)).toEqual([3, 2]);
  expect(await guardian.get(`/requests?limit=2&before=${first.nextBefore}`)).toMatchObject({
    requests: [{ amountCents: 1 }],
    nextBefore: null,
  });
  expect(amounts(await guardian.get('/requests?status=pending'))).toEqual([2, 1]);
  expect(amounts(await child.get('/requests'))).toEqual([3, 1]);
});

test('the guardian gets one mail an hour about each child, with no name in its subject', async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian, { firstName: '<b>Téo</b>' });
  for (const asker of [child, child, sibling]) {
    await asker.ask(3000);
    await server.services.background.finish();
  }
  const mails = mailsTo(server, guardian.email).filter(({ subject }) => subject === 'Novo pedido no Pataca');
  expect(mails.map(({ text }) => text.split('\n')[0])).toEqual([
    'Luna pediu R$\u00a030,00.',
    '<b>Téo</b> pediu R$\u00a030,00.',
  ]);
});

test('a request keeps its picture apart from its words, and an approval can carry a reply', async () => {
  const { guardian, child } = await newFamily(server);
  const { request } = await child.ask(900, { reason: 'Presente para a vovó', picture: 'book' });
  await decide(guardian, request, 'approve', { reply: ' Ela vai adorar ' });
  expect((await child.get(`/requests/${request.id}`)).request).toMatchObject({
    reason: 'Presente para a vovó',
    picture: 'book',
    status: 'approved',
    guardianReply: 'Ela vai adorar',
  });
  expect(Object.keys((await child.ask(900, { picture: 'plaid' })).error.fields)).toEqual(['picture']);
});

test('mail follows the language that the guardian chose', async () => {
  const { guardian, child } = await newFamily(server);
  await guardian.put('/me/language', { language: 'en' });
  await child.ask(900);
  await expect
    .poll(() => mailsTo(server, guardian.email).map(({ subject }) => subject))
    .toContain('A new request in Pataca');
});

test('a request and its cancellation, sent at once, never leave it pending, and retire no id of a sibling', async () => {
  const { guardian, child } = await newFamily(server);
  await times(4, () => {
    const id = newId();
    return Promise.all([child.post(`/requests/${id}/cancel`), child.ask(100, { id })]);
  });
  expect((await child.state()).pendingRequestCount).toBe(0);

  const [sibling, id] = [await addChild(server, guardian), newId()];
  expect((await child.post(`/requests/${id}/cancel`)).outcome).toBe('not_found');
  expect((await child.ask(100, { id })).outcome).toBe('id_reused');
  expect((await sibling.ask(100, { id })).outcome).toBe('ok');
});
