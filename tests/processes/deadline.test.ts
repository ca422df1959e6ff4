import { once } from 'node:events';
import { request } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseRelay } from '../../dev/server/database-relay';
import { signatureHeaders } from '../../dev/server/partners';
import { caller, newFamily, tally, times } from '../support/api';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile(1);
const amountsOf = async (child) => (await child.entries()).map(({ amountCents }) => amountCents);

async function serverBehindRelay() {
  const relay = await startDatabaseRelay(cluster.settings.DATABASE_URL);
  const node = await cluster.spawn({ DATABASE_URL: relay.url });
  onTestFinished(() => node.stop('SIGKILL').then(relay.stop));
  return { node, relay };
}

test('a decision that waits past its deadline is answered 503 at once, and is not booked afterwards', async () => {
  const { child } = await newFamily(cluster.at(0), { childCents: 5000 });
  const release = await cluster.holdChild(child.id);
  const late = await times(3, (index) => child.buy(100, { id: `late-${index}` })).finally(release);
  expect(tally(late)).toEqual({ unavailable: 3 });

  // This one takes its turn after the late ones, so they have ended by the time that it has.
  await child.buy(1);
  expect(await amountsOf(child)).toEqual([-1, 5000]);
  expect((await child.buy(100, { id: 'late-0' })).status).toBe('approved');
});

test('a decision whose till has hung up is not booked', async () => {
  const { url, logLines } = cluster.at(0);
  const { child } = await newFamily(cluster.at(0), { childCents: 5000 });
  const release = await cluster.holdChild(child.id);
  const body = JSON.stringify(child.purchase(100, { id: 'hung-up' }));
  const headers = signatureHeaders(cluster.settings.ISSUER_SECRET, body);
  const till = request(`${url}/issuer/events`, { method: 'POST', headers }).end(body);
  await expect.poll(cluster.callsWaiting).toBe(1);
  await once(till.destroy(), 'error');
  await caller(url).get('/health');
  await release();

  await expect.poll(() => logLines.find((line) => line.includes('hung-up'))).toContain('nothing was booked');
  await child.buy(1);
  expect(await amountsOf(child)).toEqual([-1, 5000]);
});

test('after a frozen database nobody stays debited, and every reversal ends at its first delivery', async () => {
  const { node, relay } = await serverBehindRelay();
  const children = await times(4, async () => (await newFamily(node, { childCents: 5000 })).child);

  // The freeze falls on purchases at every stage, commits on their way included.
  const shopping = children.map(async (child) => {
    const purchases = [];
    while (purchases.at(-1)?.outcome !== 'unavailable') purchases.push(await child.buy(1));
    return { child, purchases };
  });
  await expect.poll(async () => (await children[0].state()).balanceCents).toBeLessThan(4995);
  for (const { child, purchases } of await relay.whileFrozen(() => Promise.all(shopping))) {
    expect((await purchases.pop().reverse(undefined, { cardId: child.cardId })).outcome).toBe('ok');
    expect((await child.state()).balanceCents).toBe(5000 - purchases.length);
  }
});
