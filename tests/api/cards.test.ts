import { expect, test } from 'vitest';

import { caller, newFamily, newId, read } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const issuer = (event) => read(server.partners.issuer(event));

test('a card goes from ordered to issued, active, blocked and lost, and then a new one may be asked for', async () => {
  const { guardian, child } = await newFamily(server);
  const cardId = newId();
  const act = async (action) => {
    const { card, outcome } = await guardian.post(`/card/${action}`, { cardId });
    return card?.state ?? outcome;
  };
  const orders = async () => (await read(server.partners.cardOrders())).orders;

  expect((await guardian.post('/card/request', { id: cardId, childId: child.id })).card).toMatchObject({
    id: cardId,
    state: 'requested',
    last4: null,
  });
  expect((await guardian.post('/card/request', { id: newId(), childId: child.id })).outcome).toBe(
    'card_exists',
  );
  expect(await orders()).toEqual([{ cardId, nameOnCard: 'LUNA', bankAccountId: guardian.bankAccountId }]);
  expect(await act('activate')).toBe('card_state');

  await issuer({ type: 'card.issued', cardId, last4: '0042' });
  expect(await orders()).toEqual([]);
  const states = [];
  for (const action of ['unblock', 'activate', 'block', 'block', 'activate', 'unblock', 'lost', 'unblock'])
    states.push(await act(action));
  expect(states).toEqual([
    'card_state',
    'active',
    'blocked',
    'blocked',
    'card_state',
    'active',
    'cancelled',
    'card_state',
  ]);
  expect((await child.state()).card).toMatchObject({ state: 'cancelled', last4: '0042' });
  expect((await guardian.post('/card/request', { id: newId(), childId: child.id })).card.state).toBe(
    'requested',
  );
});

test('a card cancelled before it was issued stays cancelled', async () => {
  const { guardian, child } = await newFamily(server);
  const { card } = await guardian.post('/card/request', { id: newId(), childId: child.id });
  await guardian.post('/card/lost', { cardId: card.id });
  expect((await issuer({ type: 'card.issued', cardId: card.id, last4: '1111' })).card.state).toBe(
    'cancelled',
  );
});

test('each rule declines until the guardian lifts it, and a decline moves no money', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 1000, categories: [] });
  const dinner = { mcc: '5812', country: 'jp', originalAmount: 550, originalCurrency: 'JPY' };
  await guardian.post('/card/block', { cardId: child.cardId });
  const lifts = {
    blocked: () => guardian.post('/card/unblock', { cardId: child.cardId }),
    category: () => guardian.put('/restrictions', { childId: child.id, categories: { restaurants: true } }),
    abroad: () => guardian.put('/restrictions', { childId: child.id, allowAbroad: true }),
    funds: () => child.receive(1000),
  };
  for (const [declineReason, lift] of Object.entries(lifts)) {
    expect(await child.buy(2000, dinner)).toMatchObject({ http: 200, status: 'declined', declineReason });
    expect((await child.entries())[0]).toMatchObject({
      kind: 'card_decline',
      amountCents: 0,
      balanceAfterCents: 1000,
      purchase: { amountCents: 2000, declineReason },
    });
    await lift();
  }
  expect(await child.buy(2000, dinner)).toMatchObject({ status: 'approved', declineReason: null });
  expect((await child.entries())[0]).toMatchObject({
    amountCents: -2000,
    balanceAfterCents: 0,
    purchase: { ...dinner, country: 'JP', category: 'restaurants' },
  });
});

test('a declined event delivered again stays declined after the rule was lifted', async () => {
  const { child } = await newFamily(server, { childCents: 100 });
  const id = newId();
  await child.buy(500, { id });
  await child.receive(1000);
  expect((await child.buy(500, { id })).declineReason).toBe('funds');
  expect((await child.buy(400, { id })).outcome).toBe('id_reused');
});

test('a lost card stays dead beside its active replacement, and its purchases can still be reversed', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const [cardId, purchase] = [child.cardId, await child.buy(2000)];
  await guardian.post('/card/lost', { cardId });
  await child.giveCard();

  expect((await child.buy(100, { cardId })).declineReason).toBe('blocked');
  expect((await purchase.reverse()).creditedCents).toBe(2000);
  expect((await child.state()).balanceCents).toBe(5000);
});

test('optional fields that are null or blank count as absent', async () => {
  const { child } = await newFamily(server, { childCents: 100 });
  await child.buy(100, { channel: null, originalAmount: null, originalCurrency: '' });
  expect((await child.entries())[0].purchase).toMatchObject({ channel: 'in_store', originalCurrency: null });
});

test('a card check follows the rules and writes no entry', async () => {
  const { child } = await newFamily(server, { childCents: 100 });
  const check = await child.buy(0);
  expect([
    check.status,
    (await child.buy(0, { country: 'US' })).declineReason,
    (await check.reverse()).creditedCents,
  ]).toEqual(['approved', 'abroad', 0]);
  expect(await child.entries()).toHaveLength(1);
});

test('reversals may be partial and repeated, and never exceed the purchase', async () => {
  const { child } = await newFamily(server, { childCents: 5000 });
  const purchase = await child.buy(2000);
  const id = newId();

  expect([
    (await purchase.reverse(500, { id })).creditedCents,
    (await purchase.reverse(500, { id })).creditedCents,
  ]).toEqual([500, 500]);
  expect(await child.state()).toMatchObject({ balanceCents: 3500, unexplainedCount: 1 });
  expect((await purchase.reverse(1501)).outcome).toBe('over_reversed');
  expect([(await purchase.reverse()).creditedCents, (await purchase.reverse()).creditedCents]).toEqual([
    1500, 0,
  ]);
  expect(await child.state()).toMatchObject({ balanceCents: 5000, unexplainedCount: 0 });
  expect((await child.entries()).map(({ kind, purchase }) => [kind, purchase?.status])).toEqual([
    ['reversal', 'reversed'],
    ['reversal', 'reversed'],
    ['card_purchase', 'reversed'],
    ['transfer_in', undefined],
  ]);
});

test('a reversal that comes before its purchase is 404, and its retry is judged afresh', async () => {
  const { child } = await newFamily(server, { childCents: 5000 });
  const reversal = { id: newId(), type: 'purchase.reversed', purchaseId: 'late-purchase' };
  expect((await issuer(reversal)).http).toBe(404);
  await child.buy(700, { id: 'late-purchase' });
  expect((await issuer(reversal)).creditedCents).toBe(700);
});

test('reversing a declined purchase credits nothing', async () => {
  const { child } = await newFamily(server, { childCents: 100 });
  expect((await (await child.buy(900)).reverse(900)).creditedCents).toBe(0);
  expect((await child.state()).balanceCents).toBe(100);
});

test('the issuer simulator answers with the decision of the signed route', async () => {
  const { child } = await newFamily(server, { childCents: 5000, categories: [] });
  const attempt = {
    cardId: child.cardId,
    merchant: 'Cantina Bella',
    mcc: '5812',
    country: 'BR',
    amountCents: 2000,
  };
  expect(
    await caller(server.url, { headers: { 'content-type': 'application/json' } }).post(
      '/dev/card-auth',
      attempt,
    ),
  ).toMatchObject({ status: 'declined', declineReason: 'category' });
});
