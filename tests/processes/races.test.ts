import { expect, test } from 'vitest';

import { addChild, caller, newFamily, newId, read, tally, times } from '../support/api';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile();
const family = (options) => newFamily(cluster.at(0), options);
const via = (index, who) => who.with({ url: cluster.at(index).url });
const issuerVia = (index, event) => read(cluster.at(index).partners.issuer(event));

test('the same transfer sent 20 times at once moves money once', async () => {
  const { guardian, child } = await family();
  const order = { id: newId(), childId: child.id, amountCents: 5000 };
  expect(tally(await times(20, (index) => via(index, guardian).post('/transfers', order)))).toEqual({
    ok: 20,
  });
  expect([await guardian.balance(), (await child.entries()).length]).toEqual([95_000, 1]);
});

test('six families racing for one transfer id leave one winner', async () => {
  const families = await times(6, () => family());
  const id = newId();
  const replies = await Promise.all(
    families.map(({ guardian, child }, index) =>
      via(index, guardian).post('/transfers', { id, childId: child.id, amountCents: 1 }),
    ),
  );
  expect(tally(replies)).toEqual({ ok: 1, id_reused: 5 });
});

test('two children racing for one bank balance never overdraw it', async () => {
  const { guardian, child } = await family({ bankCents: 10_000 });
  const childIds = [child.id, (await addChild(cluster.at(0), guardian)).id];
  const replies = await times(20, (index) =>
    via(index, guardian).post('/transfers', { id: newId(), childId: childIds[index % 2], amountCents: 3000 }),
  );
  expect([tally(replies), await guardian.balance()]).toEqual([{ ok: 3, insufficient_balance: 17 }, 1000]);
});

test('sending, taking back and reversing at once never deadlock', async () => {
  const { guardian, child } = await family({ childCents: 50_000 });
  const purchase = await child.buy(1000);
  const transfer = (index, direction) =>
    via(index, guardian).post('/transfers', { id: newId(), childId: child.id, amountCents: 100, direction });
  const replies = await times(30, (index) =>
    Promise.all([transfer(index, 'to_child'), transfer(index + 1, 'to_guardian'), purchase.reverse(1)]),
  );
  expect([tally(replies.flat()), await guardian.balance(), (await child.state()).balanceCents]).toEqual([
    { ok: 90 },
    50_000,
    49_030,
  ]);
});

test('eight R$20 purchases at once on R$50 approve two', async () => {
  const { child } = await family({ childCents: 5000 });
  expect(tally(await times(8, (index) => issuerVia(index, child.purchase(2000))), 'status')).toEqual({
    approved: 2,
    declined: 6,
  });
  expect((await child.state()).balanceCents).toBe(1000);
});

test('a purchase waiting behind a block is declined', async () => {
  const { guardian, child } = await family({ childCents: 5000 });
  const release = await cluster.holdChild(child.id);

  const block = guardian.post('/card/block', { cardId: child.cardId });
  await expect.poll(cluster.callsWaiting).toBe(1);
  const purchase = issuerVia(1, child.purchase(100));
  await expect.poll(cluster.callsWaiting).toBe(2);
  await release();
  expect([(await block).card.state, (await purchase).declineReason]).toEqual(['blocked', 'blocked']);
});

test('a purchase and its reversal, each delivered ten times, have one effect each', async () => {
  const { child } = await family({ childCents: 5000 });
  const purchase = child.purchase(2000);
  const reversal = { id: newId(), type: 'purchase.reversed', purchaseId: purchase.id, amountCents: 500 };
  expect(tally(await times(10, (index) => issuerVia(index, purchase)), 'status')).toEqual({ approved: 10 });
  expect(tally(await times(10, (index) => issuerVia(index, reversal)), 'creditedCents')).toEqual({ 500: 10 });
  expect((await child.entries()).map(({ balanceAfterCents }) => balanceAfterCents)).toEqual([
    3500, 3000, 5000,
  ]);
});

