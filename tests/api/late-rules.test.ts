import { expect, test } from 'vitest';

import { newFamily, newId } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('a switch that arrives after a later one is stale, even if the later one changed nothing', async () => {
  const { guardian, child } = await newFamily(server);
  const { rulesRevision } = await child.state();
  const switchToys = (toys_games) =>
    guardian.put('/restrictions', { childId: child.id, categories: { toys_games }, rulesRevision });

  expect((await switchToys(false)).child.rulesRevision).toBe(rulesRevision + 1);
  expect(await switchToys(true)).toMatchObject({ http: 409, outcome: 'stale' });
  expect(await child.state()).toMatchObject({
    categories: { toys_games: false },
    rulesRevision: rulesRevision + 1,
  });
});

test('a late unblock does not undo a block, while a late block or loss is obeyed', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 100 });
  const { rulesRevision } = await guardian.post('/card/block', { cardId: child.cardId });
  const late = (action) => guardian.post(`/card/${action}`, { cardId: child.cardId, rulesRevision });

  expect(await late('block')).toMatchObject({ card: { state: 'blocked' }, rulesRevision: rulesRevision + 1 });
  expect((await late('unblock')).outcome).toBe('stale');
  expect((await late('block')).child.card.state).toBe('blocked');
  expect((await late('lost')).card.state).toBe('cancelled');
});

test('a card request repeats under its id, whatever revision the repeat names', async () => {
  const { guardian, child } = await newFamily(server);
  const order = { id: newId(), childId: child.id };
  const request = async (rulesRevision) =>
    (await guardian.post('/card/request', { ...order, rulesRevision })).outcome;
  expect([await request(7), await request(0), await request(0), await request(1)]).toEqual([
    'stale',
    'ok',
    'ok',
    'ok',
  ]);
});

test('a call that is both wrong and late is told what is wrong, which reading again would not mend', async () => {
  const { guardian, child } = await newFamily(server);
  const late = { childId: child.id, rulesRevision: 7 };
  expect(
    (await guardian.put('/restrictions', { ...late, allowAbroad: true, abroadUntil: '2020-01-01' })).outcome,
  ).toBe('invalid_input');
  expect((await guardian.put('/shops', { ...late, entryId: newId(), rule: 'block' })).outcome).toBe(
    'not_found',
  );
});

test('a switch may follow an earlier step of its own series, but no later step and nothing else', async () => {
  const { guardian, child } = await newFamily(server);
  const [{ rulesRevision }, id] = [await child.state(), newId()];
  const send = async (series) =>
    (await guardian.put('/restrictions', { childId: child.id, rulesRevision, series })).outcome;

  const outcomes = [];
  for (const step of [0, 2, 1, 2]) outcomes.push(await send({ id, step }));
  expect(outcomes).toEqual(['ok', 'ok', 'stale', 'stale']);
  expect(await send({ id: newId(), step: 3 })).toBe('stale');
  await guardian.put('/restrictions', { childId: child.id });
  expect(await send({ id, step: 3 })).toBe('stale');
});
