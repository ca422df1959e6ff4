import { expect, test } from 'vitest';

import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const TOYS = { merchant: 'Brinquedos Pião', mcc: '5945' };

async function childWithPass(at = TOYS) {
  const ruled = await newRuledChild(server, { categories: [] });
  const decline = await ruled.visit(2990, at);
  await ruled.pass(decline);
  return { ...ruled, decline, passes: async () => (await ruled.child.state()).passes };
}

test('a pass lifts shop, category, abroad and limit for one purchase, which counts toward limits', async () => {
  const { visit, shop, limit, pass, obstacles, spent, child } = await newRuledChild(server, {
    categories: [],
  });
  const abroad = { ...TOYS, country: 'AR' };
  await limit(null, 'month', 1000);
  const decline = await visit(2990, abroad);
  await shop('block', { entryId: decline.id });
  await pass(decline);
  expect((await child.state()).passes).toMatchObject([
    { id: expect.any(String), entryId: decline.id, shopName: 'Brinquedos Pião', amountCents: 2990 },
  ]);
  expect(await obstacles(2000, { ...abroad, merchant: 'SUMUP *BRINQUEDOS PIAO' })).toEqual([]);
  expect(await obstacles(990, abroad)).toEqual(['shop', 'category', 'abroad', 'limit']);
  expect([await spent(), (await child.state()).passes]).toEqual([[2000], []]);
});

test('a pass holds for no greater amount, and no other shop, country, code or channel', async () => {
  const { obstacles } = await childWithPass();
  expect(await obstacles(2991, TOYS)).toEqual(['category']);
  for (const other of [
    { merchant: 'Brinquedos Bola' },
    { country: 'PT' },
    { mcc: '5816' },
    { channel: 'online' },
  ])
    expect(await obstacles(100, { ...TOYS, ...other })).toContain('category');
  expect(await obstacles(2990, TOYS)).toEqual([]);
});

test('a pass never lifts blocked or funds, and outlives such a decline', async () => {
  const { obstacles, guardian, child } = await childWithPass();
  await guardian.post('/card/block', { cardId: child.cardId });
  await child.receive(50_000, { direction: 'to_guardian' });
  expect(await obstacles(2990, TOYS)).toEqual(['blocked', 'funds']);
  await guardian.post('/card/unblock', { cardId: child.cardId });
  await child.receive(2990);
  expect(await obstacles(2990, TOYS)).toEqual([]);
});

test('neither a card check nor a purchase that did not need it uses a pass up', async () => {
  const { obstacles, restrict, passes, child } = await childWithPass();
  expect((await child.buy(0, TOYS)).status).toBe('approved');
  await restrict({ categories: { toys_games: true } });
  expect(await obstacles(2990, TOYS)).toEqual([]);
  expect(await passes()).toHaveLength(1);
});

test('a repeat of the purchase that used a pass is still approved, and its reversal brings no pass back', async () => {
  const { authorise, reverse, obstacles, child } = await childWithPass();
  const id = await authorise(2990, TOYS);
  expect((await child.buy(2990, { ...TOYS, id })).status).toBe('approved');
  await reverse(id);
  expect(await obstacles(2990, TOYS)).toEqual(['category']);
});

test('a pass ends 30 minutes after it was given, with no new revision', async () => {
  const { visit, pass, obstacles, child } = await newRuledChild(server, { categories: [] });
  const decline = await visit(2990, TOYS);
  server.clock.advanceMinutes(60);
  await pass(decline);
  server.clock.advanceMinutes(29);
  expect((await child.buy(0, TOYS)).status).toBe('approved');
  const { revision, passes } = await child.state();
  expect(Date.parse(passes[0].expiresAt) - server.clock.now()).toBeLessThanOrEqual(60_000);
  server.clock.advanceMinutes(1);
  expect(await child.state()).toMatchObject({ revision, passes: [] });
  expect(await obstacles(2990, TOYS)).toEqual(['category']);
});

test("a pass replaces the earlier one at its shop, and leaves another shop's", async () => {
  const { visit, pass, passes, obstacles } = await childWithPass();
  await pass(await visit(700));
  await pass(await visit(500, { ...TOYS, channel: 'online' }));
  expect((await passes()).map(({ amountCents }) => amountCents)).toEqual([700, 500]);
  expect(await obstacles(2990, TOYS)).toEqual(['category']);
});

test('a nameless purchase can get a pass, which opens no named shop', async () => {
  const nameless = { ...TOYS, merchant: '' };
  const { obstacles } = await childWithPass(nameless);
  expect([await obstacles(2990, TOYS), await obstacles(2990, nameless)]).toEqual([['category'], []]);
});

test('always also allows the shop, where the limits hold again after the pass', async () => {
  const { visit, pass, limit, obstacles } = await newRuledChild(server, { categories: [] });
  await limit(null, 'purchase', 1000);
  await pass(await visit(2990, TOYS), 'always');
  expect([await obstacles(2990, TOYS), await obstacles(2990, TOYS), await obstacles(1000, TOYS)]).toEqual([
    [],
    ['limit'],
    [],
  ]);
});

test('closing the account ends its passes', async () => {
  const { guardian, child } = await childWithPass();
  expect((await guardian.post(`/children/${child.id}/close`)).child.passes).toEqual([]);
});