test("transfers piled up behind one child's lock take one connection, and hold up no other family", async () => {
  const [stuck, other] = await times(2, () => family({ childCents: 5000 }));
  const release = await cluster.holdChild(stuck.child.id);
  const pile = times(10, () => stuck.child.receive(100));
  await expect.poll(cluster.callsWaiting).toBe(1);

  const others = [(await other.child.buy(100)).status, (await other.child.receive(1)).outcome];
  expect([...others, await cluster.callsWaiting()]).toEqual(['approved', 'ok', 1]);
  await release();
  expect(tally(await pile)).toEqual({ ok: 10 });
});

test('two card requests at once make one card', async () => {
  const { guardian, child } = await family();
  expect(
    tally(
      await times(2, (index) =>
        via(index, guardian).post('/card/request', { id: newId(), childId: child.id }),
      ),
    ),
  ).toEqual({ ok: 1, card_exists: 1 });
});

test("phones changing different switches at once don't undo each other", async () => {
  const { guardian, child } = await family();
  const changes = [
    { categories: { online: true } },
    { categories: { transport: true } },
    { allowAbroad: true },
  ];
  await times(3, (index) =>
    via(index, guardian).put('/restrictions', { childId: child.id, ...changes[index] }),
  );
  expect(await child.state()).toMatchObject({
    allowAbroad: true,
    categories: { online: true, transport: true, other: false },
  });
});

test('twelve requests at once leave five pending', async () => {
  const { child } = await family();
  const replies = await times(12, (index) =>
    via(index, child).post('/requests', { id: newId(), amountCents: 100, reason: 'Lanche' }),
  );
  expect([tally(replies), (await child.state()).pendingRequestCount]).toEqual([
    { ok: 5, too_many_pending: 7 },
    5,
  ]);
});

test('two identical requests, each approved ten times at once, are paid once each', async () => {
  const { guardian, child } = await family();
  for (const { request } of await times(2, () => child.ask(3000))) {
    expect(
      tally(
        await times(10, (index) =>
          via(index, guardian).post(`/requests/${request.id}/decision`, { decision: 'approve' }),
        ),
      ),
    ).toEqual({ ok: 10 });
  }
  expect((await child.state()).balanceCents).toBe(6000);
});

test('approve against cancel has one winner, and the other is told', async () => {
  const { guardian, child } = await family();
  let paidCents = 0;
  for (let round = 0; round < 10; round++) {
    const path = `/requests/${(await child.ask(100)).request.id}`;
    const replies = await Promise.all([
      via(0, guardian).post(`${path}/decision`, { decision: 'approve' }),
      via(1, child).post(`${path}/cancel`),
    ]);
    expect(tally(replies)).toEqual({ ok: 1, request_decided: 1 });
    if (replies[0].outcome === 'ok') paidCents += 100;
  }
  expect((await child.state()).balanceCents).toBe(paidCents);
});

test('the limit on wrong passwords is shared between processes', async () => {
  const replies = await times(12, (index) =>
    caller(cluster.at(index).url).post('/auth/login', { email: 'ana@example.com', password: 'wrong horse' }),
  );
  expect(tally(replies)).toEqual({ invalid_credentials: 10, rate_limited: 2 });
});

test.each([
  ['UPDATE children SET "savedCents" = "balanceCents" + 1', /savings_within_balance/],
  [
    `INSERT INTO entries (id, "childId", sequence, revision, kind, "refId", "amountCents", "balanceAfterCents", "occurredAt")
      SELECT id, id, "lastSequence" + 1, revision, 'transfer_out', id, -"balanceCents" - 1, -1, now() FROM children`,
    /only_a_clearing_overdraws/,
  ],
  ['UPDATE guardians SET "balanceCents" = -1', /check constraint/],
  ['UPDATE entries SET "amountCents" = 1', /never rewritten/],
  ['DELETE FROM bank_movements', /never rewritten/],
  [
    `INSERT INTO cards SELECT gen_random_uuid(), "childId", 'active', last4, "nameOnCard", now(), now() FROM cards`,
    /one_live_card_per_child/,
  ],
])('the database by itself refuses %s', async (sql, reason) => {
  await family({ childCents: 100 });
  await expect(cluster.sql(sql)).rejects.toThrow(reason);
});
