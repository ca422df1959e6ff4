import { expect, test } from 'vitest';

import { newId, times } from '../support/api';
import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test.each([
  [3300, ['card_purchase -3000', 'card_purchase -300']],
  [3000, ['card_purchase -3000']],
  [2500, ['card_purchase -3000', 'reversal 500']],
])('R$30 that clears at %i after the card is blocked posts only the difference', async (cents, moves) => {
  const holder = await newCardHolder(server);
  const purchaseId = await holder.authorise(3000);
  const { child } = await holder.guardian.post('/card/block', { cardId: holder.child.cardId });

  expect((await holder.clear(cents, purchaseId, { merchant: 'PADARIA LTDA' })).chargedCents).toBe(cents);
  expect([await holder.balance(), await holder.moves()]).toEqual([5000 - cents, moves]);
  const purchase = {
    merchantName: 'Padaria Estrela',
    amountCents: 3000,
    chargedCents: cents,
    status: 'approved',
  };
  const { entries } = await holder.child.get(`/statement?childId=${child.id}&since=${child.revision}`);
  expect(entries).toMatchObject(moves.map(() => ({ purchase })));
});

test('a fare taken offline is a purchase of its own, though transport is off', async () => {
  const holder = await newCardHolder(server, { categories: [] });
  expect((await holder.clear(500, undefined, { mcc: '4111' })).chargedCents).toBe(500);
  expect(await holder.newest()).toMatchObject({
    kind: 'card_purchase',
    balanceAfterCents: 4500,
    purchase: {
      category: 'transport',
      declineReason: null,
      obstacles: [],
      cardLast4: '4821',
      cardLost: false,
    },
  });
});

test('clearings add up, a repeat gets its first answer, and a reversal after one does nothing', async () => {
  const holder = await newCardHolder(server);
  const [purchaseId, id] = [await holder.authorise(3000), newId()];
  await times(3, () => holder.clear(1000, purchaseId, { id }));

  expect((await holder.clear(2000, purchaseId)).chargedCents).toBe(3000);
  expect((await holder.clear(1000, purchaseId, { id })).chargedCents).toBe(1000);
  expect((await holder.clear(1001, purchaseId, { id })).outcome).toBe('id_reused');
  for (const amountCents of [undefined, 100, 9999])
    expect((await holder.reverse(purchaseId, { amountCents })).creditedCents).toBe(0);
  expect(await holder.moves()).toEqual(['card_purchase -3000', 'reversal 2000', 'card_purchase -2000']);
});

test('a clearing that overtakes its purchase opens it, and the purchase is then approved and changes nothing', async () => {
  const holder = await newCardHolder(server, { categories: [] });
  const id = newId();
  await holder.clear(3300, id);

  for (const reply of await times(2, () => holder.child.buy(3000, { id })))
    expect(reply).toMatchObject({ status: 'approved', declineReason: null });
  expect(await holder.moves()).toEqual(['card_purchase -3300']);
  expect((await holder.newest()).purchase.amountCents).toBe(3300);
});

test('a declined purchase that clears all the same is charged as another, which its later events reach', async () => {
  const holder = await newCardHolder(server, { categories: [] });
  const purchaseId = await holder.authorise(500);
  await holder.clear(300, purchaseId);
  expect((await holder.clear(200, purchaseId)).chargedCents).toBe(500);
  await holder.credit(100, purchaseId);

  const [, , charge, decline] = await holder.child.entries();
  expect(decline.purchase).toMatchObject({ status: 'declined', declineReason: 'category', chargedCents: 0 });
  expect(charge.purchase).toMatchObject({ status: 'approved', declineReason: null, chargedCents: 400 });
  expect((await holder.child.buy(500, { id: purchaseId })).status).toBe('declined');
});

test.each(['before', 'after'])(
  "a clearing that names another card's purchase, %s it comes, leaves it alone",
  async (when) => {
    const [mine, theirs] = await times(2, () => newCardHolder(server));
    const id = newId();
    const steps = [() => mine.clear(700, id), () => theirs.child.buy(3000, { id })];
    for (const step of when === 'before' ? steps : steps.reverse()) await step();
    expect([await mine.balance(), await theirs.balance()]).toEqual([4300, 2000]);

    expect((await theirs.reverse(id)).creditedCents).toBe(3000);
    expect([await mine.balance(), await theirs.balance()]).toEqual([4300, 5000]);
  },
);

