import { expect, test } from 'vitest';

import { newId, tally, times } from '../support/api';
import { smallJpeg } from '../support/photos';
import { newSaver } from '../support/saver';
import { serverForFile } from '../support/servers';

const server = serverForFile();

const WISH = { amountCents: 30_000, reason: 'Bici', picture: 'bicycle' };

test('an approved wish becomes a goal, keeps its id, picture and photo, and moves no money', async () => {
  const { child, ask, approve, addGoal } = await newSaver(server);
  const { path: photoPath } = await child.upload(await smallJpeg());
  const { request } = await ask('goal', { ...WISH, photoPath });
  expect((await approve(request, { kind: undefined })).outcome).toBe('invalid_input');
  expect(tally(await times(2, () => approve(request)))).toEqual({ ok: 2 });
  expect(await child.state()).toMatchObject({
    balanceCents: 5000,
    goals: [{ id: request.id, name: 'Bici', targetCents: 30_000, picture: 'bicycle', photoPath }],
  });
  expect((await addGoal({ id: request.id })).outcome).toBe('id_reused');
});

test("the guardian may correct a wish's name and raise its price, once", async () => {
  const { child, ask, approve } = await newSaver(server);
  const { request } = await ask('goal', WISH);
  await approve(request, { name: 'Bicicleta azul', amountCents: 45_000 });
  expect((await approve(request, { name: 'Outra', amountCents: 45_000 })).outcome).toBe('request_decided');
  expect((await child.state()).goals).toMatchObject([{ name: 'Bicicleta azul', targetCents: 45_000 }]);
});

test('a wish needs a name, an id of its own and room for another goal', async () => {
  const { ask, approve, addGoal, statusOf } = await newSaver(server);
  for (const reason of [undefined, 'x'.repeat(41)])
    expect((await ask('goal', { ...WISH, reason })).outcome).toBe('invalid_input');
  const [{ id }] = await times(10, () => addGoal());
  expect((await approve((await ask('goal', { ...WISH, id })).request)).outcome).toBe('id_reused');
  const { request } = await ask('goal', WISH);
  expect([(await approve(request)).outcome, await statusOf(request)]).toEqual(['too_many', 'pending']);
});

test("a save is approved at once and once only, and is listed as a goal's move but never as a request", async () => {
  const { guardian, child, ask, addGoal } = await newSaver(server);
  const { id: goalId } = await addGoal();
  const save = { id: newId(), goalId, amountCents: 500 };
  for (const { request } of await times(2, () => ask('save', save)))
    expect(request).toMatchObject({ ...save, kind: 'save', status: 'approved', reason: 'Bicicleta' });
  expect((await child.get(`/goals/${goalId}/moves`)).moves).toMatchObject([
    { id: save.id, amountCents: 500 },
  ]);
  expect((await guardian.get('/requests')).requests).toEqual([]);
  expect(await child.get(`/statement?childId=${child.id}&since=0`)).toMatchObject({
    requests: [],
    child: { savedCents: 500 },
  });
});

test("a child cannot save what it lacks, past the target or into another's goal, nor withdraw what is not there", async () => {
  const strangers = await (await newSaver(server)).addGoal();
  const { child, ask, addGoal } = await newSaver(server);
  const [large, small] = [await addGoal(), await addGoal({ targetCents: 100 })];
  const outcome = async (kind, goal, amountCents) =>
    (await ask(kind, { goalId: goal.id, amountCents })).outcome;
  expect(await outcome('save', large, 5001)).toBe('insufficient_balance');
  expect(await outcome('save', small, 101)).toBe('invalid_input');
  expect(await outcome('save', strangers, 1)).toBe('not_found');
  expect(await outcome('withdraw', large, 1)).toBe('insufficient_balance');
  expect(await child.state()).toEqual(small.child);
});

test('an approved withdrawal frees that much or less, and takes nothing from the guardian', async () => {
  const { guardian, ask, approve, addGoal, move, movesOf } = await newSaver(server);
  const goal = await addGoal();
  await move(goal, 3000);
  const [first, second] = await times(
    2,
    async () => (await ask('withdraw', { goalId: goal.id, amountCents: 2000 })).request,
  );
  expect((await approve(first, { amountCents: 2001 })).outcome).toBe('amount_above_request');
  await times(2, () => approve(first));
  expect((await approve(second)).outcome).toBe('insufficient_balance');
  await approve(second, { amountCents: 400 });
  expect(await movesOf(goal)).toEqual(['guardian 3000', 'request -2000', 'request -400']);
  expect(await guardian.balance()).toBe(95_000);
});

test('a saving is answered with the account, and a withdrawal switches a category on only if it succeeds', async () => {
  const { child, ask, approve, addGoal } = await newSaver(server, { categories: [] });
  const about = { goalId: (await addGoal()).id, amountCents: 3000 };
  expect((await ask('save', about)).child).toMatchObject({ savedCents: 3000, availableCents: 2000 });
  const { request } = await ask('withdraw', about);
  await approve(request, { amountCents: 3001, allowCategory: 'online' });
  await approve(request, { allowCategory: 'toys_games' });
  expect(await child.state()).toMatchObject({
    savedCents: 0,
    categories: { online: false, toys_games: true },
  });
});
