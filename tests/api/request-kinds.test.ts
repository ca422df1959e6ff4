import { expect, test } from 'vitest';

import { addChild, mailsTo, newFamily, newId, tally, times } from '../support/api';
import { newDeclinedChild } from '../support/declined-child';
import { addGuardian, idOf } from '../support/second-guardian';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const loseCard = (who) => who.post('/requests', { id: newId(), kind: 'lost_card' });

async function linksTo({ email }) {
  await server.services.background.finish();
  return mailsTo(server, email).flatMap(({ text }) => text.match(/pataca:\S+/) ?? []);
}

test('a request with no kind is for money, and naming that kind is the same request', async () => {
  const { child } = await newFamily(server);
  const { request } = await child.ask(500);
  expect(request).toMatchObject({
    kind: 'money',
    entryId: null,
    goalId: null,
    taskId: null,
    decidedBy: null,
  });
  for (const kind of ['money', null])
    expect((await child.ask(500, { id: request.id, kind })).request).toEqual(request);
  expect(Object.keys((await child.ask(500, { kind: 'pony' })).error.fields)).toEqual(['kind']);
  expect(Object.keys((await child.ask(500, { reason: undefined })).error.fields)).toEqual(['reason']);
  expect((await child.ask(500, { id: request.id, kind: 'lost_card' })).outcome).toBe('id_reused');
});

test('an approval must name the kind that it answers, and a decline need not', async () => {
  const { guardian, child, decline, askFor, approve } = await newDeclinedChild(server);
  const [{ request }, money] = [await askFor(decline), await child.ask(500)];
  const replies = [
    await approve(request, { kind: undefined }),
    await approve(request, { kind: 'lost_card' }),
    await approve(money.request, { kind: 'purchase' }),
  ];
  expect(replies.map(({ error }) => [error.code, ...Object.keys(error.fields)])).toEqual(
    Array(3).fill(['invalid_input', 'kind']),
  );
  expect(await child.state()).toMatchObject({ balanceCents: 2450, passes: [], pendingRequestCount: 2 });
  expect(
    (await guardian.post(`/requests/${request.id}/decision`, { decision: 'decline' })).request,
  ).toMatchObject({ status: 'declined', decidedBy: await idOf(guardian) });
});

test('five may be pending of each kind', async () => {
  const { child, visit, askFor } = await newDeclinedChild(server);
  const declines = [];
  for (const merchant of 'ABCDEF') declines.push(await visit(100, { merchant }));
  expect(tally(await times(6, () => child.ask(100)))).toEqual({ ok: 5, too_many_pending: 1 });
  expect(tally(await times(6, (index) => askFor(declines[index])))).toEqual({ ok: 5, too_many_pending: 1 });
  expect((await child.post('/requests', { id: newId(), kind: 'lost_card' })).outcome).toBe('ok');
});

test('of two guardians who approve alike, one pays and is named, and the other comes too late', async () => {
  const { guardian, child, decline, askFor } = await newDeclinedChild(server);
  const guardians = [guardian, await addGuardian(server, child)];
  const { request } = await askFor(decline);
  const approval = { decision: 'approve', kind: 'purchase', amountCents: 540 };
  const replies = await times(2, (index) =>
    guardians[index].post(`/requests/${request.id}/decision`, approval),
  );
  expect(tally(replies)).toEqual({ ok: 1, request_decided: 1 });
  const winner = replies.findIndex(({ outcome }) => outcome === 'ok');
  expect(replies[winner].request.decidedBy).toBe(await idOf(guardians[winner]));
  expect((await child.state()).balanceCents).toBe(2990);
});

test('approving money can switch a category on, but not when it is unpaid, and a repeat leaves the switch alone', async () => {
  const { guardian, child, approve, restrict } = await newDeclinedChild(server, { bankCents: 2450 });
  const { request } = await child.ask(5000, { picture: 'toy' });
  const approveAndRead = async () => [
    (await approve(request, { allowCategory: 'toys_games' })).outcome,
    (await child.state()).categories.toys_games,
  ];
  expect(await approveAndRead()).toEqual(['insufficient_balance', false]);
  await guardian.deposit(5000);
  expect(await approveAndRead()).toEqual(['ok', true]);
  await restrict({ categories: { toys_games: false } });
  expect(await approveAndRead()).toEqual(['ok', false]);
});

test('the till and a lost card mail every guardian at once with a link, ten times an hour for each child', async () => {
  const { guardian, child, decline, askFor } = await newDeclinedChild(server);
  const second = await addGuardian(server, child);
  await child.ask(100);
  const links = [];
  for (let count = 0; count < 11; count++) {
    const { request } = await (count % 2 ? loseCard(child) : askFor(decline));
    await child.post(`/requests/${request.id}/cancel`);
    links.push(`pataca://request/${request.id}`);
  }
  for (const reader of [guardian, second])
    expect((await linksTo(reader)).sort()).toEqual(links.slice(0, 10).sort());
  for (const { subject } of mailsTo(server, guardian.email)) expect(subject).not.toMatch(/Luna|\d/);

  const sibling = await addChild(server, guardian);
  await sibling.giveCard();
  await loseCard(sibling);
  server.clock.advanceMinutes(61);
  const { request } = await askFor(decline);
  await askFor(decline, { id: request.id });
  expect(await linksTo(guardian)).toHaveLength(12);
});

test('however often a child asks at the till, a lost card is still mailed', async () => {
  const { child, decline, askFor, guardian } = await newDeclinedChild(server);
  for (let count = 0; count < 11; count++)
    await child.post(`/requests/${(await askFor(decline)).request.id}/cancel`);
  const { request } = await loseCard(child);

  const links = await linksTo(guardian);
  expect(links).toHaveLength(10);
  expect(links).toContain(`pataca://request/${request.id}`);
});

test("the server's own link leads on to the request in the app, and takes nothing but an id", async () => {
  const id = newId();
  expect(await (await fetch(`${server.url}/open/request/${id}`)).text()).toContain(
    `href="pataca://request/${id}"`,
  );
  const refused = await fetch(`${server.url}/open/request/${encodeURIComponent('"><b>')}`);
  expect([refused.ok, await refused.text()]).toEqual([false, expect.not.stringContaining('<b>')]);
});