test('a refund above the purchase is credited whole, and the purchase is reversed until it is charged again', async () => {
  const holder = await newCardHolder(server);
  const purchaseId = await holder.authorise(3000);

  expect((await holder.credit(3050, purchaseId)).creditedCents).toBe(3050);
  expect(await holder.newest()).toMatchObject({
    kind: 'reversal',
    cause: 'credit',
    balanceAfterCents: 5050,
    purchase: { chargedCents: 0, status: 'reversed' },
  });
  await holder.clear(3000, purchaseId);
  await holder.clear(3050, purchaseId);
  expect(await holder.newest()).toMatchObject({
    balanceAfterCents: 2000,
    purchase: { chargedCents: 3000, status: 'approved' },
  });
});

test("a credit that names no purchase, or an unknown, declined or another card's one, stands alone", async () => {
  const [holder, other] = await times(2, () => newCardHolder(server));
  await holder.authorise(3000);
  for (const purchaseId of [
    undefined,
    '',
    newId(),
    await holder.authorise(9000),
    await other.authorise(3000),
  ]) {
    const id = newId();
    expect(await times(2, () => holder.credit(100, purchaseId, { id }))).toMatchObject([
      { creditedCents: 100 },
      { creditedCents: 100 },
    ]);
    expect((await holder.newest()).purchase).toMatchObject({
      amountCents: 100,
      chargedCents: 0,
      merchantName: '',
      shopName: 'MCC 0000',
      mcc: '0000',
      country: 'BR',
      declineReason: null,
    });
  }
  expect(await holder.child.state()).toMatchObject({ balanceCents: 2500, unexplainedCount: 1 });
  expect(await other.balance()).toBe(2000);
});

test('a category holds what its purchases cost now, in the period when they were first made', async () => {
  const holder = await newCardHolder(server);
  const spentOnDay = async (day) => {
    const [from, to] = [day - 0.5, day + 0.5].map((days) =>
      new Date(Date.now() + days * 86_400_000).toISOString(),
    );
    const totals = await holder.child.get(
      `/statement/summary?childId=${holder.child.id}&from=${from}&to=${to}`,
    );
    return [totals.spentByCategory.snack_bars, totals.spentByCategory.other, totals.outCents];
  };
  const [tipped, refunded] = [await holder.authorise(3000), await holder.authorise(1000)];
  server.clock.advanceMinutes(24 * 60);
  await holder.clear(3300, tipped);
  await holder.credit(1050, refunded);
  await holder.credit(100);
  expect([await spentOnDay(0), await spentOnDay(1)]).toEqual([
    [3300, 0, 4000],
    [0, 0, 300],
  ]);
});

test('a purchase asks for one explanation, which all its entries show, whichever one it is given for', async () => {
  const holder = await newCardHolder(server);
  const { child } = holder;
  const purchaseId = await holder.authorise(3000);
  await holder.clear(3300, purchaseId);
  const [tip, first] = await child.entries();
  const standing = async () => {
    const { entries } = await child.get(`/statement?childId=${child.id}&purchaseId=${first.refId}`);
    return [(await child.state()).unexplainedCount, ...entries.map((entry) => entry.justification?.text)];
  };
  expect(await standing()).toEqual([1, undefined, undefined]);

  await child.explain(tip.id, { text: 'Pão' });
  await child.explain(first.id, { text: 'Bolo' });
  await holder.credit(100, purchaseId);
  expect(await standing()).toEqual([0, 'Bolo', 'Bolo', 'Bolo']);
  await child.post('/justifications/remove', { id: newId(), targetType: 'entry', targetId: tip.id });
  expect(await standing()).toEqual([1, undefined, undefined, undefined]);
});

test('bad amounts and unknown cards are refused, and a misspelt part is never taken for the whole', async () => {
  const holder = await newCardHolder(server);
  const purchaseId = await holder.authorise(3000);
  for (const send of [holder.clear, holder.credit]) {
    for (const cents of [0, -1, 1.5, '100', null])
      expect((await send(cents, purchaseId)).outcome).toBe('invalid_input');
    expect((await send(100, purchaseId, { cardId: newId() })).outcome).toBe('not_found');
  }
  for (const field of ['amount', 'amount_cents', 'AmountCents'])
    expect((await holder.reverse(purchaseId, { [field]: 100 })).error.fields).toHaveProperty(field);
  expect(await holder.balance()).toBe(2000);
  expect((await holder.reverse(purchaseId, { amountCents: 100, amountUsd: 20 })).creditedCents).toBe(100);
  expect((await holder.reverse(purchaseId, { amountCents: null, why: 'expired' })).creditedCents).toBe(2900);
});
