import { childSchema, entrySchema, moneyRequestSchema } from '@pataca/domain';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { catchUp } from '@/features/sync/catch-up';
import { stayLive } from '@/features/sync/stay-live';
import { sendTransfer } from '@/features/transfers/transfer.service';
import { selectIsOutOfDate } from '@/store/connection.slice';
import { selectUnsettledTransfers } from '@/store/transfers.slice';

import { newFamily, newId } from '../support/api';
import { fromNewerServer } from '../support/newer-server';
import { launchApp, signedInApp } from '../support/node-phone';
import { startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';
import { savedDisk } from '../support/synced';

const server = serverForFile();

async function liveALittle(child) {
  await child.receive(5000);
  await child.giveCard(['supermarkets']);
  await child.buy(100);
  await child.buy(99_000, { mcc: '5411' });
  await child.post(`/requests/${(await child.ask(100)).request.id}/cancel`);
  server.clock.advanceMinutes(1);
  await child.ask(200);
}

const inGeneralTerms = (childId) => ({
  children: [{ avatarColor: 'ocean', status: 'active', balanceCents: 5000, card: { state: 'unknown' } }],
  entries: {
    [childId]: [
      { purchase: { category: 'supermarkets', status: 'unknown', declineReason: 'unknown' } },
      { purchase: { category: 'other', channel: 'unknown', declineReason: 'unknown' } },
      { kind: 'unknown', amountCents: 5000, transfer: { direction: 'unknown', status: 'unknown' } },
    ],
  },
  requests: [{ kind: 'unknown', picture: 'other', status: 'pending' }, { status: 'unknown' }],
});

async function phoneOfNewerServer(guardian) {
  const relay = await startRelay(server.url);
  relay.meddle = (_call, forward) =>
    forward().then((reply) => ({ ...reply, body: fromNewerServer(reply.body) }));
  return signedInApp('guardian', guardian.with({ url: relay.url }));
}

async function phoneWithSocketInHand(child, overrides) {
  const socket = { close: vi.fn() };
  const app = await signedInApp('child', child, { openSocket: () => socket, ...overrides });
  await app.dispatch(catchUp());
  app.keep(stayLive());
  const hear = (data) => socket.onmessage({ data });
  hear('{"type":"ready"}');
  await app.dispatch(catchUp());
  return { app, hear };
}

test('unknown values in replies read as general ones', async () => {
  const { guardian, child } = await newFamily(server);
  await liveALittle(child);
  const app = await phoneOfNewerServer(guardian);
  expect(await app.dispatch(catchUp())).toBe(true);
  expect(app.getState().family).toMatchObject(inGeneralTerms(child.id));
  expect(app.getState().family.children[0].categories).toEqual((await child.state()).categories);
});

test('unknown values and messages on the socket read as general ones', async () => {
  const { child } = await newFamily(server);
  const { app, hear } = await phoneWithSocketInHand(child);
  const since = (await child.state()).revision;
  await liveALittle(child);
  const changes = await child.get(`/statement?childId=${child.id}&since=${since}`);

  hear('{"type":"fireworks","child":"Luna"}');
  hear(fromNewerServer(JSON.stringify({ ...changes, type: 'changes' })));
  expect(app.getState().family).toMatchObject(inGeneralTerms(child.id));
  expect(selectIsOutOfDate(app.getState())).toBe(false);
});

test('unknown values that an earlier app stored as they came do not drop the cache', async () => {
  const { child } = await newFamily(server);
  await liveALittle(child);
  const earlier = await signedInApp('child', child);
  await earlier.dispatch(catchUp());
  const disk = await savedDisk(earlier);
  disk.storage.set('pataca.cache', fromNewerServer(disk.storage.get('pataca.cache')));
  expect((await launchApp(server.url, disk)).getState().family).toMatchObject(inGeneralTerms(child.id));
});

test("spending in an unknown category stays in the month's total", async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(300);
  await child.buy(400, { mcc: '5999' });
  const app = await phoneOfNewerServer(guardian);
  const period = {
    childId: child.id,
    from: new Date(Date.now() - 3_600_000),
    to: new Date(Date.now() + 3_600_000),
  };
  const { paidByCategory } = await app.dispatch((_dispatch, _getState, { api }) => api.totals(period));
  expect(Object.entries(paidByCategory).filter(([, cents]) => cents > 0)).toEqual([['other', 700]]);
});

test('a transfer whose status is unknown is called neither sent nor refused', async () => {
  const { guardian, child } = await newFamily(server);
  const app = await phoneOfNewerServer(guardian);
  const order = { id: newId(), childId: child.id, direction: 'to_child', amountCents: 100, note: null };
  await app.dispatch(sendTransfer(order, guardian.pinHash));
  expect(selectUnsettledTransfers(app.getState())).toMatchObject([{ order }]);
});

test('a socket message that cannot be read is reported, and what it held is fetched', async () => {
  const { child } = await newFamily(server);
  const reportCrash = vi.fn();
  const { app, hear } = await phoneWithSocketInHand(child, { reportCrash });
  await child.receive(700);
  hear('{"type":"changes","child":7}');
  await expect.poll(() => app.getState().family.children[0].balanceCents).toBe(700);
  expect(reportCrash).toHaveBeenCalledOnce();
});

test('every list in the shapes that the app reads has a general value', () => {
  const strictLists = (node, path) => {
    if (typeof node !== 'object' || node === null) return [];
    if ('default' in node) return [];
    if (node.enum) return [path];
    return Object.entries(node).flatMap(([key, inner]) => strictLists(inner, `${path}/${key}`));
  };
  const listsIn = (schema) => strictLists(z.toJSONSchema(schema, { io: 'input' }), '');
  expect(listsIn(z.object({ mood: z.enum(['glad', 'sad']).nullable() }))).toHaveLength(1);
  expect([childSchema, entrySchema, moneyRequestSchema].flatMap(listsIn)).toEqual([]);
});
