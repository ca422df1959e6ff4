import { MAX_AMOUNT_CENTS } from '@pataca/domain';
import { expect, test } from 'vitest';

import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const BOOKS = { merchant: 'Livraria', mcc: '5942' };

test.each(['day', 'week', 'month'])(
  'a limit for a %s holds to the centavo, and a decline counts nothing',
  async (period) => {
    const { limit, obstacles, spent, balance } = await newRuledChild(server);
    expect((await limit(null, period, 1200)).child.limits).toEqual([
      {
        category: null,
        period,
        amountCents: 1200,
        spentCents: 0,
        resetsAt: expect.stringMatching(/T03:00:00.000Z$/),
      },
    ]);
    const tries = [
      await obstacles(400),
      await obstacles(801, BOOKS),
      await obstacles(800, BOOKS),
      await obstacles(1),
    ];
    expect(tries).toEqual([[], ['limit'], [], ['limit']]);
    expect([await spent(), await balance()]).toEqual([[1200], 48_800]);
  },
);

test('a limit on one purchase bounds each, and adds nothing up', async () => {
  const { limit, obstacles, child } = await newRuledChild(server);
  await limit(null, 'purchase', 1000);
  expect([await obstacles(1000), await obstacles(1000), await obstacles(1001)]).toEqual([[], [], ['limit']]);
  expect((await child.state()).limits).toMatchObject([{ spentCents: 0, resetsAt: null }]);
});

test("a category's limit counts only that category, and the tightest limit decides", async () => {
  const { limit, obstacles, spent } = await newRuledChild(server);
  await limit('snack_bars', 'day', 1000);
  await limit(null, 'week', 3000);
  expect([
    await obstacles(1001),
    await obstacles(2500, BOOKS),
    await obstacles(501),
    await obstacles(500),
  ]).toEqual([['limit'], [], ['limit'], []]);
  expect(await spent()).toEqual([500, 3000]);
});

test('a new limit starts from what was already spent, and neither a change nor removing it forgets that', async () => {
  const { limit, obstacles, spent, child } = await newRuledChild(server);
  await (await child.buy(900)).reverse(200);
  await child.buy(5000, BOOKS);
  await child.buy(99_999);
  await limit('snack_bars', 'month', 1000);
  await limit('snack_bars', 'month', 500);
  expect([await spent(), await obstacles(1)]).toEqual([[700], ['limit']]);
  expect((await child.buy(0)).status).toBe('approved');

  for (let time = 0; time < 2; time++)
    expect((await limit('snack_bars', 'month', null)).child.limits).toEqual([]);
  expect(await obstacles(300)).toEqual([]);
  expect((await limit('snack_bars', 'month', 2000)).child.limits).toMatchObject([{ spentCents: 1000 }]);
});

test('spending follows reversals, clearings and credits, and a repeated event counts once', async () => {
  const { limit, spent, authorise, clear, credit, reverse, obstacles, child } = await newRuledChild(server);
  await limit('snack_bars', 'month', 2000);
  const purchaseId = await authorise(1500);
  const steps = [
    [() => child.buy(1500, { id: purchaseId }), 1500],
    [() => reverse(purchaseId, { amountCents: 500 }), 1000],
    [() => clear(2600, purchaseId, BOOKS), 2600],
    [async () => expect(await obstacles(1)).toEqual(['limit']), 2600],
    [() => clear(300, null), 2900],
    [() => credit(600, purchaseId), 2300],
    [() => credit(9000, purchaseId), 300],
    [() => credit(300, 'never seen', { mcc: '5462' }), 300],
  ];
  for (const [step, spentCents] of steps) {
    await step();
    expect(await spent(), String(step)).toEqual([spentCents]);
  }
});

test('a decline names the first obstacle and lists them all, to the child too', async () => {
  const { limit, shop, visit, guardian, child } = await newRuledChild(server, { categories: [] });
  await limit(null, 'day', 100);
  await shop('block', { entryId: (await visit(1, { country: 'AR' })).id });
  await guardian.post('/card/block', { cardId: child.cardId });
  const { id } = await visit(50_001, { country: 'AR' });
  expect((await child.get(`/entries/${id}`)).entry.purchase).toMatchObject({
    declineReason: 'blocked',
    obstacles: ['blocked', 'shop', 'category', 'abroad', 'funds', 'limit'],
  });
  expect((await child.get('/me')).child).toEqual(await child.state());
});

test('a bad limit is refused by its field, and changes nothing', async () => {
  const { limit, child } = await newRuledChild(server);
  const { child: before } = await limit(null, 'day', MAX_AMOUNT_CENTS);
  const bad = [
    ...[0, -1, 1.5, '100', MAX_AMOUNT_CENTS + 1, undefined].map((cents) => [
      'amountCents',
      null,
      'day',
      cents,
    ]),
    ['category', 'sweets', 'day', 100],
    ['category', undefined, 'day', 100],
    ['period', null, 'year', 100],
  ];
  for (const [field, ...choice] of bad)
    expect((await limit(...choice)).error).toMatchObject({
      code: 'invalid_input',
      fields: { [field]: expect.any(String) },
    });
  expect(await child.state()).toEqual(before);
});

test('each accepted call raises rulesRevision, an older one is stale, and a closed account takes none', async () => {
  const { limit, shop, visit, guardian, child } = await newRuledChild(server);
  const { id: entryId } = await visit(100);
  const calls = [(more) => limit(null, 'day', null, more), (more) => shop(null, { entryId, ...more })];
  for (const call of calls) {
    const { rulesRevision } = await child.state();
    expect((await call({ rulesRevision })).child.rulesRevision).toBe(rulesRevision + 1);
    expect((await call({ rulesRevision })).outcome).toBe('stale');
  }
  await guardian.post(`/children/${child.id}/close`);
  for (const call of calls) expect((await call()).outcome).toBe('account_closed');
});

test('switches and limits are set by one call, or not at all', async () => {
  const { restrict, child } = await newRuledChild(server, { categories: [] });
  const limits = [
    { category: 'snack_bars', period: 'day', amountCents: 1200 },
    { category: null, period: 'week', amountCents: 6000 },
  ];
  const [before, categories] = [await child.state(), { snack_bars: true }];
  expect(
    (await restrict({ categories, limits: [...limits, { ...limits[0], amountCents: 0 }] })).outcome,
  ).toBe('invalid_input');
  expect(await child.state()).toEqual(before);
  expect((await restrict({ categories, limits })).child).toMatchObject({
    categories,
    limits,
    revision: before.revision + 1,
  });
});
