import { expect, test } from 'vitest';

import { addChild, newId, tally, times } from '../support/api';
import { newDeclinedChild, TOY_SHOP } from '../support/declined-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test("a request for a purchase takes the decline's amount and the shop's name, unless the child gives a reason", async () => {
  const { decline, visit, askFor } = await newDeclinedChild(server);
  const { request } = await askFor(decline, { amountCents: 9999 });
  expect(request).toMatchObject({
    kind: 'purchase',
    entryId: decline.id,
    amountCents: 2990,
    reason: 'Brinquedos Pião',
    status: 'pending',
  });
  expect((await askFor(decline, { id: request.id })).request).toEqual(request);
  expect((await askFor(await visit(300), { reason: 'Pão', picture: 'snack' })).request).toMatchObject({
    reason: 'Pão',
    picture: 'snack',
  });
});

test("only one's own decline of the last 24 hours, on an active card and not adult-only, can be asked about", async () => {
  const { guardian, child, decline, visit, askFor, restrict } = await newDeclinedChild(server);
  const outcomeOf = async (entry) => (await askFor(entry)).outcome;
  await restrict({ categories: { snack_bars: true } });
  const [bought, betting] = [await visit(100), await visit(100, { mcc: '7995' })];
  await guardian.post('/card/block', { cardId: child.cardId });
  const whileBlocked = await visit(100, TOY_SHOP);
  expect(await outcomeOf(decline)).toBe('invalid_input');
  await guardian.post('/card/unblock', { cardId: child.cardId });
  for (const entry of [bought, betting, whileBlocked, (await child.entries()).at(-1), {}])
    expect(await outcomeOf(entry)).toBe('invalid_input');

  const sibling = await addChild(server, guardian);
  expect(
    (await sibling.post('/requests', { id: newId(), kind: 'purchase', entryId: decline.id })).outcome,
  ).toBe('not_found');
  server.clock.advanceMinutes(24 * 60 + 1);
  expect(await outcomeOf(decline)).toBe('invalid_input');
  expect((await child.state()).pendingRequestCount).toBe(0);
  server.clock.advanceMinutes(-5);
  expect(await outcomeOf(decline)).toBe('ok');
});

test('one request at a time waits for each shop, however its name is spelt', async () => {
  const { child, decline, visit, askFor } = await newDeclinedChild(server);
  const tries = [decline, await visit(1000, { ...TOY_SHOP, merchant: 'brinquedos  piao' })];
  const replies = await times(2, (index) => askFor(tries[index]));
  expect(tally(replies, 'http')).toEqual({ 200: 1, 409: 1 });
  expect((await askFor(decline)).outcome).toBe('already_asked');
  expect((await askFor(await visit(1000, { ...TOY_SHOP, country: 'AR' }))).outcome).toBe('ok');
  await child.post(`/requests/${replies.find(({ request }) => request).request.id}/cancel`);
  expect((await askFor(decline)).outcome).toBe('ok');
});

test('approving gives a pass for 30 minutes from then, and sends no money unless told to', async () => {
  const { child, decline, askFor, approve, obstacles } = await newDeclinedChild(server);
  const asked = await askFor(decline);
  server.clock.advanceMinutes(45);
  const { request } = await approve(asked.request, { reply: 'Pode!' });
  expect(request).toMatchObject({ status: 'approved', approvedAmountCents: null, guardianReply: 'Pode!' });
  const expiresAt = new Date(Date.parse(request.decidedAt) + 30 * 60_000).toISOString();
  expect(await child.state()).toMatchObject({
    balanceCents: 2450,
    shops: [],
    passes: [{ entryId: decline.id, shopName: 'Brinquedos Pião', amountCents: 2990, expiresAt }],
  });
  expect(await obstacles(2990, TOY_SHOP)).toEqual(['funds']);
});

test('one approval clears every obstacle, and its repeat neither pays nor passes again', async () => {
  const { guardian, child, decline, askFor, approve, limit, shop, obstacles } =
    await newDeclinedChild(server);
  await limit(null, 'day', 1000);
  await shop('block', { entryId: decline.id });
  const { request } = await askFor(decline);
  expect((await approve(request, { amountCents: 2991 })).outcome).toBe('amount_above_request');
  expect((await approve(request, { amountCents: 540 })).request.approvedAmountCents).toBe(540);
  expect((await child.entries())[0].transfer).toMatchObject({ amountCents: 540, requestId: request.id });
  expect(await obstacles(2990, TOY_SHOP)).toEqual([]);

  expect((await approve(request, { amountCents: 540, scope: 'once' })).outcome).toBe('ok');
  for (const other of [{}, { amountCents: 540, scope: 'always' }])
    expect((await approve(request, other)).outcome).toBe('request_decided');
  expect(await child.state()).toMatchObject({ balanceCents: 0, passes: [], shops: [{ rule: 'block' }] });
  expect(await guardian.balance()).toBe(100_000 - 2990);
});

test('always also allows the shop, and for a nameless one changes nothing', async () => {
  const { child, decline, visit, askFor, approve } = await newDeclinedChild(server);
  const nameless = (await askFor(await visit(2990, { merchant: ' ' }))).request;
  expect((await approve(nameless, { scope: 'always', amountCents: 540 })).outcome).toBe('invalid_input');
  await approve((await askFor(decline)).request, { scope: 'always' });
  expect(await child.state()).toMatchObject({
    balanceCents: 2450,
    pendingRequestCount: 1,
    shops: [{ name: 'Brinquedos Pião', rule: 'allow' }],
    passes: [{ entryId: decline.id }],
  });
});

test('with a short bank balance the request stays pending, with no pass and no rule', async () => {
  const { child, decline, askFor, approve } = await newDeclinedChild(server, { bankCents: 2500 });
  expect(
    (await approve((await askFor(decline)).request, { scope: 'always', amountCents: 540 })).outcome,
  ).toBe('insufficient_balance');
  expect(await child.state()).toMatchObject({
    balanceCents: 2450,
    pendingRequestCount: 1,
    shops: [],
    passes: [],
  });
});

test('an unanswered request is cancelled after 24 hours, and the phones hear of it', async () => {
  const { child, decline, visit, askFor, approve } = await newDeclinedChild(server);
  const other = await visit(100);
  server.clock.advanceMinutes(23 * 60);
  const [answered, forgotten] = [await askFor(other), await askFor(decline), await child.ask(100)];
  server.clock.advanceMinutes(24 * 60 - 5);
  await server.services.dueWork.catchUp();
  expect((await approve(answered.request)).outcome).toBe('ok');
  const { revision } = await child.state();

  server.clock.advanceMinutes(5);
  expect((await approve(forgotten.request)).outcome).toBe('request_decided');
  await server.services.dueWork.catchUp();
  expect(await child.get(`/statement?childId=${child.id}&since=${revision}`)).toMatchObject({
    child: { pendingRequestCount: 1 },
    requests: [{ id: forgotten.request.id, status: 'cancelled', decidedBy: null }],
  });
});

test('cancelling a request whose time has just run out answers with it cancelled', async () => {
  const { child, decline, askFor } = await newDeclinedChild(server);
  const { request } = await askFor(decline);
  server.clock.advanceMinutes(24 * 60);
  expect((await child.post(`/requests/${request.id}/cancel`)).request.status).toBe('cancelled');
});
