import { expect, test } from 'vitest';

import { addChild, newId } from '../support/api';
import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const CANTEEN = { merchant: 'PAG*CANTINA SÃO JOSÉ', mcc: '8211' };

test('an allowed shop needs no category, and opens no other shop of its kind', async () => {
  const { shop, visit, obstacles } = await newRuledChild(server, { categories: [] });
  const { child } = await shop('allow', { entryId: (await visit(800, CANTEEN)).id });
  expect(child.shops).toMatchObject([
    { id: expect.any(String), name: 'Cantina São José', country: 'BR', rule: 'allow' },
  ]);
  expect(await obstacles(800, CANTEEN)).toEqual([]);
  expect(await obstacles(800, { ...CANTEEN, merchant: 'Escola de Dança' })).toEqual(['category']);
});

test('an allowed shop needs no abroad, while limits and funds still apply', async () => {
  const { shop, visit, obstacles, limit } = await newRuledChild(server);
  const abroad = { country: 'ARG' };
  await shop('allow', { entryId: (await visit(800, { country: 'AR' })).id });
  await limit('snack_bars', 'day', 1000);
  expect([
    await obstacles(800, abroad),
    await obstacles(800, abroad),
    await obstacles(60_000, abroad),
  ]).toEqual([[], ['limit'], ['funds', 'limit']]);
});

test('a shop is its name in a country, whatever the case, accents, spacing or processor', async () => {
  const { shop, visit, obstacles, restrict } = await newRuledChild(server);
  await restrict({ allowAbroad: true });
  await shop('block', { entryId: (await visit(100, CANTEEN)).id });
  for (const merchant of [
    'cantina sao jose',
    'MP *CantinaSaoJose',
    ' Cantina São José'.normalize('NFD'),
    'CANTINA SAO JOSE       SAO PAULO     BRA',
  ])
    expect(await obstacles(100, { merchant, country: '076' }), merchant).toEqual(['shop']);
  expect(await obstacles(100, { ...CANTEEN, country: 'PT' })).toEqual([]);
  expect(await obstacles(100, { merchant: 'Cantina São José 2' })).toEqual([]);
});

test("allowing holds only for each entry's code and channel, and blocking holds for all", async () => {
  const { shop, visit, obstacles } = await newRuledChild(server, { categories: [] });
  const tills = [CANTEEN, { ...CANTEEN, channel: 'online' }, { ...CANTEEN, mcc: '5945' }];
  async function atEachTill() {
    const found = [];
    for (const till of tills) found.push((await obstacles(100, till))[0]);
    return found;
  }
  await shop('allow', { entryId: (await visit(100, tills[0])).id });
  expect(await atEachTill()).toEqual([undefined, 'category', 'category']);
  const { child } = await shop('allow', { entryId: (await visit(100, tills[1])).id });
  expect(await atEachTill()).toEqual([undefined, undefined, 'category']);
  expect(child.shops).toHaveLength(1);
  await shop('block', { shopId: child.shops[0].id });
  expect(await atEachTill()).toEqual(['shop', 'shop', 'shop']);
});

test("a rule is made from any of a shop's entries, keeps its id through changes, and can be removed twice", async () => {
  const { shop, obstacles, newest, child } = await newRuledChild(server);
  await (await child.buy(500)).reverse();
  const { id: entryId, kind } = await newest();
  const [listed] = (await shop('block', { entryId })).child.shops;
  expect([kind, await obstacles(100)]).toEqual(['reversal', ['shop']]);
  expect((await shop('block', { entryId })).child.shops).toEqual([listed]);
  expect((await shop('allow', { shopId: listed.id })).child.shops).toEqual([{ ...listed, rule: 'allow' }]);
  for (const which of [{ shopId: listed.id }, { shopId: listed.id }, { entryId }])
    expect((await shop(null, which)).child.shops).toEqual([]);
  expect(await obstacles(100)).toEqual([]);
});

test('an adult-only merchant cannot be allowed, by its own entry, by a block or through a namesake', async () => {
  const { shop, visit, obstacles } = await newRuledChild(server);
  const { id: entryId } = await visit(100, { mcc: '7995' });
  expect((await shop('allow', { entryId })).outcome).toBe('invalid_input');
  const [{ id: shopId }] = (await shop('block', { entryId })).child.shops;
  expect((await shop('allow', { shopId })).outcome).toBe('invalid_input');
  expect((await shop('allow', { entryId: (await visit(100)).id })).outcome).toBe('ok');
  expect(await obstacles(100, { mcc: '7995' })).toEqual(['category']);
});

test("a rule for no shop, or for another child's, is refused and changes nothing", async () => {
  const { shop, visit, guardian, child } = await newRuledChild(server);
  const sibling = await addChild(server, guardian, { paired: false });
  await sibling.giveCard();
  await sibling.buy(100);
  const [theirs] = await sibling.entries();
  const blocked = await guardian.put('/shops', { childId: sibling.id, entryId: theirs.id, rule: 'block' });
  const [{ id: shopId }] = blocked.child.shops;
  await child.receive(1, { id: theirs.purchase.id });
  const [transfer] = await child.entries();
  const [named, nameless] = [await visit(100), await visit(100, { merchant: ' ' })];
  expect(named.purchase.status).toBe('approved');

  const before = await child.state();
  for (const [outcome, rule, which] of [
    ['invalid_input', 'block', { entryId: nameless.id }],
    ['invalid_input', 'allow', { entryId: nameless.id }],
    ['invalid_input', 'block', { entryId: transfer.id }],
    ['invalid_input', 'block', {}],
    ['invalid_input', 'block', { entryId: named.id, shopId }],
    ['invalid_input', 'deny', { entryId: named.id }],
    ['invalid_input', undefined, { entryId: named.id }],
    ['not_found', 'block', { entryId: theirs.id }],
    ['not_found', 'block', { entryId: newId() }],
    ['not_found', 'allow', { shopId }],
  ])
    expect((await shop(rule, which)).outcome, JSON.stringify([rule, which])).toBe(outcome);
  expect(await child.state()).toEqual(before);
  await shop(null, { shopId });
  expect(await sibling.state()).toEqual(blocked.child);
});

test('the longest name that a shop can send can be blocked', async () => {
  const { shop, visit, obstacles } = await newRuledChild(server);
  const merchant = '\ufdfa'.repeat(200);
  await shop('block', { entryId: (await visit(100, { merchant })).id });
  expect(await obstacles(100, { merchant })).toEqual(['shop']);
});

test('the 101st shop is too many, while a listed one can still change', async () => {
  const { shop, child } = await newRuledChild(server);
  for (let index = 0; index < 101; index++)
    await child.buy(1, { merchant: `Loja ${index}`, type: 'purchase.cleared' });
  const [last, ...entries] = await child.entries();
  for (const { id } of entries.slice(0, 100)) await shop('block', { entryId: id });
  expect(await shop('block', { entryId: last.id })).toMatchObject({ http: 422, outcome: 'too_many' });
  expect((await shop('allow', { entryId: entries[0].id })).child.shops).toHaveLength(100);
  await shop(null, { entryId: entries[0].id });
  expect((await shop('block', { entryId: last.id })).child.shops).toHaveLength(100);
});
